"""Read-only queries over one user's ledger entries."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.wallet.models import TransactionType, WalletTransaction


class TransactionCategory(StrEnum):
    """A reversal belongs to the category of the entry that it reverses."""

    PRIZES = "prizes"
    FEES = "fees"
    WITHDRAWALS = "withdrawals"


ENTRY_ORDER = (WalletTransaction.created_at, WalletTransaction.id)
IS_PRIZE = WalletTransaction.type == TransactionType.PRIZE
CATEGORY_CONDITIONS = {
    TransactionCategory.PRIZES: IS_PRIZE,
    TransactionCategory.FEES: and_(~IS_PRIZE, WalletTransaction.exam_paper_id.is_not(None)),
    TransactionCategory.WITHDRAWALS: WalletTransaction.exam_paper_id.is_(None),
}


def sum_amounts(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    total = func.sum(WalletTransaction.amount_inr)
    return func.coalesce(total.filter(*conditions) if conditions else total, 0)


async def sum_user_entries(session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]) -> int:
    statement = select(sum_amounts()).where(WalletTransaction.user_id == user_id, condition)
    return (await session.scalars(statement)).one()


async def fetch_prize_totals(session: AsyncSession, user_id: UUID) -> tuple[int, int]:
    """Return the sum and the count of the user's prizes."""
    statement = select(sum_amounts(), func.count()).where(WalletTransaction.user_id == user_id, IS_PRIZE)
    total_inr, prize_count = (await session.execute(statement)).one()
    return total_inr, prize_count
