"""Schedules a short test with simulated participants that starts in two minutes."""

import argparse
import asyncio
import random
import sys
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import get_database_url
from dev.seed.sample_tests import SampleTest, create_scheduled_sample
from dev.seed.simulated_participants import insert_simulated_attempts
from dev.settings import build_development_settings
from kasauti.accounts.models import TargetExam, User
from kasauti.core.clock import INDIA_TIME_ZONE, SystemClock
from kasauti.core.runtime import Runtime, create_runtime
from kasauti.exam_papers.models import GRACE_PERIOD, ExamPaper
from kasauti.questions.models import Difficulty, Question, ReviewStatus

TITLE = "Sample Quick Test"
EDITOR_EMAIL = "editor@kasauti.example"
START_DELAY = timedelta(minutes=2)
DURATION_MIN = 5
QUESTION_COUNT = 6
PARTICIPANT_COUNT = 60
# Weak enough that five correct answers of six win a prize.
MEAN_ABILITY = -1.2


class SampleDataMissingError(Exception):
    pass


async def create_quick_test(session: AsyncSession, exam: TargetExam, now: datetime) -> ExamPaper:
    editor_id = await session.scalar(select(User.id).where(User.email == EDITOR_EMAIL))
    is_usable = (Question.exam == exam) & (Question.status == ReviewStatus.APPROVED)
    easy_questions = select(Question).where(is_usable, Question.difficulty == Difficulty.EASY)
    questions = (await session.scalars(easy_questions.order_by(Question.number).limit(QUESTION_COUNT))).all()
    simulated_students = select(User.id).where(
        User.email.like(f"{exam.lower()}%@kasauti.example"), User.deleted_at.is_(None)
    )
    student_ids = (
        await session.scalars(simulated_students.order_by(User.email).limit(PARTICIPANT_COUNT))
    ).all()
    if not (editor_id and questions and student_ids):
        raise SampleDataMissingError(
            f"database lacks the sample editor, questions or students of exam={exam}"
        )

    previous_count = await session.scalar(
        select(func.count()).where(ExamPaper.exam == exam, ExamPaper.title.startswith(TITLE))
    )
    number = (previous_count or 0) + 1
    sample = SampleTest(
        exam,
        f"{TITLE} {number}",
        f"नमूना क्विक टेस्ट {number}",
        (now + START_DELAY).replace(microsecond=0),
        questions,
        duration_min=DURATION_MIN,
        results_delay=GRACE_PERIOD,
        prize_inr_by_percentile={90: 500, 75: 100, 50: 50},
    )
    paper = await create_scheduled_sample(session, sample, editor_id, student_ids, now)
    generator = random.Random(1)
    abilities = {student_id: generator.gauss(MEAN_ABILITY, 0.7) for student_id in student_ids}
    await insert_simulated_attempts(session, generator, paper, questions, abilities)
    return paper


async def schedule_sample_tests(runtime: Runtime, exam: TargetExam | None = None) -> None:
    """Schedule one test of `exam`, or one of every exam, and print when each starts."""
    for selected_exam in [exam] if exam else list(TargetExam):
        try:
            async with runtime.session_factory.begin() as session:
                paper = await create_quick_test(session, selected_exam, runtime.clock.now())
        except SampleDataMissingError as error:
            print(f"No sample test scheduled: {error}", file=sys.stderr)
            continue
        start_at = paper.start_at.astimezone(INDIA_TIME_ZONE)
        print(f"{paper.exam}: {paper.title} starts in two minutes, at {start_at:%H:%M:%S} IST", flush=True)


async def run_command(exam: TargetExam | None) -> None:
    runtime = create_runtime(build_development_settings(get_database_url()), SystemClock())
    try:
        await schedule_sample_tests(runtime, exam)
    finally:
        await runtime.engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.schedule_sample_test", description=__doc__)
    parser.add_argument(
        "exam",
        nargs="?",
        type=str.upper,
        choices=[exam.value for exam in TargetExam],
        help="default: every exam",
    )
    exam_name = parser.parse_args().exam
    asyncio.run(run_command(TargetExam(exam_name) if exam_name else None))


if __name__ == "__main__":
    main()
