from kasauti.core.errors import ApiError


class InvalidCaseStatusError(ApiError):
    code = "invalid_case_status"


class StaffSuspensionError(ApiError):
    code = "staff_not_suspendable"
