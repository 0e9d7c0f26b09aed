"""Finds, creates and locks user rows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.addresses import is_email_address
from kasauti.accounts.errors import UnauthenticatedError
from kasauti.accounts.models import User


async def get_or_create_user(session: AsyncSession, address: str, now: datetime) -> User:
    column = User.email if is_email_address(address) else User.phone
    await session.execute(
        insert(User).values({column: address, User.created_at: now}).on_conflict_do_nothing()
    )
    return (await session.scalars(select(User).where(column == address))).one()


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialise a user's registrations, withdrawals and account deletion. Take this lock first."""
    user = await session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user.is_deleted:
        raise UnauthenticatedError(f"user id={user_id} is deleted")
    return user
