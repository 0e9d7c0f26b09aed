from kasauti.core.errors import ApiError


class OnboardingRequiredError(ApiError):
    code = "onboarding_required"


class OwnContributionError(ApiError):
    code = "own_contribution"
