from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import TargetExam
from kasauti.core.database import Base, UuidPrimaryKey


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

    id: Mapped[UuidPrimaryKey]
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
