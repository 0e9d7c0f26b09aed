"""Card processors that a real process loads through PAYMENT_GATEWAY."""

import asyncio
import os
from pathlib import Path

from kasauti.payments.gateway import GatewayRefund, GatewayRefundStatus


class HangingGateway:
    async def charge(self, *_arguments, **_options):
        await asyncio.Event().wait()


class JournalGateway:
    """Appends each refund to REFUND_JOURNAL_PATH, which outlives the worker, even for a repeated key."""

    def __init__(self):
        self.journal_path = Path(os.environ["REFUND_JOURNAL_PATH"])

    async def refund(self, payment_id, *, refund_id):
        with self.journal_path.open("a") as journal:
            print(payment_id, refund_id, file=journal)
        return await self.get_refund(refund_id)

    async def get_refund(self, refund_id):
        is_refunded = str(refund_id) in self.journal_path.read_text()
        return GatewayRefund(GatewayRefundStatus.SUCCEEDED, refund_id.hex) if is_refunded else None
