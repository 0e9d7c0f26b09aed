from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base


class AttemptResult(Base):
    """Written by evaluation. It is provisional until its paper is published."""

    __tablename__ = "attempt_results"
    __table_args__ = (Index(None, "exam_paper_id", "rank"),)

    attempt_id: Mapped[UUID] = mapped_column(primary_key=True)
    exam_paper_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    # The score is this value over `ExamPaper.marks_denominator`.
    score_numerator: Mapped[int]
    correct_count: Mapped[int]
    wrong_count: Mapped[int]
    rank: Mapped[int]
    percentile: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    prize_inr: Mapped[int]
