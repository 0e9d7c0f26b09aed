"""Builders of insight evidence, and access to a participant's report."""

from uuid import uuid4

from kasauti.insights.evidence import PaperFormat, PastResult, RankedScore, ReportEvidence, ScoredAnswer
from kasauti.results.schemas import AnswerOutcome


def build_paper_format(question_count=75):
    return PaperFormat(question_count, duration_min=180, correct_numerator=4, wrong_numerator=-1)


def build_past_result(percentile, correct_count=45, wrong_count=15):
    """Return an untied result among 1,000 participants."""
    return PastResult(percentile, 1000 - round(10 * percentile), 1000, 75, correct_count, wrong_count)


def build_scored_answer(outcome, **fields):
    """Return the arguments of one answer for `build_report_evidence`."""
    defaults = {"subject": "Physics", "unit": "Kinematics", "time_sec": 60, "median_time_sec": 60}
    return defaults | {"outcome": AnswerOutcome(outcome), "slope": 1, "intercept": 0} | fields


def build_scored_answers(rows):
    return [ScoredAnswer(uuid4(), number, **row) for number, row in enumerate(rows, 1)]


def build_report_evidence(rows, past_rows=(), rival_count=99):
    """The other participants each score one mark more."""
    score = sum({"correct": 4, "wrong": -1}.get(row["outcome"], 0) for row in rows)
    return ReportEvidence(
        build_paper_format(max(1, len(rows))),
        RankedScore(score, [[score, 1], [score + 1, rival_count]]),
        build_scored_answers(rows),
        [build_scored_answers(test_rows) for test_rows in past_rows],
    )


async def generate_report(backend, participant, **parameters):
    await participant.read("/report", **parameters)
    await backend.run_jobs()
    return await participant.read("/report", **parameters)
