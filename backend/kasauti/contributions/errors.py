from kasauti.core.errors import ApiError


class OwnContributionError(ApiError):
    code = "own_contribution"
