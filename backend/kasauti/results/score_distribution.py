"""Reads the median, a histogram and prize cutoffs from a frequency table."""

import math
from bisect import bisect_left
from collections.abc import Sequence
from fractions import Fraction
from itertools import accumulate

from kasauti.exam_papers.marks import calculate_score
from kasauti.exam_papers.models import ExamPaper
from kasauti.results.schemas import ScoreDistribution

MIN_BIN_COUNT = 8
MAX_BIN_COUNT = 32

# (value, count) pairs, lowest value first.
FrequencyTable = Sequence[Sequence[int]]


def calculate_median(frequencies: FrequencyTable) -> float:
    cumulative_counts = list(accumulate(count for _, count in frequencies))
    total_count = cumulative_counts[-1]
    middle_positions = ((total_count + 1) // 2, total_count // 2 + 1)
    return sum(frequencies[bisect_left(cumulative_counts, position)][0] for position in middle_positions) / 2


def calculate_bin_width(frequencies: FrequencyTable) -> int:
    """Return a multiple of the step between values, so that every bin holds equally many possible ones."""
    lowest_value = frequencies[0][0]
    step = math.gcd(*(value - lowest_value for value, _ in frequencies)) or 1
    bin_count = min(max(len(frequencies), MIN_BIN_COUNT), MAX_BIN_COUNT)
    possible_value_count = (frequencies[-1][0] - lowest_value) // step + 1
    return step * math.ceil(possible_value_count / bin_count)


def calculate_bin_index(frequencies: FrequencyTable, value: int) -> int:
    return (value - frequencies[0][0]) // calculate_bin_width(frequencies)


def count_per_bin(frequencies: FrequencyTable) -> list[int]:
    lowest_value, bin_width = frequencies[0][0], calculate_bin_width(frequencies)
    bin_counts = [0] * ((frequencies[-1][0] - lowest_value) // bin_width + 1)
    for value, count in frequencies:
        bin_counts[(value - lowest_value) // bin_width] += count
    return bin_counts


def build_score_distribution(paper: ExamPaper, frequencies: FrequencyTable) -> ScoreDistribution:
    return ScoreDistribution(
        lowest_score=calculate_score(paper, frequencies[0][0]),
        median_score=calculate_score(paper, calculate_median(frequencies)),
        top_score=calculate_score(paper, frequencies[-1][0]),
        bin_counts=count_per_bin(frequencies),
    )


def find_score_to_exceed(frequencies: FrequencyTable, own_score: int, required_share: Fraction) -> int | None:
    """Return the score that the participant with `own_score` had to exceed to outscore `required_share`.

    Return None if there are too few participants for any score to do so.
    """
    required_count = required_share * sum(count for _, count in frequencies)
    lower_count = 0
    for score, count in frequencies:
        lower_count += count - (score == own_score)
        if lower_count >= required_count:
            return score
    return None
