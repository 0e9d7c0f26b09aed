from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.insight_evaluation import HALVES_SCENARIO_NAME, build_scenarios, evaluate_scenario, load_marks
from kasauti.insights.evidence import PaperFormat, PastResult, PredictionEvidence
from kasauti.insights.prediction import predict_from_history
from tests.support.insights import build_paper_format, build_past_result

EVIDENCE = PredictionEvidence(build_paper_format(), [build_past_result(80)] * 3, answered_count=60)


def predict_with(**changes):
    return predict_from_history(replace(EVIDENCE, **changes))


def test_band_is_wide_without_history_and_narrows_with_it():
    predictions = [predict_with(past_results=[build_past_result(80)] * count) for count in (0, 1, 6)]

    widths = [prediction.percentile_high - prediction.percentile_low for prediction in predictions]
    assert widths[0] >= 80 > widths[1] > widths[2]


def test_recent_results_weigh_more():
    improving = [build_past_result(90), build_past_result(40)]

    assert (
        predict_with(past_results=improving).percentile_low
        > predict_with(past_results=improving[::-1]).percentile_low
    )


def test_doubtful_answers_lower_only_the_low_ends():
    confident, doubtful = predict_with(), predict_with(doubtful_count=30)

    assert doubtful.predicted_score_low < confident.predicted_score_low
    assert doubtful.percentile_low < confident.percentile_low
    assert doubtful.predicted_score_high == confident.predicted_score_high


def test_harder_paper_lowers_the_score_range():
    assert predict_with(rated_difficulty=1).predicted_score_high < predict_with().predicted_score_high


def test_blank_attempt_is_predicted_to_score_zero_and_rank_low():
    prediction = predict_with(answered_count=0)

    assert (prediction.predicted_score_low, prediction.predicted_score_high, prediction.percentile_low) == (
        0,
        0,
        0,
    )
    assert prediction.percentile_high < 35


@settings(deadline=None)
@given(st.data(), st.integers(1, 500), st.sampled_from([(4, -1, 1), (6, -2, 3), (1, 0, 1), (1, -4, 1)]))
def test_ranges_are_ordered_and_possible(data, question_count, marking):
    answered_count = data.draw(st.integers(0, question_count))
    paper = PaperFormat(question_count, 60, *marking)
    results = [
        PastResult(0, 1, 1, 1, 1, 0),
        PastResult(100, 1, 10**5, 500, 500, 0),
        PastResult(0, 10**5, 10**5, 500, 0, 1),
    ]

    prediction = predict_with(
        paper=paper,
        past_results=data.draw(st.lists(st.sampled_from(results), max_size=8)),
        answered_count=answered_count,
        doubtful_count=data.draw(st.integers(0, answered_count)),
    )

    assert 0 <= prediction.percentile_low <= prediction.percentile_high <= 100
    assert round(answered_count * paper.wrong_marks, 2) <= prediction.predicted_score_low
    assert (
        prediction.predicted_score_low
        <= prediction.predicted_score_high
        <= answered_count * paper.correct_marks
    )


@pytest.mark.real_data
def test_ranges_cover_real_candidates_who_were_not_used_for_fitting(real_data_directory):
    fitting_marks, evaluation_marks = load_marks(real_data_directory)
    scenarios = build_scenarios(fitting_marks)

    halves = evaluate_scenario(evaluation_marks, scenarios[HALVES_SCENARIO_NAME])
    harder = evaluate_scenario(evaluation_marks, scenarios["Much harder paper, unrated"])

    assert 0.75 <= halves.percentile_coverage <= 0.85
    assert halves.percentile_width <= 46
    assert harder.score_coverage >= 0.75
