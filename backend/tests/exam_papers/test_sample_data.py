from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.schedule_sample_test import schedule_sample_tests
from dev.seed.accounts import seed_accounts
from dev.seed.exam_history import seed_exam_history
from dev.seed.sample_questions import load_sample_questions, seed_sample_questions
from kasauti.accounts.models import TargetExam
from kasauti.exam_papers.models import ExamPaper
from kasauti.questions.drafts import find_draft_errors, find_draft_warnings
from tests.support.attempts import build_answer, start_attempt, submit_attempt
from tests.support.backend import read_json
from tests.support.exam_papers import fetch_frozen_questions
from tests.support.registrations import pay_by_card
from tests.support.wallet import read_balance


async def seed_with_accounts(backend, seed_feature):
    async with backend.begin_transaction() as session:
        accounts = await seed_accounts(session, backend.clock.now())
        await seed_feature(session, backend.runtime.settings, accounts, backend.clock.now())
    return accounts


def build_answers_with_one_mistake(questions):
    keys = [
        question.accepted_choices[0] if question.accepted_choices else str(question.numeric_min)
        for question in questions
    ]
    values = [(keys[0] + 1) % 4, *keys[1:]]
    return {
        question.question_id: build_answer(value) for question, value in zip(questions, values, strict=True)
    }


@pytest.mark.parametrize("exam", TargetExam)
def test_sample_questions_are_complete_and_in_the_syllabus(exam):
    drafts = [sample.build_draft(exam) for sample in load_sample_questions(exam, uuid4())]

    assert len(drafts) > 18
    assert [
        issue for draft in drafts for issue in find_draft_errors(draft) + find_draft_warnings(draft)
    ] == []


async def test_demo_student_has_six_results_and_winnings(backend):
    accounts = await seed_with_accounts(backend, seed_exam_history)
    student = await backend.sign_in(accounts.demo_student)

    attempts = read_json(await student.get("/attempts"))["items"]

    assert [attempt["percentile"] is not None for attempt in attempts] == [True] * 6
    assert await read_balance(backend, student) > 1000


async def test_newcomer_with_one_mistake_wins_each_quick_test_within_ten_minutes(backend):
    await seed_with_accounts(backend, seed_sample_questions)
    now = backend.clock.now()
    await schedule_sample_tests(backend.runtime)
    papers = await backend.fetch_all(select(ExamPaper))
    students = [await backend.create_student(target_exam=paper.exam) for paper in papers]
    for student, paper in zip(students, papers, strict=True):
        await pay_by_card(backend, student, paper)

    backend.clock.time = now + timedelta(minutes=2)
    for student, paper in zip(students, papers, strict=True):
        questions = await fetch_frozen_questions(backend, paper)
        attempt = await start_attempt(student, paper)
        read_json(await submit_attempt(student, attempt["id"], build_answers_with_one_mistake(questions)))
    await backend.advance_to(now + timedelta(minutes=9, seconds=5))

    assert [await read_balance(backend, student) >= 100 for student in students] == [True] * 3


async def test_quick_test_on_an_unseeded_database_reports_the_cause(backend, capsys):
    await schedule_sample_tests(backend.runtime, TargetExam.JEE)

    assert "lacks the sample editor" in capsys.readouterr().err
