"""Estimates mastery per syllabus unit over a student's tests, and selects weak and strong units."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from kasauti.insights.evidence import ReportEvidence, ScoredAnswer
from kasauti.insights.item_response import (
    FloatArray,
    calculate_grid_posterior,
    calculate_logistic,
    estimate_ability,
)
from kasauti.insights.schemas import UnitMastery
from kasauti.results.schemas import AnswerOutcome

# The grid omits 0, so that every point is either a weakness or a strength.
OFFSET_GRID = np.linspace(-3.1, 3.1, 32)
OFFSET_DEVIATION = 0.8
# The weight of a test relative to the next more recent one.
RECENCY_WEIGHT = 0.95
MIN_LISTED_UNIT_COUNT = 3
MAX_LISTED_UNIT_COUNT = 4
# A unit with this many questions in the reported test, all correct, is no longer weak.
MIN_IMPROVEMENT_QUESTION_COUNT = 3
MIN_WEAKNESS_PROBABILITY = 0.9
MAX_WEAK_SHARE = 2 / 3
# At or below this share of correct answers, a unit is weak even if equally able students miss it too.
LOW_SHARE = 1 / 3
MIN_STRONG_SHARE = 0.75


@dataclass(frozen=True)
class Observation:
    answer: ScoredAnswer
    ability: float
    # 0 for the reported test, 1 for the one before it, and so on.
    test_index: int


def estimate_attempt_ability(answers: Sequence[ScoredAnswer]) -> float:
    return estimate_ability(
        np.array([float(answer.is_correct) for answer in answers]),
        np.array([answer.slope for answer in answers]),
        np.array([answer.intercept for answer in answers]),
    )


def is_blank(answers: Sequence[ScoredAnswer]) -> bool:
    return all(answer.outcome == AnswerOutcome.SKIPPED for answer in answers)


def calculate_mastery_curve(answers: Sequence[ScoredAnswer], ability: float) -> FloatArray:
    """Return the expected share correct on the whole paper for each offset, so that units are comparable."""
    slopes = np.array([answer.slope for answer in answers])
    intercepts = np.array([answer.intercept for answer in answers])
    return np.asarray(calculate_logistic(np.outer(ability + OFFSET_GRID, slopes) + intercepts).mean(axis=1))


def estimate_unit(
    subject: str, unit: str, observations: Sequence[Observation], mastery_curve: FloatArray
) -> UnitMastery:
    outcomes = np.array([float(item.answer.is_correct) for item in observations])
    slopes = np.array([item.answer.slope for item in observations])
    base_logits = np.array(
        [item.answer.slope * item.ability + item.answer.intercept for item in observations]
    )
    weights = RECENCY_WEIGHT ** np.array([item.test_index for item in observations])
    logits = np.outer(OFFSET_GRID, slopes) + base_logits
    log_prior = -((OFFSET_GRID / OFFSET_DEVIATION) ** 2) / 2
    posterior = calculate_grid_posterior(outcomes, logits, log_prior, weights)
    return UnitMastery(
        subject=subject,
        unit=unit,
        test_count=len({item.test_index for item in observations}),
        question_count=len(observations),
        correct_count=int(outcomes.sum()),
        mastery=round(float(posterior @ mastery_curve), 2),
        ability_offset=round(float(posterior @ OFFSET_GRID), 3),
        weakness_probability=round(float(posterior[OFFSET_GRID < 0].sum()), 3),
    )


def estimate_units(evidence: ReportEvidence) -> list[UnitMastery]:
    """Return the units of the reported test's subjects, lowest mastery first. Skip blank attempts."""
    subjects = {answer.subject for answer in evidence.answers}
    observations = defaultdict(list)
    abilities = []
    for test_index, answers in enumerate([evidence.answers, *evidence.past_answers]):
        if is_blank(answers):
            continue
        ability = estimate_attempt_ability(answers)
        abilities.append(ability)
        for answer in answers:
            if answer.subject in subjects:
                observations[answer.subject, answer.unit].append(Observation(answer, ability, test_index))
    if not observations:
        return []
    mastery_curve = calculate_mastery_curve(evidence.answers, abilities[0])
    units = [
        estimate_unit(subject, unit, items, mastery_curve) for (subject, unit), items in observations.items()
    ]
    return sorted(units, key=lambda unit: unit.mastery)


def get_correct_share(unit: UnitMastery) -> float:
    return unit.correct_count / unit.question_count


def list_unit_answers(unit: UnitMastery, answers: Sequence[ScoredAnswer]) -> list[ScoredAnswer]:
    return [answer for answer in answers if (answer.subject, answer.unit) == (unit.subject, unit.unit)]


def select_weak_units(units: Sequence[UnitMastery], answers: Sequence[ScoredAnswer]) -> list[UnitMastery]:
    """Prefer units that are credibly below the student's own ability to units that are merely low."""

    def has_improved(unit: UnitMastery) -> bool:
        outcomes = [answer.is_correct for answer in list_unit_answers(unit, answers)]
        return len(outcomes) >= MIN_IMPROVEMENT_QUESTION_COUNT and all(outcomes)

    candidates = sorted(
        (unit for unit in units if not has_improved(unit)), key=lambda unit: unit.ability_offset
    )
    credible_units = [
        unit
        for unit in candidates
        if unit.weakness_probability >= MIN_WEAKNESS_PROBABILITY and get_correct_share(unit) <= MAX_WEAK_SHARE
    ]
    low_units = [
        unit for unit in candidates if get_correct_share(unit) <= LOW_SHARE and unit not in credible_units
    ]
    return (credible_units + low_units)[
        : min(max(len(credible_units), MIN_LISTED_UNIT_COUNT), MAX_LISTED_UNIT_COUNT)
    ]


def select_strong_units(units: Sequence[UnitMastery]) -> list[UnitMastery]:
    strong_units = [unit for unit in units if get_correct_share(unit) >= MIN_STRONG_SHARE]
    return sorted(strong_units, key=lambda unit: -unit.ability_offset)[:MAX_LISTED_UNIT_COUNT]
