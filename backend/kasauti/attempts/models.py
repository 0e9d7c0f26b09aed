from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


class AttemptState(StrEnum):
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    AUTO_SUBMITTED = "auto_submitted"
    # Follows from the paper's state and is never stored.
    EVALUATED = "evaluated"


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (UniqueConstraint("user_id", "exam_paper_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), index=True)
    state: Mapped[AttemptState]
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]


class AttemptAnswer(Base):
    """One row per visited question. It has no foreign keys, whose checks would slow every answer sync."""

    __tablename__ = "attempt_answers"

    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    exam_paper_id: Mapped[UUID] = mapped_column(index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    time_spent_sec: Mapped[int]
    choice: Mapped[int | None] = mapped_column(SmallInteger)
    marked: Mapped[bool]
    numeric_value: Mapped[Decimal | None]
