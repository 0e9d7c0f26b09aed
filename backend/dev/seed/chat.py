from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from kasauti.core.settings import Settings


async def seed_chat(session: AsyncSession, settings: Settings, accounts: SeedAccounts, now: datetime) -> None:
    pass
