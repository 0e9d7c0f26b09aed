"""Reads the median, a histogram and prize cutoffs from a frequency table."""

import math
from bisect import bisect_left
from collections.abc import Sequence
from fractions import Fraction
from itertools import accumulate

MIN_BIN_COUNT = 8
MAX_BIN_COUNT = 32

# (value, count) pairs, lowest value first.
FrequencyTable = Sequence[Sequence[int]]


def calculate_median(frequencies: FrequencyTable) -> float:
    cumulative_counts = list(accumulate(count for _, count in frequencies))
    total_count = cumulative_counts[-1]
    middle_positions = ((total_count + 1) // 2, total_count // 2 + 1)
    return sum(frequencies[bisect_left(cumulative_counts, position)][0] for position in middle_positions) / 2


def build_histogram(frequencies: FrequencyTable, marked_value: int) -> tuple[list[int], int]:
    """Return the counts of equally wide bins, and the index of the bin that holds `marked_value`."""
    lowest_value = frequencies[0][0]
    value_count = frequencies[-1][0] - lowest_value + 1
    bin_count = min(max(len(frequencies), MIN_BIN_COUNT), MAX_BIN_COUNT)
    # An integer bin width gives every bin the same number of possible scores.
    bin_width = math.ceil(value_count / bin_count)
    counts = [0] * math.ceil(value_count / bin_width)
    for value, count in frequencies:
        counts[(value - lowest_value) // bin_width] += count
    return counts, (marked_value - lowest_value) // bin_width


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
