import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from kasauti.results.challenges import MIN_CHALLENGE_WINDOW
from tests.support.backend import read_error, read_json
from tests.support.notifications import list_notifications
from tests.support.results import CORRECT, WRONG, Participant, create_attempted_paper, create_evaluated_paper


@pytest.fixture
async def evaluated(backend):
    return await create_evaluated_paper(backend, [[WRONG, CORRECT], [WRONG, WRONG]])


async def reject_challenges(editor, attempted, question_id):
    body = {"questionId": question_id, "reason": "The key stands."}
    return await editor.post(f"{attempted.staff_path}/challenge-rejections", json=body)


async def hold_results(editor, attempted):
    read_json(await editor.put(f"{attempted.staff_path}/results-hold", json={"isHeld": True}))


async def read_challenge_deadline(participant):
    return datetime.fromisoformat((await participant.read("/response-sheet"))["challengeDeadline"])


async def test_open_challenge_defers_publishing_until_it_is_rejected(backend, editor, evaluated):
    read_json(await evaluated.participants[0].challenge(evaluated.question_ids[0]))
    await backend.advance_to(evaluated.paper.results_at)
    assert await evaluated.read_field("rank") == [None, None]
    assert read_error(await editor.post(f"{evaluated.staff_path}/publish")) == (409, "open_challenges")

    read_json(await reject_challenges(editor, evaluated, evaluated.question_ids[0]))
    await backend.run_jobs()

    assert await evaluated.read_field("rank") == [1, 2]


async def test_challenger_is_notified_of_the_rejection(editor, evaluated):
    challenger = evaluated.participants[0]
    await challenger.challenge(evaluated.question_ids[0])

    await reject_challenges(editor, evaluated, evaluated.question_ids[0])

    challenge = (await challenger.read("/response-sheet"))["rows"][0]["challenge"]
    assert (challenge["status"], challenge["resolution"]) == ("rejected", "The key stands.")
    [notification] = await list_notifications(challenger.student)
    assert (notification["kind"], notification["parameters"]["isAccepted"]) == ("challenge_resolved", False)


async def test_queue_groups_challenges_by_question(editor, evaluated):
    first_id, second_id = evaluated.question_ids
    for participant in evaluated.participants:
        await participant.challenge(first_id)
    await evaluated.participants[1].challenge(second_id, "Both A and B are right.")
    await reject_challenges(editor, evaluated, second_id)

    groups = read_json(await editor.get("/staff/key-challenges"))["items"]
    [challenge] = read_json(await editor.get(f"{evaluated.staff_path}/challenges/{second_id}"))["items"]

    counts = [(group["number"], group["openCount"], group["rejectedCount"]) for group in groups]
    assert counts == [(1, 2, 0), (2, 0, 1)]
    assert read_json(await editor.get("/staff/key-challenges/count")) == {"count": 1}
    assert (challenge["displayName"], challenge["reason"]) == ("Student 2", "Both A and B are right.")


async def test_rejecting_all_notifies_each_challenger_once(editor, evaluated):
    challenger = evaluated.participants[0]
    for question_id in evaluated.question_ids:
        await challenger.challenge(question_id)

    assert read_json(await reject_challenges(editor, evaluated, None)) == {"rejectedCount": 2}
    assert len(await list_notifications(challenger.student)) == 1
    assert read_error(await reject_challenges(editor, evaluated, None)) == (409, "no_open_challenge")


async def test_question_is_challenged_once_per_attempt(evaluated):
    await evaluated.participants[0].challenge(evaluated.question_ids[0])

    response = await evaluated.participants[0].challenge(evaluated.question_ids[0])

    assert read_error(response) == (409, "duplicate_challenge")


async def test_challenge_needs_own_attempt_and_a_question_of_the_paper(student, evaluated):
    participant = evaluated.participants[0]
    other = Participant(student, participant.attempt_id)

    assert read_error(await participant.challenge(str(uuid4()))) == (404, "not_found")
    assert read_error(await other.challenge(evaluated.question_ids[0])) == (404, "not_found")


async def test_challenges_are_accepted_only_between_evaluation_and_publishing(backend):
    attempted = await create_attempted_paper(backend, [[WRONG]])
    [participant], [question_id] = attempted.participants, attempted.question_ids

    await backend.advance_to(attempted.paper.end_at)
    assert read_error(await participant.challenge(question_id)) == (409, "key_not_released")
    await backend.advance_to(attempted.paper.results_at)
    assert read_error(await participant.challenge(question_id)) == (409, "challenges_closed")


async def test_challenges_close_at_results_time_while_an_open_one_defers_publishing(backend, evaluated):
    first, second = evaluated.participants
    await backend.advance_to(evaluated.paper.results_at - timedelta(seconds=1))
    read_json(await first.challenge(evaluated.question_ids[0]))

    await backend.advance_to(evaluated.paper.results_at)

    assert read_error(await second.challenge(evaluated.question_ids[0])) == (409, "challenges_closed")
    assert (await second.read())["test"]["state"] == "evaluated"


async def test_student_and_editor_see_the_deadline_until_publishing(backend, editor, evaluated):
    participant = evaluated.participants[0]

    async def read_deadlines():
        preview = read_json(await editor.get(f"{evaluated.staff_path}/publish-preview"))
        bodies = [await participant.read(), await participant.read("/response-sheet"), preview]
        return [body["challengeDeadline"] for body in bodies]

    assert set(map(datetime.fromisoformat, await read_deadlines())) == {evaluated.paper.results_at}
    await backend.advance_to(evaluated.paper.results_at)
    assert await read_deadlines() == [None] * 3


async def test_late_evaluation_leaves_the_minimum_window(backend, editor):
    attempted = await create_attempted_paper(backend, [[WRONG, WRONG]])
    [participant], [first_id, second_id] = attempted.participants, attempted.question_ids
    await hold_results(editor, attempted)
    evaluated_at = attempted.paper.results_at + timedelta(hours=1)
    await backend.advance_to(evaluated_at)

    await backend.advance_to(evaluated_at + MIN_CHALLENGE_WINDOW - timedelta(seconds=1))
    assert (await participant.challenge(first_id)).status_code == 201
    await backend.advance_to(evaluated_at + MIN_CHALLENGE_WINDOW)
    assert read_error(await participant.challenge(second_id)) == (409, "challenges_closed")


async def test_correction_after_the_deadline_reopens_challenges(backend, editor, evaluated):
    participant, question_id = evaluated.participants[0], evaluated.question_ids[1]
    await hold_results(editor, evaluated)
    corrected_at = evaluated.paper.results_at + timedelta(hours=1)
    await backend.advance_to(corrected_at)

    correction = {"questionId": question_id, "acceptedChoices": [1], "reason": "The key was mistyped."}
    read_json(await editor.post(f"{evaluated.staff_path}/key-corrections", json=correction))

    assert await read_challenge_deadline(participant) == corrected_at + MIN_CHALLENGE_WINDOW
    assert (await participant.challenge(question_id)).status_code == 201


async def test_rejection_does_not_extend_the_deadline(backend, editor, evaluated):
    participant = evaluated.participants[0]
    await participant.challenge(evaluated.question_ids[0])
    await backend.advance_to(evaluated.paper.results_at)

    read_json(await reject_challenges(editor, evaluated, None))

    assert await read_challenge_deadline(participant) == evaluated.paper.results_at


async def test_either_a_challenge_or_a_concurrent_publication_succeeds(editor, evaluated):
    responses = await asyncio.gather(
        evaluated.participants[0].challenge(evaluated.question_ids[0]),
        editor.post(f"{evaluated.staff_path}/publish"),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_rejecting_all_is_refused_if_a_challenge_arrived_since_the_count(editor, evaluated):
    challenger = evaluated.participants[0]
    for question_id in evaluated.question_ids:
        await challenger.challenge(question_id)
    body = {"questionId": None, "reason": "The key stands.", "expectedCount": 1}

    response = await editor.post(f"{evaluated.staff_path}/challenge-rejections", json=body)

    assert read_error(response) == (409, "challenge_count_changed")
    assert read_json(await editor.get("/staff/key-challenges/count")) == {"count": 2}
    assert await list_notifications(challenger.student) == []
