from dev.card_processor import FakeCardProcessor


class FakePaymentGateway(FakeCardProcessor):
    """Approves (`approve_charge`), declines (`decline_charge`) or hangs (`is_hanging`) on command.

    A hanging `charge` or `refund` takes effect and then times out, as when the response is lost.
    """

    def __init__(self):
        super().__init__("https://processor.example")
        self.is_hanging = False

    def deliver_response(self, response):
        if self.is_hanging:
            raise TimeoutError
        return response

    async def charge(self, *arguments, **options):
        return self.deliver_response(await super().charge(*arguments, **options))

    async def get_charge(self, payment_id):
        return self.deliver_response(await super().get_charge(payment_id))

    async def cancel_charge(self, payment_id):
        if self.is_hanging:
            raise TimeoutError
        return await super().cancel_charge(payment_id)

    async def refund(self, payment_id, *, refund_id):
        response = await super().refund(payment_id, refund_id=refund_id)
        return self.deliver_response(response)

    async def get_refund(self, refund_id):
        return self.deliver_response(await super().get_refund(refund_id))
