"""What editors see and send between evaluation and publishing."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaperState
from kasauti.exam_papers.prizes import PrizeBand
from kasauti.results.schemas import ChallengeDeadline, ChallengeResponse, KeyedQuestion, ScoreDistribution

EditorReason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
NumericBound = Annotated[Decimal, Field(max_digits=24, decimal_places=12)]


class KeyChange(ApiModel):
    """Exactly one of `acceptedChoices`, a numeric key, and `isVoided`."""

    question_id: UUID
    accepted_choices: list[Annotated[int, Field(ge=0, le=3, strict=True)]] | None = Field(None, max_length=4)
    numeric_min: NumericBound | None = None
    numeric_max: NumericBound | None = Field(None, description="Defaults to `numericMin`.")
    is_voided: bool = False

    @model_validator(mode="after")
    def require_one_change(self) -> Self:
        if bool(self.accepted_choices) + (self.numeric_min is not None) + self.is_voided != 1:
            raise ValueError("exactly one of acceptedChoices, numericMin and isVoided is required")
        if self.numeric_max is None:
            self.numeric_max = self.numeric_min
        elif self.numeric_min is None or self.numeric_min > self.numeric_max:
            raise ValueError(f"numericMin={self.numeric_min} must be at most numericMax={self.numeric_max}")
        return self


class KeyCorrectionRequest(KeyChange):
    reason: EditorReason


class CorrectionPreview(ApiModel):
    participant_count: int
    raised_score_count: int
    lowered_score_count: int
    changed_rank_count: int
    changed_prize_count: int
    current_payout_inr: int
    corrected_payout_inr: int


class ChallengeRejectionRequest(ApiModel):
    question_id: UUID | None = Field(description="Null rejects the open challenges to every question.")
    reason: EditorReason
    expected_count: int | None = Field(
        None, ge=1, description="Any other number of open challenges is refused."
    )


class ChallengeRejectionResponse(ApiModel):
    rejected_count: int


class ResultsHoldRequest(ApiModel):
    is_held: bool


class PublicationStatus(ApiModel):
    id: UUID
    state: ExamPaperState
    is_held: bool
    is_due: bool = Field(description="Whether `resultsAt` has passed.")
    results_at: datetime
    published_at: datetime | None


class PrizeBandOutcome(PrizeBand):
    winner_count: int


class PublishPreview(PublicationStatus):
    """Until the test is evaluated, `evaluatedAt` is null and there are no participants or winners."""

    evaluated_at: datetime | None
    challenge_deadline: ChallengeDeadline
    registered_count: int
    participant_count: int
    open_challenge_count: int
    fees_inr: int
    payout_inr: int
    bands: list[PrizeBandOutcome]
    distribution: ScoreDistribution | None


class SuspectKeyReason(StrEnum):
    NO_CORRECT_ANSWER = "no_correct_answer"
    NEGATIVE_DISCRIMINATION = "negative_discrimination"
    UPPER_GROUP_PREFERS_OTHER_OPTION = "upper_group_prefers_other_option"


class AnalyzedQuestion(KeyedQuestion):
    open_challenge_count: int
    correct_count: int = 0
    wrong_count: int = 0
    choice_counts: list[int] = Field([0, 0, 0, 0])
    upper_choice_counts: list[int] = Field([0, 0, 0, 0])
    discrimination: float | None = None
    median_time_sec: int | None = None
    suspect_key_reasons: list[SuspectKeyReason] = Field([])


class ItemAnalysis(ApiModel):
    has_statistics: bool = Field(description="False while the statistics job has yet to count the answers.")
    participant_count: int
    items: list[AnalyzedQuestion]


class ChallengeGroup(ApiModel):
    """The challenges to one question."""

    test_id: UUID
    test_title: str
    results_at: datetime
    question_id: UUID
    number: int
    subject: str
    open_count: int
    accepted_count: int
    rejected_count: int


class StaffChallenge(ChallengeResponse):
    display_name: str | None
