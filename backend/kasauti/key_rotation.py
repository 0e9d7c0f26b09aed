"""Registers DATA_ENCRYPTION_KEY, and re-encrypts the stored data when it is replaced."""

from datetime import datetime
from typing import TypeVar

from cryptography.exceptions import InvalidTag
from sqlalchemy import select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.data_key import DataKey, DataKeyMismatchError, calculate_key_id, require_current_data_key
from kasauti.core.settings import Settings
from kasauti.exam_papers.models import GRACE_PERIOD, WAITING_ROOM_DURATION, ExamPaper, ExamPaperState
from kasauti.withdrawals.destinations import decrypt_destination, encrypt_destination
from kasauti.withdrawals.models import SavedDestination, Withdrawal

BATCH_SIZE = 1000

RowT = TypeVar("RowT", Withdrawal, SavedDestination)


class KeyRotationError(Exception):
    pass


async def register_data_key(session: AsyncSession, settings: Settings) -> None:
    """Raise unless the stored data needs this key. A database without a key id adopts it."""
    key_id = calculate_key_id(settings.data_encryption_key)
    if await session.scalar(insert(DataKey).values(id=key_id).on_conflict_do_nothing().returning(DataKey.id)):
        # Withdrawals can be older than the key id. A saved destination is always written with one.
        withdrawal = await session.scalar(select(Withdrawal).order_by(Withdrawal.number.desc()).limit(1))
        try:
            if withdrawal:
                decrypt_destination(settings, withdrawal)
        except InvalidTag:
            raise DataKeyMismatchError(
                f"DATA_ENCRYPTION_KEY with key_id={key_id} does not decrypt the latest withdrawal"
            ) from None
    await require_current_data_key(session, settings)


async def require_no_distributed_paper(session: AsyncSession, now: datetime) -> None:
    """Phones keep a test's encrypted paper and its key from the waiting room until the end."""
    paper = await session.scalar(
        select(ExamPaper)
        .where(
            ExamPaper.stored_state == ExamPaperState.SCHEDULED,
            ExamPaper.start_at <= now + WAITING_ROOM_DURATION,
            ExamPaper.end_at >= now - GRACE_PERIOD,
        )
        .order_by(ExamPaper.end_at.desc())
    )
    if paper:
        end_time = paper.grace_period_ends_at.isoformat(timespec="seconds")
        raise KeyRotationError(f"phones hold the paper of test id={paper.id}; rotate after {end_time}")


async def reencrypt_destinations(
    session: AsyncSession, model: type[RowT], previous: Settings, settings: Settings
) -> int:
    row_count = 0
    result = await session.stream_scalars(select(model).execution_options(yield_per=BATCH_SIZE))
    async for rows in result.partitions():
        changes = []
        for row in rows:
            try:
                destination = decrypt_destination(previous, row)
            except InvalidTag:
                raise KeyRotationError(
                    f"the previous key does not decrypt {model.__tablename__} id={row.id}"
                ) from None
            changes.append({"id": row.id, **encrypt_destination(settings, row.user_id, destination)})
        await session.execute(update(model), changes)
        row_count += len(changes)
    return row_count


async def rotate_data_key(
    session: AsyncSession, previous: Settings, settings: Settings, now: datetime
) -> int:
    """Move all data from the key of `previous` to that of `settings`, in the caller's one transaction.

    Return the number of re-encrypted rows, which is 0 when the rotation has already been committed.
    """
    # Waits for the transactions that called `require_current_data_key`, and blocks later ones.
    await session.execute(text(f"LOCK TABLE {DataKey.__tablename__}"))
    key_id = calculate_key_id(settings.data_encryption_key)
    if await session.get(DataKey, key_id):
        return 0
    await register_data_key(session, previous)
    await require_no_distributed_paper(session, now)
    row_count = await reencrypt_destinations(session, Withdrawal, previous, settings)
    row_count += await reencrypt_destinations(session, SavedDestination, previous, settings)
    await session.execute(update(DataKey).values(id=key_id))
    return row_count
