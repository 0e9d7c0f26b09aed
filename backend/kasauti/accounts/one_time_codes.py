"""Issues and verifies six-digit codes. Only a keyed hash of a code is stored."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.errors import CodeAttemptsExhaustedError, ExpiredCodeError, IncorrectCodeError
from kasauti.accounts.models import CodePurpose, OneTimeCode
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.core.settings import Settings, derive_key

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5
ADDRESS_RATE_LIMIT = RateLimit("code_per_address", max_count=5, window=timedelta(hours=1))


def hash_code(settings: Settings, address: str, code: str) -> bytes:
    key = derive_key(settings.secret_key, "one-time-code")
    return hmac.digest(key, f"{address}:{code}".encode(), "sha256")


def require_remaining_attempts(stored_code: OneTimeCode, now: datetime) -> None:
    if stored_code.expires_at > now and stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise CodeAttemptsExhaustedError(
            f"failed_attempt_count reached the maximum of {MAX_FAILED_ATTEMPT_COUNT}",
            retry_after_sec=math.ceil((stored_code.expires_at - now).total_seconds()),
        )


async def issue_code(
    session: AsyncSession, settings: Settings, address: str, purpose: CodePurpose, now: datetime
) -> str:
    """Replace the code of `address`. The failed attempts on an unexpired code carry over."""
    await enforce_rate_limit(session, ADDRESS_RATE_LIMIT, address, now)
    if previous_code := await session.get(OneTimeCode, (address, purpose), with_for_update=True):
        require_remaining_attempts(previous_code, now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {"code_hash": hash_code(settings, address, code), "expires_at": now + CODE_LIFETIME}
    carried_count = case((OneTimeCode.expires_at > now, OneTimeCode.failed_attempt_count), else_=0)
    await session.execute(
        insert(OneTimeCode)
        .values(address=address, purpose=purpose, failed_attempt_count=0, **values)
        .on_conflict_do_update(
            index_elements=[OneTimeCode.address, OneTimeCode.purpose],
            set_={**values, "failed_attempt_count": carried_count},
        )
    )
    return code


async def consume_code(
    session: AsyncSession, settings: Settings, address: str, purpose: CodePurpose, code: str, now: datetime
) -> None:
    """Delete the stored code if `code` matches it, and raise otherwise.

    A mismatch commits the session so that the failed attempt survives the rollback. Call this before any
    other write.
    """
    stored_code = await session.get(OneTimeCode, (address, purpose), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= now:
        raise ExpiredCodeError("the address has no unexpired code")
    require_remaining_attempts(stored_code, now)

    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, address, code)):
        stored_code.failed_attempt_count += 1
        await session.commit()
        require_remaining_attempts(stored_code, now)
        remaining_count = MAX_FAILED_ATTEMPT_COUNT - stored_code.failed_attempt_count
        raise IncorrectCodeError("code does not match", remaining_attempt_count=remaining_count)
    await session.delete(stored_code)
