"""Schedules and claims the rows whose outcome the gateway still has to report."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select

from kasauti.core.runtime import Runtime
from kasauti.payments.models import Payment, Refund

BATCH_SIZE = 20
# Longer than GATEWAY_TIMEOUT_SEC, so that a row is not claimed again during its gateway call.
MIN_CHECK_INTERVAL = timedelta(seconds=15)
MAX_CHECK_INTERVAL = timedelta(hours=6)

RowT = TypeVar("RowT", Payment, Refund)


def calculate_next_check_time(created_at: datetime, now: datetime) -> datetime:
    """Back off exponentially: wait for half of the row's age."""
    return now + min(max((now - created_at) / 2, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


async def claim_due_rows(runtime: Runtime, model: type[RowT]) -> Sequence[RowT]:
    """Commit the next check of a batch before its gateway calls, so that a crash only delays it."""
    now = runtime.clock.now()
    statement = select(model).where(model.next_check_at <= now).order_by(model.next_check_at)
    async with runtime.session_factory.begin() as session:
        rows = (await session.scalars(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True))).all()
        for row in rows:
            row.next_check_at = calculate_next_check_time(row.created_at, now)
    return rows
