"""The checkout page of the fake card processor, and its test cards."""

from html import escape
from pathlib import Path
from string import Template
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from dev.card_processor import FakeCardProcessor
from kasauti.core.dependencies import AppRuntime
from kasauti.core.errors import NotFoundError
from kasauti.core.schemas import ApiModel
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import Payment
from kasauti.registrations.settlement import reconcile_payment

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))

router = APIRouter(prefix="/dev", tags=["dev"])


class OutcomeRequest(ApiModel):
    outcome: Literal["approve", "decline"]


class OutcomeResponse(ApiModel):
    status: ChargeStatus


async def get_processor_of_payment(payment_id: UUID, request: Request) -> FakeCardProcessor:
    processor: FakeCardProcessor = request.app.state.services.payment_gateway
    if payment_id not in processor.orders:
        raise NotFoundError("charge", payment_id)
    return processor


Processor = Annotated[FakeCardProcessor, Depends(get_processor_of_payment)]


@router.get("/checkout/{payment_id}")
async def render_checkout_page(payment_id: UUID, processor: Processor) -> HTMLResponse:
    order = processor.orders[payment_id]
    page = PAGE_TEMPLATE.substitute(
        payment_id=payment_id,
        status=processor.charges[payment_id].status,
        amount=f"₹{order.amount_inr:,}",
        description=escape(order.description),
        return_url=escape(order.return_url),
    )
    return HTMLResponse(page)


@router.post("/payments/{payment_id}/outcome")
async def set_charge_outcome(
    payment_id: UUID, body: OutcomeRequest, processor: Processor, runtime: AppRuntime
) -> OutcomeResponse:
    if body.outcome == "approve":
        processor.approve_charge(payment_id, runtime.clock.now())
    else:
        processor.decline_charge(payment_id)
    async with runtime.session_factory() as session:
        payment = await session.get_one(Payment, payment_id)
    await reconcile_payment(processor, runtime, payment)
    return OutcomeResponse(status=processor.charges[payment_id].status)


@router.post("/payments/{payment_id}/refund-failure", status_code=204)
async def fail_next_refund(payment_id: UUID, processor: Processor) -> None:
    processor.refund_failure_payment_ids.add(payment_id)
