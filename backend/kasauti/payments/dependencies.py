from typing import Annotated

from fastapi import Depends, Request

from kasauti.payments.gateway import PaymentGateway


async def get_payment_gateway(request: Request) -> PaymentGateway | None:
    gateway: PaymentGateway | None = request.app.state.services.payment_gateway
    return gateway


AppPaymentGateway = Annotated[PaymentGateway | None, Depends(get_payment_gateway)]
