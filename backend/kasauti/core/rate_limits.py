"""Fixed-window rate limits, stored in PostgreSQL so that every process counts together."""

import math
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
INCREMENT_COUNTER = text(
    """
    INSERT INTO rate_limit_counters AS counter (key, request_count, resets_at) VALUES (:key, 1, :window_end)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.resets_at <= :now THEN 1 ELSE counter.request_count + 1 END,
        resets_at = CASE WHEN counter.resets_at <= :now THEN excluded.resets_at ELSE counter.resets_at END
    RETURNING request_count, resets_at
    """
)


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one request by `subject` in the caller's transaction, and raise past `limit.max_count`."""
    parameters = {"key": f"{limit.name}:{subject}", "now": now, "window_end": now + limit.window}
    request_count, resets_at = (await session.execute(INCREMENT_COUNTER, parameters)).one()
    if request_count > limit.max_count:
        raise RateLimitExceededError(
            f"rate limit {limit.name} allows max_count={limit.max_count} per window={limit.window}",
            retry_after_sec=math.ceil((resets_at - now).total_seconds()),
        )
