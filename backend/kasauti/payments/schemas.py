from datetime import datetime
from uuid import UUID

from pydantic import Field

from kasauti.accounts.schemas import UserSummary
from kasauti.core.schemas import ApiModel
from kasauti.payments.gateway import ChargeStatus
from kasauti.payments.models import PaymentMethod, RefundReason, RefundStatus


class RefundResponse(ApiModel):
    id: UUID
    reason: RefundReason
    status: RefundStatus
    gateway_reference: str | None
    created_at: datetime
    settled_at: datetime | None


class PaymentResponse(ApiModel):
    id: UUID
    test_id: UUID = Field(validation_alias="exam_paper_id")
    title: str
    title_hi: str | None
    method: PaymentMethod
    amount_inr: int
    status: ChargeStatus
    gateway_reference: str | None
    created_at: datetime
    settled_at: datetime | None
    refund: RefundResponse | None


class StaffRefundResponse(RefundResponse):
    failure_reason: str | None


class PayerResponse(UserSummary):
    email: str | None
    phone: str | None


class StaffPaymentResponse(PaymentResponse):
    user: PayerResponse
    refund: StaffRefundResponse | None


class PaymentBacklog(ApiModel):
    """What still waits for the gateway or for a finance reviewer."""

    is_gateway_configured: bool
    pending_payment_count: int
    pending_refund_count: int
    pending_refund_inr: int
    failed_refund_count: int
    failed_refund_inr: int
