import asyncio
from datetime import timedelta

from sqlalchemy import select, text, update

from kasauti.attempts.answers import lock_answers
from kasauti.attempts.jobs import auto_submit_attempts
from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.results.models import AttemptResult
from tests.support.attempts import build_answer
from tests.support.backend import read_error, read_json

BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(backend, connection_count):
    async with asyncio.timeout(10):
        while await backend.fetch_all(BLOCKED_CONNECTION_COUNT) != [connection_count]:
            pass


async def test_acceptance_5_attempt_is_auto_submitted_at_the_end(backend, paper, participant):
    await backend.advance_to(paper.end_at - timedelta(seconds=1))
    assert (await participant.fetch_attempt()).state == "in_progress"

    await backend.advance_to(paper.end_at)

    attempt = await participant.fetch_attempt()
    assert (attempt.state, attempt.submitted_at) == ("auto_submitted", paper.end_at)


async def test_auto_submit_leaves_a_submitted_attempt_unchanged(backend, paper, participant):
    read_json(await participant.submit({}))

    await backend.advance_to(paper.end_at)

    attempt = await participant.fetch_attempt()
    assert (attempt.state, attempt.submitted_at) == ("submitted", paper.start_at)


async def test_timer_sync_and_submit_together_make_one_transition(backend, paper, participant):
    backend.clock.time = paper.end_at

    _, *responses = await asyncio.gather(
        auto_submit_attempts(backend.runtime),
        participant.sync({0: build_answer(1, 1)}),
        participant.submit({0: build_answer(2, 2), 1: build_answer(3, 3)}),
        participant.submit({0: build_answer(2, 2), 1: build_answer(3, 3)}),
    )

    assert {read_json(response)["state"] for response in responses} == {"auto_submitted"}
    assert (await participant.fetch_attempt()).submitted_at == paper.end_at
    assert await participant.fetch_choices() == {0: 2, 1: 3}


async def test_sync_is_scored_within_the_grace_period_and_refused_after_it(backend, paper, participant):
    await backend.advance_to(paper.end_at + timedelta(seconds=90))
    read_json(await participant.sync({0: build_answer(0, 1)}))
    await backend.advance_to(paper.end_at + timedelta(seconds=120))
    read_json(await participant.sync({1: build_answer(0, 2)}))

    backend.clock.advance(seconds=1)
    response = await participant.sync({0: build_answer(None, 3), 2: build_answer(0, 4)})
    await backend.run_jobs()

    assert read_error(response) == (409, "answer_window_closed")
    assert await backend.fetch_all(select(AttemptResult.correct_count)) == [2]


async def test_sync_that_waits_for_evaluation_is_refused(backend, paper, participant):
    async with backend.begin_transaction() as evaluation:
        await lock_answers(evaluation, paper.id)
        sync = asyncio.create_task(participant.sync({0: build_answer(0)}))
        await wait_until_blocked(backend, 1)
        await evaluation.execute(update(ExamPaper).values(stored_state=ExamPaperState.EVALUATED))

    assert read_error(await sync) == (409, "answer_window_closed")
    assert await participant.fetch_choices() == {}


async def test_evaluation_waits_for_a_sync_that_is_committing(backend, paper, participant):
    async def read_choices_for_evaluation():
        async with backend.begin_transaction() as session:
            await lock_answers(session, paper.id)
            return (await session.scalars(select(AttemptAnswer.choice))).all()

    read_json(await participant.sync({0: build_answer(1, 1)}))
    # The lock on the answer's row suspends the next sync after it has locked the paper.
    async with backend.begin_transaction() as blocker:
        await blocker.execute(select(AttemptAnswer).with_for_update())
        sync = asyncio.create_task(participant.sync({0: build_answer(2, 2)}))
        await wait_until_blocked(backend, 1)
        evaluation = asyncio.create_task(read_choices_for_evaluation())
        await wait_until_blocked(backend, 2)

    read_json(await sync)
    assert await evaluation == [2]


async def test_late_sync_does_not_wait_for_evaluation(backend, paper, participant):
    backend.clock.time = paper.end_at + timedelta(seconds=121)

    async with backend.begin_transaction() as evaluation:
        await lock_answers(evaluation, paper.id)
        response = await participant.sync({0: build_answer(0)})

    assert read_error(response) == (409, "answer_window_closed")
