from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    Integer,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


def build_frozen_question_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["exam_paper_id", "question_id"], ["frozen_questions.exam_paper_id", "frozen_questions.question_id"]
    )


class AttemptResult(Base):
    """Written by evaluation. It is provisional until its paper is published.

    It has no foreign keys, whose checks would slow the evaluation of a large paper.
    """

    __tablename__ = "attempt_results"
    __table_args__ = (Index(None, "exam_paper_id", "rank", "attempt_id"),)

    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    exam_paper_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    # The score is this value over `ExamPaper.marks_denominator`.
    score_numerator: Mapped[int]
    # A voided question counts as correct for every participant.
    correct_count: Mapped[int]
    wrong_count: Mapped[int]
    rank: Mapped[int]
    percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    prize_inr: Mapped[int]


class PaperEvaluation(Base):
    """The latest evaluation of a paper. Its row lock serialises evaluation and the statistics job."""

    __tablename__ = "paper_evaluations"
    __table_args__ = (
        Index(
            "ix_paper_evaluations_statistics_due", "evaluated_at", postgresql_where=text("NOT has_statistics")
        ),
    )

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    evaluated_at: Mapped[datetime]
    participant_count: Mapped[int]
    # [[score_numerator, participant count], ...] for every score that occurred, lowest first.
    score_counts: Mapped[list[list[int]]] = mapped_column(JSONB)
    # False until the statistics job has written the three tables below for this evaluation.
    has_statistics: Mapped[bool]


class SubjectResult(Base):
    """One attempt's result in one subject."""

    __tablename__ = "subject_results"

    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    exam_paper_id: Mapped[UUID] = mapped_column(index=True)
    score_numerator: Mapped[int]
    percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))


class SubjectStatistics(Base):
    __tablename__ = "subject_statistics"

    exam_paper_id: Mapped[UUID] = mapped_column(
        ForeignKey("paper_evaluations.exam_paper_id"), primary_key=True
    )
    subject: Mapped[str] = mapped_column(primary_key=True)
    mean_score: Mapped[float]
    # The mean of the participants whose overall rank is in the top 1%.
    top_mean_score: Mapped[float]


class QuestionStatistics(Base):
    """A question that no participant opened has no row."""

    __tablename__ = "question_statistics"

    exam_paper_id: Mapped[UUID] = mapped_column(
        ForeignKey("paper_evaluations.exam_paper_id"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Answers that match the key and answers that do not. Voiding changes neither.
    correct_count: Mapped[int]
    wrong_count: Mapped[int]
    # How many chose each option: of all participants, and of the 27% with the best ranks.
    choice_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    upper_choice_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The share correct among the upper 27% minus that among the lower 27%.
    discrimination: Mapped[float]
    # Over the participants who opened the question.
    median_time_sec: Mapped[int]


class ChallengeStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class KeyChallenge(Base):
    __tablename__ = "key_challenges"
    __table_args__ = (
        build_frozen_question_foreign_key(),
        UniqueConstraint("attempt_id", "question_id"),
        Index(None, "exam_paper_id", "question_id", "created_at"),
        Index(
            "ix_key_challenges_open", "exam_paper_id", "question_id", postgresql_where=text("status = 'open'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    exam_paper_id: Mapped[UUID]
    question_id: Mapped[UUID]
    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    status: Mapped[ChallengeStatus]
    # The editor's explanation of the outcome.
    resolution: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class KeyCorrection(Base):
    __tablename__ = "key_corrections"
    __table_args__ = (build_frozen_question_foreign_key(), Index(None, "exam_paper_id", "question_id"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    exam_paper_id: Mapped[UUID]
    question_id: Mapped[UUID]
    # Both are `AnswerKey` values.
    previous_key: Mapped[dict[str, Any]]
    corrected_key: Mapped[dict[str, Any]]
    reason: Mapped[str]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class QuestionBookmark(Base):
    """An entry of a student's revision list."""

    __tablename__ = "question_bookmarks"
    __table_args__ = (UniqueConstraint("attempt_id", "question_id"), Index(None, "user_id", "id"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"))
    question_id: Mapped[UUID]
