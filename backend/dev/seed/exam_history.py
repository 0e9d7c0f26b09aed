"""Published, evaluated, upcoming and draft tests for each exam, and the demo student's results."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.sample_questions import seed_sample_questions
from dev.seed.sample_tests import PRESET_NAMES, SampleTest, create_sample_draft, create_scheduled_sample
from dev.seed.simulated_participants import insert_simulated_attempts
from kasauti.accounts.models import TargetExam
from kasauti.attempts.models import Attempt
from kasauti.core.clock import INDIA_TIME_ZONE
from kasauti.core.settings import Settings
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.presets import PRESETS
from kasauti.payments.models import PaymentMethod
from kasauti.questions.models import Question, ReviewStatus
from kasauti.registrations.schemas import RegistrationRequest
from kasauti.registrations.service import register_for_paper
from kasauti.results.challenges import open_challenge
from kasauti.results.evaluation import evaluate_paper
from kasauti.results.publishing import publish_paper
from kasauti.results.statistics import compute_statistics

PUBLISHED_TEST_COUNTS = {TargetExam.JEE: 6, TargetExam.NEET: 3, TargetExam.UPSC: 3}
# One per published JEE test, oldest first.
DEMO_STUDENT_ABILITIES = [-0.5, 1.0, 1.4, 2.4, 2.4, 2.6]
PAST_TEST_QUESTION_COUNT = 15
REGISTRATION_PERIOD = timedelta(days=4)
RANDOM_SEED = 1


@dataclass(frozen=True)
class ExamSeeder:
    session: AsyncSession
    accounts: SeedAccounts
    now: datetime
    exam: TargetExam
    bank_questions: list[Question]
    generator: random.Random

    @property
    def approved_questions(self) -> list[Question]:
        return [question for question in self.bank_questions if question.status == ReviewStatus.APPROVED]

    @property
    def has_demo_student(self) -> bool:
        return self.exam == self.accounts.demo_student.target_exam

    def get_india_time(self, day_offset: int, hour: int) -> datetime:
        day = self.now.astimezone(INDIA_TIME_ZONE) + timedelta(days=day_offset)
        return day.replace(hour=hour, minute=0, second=0, microsecond=0)

    def build_mock_test(self, number: int, start_at: datetime, results_delay: timedelta) -> SampleTest:
        questions = self.generator.sample(self.approved_questions, PAST_TEST_QUESTION_COUNT)
        return SampleTest(
            self.exam,
            f"Sample {self.exam} Mock {number}",
            f"नमूना {self.exam} मॉक {number}",
            start_at,
            sorted(questions, key=lambda question: question.number),
            results_delay=results_delay,
        )

    async def add_evaluated_test(self, sample: SampleTest, demo_ability: float | None) -> ExamPaper:
        # Seeding by e-mail address gives a student the same ability in every test.
        abilities = {
            student.id: random.Random(student.email).gauss(0, 1)
            for student in self.accounts.students_by_exam[self.exam]
            if self.generator.random() < 0.92
        }
        if demo_ability is not None:
            abilities[self.accounts.demo_student.id] = demo_ability
        scheduled_at = sample.start_at - REGISTRATION_PERIOD
        paper = await create_scheduled_sample(
            self.session, sample, self.accounts.editor.id, list(abilities), scheduled_at
        )
        await insert_simulated_attempts(self.session, self.generator, paper, sample.questions, abilities)
        await evaluate_paper(self.session, paper, paper.grace_period_ends_at + timedelta(seconds=5))
        await compute_statistics(self.session, paper)
        return paper

    async def add_past_tests(self) -> None:
        published_count = PUBLISHED_TEST_COUNTS[self.exam]
        for index in range(published_count):
            start_at = self.get_india_time(4 - 7 * (published_count - index), 9)
            sample = self.build_mock_test(index + 1, start_at, timedelta(hours=8))
            demo_ability = DEMO_STUDENT_ABILITIES[index] if self.has_demo_student else None
            paper = await self.add_evaluated_test(sample, demo_ability)
            await publish_paper(self.session, paper, paper.results_at)

    async def add_challenged_test(self) -> None:
        """Add an evaluated test whose results wait for one key challenge."""
        number = PUBLISHED_TEST_COUNTS[self.exam] + 1
        sample = self.build_mock_test(number, self.get_india_time(-1, 19), timedelta(days=3))
        paper = await self.add_evaluated_test(sample, None)
        attempts = await self.session.scalars(select(Attempt).filter_by(exam_paper_id=paper.id).limit(1))
        reason = "I think two options can be read as correct here. Please check the key once more."
        challenged_at = paper.end_at + timedelta(minutes=30)
        await open_challenge(self.session, attempts.one(), sample.questions[0].id, reason, challenged_at)

    async def add_upcoming_tests(self) -> None:
        questions = self.approved_questions
        last_subject = questions[-1].subject
        samples = [
            SampleTest(
                self.exam,
                "Sample Full Syllabus Test",
                "नमूना संपूर्ण पाठ्यक्रम टेस्ट",
                self.get_india_time(2, 9),
                questions,
                duration_min=45,
                is_full_syllabus=True,
            ),
            SampleTest(
                self.exam,
                f"Sample {last_subject} Sprint",
                "नमूना विषय स्प्रिंट",
                self.get_india_time(4, 19),
                [question for question in questions if question.subject == last_subject],
                duration_min=15,
                fee_inr=29,
                prize_inr_by_percentile={95: 250, 80: 50},
            ),
            SampleTest(
                self.exam,
                "Sample Free Practice Test",
                "नमूना निःशुल्क अभ्यास टेस्ट",
                self.get_india_time(6, 10),
                questions[::2],
                duration_min=20,
                fee_inr=0,
                prize_inr_by_percentile={},
            ),
        ]
        students = self.accounts.students_by_exam[self.exam]
        for sample, registered_count in zip(samples, (108, 64, 37), strict=True):
            student_ids = [student.id for student in self.generator.sample(students, registered_count)]
            paper = await create_scheduled_sample(
                self.session, sample, self.accounts.editor.id, student_ids, self.now
            )
            if self.has_demo_student and sample.is_full_syllabus:
                request = RegistrationRequest(test_id=paper.id, method=PaymentMethod.WALLET)
                await register_for_paper(
                    self.session,
                    self.accounts.demo_student.id,
                    request,
                    self.now,
                    is_card_payment_available=False,
                )

    async def add_draft(self) -> None:
        preset = PRESETS[PRESET_NAMES[self.exam]]
        subjects = {section.subject for section in preset.sections}
        questions = [question for question in self.bank_questions if question.subject in subjects]
        sample = SampleTest(
            self.exam,
            f"Sample {preset.label} Grand Test",
            f"नमूना {self.exam} महा टेस्ट",
            self.get_india_time(14, 9),
            questions[-9:],
            duration_min=preset.duration_min,
            is_full_syllabus=True,
            preset=preset.name,
        )
        await create_sample_draft(self.session, sample, self.accounts.editor.id, self.now)


async def seed_exam_history(
    session: AsyncSession, settings: Settings, accounts: SeedAccounts, now: datetime
) -> None:
    questions_by_exam = await seed_sample_questions(session, settings, accounts, now - timedelta(days=60))
    for exam, questions in questions_by_exam.items():
        seeder = ExamSeeder(session, accounts, now, exam, questions, random.Random(RANDOM_SEED))
        await seeder.add_past_tests()
        if exam == TargetExam.NEET:
            await seeder.add_challenged_test()
        await seeder.add_upcoming_tests()
        await seeder.add_draft()
