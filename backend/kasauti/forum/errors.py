from kasauti.core.errors import ApiError


class AskerRequiredError(ApiError):
    code = "asker_required"
    status_code = 403


class QuestionAnsweredError(ApiError):
    code = "question_already_answered"
