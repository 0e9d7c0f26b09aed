from kasauti.core.errors import ApiError


class RegistrationRequiredError(ApiError):
    code = "registration_required"
    status_code = 403


class WaitingRoomClosedError(ApiError):
    code = "waiting_room_not_open"


class PaperNotStartedError(ApiError):
    code = "test_not_started"


class PaperEndedError(ApiError):
    code = "test_ended"


class PaperCancelledError(ApiError):
    code = "test_cancelled"


class AttemptSubmittedError(ApiError):
    code = "attempt_submitted"


class AnswerWindowClosedError(ApiError):
    code = "answer_window_closed"


class UnknownQuestionError(ApiError):
    code = "unknown_question"
    status_code = 422


class TooManyAnnouncementsError(ApiError):
    code = "too_many_announcements"
