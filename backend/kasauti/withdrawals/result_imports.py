"""Checks a bank's results against a batch, and records all of them or none."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.withdrawals.errors import (
    InvalidPayoutResultsError,
    OwnWithdrawalError,
    WithdrawalStatusChangedError,
)
from kasauti.withdrawals.models import Withdrawal, WithdrawalStatus
from kasauti.withdrawals.result_files import ResultFile, ResultRow
from kasauti.withdrawals.schemas import PayoutImportOutcome, PayoutResult, PayoutRowError, WithdrawalTotal
from kasauti.withdrawals.transitions import check_payout_result, lock_withdrawals, record_payout_result

MAX_REPORTED_ERROR_COUNT = 50


@dataclass(frozen=True)
class ImportPlan:
    # In lock order.
    changes: list[tuple[Withdrawal, PayoutResult]]
    outcome: PayoutImportOutcome


def raise_row_errors(errors: Sequence[PayoutRowError]) -> None:
    if errors:
        raise InvalidPayoutResultsError(
            f"nothing was imported; error_count={len(errors)}; row {errors[0].row}: {errors[0].message}",
            error_count=len(errors),
            errors=errors[:MAX_REPORTED_ERROR_COUNT],
        )


def find_row_conflict(
    row: ResultRow, first_row: ResultRow, withdrawal: Withdrawal | None, reviewer_id: UUID
) -> str | None:
    """`first_row` is the file's first row with the same reference."""
    if withdrawal is None:
        return f"{row.reference} is not in this batch"
    if first_row is not row:
        return f"{row.reference} is also in row {first_row.row_number}; check that it was not paid twice"
    if row.amount_inr is not None and row.amount_inr != withdrawal.amount_inr:
        return f"Amount is {row.amount_inr}, but {row.reference} is for {withdrawal.amount_inr}"
    try:
        check_payout_result(withdrawal, row.result, reviewer_id)
    except WithdrawalStatusChangedError as error:
        return error.message
    except OwnWithdrawalError:
        return f"{row.reference} is your own request, so another reviewer must record its return"
    return None


def sum_withdrawals(withdrawals: Sequence[Withdrawal]) -> WithdrawalTotal:
    amount_inr = sum(withdrawal.amount_inr for withdrawal in withdrawals)
    return WithdrawalTotal(count=len(withdrawals), amount_inr=amount_inr)


async def plan_import(
    session: AsyncSession, batch_id: int, result_file: ResultFile, reviewer_id: UUID
) -> ImportPlan:
    """Lock the batch's withdrawals and decide what the file changes. Raise if any row is in error."""
    rows, errors = result_file.rows, list(result_file.errors)
    locked_withdrawals = await lock_withdrawals(session, Withdrawal.batch_id == batch_id)
    withdrawals = {withdrawal.reference: withdrawal for withdrawal in locked_withdrawals}
    rows_by_reference: dict[str, ResultRow] = {}
    for row in rows:
        first_row = rows_by_reference.setdefault(row.reference, row)
        if message := find_row_conflict(row, first_row, withdrawals.get(row.reference), reviewer_id):
            errors.append(PayoutRowError(row=row.row_number, message=message))
    raise_row_errors(sorted(errors, key=lambda error: error.row))

    changes = [
        (withdrawal, rows_by_reference[reference].result)
        for reference, withdrawal in withdrawals.items()
        if reference in rows_by_reference
        and check_payout_result(withdrawal, rows_by_reference[reference].result, reviewer_id)
    ]
    paid = [withdrawal for withdrawal, result in changes if result.status == WithdrawalStatus.PAID]
    returned = [withdrawal for withdrawal, result in changes if result.status == WithdrawalStatus.RETURNED]
    outcome = PayoutImportOutcome(
        paid=sum_withdrawals(paid),
        returned=sum_withdrawals(returned),
        returned_after_payment=sum_withdrawals([withdrawal for withdrawal in returned if withdrawal.paid_at]),
        unchanged_count=len(rows) - len(changes),
        awaiting_count=sum(
            withdrawal.status == WithdrawalStatus.APPROVED and reference not in rows_by_reference
            for reference, withdrawal in withdrawals.items()
        ),
    )
    return ImportPlan(changes, outcome)


async def apply_import(session: AsyncSession, plan: ImportPlan, reviewer_id: UUID, now: datetime) -> None:
    for withdrawal, result in plan.changes:
        await record_payout_result(session, withdrawal, result, reviewer_id, now)
