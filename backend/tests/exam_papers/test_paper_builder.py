from uuid import uuid4

import pytest

from kasauti.exam_papers import membership
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.questions import create_question


async def list_question_field(editor, paper, field_name):
    return [
        item[field_name]
        for item in read_json(await editor.get(f"/staff/tests/{paper.id}/questions"))["items"]
    ]


async def add_questions(editor, paper, *question_ids):
    body = {"questionIds": [str(question_id) for question_id in question_ids]}
    return await editor.post(f"/staff/tests/{paper.id}/questions", json=body)


async def fill_physics(editor, paper, **fields):
    body = {"subject": "Physics", "count": 10} | fields
    return read_json(await editor.post(f"/staff/tests/{paper.id}/fill", json=body))["addedCount"]


async def test_picked_questions_are_appended_once_in_order(backend, editor, expert):
    paper = await create_draft_paper(backend, questions=1)
    first = await create_question(backend, expert, text="First")
    second = await create_question(backend, expert, text="Second")

    await add_questions(editor, paper, second.id, second.id)
    response = await add_questions(editor, paper, first.id, second.id)

    assert read_json(response) == {"addedCount": 1}
    assert await list_question_field(editor, paper, "excerpt") == ["Question 1", "Second", "First"]


async def test_question_of_another_exam_adds_nothing(backend, editor, expert):
    paper = await create_draft_paper(backend)
    questions = [await create_question(backend, expert, exam=exam) for exam in ("JEE", "NEET")]

    response = await add_questions(editor, paper, *(question.id for question in questions))

    assert read_error(response) == (409, "exam_mismatch")
    assert await list_question_field(editor, paper, "id") == []


async def test_unknown_question_is_refused(backend, editor):
    paper = await create_draft_paper(backend)

    assert read_error(await add_questions(editor, paper, uuid4())) == (404, "not_found")


async def test_question_limit_is_enforced(backend, editor, expert, monkeypatch):
    monkeypatch.setattr(membership, "MAX_QUESTION_COUNT", 2)
    paper = await create_draft_paper(backend, questions=2)
    question = await create_question(backend, expert)

    assert read_error(await add_questions(editor, paper, question.id)) == (409, "too_many_questions")


async def test_scheduled_test_accepts_no_questions(backend, editor, expert):
    paper = await create_scheduled_paper(backend)
    question = await create_question(backend, expert)

    assert read_error(await add_questions(editor, paper, question.id)) == (409, "invalid_test_state")


async def test_removed_question_can_be_appended_again(backend, editor):
    paper = await create_draft_paper(backend, questions=3)
    first_id, *other_ids = await list_question_field(editor, paper, "id")

    await editor.delete(f"/staff/tests/{paper.id}/questions/{first_id}")
    await add_questions(editor, paper, first_id)

    assert await list_question_field(editor, paper, "id") == [*other_ids, first_id]


async def test_reorder_stores_the_new_order(backend, editor):
    paper = await create_draft_paper(backend, questions=3)
    reversed_ids = (await list_question_field(editor, paper, "id"))[::-1]

    await editor.put(f"/staff/tests/{paper.id}/question-order", json={"questionIds": reversed_ids})

    assert await list_question_field(editor, paper, "id") == reversed_ids


async def test_reorder_from_a_stale_list_is_refused(backend, editor):
    paper = await create_draft_paper(backend, questions=3)
    question_ids = await list_question_field(editor, paper, "id")

    response = await editor.put(
        f"/staff/tests/{paper.id}/question-order", json={"questionIds": question_ids[1:]}
    )

    assert read_error(response) == (409, "stale_question_order")


async def test_fill_prefers_the_least_covered_units(backend, editor, expert):
    paper = await create_draft_paper(backend, questions=[{"topic": "Optics"}])
    for topic in [None, "Optics", "Kinematics", "Gravitation"] * 3:
        await create_question(backend, expert, topic=topic)

    await fill_physics(editor, paper, count=2)

    assert sorted(await list_question_field(editor, paper, "topic")) == [
        "Gravitation",
        "Kinematics",
        "Optics",
    ]


@pytest.mark.parametrize(
    "mismatch",
    [
        {"topic": "Kinematics"},
        {"difficulty": "easy"},
        {"type": "numeric"},
        {"status": "in_review"},
        {"exam": "NEET"},
        {"subject": "Chemistry"},
    ],
)
async def test_fill_takes_only_approved_matching_questions(backend, editor, expert, mismatch):
    paper = await create_draft_paper(backend)
    columns = {"topic": "Optics", "difficulty": "hard"}
    match = await create_question(backend, expert, **columns)
    await create_question(backend, expert, **columns | mismatch)

    await fill_physics(editor, paper, topics=["Optics"], difficulty="hard", type="single")

    assert await list_question_field(editor, paper, "id") == [str(match.id)]


async def test_fill_takes_questions_of_other_tests_only_on_request(backend, editor):
    await create_scheduled_paper(backend, questions=2)
    paper = await create_draft_paper(backend)

    assert await fill_physics(editor, paper) == 0
    assert await fill_physics(editor, paper, includesUsed=True) == 2
    assert await list_question_field(editor, paper, "isUsedElsewhere") == [True, True]
