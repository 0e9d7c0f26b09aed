from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kasauti.accounts.models import Language
from kasauti.core.schemas import ApiModel
from kasauti.insights.models import PerformanceReportStatus


class PredictedRanges(ApiModel):
    predicted_score_low: float
    predicted_score_high: float
    percentile_low: int
    percentile_high: int


class PredictionBasis(ApiModel):
    # Most recent first.
    past_percentiles: list[float]
    answered_count: int
    # Both count answered questions only.
    marked_count: int
    rushed_count: int
    # How many key corrections the ranges allow for. Null until the test is evaluated.
    key_correction_count: int | None


class ResultPrediction(PredictedRanges):
    attempt_id: UUID
    predicted_percentile_band: str
    is_estimate: bool = True
    basis: PredictionBasis
    key_released_at: datetime
    created_at: datetime


class SubjectAnswerCounts(ApiModel):
    subject: str
    correct: int
    wrong: int
    skipped: int


class QuestionReference(ApiModel):
    question_id: UUID
    number: int


class UnitMastery(ApiModel):
    """A syllabus unit over the student's recent tests. A question without a unit counts under its subject."""

    subject: str
    unit: str
    test_count: int
    question_count: int
    correct_count: int
    # The estimated probability of solving a question of this unit that is as hard as the paper's average.
    mastery: float
    # The ability in this unit minus the overall ability, in standard deviations of the participants.
    ability_offset: float
    # The posterior probability that `ability_offset` is negative.
    weakness_probability: float


class FindingKind(StrEnum):
    WITHIN_REACH = "within_reach"
    RUSHED = "rushed"
    OVERLONG = "overlong"
    GUESSED = "guessed"


class ReportFinding(ApiModel):
    kind: FindingKind
    questions: list[QuestionReference]
    lost_marks: float
    time_sec: int


class ReportPassage(ApiModel):
    title: str
    body: str


class PreparationTip(ReportPassage):
    recoverable_marks: float = 0
    questions: list[QuestionReference] = Field(default_factory=list)


class ReportContent(ApiModel):
    summary: ReportPassage
    # Ranked by `recoverable_marks`.
    tips: list[PreparationTip]
    percentile: float
    # The percentile with the questions within reach solved. Null if there are none.
    reachable_percentile: float | None
    has_peer_comparison: bool
    subject_stats: list[SubjectAnswerCounts]
    findings: list[ReportFinding]
    weak_units: list[UnitMastery]
    strong_units: list[UnitMastery]
    units: list[UnitMastery]


class PerformanceReportResponse(ApiModel):
    """The lists are empty and `content` is null unless `status` is ready."""

    attempt_id: UUID
    status: PerformanceReportStatus
    language: Language
    subject_stats: list[SubjectAnswerCounts]
    weak_topics: list[str]
    strengths: list[str]
    tips: list[str]
    content: ReportContent | None
