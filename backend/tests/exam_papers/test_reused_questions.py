from datetime import timedelta

import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.questions import create_question, list_paper_questions

PRIZE_BANDS = [{"minPercentile": 90, "prizeInr": 500}]
REUSED = {"fingerprint": "reused", "topic": "Optics", "difficulty": "hard"}


@pytest.fixture
async def earlier_paper(backend):
    return await create_scheduled_paper(backend, questions=[REUSED])


@pytest.fixture
async def paper(backend, earlier_paper):
    """A draft with prizes. Its second question is a duplicate of the earlier paper's."""
    return await create_draft_paper(backend, questions=[{}, REUSED, {}], prize_bands=PRIZE_BANDS)


async def list_field(editor, paper, field_name):
    return [item[field_name] for item in await list_paper_questions(editor, paper)]


async def replace_reused_question(editor, paper):
    body = {"questionIds": (await list_field(editor, paper, "id"))[1:2]}
    return read_json(await editor.post(f"/staff/tests/{paper.id}/replacements", json=body))["replacedCount"]


async def schedule_paper(editor, paper, acknowledged_ids):
    body = {"acknowledgedQuestionIds": acknowledged_ids}
    return await editor.post(f"/staff/tests/{paper.id}/schedule", json=body)


async def test_duplicate_of_a_scheduled_question_counts_as_reused(editor, paper):
    assert await list_field(editor, paper, "isUsedElsewhere") == [False, True, False]


@pytest.mark.parametrize(("minutes_after_start", "is_reused"), [(-1, False), (0, True)])
async def test_cancelled_test_counts_only_if_it_had_started(
    backend, editor, earlier_paper, paper, minutes_after_start, is_reused
):
    await backend.advance_to(earlier_paper.start_at + timedelta(minutes=minutes_after_start))

    read_json(await editor.post(f"/staff/tests/{earlier_paper.id}/cancel", json={"reason": "Outage"}))

    assert (await list_field(editor, paper, "isUsedElsewhere"))[1] is is_reused


async def test_question_of_a_cancelled_draft_is_not_reused(backend, editor):
    draft = await create_draft_paper(backend, questions=[REUSED])
    paper = await create_draft_paper(backend, questions=[REUSED])
    await backend.advance_to(draft.start_at)

    read_json(await editor.post(f"/staff/tests/{draft.id}/cancel", json={"reason": "Not needed"}))

    assert await list_field(editor, paper, "isUsedElsewhere") == [False]


@pytest.mark.parametrize("body", [None, {}])
async def test_scheduling_without_the_acknowledgement_field_accepts_reuse(editor, paper, body):
    assert (
        read_json(await editor.post(f"/staff/tests/{paper.id}/schedule", json=body))["state"] == "scheduled"
    )


async def test_unacknowledged_reuse_is_refused(editor, paper):
    assert read_error(await schedule_paper(editor, paper, [])) == (409, "reuse_not_acknowledged")


async def test_acknowledged_reuse_is_scheduled(editor, paper):
    reused_ids = (await list_field(editor, paper, "id"))[1:2]

    assert read_json(await schedule_paper(editor, paper, reused_ids))["state"] == "scheduled"


@pytest.mark.usefixtures("earlier_paper")
async def test_reuse_without_prizes_needs_no_acknowledgement(backend, editor):
    paper = await create_draft_paper(backend, questions=[REUSED])

    assert read_json(await schedule_paper(editor, paper, []))["state"] == "scheduled"


async def test_replacement_keeps_the_position_and_prefers_the_unit_and_difficulty(
    backend, editor, expert, paper
):
    for topic, difficulty in [("Kinematics", "hard"), ("Optics", "easy"), ("Optics", "hard"), (None, "hard")]:
        await create_question(
            backend, expert, text=f"{topic} {difficulty}", topic=topic, difficulty=difficulty
        )

    assert await replace_reused_question(editor, paper) == 1
    assert await list_field(editor, paper, "excerpt") == ["Question 1", "Optics hard", "Question 3"]


@pytest.mark.parametrize(
    "mismatch", [{"type": "numeric"}, {"subject": "Chemistry"}, {"status": "in_review"}, REUSED]
)
async def test_question_without_a_suitable_replacement_stays(backend, editor, expert, paper, mismatch):
    await create_question(backend, expert, **mismatch)

    assert await replace_reused_question(editor, paper) == 0
    assert await list_field(editor, paper, "excerpt") == ["Question 1", "Question 2", "Question 3"]


@pytest.mark.parametrize(("includes_used", "expected_flags"), [(False, [False]), (True, [False, True])])
@pytest.mark.usefixtures("earlier_paper")
async def test_candidates_include_used_questions_only_on_request(
    backend, editor, includes_used, expected_flags
):
    paper = await create_draft_paper(backend)
    for exam in ("JEE", "NEET"):
        await create_question(backend, editor, exam=exam)

    response = await editor.get(
        f"/staff/tests/{paper.id}/candidate-questions", params={"includesUsed": includes_used}
    )

    assert [item["isUsedElsewhere"] for item in read_json(response)["items"]] == expected_flags


async def test_one_candidate_replaces_one_question(backend, editor, expert, paper):
    await create_question(backend, expert)
    body = {"questionIds": await list_field(editor, paper, "id")}

    assert read_json(await editor.post(f"/staff/tests/{paper.id}/replacements", json=body)) == {
        "replacedCount": 1
    }


async def test_fill_adds_no_duplicates(backend, editor, expert):
    paper = await create_draft_paper(backend, questions=[{"fingerprint": "first"}])
    for fingerprint in ["first", "second", "second"]:
        await create_question(backend, expert, fingerprint=fingerprint)

    response = await editor.post(f"/staff/tests/{paper.id}/fill", json={"subject": "Physics", "count": 3})

    assert read_json(response) == {"addedCount": 1}
