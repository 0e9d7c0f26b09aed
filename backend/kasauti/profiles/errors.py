from kasauti.core.errors import ApiError


class AccountDeletionBlockedError(ApiError):
    code = "account_deletion_blocked"


class BalanceNotFinalError(ApiError):
    code = "balance_not_final"
