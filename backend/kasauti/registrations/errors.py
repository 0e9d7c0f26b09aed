from kasauti.core.errors import ApiError


class RegistrationClosedError(ApiError):
    code = "registration_closed"


class PaymentMethodRequiredError(ApiError):
    code = "payment_method_required"
    status_code = 422


class FeeChangedError(ApiError):
    code = "fee_changed"


class AccountClosingError(ApiError):
    code = "account_closing"
