from kasauti.core.errors import ApiError


class ResultsNotPublishedError(ApiError):
    code = "results_not_published"


class KeyNotReleasedError(ApiError):
    code = "key_not_released"


class GracePeriodNotOverError(ApiError):
    code = "grace_period_not_over"


class ChallengesClosedError(ApiError):
    code = "challenges_closed"


class DuplicateChallengeError(ApiError):
    code = "duplicate_challenge"


class OpenChallengesError(ApiError):
    code = "open_challenges"


class PayoutChangedError(ApiError):
    code = "payout_changed"


class ChallengeCountChangedError(ApiError):
    code = "challenge_count_changed"


class NoOpenChallengeError(ApiError):
    code = "no_open_challenge"


class KeyTypeMismatchError(ApiError):
    code = "key_type_mismatch"
    status_code = 422


class KeyUnchangedError(ApiError):
    code = "key_unchanged"
