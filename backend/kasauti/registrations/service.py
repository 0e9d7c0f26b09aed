"""Registers a student for a paper.

Every change holds the student's row lock and a shared lock on the paper, so it is serialised with the
student's other payments and with the paper's cancellation.
"""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.accounts.users import lock_active_user
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper_for_registration
from kasauti.payments.errors import CardPaymentUnavailableError
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment, PaymentMethod
from kasauti.payments.polling import calculate_next_check_time
from kasauti.registrations.counters import add_to_registered_count
from kasauti.registrations.errors import (
    AccountClosingError,
    FeeChangedError,
    PaymentMethodRequiredError,
    RegistrationClosedError,
)
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.registrations.schemas import RegistrationRequest
from kasauti.wallet.ledger import post_transaction
from kasauti.wallet.models import TransactionType
from kasauti.withdrawals.service import has_closing_withdrawal

PAYMENT_TIMEOUT = timedelta(minutes=15)

LOAD_PAYMENT = joinedload(Registration.payment).joinedload(Payment.refund)
SELECT_REGISTRATIONS = select(Registration).options(LOAD_PAYMENT).execution_options(populate_existing=True)


async def lock_registration(session: AsyncSession, user_id: UUID, paper_id: UUID) -> Registration | None:
    statement = SELECT_REGISTRATIONS.where(
        Registration.user_id == user_id, Registration.exam_paper_id == paper_id
    )
    return await session.scalar(statement.with_for_update(of=Registration))


async def expire_pending_payments(
    session: AsyncSession, now: datetime, *conditions: ColumnElement[bool]
) -> None:
    """Make the reconciliation job cancel these checkouts, and refund any that succeeds all the same."""
    await session.execute(
        update(Payment)
        .where(Payment.status == ChargeStatus.PENDING, Payment.expires_at > now, *conditions)
        .values(expires_at=now, next_check_at=now)
        .execution_options(synchronize_session=False)
    )


async def confirm_registration(
    session: AsyncSession, registration: Registration, payment: Payment | None, now: datetime
) -> None:
    registration.status = RegistrationStatus.REGISTERED
    registration.payment = payment
    registration.paid_at = now
    registration.expires_at = None
    await expire_pending_payments(
        session,
        now,
        Payment.user_id == registration.user_id,
        Payment.exam_paper_id == registration.exam_paper_id,
    )
    await add_to_registered_count(session, registration.exam_paper_id, 1)


def build_payment(user_id: UUID, paper: ExamPaper, method: PaymentMethod, now: datetime) -> Payment:
    return Payment(
        id=uuid4(),
        user_id=user_id,
        exam_paper_id=paper.id,
        title=paper.title,
        title_hi=paper.title_hi,
        method=method,
        amount_inr=paper.fee_inr,
        created_at=now,
        expires_at=min(now + PAYMENT_TIMEOUT, paper.start_at),
    )


async def pay_from_wallet(session: AsyncSession, user_id: UUID, paper: ExamPaper, now: datetime) -> Payment:
    payment = build_payment(user_id, paper, PaymentMethod.WALLET, now)
    payment.status = ChargeStatus.SUCCEEDED
    payment.settled_at = now
    await post_transaction(
        session, user_id, TransactionType.FEE, -payment.amount_inr, payment.id, now, exam_paper=paper
    )
    return payment


def start_card_payment(registration: Registration, paper: ExamPaper, now: datetime) -> None:
    """Reuse an open checkout, so that a repeated request cannot charge twice."""
    payment = registration.payment
    if payment and payment.status == ChargeStatus.PENDING and now < payment.expires_at:
        return
    payment = build_payment(registration.user_id, paper, PaymentMethod.CARD, now)
    payment.status = ChargeStatus.PENDING
    payment.next_check_at = calculate_next_check_time(now, now)
    registration.payment = payment
    registration.status = RegistrationStatus.PENDING_PAYMENT
    registration.expires_at = payment.expires_at


def check_request(request: RegistrationRequest, paper: ExamPaper, now: datetime) -> None:
    state = paper.get_state(now)
    if state != ExamPaperState.SCHEDULED:
        raise RegistrationClosedError(
            f"test id={paper.id} has state={state}, expected scheduled", state=state
        )
    if request.expected_fee_inr not in (None, paper.fee_inr):
        raise FeeChangedError(
            f"expected_fee_inr={request.expected_fee_inr} differs from fee_inr={paper.fee_inr}",
            fee_inr=paper.fee_inr,
        )
    if paper.fee_inr and request.method is None:
        raise PaymentMethodRequiredError(f"method is required for fee_inr={paper.fee_inr}")


async def register_for_paper(
    session: AsyncSession,
    user_id: UUID,
    request: RegistrationRequest,
    now: datetime,
    *,
    is_card_payment_available: bool,
) -> Registration:
    """Return a confirmed registration, or one with a pending payment to charge after the commit."""
    await lock_active_user(session, user_id)
    paper = await lock_paper_for_registration(session, request.test_id, now)
    registration = await lock_registration(session, user_id, paper.id)
    if registration and registration.status == RegistrationStatus.REGISTERED:
        return registration
    check_request(request, paper, now)
    if await has_closing_withdrawal(session, user_id):
        raise AccountClosingError(f"user id={user_id} has withdrawn the balance to delete the account")

    if registration is None:
        registration = Registration(
            user_id=user_id,
            exam_paper_id=paper.id,
            status=RegistrationStatus.PENDING_PAYMENT,
            payment=None,
            created_at=now,
        )
        session.add(registration)

    if paper.fee_inr == 0:
        await confirm_registration(session, registration, None, now)
    elif request.method == PaymentMethod.WALLET:
        await confirm_registration(
            session, registration, await pay_from_wallet(session, user_id, paper, now), now
        )
    elif is_card_payment_available:
        start_card_payment(registration, paper, now)
    else:
        raise CardPaymentUnavailableError("PAYMENT_GATEWAY is not configured")
    return registration
