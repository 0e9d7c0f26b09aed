"""Pays out money that a bank returned after the student deleted the account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.errors import NotFoundError
from kasauti.core.settings import Settings
from kasauti.wallet.ledger import get_balance
from kasauti.withdrawals.destinations import Destination
from kasauti.withdrawals.errors import WithdrawalNotReissuableError
from kasauti.withdrawals.models import REVERSED_STATUSES, Withdrawal
from kasauti.withdrawals.service import hold_withdrawal, require_no_pending_withdrawal


def is_reissuable(withdrawal: Withdrawal, user: User, balance_inr: int) -> bool:
    return user.is_deleted and withdrawal.status in REVERSED_STATUSES and balance_inr > 0


async def reissue_withdrawal(
    session: AsyncSession,
    settings: Settings,
    withdrawal_id: UUID,
    destination: Destination,
    reviewer_id: UUID,
    now: datetime,
) -> Withdrawal:
    """Request the whole balance, so that none is left over. `reviewer_id` cannot approve the request."""
    original = await session.get(Withdrawal, withdrawal_id)
    if original is None:
        raise NotFoundError("withdrawal", withdrawal_id)
    user = await session.get_one(User, original.user_id, with_for_update={"key_share": True})
    balance_inr = await get_balance(session, user.id)
    if not is_reissuable(original, user, balance_inr):
        raise WithdrawalNotReissuableError(
            f"{original.reference} has status={original.status}, is_deleted={user.is_deleted} and "
            f"balance_inr={balance_inr}; expected a reversed withdrawal of a deleted account with a balance"
        )
    await require_no_pending_withdrawal(session, user.id)
    withdrawal = Withdrawal(
        user_id=user.id, amount_inr=balance_inr, reissued_by_id=reviewer_id, created_at=now
    )
    return await hold_withdrawal(session, settings, withdrawal, destination)
