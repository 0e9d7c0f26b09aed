from kasauti.core.errors import ApiError


class SelfConnectionError(ApiError):
    code = "self_connection"
    status_code = 422


class StaffConnectionError(ApiError):
    code = "staff_connection"
    status_code = 403
