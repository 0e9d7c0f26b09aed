from datetime import datetime, timedelta

import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.notifications import list_notifications
from tests.support.registrations import register_student


async def list_titles(staff_member, **params):
    return [
        item["title"] for item in read_json(await staff_member.get("/staff/tests", params=params))["items"]
    ]


async def post_reschedule(editor, paper, start_at):
    return await editor.post(f"/staff/tests/{paper.id}/reschedule", json={"startAt": start_at.isoformat()})


async def test_draft_reports_its_question_and_approval_counts(backend, expert):
    paper = await create_draft_paper(backend, questions=[{}, {}, {"status": "in_review"}])

    detail = read_json(await expert.get(f"/staff/tests/{paper.id}"))

    assert (detail["questionCount"], detail["approvedCount"], detail["registeredCount"]) == (3, 2, 0)


async def test_list_reports_registrations(backend, editor, student):
    await register_student(backend, student, await create_scheduled_paper(backend))

    [item] = read_json(await editor.get("/staff/tests"))["items"]

    assert item["registeredCount"] == 1


@pytest.mark.parametrize("state", ["draft", "scheduled", "live", "closed"])
async def test_state_filter_follows_the_clock(backend, editor, state):
    now = backend.clock.now()
    await create_draft_paper(backend, title="draft")
    await create_scheduled_paper(backend, title="scheduled")
    await create_scheduled_paper(backend, title="live", start_at=now)
    await create_scheduled_paper(backend, title="closed", start_at=now - timedelta(hours=1))

    assert await list_titles(editor, state=state) == [state]


async def test_search_is_literal_and_combines_with_the_exam_filter(backend, editor):
    for title, exam in [("Top 1% Mock", "JEE"), ("Top 10 Mock", "JEE"), ("Top 1% NEET", "NEET")]:
        await create_draft_paper(backend, title=title, exam=exam)

    assert await list_titles(editor, search="top 1%", exam="JEE") == ["Top 1% Mock"]


async def test_rescheduling_moves_the_end_and_the_results(backend, editor):
    paper = await create_scheduled_paper(backend)
    delay = timedelta(days=1)

    moved = read_json(await post_reschedule(editor, paper, paper.start_at + delay))

    assert datetime.fromisoformat(moved["endAt"]) == paper.end_at + delay
    assert datetime.fromisoformat(moved["resultsAt"]) == paper.results_at + delay


async def test_rescheduling_notifies_registered_students_once(backend, editor, student):
    paper = await create_scheduled_paper(backend)
    await register_student(backend, student, paper)
    unregistered_student = await backend.create_student()
    start_at = paper.start_at + timedelta(days=1)

    for _ in range(2):
        read_json(await post_reschedule(editor, paper, start_at))

    [notification] = await list_notifications(student)
    assert notification["kind"] == "test_rescheduled"
    assert datetime.fromisoformat(notification["parameters"]["startAt"]) == start_at
    assert await list_notifications(unregistered_student) == []


async def test_rescheduling_needs_ten_minutes_of_notice(backend, editor):
    paper = await create_scheduled_paper(backend)

    response = await post_reschedule(editor, paper, backend.clock.now() + timedelta(minutes=9))

    assert read_error(response) == (422, "notice_too_short")


async def test_live_test_cannot_be_rescheduled(backend, editor):
    paper = await create_scheduled_paper(backend, start_at=backend.clock.now())

    response = await post_reschedule(editor, paper, paper.start_at + timedelta(days=1))

    assert read_error(response) == (409, "invalid_test_state")


async def test_draft_count_leaves_out_scheduled_tests(backend, expert):
    await create_draft_paper(backend)
    await create_scheduled_paper(backend)

    assert read_json(await expert.get("/staff/draft-test-count")) == {"count": 1}
