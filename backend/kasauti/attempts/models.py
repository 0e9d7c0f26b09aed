from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey
from kasauti.exam_papers.models import ExamPaper, ExamPaperState


class AttemptState(StrEnum):
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    AUTO_SUBMITTED = "auto_submitted"
    # Follows from the paper's state and is never stored.
    EVALUATED = "evaluated"


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        UniqueConstraint("user_id", "exam_paper_id"),
        Index(None, "exam_paper_id", "user_id"),
        Index("ix_attempts_in_progress", "exam_paper_id", postgresql_where=text("state = 'in_progress'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"))
    # The stored state can lag behind the clock: see `get_state`.
    state: Mapped[AttemptState]
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]

    device_id: Mapped[str | None]
    device_change_count: Mapped[int] = mapped_column(server_default="0")
    # The sequence numbers of the active device are above this value, and those of earlier devices are not.
    sequence_base: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Every sync writes these columns. They have no index, so the write is a heap-only update.
    last_synced_at: Mapped[datetime | None]
    background_count: Mapped[int] = mapped_column(server_default="0")
    background_sec: Mapped[int] = mapped_column(server_default="0")

    def get_state(self, paper: ExamPaper, now: datetime) -> AttemptState:
        if paper.stored_state in (ExamPaperState.EVALUATED, ExamPaperState.PUBLISHED):
            return AttemptState.EVALUATED
        if self.state == AttemptState.IN_PROGRESS and now >= paper.end_at:
            return AttemptState.AUTO_SUBMITTED
        return self.state


class AttemptAnswer(Base):
    """One row per visited question. It has no foreign keys, whose checks would slow every answer sync.

    A skipped question has no row, or a row with neither `choice` nor `numeric_value`.
    """

    __tablename__ = "attempt_answers"

    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    exam_paper_id: Mapped[UUID] = mapped_column(index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    time_spent_sec: Mapped[int]
    choice: Mapped[int | None] = mapped_column(SmallInteger)
    marked: Mapped[bool]
    numeric_value: Mapped[Decimal | None]


class Announcement(Base):
    """An editor's message to the participants of a live test."""

    __tablename__ = "announcements"

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    # Counts from 1 within the paper, without gaps.
    number: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]
    text_hi: Mapped[str | None]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
