from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import contains_eager, joinedload

from kasauti.accounts.addresses import EmailAddress, PhoneNumber, is_email_address
from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.accounts.models import User
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.payments.dependencies import AppPaymentGateway
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment, PaymentMethod, Refund, RefundStatus
from kasauti.payments.refunds import retry_refund
from kasauti.payments.schemas import PaymentBacklog, StaffPaymentResponse, StaffRefundResponse

SearchText = Annotated[
    str,
    Query(max_length=254, description="A payment id, processor reference, e-mail address or phone number."),
]

EMAIL_ADDRESS_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
PHONE_NUMBER_ADAPTER: TypeAdapter[str] = TypeAdapter(PhoneNumber)

router = APIRouter(tags=["staff: payments"])


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    """Match exactly, so that every kind of search uses an index."""
    with suppress(ValueError):
        return (Payment.id == UUID(search_text)) | (Payment.gateway_reference == search_text)
    is_email = is_email_address(search_text)
    column, adapter = (User.email, EMAIL_ADDRESS_ADAPTER) if is_email else (User.phone, PHONE_NUMBER_ADAPTER)
    with suppress(ValidationError):
        user_id = select(User.id).where(column == adapter.validate_python(search_text)).correlate(None)
        return (Payment.user_id == user_id.scalar_subquery()) | (Payment.gateway_reference == search_text)
    return Payment.gateway_reference == search_text


@router.get("/payments")
async def list_payments(
    _reviewer: FinanceReviewer,
    session: DatabaseSession,
    page_request: Pagination,
    status: ChargeStatus | None = None,
    method: PaymentMethod | None = None,
    search: SearchText = "",
) -> Page[StaffPaymentResponse]:
    statement = select(Payment).options(joinedload(Payment.refund), joinedload(Payment.user, innerjoin=True))
    if status:
        statement = statement.where(Payment.status == status)
    if method:
        statement = statement.where(Payment.method == method)
    if search_text := search.strip():
        statement = statement.where(build_search_condition(search_text))
    payments, next_cursor = await fetch_page(
        session, statement, page_request, [Payment.created_at, Payment.id]
    )
    return Page(items=list(map(StaffPaymentResponse.model_validate, payments)), next_cursor=next_cursor)


@router.get("/refunds")
async def list_refunded_payments(
    _reviewer: FinanceReviewer,
    session: DatabaseSession,
    page_request: Pagination,
    status: RefundStatus | None = None,
    search: SearchText = "",
) -> Page[StaffPaymentResponse]:
    """List the payments that have a refund, newest refund first."""
    statement = (
        select(Payment)
        .join(Payment.refund)
        .options(contains_eager(Payment.refund), joinedload(Payment.user, innerjoin=True))
    )
    if status:
        statement = statement.where(Refund.status == status)
    if search_text := search.strip():
        statement = statement.where(build_search_condition(search_text))
    payments, next_cursor = await fetch_page(session, statement, page_request, [Refund.created_at, Refund.id])
    return Page(items=list(map(StaffPaymentResponse.model_validate, payments)), next_cursor=next_cursor)


@router.get("/payment-backlog")
async def get_payment_backlog(
    _reviewer: FinanceReviewer, session: DatabaseSession, gateway: AppPaymentGateway
) -> PaymentBacklog:
    async def sum_refunds(status: RefundStatus) -> tuple[int, int]:
        totals = select(func.count(), func.coalesce(func.sum(Refund.amount_inr), 0))
        refund_count, amount_inr = (await session.execute(totals.where(Refund.status == status))).one()
        return refund_count, amount_inr

    pending_refund_count, pending_refund_inr = await sum_refunds(RefundStatus.PENDING)
    failed_refund_count, failed_refund_inr = await sum_refunds(RefundStatus.FAILED)
    pending_payments = await session.scalars(
        select(func.count()).where(Payment.status == ChargeStatus.PENDING)
    )
    return PaymentBacklog(
        is_gateway_configured=gateway is not None,
        pending_payment_count=pending_payments.one(),
        pending_refund_count=pending_refund_count,
        pending_refund_inr=pending_refund_inr,
        failed_refund_count=failed_refund_count,
        failed_refund_inr=failed_refund_inr,
    )


@router.get("/refunds/failed-count")
async def count_failed_refunds(_reviewer: FinanceReviewer, session: DatabaseSession) -> CountResponse:
    counts = await session.scalars(select(func.count()).where(Refund.status == RefundStatus.FAILED))
    return CountResponse(count=counts.one())


@router.post("/refunds/{refund_id}/retry")
async def retry_failed_refund(
    refund_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> StaffRefundResponse:
    refund = await retry_refund(session, refund_id, now)
    await session.flush()
    add_audit_details(session, payment_id=refund.payment_id)
    return StaffRefundResponse.model_validate(refund)
