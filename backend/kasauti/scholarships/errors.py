from kasauti.core.errors import ApiError


class OfferClosedError(ApiError):
    code = "scholarship_closed"


class NotEligibleError(ApiError):
    code = "scholarship_not_eligible"


class NoSeatLeftError(ApiError):
    code = "scholarship_full"


class ApplicationDecidedError(ApiError):
    code = "application_decided"


class OfferTermsFrozenError(ApiError):
    code = "scholarship_terms_frozen"


class SeatsBelowAwardsError(ApiError):
    code = "seats_below_awards"
