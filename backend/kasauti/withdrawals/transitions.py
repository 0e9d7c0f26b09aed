"""One function per status change of a withdrawal that the caller has locked.

Repeating a change does nothing. Each function raises before its first write.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import NotFoundError
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_user
from kasauti.wallet.ledger import reverse_withdrawal_hold
from kasauti.withdrawals.errors import (
    OwnWithdrawalError,
    WithdrawalInBatchError,
    WithdrawalStatusChangedError,
)
from kasauti.withdrawals.models import REVERSED_STATUSES, Withdrawal, WithdrawalStatus
from kasauti.withdrawals.schemas import PayoutResult, WithdrawalRejection

# The same order as wallets, so that reversing several withdrawals cannot deadlock with publishing.
LOCK_ORDER = (Withdrawal.user_id, Withdrawal.number)


async def lock_withdrawals(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Withdrawal]:
    statement = select(Withdrawal).where(*conditions).order_by(*LOCK_ORDER).with_for_update()
    return list(await session.scalars(statement.execution_options(populate_existing=True)))


async def lock_withdrawal(
    session: AsyncSession, withdrawal_id: UUID, *conditions: ColumnElement[bool]
) -> Withdrawal:
    withdrawals = await lock_withdrawals(session, Withdrawal.id == withdrawal_id, *conditions)
    if not withdrawals:
        raise NotFoundError("withdrawal", withdrawal_id)
    return withdrawals[0]


def require_status(withdrawal: Withdrawal, expected_status: WithdrawalStatus) -> None:
    if withdrawal.status != expected_status:
        raise WithdrawalStatusChangedError(
            f"{withdrawal.reference} has status={withdrawal.status}, expected {expected_status}",
            status=withdrawal.status,
        )


def require_independent_reviewer(withdrawal: Withdrawal, reviewer_id: UUID) -> None:
    if reviewer_id in (withdrawal.user_id, withdrawal.reissued_by_id):
        raise OwnWithdrawalError(f"reviewer id={reviewer_id} requested {withdrawal.reference}")


async def change_status(
    session: AsyncSession, withdrawal: Withdrawal, status: WithdrawalStatus, now: datetime
) -> None:
    withdrawal.status = status
    if status in REVERSED_STATUSES:
        withdrawal.reversed_at = now
        await reverse_withdrawal_hold(session, withdrawal.id, now)
    parameters = {"withdrawal_id": withdrawal.id, "amount_inr": withdrawal.amount_inr, "status": status}
    await notify_user(session, withdrawal.user_id, NotificationKind.WITHDRAWAL_UPDATED, parameters, now)


async def cancel_pending_withdrawal(session: AsyncSession, withdrawal: Withdrawal, now: datetime) -> None:
    if withdrawal.status != WithdrawalStatus.CANCELLED:
        require_status(withdrawal, WithdrawalStatus.PENDING)
        await change_status(session, withdrawal, WithdrawalStatus.CANCELLED, now)


async def record_approval(
    session: AsyncSession, withdrawal: Withdrawal, reviewer_id: UUID, now: datetime
) -> None:
    require_independent_reviewer(withdrawal, reviewer_id)
    if withdrawal.status != WithdrawalStatus.APPROVED:
        require_status(withdrawal, WithdrawalStatus.PENDING)
        withdrawal.approved_at = now
        await change_status(session, withdrawal, WithdrawalStatus.APPROVED, now)


async def record_rejection(
    session: AsyncSession, withdrawal: Withdrawal, rejection: WithdrawalRejection, now: datetime
) -> None:
    if withdrawal.status == WithdrawalStatus.REJECTED:
        return
    if withdrawal.status == WithdrawalStatus.APPROVED and withdrawal.batch_id is not None:
        raise WithdrawalInBatchError(
            f"{withdrawal.reference} awaits the bank's result in batch_id={withdrawal.batch_id}"
        )
    require_status(withdrawal, rejection.expected_status)
    withdrawal.reason = rejection.reason
    await change_status(session, withdrawal, WithdrawalStatus.REJECTED, now)


def check_payout_result(withdrawal: Withdrawal, result: PayoutResult, reviewer_id: UUID) -> bool:
    """Return whether `result` is new, and raise if it contradicts the recorded one.

    A bank can return a transfer that it reported as paid, so `returned` may follow `paid`. A return credits
    the wallet, so the requester cannot record it.
    """
    if result.status == WithdrawalStatus.RETURNED:
        if withdrawal.status == WithdrawalStatus.RETURNED:
            return False
        require_independent_reviewer(withdrawal, reviewer_id)
        return True
    if withdrawal.status == WithdrawalStatus.APPROVED:
        return True
    if withdrawal.bank_reference != result.bank_reference:
        raise WithdrawalStatusChangedError(
            f"{withdrawal.reference} is already {withdrawal.status}, and was not paid with bank reference "
            f"{result.bank_reference}",
            status=withdrawal.status,
        )
    return False


async def record_payout_result(
    session: AsyncSession, withdrawal: Withdrawal, result: PayoutResult, reviewer_id: UUID, now: datetime
) -> None:
    """`withdrawal` must be in a batch."""
    if not check_payout_result(withdrawal, result, reviewer_id):
        return
    if result.status == WithdrawalStatus.PAID:
        withdrawal.bank_reference, withdrawal.paid_at = result.bank_reference, now
    else:
        withdrawal.reason = result.reason
    await change_status(session, withdrawal, result.status, now)
