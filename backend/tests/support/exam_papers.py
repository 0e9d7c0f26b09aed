"""Builders of draft and scheduled papers, by direct inserts."""

from datetime import timedelta
from uuid import uuid4

from kasauti.accounts.models import TargetExam
from kasauti.exam_papers.freezing import freeze_questions
from kasauti.exam_papers.marks import MarkingRequest
from kasauti.exam_papers.membership import append_questions
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.service import list_frozen_questions
from tests.support.questions import build_question


def build_exam_paper(created_by_id, now, *, duration_min=60, marking=(4, -1), **columns):
    """Return an unsaved ₹49 JEE draft that starts in an hour, with results an hour after its end."""
    start_at = columns.pop("start_at", now + timedelta(hours=1))
    end_at = columns.pop("end_at", start_at + timedelta(minutes=duration_min))
    defaults = {
        "id": uuid4(),
        "title": "Mock Test 1",
        "exam": TargetExam.JEE,
        "start_at": start_at,
        "end_at": end_at,
        "results_at": end_at + timedelta(hours=1),
        "fee_inr": 49,
        "prize_bands": [],
        "created_by_id": created_by_id,
        "created_at": now,
        **MarkingRequest(correct=marking[0], wrong=marking[1]).to_columns(),
    }
    return ExamPaper(**defaults | columns)


async def insert_paper(backend, questions, author, columns, *, is_scheduled):
    now = backend.clock.now()
    author = author or await backend.create_staff("expert")
    paper = build_exam_paper(author.id, now, **columns)
    overrides = [{}] * questions if isinstance(questions, int) else questions
    question_defaults = {"author_id": author.id, "now": now, "exam": paper.exam}
    bank_questions = [
        build_question(**question_defaults | {"text": f"Question {number}"} | override)
        for number, override in enumerate(overrides, 1)
    ]
    async with backend.begin_transaction() as session:
        session.add_all([paper, *bank_questions])
        await session.flush()
        await append_questions(session, paper, [question.id for question in bank_questions])
        if is_scheduled:
            freeze_questions(session, paper, bank_questions)
    return paper


async def create_draft_paper(backend, *, questions=0, author=None, **columns):
    return await insert_paper(backend, questions, author, columns, is_scheduled=False)


async def create_scheduled_paper(backend, *, questions=4, author=None, **columns):
    """`questions` is a count, or one dict of `build_question` arguments per question.

    `columns` are those of `build_exam_paper`. Each key is option A, or 7 for a numeric question.
    """
    return await insert_paper(backend, questions, author, columns, is_scheduled=True)


async def fetch_frozen_questions(backend, paper):
    async with backend.begin_transaction() as session:
        return await list_frozen_questions(session, paper.id)


async def fetch_question_ids(backend, paper):
    """Return the ids of a scheduled paper's questions as strings, in paper order."""
    return [str(question.question_id) for question in await fetch_frozen_questions(backend, paper)]


def build_paper_request(now, **fields):
    """Return a body for POST /staff/tests."""
    return {
        "title": "Mock Test 1",
        "exam": "JEE",
        "startAt": (now + timedelta(hours=1)).isoformat(),
        "durationMin": 60,
        "resultsAt": (now + timedelta(hours=3)).isoformat(),
        "feeInr": 49,
        "prizeBands": [],
        "marking": {"correct": 4, "wrong": -1},
    } | fields
