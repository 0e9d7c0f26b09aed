"""Compares the ledger, record by record, with the results, payments and withdrawals that it should mirror."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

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

# Selects (reference id, user id, amount), with one row per reference and user.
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


def sum_by_user(user_id: InstrumentedAttribute[UUID], amount_inr: InstrumentedAttribute[int]) -> Amounts:
    return select(user_id.label("reference_id"), user_id, func.sum(amount_inr)).group_by(user_id)


def sum_by_reference(*sources: Amounts) -> Amounts:
    reference_id, user_id, amount_inr = union_all(*sources).subquery().c
    return select(reference_id, user_id, func.sum(amount_inr)).group_by(reference_id, user_id)


BALANCES = select(Wallet.user_id.label("reference_id"), Wallet.user_id, Wallet.balance_inr)
ENTRIES_BY_WALLET = sum_by_user(WalletTransaction.user_id, WalletTransaction.amount_inr)
WINNINGS = sum_by_user(YearlyWinnings.user_id, YearlyWinnings.prizes_inr)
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
REVERSALS = sum_by_reference(
    WITHDRAWALS.where(Withdrawal.status.in_(REVERSED_STATUSES)), REFUNDS.where(IS_WALLET_PAYMENT)
)
DELETED_ACCOUNTS = select(User.id.label("reference_id"), User.id, literal(0)).where(
    User.deleted_at.is_not(None)
)

# The expected amounts and the actual ones.
CHECK_SOURCES: dict[CheckName, tuple[Amounts, Amounts]] = {
    CheckName.BALANCES: (ENTRIES_BY_WALLET, BALANCES),
    CheckName.PRIZES: (PUBLISHED_PRIZES, select_entries(TransactionType.PRIZE)),
    CheckName.WINNINGS: (ENTRIES_BY_WALLET.where(IS_PRIZE), WINNINGS),
    CheckName.WALLET_FEES: (PAYMENTS.where(IS_WALLET_PAYMENT), select_entries(TransactionType.FEE)),
    CheckName.WITHDRAWALS: (WITHDRAWALS, select_entries(TransactionType.WITHDRAWAL)),
    CheckName.REVERSALS: (REVERSALS, select_entries(TransactionType.REVERSAL)),
    CheckName.PAYMENTS: (sum_by_reference(REGISTRATION_FEES, REFUNDS), PAYMENTS),
    CheckName.DELETED_ACCOUNTS: (DELETED_ACCOUNTS, BALANCES.join(User).where(User.deleted_at.is_not(None))),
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


def pair_records(expected_source: Amounts, actual_source: Amounts) -> Subquery:
    """Return the fields of `ReconciliationMismatch` for every record. A missing side counts as 0."""
    expected, actual = expected_source.subquery(), actual_source.subquery()
    expected_reference_id, expected_user_id, expected_inr = expected.c
    actual_reference_id, actual_user_id, actual_inr = actual.c
    is_same_record = (expected_reference_id == actual_reference_id) & (expected_user_id == actual_user_id)
    return (
        select(
            func.coalesce(expected_reference_id, actual_reference_id).label("reference_id"),
            func.coalesce(expected_user_id, actual_user_id).label("user_id"),
            func.coalesce(expected_inr, 0).label("expected_inr"),
            func.coalesce(actual_inr, 0).label("actual_inr"),
        )
        .join_from(expected, actual, is_same_record, full=True)
        .subquery()
    )


async def run_check(session: AsyncSession, name: CheckName) -> ReconciliationCheck:
    """Compare per reference and user, so that two errors cannot cancel out in the totals."""
    records = pair_records(*CHECK_SOURCES[name])
    is_mismatch = records.c.expected_inr != records.c.actual_inr
    totals = select(
        sum_column(records.c.expected_inr), sum_column(records.c.actual_inr), func.count().filter(is_mismatch)
    )
    expected_inr, actual_inr, mismatch_count = (await session.execute(totals)).one()
    listed = select(records).where(is_mismatch).limit(MAX_LISTED_MISMATCH_COUNT)
    return ReconciliationCheck(
        name=name,
        expected_inr=expected_inr,
        actual_inr=actual_inr,
        mismatch_count=mismatch_count,
        mismatches=list(await session.execute(listed)) if mismatch_count else [],
    )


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
