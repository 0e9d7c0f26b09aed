from kasauti.core.errors import ApiError


class InvalidPaperStateError(ApiError):
    code = "invalid_test_state"


class TermsFrozenError(ApiError):
    code = "test_terms_frozen"


class PaperNotReadyError(ApiError):
    code = "test_not_ready"


class StartTimeInPastError(ApiError):
    code = "start_time_in_past"
    status_code = 422


class PaperAlreadyReleasedError(ApiError):
    code = "paper_already_released"


class TooManyQuestionsError(ApiError):
    code = "too_many_questions"


class ExamMismatchError(ApiError):
    code = "exam_mismatch"


class StaleQuestionOrderError(ApiError):
    code = "stale_question_order"
