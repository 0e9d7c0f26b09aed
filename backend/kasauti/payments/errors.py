from kasauti.core.errors import ApiError


class CardPaymentUnavailableError(ApiError):
    code = "card_payment_unavailable"


class RefundNotFailedError(ApiError):
    code = "refund_not_failed"
