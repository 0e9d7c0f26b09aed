"""A student's record, and whether it meets the criteria of an offer."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.results.lookups import IS_PUBLISHED
from kasauti.results.models import AttemptResult
from kasauti.scholarships.models import ScholarshipOffer


@dataclass(frozen=True)
class StudentRecord:
    """The percentiles are of published tests of one exam. `test_count` counts every evaluated attempt."""

    best_percentile: Decimal | None
    average_percentile: Decimal | None
    test_count: int

    def meets_criteria(self, offer: ScholarshipOffer) -> bool:
        has_percentile = self.best_percentile is not None and self.best_percentile >= offer.min_percentile
        return has_percentile and self.test_count >= offer.min_tests


async def fetch_student_record(session: AsyncSession, user_id: UUID, exam: TargetExam) -> StudentRecord:
    is_counted = IS_PUBLISHED & (ExamPaper.exam == exam)
    result = await session.execute(
        select(
            func.max(AttemptResult.percentile).filter(is_counted),
            func.avg(AttemptResult.percentile).filter(is_counted),
            func.count(),
        )
        .join_from(AttemptResult, ExamPaper, ExamPaper.id == AttemptResult.exam_paper_id)
        .where(AttemptResult.user_id == user_id, ExamPaper.stored_state != ExamPaperState.CANCELLED)
    )
    return StudentRecord(*result.one())
