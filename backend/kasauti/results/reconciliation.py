"""Compares the ledger, record by record, with the results, payments and withdrawals that it should mirror."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment, PaymentMethod, Refund, RefundStatus
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.results.models import AttemptResult
from kasauti.wallet.history import IS_PRIZE
from kasauti.wallet.models import TransactionType, Wallet, WalletTransaction, YearlyWinnings
from kasauti.withdrawals.models import OPEN_STATUSES, REVERSED_STATUSES, Withdrawal, WithdrawalStatus

MAX_LISTED_MISMATCH_COUNT = 20

# Selects (reference id, user id, amount).
Amounts = Select[*tuple[Any, ...]]


class CheckName(StrEnum):
    BALANCES = "balances"
    PRIZES = "prizes"
    WINNINGS = "winnings"
    WALLET_FEES = "wallet_fees"
    WITHDRAWALS = "withdrawals"
    REVERSALS = "reversals"
    PAYMENTS = "payments"
    DELETED_ACCOUNTS = "deleted_accounts"


class ReconciliationMismatch(ApiModel):
    reference_id: UUID
    user_id: UUID
    expected_inr: int
    actual_inr: int


class ReconciliationCheck(ApiModel):
    name: CheckName
    expected_inr: int
    actual_inr: int
    mismatch_count: int
    mismatches: list[ReconciliationMismatch]


class ReconciliationTotals(ApiModel):
    card_fees_inr: int
    wallet_fees_inr: int
    refunded_inr: int
    refunds_owed_inr: int
    prizes_inr: int
    paid_out_inr: int
    on_hold_inr: int
    wallet_balances_inr: int


class ReconciliationReport(ApiModel):
    generated_at: datetime
    is_balanced: bool
    totals: ReconciliationTotals
    checks: list[ReconciliationCheck]


def select_entries(type: TransactionType) -> Amounts:
    entry = WalletTransaction
    return select(entry.reference_id, entry.user_id, func.abs(entry.amount_inr)).where(entry.type == type)


BALANCES = select(Wallet.user_id.label("reference_id"), Wallet.user_id, Wallet.balance_inr)
ENTRIES_BY_WALLET = select(
    WalletTransaction.user_id.label("reference_id"), WalletTransaction.user_id, WalletTransaction.amount_inr
)
WINNINGS = select(
    YearlyWinnings.user_id.label("reference_id"), YearlyWinnings.user_id, YearlyWinnings.prizes_inr
)
PUBLISHED_PRIZES = (
    select(AttemptResult.attempt_id, AttemptResult.user_id, AttemptResult.prize_inr)
    .join(ExamPaper, ExamPaper.id == AttemptResult.exam_paper_id)
    .where(ExamPaper.stored_state == ExamPaperState.PUBLISHED, AttemptResult.prize_inr > 0)
)
WITHDRAWALS = select(Withdrawal.id, Withdrawal.user_id, Withdrawal.amount_inr)
PAYMENTS = select(Payment.id, Payment.user_id, Payment.amount_inr).where(
    Payment.status == ChargeStatus.SUCCEEDED
)
REFUNDS = PAYMENTS.join(Payment.refund)
REGISTRATION_FEES = (
    select(func.coalesce(Registration.payment_id, Registration.id), Registration.user_id, ExamPaper.fee_inr)
    .join(ExamPaper, ExamPaper.id == Registration.exam_paper_id)
    .where(
        Registration.status == RegistrationStatus.REGISTERED,
        ExamPaper.stored_state != ExamPaperState.CANCELLED,
    )
)
IS_WALLET_PAYMENT = Payment.method == PaymentMethod.WALLET

# The sources of the expected amounts, and the sources of the actual ones.
CHECK_SOURCES: dict[CheckName, tuple[list[Amounts], list[Amounts]]] = {
    CheckName.BALANCES: ([ENTRIES_BY_WALLET], [BALANCES]),
    CheckName.PRIZES: ([PUBLISHED_PRIZES], [select_entries(TransactionType.PRIZE)]),
    CheckName.WINNINGS: ([ENTRIES_BY_WALLET.where(IS_PRIZE)], [WINNINGS]),
    CheckName.WALLET_FEES: ([PAYMENTS.where(IS_WALLET_PAYMENT)], [select_entries(TransactionType.FEE)]),
    CheckName.WITHDRAWALS: ([WITHDRAWALS], [select_entries(TransactionType.WITHDRAWAL)]),
    CheckName.REVERSALS: (
        [WITHDRAWALS.where(Withdrawal.status.in_(REVERSED_STATUSES)), REFUNDS.where(IS_WALLET_PAYMENT)],
        [select_entries(TransactionType.REVERSAL)],
    ),
    CheckName.PAYMENTS: ([REGISTRATION_FEES, REFUNDS], [PAYMENTS]),
    CheckName.DELETED_ACCOUNTS: ([], [BALANCES.join(User).where(User.deleted_at.is_not(None))]),
}
TOTAL_SOURCES: dict[str, Amounts] = {
    "card_fees_inr": PAYMENTS.where(~IS_WALLET_PAYMENT),
    "wallet_fees_inr": PAYMENTS.where(IS_WALLET_PAYMENT),
    "refunded_inr": REFUNDS.where(Refund.status == RefundStatus.SUCCEEDED),
    "refunds_owed_inr": REFUNDS.where(Refund.status != RefundStatus.SUCCEEDED),
    "prizes_inr": select_entries(TransactionType.PRIZE),
    "paid_out_inr": WITHDRAWALS.where(Withdrawal.status == WithdrawalStatus.PAID),
    "on_hold_inr": WITHDRAWALS.where(Withdrawal.status.in_(OPEN_STATUSES)),
    "wallet_balances_inr": BALANCES,
}


def sum_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.coalesce(func.sum(column), 0)


def label_amounts(source: Amounts, *, is_expected: bool) -> Amounts:
    reference_id, user_id, amount_inr = source.subquery().c
    return select(
        reference_id.label("reference_id"),
        user_id.label("user_id"),
        (amount_inr if is_expected else literal(0)).label("expected_inr"),
        (literal(0) if is_expected else amount_inr).label("actual_inr"),
    )


async def run_check(session: AsyncSession, name: CheckName) -> ReconciliationCheck:
    """Compare per reference and user, so that two errors cannot cancel out in the totals."""
    expected_sources, actual_sources = CHECK_SOURCES[name]
    amounts = union_all(
        *(label_amounts(source, is_expected=True) for source in expected_sources),
        *(label_amounts(source, is_expected=False) for source in actual_sources),
    ).subquery()
    key = (amounts.c.reference_id, amounts.c.user_id)
    sums = [func.sum(amounts.c[column]).label(column) for column in ("expected_inr", "actual_inr")]
    records = select(*key, *sums).group_by(*key).cte()
    is_mismatch = records.c.expected_inr != records.c.actual_inr
    listed = select(records).where(is_mismatch).limit(MAX_LISTED_MISMATCH_COUNT).subquery()
    statement = select(
        sum_column(records.c.expected_inr).label("expected_inr"),
        sum_column(records.c.actual_inr).label("actual_inr"),
        func.count().filter(is_mismatch).label("mismatch_count"),
        select(func.json_agg(listed.table_valued(), type_=JSON)).label("mismatches"),
    )
    row = (await session.execute(statement)).mappings().one()
    return ReconciliationCheck.model_validate({**row, "name": name, "mismatches": row["mismatches"] or []})


async def reconcile_ledger(session: AsyncSession, now: datetime) -> ReconciliationReport:
    """`session` must have no transaction yet: every query has to read the same snapshot."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    totals = [
        select(sum_column(source.subquery().c[2])).label(name) for name, source in TOTAL_SOURCES.items()
    ]
    checks = [await run_check(session, name) for name in CheckName]
    return ReconciliationReport(
        generated_at=now,
        is_balanced=not any(check.mismatch_count for check in checks),
        totals=ReconciliationTotals.model_validate((await session.execute(select(*totals))).one()),
        checks=checks,
    )
