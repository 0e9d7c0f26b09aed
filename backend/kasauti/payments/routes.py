from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from kasauti.accounts.dependencies import Student
from kasauti.core.dependencies import DatabaseSession
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.payments.models import Payment
from kasauti.payments.schemas import PaymentResponse

router = APIRouter(prefix="/payments", tags=["payments"])


def select_own_payments(user_id: UUID) -> Select[Payment]:
    return select(Payment).where(Payment.user_id == user_id).options(joinedload(Payment.refund))


@router.get("")
async def list_own_payments(
    student: Student, session: DatabaseSession, page_request: Pagination
) -> Page[PaymentResponse]:
    payments, next_cursor = await fetch_page(
        session, select_own_payments(student.id), page_request, [Payment.created_at, Payment.id]
    )
    return Page(items=list(map(PaymentResponse.model_validate, payments)), next_cursor=next_cursor)


@router.get("/{payment_id}")
async def get_own_payment(payment_id: UUID, student: Student, session: DatabaseSession) -> PaymentResponse:
    payment = await session.scalar(select_own_payments(student.id).where(Payment.id == payment_id))
    if payment is None:
        raise NotFoundError("payment", payment_id)
    return PaymentResponse.model_validate(payment)
