import pytest

from tests.support.backend import read_json
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.results import CORRECT, WRONG, create_evaluated_paper

ANSWER_ROWS = [[CORRECT, CORRECT], [WRONG, WRONG]]


@pytest.fixture
async def evaluated(backend):
    return await create_evaluated_paper(backend, ANSWER_ROWS)


async def void_question(editor, attempted, index=0):
    body = {"questionId": attempted.question_ids[index], "reason": "It is ambiguous.", "isVoided": True}
    read_json(await editor.post(f"{attempted.staff_path}/key-corrections", json=body))


async def list_kinds_by_participant(attempted):
    return [await list_notification_kinds(participant.student) for participant in attempted.participants]


async def test_correction_notifies_each_participant_of_their_attempt(editor, student, evaluated):
    await void_question(editor, evaluated)

    for participant in evaluated.participants:
        [notification] = await list_notifications(participant.student)
        assert notification["kind"] == "key_corrected"
        assert notification["parameters"]["attemptId"] == (await participant.read())["id"]
    assert await list_notifications(student) == []


async def test_challenger_gets_only_the_resolution(editor, evaluated):
    read_json(await evaluated.participants[1].challenge(evaluated.question_ids[0]))

    await void_question(editor, evaluated)

    assert await list_kinds_by_participant(evaluated) == [["key_corrected"], ["challenge_resolved"]]


async def test_second_correction_notifies_only_those_who_read_the_first(editor, evaluated):
    await void_question(editor, evaluated)
    reader = evaluated.participants[0].student
    await reader.post("/notifications/read", json={"lastId": (await list_notifications(reader))[0]["id"]})

    await void_question(editor, evaluated, 1)

    assert await list_kinds_by_participant(evaluated) == [["key_corrected"] * 2, ["key_corrected"]]


async def test_unread_notification_of_another_test_does_not_suppress_one(backend, editor, evaluated):
    await editor.put(f"{evaluated.staff_path}/results-hold", json={"isHeld": True})
    await void_question(editor, evaluated)
    students = [participant.student for participant in evaluated.participants]
    other = await create_evaluated_paper(backend, ANSWER_ROWS, students=students)

    await void_question(editor, other)

    assert await list_kinds_by_participant(other) == [["key_corrected"] * 2] * 2


async def test_correction_that_releases_the_results_sends_only_the_result(backend, editor, evaluated):
    read_json(await evaluated.participants[1].challenge(evaluated.question_ids[0]))
    await backend.advance_to(evaluated.paper.results_at)

    await void_question(editor, evaluated)
    await backend.run_jobs()

    assert await list_notification_kinds(evaluated.participants[0].student) == ["result_published"]


async def test_correction_of_overdue_held_results_notifies(backend, editor, evaluated):
    await editor.put(f"{evaluated.staff_path}/results-hold", json={"isHeld": True})
    await backend.advance_to(evaluated.paper.results_at)

    await void_question(editor, evaluated)

    assert await list_kinds_by_participant(evaluated) == [["key_corrected"]] * 2
