"""What a student sees of their results."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, PlainSerializer, StringConstraints

from kasauti.attempts.models import AttemptState
from kasauti.attempts.schemas import SavedAnswer
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.schemas import ExamPaperSummary
from kasauti.questions.models import QuestionType
from kasauti.results.models import ChallengeStatus

DecimalText = Annotated[Decimal, PlainSerializer(lambda value: format(value, "f"), str, when_used="json")]
ChallengeDeadline = Annotated[
    datetime | None,
    Field(description="Null unless the test is evaluated and unpublished. Publishing can precede it."),
]


class AttemptSummary(ApiModel):
    """The last five fields are null until the test is published."""

    id: UUID
    test_id: UUID
    test: ExamPaperSummary
    state: AttemptState
    started_at: datetime
    submitted_at: datetime | None
    challenge_deadline: ChallengeDeadline
    score: float | None = None
    percentile: float | None = None
    rank: int | None = None
    participant_count: int | None = None
    prize_inr: int | None = None


class AttemptDetail(AttemptSummary):
    answers: dict[UUID, SavedAnswer]


class TrendPoint(ApiModel):
    attempt_id: UUID
    start_at: datetime
    percentile: float
    subject_percentiles: dict[str, float] = Field(description="In paper order.")


class ResultTrend(ApiModel):
    """The totals cover every published test. `points` holds the latest ones, oldest first."""

    test_count: int
    best_percentile: float | None
    total_prize_inr: int
    points: list[TrendPoint]


class ScoreDistribution(ApiModel):
    lowest_score: float
    median_score: float
    top_score: float
    bin_counts: list[int]


class NextPrizeBand(ApiModel):
    min_percentile: float
    prize_inr: int
    score_to_exceed: float
    marks_behind: float = Field(description="0 when a tie kept the student out of the band.")


class SubjectBreakdown(ApiModel):
    subject: str
    score: float
    max_score: float
    percentile: float | None = None
    mean_score: float | None = None
    top_mean_score: float | None = None


class AnswerOutcome(StrEnum):
    CORRECT = "correct"
    WRONG = "wrong"
    SKIPPED = "skipped"
    VOIDED = "voided"


class QuestionTiming(ApiModel):
    question_id: UUID
    number: int
    subject: str
    outcome: AnswerOutcome
    time_spent_sec: int
    median_time_sec: int | None


class ResultDetail(ApiModel):
    score: float
    percentile: float
    rank: int
    participant_count: int
    lower_count: int = Field(description="Participants with a strictly lower score.")
    prize_inr: int
    correct_count: int = Field(description="Includes voided questions, which earn full marks.")
    wrong_count: int
    skipped_count: int
    voided_count: int
    distribution: ScoreDistribution
    own_bin_index: int
    next_prize_band: NextPrizeBand | None
    has_statistics: bool = Field(description="While false, subject comparisons and median times are null.")
    subjects: list[SubjectBreakdown]
    questions: list[QuestionTiming]


class LeaderboardScope(StrEnum):
    TOP = "top"
    NEARBY = "nearby"
    CONNECTIONS = "connections"


class LeaderboardEntry(ApiModel):
    rank: int
    display_name: str | None = Field(description="Null for a user who opted out, is deleted or is blocked.")
    is_current_user: bool
    score: float
    percentile: float
    prize_inr: int


class AnswerKey(ApiModel):
    accepted_choices: list[int]
    numeric_min: DecimalText | None
    numeric_max: DecimalText | None
    is_voided: bool


class KeyCorrectionResponse(ApiModel):
    previous_key: AnswerKey
    corrected_key: AnswerKey
    reason: str
    created_at: datetime


class ChallengeRequest(ApiModel):
    question_id: UUID
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=10, max_length=1000)]


class ChallengeResponse(ApiModel):
    id: UUID
    reason: str
    status: ChallengeStatus
    resolution: str | None
    created_at: datetime


class KeyedQuestion(ApiModel):
    """A question of an evaluated paper, with its current key and the corrections that led to it."""

    question_id: UUID
    number: int
    subject: str
    topic: str | None
    type: QuestionType
    key: AnswerKey
    corrections: list[KeyCorrectionResponse]


class ResponseSheetRow(KeyedQuestion):
    choice: int | None
    numeric_value: DecimalText | None
    marked: bool
    time_spent_sec: int
    outcome: AnswerOutcome
    marks: float
    is_bookmarked: bool
    challenge: ChallengeResponse | None
    # Both are null until the test is published and its statistics exist.
    correct_share: float | None
    median_time_sec: int | None


class ResponseSheet(ApiModel):
    test: ExamPaperSummary
    is_provisional: bool
    challenge_deadline: ChallengeDeadline
    is_shuffled: bool = Field(description="Rows are in paper order, which the student then did not see.")
    score: float
    rows: list[ResponseSheetRow]


class QuestionSolution(ApiModel):
    content: dict[str, Any] = Field(description="Language -> text and options, as rich text.")
    solution: dict[str, Any] = Field(description="Language -> rich text.")


class BookmarkedQuestion(ApiModel):
    attempt_id: UUID
    question_id: UUID
    test_title: str
    test_title_hi: str | None
    number: int
    subject: str
    topic: str | None
    text: dict[str, Any] = Field(description="Language -> rich text, without the blocks that hold a figure.")


class BookmarkedSubjects(ApiModel):
    subjects: list[str]
