from datetime import timedelta

from kasauti.exam_papers.errors import PaperNotReadyError
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper, fetch_question_ids


async def void_first_question(backend, editor):
    paper = await create_scheduled_paper(backend)
    await backend.advance_to(paper.grace_period_ends_at + timedelta(seconds=1))
    [question_id, *_] = await fetch_question_ids(backend, paper)
    body = {"questionId": question_id, "isVoided": True, "reason": "No option is right."}
    read_json(await editor.post(f"/staff/tests/{paper.id}/key-corrections", json=body))
    return paper, question_id


async def test_key_correction_returns_the_bank_question_to_its_author(backend, editor):
    _paper, question_id = await void_first_question(backend, editor)

    question = read_json(await editor.get(f"/staff/questions/{question_id}"))

    assert question["status"] == "changes_requested"
    assert question["reviews"][0]["comment"].endswith("No option is right.")


async def test_copy_of_a_test_with_a_corrected_key_cannot_be_scheduled(backend, editor):
    paper, _question_id = await void_first_question(backend, editor)
    body = {"title": "Copy", "startAt": (backend.clock.now() + timedelta(days=1)).isoformat()}
    copy = read_json(await editor.post(f"/staff/tests/{paper.id}/duplicate", json=body))

    response = await editor.post(f"/staff/tests/{copy['id']}/schedule")

    assert read_error(response) == (409, PaperNotReadyError.code)
