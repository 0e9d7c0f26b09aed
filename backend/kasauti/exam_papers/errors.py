from kasauti.core.errors import ApiError


class InvalidPaperStateError(ApiError):
    code = "invalid_test_state"


class TermsFrozenError(ApiError):
    code = "test_terms_frozen"


class PaperNotReadyError(ApiError):
    code = "test_not_ready"


class ReuseNotAcknowledgedError(ApiError):
    code = "reuse_not_acknowledged"


class StartTimeInPastError(ApiError):
    code = "start_time_in_past"
    status_code = 422


class ResultsTooEarlyError(ApiError):
    code = "results_too_early"
    status_code = 422


class WaitingRoomOpenError(ApiError):
    code = "waiting_room_open"


class NoticeTooShortError(ApiError):
    code = "notice_too_short"
    status_code = 422


class TooManyQuestionsError(ApiError):
    code = "too_many_questions"


class ExamMismatchError(ApiError):
    code = "exam_mismatch"


class StaleQuestionOrderError(ApiError):
    code = "stale_question_order"
