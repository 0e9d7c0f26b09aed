"""An auth session that would expire during a test is extended when its student enters that test."""

from datetime import timedelta

import pytest
from sqlalchemy import select, update

from kasauti.accounts.auth_sessions import MAX_SESSION_EXTENSION, STUDENT_SESSION_LIFETIME
from kasauti.accounts.models import AuthSession, User
from kasauti.attempts.entry import SESSION_MARGIN
from tests.support.attempts import build_answer, start_attempt
from tests.support.backend import read_error, read_json


async def set_session_expiry(backend, student, expires_at, lifetime=STUDENT_SESSION_LIFETIME):
    async with backend.begin_transaction() as session:
        await session.execute(
            update(AuthSession)
            .filter_by(user_id=student.id)
            .values(created_at=expires_at - lifetime, expires_at=expires_at)
        )


async def fetch_session_expiry(backend, student):
    async with backend.begin_transaction() as session:
        return await session.scalar(select(AuthSession.expires_at).filter_by(user_id=student.id))


async def download_paper(student, paper):
    return await student.get(f"/tests/{paper.id}/paper")


async def test_first_start_keeps_the_session_valid_for_the_last_sync(
    backend, student, paper, create_participant
):
    await set_session_expiry(backend, student, paper.start_at + timedelta(minutes=1))
    participant = await create_participant(student)
    backend.clock.time = paper.grace_period_ends_at

    read_json(await participant.sync({0: build_answer(2)}))

    assert await participant.fetch_choices() == {0: 2}


async def test_resumption_extends_the_session(backend, student, paper, participant):
    await set_session_expiry(backend, student, paper.start_at + timedelta(minutes=1))

    await start_attempt(student, paper, deviceId="phone-b")

    assert await fetch_session_expiry(backend, student) == paper.end_at + SESSION_MARGIN


async def test_paper_download_keeps_the_session_valid_for_the_start(backend, student, paper):
    await set_session_expiry(backend, student, paper.start_at - timedelta(seconds=1))
    backend.clock.time = paper.waiting_room_opens_at
    await download_paper(student, paper)
    backend.clock.time = paper.start_at

    assert (await start_attempt(student, paper))["state"] == "in_progress"


async def test_extended_session_expires_after_the_test(backend, student, paper, create_participant):
    await set_session_expiry(backend, student, paper.start_at + timedelta(minutes=1))
    await create_participant(student)

    backend.clock.time = paper.end_at + SESSION_MARGIN

    assert read_error(await student.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize("enter_test", [download_paper, start_attempt])
async def test_session_that_outlasts_the_test_is_unchanged(backend, student, paper, enter_test):
    expires_at = await fetch_session_expiry(backend, student)
    backend.clock.time = paper.start_at

    await enter_test(student, paper)

    assert await fetch_session_expiry(backend, student) == expires_at


async def test_expired_session_is_not_extended(backend, student, paper):
    await set_session_expiry(backend, student, paper.start_at)
    backend.clock.time = paper.start_at

    response = await student.post("/attempts", json={"testId": str(paper.id)})

    assert read_error(response) == (401, "unauthenticated")


async def test_unregistered_student_gets_no_extension(backend, paper):
    student = await backend.create_student()
    await set_session_expiry(backend, student, paper.end_at)
    backend.clock.time = paper.start_at

    await download_paper(student, paper)

    assert await fetch_session_expiry(backend, student) == paper.end_at


async def test_consecutive_tests_cannot_extend_a_session_indefinitely(backend, student, paper):
    await set_session_expiry(backend, student, paper.end_at, STUDENT_SESSION_LIFETIME + MAX_SESSION_EXTENSION)
    backend.clock.time = paper.start_at

    await start_attempt(student, paper)

    assert await fetch_session_expiry(backend, student) == paper.end_at


async def test_staff_session_is_not_extended(backend, student, paper):
    await set_session_expiry(backend, student, paper.end_at)
    async with backend.begin_transaction() as session:
        await session.execute(update(User).filter_by(id=student.id).values(roles=["expert"]))
    backend.clock.time = paper.start_at

    await download_paper(student, paper)

    assert await fetch_session_expiry(backend, student) == paper.end_at
