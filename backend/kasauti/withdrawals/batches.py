"""Payout batches: the approved withdrawals that go to the bank in one file."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kasauti.core.errors import NotFoundError
from kasauti.core.settings import Settings
from kasauti.spreadsheets.downloads import CellValue
from kasauti.withdrawals.destinations import decrypt_destination
from kasauti.withdrawals.errors import NoApprovedWithdrawalsError, PayoutBatchSettledError
from kasauti.withdrawals.models import DestinationType, PayoutBatch, Withdrawal, WithdrawalStatus
from kasauti.withdrawals.review import IS_AWAITING_BANK, IS_UNBATCHED, aggregate_totals
from kasauti.withdrawals.schemas import PayoutBatchResponse
from kasauti.withdrawals.transitions import lock_withdrawals

MAX_BATCH_SIZE = 1_000
EXPORT_COLUMN_TITLES = [
    *["Reference", "Amount (INR)", "Destination", "Institution", "Holder name", "Account number", "IFSC"],
    *["Wallet number", "Status", "Bank reference", "Reason"],
]
DESTINATION_LABELS = {DestinationType.BANK: "Bank", DestinationType.MOBILE_WALLET: "Mobile wallet"}


async def assemble_batch(
    session: AsyncSession, reviewer_id: UUID, dest_type: DestinationType | None, now: datetime
) -> PayoutBatch:
    """Move the oldest approved withdrawals that are in no batch into a new one."""
    oldest = select(Withdrawal.id).where(IS_UNBATCHED).order_by(Withdrawal.number).limit(MAX_BATCH_SIZE)
    if dest_type:
        oldest = oldest.filter_by(dest_type=dest_type)
    # IS_UNBATCHED is repeated so that it is evaluated again after waiting for a row lock.
    withdrawals = await lock_withdrawals(session, Withdrawal.id.in_(oldest), IS_UNBATCHED)
    if not withdrawals:
        raise NoApprovedWithdrawalsError(
            f"no approved withdrawal is outside a batch for dest_type={dest_type}"
        )

    batch = PayoutBatch(created_by_id=reviewer_id, created_at=now)
    session.add(batch)
    await session.flush()
    for withdrawal in withdrawals:
        withdrawal.batch_id = batch.id
    return batch


async def get_batch(session: AsyncSession, batch_id: int) -> PayoutBatch:
    batch = await session.get(PayoutBatch, batch_id)
    if batch is None:
        raise NotFoundError("payout batch", batch_id)
    return batch


def select_batch_summaries() -> Select[Any]:
    """Select one bundle with the fields of `PayoutBatchResponse`."""
    totals = aggregate_totals(
        total=true(),
        awaiting_bank=IS_AWAITING_BANK,
        paid=Withdrawal.status == WithdrawalStatus.PAID,
        returned=Withdrawal.status == WithdrawalStatus.RETURNED,
    )
    batch_totals = select(*totals).where(Withdrawal.batch_id == PayoutBatch.id).lateral()
    columns = (PayoutBatch.id, PayoutBatch.created_at, PayoutBatch.last_exported_at, *batch_totals.c)
    return select(Bundle("summary", *columns)).join_from(PayoutBatch, batch_totals, true())


async def fetch_batch_summary(session: AsyncSession, batch: PayoutBatch) -> PayoutBatchResponse:
    statement = select_batch_summaries().where(PayoutBatch.id == batch.id)
    return PayoutBatchResponse.model_validate((await session.scalars(statement)).one())


def build_export_row(settings: Settings, withdrawal: Withdrawal) -> list[CellValue]:
    destination = decrypt_destination(settings, withdrawal)
    return [
        withdrawal.reference,
        withdrawal.amount_inr,
        DESTINATION_LABELS[destination.dest_type],
        destination.institution_name,
        destination.holder_name,
        destination.account_number,
        destination.ifsc,
        destination.wallet_number and destination.wallet_number.removeprefix("+91"),
    ]


async def build_export_rows(
    session: AsyncSession, settings: Settings, batch_id: int
) -> list[list[CellValue]]:
    """List only the withdrawals that have no result, so that a later export cannot pay one twice."""
    statement = select(Withdrawal).where(Withdrawal.batch_id == batch_id, IS_AWAITING_BANK)
    withdrawals = (await session.scalars(statement.order_by(Withdrawal.number))).all()
    if not withdrawals:
        raise PayoutBatchSettledError(f"every withdrawal of batch_id={batch_id} has a result")
    rows: list[list[CellValue]] = [
        [*EXPORT_COLUMN_TITLES],
        *(build_export_row(settings, withdrawal) for withdrawal in withdrawals),
        ["Total", sum(withdrawal.amount_inr for withdrawal in withdrawals)],
    ]
    return [row + [None] * (len(EXPORT_COLUMN_TITLES) - len(row)) for row in rows]
