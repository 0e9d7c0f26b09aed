"""Inserts confirmed registrations in bulk, for seed data, benchmarks and tests."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.models import ExamPaper
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment, PaymentMethod
from kasauti.registrations.counters import add_to_registered_count
from kasauti.registrations.models import Registration, RegistrationStatus


async def insert_registrations(
    session: AsyncSession, paper: ExamPaper, user_ids: Sequence[UUID], paid_at: datetime
) -> None:
    """Register each of `user_ids` with a successful card payment, or with none for a free test."""
    if not user_ids:
        return
    payment_ids = {user_id: uuid4() for user_id in user_ids} if paper.fee_inr else {}
    shared_columns = {"exam_paper_id": paper.id, "created_at": paid_at}
    payment_columns = shared_columns | {
        "title": paper.title,
        "title_hi": paper.title_hi,
        "method": PaymentMethod.CARD,
        "amount_inr": paper.fee_inr,
        "status": ChargeStatus.SUCCEEDED,
        "expires_at": paper.start_at,
        "settled_at": paid_at,
    }
    payments = [
        payment_columns | {"id": id_, "user_id": user_id, "gateway_reference": f"ch_{id_.hex[-12:]}"}
        for user_id, id_ in payment_ids.items()
    ]
    if payments:
        await session.execute(insert(Payment), payments)

    registration_columns = shared_columns | {"status": RegistrationStatus.REGISTERED, "paid_at": paid_at}
    registrations = [
        registration_columns | {"user_id": user_id, "payment_id": payment_ids.get(user_id)}
        for user_id in user_ids
    ]
    await session.execute(insert(Registration), registrations)
    await add_to_registered_count(session, paper.id, len(user_ids))
