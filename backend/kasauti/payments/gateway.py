"""The interface to the operator's card processor."""

import asyncio
from collections.abc import Awaitable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol, TypeVar
from uuid import UUID

import structlog

GATEWAY_TIMEOUT_SEC = 10

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class ChargeStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class GatewayRefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class Charge:
    status: ChargeStatus
    # The processor's identifier, shown on the receipt.
    reference: str | None = None
    # Required while `status` is PENDING.
    checkout_url: str | None = None
    # When the processor took the money. Required when `status` is SUCCEEDED.
    succeeded_at: datetime | None = None


@dataclass(frozen=True)
class GatewayRefund:
    status: GatewayRefundStatus
    reference: str | None = None
    failure_reason: str | None = None


class PaymentGateway(Protocol):
    """`payment_id` and `refund_id` are idempotency keys. Any exception means that the outcome is unknown."""

    async def charge(
        self, user_id: UUID, amount_inr: int, *, payment_id: UUID, description: str, return_url: str
    ) -> Charge:
        """Create a checkout that ends at `return_url`, or return the charge that `payment_id` already has."""

    async def get_charge(self, payment_id: UUID) -> Charge | None:
        """Return None when the processor never received `payment_id`."""

    async def cancel_charge(self, payment_id: UUID) -> Charge:
        """Close a pending checkout. A settled charge is returned unchanged, an unknown one as CANCELLED."""

    async def refund(self, payment_id: UUID, *, refund_id: UUID) -> GatewayRefund:
        """Refund the whole charge, or return the refund that `refund_id` already has."""

    async def get_refund(self, refund_id: UUID) -> GatewayRefund | None:
        """Return None when the processor never received `refund_id`."""


async def call_gateway(request: Awaitable[ResultT], row_id: UUID) -> ResultT | None:
    """Return None for an unknown outcome: a timeout or any error of the operator's adapter."""
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_SEC):
            return await request
    except Exception as error:
        logger.warning("gateway_outcome_unknown", row_id=str(row_id), error=repr(error))
        return None
