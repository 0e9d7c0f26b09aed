from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from kasauti.accounts.models import Language, TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.marks import MarkingRequest
from kasauti.exam_papers.models import MAX_QUESTION_COUNT, ExamPaper, PresetName
from kasauti.exam_papers.prizes import PrizeTable
from kasauti.exam_papers.schemas import ExamPaperSummary, build_paper_summary
from kasauti.questions.models import Difficulty, QuestionType, ReviewStatus
from kasauti.questions.schemas import QuestionSummary

MAX_DURATION_MIN = 360
MAX_FEE_INR = 10_000
MAX_PROJECTED_PARTICIPANT_COUNT = 10_000_000

PaperTitle = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
SyllabusName = Annotated[str, StringConstraints(max_length=120)]
ScheduleTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]
DurationMin = Annotated[int, Field(ge=1, le=MAX_DURATION_MIN)]
FeeInr = Annotated[int, Field(ge=0, le=MAX_FEE_INR)]


class CreatePaperRequest(ApiModel):
    title: PaperTitle
    title_hi: PaperTitle | None = None
    exam: TargetExam
    preset: PresetName | None = None
    start_at: ScheduleTime
    duration_min: DurationMin
    results_at: ScheduleTime
    fee_inr: FeeInr
    marking: MarkingRequest
    prize_bands: PrizeTable = Field(default=[])
    is_full_syllabus: bool = False
    is_shuffled: bool = False


class UpdatePaperRequest(ApiModel):
    """An omitted field is unchanged. Null clears `titleHi` and `preset`, and leaves any other unchanged."""

    title: PaperTitle | None = None
    title_hi: PaperTitle | None = None
    exam: TargetExam | None = None
    preset: PresetName | None = None
    start_at: ScheduleTime | None = None
    duration_min: DurationMin | None = None
    results_at: ScheduleTime | None = None
    fee_inr: FeeInr | None = None
    marking: MarkingRequest | None = None
    prize_bands: PrizeTable | None = None
    is_full_syllabus: bool | None = None
    is_shuffled: bool | None = None


class RescheduleRequest(ApiModel):
    start_at: ScheduleTime
    # When omitted, the results move by as much as the start.
    results_at: ScheduleTime | None = None


class DuplicatePaperRequest(ApiModel):
    title: PaperTitle
    start_at: ScheduleTime
    includes_questions: bool = True


class QuestionIdsRequest(ApiModel):
    question_ids: list[UUID] = Field(max_length=MAX_QUESTION_COUNT)


class ScheduleRequest(ApiModel):
    # The questions of other tests that the editor accepts in a test with prizes.
    acknowledged_question_ids: Annotated[list[UUID], Field(max_length=MAX_QUESTION_COUNT)] | None = None


class FillRequest(ApiModel):
    subject: SyllabusName
    # Empty means every unit of the subject.
    topics: list[SyllabusName] = Field(default=[], max_length=50)
    difficulty: Difficulty | None = None
    type: QuestionType | None = None
    count: int = Field(ge=1, le=MAX_QUESTION_COUNT)
    includes_used: bool = False


class PayoutProjectionRequest(ApiModel):
    fee_inr: FeeInr
    prize_bands: PrizeTable
    participant_counts: list[Annotated[int, Field(ge=0, le=MAX_PROJECTED_PARTICIPANT_COUNT)]] = Field(
        max_length=10
    )


class AddedQuestionsResponse(ApiModel):
    added_count: int


class ReplacedQuestionsResponse(ApiModel):
    replaced_count: int


class ApprovedQuestionsResponse(ApiModel):
    approved_count: int


class StaffExamPaper(ExamPaperSummary):
    preset: PresetName | None
    is_shuffled: bool
    is_results_held: bool
    are_terms_frozen: bool


def build_staff_paper(paper: ExamPaper, now: datetime) -> StaffExamPaper:
    return StaffExamPaper(
        **dict(build_paper_summary(paper, now)),
        preset=paper.preset,
        is_shuffled=paper.is_shuffled,
        is_results_held=paper.is_results_held,
        are_terms_frozen=paper.terms_frozen_at is not None,
    )


class CandidateQuestion(QuestionSummary):
    is_used_elsewhere: bool


class PaperQuestionItem(ApiModel):
    id: UUID
    number: int
    excerpt: str
    subject: str
    topic: str | None
    type: QuestionType
    difficulty: Difficulty
    languages: list[Language]
    status: ReviewStatus
    correct_index: int | None
    author_id: UUID
    last_editor_id: UUID
    has_solution: bool
    # Two options are equal, or the Hindi options are in another order.
    has_option_warning: bool
    # Another scheduled test contains the question or a duplicate, so some students have seen it or will.
    is_used_elsewhere: bool
    # The bank's key differs from the frozen copy's, or a reviewer has requested changes since scheduling.
    is_disputed_in_bank: bool
