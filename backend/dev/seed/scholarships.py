"""Offers from sample institutions, with applications from the eligible simulated students."""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from kasauti.accounts.models import TargetExam, User
from kasauti.core.settings import Settings
from kasauti.scholarships.eligibility import fetch_student_record
from kasauti.scholarships.models import ScholarshipOffer
from kasauti.scholarships.service import apply_for_offer

CANDIDATE_COUNT = 30
# (institution, benefit, benefit in Hindi, min_percentile, min_tests, seats, days until closing)
SAMPLE_OFFERS = [
    (
        "Sample Coaching Centre",
        "50% off the one-year classroom course",
        "एक साल के क्लासरूम कोर्स पर 50% छूट",
        75,
        1,
        25,
        9,
    ),
    (
        "Sample Online Academy",
        "A free crash course and test series",
        "मुफ़्त क्रैश कोर्स और टेस्ट सीरीज़",
        90,
        3,
        50,
        21,
    ),
    ("Sample College", "Full tuition for the first year", "पहले साल की पूरी ट्यूशन फ़ीस", 95, 8, 5, 45),
]


async def apply_if_eligible(
    session: AsyncSession, student: User, offer: ScholarshipOffer, now: datetime
) -> None:
    if (await fetch_student_record(session, student.id, offer.exam)).meets_criteria(offer):
        await apply_for_offer(session, student.id, offer.id, now - timedelta(days=1))


async def seed_scholarships(
    session: AsyncSession, _settings: Settings, accounts: SeedAccounts, now: datetime
) -> None:
    for exam in TargetExam:
        offers = [
            ScholarshipOffer(
                institution=institution,
                benefit=benefit,
                benefit_hi=benefit_hi,
                exam=exam,
                min_percentile=Decimal(min_percentile),
                min_tests=min_tests,
                seats=seats,
                closes_at=now + timedelta(days=day_count),
            )
            for institution, benefit, benefit_hi, min_percentile, min_tests, seats, day_count in SAMPLE_OFFERS
        ]
        session.add_all(offers)
        await session.flush()
        for student in [accounts.demo_student, *accounts.students_by_exam[exam][:CANDIDATE_COUNT]]:
            await apply_if_eligible(session, student, offers[0], now)
