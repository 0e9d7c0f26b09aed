from kasauti.core.errors import ApiError


class InvalidQuestionError(ApiError):
    code = "invalid_question"
    status_code = 422


class StaleRevisionError(ApiError):
    code = "stale_revision"


class SelfReviewError(ApiError):
    code = "self_review"
    status_code = 403


class QuestionInUseError(ApiError):
    code = "question_in_use"


class QuestionOwnerRequiredError(ApiError):
    code = "question_owner_required"
    status_code = 403


class ExportTooLargeError(ApiError):
    code = "export_too_large"
    status_code = 413


class ImportFileTooLargeError(ApiError):
    code = "import_file_too_large"
    status_code = 413


class ImportNotReadyError(ApiError):
    code = "import_not_ready"


class ImportAlreadyCommittedError(ApiError):
    code = "import_already_committed"
