from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, Text, false
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import TargetExam
from kasauti.core.database import Base, UuidPrimaryKey
from kasauti.questions.models import QuestionType

WAITING_ROOM_DURATION = timedelta(minutes=10)
GRACE_PERIOD = timedelta(minutes=2)
MAX_QUESTION_COUNT = 500


class ExamPaperState(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    LIVE = "live"
    CLOSED = "closed"
    EVALUATED = "evaluated"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class PresetName(StrEnum):
    JEE_MAIN = "jee_main"
    NEET = "neet"
    UPSC_GS = "upsc_gs"
    UPSC_CSAT = "upsc_csat"


class ExamPaper(Base):
    __tablename__ = "exam_papers"
    __table_args__ = (
        Index(None, "exam", "end_at"),
        Index(None, "start_at", "id"),
        CheckConstraint("start_at < end_at AND end_at <= results_at", name="times_in_order"),
        CheckConstraint("fee_inr >= 0", name="fee_not_negative"),
        CheckConstraint(
            "correct_numerator > 0 AND wrong_numerator <= 0 AND marks_denominator > 0", name="marks_signs"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    title_hi: Mapped[str | None]
    exam: Mapped[TargetExam]
    preset: Mapped[PresetName | None]
    # LIVE and CLOSED follow from the clock and are never stored: see `get_state`.
    stored_state: Mapped[ExamPaperState] = mapped_column(default=ExamPaperState.DRAFT, index=True)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    results_at: Mapped[datetime]
    fee_inr: Mapped[int]
    # Marks are exact rationals over one denominator: +2 and -2/3 are stored as 6, -2 and 3.
    correct_numerator: Mapped[int]
    wrong_numerator: Mapped[int]
    marks_denominator: Mapped[int]
    # [{"minPercentile": number, "prizeInr": int}], highest percentile first.
    prize_bands: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    is_full_syllabus: Mapped[bool] = mapped_column(default=False)
    is_shuffled: Mapped[bool] = mapped_column(default=False)
    is_results_held: Mapped[bool] = mapped_column(default=False)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # Set by the first registration, after which fee, marking and prize bands cannot change.
    terms_frozen_at: Mapped[datetime | None]
    published_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]
    # If so, students may have seen its questions.
    was_cancelled_after_start: Mapped[bool] = mapped_column(server_default=false())

    # Set by scheduling.
    subjects: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    languages: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    question_count: Mapped[int] = mapped_column(default=0)

    @property
    def duration_min(self) -> int:
        return (self.end_at - self.start_at) // timedelta(minutes=1)

    @property
    def waiting_room_opens_at(self) -> datetime:
        return self.start_at - WAITING_ROOM_DURATION

    @property
    def grace_period_ends_at(self) -> datetime:
        return self.end_at + GRACE_PERIOD

    def get_state(self, now: datetime) -> ExamPaperState:
        if self.stored_state != ExamPaperState.SCHEDULED or now < self.start_at:
            return self.stored_state
        return ExamPaperState.LIVE if now < self.end_at else ExamPaperState.CLOSED


class PaperQuestion(Base):
    """A bank question's membership of a paper."""

    __tablename__ = "paper_questions"

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), primary_key=True, index=True)
    position: Mapped[int]


class FrozenQuestion(Base):
    """The copy of a question that scheduling makes. Only a key correction changes it."""

    __tablename__ = "frozen_questions"

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    # Starts at 0.
    position: Mapped[int]
    subject: Mapped[str]
    topic: Mapped[str | None]
    type: Mapped[QuestionType]
    excerpt: Mapped[str] = mapped_column(default="")
    content: Mapped[dict[str, Any]]
    solution: Mapped[dict[str, Any]]
    accepted_choices: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    numeric_min: Mapped[Decimal | None]
    numeric_max: Mapped[Decimal | None]
    is_voided: Mapped[bool] = mapped_column(default=False)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
