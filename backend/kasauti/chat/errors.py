from kasauti.core.errors import ApiError


class NotConnectedError(ApiError):
    code = "not_connected"
    status_code = 403
