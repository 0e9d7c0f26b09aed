from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.accounts.models import Language, TargetExam, User
from kasauti.core.database import Base, UuidPrimaryKey

OPTION_LETTERS = "ABCD"


class QuestionType(StrEnum):
    SINGLE = "single"
    NUMERIC = "numeric"


class Difficulty(StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    HARD = "hard"


class ReviewStatus(StrEnum):
    IN_REVIEW = "in_review"
    CHANGES_REQUESTED = "changes_requested"
    APPROVED = "approved"


class Question(Base):
    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint(
            "CASE type WHEN 'single' THEN coalesce(correct_index BETWEEN 0 AND 3, false) "
            "ELSE coalesce(numeric_min <= numeric_max, false) END",
            name="has_key",
        ),
        Index(None, "exam", "subject", "topic"),
        Index(None, "status", "number"),
        Index(
            "ix_questions_search_text_trigram",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(
            "ix_questions_excerpt_trigram",
            "excerpt",
            postgresql_using="gin",
            postgresql_ops={"excerpt": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # The serial number by which staff refer to a question, and the sort key of the bank.
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    exam: Mapped[TargetExam]
    subject: Mapped[str]
    # The syllabus unit.
    topic: Mapped[str | None]
    type: Mapped[QuestionType]
    difficulty: Mapped[Difficulty] = mapped_column(default=Difficulty.MEDIUM)
    # Language -> {"text": str, "options": [str], "solution": str}, as the author typed it.
    source: Mapped[dict[str, Any]]
    # Language -> {"text": rich text, "options": [rich text]}. It holds no key and no solution.
    content: Mapped[dict[str, Any]]
    # Language -> rich text.
    solution: Mapped[dict[str, Any]]
    correct_index: Mapped[int | None] = mapped_column(SmallInteger)
    # The inclusive range of a numeric key. An exact key has equal bounds.
    numeric_min: Mapped[Decimal | None]
    numeric_max: Mapped[Decimal | None]
    status: Mapped[ReviewStatus]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    # Starts at 1. An edit or a review names the revision that it read, and is refused if that is stale.
    revision: Mapped[int] = mapped_column(default=1)
    last_editor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    # The start of the question as plain text, for lists.
    excerpt: Mapped[str]
    # The normalised text and options of every language.
    search_text: Mapped[str] = mapped_column(default="")
    # Equal for questions whose normalised text and options are equal, in any option order.
    fingerprint: Mapped[str] = mapped_column(default="", index=True)

    author: Mapped[User] = relationship(foreign_keys=[author_id], lazy="raise")
    last_editor: Mapped[User] = relationship(foreign_keys=[last_editor_id], lazy="raise")

    @property
    def languages(self) -> list[Language]:
        return [language for language in Language if language in self.source]

    def is_written_by(self, user_id: UUID) -> bool:
        return user_id in (self.author_id, self.last_editor_id)


class QuestionRevision(Base):
    __tablename__ = "question_revisions"

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(primary_key=True)
    # A serialised `QuestionDraft`.
    draft: Mapped[dict[str, Any]]
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]

    editor: Mapped[User] = relationship(lazy="raise")


class QuestionReview(Base):
    __tablename__ = "question_reviews"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id", ondelete="CASCADE"), index=True)
    revision: Mapped[int]
    # APPROVED or CHANGES_REQUESTED.
    decision: Mapped[ReviewStatus]
    comment: Mapped[str | None]
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]

    reviewer: Mapped[User] = relationship(lazy="raise")
