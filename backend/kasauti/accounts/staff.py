"""Grants and removes staff roles."""

from datetime import datetime

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.auth_sessions import revoke_auth_sessions
from kasauti.accounts.errors import LastAdminError, StudentAccountError
from kasauti.accounts.models import AuthSession, StaffRole, User
from kasauti.accounts.users import get_or_create_user

# A literal, so that the planner can use the partial index with the same condition.
IS_STAFF = text("users.roles <> '{}'")


async def assign_roles(session: AsyncSession, email: str, roles: list[StaffRole], now: datetime) -> User:
    """Replace the roles of the account of `email`, which is created if needed."""
    admin_ids = await session.scalars(
        select(User.id)
        .where(IS_STAFF, User.roles.contains([StaffRole.ADMIN.value]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    user = await get_or_create_user(session, email, now)
    if StaffRole.ADMIN not in roles and admin_ids.all() == [user.id]:
        raise LastAdminError(f"user id={user.id} is the only admin")
    # Staff can read answer keys, and a student may already be registered for a test.
    if user.is_onboarded and not user.roles:
        raise StudentAccountError(f"user id={user.id} is a student")

    # A student's auth session lasts 90 days, so it must not become a staff member's.
    if not (user.roles and roles):
        await revoke_auth_sessions(session, AuthSession.user_id == user.id)
    user.roles = [role.value for role in StaffRole if role in roles]
    return user
