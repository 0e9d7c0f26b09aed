"""Cancels a paper and refunds its registrations in one transaction. A job then sends the card refunds."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Text, delete, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper, require_state
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from kasauti.payments.models import Payment, PaymentMethod, Refund, RefundReason, RefundStatus
from kasauti.payments.refunds import notify_refunded_students
from kasauti.registrations.models import Registration, RegistrationCounter, RegistrationStatus
from kasauti.registrations.service import expire_pending_payments
from kasauti.wallet.ledger import post_credits
from kasauti.wallet.models import TransactionType

CANCELLABLE_STATES = [state for state in ExamPaperState if state != ExamPaperState.PUBLISHED]


async def insert_refunds(
    session: AsyncSession, is_refunded: ColumnElement[bool], now: datetime, **columns: object
) -> None:
    columns |= {"reason": RefundReason.TEST_CANCELLED, "created_at": now}
    values = [literal(value, Refund.__table__.c[name].type) for name, value in columns.items()]
    rows = select(Payment.id, Payment.amount_inr, *values).where(is_refunded)
    await session.execute(
        insert(Refund).from_select(["payment_id", "amount_inr", *columns], rows, include_defaults=False)
    )


async def refund_payments(
    session: AsyncSession, paper: ExamPaper, is_refunded: ColumnElement[bool], now: datetime
) -> None:
    is_card = is_refunded & (Payment.method == PaymentMethod.CARD)
    await insert_refunds(session, is_card, now, status=RefundStatus.PENDING, next_check_at=now)

    is_wallet = is_refunded & (Payment.method == PaymentMethod.WALLET)
    await insert_refunds(session, is_wallet, now, status=RefundStatus.SUCCEEDED, settled_at=now)
    credits = select(Payment.user_id, Payment.amount_inr, Payment.id).where(is_wallet)
    await post_credits(session, TransactionType.REVERSAL, credits, now, exam_paper=paper)
    await notify_refunded_students(session, is_wallet, now)


async def cancel_paper(session: AsyncSession, paper_id: UUID, reason: str, now: datetime) -> ExamPaper:
    """Cancelling again changes nothing."""
    paper = await lock_paper(session, paper_id)
    require_state(paper, now, *CANCELLABLE_STATES)
    if paper.stored_state == ExamPaperState.CANCELLED:
        return paper
    paper.stored_state = ExamPaperState.CANCELLED
    paper.cancellation_reason = reason
    paper.was_cancelled_after_start = now >= paper.start_at

    is_of_paper = Registration.exam_paper_id == paper.id
    is_registered = is_of_paper & (Registration.status == RegistrationStatus.REGISTERED)
    is_pending = is_of_paper & (Registration.status == RegistrationStatus.PENDING_PAYMENT)
    recipients = select(
        Registration.user_id,
        Registration.exam_paper_id.label("test_id"),
        literal(paper.title).label("test_title"),
        literal(paper.title_hi, Text).label("test_title_hi"),
    ).where(is_registered)
    await notify_users(session, recipients, NotificationKind.TEST_CANCELLED, now)
    await refund_payments(
        session, paper, Payment.id.in_(select(Registration.payment_id).where(is_registered)), now
    )

    updates = update(Registration).execution_options(synchronize_session=False)
    await session.execute(updates.where(is_registered).values(status=RegistrationStatus.REFUNDED))
    await session.execute(
        updates.where(is_pending).values(status=RegistrationStatus.EXPIRED, expires_at=None)
    )
    await expire_pending_payments(session, now, Payment.exam_paper_id == paper.id)
    await session.execute(delete(RegistrationCounter).filter_by(exam_paper_id=paper.id))
    return paper


async def sum_cancellation_refunds(session: AsyncSession, paper_id: UUID) -> tuple[int, int]:
    """Return the count and the amount of the refunds that cancelling the paper caused."""
    statement = (
        select(func.count(), func.coalesce(func.sum(Payment.amount_inr), 0))
        .join_from(Payment, Payment.refund)
        .where(Payment.exam_paper_id == paper_id, Refund.reason == RefundReason.TEST_CANCELLED)
    )
    refund_count, refund_inr = (await session.execute(statement)).one()
    return refund_count, refund_inr
