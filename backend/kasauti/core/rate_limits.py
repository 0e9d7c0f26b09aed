"""Fixed-window rate limits, stored in PostgreSQL so that every process counts together."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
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


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one request by `subject` in the caller's transaction, and raise past `limit.max_count`."""
    is_expired = RateLimitCounter.resets_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", request_count=1, resets_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "resets_at": case((is_expired, now + limit.window), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
    )
    request_count, resets_at = (await session.execute(statement)).one()
    if request_count > limit.max_count:
        raise RateLimitExceededError(
            f"rate limit {limit.name} allows max_count={limit.max_count} per window={limit.window}",
            retry_after_sec=math.ceil((resets_at - now).total_seconds()),
        )
