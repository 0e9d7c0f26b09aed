import pytest

from tests.support.backend import read_error, read_json
from tests.support.results import (
    CORRECT,
    WRONG,
    Participant,
    build_answer_rows,
    build_prize_bands,
    create_attempted_paper,
    create_evaluated_paper,
    create_published_paper,
)

PUBLISHED_FIELDS = ("score", "percentile", "rank", "participantCount", "prizeInr")


@pytest.mark.parametrize("path", ["/response-sheet", "/solutions/{question_id}"])
async def test_key_is_hidden_through_the_grace_period(backend, path):
    attempted = await create_attempted_paper(backend, [[CORRECT]])
    await backend.advance_to(attempted.paper.grace_period_ends_at)

    response = await attempted.participants[0].request(
        "GET", path.format(question_id=attempted.question_ids[0])
    )

    assert read_error(response) == (409, "key_not_released")


async def test_attempt_has_no_result_fields_until_published(backend, student):
    attempted = await create_evaluated_paper(
        backend, build_answer_rows(2, 1), students=[student], prize_bands=build_prize_bands({50: 100})
    )

    detail = await attempted.participants[0].read()
    [summary] = read_json(await student.get("/attempts"))["items"]

    assert detail["state"] == summary["state"] == "evaluated"
    assert {attempt[name] for attempt in (detail, summary) for name in PUBLISHED_FIELDS} == {None}
    assert read_json(await student.get("/result-trend")) == {
        "testCount": 0,
        "bestPercentile": None,
        "totalPrizeInr": 0,
        "points": [],
    }


@pytest.mark.parametrize("path", ["/result", "/leaderboard"])
async def test_ranks_are_hidden_until_published(backend, path):
    attempted = await create_evaluated_paper(backend, [[CORRECT]])

    assert read_error(await attempted.participants[0].request("GET", path)) == (409, "results_not_published")


async def test_provisional_sheet_has_the_key_and_no_statistics(backend):
    attempted = await create_evaluated_paper(backend, [[CORRECT, WRONG]])

    sheet = await attempted.participants[0].read("/response-sheet")

    assert (sheet["isProvisional"], sheet["score"]) == (True, 3)
    assert [row["key"]["acceptedChoices"] for row in sheet["rows"]] == [[0], [0]]
    assert [row["correctShare"] for row in sheet["rows"]] == [None, None]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("GET", "/result"),
        ("GET", "/leaderboard"),
        ("GET", "/response-sheet"),
        ("GET", "/solutions/{question_id}"),
        ("PUT", "/bookmarks/{question_id}"),
        ("DELETE", "/bookmarks/{question_id}"),
    ],
)
async def test_attempt_of_another_student_is_not_found(backend, student, method, path):
    attempted = await create_published_paper(backend, [[CORRECT]])
    other = Participant(student, attempted.participants[0].attempt_id)

    response = await other.request(method, path.format(question_id=attempted.question_ids[0]))

    assert read_error(response) == (404, "not_found")


async def test_solution_of_another_paper_is_not_found(backend):
    published = await create_published_paper(backend, [[CORRECT]])
    upcoming = await create_attempted_paper(backend, [])

    response = await published.participants[0].request("GET", f"/solutions/{upcoming.question_ids[0]}")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/response-sheet", "/solutions/{question_id}", "/result", "/leaderboard"])
async def test_test_cancelled_after_evaluation_shows_no_key_or_rank(backend, editor, path):
    attempted = await create_evaluated_paper(backend, [[CORRECT]])
    read_json(await editor.post(f"{attempted.staff_path}/cancel", json={"reason": "The paper was leaked."}))

    response = await attempted.participants[0].request(
        "GET", path.format(question_id=attempted.question_ids[0])
    )

    assert response.status_code == 409
    assert await attempted.read_field("rank") == [None]
