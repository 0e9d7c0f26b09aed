"""Sample data that makes the app look in use. Every person and institution in it is fictional."""

from sqlalchemy import select

from dev.seed.accounts import DEMO_STUDENT_EMAIL, seed_accounts
from dev.seed.chat import seed_chat
from dev.seed.community import seed_community
from dev.seed.exam_history import seed_exam_history
from dev.seed.scholarships import seed_scholarships
from dev.seed.withdrawals import seed_withdrawals
from kasauti.accounts.models import User
from kasauti.core.runtime import Runtime


async def seed_database(runtime: Runtime) -> None:
    """Seed an unseeded database in one transaction."""
    async with runtime.session_factory.begin() as session:
        if await session.scalar(select(User.id).where(User.email == DEMO_STUDENT_EMAIL)):
            return
        now = runtime.clock.now()
        accounts = await seed_accounts(session, now)
        for seed_feature in (
            seed_exam_history,
            seed_withdrawals,
            seed_scholarships,
            seed_community,
            seed_chat,
        ):
            await seed_feature(session, runtime.settings, accounts, now)
