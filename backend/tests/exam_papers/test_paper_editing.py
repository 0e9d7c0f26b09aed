from datetime import UTC, datetime, timedelta

import pytest

from kasauti.exam_papers.service import lock_paper_for_registration
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import build_paper_request, create_draft_paper, create_scheduled_paper


async def post_paper(backend, staff_member, **fields):
    return await staff_member.post("/staff/tests", json=build_paper_request(backend.clock.now(), **fields))


async def freeze_terms(backend, paper):
    async with backend.begin_transaction() as session:
        await lock_paper_for_registration(session, paper.id, backend.clock.now())


async def test_created_test_is_a_draft_with_exact_marks_and_sorted_bands(backend, editor):
    bands = [{"minPercentile": 75, "prizeInr": 100}, {"minPercentile": 90, "prizeInr": 500}]

    paper = read_json(
        await post_paper(backend, editor, marking={"correct": 2.5, "wrong": "-5/6"}, prizeBands=bands)
    )

    assert paper["state"] == "draft"
    assert (paper["marking"]["correctText"], paper["marking"]["wrongText"]) == ("2.5", "-5/6")
    assert paper["prizeBands"] == bands[::-1]


async def test_start_given_in_ist_is_returned_in_utc(backend, editor):
    times = {"startAt": "2099-01-17T09:00:00+05:30", "resultsAt": "2099-01-17T18:00:00+05:30"}

    paper = read_json(await post_paper(backend, editor, **times))

    assert (paper["startAt"], paper["endAt"]) == ("2099-01-17T03:30:00Z", "2099-01-17T04:30:00Z")


async def test_free_test_without_prizes_is_valid(backend, editor):
    assert read_json(await post_paper(backend, editor, feeInr=0))["feeInr"] == 0


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"title": " "}, "invalid_request"),
        ({"feeInr": -1}, "invalid_request"),
        ({"durationMin": 0}, "invalid_request"),
        ({"marking": {"correct": 4, "wrong": 1}}, "invalid_request"),
        ({"marking": {"correct": 0, "wrong": 0}}, "invalid_request"),
        ({"preset": "neet"}, "invalid_request"),
        ({"startAt": "2099-01-17T09:00:00"}, "invalid_request"),
        ({"startAt": "9999-12-31T23:59:00Z"}, "invalid_request"),
        ({"prizeBands": [{"minPercentile": 90.001, "prizeInr": 5}]}, "invalid_request"),
        ({"prizeBands": [{"minPercentile": 90, "prizeInr": 5}] * 2}, "invalid_request"),
        (
            {"prizeBands": [{"minPercentile": 90, "prizeInr": 5}, {"minPercentile": 50, "prizeInr": 9}]},
            "invalid_request",
        ),
        ({"startAt": "2001-01-01T00:00:00Z"}, "start_time_in_past"),
        ({"durationMin": 119}, "results_too_early"),
    ],
)
async def test_invalid_settings_are_refused(backend, editor, fields, expected_code):
    assert read_error(await post_paper(backend, editor, **fields)) == (422, expected_code)


async def test_expert_cannot_create_a_test(backend, expert):
    assert read_error(await post_paper(backend, expert)) == (403, "role_required")


async def test_presets_follow_the_official_patterns(editor):
    presets = read_json(await editor.get("/staff/test-presets"))

    assert [
        (
            sum(section["expectedCount"] for section in preset["sections"]),
            preset["durationMin"],
            preset["marking"]["correctText"],
            preset["marking"]["wrongText"],
        )
        for preset in presets
    ] == [(75, 180, "4", "-1"), (180, 180, "4", "-1"), (100, 120, "2", "-2/3"), (80, 120, "2.5", "-5/6")]


async def test_update_changes_only_the_given_fields(backend, editor):
    paper = await create_draft_paper(backend, title_hi="मॉक टेस्ट")

    updated = read_json(await editor.patch(f"/staff/tests/{paper.id}", json={"durationMin": 30}))

    assert (updated["durationMin"], updated["titleHi"], updated["feeInr"]) == (30, "मॉक टेस्ट", 49)


async def test_null_clears_the_hindi_title(backend, editor):
    paper = await create_draft_paper(backend, title_hi="मॉक टेस्ट")

    assert (
        read_json(await editor.patch(f"/staff/tests/{paper.id}", json={"titleHi": None}))["titleHi"] is None
    )


async def test_exam_cannot_change_once_the_draft_has_questions(backend, editor):
    paper = await create_draft_paper(backend, questions=1)

    response = await editor.patch(f"/staff/tests/{paper.id}", json={"exam": "NEET"})

    assert read_error(response) == (409, "exam_mismatch")


async def test_fee_of_a_scheduled_test_changes_before_the_first_registration(backend, editor):
    paper = await create_scheduled_paper(backend)

    assert read_json(await editor.patch(f"/staff/tests/{paper.id}", json={"feeInr": 29}))["feeInr"] == 29


@pytest.mark.parametrize(
    "fields",
    [
        {"feeInr": 29},
        {"marking": {"correct": 4, "wrong": 0}},
        {"prizeBands": [{"minPercentile": 90, "prizeInr": 5}]},
    ],
)
async def test_terms_freeze_at_the_first_registration(backend, editor, fields):
    paper = await create_scheduled_paper(backend)
    await freeze_terms(backend, paper)

    assert read_error(await editor.patch(f"/staff/tests/{paper.id}", json=fields)) == (
        409,
        "test_terms_frozen",
    )


async def test_title_changes_together_with_unchanged_frozen_terms(backend, editor):
    paper = await create_scheduled_paper(backend)
    await freeze_terms(backend, paper)

    response = await editor.patch(f"/staff/tests/{paper.id}", json={"title": "Renamed", "feeInr": 49})

    assert read_json(response)["title"] == "Renamed"


async def test_update_cannot_move_a_scheduled_test(backend, editor):
    paper = await create_scheduled_paper(backend)

    response = await editor.patch(f"/staff/tests/{paper.id}", json={"durationMin": 30})

    assert read_error(response) == (409, "invalid_test_state")


async def test_settings_are_final_once_the_waiting_room_opens(backend, editor):
    paper = await create_scheduled_paper(backend)
    backend.clock.time = paper.waiting_room_opens_at

    response = await editor.patch(f"/staff/tests/{paper.id}", json={"isShuffled": True})

    assert read_error(response) == (409, "waiting_room_open")


@pytest.mark.parametrize(("includes_questions", "expected_count"), [(True, 4), (False, 0)])
async def test_duplicate_is_an_unfrozen_draft_at_the_new_time(
    backend, editor, includes_questions, expected_count
):
    source = await create_scheduled_paper(backend, fee_inr=99)
    await freeze_terms(backend, source)
    start_at = datetime(2099, 1, 1, tzinfo=UTC)
    body = {"title": "Copy", "startAt": start_at.isoformat(), "includesQuestions": includes_questions}

    copy = read_json(await editor.post(f"/staff/tests/{source.id}/duplicate", json=body))

    assert (copy["state"], copy["feeInr"], copy["areTermsFrozen"]) == ("draft", 99, False)
    assert datetime.fromisoformat(copy["resultsAt"]) == start_at + timedelta(hours=2)
    assert len(read_json(await editor.get(f"/staff/tests/{copy['id']}/questions"))["items"]) == expected_count
