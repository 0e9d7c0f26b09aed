from kasauti.core.errors import ApiError


class WithdrawalBelowMinimumError(ApiError):
    code = "withdrawal_below_minimum"
    status_code = 422


class WithdrawalAlreadyPendingError(ApiError):
    code = "withdrawal_already_pending"


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"


class ConfirmationRequiredError(ApiError):
    code = "confirmation_required"
    status_code = 403


class WithdrawalStatusChangedError(ApiError):
    code = "withdrawal_status_changed"


class WithdrawalInBatchError(ApiError):
    code = "withdrawal_in_batch"


class OwnWithdrawalError(ApiError):
    code = "own_withdrawal"
    status_code = 403


class NoApprovedWithdrawalsError(ApiError):
    code = "no_approved_withdrawals"


class PayoutBatchSettledError(ApiError):
    code = "payout_batch_settled"


class InvalidPayoutResultsError(ApiError):
    code = "invalid_payout_results"
    status_code = 422


class WithdrawalNotReissuableError(ApiError):
    code = "withdrawal_not_reissuable"
