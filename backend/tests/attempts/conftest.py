from dataclasses import dataclass

import pytest

from kasauti.attempts.answers import fetch_answers
from kasauti.attempts.models import Attempt
from tests.support.attempts import start_attempt, submit_attempt, sync_answers
from tests.support.backend import Backend, SignedInUser
from tests.support.exam_papers import create_scheduled_paper, fetch_question_ids
from tests.support.registrations import register_student


@dataclass
class Participant:
    """A student with a started attempt. Answers are keyed by question index."""

    backend: Backend
    student: SignedInUser
    attempt_id: str
    question_ids: list[str]

    def map_to_question_ids(self, answers):
        return {self.question_ids[index]: answer for index, answer in answers.items()}

    async def sync(self, answers, **fields):
        return await sync_answers(self.student, self.attempt_id, self.map_to_question_ids(answers), **fields)

    async def submit(self, answers, **fields):
        return await submit_attempt(
            self.student, self.attempt_id, self.map_to_question_ids(answers), **fields
        )

    async def fetch_answers(self):
        async with self.backend.begin_transaction() as session:
            answers = await fetch_answers(session, self.attempt_id)
        return {self.question_ids.index(str(key)): answer for key, answer in answers.items()}

    async def fetch_choices(self):
        return {index: answer.choice for index, answer in (await self.fetch_answers()).items()}

    async def fetch_attempt(self):
        async with self.backend.begin_transaction() as session:
            return await session.get_one(Attempt, self.attempt_id)


@pytest.fixture
async def paper(backend, student):
    """Four single-choice questions and a numeric one. `student` is registered."""
    paper = await create_scheduled_paper(backend, questions=[{}, {}, {}, {}, {"type": "numeric"}])
    await register_student(backend, student, paper)
    return paper


@pytest.fixture
def create_participant(backend, paper):
    async def start_participant(student=None):
        if student is None:
            student = await backend.create_student()
            await register_student(backend, student, paper)
        backend.clock.time = max(backend.clock.time, paper.start_at)
        attempt = await start_attempt(student, paper, deviceId="phone-a")
        return Participant(backend, student, attempt["id"], await fetch_question_ids(backend, paper))

    return start_participant


@pytest.fixture
async def participant(create_participant, student):
    return await create_participant(student)
