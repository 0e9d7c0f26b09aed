import asyncio
from uuid import uuid4

import pytest

from tests.support.backend import read_error, read_json
from tests.support.notifications import list_notifications
from tests.support.results import CORRECT, WRONG, Participant, create_attempted_paper, create_evaluated_paper


@pytest.fixture
async def evaluated(backend):
    return await create_evaluated_paper(backend, [[WRONG, CORRECT], [WRONG, WRONG]])


async def reject_challenges(editor, attempted, question_id):
    body = {"questionId": question_id, "reason": "The key stands."}
    return await editor.post(f"{attempted.staff_path}/challenge-rejections", json=body)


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
