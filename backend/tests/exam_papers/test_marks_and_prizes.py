from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kasauti.exam_papers.marks import MarkingRequest, format_marks, parse_marks
from kasauti.exam_papers.prizes import PrizeBand, find_prize_inr, project_payout, project_prize_bands
from tests.support.backend import read_json


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [(4, "4"), (2.5, "2.5"), ("-2/3", "-2/3"), ("−5/6", "-5/6"), (-0.66, "-0.66"), (-2 / 3, "-2/3")],
)
def test_marks_parse_and_format_exactly(value, expected_text):
    assert format_marks(parse_marks(value)) == expected_text


@pytest.mark.parametrize("value", ["1/0", "1e9", "", "४", None, True, 0.667, 101, "1/101", float("nan")])
def test_unrepresentable_marks_are_refused(value):
    with pytest.raises(ValueError, match="marks"):
        parse_marks(value)


def test_upsc_scores_tie_exactly():
    columns = MarkingRequest(correct=2, wrong="-2/3").to_columns()

    scores = {
        Fraction(
            correct_count * columns["correct_numerator"] + wrong_count * columns["wrong_numerator"],
            columns["marks_denominator"],
        )
        for correct_count, wrong_count in [(40, 22), (41, 25)]
    }

    assert scores == {Fraction(196, 3)}


@pytest.mark.parametrize(
    ("min_percentile", "expected_count"), [(0, 1), (50, 2), (66.67, 3), (90, 10), (99, 100), (100, 20_000)]
)
def test_band_states_the_participants_that_it_needs(min_percentile, expected_count):
    [band] = project_prize_bands([PrizeBand(min_percentile=min_percentile, prize_inr=10)], 0)

    assert band.min_participant_count == expected_count


@settings(deadline=None)
@given(st.sets(st.integers(0, 10_000), max_size=4), st.integers(1, 400))
def test_projection_equals_prizes_of_distinct_scores(hundredths, participant_count):
    bands = [
        PrizeBand(min_percentile=value / 100, prize_inr=value + 1)
        for value in sorted(hundredths, reverse=True)
    ]
    percentiles = [
        (Decimal(100 * lower_count) / participant_count).quantize(Decimal("0.01"), ROUND_HALF_UP)
        for lower_count in range(participant_count)
    ]
    prize_counts = Counter(find_prize_inr(bands, percentile) for percentile in percentiles)

    projection = project_payout(bands, 49, participant_count)

    assert [band.expected_winner_count for band in projection.bands] == [
        prize_counts[band.prize_inr] for band in bands
    ]


async def test_projection_route_compares_fees_with_payout(editor):
    bands = [{"minPercentile": 90, "prizeInr": 100}, {"minPercentile": 99, "prizeInr": 2000}]
    body = {"feeInr": 49, "prizeBands": bands, "participantCounts": [50, 1000]}

    projections = read_json(await editor.post("/staff/payout-projections", json=body))

    assert [(item["feesInr"], item["payoutInr"]) for item in projections] == [(2450, 500), (49_000, 29_000)]
