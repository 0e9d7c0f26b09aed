import asyncio
import json
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from kasauti.exam_papers.models import FrozenQuestion
from tests.support.attempts import build_answer, decrypt_paper, start_attempt
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import fetch_question_ids
from tests.support.uploads import upload_image

SECRET_SOLUTION = "Secret worked solution"


async def post_attempt(student, paper):
    return await student.post("/attempts", json={"testId": str(paper.id)})


async def download_paper(student, paper):
    return await student.get(f"/tests/{paper.id}/paper")


async def test_paper_is_available_from_ten_minutes_before_the_start(backend, student, paper):
    backend.clock.time = paper.start_at - timedelta(minutes=10, seconds=1)
    assert read_error(await download_paper(student, paper)) == (409, "waiting_room_not_open")

    backend.clock.advance(seconds=1)
    assert (await download_paper(student, paper)).status_code == 200


async def test_no_question_is_readable_before_the_start(backend, student, paper):
    backend.clock.time = paper.start_at - timedelta(microseconds=1)

    assert b"Question" not in (await download_paper(student, paper)).content
    assert "Question 1" not in (await student.get(f"/tests/{paper.id}")).text
    assert read_error(await post_attempt(student, paper)) == (409, "test_not_started")


async def test_key_from_the_start_decrypts_the_earlier_download(backend, student, paper):
    backend.clock.time = paper.waiting_room_opens_at
    download = await download_paper(student, paper)
    backend.clock.time = paper.start_at

    content = decrypt_paper(download.content, (await start_attempt(student, paper))["decryptionKey"])

    assert [question["id"] for question in content["questions"]] == await fetch_question_ids(backend, paper)
    assert "Question 1" in json.dumps(content["questions"][0]["content"]["en"]["text"])


async def test_no_response_holds_a_key_or_solution_during_the_test(backend, student, paper, participant):
    async with backend.begin_transaction() as session:
        await session.execute(update(FrozenQuestion).values(solution={"en": [SECRET_SOLUTION]}))
    submitted = read_json(await participant.submit({0: build_answer(0)}))
    await backend.advance_to(paper.grace_period_ends_at)

    resumed = await start_attempt(student, paper)
    content = decrypt_paper((await download_paper(student, paper)).content, resumed["decryptionKey"])
    attempt = read_json(await student.get(f"/attempts/{participant.attempt_id}"))

    assert {key for question in content["questions"] for key in question} == {
        "id",
        "subject",
        "type",
        "content",
    }
    assert set(content["questions"][0]["content"]["en"]) == {"text", "options"}
    assert attempt["score"] is None
    for forbidden in (SECRET_SOLUTION, "correctIndex", "acceptedChoices", "numericMin", "isCorrect"):
        assert forbidden not in json.dumps([submitted, resumed, content, attempt])


async def test_concurrent_downloads_share_one_build(backend, student, paper):
    backend.clock.time = paper.start_at
    request_count = backend.runtime.settings.database_pool_size * 2

    responses = await asyncio.gather(*(download_paper(student, paper) for _ in range(request_count)))

    assert {response.status_code for response in responses} == {200}
    assert len({response.content for response in responses}) == 1


@pytest.mark.parametrize("send_request", [post_attempt, download_paper])
async def test_unregistered_student_is_refused(backend, paper, send_request):
    backend.clock.time = paper.start_at

    response = await send_request(await backend.create_student(), paper)

    assert read_error(response) == (403, "registration_required")


async def test_unknown_test_is_not_found(student):
    assert read_error(await student.post("/attempts", json={"testId": str(uuid4())})) == (404, "not_found")


async def test_late_joiner_is_admitted_until_the_end(backend, student, paper):
    backend.clock.time = paper.end_at
    assert read_error(await post_attempt(student, paper)) == (409, "test_ended")

    backend.clock.advance(seconds=-1)
    assert (await start_attempt(student, paper))["state"] == "in_progress"


async def test_concurrent_starts_create_one_attempt(backend, student, paper):
    backend.clock.time = paper.start_at

    attempts = await asyncio.gather(*(start_attempt(student, paper, deviceId="phone-a") for _ in range(4)))

    assert len({(attempt["id"], attempt["nextSequenceNumber"]) for attempt in attempts}) == 1


@pytest.mark.parametrize("fields", [{"deviceId": "phone-a"}, {}])
async def test_repeated_start_resumes_with_the_saved_answers(student, paper, participant, fields):
    read_json(await participant.sync({0: build_answer(2, 7)}))

    resumed = await start_attempt(student, paper, **fields)

    assert (resumed["id"], resumed["nextSequenceNumber"]) == (participant.attempt_id, 8)
    assert resumed["answers"] == {participant.question_ids[0]: build_answer(2, 7)}


async def test_start_without_a_device_reports_the_active_one(student, paper, participant):
    await start_attempt(student, paper, deviceId="phone-b")

    assert (await start_attempt(student, paper))["deviceId"] == "phone-b"


async def test_start_and_resumption_return_the_schedule(backend, student, paper):
    backend.clock.time = paper.start_at

    attempts = [await start_attempt(student, paper) for _ in range(2)]

    assert {datetime.fromisoformat(attempt["endAt"]) for attempt in attempts} == {paper.end_at}
    assert {datetime.fromisoformat(attempt["resultsAt"]) for attempt in attempts} == {paper.results_at}


async def test_each_device_change_starts_a_higher_sequence_range(student, paper, participant):
    second = await start_attempt(student, paper, deviceId="phone-b")
    first_again = await start_attempt(student, paper, deviceId="phone-a")

    assert 10**6 < second["nextSequenceNumber"] < first_again["nextSequenceNumber"] - 10**6


async def test_start_after_a_submit_reports_it_and_keeps_the_device(student, paper, participant):
    read_json(await participant.submit({}))

    assert (await start_attempt(student, paper, deviceId="phone-b"))["state"] == "submitted"
    assert (await participant.fetch_attempt()).device_id == "phone-a"


async def test_figures_are_embedded_in_the_paper(backend, student, paper, participant):
    upload = await upload_image(await backend.create_staff("expert"))
    figure = [{"type": "figure", "uploadId": upload["id"], "alt": "परिपथ"}]
    content = {"hi": {"text": figure, "options": [figure]}}
    async with backend.begin_transaction() as session:
        await session.execute(update(FrozenQuestion).values(content=content))

    download = await download_paper(student, paper)

    decrypted = decrypt_paper(download.content, (await start_attempt(student, paper))["decryptionKey"])
    version = decrypted["questions"][0]["content"]["hi"]
    assert version["text"][0]["uri"].startswith("data:image/")
    assert version["options"] == [version["text"]]
