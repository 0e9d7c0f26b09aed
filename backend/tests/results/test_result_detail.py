import statistics
from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kasauti.results.score_distribution import calculate_median, count_per_bin
from tests.support.attempts import insert_attempt
from tests.support.backend import read_json
from tests.support.results import (
    CORRECT,
    SKIPPED,
    WRONG,
    build_answer_rows,
    build_prize_bands,
    create_attempted_paper,
    create_published_paper,
)

TWO_SUBJECTS = [{"subject": "Physics"}] * 2 + [{"subject": "Chemistry"}] * 2


@given(st.lists(st.integers(-50, 50), min_size=1))
def test_median_of_frequency_table_equals_median_of_values(values):
    assert calculate_median(sorted(Counter(values).items())) == statistics.median(values)


@pytest.mark.parametrize("step", [1, 2, 4, 5])
def test_uniform_scores_fill_the_bins_equally(step):
    frequencies = [(step * index, 1) for index in range(-10, 40)]

    assert count_per_bin(frequencies) == [2] * 25


async def test_detail_counts_answers_and_locates_the_score_in_the_distribution(backend):
    attempted = await create_published_paper(backend, [[CORRECT, WRONG, SKIPPED], [CORRECT] * 3, [], []])

    result = await attempted.participants[0].read("/result")

    assert (result["correctCount"], result["wrongCount"], result["skippedCount"]) == (1, 1, 1)
    assert (result["lowerCount"], result["ownBinIndex"]) == (2, 1)
    assert result["distribution"] == {
        "lowestScore": 0,
        "medianScore": 1.5,
        "topScore": 12,
        "binCounts": [2, 1, 0, 0, 1],
    }


async def test_subjects_are_compared_with_the_mean_and_the_top_ranks(backend):
    attempted = await create_published_paper(
        backend, [[CORRECT, CORRECT, WRONG], [CORRECT, SKIPPED, CORRECT, CORRECT], []], questions=TWO_SUBJECTS
    )

    physics, chemistry = (await attempted.participants[0].read("/result"))["subjects"]

    assert physics == {
        "subject": "Physics",
        "score": 8,
        "maxScore": 8,
        "percentile": 66.67,
        "meanScore": 4,
        "topMeanScore": 4,
    }
    assert (chemistry["score"], chemistry["percentile"], chemistry["topMeanScore"]) == (-1, 0, 8)


async def test_time_per_question_is_compared_with_the_median_of_those_who_opened_it(backend):
    attempted = await create_attempted_paper(backend, [[CORRECT], []], questions=2)
    for time_spent_sec in (50, 400):
        answers = {attempted.question_ids[0]: SKIPPED}
        student = await backend.create_student()
        await insert_attempt(backend, student, attempted.paper, answers, time_spent_sec=time_spent_sec)
    await backend.advance_to(attempted.paper.results_at)

    questions = (await attempted.participants[0].read("/result"))["questions"]

    assert [(item["timeSpentSec"], item["medianTimeSec"]) for item in questions] == [(30, 50), (0, None)]


@pytest.mark.parametrize(
    ("correct_counts", "expected_band"),
    [
        ((1, 2, 3, 4), {"minPercentile": 50, "prizeInr": 100, "scoreToExceed": 12, "marksBehind": 8}),
        ((2, 2, 1, 4), {"minPercentile": 50, "prizeInr": 100, "scoreToExceed": 8, "marksBehind": 0}),
        ((3, 2, 1, 4), {"minPercentile": 75, "prizeInr": 500, "scoreToExceed": 16, "marksBehind": 4}),
        ((3, 2, 1, 5), None),
        ((4, 2, 1, 3), None),
        ((1,), None),
    ],
    ids=["below", "tied", "next band", "beyond full marks", "top band", "too few participants"],
)
async def test_next_prize_band_names_the_score_to_exceed(backend, correct_counts, expected_band):
    attempted = await create_published_paper(
        backend,
        build_answer_rows(*correct_counts),
        questions=5,
        prize_bands=build_prize_bands({75: 500, 50: 100}),
    )

    assert (await attempted.participants[0].read("/result"))["nextPrizeBand"] == expected_band


async def test_trend_lists_published_percentiles_oldest_first(backend, student):
    options = {"students": [student], "questions": TWO_SUBJECTS, "prize_bands": build_prize_bands({50: 100})}
    await create_published_paper(backend, [[CORRECT], [SKIPPED, SKIPPED, CORRECT, CORRECT]], **options)
    await create_published_paper(backend, build_answer_rows(4, 2), **options)

    trend = read_json(await student.get("/result-trend"))

    assert (trend["testCount"], trend["bestPercentile"], trend["totalPrizeInr"]) == (2, 50, 100)
    assert [(point["percentile"], point["subjectPercentiles"]) for point in trend["points"]] == [
        (0, {"Physics": 50, "Chemistry": 0}),
        (50, {"Physics": 0, "Chemistry": 50}),
    ]


async def test_trend_lists_subjects_in_paper_order(backend, student):
    await create_published_paper(backend, [[CORRECT]], students=[student], questions=TWO_SUBJECTS)

    [point] = read_json(await student.get("/result-trend"))["points"]

    assert list(point["subjectPercentiles"]) == ["Physics", "Chemistry"]


async def test_attempt_list_pages_newest_first(backend, student):
    for title in ("First", "Second"):
        await create_published_paper(backend, [[CORRECT], [WRONG]], students=[student], title=title)

    first_page = read_json(await student.get("/attempts", params={"limit": 1}))
    second_page = read_json(await student.get("/attempts", params={"cursor": first_page["nextCursor"]}))

    items = first_page["items"] + second_page["items"]
    assert [(item["test"]["title"], item["rank"]) for item in items] == [("Second", 1), ("First", 1)]


async def test_attempt_list_filters_by_test(backend, student):
    first, _ = [await create_attempted_paper(backend, [[CORRECT]], students=[student]) for _ in range(2)]

    page = read_json(await student.get("/attempts", params={"testId": str(first.paper.id)}))

    assert [item["id"] for item in page["items"]] == [first.participants[0].attempt_id]


async def test_published_sheet_shows_outcome_marks_and_share_correct(backend):
    attempted = await create_published_paper(backend, [[CORRECT, WRONG, SKIPPED], [CORRECT, CORRECT]])

    rows = (await attempted.participants[0].read("/response-sheet"))["rows"]

    assert [(row["number"], row["outcome"], row["marks"], row["correctShare"]) for row in rows] == [
        (1, "correct", 4, 1),
        (2, "wrong", -1, 0.5),
        (3, "skipped", 0, 0),
    ]


async def test_solution_holds_the_question_and_its_worked_solution(backend):
    attempted = await create_published_paper(backend, [[CORRECT]])

    solution = await attempted.participants[0].read(f"/solutions/{attempted.question_ids[0]}")

    assert len(solution["content"]["en"]["options"]) == 4
    assert "It follows from the definition." in str(solution["solution"]["en"])


async def test_revision_list_holds_bookmarks_across_tests_until_removed(backend, student):
    bookmarks = []
    for subject in ("Physics", "Chemistry"):
        attempted = await create_published_paper(
            backend, [[WRONG]], students=[student], questions=[{"subject": subject}]
        )
        bookmarks.append(
            f"/attempts/{attempted.participants[0].attempt_id}/bookmarks/{attempted.question_ids[0]}"
        )

    async def list_subjects(**parameters):
        page = read_json(await student.get("/revision-list", params=parameters))
        return [item["subject"] for item in page["items"]]

    for path in (*bookmarks, bookmarks[0]):
        assert (await student.put(path)).status_code == 204
    assert await list_subjects() == ["Chemistry", "Physics"]
    assert read_json(await student.get("/revision-list/subjects"))["subjects"] == ["Chemistry", "Physics"]
    assert await list_subjects(subject="Physics") == ["Physics"]
    assert (await attempted.participants[0].read("/response-sheet"))["rows"][0]["isBookmarked"]

    await student.delete(bookmarks[1])
    assert await list_subjects() == ["Physics"]
