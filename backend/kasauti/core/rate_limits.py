"""Fixed-window rate limits, stored in PostgreSQL so that every process counts together."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base
from kasauti.core.errors import RateLimitExceededError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime] = mapped_column(index=True)


# Textual, because SQLAlchemy recompiles an ON CONFLICT construct on every execution.
INCREMENT_COUNTERS = text(
    """
    INSERT INTO rate_limit_counters AS counter (key, request_count, resets_at)
    SELECT key, count(*), :window_end FROM unnest(CAST(:keys AS text[])) key GROUP BY key ORDER BY key
    ON CONFLICT (key) DO UPDATE SET
        request_count = excluded.request_count
            + CASE WHEN counter.resets_at <= :now THEN 0 ELSE counter.request_count END,
        resets_at = CASE WHEN counter.resets_at <= :now THEN excluded.resets_at ELSE counter.resets_at END
    RETURNING key, request_count, resets_at
    """
)


async def count_requests(
    session: AsyncSession, limit: RateLimit, subjects: Sequence[object], now: datetime
) -> list[RateLimitExceededError | None]:
    """Count one request per element of `subjects`, and return an error for each past `limit.max_count`."""
    keys = [f"{limit.name}:{subject}" for subject in subjects]
    parameters = {"keys": keys, "now": now, "window_end": now + limit.window}
    errors = {
        key: RateLimitExceededError(
            f"rate limit {limit.name} allows max_count={limit.max_count} per window={limit.window}",
            retry_after_sec=math.ceil((resets_at - now).total_seconds()),
        )
        for key, request_count, resets_at in await session.execute(INCREMENT_COUNTERS, parameters)
        if request_count > limit.max_count
    }
    return [errors.get(key) for key in keys]


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one request by `subject` in the caller's transaction, and raise past `limit.max_count`."""
    [error] = await count_requests(session, limit, [subject], now)
    if error:
        raise error
