"""What students see of a paper."""

from datetime import datetime
from uuid import UUID

from kasauti.accounts.models import Language, TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.marks import Marking, build_marking, calculate_max_score
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.prizes import PrizeBand, get_prize_bands


class ExamPaperSummary(ApiModel):
    id: UUID
    title: str
    title_hi: str | None
    exam: TargetExam
    state: ExamPaperState
    subjects: list[str]
    languages: list[Language]
    question_count: int
    duration_min: int
    start_at: datetime
    end_at: datetime
    results_at: datetime
    fee_inr: int
    marking: Marking
    max_score: float
    prize_bands: list[PrizeBand]
    is_full_syllabus: bool
    cancellation_reason: str | None


def build_paper_summary(paper: ExamPaper, now: datetime) -> ExamPaperSummary:
    derived_fields = {
        "state": paper.get_state(now),
        "marking": build_marking(paper),
        "max_score": calculate_max_score(paper),
        "prize_bands": get_prize_bands(paper),
    }
    stored_fields = {
        name: getattr(paper, name) for name in ExamPaperSummary.model_fields if name not in derived_fields
    }
    return ExamPaperSummary.model_validate(stored_fields | derived_fields)
