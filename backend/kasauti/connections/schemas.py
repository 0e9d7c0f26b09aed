from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from kasauti.accounts.models import TargetExam
from kasauti.accounts.schemas import UserSummary
from kasauti.connections.models import ConnectionStatus
from kasauti.core.schemas import ApiModel
from kasauti.notifications.events import SocketEvent


class ConnectionFilter(StrEnum):
    ACCEPTED = "accepted"
    INCOMING = "incoming"
    OUTGOING = "outgoing"


class ConnectionRequest(ApiModel):
    to_id: UUID


class ConnectionResponse(ApiModel):
    id: UUID
    from_id: UUID
    to_id: UUID
    status: ConnectionStatus
    updated_at: datetime


class ConnectionListItem(ConnectionResponse):
    user: UserSummary
    target_exam: TargetExam | None


class ConnectionCounts(ApiModel):
    accepted: int
    incoming: int
    outgoing: int


class BlockRequest(ApiModel):
    user_id: UUID


class BlockResponse(ApiModel):
    user: UserSummary
    created_at: datetime


class ConnectionChangedEvent(SocketEvent):
    """Tells two users to reload their relation. It does not say how the relation changed."""

    type: Literal["connection.changed"] = "connection.changed"
