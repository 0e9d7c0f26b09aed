"""Inserts the attempts of simulated students, whose answers follow a logistic model of ability."""

import math
import random
from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import cast
from uuid import UUID, uuid4

from psycopg import AsyncConnection
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import Attempt, AttemptAnswer, AttemptState
from kasauti.exam_papers.models import ExamPaper
from kasauti.questions.models import OPTION_LETTERS, Difficulty, Question

# The ability at which a student knows the answer half of the time.
DIFFICULTY_LOGITS = {Difficulty.EASY: -0.8, Difficulty.MEDIUM: 0.3, Difficulty.HARD: 1.5}
SKIP_PROBABILITY = 0.35
MARK_PROBABILITY = 0.1


def simulate_answer(generator: random.Random, question: Question, ability: float) -> dict[str, object]:
    is_known = generator.random() < 1 / (1 + math.exp(DIFFICULTY_LOGITS[question.difficulty] - ability))
    if not is_known and generator.random() < SKIP_PROBABILITY:
        return {"choice": None, "numeric_value": None}
    error_offset = 0 if is_known else generator.choice([1, 1, 2, 3])
    if question.correct_index is not None:
        return {
            "choice": (question.correct_index + error_offset) % len(OPTION_LETTERS),
            "numeric_value": None,
        }
    return {"choice": None, "numeric_value": (question.numeric_max or 0) + error_offset}


def simulate_times_sec(
    generator: random.Random, questions: Sequence[Question], total_sec: float
) -> list[int]:
    """Divide `total_sec` among the questions, with more for the harder ones."""
    weights = [
        generator.lognormvariate(DIFFICULTY_LOGITS[question.difficulty] / 3, 0.35) for question in questions
    ]
    return [int(total_sec * weight / sum(weights)) for weight in weights]


async def copy_answers(session: AsyncSession, answers: list[dict[str, object]]) -> None:
    """Use COPY, since inserting these rows through the ORM takes a third of the seed's time."""
    connection = await (await session.connection()).get_raw_connection()
    statement = f"COPY {AttemptAnswer.__tablename__} ({', '.join(answers[0])}) FROM STDIN"
    driver_connection = cast(AsyncConnection, connection.driver_connection)
    async with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for answer in answers:
            await copy.write_row(list(answer.values()))


async def insert_simulated_attempts(
    session: AsyncSession,
    generator: random.Random,
    paper: ExamPaper,
    questions: Sequence[Question],
    ability_by_user_id: Mapping[UUID, float],
) -> None:
    attempts = []
    answers = []
    for user_id, ability in ability_by_user_id.items():
        attempt_id = uuid4()
        times_sec = simulate_times_sec(generator, questions, paper.duration_min * generator.uniform(40, 59))
        submitted_at = paper.start_at + timedelta(seconds=sum(times_sec))
        attempts.append(
            {
                "id": attempt_id,
                "user_id": user_id,
                "exam_paper_id": paper.id,
                "state": AttemptState.SUBMITTED,
                "started_at": paper.start_at,
                "submitted_at": submitted_at,
            }
        )
        answers += [
            simulate_answer(generator, question, ability)
            | {
                "attempt_id": attempt_id,
                "question_id": question.id,
                "exam_paper_id": paper.id,
                "sequence_number": sequence_number,
                "time_spent_sec": time_sec,
                "marked": generator.random() < MARK_PROBABILITY,
            }
            for sequence_number, (question, time_sec) in enumerate(zip(questions, times_sec, strict=True), 1)
        ]
    await session.execute(insert(Attempt), attempts)
    await copy_answers(session, answers)
