"""Replays the answers of real candidates through the API, from the question import to the results."""

import csv
from datetime import timedelta

import pytest

from tests.support.attempts import build_answer, submit_attempt
from tests.support.backend import read_json
from tests.support.questions import build_question_csv, build_question_row
from tests.support.results import Participant

CANDIDATE_COUNT = 2500
RESULT_FIELDS = {
    "correct": "correctCount",
    "wrong": "wrongCount",
    "skipped": "skippedCount",
    "score": "score",
    "rank": "rank",
    "percentile": "percentile",
}


def read_csv_rows(path):
    with path.open(newline="") as file:
        return list(csv.DictReader(file))


async def schedule_paper(backend, editor, key_rows, start_at):
    """Return the test's id and its question ids in the order of `key_rows`."""
    body = {
        "title": "Replayed test",
        "exam": "JEE",
        "startAt": start_at.isoformat(),
        "durationMin": 60,
        "resultsAt": (start_at + timedelta(hours=2)).isoformat(),
        "feeInr": 0,
        "prizeBands": [],
        "marking": {"correct": 4, "wrong": -1},
    }
    test_id = read_json(await editor.post("/staff/tests", json=body))["id"]
    path = f"/staff/tests/{test_id}"

    expert = await backend.create_staff("expert")
    content = build_question_csv(
        [build_question_row(question=row["item"], answer=row["key"]) for row in key_rows]
    )
    upload = read_json(await expert.post(f"{path}/question-imports", files={"file": ("paper.csv", content)}))
    await backend.run_jobs()
    read_json(await expert.post(f"/staff/question-imports/{upload['id']}/commit"))
    read_json(await editor.post(f"{path}/approve"))
    read_json(await editor.post(f"{path}/schedule"))
    questions = read_json(await editor.get(f"{path}/questions", params={"limit": 100}))["items"]
    return test_id, [question["id"] for question in questions]


@pytest.mark.real_data
async def test_replayed_responses_match_every_expected_result(backend, editor, real_data_directory):
    key_rows, response_rows, expected_rows = (
        read_csv_rows(real_data_directory / "responses" / f"{name}.csv")
        for name in ("key", "responses", "expected")
    )
    start_at = backend.clock.now() + timedelta(hours=1)
    test_id, question_ids = await schedule_paper(backend, editor, key_rows, start_at)
    students = [await backend.create_student() for _ in response_rows]
    for student in students:
        read_json(await student.post("/registrations", json={"testId": test_id}))

    await backend.advance_to(start_at)
    participants = {}
    for student, row in zip(students, response_rows, strict=True):
        attempt_id = read_json(await student.post("/attempts", json={"testId": test_id}))["id"]
        answers = {
            question_id: build_answer("ABCD".index(row[key_row["item"]]), sequence_number)
            for sequence_number, (question_id, key_row) in enumerate(
                zip(question_ids, key_rows, strict=True), 1
            )
            if row[key_row["item"]]
        }
        read_json(await submit_attempt(student, attempt_id, answers))
        participants[row["person"]] = Participant(student, attempt_id)
    await backend.advance_to(start_at + timedelta(hours=2))

    assert len(expected_rows) == CANDIDATE_COUNT
    for expected in expected_rows:
        result = await participants[expected["person"]].read("/result")
        actual = {column: result[field] for column, field in RESULT_FIELDS.items()}
        assert actual == {column: float(expected[column]) for column in RESULT_FIELDS}, expected["person"]
