"""The inputs of an `InsightEngine`. None of them identifies a student."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kasauti.results.schemas import AnswerOutcome
from kasauti.results.score_distribution import FrequencyTable


@dataclass(frozen=True)
class PaperFormat:
    question_count: int
    duration_min: int
    correct_numerator: int
    wrong_numerator: int
    marks_denominator: int = 1

    @property
    def correct_marks(self) -> float:
        return self.correct_numerator / self.marks_denominator

    @property
    def wrong_marks(self) -> float:
        return self.wrong_numerator / self.marks_denominator

    @property
    def time_per_question_sec(self) -> float:
        return 60 * self.duration_min / self.question_count


@dataclass(frozen=True)
class RankedScore:
    """A participant's score among all scores of a paper."""

    score_numerator: int
    score_counts: FrequencyTable

    @property
    def participant_count(self) -> int:
        return sum(count for _, count in self.score_counts)

    def calculate_percentile(self, score_numerator: int) -> float:
        """Return the percentile if this participant alone had `score_numerator`, rounded half up."""
        lower_count = sum(count for score, count in self.score_counts if score < score_numerator)
        lower_count -= self.score_numerator < score_numerator
        return (20_000 * lower_count + self.participant_count) // (2 * self.participant_count) / 100


@dataclass(frozen=True)
class PastResult:
    percentile: float
    rank: int
    participant_count: int
    question_count: int
    correct_count: int
    wrong_count: int
    rated_difficulty: float = 0


@dataclass(frozen=True)
class ProvisionalResult:
    ranked_score: RankedScore
    correct_count: int


@dataclass(frozen=True)
class PredictionEvidence:
    """Only `provisional_result` depends on the key or on what any participant chose."""

    paper: PaperFormat
    # Most recent first.
    past_results: Sequence[PastResult]
    answered_count: int
    # Answers that are marked for review or rushed.
    doubtful_count: int = 0
    # The mean of the authors' ratings, from -1 (every question easy) to 1 (every question hard).
    rated_difficulty: float = 0
    provisional_result: ProvisionalResult | None = None


@dataclass(frozen=True)
class ScoredAnswer:
    question_id: UUID
    number: int
    subject: str
    unit: str
    outcome: AnswerOutcome
    time_sec: int
    median_time_sec: int
    slope: float
    intercept: float

    @property
    def is_correct(self) -> bool:
        return self.outcome == AnswerOutcome.CORRECT


@dataclass(frozen=True)
class ReportEvidence:
    paper: PaperFormat
    ranked_score: RankedScore
    # One per question that is not voided.
    answers: Sequence[ScoredAnswer]
    # The same for each earlier test, most recent first.
    past_answers: Sequence[Sequence[ScoredAnswer]]
