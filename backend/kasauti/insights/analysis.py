"""Finds where one attempt lost marks, against students of the same ability."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from kasauti.insights.evidence import PaperFormat, ReportEvidence, ScoredAnswer
from kasauti.insights.item_response import calculate_logistic
from kasauti.insights.mastery import (
    estimate_attempt_ability,
    estimate_units,
    is_blank,
    select_strong_units,
    select_weak_units,
)
from kasauti.insights.schemas import (
    FindingKind,
    QuestionReference,
    ReportFinding,
    SubjectAnswerCounts,
    UnitMastery,
)
from kasauti.results.schemas import AnswerOutcome

# With fewer participants, the model's probabilities mostly reflect its priors.
MIN_PEER_PARTICIPANT_COUNT = 10
MIN_WITHIN_REACH_PROBABILITY = 0.6
MAX_GUESS_PROBABILITY = 0.35
MAX_RUSHED_TIME_RATIO = 0.4
MIN_OVERLONG_TIME_RATIO = 2
MIN_OVERLONG_EXCESS_SEC = 60


@dataclass(frozen=True)
class AnalyzedAnswer:
    answer: ScoredAnswer
    # The probability that a student of the same ability solves the question.
    peer_probability: float
    # The marks of a correct answer minus the marks received.
    lost_marks: float

    @property
    def is_wrong(self) -> bool:
        return self.answer.outcome == AnswerOutcome.WRONG

    @property
    def is_rushed(self) -> bool:
        """A time of 0 means that the client recorded none."""
        return (
            self.is_wrong and 0 < self.answer.time_sec < MAX_RUSHED_TIME_RATIO * self.answer.median_time_sec
        )

    @property
    def is_overlong(self) -> bool:
        median_sec = self.answer.median_time_sec
        limit_sec = max(MIN_OVERLONG_TIME_RATIO * median_sec, median_sec + MIN_OVERLONG_EXCESS_SEC)
        return not self.answer.is_correct and self.answer.time_sec > limit_sec


@dataclass(frozen=True)
class AttemptAnalysis:
    evidence: ReportEvidence
    items: list[AnalyzedAnswer]
    missed_items: list[AnalyzedAnswer]
    items_by_finding: dict[FindingKind, list[AnalyzedAnswer]]
    findings: dict[FindingKind, ReportFinding]
    subject_stats: list[SubjectAnswerCounts]
    units: list[UnitMastery]
    weak_units: list[UnitMastery]
    strong_units: list[UnitMastery]
    has_peer_comparison: bool
    percentile: float
    reachable_percentile: float | None


def sum_lost_marks(items: Iterable[AnalyzedAnswer]) -> float:
    return round(sum(item.lost_marks for item in items), 2)


def sum_recoverable_marks(items: Iterable[AnalyzedAnswer]) -> float:
    """Weight each lost mark by the probability that a student of the same ability gets it."""
    return sum(item.lost_marks * item.peer_probability for item in items)


def build_question_references(items: Iterable[AnalyzedAnswer]) -> list[QuestionReference]:
    return [QuestionReference.model_validate(item.answer) for item in items]


def analyze_answer(answer: ScoredAnswer, ability: float, paper: PaperFormat) -> AnalyzedAnswer:
    marks = {AnswerOutcome.CORRECT: paper.correct_marks, AnswerOutcome.WRONG: paper.wrong_marks}
    return AnalyzedAnswer(
        answer,
        peer_probability=float(calculate_logistic(answer.slope * ability + answer.intercept)),
        lost_marks=paper.correct_marks - marks.get(answer.outcome, 0),
    )


def count_subject_answers(answers: Sequence[ScoredAnswer]) -> list[SubjectAnswerCounts]:
    counts = Counter((answer.subject, answer.outcome) for answer in answers)
    return [
        SubjectAnswerCounts(
            subject=subject,
            correct=counts[subject, AnswerOutcome.CORRECT],
            wrong=counts[subject, AnswerOutcome.WRONG],
            skipped=counts[subject, AnswerOutcome.SKIPPED],
        )
        for subject in dict.fromkeys(answer.subject for answer in answers)
    ]


def group_items_by_finding(items: Sequence[AnalyzedAnswer]) -> dict[FindingKind, list[AnalyzedAnswer]]:
    return {
        FindingKind.WITHIN_REACH: [
            item
            for item in items
            if item.lost_marks and item.peer_probability >= MIN_WITHIN_REACH_PROBABILITY
        ],
        FindingKind.RUSHED: [item for item in items if item.is_rushed],
        FindingKind.OVERLONG: [item for item in items if item.is_overlong],
        # Correct guesses are included, because their marks offset the penalties.
        FindingKind.GUESSED: [
            item
            for item in items
            if item.answer.outcome != AnswerOutcome.SKIPPED and item.peer_probability <= MAX_GUESS_PROBABILITY
        ],
    }


def build_finding(kind: FindingKind, items: Sequence[AnalyzedAnswer], paper: PaperFormat) -> ReportFinding:
    """A guess is measured against skipping the question, and any other answer against solving it."""
    unreachable_marks = len(items) * paper.correct_marks if kind == FindingKind.GUESSED else 0
    return ReportFinding(
        kind=kind,
        questions=build_question_references(items),
        lost_marks=round(sum(item.lost_marks for item in items) - unreachable_marks, 2),
        time_sec=sum(item.answer.time_sec for item in items),
    )


def analyze_attempt(evidence: ReportEvidence) -> AttemptAnalysis:
    answers, paper, ranked_score = evidence.answers, evidence.paper, evidence.ranked_score
    # A blank attempt shows no ability, so it is compared with the average participant.
    ability = 0 if is_blank(answers) else estimate_attempt_ability(answers)
    items = [analyze_answer(answer, ability, paper) for answer in answers]
    has_peer_comparison = ranked_score.participant_count >= MIN_PEER_PARTICIPANT_COUNT
    items_by_finding = group_items_by_finding(items if has_peer_comparison else [])
    findings = [build_finding(kind, group, paper) for kind, group in items_by_finding.items()]
    reachable_marks = sum(item.lost_marks for item in items_by_finding[FindingKind.WITHIN_REACH])
    reachable_score = ranked_score.score_numerator + round(reachable_marks * paper.marks_denominator)
    units = estimate_units(evidence)
    return AttemptAnalysis(
        evidence=evidence,
        items=items,
        missed_items=[item for item in items if item.lost_marks],
        items_by_finding=items_by_finding,
        findings={finding.kind: finding for finding in findings if finding.lost_marks > 0},
        subject_stats=count_subject_answers(answers),
        units=units,
        weak_units=select_weak_units(units, answers),
        strong_units=select_strong_units(units),
        has_peer_comparison=has_peer_comparison,
        percentile=ranked_score.calculate_percentile(ranked_score.score_numerator),
        reachable_percentile=ranked_score.calculate_percentile(reachable_score) if reachable_marks else None,
    )
