import asyncio

import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import DataError, OperationalError

from kasauti.attempts.batching import StatementBatcher
from kasauti.core import batching
from tests.support.attempts import build_answer
from tests.support.backend import read_json

DIVISION_STATEMENT = text("""
    SELECT ordinality, 12 / CAST(value ->> 'divisor' AS integer) AS quotient, pg_backend_pid() AS process_id
    FROM jsonb_array_elements(CAST(:requests AS jsonb)) WITH ORDINALITY
""")


@pytest.fixture
async def batcher(settings):
    batcher = StatementBatcher(settings.database_url, DIVISION_STATEMENT)
    yield batcher
    await batcher.close()


async def test_concurrent_requests_share_one_statement(batcher):
    statements = []
    event.listen(batcher.engine.sync_engine, "after_execute", lambda *arguments: statements.append(arguments))

    rows = await asyncio.gather(*(batcher.execute({"divisor": divisor}) for divisor in (1, 2, 3)))

    assert [row.quotient for row in rows] == [12, 6, 4]
    assert len(statements) == 1


async def test_request_that_fails_the_statement_fails_alone(batcher):
    first, second, third = await asyncio.gather(
        *(batcher.execute({"divisor": divisor}) for divisor in (1, 0, 3)), return_exceptions=True
    )

    assert (first.quotient, type(second), third.quotient) == (12, DataError, 4)


async def test_cancelled_request_does_not_affect_its_batch(batcher):
    cancelled, kept = (asyncio.create_task(batcher.execute({"divisor": divisor})) for divisor in (1, 2))
    asyncio.get_running_loop().call_soon(cancelled.cancel)

    assert (await kept).quotient == 6


async def test_batcher_reconnects_after_its_connection_is_lost(backend, batcher):
    process_id = (await batcher.execute({"divisor": 1})).process_id
    await backend.fetch_all(text(f"SELECT pg_terminate_backend({process_id}, 5000)"))

    with pytest.raises(OperationalError):
        await batcher.execute({"divisor": 1})

    assert (await batcher.execute({"divisor": 2})).quotient == 6


async def test_full_queue_sheds_with_retry_after(participant, monkeypatch):
    monkeypatch.setattr(batching, "MAX_QUEUE_LENGTH", 0)

    response = await participant.sync({0: build_answer(1)})

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_each_sync_of_a_mixed_batch_gets_its_own_outcome(create_participant):
    active, submitted, signed_out, malformed = [await create_participant() for _ in range(4)]
    read_json(await submitted.submit({}))
    await signed_out.student.post("/auth/sign-out")
    malformed.question_ids = [malformed.attempt_id]

    responses = await asyncio.gather(
        *(member.sync({0: build_answer(1)}) for member in (submitted, signed_out, active, malformed))
    )

    assert [response.status_code for response in responses] == [409, 401, 200, 422]
    assert await active.fetch_choices() == {0: 1}
