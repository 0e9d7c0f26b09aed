import asyncio

import pytest
from sqlalchemy import update

from kasauti.questions.models import Question
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import (
    create_draft_paper,
    create_scheduled_paper,
    fetch_frozen_questions,
    fetch_question_ids,
)


async def fetch_readiness(editor, paper):
    return read_json(await editor.get(f"/staff/tests/{paper.id}/readiness"))


async def test_approval_skips_own_questions_and_requested_changes(backend, expert):
    questions = [
        {"status": "in_review"},
        {"status": "in_review", "author_id": expert.id},
        {"status": "changes_requested"},
    ]
    paper = await create_draft_paper(backend, questions=questions)

    assert read_json(await expert.post(f"/staff/tests/{paper.id}/approve")) == {"approvedCount": 1}
    items = read_json(await expert.get(f"/staff/tests/{paper.id}/questions"))["items"]
    assert [item["status"] for item in items] == ["approved", "in_review", "changes_requested"]


async def test_scheduling_records_subjects_languages_and_maximum_score(backend, editor):
    paper = await create_draft_paper(backend, questions=[{"languages": ("hi",)}, {"subject": "Chemistry"}])

    scheduled = read_json(await editor.post(f"/staff/tests/{paper.id}/schedule"))

    assert scheduled["state"] == "scheduled"
    assert scheduled["subjects"] == ["Physics", "Chemistry"]
    assert scheduled["languages"] == ["en", "hi"]
    assert scheduled["maxScore"] == 8


@pytest.mark.parametrize(
    ("columns", "expected_check"),
    [
        ({"questions": 0}, "has_questions"),
        ({"questions": [{}, {"status": "in_review"}]}, "questions_approved"),
        ({"questions": [{"topic": "Optics"}, {}], "is_full_syllabus": True}, "units_assigned"),
    ],
)
async def test_failed_required_check_blocks_scheduling(backend, editor, columns, expected_check):
    paper = await create_draft_paper(backend, **columns)

    response = await editor.post(f"/staff/tests/{paper.id}/schedule")

    assert read_error(response) == (409, "test_not_ready")
    assert response.json()["details"] == {"checks": [expected_check]}


async def test_draft_whose_start_has_passed_cannot_be_scheduled(backend, editor):
    paper = await create_draft_paper(backend, questions=1)
    backend.clock.time = paper.start_at

    response = await editor.post(f"/staff/tests/{paper.id}/schedule")

    assert response.json()["details"] == {"checks": ["starts_in_future"]}


async def test_bank_edit_does_not_change_a_scheduled_test(backend, editor):
    paper = await create_draft_paper(backend, questions=[{"correct_index": 2}])
    read_json(await editor.post(f"/staff/tests/{paper.id}/schedule"))
    async with backend.begin_transaction() as session:
        source = {"en": {"text": "Edited", "options": [], "solution": ""}}
        await session.execute(update(Question).values(correct_index=1, status="in_review", source=source))

    [item] = read_json(await editor.get(f"/staff/tests/{paper.id}/questions"))["items"]

    assert (item["correctIndex"], item["status"], item["excerpt"]) == (2, "approved", "Question 1")


async def test_concurrent_scheduling_freezes_one_copy(backend, editor):
    paper = await create_draft_paper(backend, questions=3)

    responses = await asyncio.gather(*(editor.post(f"/staff/tests/{paper.id}/schedule") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert len(await fetch_frozen_questions(backend, paper)) == 3


async def test_warnings_do_not_block_scheduling(backend, editor):
    paper = await create_draft_paper(
        backend, questions=[{"topic": "Optics"}], preset="jee_main", is_full_syllabus=True
    )

    readiness = await fetch_readiness(editor, paper)

    assert readiness["isReady"]
    assert {
        check["name"]: check["failureCount"] for check in readiness["checks"] if check["failureCount"]
    } == {
        "syllabus_covered": 53,
        "pattern_matched": 6,
        "questions_translated": 1,
    }


async def test_coverage_lists_missing_units(backend, editor):
    paper = await create_draft_paper(backend, questions=[{"topic": "Optics"}, {"topic": "Optics"}, {}])

    physics = (await fetch_readiness(editor, paper))["coverage"][0]

    assert (physics["questionCount"], physics["coveredUnitCount"], len(physics["units"])) == (3, 1, 20)
    assert {"name": "Optics", "questionCount": 2} in physics["units"]
    assert {"name": "Kinematics", "questionCount": 0} in physics["units"]


async def test_empty_paper_passes_no_check_of_its_questions(backend, editor):
    readiness = await fetch_readiness(editor, await create_draft_paper(backend))

    assert [check["name"] for check in readiness["checks"]] == ["has_questions", "starts_in_future"]


async def test_readiness_warns_of_repeated_options(backend, editor):
    source = {"en": {"text": "Find x.", "options": ["1", "2", "2", "4"], "solution": ""}}
    paper = await create_draft_paper(backend, questions=[{"source": source}, {}])

    checks = (await fetch_readiness(editor, paper))["checks"]

    assert {"name": "options_consistent", "isRequired": False, "failureCount": 1} in checks


@pytest.mark.parametrize("bank_change", [{"correct_index": 3}, {"status": "changes_requested"}])
async def test_scheduled_question_is_flagged_when_the_bank_disputes_it(backend, editor, bank_change):
    paper = await create_scheduled_paper(backend, questions=2)
    _first_id, second_id = await fetch_question_ids(backend, paper)
    async with backend.begin_transaction() as session:
        await session.execute(update(Question).where(Question.id == second_id).values(bank_change))

    items = read_json(await editor.get(f"/staff/tests/{paper.id}/questions"))["items"]

    assert [item["isDisputedInBank"] for item in items] == [False, True]
