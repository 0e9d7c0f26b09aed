"""The test logins and the simulated students."""

import itertools
import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, StaffRole, TargetExam, User
from kasauti.syllabus.service import SYLLABUS

DEMO_STUDENT_EMAIL = "student@kasauti.example"
STUDENT_COUNT_PER_EXAM = 120
HINDI_STUDENT_INTERVAL = 4
FIRST_NAMES = [
    *["Arjun", "Meera", "Kabir", "Ananya", "Rohan", "Ishita", "Dev", "Sana", "Vikram", "Priya", "Aditya"],
    *["Neha", "Farhan", "Kavya", "Harsh", "Tanvi", "Manav", "Pooja", "Gurpreet", "Lakshmi", "Yash", "Zoya"],
    "Nikhil",
]
SURNAME_INITIALS = "KSMPRBDGJTVNCAYLH"


@dataclass(frozen=True)
class SeedAccounts:
    demo_student: User
    expert: User
    reviewer: User
    editor: User
    finance_reviewer: User
    students_by_exam: dict[TargetExam, list[User]]


def build_simulated_students(created_at: datetime) -> dict[TargetExam, list[User]]:
    generator = random.Random(1)
    names = zip(itertools.cycle(FIRST_NAMES), itertools.cycle(SURNAME_INITIALS))
    return {
        exam: [
            User(
                email=f"{exam.lower()}{index + 1}@kasauti.example",
                display_name="{} {}.".format(*next(names)),
                target_exam=exam,
                interests=generator.sample(list(SYLLABUS[exam]), 2),
                language=Language.HINDI if (index + 1) % HINDI_STUDENT_INTERVAL == 0 else Language.ENGLISH,
                created_at=created_at,
            )
            for index in range(STUDENT_COUNT_PER_EXAM)
        ]
        for exam in TargetExam
    }


async def seed_accounts(session: AsyncSession, now: datetime) -> SeedAccounts:
    created_at = now - timedelta(days=90)

    def add_staff_member(login: str, role: StaffRole) -> User:
        user = User(
            email=f"{login}@kasauti.example",
            display_name=f"Sample {login.title()}",
            roles=[role.value],
            credentials="Sample account for development",
            created_at=created_at,
        )
        session.add(user)
        return user

    add_staff_member("admin", StaffRole.ADMIN)
    accounts = SeedAccounts(
        demo_student=User(
            email=DEMO_STUDENT_EMAIL,
            display_name="Riya S.",
            target_exam=TargetExam.JEE,
            interests=["Physics", "Mathematics"],
            created_at=created_at,
        ),
        expert=add_staff_member("expert", StaffRole.EXPERT),
        reviewer=add_staff_member("reviewer", StaffRole.EXPERT),
        editor=add_staff_member("editor", StaffRole.EDITOR),
        finance_reviewer=add_staff_member("finance", StaffRole.FINANCE),
        students_by_exam=build_simulated_students(created_at),
    )
    session.add_all([accounts.demo_student, *itertools.chain(*accounts.students_by_exam.values())])
    await session.flush()
    return accounts
