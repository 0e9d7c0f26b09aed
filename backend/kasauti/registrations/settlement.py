"""Applies what the gateway reports. A successful charge either registers the student or is refunded."""

import asyncio
from collections.abc import Awaitable
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.runtime import Runtime
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper_shared
from kasauti.payments.gateway import Charge, ChargeStatus, PaymentGateway, call_gateway
from kasauti.payments.models import Payment, RefundReason
from kasauti.payments.polling import claim_due_rows
from kasauti.payments.refunds import queue_refund
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.registrations.service import confirm_registration, lock_registration

# A bank can authorise a charge that the processor has already reported as declined or cancelled.
LATE_AUTHORIZATION_WINDOW = timedelta(days=5)
# A charge that succeeded before the start still registers if its report arrives this soon after the start.
# Any later, the student would lose a noticeable part of the test, and is refunded.
REPORT_GRACE_PERIOD = timedelta(minutes=1)
# The app's deep link, which also reopens the test when the app was killed during checkout.
RETURN_URL_TEMPLATE = "kasauti://tests/{paper_id}"


def find_refund_reason(
    user: User, paper: ExamPaper, registration: Registration, is_in_time: bool
) -> RefundReason | None:
    if paper.stored_state == ExamPaperState.CANCELLED:
        return RefundReason.TEST_CANCELLED
    if registration.status == RegistrationStatus.REGISTERED:
        return RefundReason.DUPLICATE_PAYMENT
    if user.is_deleted or not is_in_time:
        return RefundReason.LATE_PAYMENT
    return None


def apply_unsuccessful_charge(payment: Payment, charge: Charge, now: datetime) -> None:
    if payment.status == ChargeStatus.PENDING:
        payment.status = charge.status
        if charge.status == ChargeStatus.PENDING:
            payment.checkout_url = charge.checkout_url or payment.checkout_url
        else:
            payment.checkout_url = None
            payment.settled_at = now
    if payment.status != ChargeStatus.PENDING and now >= payment.created_at + LATE_AUTHORIZATION_WINDOW:
        payment.next_check_at = None
    elif payment.next_check_at and now < payment.expires_at:
        payment.next_check_at = min(payment.next_check_at, payment.expires_at)


async def record_charge(session: AsyncSession, payment: Payment, charge: Charge, now: datetime) -> None:
    """Idempotent, and safe for reports that arrive out of order. `payment` may be a stale copy."""
    user = await session.get_one(User, payment.user_id, with_for_update={"key_share": True})
    paper = await lock_paper_shared(session, payment.exam_paper_id)
    registration = await lock_registration(session, user.id, paper.id)
    if registration is None:
        raise LookupError(f"payment id={payment.id} has no registration")
    payment = await session.get_one(Payment, payment.id, with_for_update=True, populate_existing=True)
    if payment.status == ChargeStatus.SUCCEEDED:
        return
    payment.gateway_reference = charge.reference or payment.gateway_reference
    if charge.status != ChargeStatus.SUCCEEDED:
        apply_unsuccessful_charge(payment, charge, now)
        return

    payment.status = ChargeStatus.SUCCEEDED
    payment.settled_at = charge.succeeded_at or now
    payment.checkout_url = None
    payment.next_check_at = None
    # Rescheduling can move `start_at` before `expires_at`.
    is_paid_in_time = payment.settled_at < min(payment.expires_at, paper.start_at)
    is_reported_in_time = now < min(paper.start_at + REPORT_GRACE_PERIOD, paper.end_at)
    refund_reason = find_refund_reason(user, paper, registration, is_paid_in_time and is_reported_in_time)
    if refund_reason is None:
        await confirm_registration(session, registration, payment, now)
        return
    queue_refund(session, payment, refund_reason, now)
    if registration.payment_id == payment.id:
        registration.status = RegistrationStatus.REFUNDED
        registration.expires_at = None


async def settle_payment(runtime: Runtime, payment: Payment, request: Awaitable[Charge | None]) -> None:
    """The caller holds no transaction: `request` can take as long as the gateway's timeout."""
    if charge := await call_gateway(request, payment.id):
        async with runtime.session_factory.begin() as session:
            await record_charge(session, payment, charge, runtime.clock.now())


async def open_checkout(gateway: PaymentGateway, runtime: Runtime, payment: Payment) -> None:
    request = gateway.charge(
        payment.user_id,
        payment.amount_inr,
        payment_id=payment.id,
        description=payment.title,
        return_url=RETURN_URL_TEMPLATE.format(paper_id=payment.exam_paper_id),
    )
    await settle_payment(runtime, payment, request)


async def query_charge(gateway: PaymentGateway, payment: Payment, now: datetime) -> Charge | None:
    if payment.status != ChargeStatus.PENDING:
        return await gateway.get_charge(payment.id) or Charge(ChargeStatus.CANCELLED)
    if now >= payment.expires_at:
        return await gateway.cancel_charge(payment.id)
    return await gateway.get_charge(payment.id)


async def reconcile_payment(gateway: PaymentGateway, runtime: Runtime, payment: Payment) -> None:
    await settle_payment(runtime, payment, query_charge(gateway, payment, runtime.clock.now()))


async def reconcile_due_payments(gateway: PaymentGateway, runtime: Runtime) -> int:
    payments = await claim_due_rows(runtime, Payment)
    # Every payment of the batch is settled before one failure is raised.
    results = await asyncio.gather(
        *(reconcile_payment(gateway, runtime, payment) for payment in payments), return_exceptions=True
    )
    if errors := [result for result in results if isinstance(result, Exception)]:
        raise ExceptionGroup(f"{len(errors)} of {len(payments)} payments were not recorded", errors)
    return len(payments)
