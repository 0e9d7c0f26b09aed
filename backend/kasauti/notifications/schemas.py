from datetime import datetime
from typing import Annotated

from pydantic import Field

from kasauti.accounts.schemas import UserSummary
from kasauti.core.schemas import ApiModel
from kasauti.notifications.kinds import NotificationKind, NotificationParameters

MAX_NOTIFICATION_ID = 2**63 - 1


class NotificationResponse(ApiModel):
    id: int
    kind: NotificationKind
    parameters: NotificationParameters
    actor: UserSummary | None
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ApiModel):
    unread_count: int


class NotificationReadRequest(ApiModel):
    """Marks the inclusive id range, so a notification that the client has not loaded stays unread."""

    first_id: Annotated[int, Field(ge=0, le=MAX_NOTIFICATION_ID)] = 0
    last_id: Annotated[int, Field(ge=0, le=MAX_NOTIFICATION_ID)]
