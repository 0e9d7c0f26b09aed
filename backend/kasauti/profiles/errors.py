from kasauti.core.errors import ApiError


class AccountDeletionBlockedError(ApiError):
    code = "account_deletion_blocked"
