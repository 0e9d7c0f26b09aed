"""The only writer of ledger entries, balances and yearly winnings. It runs in the caller's transaction.

A wallet is locked before its entries are read or written, and several wallets in `user_id` order.
"""

from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import CTE, Select, false, func, literal, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.wallet.errors import InsufficientBalanceError
from kasauti.wallet.financial_years import get_financial_year
from kasauti.wallet.models import TransactionType, Wallet, WalletTransaction, YearlyWinnings


class TitledExamPaper(Protocol):
    """The attributes of `ExamPaper`, which belongs to a higher layer, that an entry records."""

    @property
    def id(self) -> UUID: ...
    @property
    def title(self) -> str: ...
    @property
    def title_hi(self) -> str | None: ...


def describe_exam_paper(exam_paper: TitledExamPaper) -> dict[str, Any]:
    return {
        "exam_paper_id": exam_paper.id,
        "description": exam_paper.title,
        "description_hi": exam_paper.title_hi,
    }


async def get_balance(session: AsyncSession, user_id: UUID) -> int:
    return await session.scalar(select(Wallet.balance_inr).where(Wallet.user_id == user_id)) or 0


async def lock_wallets(session: AsyncSession, user_ids: Select[Any]) -> None:
    """Create the missing wallets of `user_ids` and lock all of them."""
    user_id = user_ids.subquery().c[0]
    await session.execute(
        insert(Wallet)
        .from_select(["user_id", "balance_inr"], select(user_id, literal(0)).distinct().order_by(user_id))
        # DO UPDATE locks the existing row even when its WHERE clause is false.
        .on_conflict_do_update(index_elements=[Wallet.user_id], set_={"balance_inr": 0}, where=false())
    )


async def lock_balance(session: AsyncSession, user_id: UUID) -> int:
    """Return the balance, which no other transaction can change until this one ends."""
    await lock_wallets(session, select(literal(user_id)))
    return await get_balance(session, user_id)


def build_winnings_upsert(entries: CTE, now: datetime) -> Insert:
    amount_inr = entries.c.amount_inr
    totals = select(
        entries.c.user_id,
        literal(get_financial_year(now)),
        func.count(),
        func.sum(amount_inr),
        func.max(amount_inr),
    ).group_by(entries.c.user_id)
    winnings = insert(YearlyWinnings).from_select(
        ["user_id", "financial_year", "prize_count", "prizes_inr", "largest_prize_inr"], totals
    )
    added = winnings.excluded
    return winnings.on_conflict_do_update(
        index_elements=[YearlyWinnings.user_id, YearlyWinnings.financial_year],
        set_={
            "prize_count": YearlyWinnings.prize_count + added.prize_count,
            "prizes_inr": YearlyWinnings.prizes_inr + added.prizes_inr,
            "largest_prize_inr": func.greatest(YearlyWinnings.largest_prize_inr, added.largest_prize_inr),
        },
    )


async def post_transaction(
    session: AsyncSession,
    user_id: UUID,
    type: TransactionType,
    amount_inr: int,
    reference_id: UUID,
    now: datetime,
    *,
    exam_paper: TitledExamPaper | None = None,
    description: str | None = None,
) -> bool:
    """Post one entry, and return False if (`type`, `reference_id`) was posted before.

    `amount_inr` is negative for a fee or withdrawal and positive for a prize or reversal. Prizes, fees and
    their reversals pass `exam_paper`. `InsufficientBalanceError` leaves the transaction usable.
    """
    balance_inr = await lock_balance(session, user_id)
    existing = await session.scalar(select(WalletTransaction).filter_by(type=type, reference_id=reference_id))
    if existing:
        if (existing.user_id, existing.amount_inr) != (user_id, amount_inr):
            raise ValueError(
                f"type={type} reference_id={reference_id} was posted with user_id={existing.user_id} "
                f"amount_inr={existing.amount_inr}, not user_id={user_id} amount_inr={amount_inr}"
            )
        return False
    if balance_inr + amount_inr < 0:
        raise InsufficientBalanceError(-amount_inr, balance_inr)

    await session.execute(
        insert(WalletTransaction).values(
            user_id=user_id,
            type=type,
            amount_inr=amount_inr,
            reference_id=reference_id,
            created_at=now,
            **describe_exam_paper(exam_paper) if exam_paper else {"description": description},
        )
    )
    await session.execute(
        update(Wallet).filter_by(user_id=user_id).values(balance_inr=Wallet.balance_inr + amount_inr)
    )
    if type == TransactionType.PRIZE:
        entry = select(literal(user_id).label("user_id"), literal(amount_inr).label("amount_inr")).cte()
        await session.execute(build_winnings_upsert(entry, now))
    return True


async def post_credits(
    session: AsyncSession,
    type: TransactionType,
    credits: Select[*tuple[Any, ...]],
    now: datetime,
    *,
    exam_paper: TitledExamPaper,
) -> int:
    """Post a prize or reversal per row of `credits` in two statements, and return the new entries' count.

    `credits` selects (user id, amount, reference id) and is evaluated twice. Rows with an amount of 0 and
    references that were posted before are skipped.
    """
    user_id, amount_inr, reference_id = credits.subquery().c
    await lock_wallets(session, select(user_id).where(amount_inr != 0))

    constants = {"type": type, "created_at": now, **describe_exam_paper(exam_paper)}
    literals = [literal(value, WalletTransaction.__table__.c[name].type) for name, value in constants.items()]
    entries = (
        insert(WalletTransaction)
        .from_select(
            ["user_id", "amount_inr", "reference_id", *constants],
            select(user_id, amount_inr, reference_id, *literals).where(amount_inr != 0),
        )
        .on_conflict_do_nothing(index_elements=[WalletTransaction.type, WalletTransaction.reference_id])
        .returning(WalletTransaction.user_id, WalletTransaction.amount_inr)
        .cte("entries")
    )
    # An upsert probes the primary key whatever the table statistics say, unlike UPDATE ... FROM.
    totals = insert(Wallet).from_select(
        ["user_id", "balance_inr"],
        select(entries.c.user_id, func.sum(entries.c.amount_inr)).group_by(entries.c.user_id),
    )
    balances = totals.on_conflict_do_update(
        index_elements=[Wallet.user_id],
        set_={"balance_inr": Wallet.balance_inr + totals.excluded.balance_inr},
    ).cte("balances")
    statement = select(func.count()).select_from(entries).add_cte(balances)
    if type == TransactionType.PRIZE:
        statement = statement.add_cte(build_winnings_upsert(entries, now).cte("winnings"))
    return (await session.scalars(statement)).one()


async def reverse_withdrawal_hold(session: AsyncSession, reference_id: UUID, now: datetime) -> bool:
    """Credit back exactly what the withdrawal `reference_id` debited, once."""
    statement = select(WalletTransaction).filter_by(
        type=TransactionType.WITHDRAWAL, reference_id=reference_id
    )
    debit = (await session.scalars(statement)).one()
    return await post_transaction(
        session,
        debit.user_id,
        TransactionType.REVERSAL,
        -debit.amount_inr,
        reference_id,
        now,
        description=debit.description,
    )
