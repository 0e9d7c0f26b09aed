"""Creates sample tests through the same services as the staff routes."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.registrations import insert_registrations
from kasauti.accounts.models import TargetExam
from kasauti.exam_papers.editing import create_paper
from kasauti.exam_papers.membership import append_questions
from kasauti.exam_papers.models import GRACE_PERIOD, ExamPaper, PresetName
from kasauti.exam_papers.presets import PRESETS
from kasauti.exam_papers.scheduling import schedule_paper
from kasauti.exam_papers.staff_schemas import CreatePaperRequest
from kasauti.questions.models import Question

PRESET_NAMES = {
    TargetExam.JEE: PresetName.JEE_MAIN,
    TargetExam.NEET: PresetName.NEET,
    TargetExam.UPSC: PresetName.UPSC_GS,
}


@dataclass(frozen=True)
class SampleTest:
    exam: TargetExam
    title: str
    title_hi: str
    start_at: datetime
    questions: Sequence[Question]
    duration_min: int = 30
    results_delay: timedelta = timedelta(hours=3)
    fee_inr: int = 49
    prize_inr_by_percentile: dict[int, int] = field(
        default_factory=lambda: {99: 1000, 95: 400, 90: 200, 75: 60}
    )
    is_full_syllabus: bool = False
    preset: PresetName | None = None


async def create_sample_draft(
    session: AsyncSession, sample: SampleTest, editor_id: UUID, now: datetime
) -> ExamPaper:
    marking = PRESETS[PRESET_NAMES[sample.exam]].marking
    end_at = sample.start_at + timedelta(minutes=sample.duration_min)
    request = CreatePaperRequest.model_validate(
        vars(sample)
        | {
            "results_at": end_at + max(sample.results_delay, GRACE_PERIOD),
            "marking": {"correct": marking.correct_text, "wrong": marking.wrong_text},
            "prize_bands": [
                {"min_percentile": percentile, "prize_inr": prize_inr}
                for percentile, prize_inr in sample.prize_inr_by_percentile.items()
            ],
        }
    )
    paper = await create_paper(session, request, editor_id, now)
    await append_questions(session, paper, [question.id for question in sample.questions])
    return paper


async def create_scheduled_sample(
    session: AsyncSession, sample: SampleTest, editor_id: UUID, student_ids: Sequence[UUID], now: datetime
) -> ExamPaper:
    """Schedule `sample` at `now` and register `student_ids`."""
    paper = await create_sample_draft(session, sample, editor_id, now)
    await schedule_paper(session, paper, now)
    await insert_registrations(session, paper, student_ids, now)
    paper.terms_frozen_at = now
    return paper
