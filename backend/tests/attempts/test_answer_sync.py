import asyncio
import random
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from tests.support.attempts import build_answer, start_attempt
from tests.support.backend import read_error, read_json

NUMERIC_INDEX = 4


@pytest.mark.parametrize("last_choice", [1, None], ids=["changed", "cleared"])
async def test_highest_sequence_number_wins_when_an_earlier_request_arrives_last(participant, last_choice):
    read_json(await participant.sync({0: build_answer(last_choice, 2)}))
    read_json(await participant.sync({0: build_answer(0, 1, timeSpentSec=99)}))

    assert await participant.fetch_choices() == {0: last_choice}


async def test_time_spent_grows_without_a_new_sequence_number(participant):
    for time_spent_sec in (10, 40, 20):
        read_json(await participant.sync({0: build_answer(2, 1, timeSpentSec=time_spent_sec)}))

    assert (await participant.fetch_answers())[0].time_spent_sec == 40


@pytest.mark.parametrize(
    ("entered", "expected"),
    [("-7", "-7"), ("0", "0"), ("7.0", "7.0"), (".5", "0.5"), ("7.", "7"), ("-", None), ("", None)],
)
async def test_numeric_input_is_read_as_a_number_or_skipped(participant, entered, expected):
    read_json(await participant.sync({NUMERIC_INDEX: build_answer(entered)}))

    assert (await participant.fetch_answers())[NUMERIC_INDEX].numeric_value == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"numericValue": "1e5"},
        {"numericValue": "७"},
        {"numericValue": "NaN"},
        {"choice": 4},
        {"choice": True},
        {"sequenceNumber": 2**70},
        {"timeSpentSec": -1},
    ],
)
async def test_malformed_answer_is_refused(participant, fields):
    assert read_error(await participant.sync({0: build_answer() | fields})) == (422, "invalid_request")


async def test_value_of_the_other_question_type_is_not_stored(participant):
    read_json(await participant.sync({0: build_answer("7"), NUMERIC_INDEX: build_answer(1, 2)}))

    answers = await participant.fetch_answers()
    assert (answers[0].numeric_value, answers[NUMERIC_INDEX].choice) == (None, None)


async def test_unknown_question_refuses_the_whole_submit(participant):
    participant.question_ids.append(str(uuid4()))

    response = await participant.submit({0: build_answer(1), 5: build_answer(1, 2)})

    assert read_error(response) == (422, "unknown_question")
    assert await participant.fetch_choices() == {}
    assert (await participant.fetch_attempt()).state == "in_progress"


async def test_another_student_cannot_sync_to_the_attempt(participant, create_participant):
    other = await create_participant()
    other.attempt_id = participant.attempt_id

    assert read_error(await other.sync({0: build_answer(1)})) == (404, "not_found")
    assert await participant.fetch_choices() == {}


async def test_signed_out_token_is_refused(participant):
    await participant.student.post("/auth/sign-out")

    assert read_error(await participant.sync({0: build_answer(1)})) == (401, "unauthenticated")


async def test_expired_token_is_refused(backend, participant):
    backend.clock.advance(days=91)

    assert read_error(await participant.sync({})) == (401, "unauthenticated")


async def test_missing_token_is_refused(backend):
    response = await backend.client.put(f"/attempts/{uuid4()}/answers", json={"answers": {}})

    assert read_error(response) == (401, "unauthenticated")


async def test_sync_to_a_cancelled_test_is_refused(backend, participant):
    async with backend.begin_transaction() as session:
        await session.execute(update(ExamPaper).values(stored_state=ExamPaperState.CANCELLED))

    assert read_error(await participant.sync({0: build_answer(1)})) == (409, "test_cancelled")


async def test_submit_saves_its_answers_and_is_final(participant):
    assert read_json(await participant.submit({0: build_answer(1)}))["state"] == "submitted"
    assert read_json(await participant.submit({0: build_answer(2, 2)}))["state"] == "submitted"

    assert await participant.fetch_choices() == {0: 1}


async def test_submit_can_be_repeated_after_the_grace_period(backend, paper, participant):
    read_json(await participant.submit({}))
    backend.clock.time = paper.end_at + timedelta(minutes=5)

    assert read_json(await participant.submit({}))["state"] == "submitted"


async def test_sync_of_blanks_from_another_phone_after_a_submit_changes_nothing(participant):
    read_json(await participant.submit({0: build_answer(1)}, deviceId="phone-a"))

    response = await participant.sync({0: build_answer(None, 50)}, deviceId="phone-b")

    assert read_error(response) == (409, "attempt_submitted")
    assert await participant.fetch_choices() == {0: 1}


async def test_second_phone_wins_and_the_first_fills_the_other_questions(paper, student, participant):
    resumed = await start_attempt(student, paper, deviceId="phone-b")
    changed_and_visited = {0: build_answer(3, resumed["nextSequenceNumber"]), 1: build_answer(None, 0)}
    second = read_json(await participant.sync(changed_and_visited, deviceId="phone-b"))

    queued = {0: build_answer(0, 900), 1: build_answer(1, 901), 2: build_answer(2, 902)}
    first = read_json(await participant.sync(queued, deviceId="phone-a"))

    assert (first["isActiveDevice"], second["isActiveDevice"]) == (False, True)
    assert await participant.fetch_choices() == {0: 3, 1: 1, 2: 2}


async def test_sequence_numbers_identify_a_superseded_client_without_a_device_id(paper, student, participant):
    await start_attempt(student, paper, deviceId="phone-b")

    assert read_json(await participant.sync({0: build_answer(0, 1)}))["isActiveDevice"] is False


async def test_queued_submit_of_the_first_phone_does_not_end_the_attempt(paper, student, participant):
    await start_attempt(student, paper, deviceId="phone-b")

    response = read_json(await participant.submit({0: build_answer(2)}, deviceId="phone-a"))

    assert response["state"] == "in_progress"
    assert await participant.fetch_choices() == {0: 2}


@pytest.mark.parametrize("seed", range(10))
async def test_any_delivery_order_followed_by_a_final_sync_matches_the_phone(participant, seed):
    generator = random.Random(seed)
    phone_answers, acknowledged, in_transit = {}, {}, []

    def list_unsynced():
        return {index: answer for index, answer in phone_answers.items() if acknowledged.get(index) != answer}

    async def deliver(answers):
        read_json(await participant.sync(answers))
        if generator.random() < 0.7:
            acknowledged.update(answers)

    for sequence_number in range(1, 31):
        choice = generator.choice([0, 1, 2, 3, None])
        phone_answers[generator.randrange(4)] = build_answer(
            choice, sequence_number, marked=generator.random() < 0.3, timeSpentSec=sequence_number
        )
        in_transit += [list_unsynced()] * generator.choice([0, 1, 1, 2])
        generator.shuffle(in_transit)
        delivery_count = min(len(in_transit), generator.choice([0, 0, 0, 3]))
        await asyncio.gather(*(deliver(in_transit.pop()) for _ in range(delivery_count)))
    await deliver(list_unsynced())
    await asyncio.gather(*map(deliver, in_transit))

    stored = await participant.fetch_answers()
    assert {index: answer.model_dump(by_alias=True) for index, answer in stored.items()} == phone_answers
