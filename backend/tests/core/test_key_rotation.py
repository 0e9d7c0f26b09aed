import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, text, update

from kasauti import key_rotation
from kasauti.core.data_key import DataKey
from kasauti.exam_papers.models import GRACE_PERIOD, WAITING_ROOM_DURATION
from kasauti.key_rotation import KeyRotationError, rotate_data_key
from kasauti.withdrawals.models import SavedDestination, Withdrawal
from tests.faults.deployment import open_backend, wait_until
from tests.support.backend import SignedInUser, read_error, read_json
from tests.support.commands import replace_data_key, run_command, run_rotation
from tests.support.exam_papers import create_scheduled_paper
from tests.support.wallet import fund_wallet, read_balance
from tests.support.withdrawals import BANK_DESTINATION, create_pending_withdrawal, post_withdrawal

SELECT_LOCK_WAITS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def new_settings(settings):
    return replace_data_key(settings, "replacement-encryption-key-0123456789")


@pytest.fixture
async def rotated_backend(backend, new_settings):
    """A process with the new key. `backend` is one that still has the previous key."""
    async with open_backend(new_settings, backend.clock) as rotated_backend:
        yield rotated_backend


@pytest.fixture
async def withdrawal(backend, student):
    return await create_pending_withdrawal(backend, student, shouldSaveDestination=True)


@pytest.fixture
def rotate_key(backend, settings, new_settings):
    async def rotate():
        async with backend.begin_transaction() as session:
            return await rotate_data_key(session, settings, new_settings, backend.clock.now())

    return rotate


async def fetch_encrypted_state(backend):
    columns = (DataKey.id, Withdrawal.encrypted_destination, SavedDestination.encrypted_destination)
    return [sorted(await backend.fetch_all(select(column))) for column in columns]


async def test_rotation_reencrypts_every_batch(backend, rotated_backend, rotate_key, monkeypatch):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)
    for _ in range(3):
        await create_pending_withdrawal(backend, await backend.create_student(), shouldSaveDestination=False)

    assert await rotate_key() == 3

    reviewer = await rotated_backend.create_staff("finance")
    items = read_json(await reviewer.get("/staff/withdrawals"))["items"]
    assert [item["accountNumber"] for item in items] == [BANK_DESTINATION["accountNumber"]] * 3


@pytest.mark.usefixtures("withdrawal")
async def test_account_that_was_used_before_a_rotation_is_flagged_as_shared(rotated_backend, rotate_key):
    await rotate_key()

    await create_pending_withdrawal(rotated_backend, await rotated_backend.create_student())

    reviewer = await rotated_backend.create_staff("finance")
    items = read_json(await reviewer.get("/staff/withdrawals"))["items"]
    assert [item["isDestinationShared"] for item in items] == [True, True]


async def test_saved_destination_is_reused_after_a_rotation(rotated_backend, student, withdrawal, rotate_key):
    read_json(await student.post(f"/withdrawals/{withdrawal['id']}/cancel"))
    await rotate_key()
    student = SignedInUser(rotated_backend.client, student.user, student.token)

    read_json(await post_withdrawal(student, 300, shouldSaveDestination=True))

    assert len(read_json(await student.get("/withdrawals/options"))["savedDestinations"]) == 1


@pytest.mark.usefixtures("withdrawal")
async def test_repeated_rotation_changes_nothing(backend, rotate_key):
    await rotate_key()
    expected_state = await fetch_encrypted_state(backend)

    assert await rotate_key() == 0
    assert await fetch_encrypted_state(backend) == expected_state


@pytest.mark.usefixtures("withdrawal")
async def test_interrupted_rotation_changes_nothing_and_can_be_repeated(backend, rotate_key):
    expected_state = await fetch_encrypted_state(backend)
    async with backend.begin_transaction() as session:
        # Stops the rotation after it has rewritten the withdrawals.
        await session.execute(text(f"LOCK TABLE {SavedDestination.__tablename__} IN SHARE MODE"))
        rotation = asyncio.create_task(rotate_key())
        [process_id] = await wait_until(lambda: backend.fetch_all(SELECT_LOCK_WAITS))
        await session.execute(text(f"SELECT pg_terminate_backend({process_id})"))
        await asyncio.gather(rotation, return_exceptions=True)

    assert await fetch_encrypted_state(backend) == expected_state
    assert await rotate_key() == 2


@pytest.mark.usefixtures("withdrawal")
async def test_undecryptable_row_is_named_and_aborts_the_rotation(backend, rotate_key):
    damage = update(SavedDestination).values(encrypted_destination=bytes(64)).returning(SavedDestination.id)
    [damaged_id] = await backend.fetch_all(damage)
    expected_state = await fetch_encrypted_state(backend)

    with pytest.raises(KeyRotationError, match=f"saved_destinations id={damaged_id}"):
        await rotate_key()

    assert await fetch_encrypted_state(backend) == expected_state


async def test_withdrawal_with_the_previous_key_waits_for_the_rotation_and_is_refused(
    backend, student, settings, new_settings
):
    await fund_wallet(backend, student, 300)
    async with backend.begin_transaction() as session:
        await rotate_data_key(session, settings, new_settings, backend.clock.now())
        request = asyncio.create_task(post_withdrawal(student, 300, shouldSaveDestination=True))
        await wait_until(lambda: backend.fetch_all(SELECT_LOCK_WAITS))

    assert read_error(await request) == (503, "service_unavailable")
    assert await read_balance(backend, student) == 300
    assert await backend.fetch_all(select(SavedDestination)) == []


async def test_only_a_process_with_the_new_key_is_ready(backend, rotated_backend, rotate_key):
    await rotate_key()

    responses = [await process.client.get("/ready") for process in (backend, rotated_backend)]

    assert [response.status_code for response in responses] == [503, 204]


@pytest.mark.parametrize("time_name", ["waiting_room_opens_at", "start_at", "grace_period_ends_at"])
async def test_rotation_is_refused_while_phones_hold_a_paper(backend, rotate_key, time_name):
    paper = await create_scheduled_paper(backend)
    backend.clock.time = getattr(paper, time_name)

    with pytest.raises(KeyRotationError, match=f"test id={paper.id}"):
        await rotate_key()


@pytest.mark.usefixtures("withdrawal")
async def test_rotation_runs_between_two_tests(backend, rotate_key):
    now, margin = backend.clock.now(), timedelta(seconds=1)
    await create_scheduled_paper(
        backend, start_at=now - timedelta(hours=1), end_at=now - GRACE_PERIOD - margin
    )
    await create_scheduled_paper(backend, start_at=now + WAITING_ROOM_DURATION + margin)

    assert await rotate_key() == 2


@pytest.mark.usefixtures("withdrawal")
async def test_command_refuses_an_incorrect_previous_key(settings, new_settings):
    result = await run_rotation(replace_data_key(settings, "incorrect"), new_settings)

    assert (result.exit_code, "key_id=" in result.output) == (1, True)


async def test_command_requires_the_previous_key(new_settings):
    result = await run_command(new_settings, "rotate-data-key")

    assert result.output.startswith("Error: PREVIOUS_DATA_ENCRYPTION_KEY must be set")
