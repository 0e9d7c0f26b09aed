from datetime import timedelta

import pytest

from kasauti.attempts import monitor
from tests.support.attempts import insert_attempt, start_attempt
from tests.support.backend import read_error, read_json

COUNT_NAMES = ("registered", "started", "syncing", "disconnected", "submitted", "autoSubmitted")


@pytest.fixture
async def editor(backend):
    return await backend.create_staff("editor")


async def fetch_counts(editor, paper):
    body = read_json(await editor.get(f"/staff/tests/{paper.id}/monitor"))
    return [body[f"{name}Count"] for name in COUNT_NAMES]


async def post_announcement(staff_member, paper, text="Read option C as 5 m/s"):
    return await staff_member.post(f"/staff/tests/{paper.id}/announcements", json={"text": text})


async def test_monitor_counts_participants_by_activity(backend, editor, paper, create_participant):
    syncing, submitted, _silent = [await create_participant() for _ in range(3)]
    backend.clock.advance(minutes=2)
    read_json(await syncing.sync({}))
    read_json(await submitted.submit({}))
    assert await fetch_counts(editor, paper) == [4, 3, 1, 1, 1, 0]

    backend.clock.time = paper.end_at
    assert await fetch_counts(editor, paper) == [4, 3, 0, 0, 1, 2]


async def test_monitor_counts_a_start_or_submit_from_its_own_time(backend, editor, student, paper):
    submitted_at = paper.start_at + timedelta(minutes=5)
    await insert_attempt(backend, student, paper, submitted_at=submitted_at)

    counts = []
    for time in (paper.start_at - timedelta(seconds=1), paper.start_at, submitted_at):
        backend.clock.time = time
        counts.append(await fetch_counts(editor, paper))

    assert counts == [[1, 0, 0, 0, 0, 0], [1, 1, 1, 0, 0, 0], [1, 1, 0, 0, 1, 0]]


async def test_sync_returns_the_announcements_that_the_client_lacks(editor, paper, participant):
    read_json(await post_announcement(editor, paper, "First"))
    read_json(await post_announcement(editor, paper, "Second"))

    responses = [read_json(await participant.sync({}, announcementCount=count)) for count in (0, 1, 2)]

    texts = [[item["text"] for item in response["announcements"]] for response in responses]
    assert texts == [["First", "Second"], ["Second"], []]


async def test_announcement_is_refused_after_the_end(backend, editor, paper):
    backend.clock.time = paper.end_at

    assert read_error(await post_announcement(editor, paper)) == (409, "invalid_test_state")


async def test_announcement_count_is_limited(editor, paper, monkeypatch):
    monkeypatch.setattr(monitor, "MAX_ANNOUNCEMENT_COUNT", 1)
    read_json(await post_announcement(editor, paper))

    assert read_error(await post_announcement(editor, paper)) == (409, "too_many_announcements")


async def test_expert_cannot_announce(backend, paper):
    response = await post_announcement(await backend.create_staff("expert"), paper)

    assert read_error(response) == (403, "role_required")


async def test_editor_sees_time_outside_the_app_and_device_changes(editor, paper, create_participant):
    absent, moved, _attentive = [await create_participant() for _ in range(3)]
    read_json(await absent.sync({}, backgroundCount=2, backgroundSec=45))
    read_json(await absent.sync({}, backgroundCount=1, backgroundSec=5))
    await start_attempt(moved.student, paper, deviceId="phone-b")

    items = read_json(await editor.get(f"/staff/tests/{paper.id}/flagged-attempts"))["items"]

    assert [
        (item["id"], item["backgroundCount"], item["backgroundSec"], item["deviceChangeCount"])
        for item in items
    ] == [(absent.attempt_id, 2, 45, 0), (moved.attempt_id, 0, 0, 1)]
