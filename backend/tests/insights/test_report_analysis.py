import re

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.weak_unit_simulation import simulate_weak_unit_detection
from kasauti.accounts.models import Language
from kasauti.insights.engine import build_report_content
from kasauti.insights.item_response import calculate_logistic, fit_item_parameters
from kasauti.insights.messages import TEMPLATES
from tests.support.insights import build_report_evidence, build_scored_answer

CORRECT_ROWS = [build_scored_answer("correct")] * 6
ANSWER_ROWS = st.lists(
    st.builds(
        build_scored_answer,
        st.sampled_from(["correct", "wrong", "skipped"]),
        unit=st.sampled_from(["Kinematics", "Optics", "{unit}"]),
        time_sec=st.integers(0, 900),
        median_time_sec=st.integers(0, 200),
        intercept=st.floats(-6, 6),
    ),
    max_size=30,
)


def build_report(rows, past_rows=(), **options):
    return build_report_content(build_report_evidence(rows, past_rows, **options), Language.ENGLISH)


def list_findings(report):
    return {
        finding.kind: ([question.number for question in finding.questions], finding.lost_marks)
        for finding in report.findings
    }


def test_fit_recovers_known_item_parameters():
    generator = np.random.default_rng(1)
    slopes, intercepts = generator.uniform(0.6, 2, 40), generator.uniform(-2, 2, 40)
    probabilities = calculate_logistic(generator.normal(size=(3000, 1)) * slopes + intercepts)

    fitted = fit_item_parameters((generator.random(probabilities.shape) < probabilities).astype(float))

    assert np.abs(np.array(fitted) - [slopes, intercepts]).mean() < 0.08


@pytest.mark.parametrize(
    ("row", "expected_findings"),
    [
        (build_scored_answer("skipped", intercept=2), {"within_reach": ([7], 4)}),
        (build_scored_answer("wrong", intercept=-1.2, time_sec=10), {"rushed": ([7], 5)}),
        (build_scored_answer("skipped", intercept=-4, time_sec=400), {"overlong": ([7], 4)}),
        (build_scored_answer("wrong", intercept=-4), {"guessed": ([7], 1)}),
        (build_scored_answer("wrong", intercept=-1.2, time_sec=0), {}),
        (build_scored_answer("correct", time_sec=400), {}),
    ],
)
def test_answer_is_classified(row, expected_findings):
    assert list_findings(build_report([*CORRECT_ROWS, row])) == expected_findings


def test_guesses_that_gained_marks_overall_are_no_finding():
    guesses = [build_scored_answer(outcome, intercept=-5) for outcome in ("correct", "wrong", "wrong")]

    assert build_report(CORRECT_ROWS + guesses).findings == []


def test_few_participants_give_no_peer_comparison():
    report = build_report([*CORRECT_ROWS, build_scored_answer("skipped", intercept=2)], rival_count=3)

    assert (report.has_peer_comparison, report.findings, report.reachable_percentile) == (False, [], None)


def test_unit_that_is_now_solved_is_no_longer_weak():
    past_rows = [CORRECT_ROWS + [build_scored_answer("wrong", unit="Optics")] * 8]

    weak_counts = [
        len(build_report([build_scored_answer("correct", unit="Optics")] * count, past_rows).weak_units)
        for count in (1, 3)
    ]

    assert weak_counts == [1, 0]


def test_blank_attempt_is_pointed_to_the_easiest_questions():
    report = build_report([build_scored_answer("skipped", intercept=value) for value in (2, 1, -2)])

    assert report.summary.title == "This paper is still worth solving"
    assert (report.tips[0].title, report.weak_units) == ("Start with the 2 easiest questions", [])


def test_perfect_attempt_has_nothing_to_recover():
    report = build_report(CORRECT_ROWS)

    assert (report.summary.title, report.weak_units, report.findings) == ("A perfect paper", [], [])
    assert [tip.recoverable_marks for tip in report.tips] == [0, 0, 0]


@settings(deadline=None)
@given(ANSWER_ROWS, st.lists(ANSWER_ROWS, max_size=2), st.sampled_from(Language))
def test_any_attempt_gets_3_to_5_ranked_tips_that_cite_numbers(rows, past_rows, language):
    tips = build_report_content(build_report_evidence(rows, past_rows), language).tips

    marks = [tip.recoverable_marks for tip in tips]
    assert 3 <= len(tips) <= 5
    assert marks == sorted(marks, reverse=True)
    assert all(re.search("[0-9]", tip.body) for tip in tips)


def test_both_languages_have_the_same_keys_and_placeholders():
    english, hindi = (
        {
            key: set(re.findall(r"{\w+}", f"{text.title} {text.body}"))
            for key, text in TEMPLATES[language].items()
        }
        for language in (Language.ENGLISH, Language.HINDI)
    )

    assert english == hindi


def test_reports_name_the_weak_units_of_simulated_students():
    detection = simulate_weak_unit_detection(unit_count=10, test_count=3, reported_count=60)

    assert detection.recall > 0.75
    assert detection.precision > 0.85
