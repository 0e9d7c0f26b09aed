from kasauti.core.errors import ApiError


class UnauthenticatedError(ApiError):
    code = "unauthenticated"
    status_code = 401


class RoleRequiredError(ApiError):
    code = "role_required"
    status_code = 403


class StudentRequiredError(ApiError):
    code = "student_required"
    status_code = 403


class AccountSuspendedError(ApiError):
    code = "account_suspended"
    status_code = 403


class IncorrectCodeError(ApiError):
    code = "incorrect_code"
    status_code = 400


class ExpiredCodeError(ApiError):
    code = "expired_code"
    status_code = 400


class CodeAttemptsExhaustedError(ApiError):
    code = "code_attempts_exhausted"
    status_code = 429


class SmsUnavailableError(ApiError):
    code = "sms_unavailable"


class CodeDeliveryError(ApiError):
    code = "code_delivery_failed"
    status_code = 503


class LastAdminError(ApiError):
    code = "last_admin"


class StudentAccountError(ApiError):
    code = "student_account"
