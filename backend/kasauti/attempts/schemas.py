import re
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from kasauti.attempts.models import AttemptState
from kasauti.core.schemas import ApiModel

MAX_ANSWER_COUNT = 500
MAX_DURATION_SEC = 86_400
# Leaves a JavaScript client, whose integers end at 2**53, room for the ranges of later devices.
MAX_SEQUENCE_NUMBER = 2**52
MAX_NUMERIC_LENGTH = 32
MAX_ANNOUNCEMENT_COUNT = 50
MAX_ANNOUNCEMENT_LENGTH = 500

NUMERIC_PATTERN = re.compile(r"[+-]?(?P<whole>[0-9]*)\.?(?P<fraction>[0-9]*)")


def normalize_numeric_value(value: str) -> str | None:
    """Return None for input without a digit, such as a lone minus sign: the question is skipped."""
    match = NUMERIC_PATTERN.fullmatch(value)
    if match is None:
        raise ValueError(f"numericValue={value!r} is not a signed decimal")
    return value if match["whole"] or match["fraction"] else None


def format_numeric_value(value: object) -> object:
    return format(value, "f") if isinstance(value, Decimal) else value


DeviceId = Annotated[str, StringConstraints(pattern=r"^[ -~]+$", max_length=128)]
DurationSec = Annotated[int, Field(ge=0, le=MAX_DURATION_SEC)]
NumericInput = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NUMERIC_LENGTH),
    AfterValidator(normalize_numeric_value),
]
AnnouncementText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ANNOUNCEMENT_LENGTH)
]


class AnswerChange(ApiModel):
    choice: Annotated[int, Field(ge=0, le=3, strict=True)] | None = None
    numeric_value: NumericInput | None = None
    marked: bool = False
    time_spent_sec: DurationSec = 0
    sequence_number: int = Field(ge=0, le=MAX_SEQUENCE_NUMBER)


class SavedAnswer(ApiModel):
    choice: int | None
    numeric_value: Annotated[str | None, BeforeValidator(format_numeric_value)]
    marked: bool
    time_spent_sec: int
    sequence_number: int


class AnswerSyncRequest(ApiModel):
    answers: dict[UUID, AnswerChange] = Field(default_factory=dict, max_length=MAX_ANSWER_COUNT)
    device_id: DeviceId | None = None
    announcement_count: int = Field(
        default=0, ge=0, le=MAX_ANNOUNCEMENT_COUNT, description="How many announcements the client has."
    )
    background_count: DurationSec = Field(default=0, description="How often the student left the player.")
    background_sec: DurationSec = Field(default=0, description="The total time spent outside the player.")


class AnnouncementRequest(ApiModel):
    text: AnnouncementText
    text_hi: AnnouncementText | None = None


class AnnouncementResponse(ApiModel):
    number: int
    text: str
    text_hi: str | None
    created_at: datetime


class AnswerSyncResponse(ApiModel):
    state: AttemptState
    now: datetime
    is_active_device: bool = Field(description="False once another device has resumed the attempt.")
    announcements: list[AnnouncementResponse] = Field(description="Those after `announcementCount`.")


class AttemptStartRequest(ApiModel):
    test_id: UUID
    device_id: DeviceId | None = None


class StartedAttempt(ApiModel):
    id: UUID
    state: AttemptState
    device_id: str | None = Field(description="The active device. A start without `deviceId` keeps it.")
    answers: dict[UUID, SavedAnswer]
    decryption_key: str = Field(description="The paper's AES-256-GCM key, in base64.")
    next_sequence_number: int
    background_count: int
    background_sec: int
    end_at: datetime = Field(description="Replaces the client's copy, which may predate a rescheduling.")
    results_at: datetime
    now: datetime


class LiveMonitorResponse(ApiModel):
    now: datetime
    registered_count: int
    started_count: int
    syncing_count: int = Field(description="In progress, and heard from in the last minute.")
    disconnected_count: int = Field(description="In progress, and silent for over a minute.")
    submitted_count: int
    auto_submitted_count: int
    announcements: list[AnnouncementResponse]


class FlaggedAttempt(ApiModel):
    id: UUID
    display_name: str | None
    background_count: int
    background_sec: int
    device_change_count: int
