"""What a finance reviewer sees of withdrawals, and the review of several at once."""

from collections.abc import Awaitable, Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from kasauti.accounts.models import User
from kasauti.core.errors import ApiError, NotFoundError
from kasauti.core.settings import Settings
from kasauti.wallet.history import IS_PRIZE, sum_amounts
from kasauti.wallet.ledger import get_balance
from kasauti.wallet.models import WalletTransaction
from kasauti.withdrawals.models import OPEN_STATUSES, Withdrawal, WithdrawalStatus
from kasauti.withdrawals.reissues import is_reissuable
from kasauti.withdrawals.schemas import (
    BulkReviewOutcome,
    SkippedWithdrawal,
    StaffWithdrawal,
    StaffWithdrawalDetail,
    WithdrawalQueueSummary,
    build_withdrawal_response,
)
from kasauti.withdrawals.transitions import lock_withdrawals

MAX_SHARING_STUDENT_COUNT = 20
IS_UNBATCHED = and_(Withdrawal.status == WithdrawalStatus.APPROVED, Withdrawal.batch_id.is_(None))
IS_AWAITING_BANK = and_(Withdrawal.status == WithdrawalStatus.APPROVED, Withdrawal.batch_id.is_not(None))


def aggregate_totals(**conditions: ColumnElement[bool]) -> list[ColumnElement[Any]]:
    """Return a JSON column with the fields of `WithdrawalTotal` for each named condition."""
    return [
        func.json_build_object(
            *("count", func.count().filter(condition)),
            *("amount_inr", func.coalesce(func.sum(Withdrawal.amount_inr).filter(condition), 0)),
        ).label(name)
        for name, condition in conditions.items()
    ]


async def summarize_queue(session: AsyncSession) -> WithdrawalQueueSummary:
    totals = aggregate_totals(
        pending=Withdrawal.status == WithdrawalStatus.PENDING,
        unbatched=IS_UNBATCHED,
        awaiting_bank=IS_AWAITING_BANK,
    )
    row = (await session.execute(select(*totals).where(Withdrawal.status.in_(OPEN_STATUSES)))).one()
    return WithdrawalQueueSummary.model_validate(row)


def select_staff_withdrawals() -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_staff_withdrawal` that follow `settings`."""
    other = aliased(Withdrawal)
    is_prize_of_student = and_(WalletTransaction.user_id == Withdrawal.user_id, IS_PRIZE)
    return select(
        Withdrawal,
        select(sum_amounts()).where(is_prize_of_student).scalar_subquery(),
        select(func.count()).select_from(WalletTransaction).where(is_prize_of_student).scalar_subquery(),
        exists().where(
            other.destination_fingerprint == Withdrawal.destination_fingerprint,
            other.user_id != Withdrawal.user_id,
        ),
    ).options(joinedload(Withdrawal.user, innerjoin=True))


def build_staff_withdrawal(
    settings: Settings,
    withdrawal: Withdrawal,
    total_won_inr: int,
    prize_count: int,
    is_destination_shared: bool,
) -> StaffWithdrawal:
    return StaffWithdrawal(
        **build_withdrawal_response(settings, withdrawal, is_masked=False).model_dump(),
        student=withdrawal.user,
        batch_id=withdrawal.batch_id,
        reissued_by_id=withdrawal.reissued_by_id,
        total_won_inr=total_won_inr,
        prize_count=prize_count,
        is_destination_shared=is_destination_shared,
    )


async def fetch_withdrawal_detail(
    session: AsyncSession, settings: Settings, withdrawal_id: UUID
) -> StaffWithdrawalDetail:
    row = (await session.execute(select_staff_withdrawals().where(Withdrawal.id == withdrawal_id))).first()
    if row is None:
        raise NotFoundError("withdrawal", withdrawal_id)
    withdrawal: Withdrawal = row[0]
    sharing_ids = select(Withdrawal.user_id).filter_by(
        destination_fingerprint=withdrawal.destination_fingerprint
    )
    sharing_students = await session.scalars(
        select(User)
        .where(User.id.in_(sharing_ids), User.id != withdrawal.user_id)
        .order_by(User.created_at)
        .limit(MAX_SHARING_STUDENT_COUNT)
    )
    balance_inr = await get_balance(session, withdrawal.user_id)
    return StaffWithdrawalDetail(
        **build_staff_withdrawal(settings, *row).model_dump(),
        balance_inr=balance_inr,
        is_reissuable=is_reissuable(withdrawal, withdrawal.user, balance_inr),
        students_sharing_destination=list(sharing_students),
    )


async def review_in_bulk(
    session: AsyncSession, withdrawal_ids: Sequence[UUID], review: Callable[[Withdrawal], Awaitable[None]]
) -> BulkReviewOutcome:
    """Apply `review` to each withdrawal. One that it refuses is skipped, and the others proceed."""
    withdrawals = await lock_withdrawals(session, Withdrawal.id.in_(withdrawal_ids))
    missing_ids = set(withdrawal_ids) - {withdrawal.id for withdrawal in withdrawals}
    outcome = BulkReviewOutcome(
        reviewed_ids=[], skipped=[SkippedWithdrawal(id=id, code=NotFoundError.code) for id in missing_ids]
    )
    for withdrawal in withdrawals:
        try:
            await review(withdrawal)
        except ApiError as error:
            outcome.skipped.append(SkippedWithdrawal(id=withdrawal.id, code=error.code))
        else:
            outcome.reviewed_ids.append(withdrawal.id)
    return outcome
