from kasauti.core.errors import ApiError


class PredictionBeforeSubmissionError(ApiError):
    code = "prediction_before_submission"


class PredictionExpiredError(ApiError):
    code = "prediction_expired"
