"""An in-memory card processor that implements PaymentGateway."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from kasauti.payments.gateway import Charge, ChargeStatus, GatewayRefund, GatewayRefundStatus


@dataclass(frozen=True)
class Order:
    amount_inr: int
    description: str
    return_url: str


class FakeCardProcessor:
    def __init__(self, api_url: str) -> None:
        self.api_url = api_url
        self.orders: dict[UUID, Order] = {}
        self.charges: dict[UUID, Charge] = {}
        self.refunds: dict[UUID, GatewayRefund] = {}
        self.refunded_payment_ids: set[UUID] = set()
        # The next refund of each of these payments fails.
        self.refund_failure_payment_ids: set[UUID] = set()

    def approve_charge(self, payment_id: UUID, now: datetime) -> None:
        """Also approves a cancelled or declined charge, as a bank's late authorisation does."""
        charge = self.charges[payment_id]
        if charge.status != ChargeStatus.SUCCEEDED:
            self.charges[payment_id] = Charge(ChargeStatus.SUCCEEDED, charge.reference, succeeded_at=now)

    def decline_charge(self, payment_id: UUID) -> None:
        self.close_pending_charge(payment_id, ChargeStatus.DECLINED)

    def close_pending_charge(self, payment_id: UUID, status: ChargeStatus) -> Charge:
        charge = self.charges[payment_id]
        if charge.status == ChargeStatus.PENDING:
            self.charges[payment_id] = replace(charge, status=status, checkout_url=None)
        return self.charges[payment_id]

    def find_refund_failure(self, payment_id: UUID) -> str | None:
        """An unknown `payment_id` is refundable: it is seed data, or precedes a restart."""
        if payment_id in self.refund_failure_payment_ids:
            return "The merchant balance is too low"
        if payment_id in self.refunded_payment_ids:
            return "The charge is already refunded"
        if payment_id in self.charges and self.charges[payment_id].status != ChargeStatus.SUCCEEDED:
            return "The charge did not succeed"
        return None

    async def charge(
        self, user_id: UUID, amount_inr: int, *, payment_id: UUID, description: str, return_url: str
    ) -> Charge:
        self.orders.setdefault(payment_id, Order(amount_inr, description, return_url))
        checkout_url = f"{self.api_url}/dev/checkout/{payment_id}"
        charge = Charge(ChargeStatus.PENDING, f"ch_{payment_id.hex[-12:]}", checkout_url)
        return self.charges.setdefault(payment_id, charge)

    async def get_charge(self, payment_id: UUID) -> Charge | None:
        return self.charges.get(payment_id)

    async def cancel_charge(self, payment_id: UUID) -> Charge:
        if payment_id not in self.charges:
            return Charge(ChargeStatus.CANCELLED)
        return self.close_pending_charge(payment_id, ChargeStatus.CANCELLED)

    async def refund(self, payment_id: UUID, *, refund_id: UUID) -> GatewayRefund:
        if refund_id not in self.refunds:
            failure_reason = self.find_refund_failure(payment_id)
            status = GatewayRefundStatus.FAILED if failure_reason else GatewayRefundStatus.SUCCEEDED
            self.refunds[refund_id] = GatewayRefund(status, f"re_{refund_id.hex[-12:]}", failure_reason)
            self.refund_failure_payment_ids.discard(payment_id)
            if not failure_reason:
                self.refunded_payment_ids.add(payment_id)
        return self.refunds[refund_id]

    async def get_refund(self, refund_id: UUID) -> GatewayRefund | None:
        return self.refunds.get(refund_id)
