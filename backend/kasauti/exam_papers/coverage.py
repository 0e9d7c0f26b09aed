"""Which units of the syllabus a paper's questions cover."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.syllabus.service import SYLLABUS


class UnitCoverage(ApiModel):
    name: str
    question_count: int


class SubjectCoverage(ApiModel):
    subject: str
    # Includes the questions that have no syllabus unit.
    question_count: int
    covered_unit_count: int
    # Every unit of the subject, in syllabus order.
    units: list[UnitCoverage]


def calculate_coverage(
    exam: TargetExam, subjects: Iterable[str], question_units: Iterable[tuple[str, str | None]]
) -> list[SubjectCoverage]:
    """`question_units` holds the (subject, topic) of each question."""
    counts = Counter(question_units)
    coverage = []
    for subject in subjects:
        units = [
            UnitCoverage(name=name, question_count=counts[subject, name])
            for name in SYLLABUS[exam].get(subject, [])
        ]
        coverage.append(
            SubjectCoverage(
                subject=subject,
                question_count=sum(count for key, count in counts.items() if key[0] == subject),
                covered_unit_count=sum(unit.question_count > 0 for unit in units),
                units=units,
            )
        )
    return coverage


async def fetch_coverage(session: AsyncSession, paper: ExamPaper) -> list[SubjectCoverage]:
    """Return the coverage of a paper that has been scheduled."""
    rows = await session.execute(
        select(FrozenQuestion.subject, FrozenQuestion.topic).where(FrozenQuestion.exam_paper_id == paper.id)
    )
    return calculate_coverage(paper.exam, paper.subjects, [(subject, topic) for subject, topic in rows])
