"""Creates card refunds, sends them to the gateway and records their outcome."""

import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import NotFoundError
from kasauti.core.runtime import Runtime
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from kasauti.payments.errors import RefundNotFailedError
from kasauti.payments.gateway import GatewayRefund, GatewayRefundStatus, PaymentGateway, call_gateway
from kasauti.payments.models import Payment, Refund, RefundReason, RefundStatus
from kasauti.payments.polling import claim_due_rows


def queue_refund(session: AsyncSession, payment: Payment, reason: RefundReason, now: datetime) -> Refund:
    refund = Refund(
        payment_id=payment.id,
        amount_inr=payment.amount_inr,
        reason=reason,
        status=RefundStatus.PENDING,
        created_at=now,
        next_check_at=now,
    )
    session.add(refund)
    return refund


async def has_unfinished_refund(session: AsyncSession, user_id: UUID) -> bool:
    is_unfinished = Refund.status.in_([RefundStatus.PENDING, RefundStatus.FAILED])
    condition = exists().where(Refund.payment_id == Payment.id, Payment.user_id == user_id, is_unfinished)
    return bool(await session.scalar(select(condition)))


async def notify_refunded_students(
    session: AsyncSession, is_refunded: ColumnElement[bool], now: datetime
) -> None:
    recipients = select(
        Payment.user_id,
        Payment.exam_paper_id.label("test_id"),
        Payment.title.label("test_title"),
        Payment.title_hi.label("test_title_hi"),
        Payment.amount_inr,
        Payment.method,
    ).where(is_refunded)
    await notify_users(session, recipients, NotificationKind.PAYMENT_REFUNDED, now)


async def retry_refund(session: AsyncSession, refund_id: UUID, now: datetime) -> Refund:
    """Replace a failed refund, because the gateway answers its idempotency key with the same failure."""
    failed_refund = await session.get(Refund, refund_id, with_for_update=True)
    if failed_refund is None:
        raise NotFoundError("refund", refund_id)
    if failed_refund.status != RefundStatus.FAILED:
        raise RefundNotFailedError(
            f"refund id={refund_id} has status={failed_refund.status}, expected failed"
        )
    failed_refund.status = RefundStatus.RETRIED
    await session.flush()
    payment = await session.get_one(Payment, failed_refund.payment_id)
    return queue_refund(session, payment, failed_refund.reason, now)


async def request_refund(gateway: PaymentGateway, refund: Refund) -> GatewayRefund:
    """Look the refund up first: a processor may forget an idempotency key before the refund settles."""
    return await gateway.get_refund(refund.id) or await gateway.refund(refund.payment_id, refund_id=refund.id)


async def record_refund_outcome(
    session: AsyncSession, refund_id: UUID, outcome: GatewayRefund, now: datetime
) -> None:
    refund = await session.get_one(Refund, refund_id, with_for_update=True)
    if refund.status != RefundStatus.PENDING:
        return
    refund.gateway_reference = outcome.reference
    if outcome.status == GatewayRefundStatus.PENDING:
        return
    refund.status = RefundStatus(outcome.status)
    refund.failure_reason = outcome.failure_reason
    refund.settled_at = now
    refund.next_check_at = None
    if refund.status == RefundStatus.SUCCEEDED:
        await notify_refunded_students(session, Payment.id == refund.payment_id, now)


async def send_due_refunds(gateway: PaymentGateway, runtime: Runtime) -> int:
    refunds = await claim_due_rows(runtime, Refund)
    outcomes = await asyncio.gather(
        *(call_gateway(request_refund(gateway, refund), refund.id) for refund in refunds)
    )
    for refund, outcome in zip(refunds, outcomes, strict=True):
        if outcome:
            async with runtime.session_factory.begin() as session:
                await record_refund_outcome(session, refund.id, outcome, runtime.clock.now())
    return len(refunds)
