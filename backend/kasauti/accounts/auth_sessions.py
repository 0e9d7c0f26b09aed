"""Creates, authenticates, extends and revokes auth sessions and their signed tokens."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, Text, cast, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.accounts.errors import UnauthenticatedError
from kasauti.accounts.models import AuthSession, User
from kasauti.core.settings import Settings, derive_key

STUDENT_SESSION_LIFETIME = timedelta(days=90)
STAFF_SESSION_LIFETIME = timedelta(hours=12)
MAX_SESSION_EXTENSION = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 65_536
# The NOTIFY payload is the id of the revoked auth session. Processes close its open sockets.
REVOCATION_CHANNEL = "auth_session_revoked"


def derive_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(secret_key, "auth-token"), TOKEN_ALGORITHM)


def sign_token(secret_key: SecretStr, auth_session_id: UUID) -> str:
    return jwt.encode({"sid": str(auth_session_id)}, derive_token_key(secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def read_auth_session_id(secret_key: SecretStr, token: str) -> UUID:
    """Verify the signature only. Expiry and revocation are properties of the `AuthSession` row."""
    try:
        return UUID(jwt.decode(token, derive_token_key(secret_key), [TOKEN_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has an invalid signature") from error


async def create_auth_token(session: AsyncSession, settings: Settings, user: User, now: datetime) -> str:
    lifetime = STAFF_SESSION_LIFETIME if user.roles else STUDENT_SESSION_LIFETIME
    auth_session = AuthSession(user_id=user.id, created_at=now, expires_at=now + lifetime)
    session.add(auth_session)
    await session.flush()
    return sign_token(settings.secret_key, auth_session.id)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> AuthSession:
    """Return the auth session of `token` with its `user` loaded."""
    auth_session = await session.scalar(
        select(AuthSession)
        .where(
            AuthSession.id == read_auth_session_id(settings.secret_key, token), AuthSession.expires_at > now
        )
        .options(joinedload(AuthSession.user, innerjoin=True))
    )
    if auth_session is None:
        raise UnauthenticatedError("auth session is expired or revoked")
    return auth_session


async def extend_auth_session(session: AsyncSession, auth_session: AuthSession, expires_at: datetime) -> None:
    """Postpone a student's expiry to `expires_at`, by at most `MAX_SESSION_EXTENSION` in total."""
    expires_at = min(expires_at, auth_session.created_at + STUDENT_SESSION_LIFETIME + MAX_SESSION_EXTENSION)
    if auth_session.expires_at < expires_at and not auth_session.user.roles:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session.id, AuthSession.expires_at < expires_at)
            .values(expires_at=expires_at)
        )


async def revoke_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    revoked = delete(AuthSession).where(condition).returning(AuthSession.id).cte()
    await session.execute(select(func.pg_notify(REVOCATION_CHANNEL, cast(revoked.c.id, Text))))
