import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kasauti.attempts.models import AttemptState
from kasauti.results import jobs
from kasauti.results.errors import GracePeriodNotOverError
from kasauti.results.evaluation import evaluate_paper
from kasauti.results.models import PaperEvaluation
from tests.support.attempts import build_answer, insert_attempt, start_attempt, sync_answers
from tests.support.backend import read_json
from tests.support.exam_papers import create_scheduled_paper, fetch_question_ids
from tests.support.registrations import register_student
from tests.support.results import (
    CORRECT,
    SKIPPED,
    WRONG,
    Participant,
    build_answer_rows,
    build_prize_bands,
    create_attempted_paper,
    create_published_paper,
)


async def test_acceptance_6_tied_scores_share_percentile_and_rank(backend):
    attempted = await create_published_paper(backend, build_answer_rows(20, 15, 15, 5))

    assert await attempted.read_field("score") == [80, 60, 60, 20]
    assert await attempted.read_field("percentile") == [75, 25, 25, 0]
    assert await attempted.read_field("rank") == [1, 2, 2, 4]
    assert await attempted.read_field("participantCount") == [4] * 4


async def test_wrong_answer_costs_marks_and_skipped_answer_does_not(backend):
    attempted = await create_published_paper(backend, [[CORRECT, WRONG, SKIPPED], [WRONG, WRONG, WRONG]])

    assert await attempted.read_field("score") == [3, -3]


async def test_fractional_marks_tie_exactly(backend):
    answer_rows = [[CORRECT] * 40 + [WRONG] * 22, [CORRECT] * 41 + [WRONG] * 25]
    attempted = await create_published_paper(backend, answer_rows, marking=(2, "-2/3"))

    assert await attempted.read_field("score") == [65.33, 65.33]
    assert await attempted.read_field("rank") == [1, 1]


async def test_prize_band_compares_with_percentile_rounded_half_up(backend):
    attempted = await create_published_paper(
        backend, [[CORRECT]] * 31 + [[WRONG]], prize_bands=build_prize_bands({3.13: 10, 3.14: 20})
    )

    attempt = await attempted.participants[0].read()
    assert (attempt["percentile"], attempt["prizeInr"]) == (3.13, 10)


@pytest.mark.parametrize(
    ("numeric_min", "numeric_max", "answer", "expected_score"),
    [
        (0, 0, "0", 4),
        (-7, -7, "-7.00", 4),
        (-7, -7, "7", -1),
        ("2.4", "2.6", "2.6", 4),
        ("2.4", "2.6", "2.601", -1),
        (0, 0, None, 0),
        (0, 0, 0, 0),
    ],
)
async def test_numeric_answer_matches_inclusive_range(
    backend, numeric_min, numeric_max, answer, expected_score
):
    question = {"type": "numeric", "numeric_min": numeric_min, "numeric_max": numeric_max}
    attempted = await create_published_paper(backend, [[answer]], questions=[question])

    assert await attempted.read_field("score") == [expected_score]


async def test_blank_attempt_is_ranked_and_no_show_is_not(backend):
    attempted = await create_attempted_paper(backend, [[CORRECT], [], [WRONG]])
    await register_student(backend, await backend.create_student(), attempted.paper)

    await backend.advance_to(attempted.paper.results_at)

    assert await attempted.read_field("rank") == [1, 2, 3]
    assert await attempted.read_field("participantCount") == [3] * 3


async def test_unsubmitted_attempt_is_scored(backend, student):
    paper = await create_scheduled_paper(backend)
    answers = dict.fromkeys(await fetch_question_ids(backend, paper), CORRECT)
    attempt = await insert_attempt(
        backend, student, paper, answers, state=AttemptState.IN_PROGRESS, submitted_at=None
    )

    await backend.advance_to(paper.results_at)

    assert (await Participant(student, attempt.id).read())["score"] == 16


async def test_marked_answer_synced_at_end_of_grace_period_is_scored(backend, student):
    paper = await create_scheduled_paper(backend)
    [question_id, *_] = await fetch_question_ids(backend, paper)
    await register_student(backend, student, paper)
    await backend.advance_to(paper.start_at)
    attempt = await start_attempt(student, paper)
    await backend.advance_to(paper.grace_period_ends_at)

    read_json(await sync_answers(student, attempt["id"], {question_id: build_answer(CORRECT, marked=True)}))
    await backend.advance_to(paper.results_at)

    assert (await Participant(student, attempt["id"]).read())["score"] == 4


async def test_evaluation_is_refused_within_grace_period(backend):
    paper = await create_scheduled_paper(backend)

    async with backend.begin_transaction() as session:
        with pytest.raises(GracePeriodNotOverError):
            await evaluate_paper(session, paper, paper.grace_period_ends_at)


async def test_concurrent_workers_evaluate_once(backend):
    attempted = await create_attempted_paper(backend, build_answer_rows(2, 1))
    backend.clock.time = attempted.paper.results_at

    completed_counts = await asyncio.gather(*(jobs.evaluate_closed_papers(backend.runtime) for _ in range(3)))

    assert sum(completed_counts) == 1


async def test_paper_without_participants_is_published(backend, editor):
    attempted = await create_published_paper(backend, [], prize_bands=build_prize_bands({90: 500}))

    preview = read_json(await editor.get(f"{attempted.staff_path}/publish-preview"))
    assert (preview["state"], preview["participantCount"], preview["payoutInr"]) == ("published", 0, 0)


async def test_failing_paper_does_not_delay_another(backend, monkeypatch):
    failing = await create_scheduled_paper(backend)
    healthy = await create_scheduled_paper(backend, start_at=failing.start_at + timedelta(minutes=1))

    async def evaluate_or_fail(session, paper, now):
        await evaluate_paper(session, paper, now)
        if paper.id == failing.id:
            raise RuntimeError("injected failure")

    monkeypatch.setattr(jobs, "evaluate_paper", evaluate_or_fail)
    await backend.advance_to(healthy.results_at)

    assert await backend.fetch_all(select(PaperEvaluation.exam_paper_id)) == [healthy.id]
