"""The JSON frames of the WebSocket, in both directions. docs/chat.md describes the protocol."""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, TypeAdapter, model_validator

from kasauti.chat.schemas import MessageResponse
from kasauti.core.schemas import ApiModel
from kasauti.notifications.events import SocketEvent
from kasauti.notifications.schemas import NotificationResponse

MAX_MESSAGE_LENGTH = 2_000
ClientId = Annotated[str, StringConstraints(pattern=r"^[!-~]{1,64}$")]
MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH, pattern=r"^[^\x00]*$")
]


class ConnectFrame(ApiModel):
    token: Annotated[str, StringConstraints(max_length=1_000)]


class SendFrame(ApiModel):
    type: Literal["message.send"]
    chat_id: UUID
    client_id: ClientId
    text: MessageText | None = None
    image_url: Annotated[str, StringConstraints(max_length=500)] | None = None
    post_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.image_url or self.post_id):
            raise ValueError("one of text, imageUrl and postId is required")
        return self


class TypingFrame(ApiModel):
    type: Literal["typing"]
    chat_id: UUID


class PingFrame(ApiModel):
    type: Literal["ping"]


class FrameReference(ApiModel):
    """The part of an invalid frame that tells the client which message was refused."""

    client_id: ClientId | None = None


ClientFrame = SendFrame | TypingFrame | PingFrame
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(
    Annotated[ClientFrame, Field(discriminator="type")]
)


class ReadyEvent(SocketEvent):
    type: Literal["ready"] = "ready"
    user_id: UUID


class SyncEvent(SocketEvent):
    """Events may have been lost, so the client must fetch what it missed."""

    type: Literal["sync"] = "sync"


class PongEvent(SocketEvent):
    type: Literal["pong"] = "pong"


class ErrorEvent(SocketEvent):
    type: Literal["error"] = "error"
    client_id: str | None
    code: str
    message: str
    details: dict[str, Any]


class MessageAckEvent(SocketEvent):
    type: Literal["message.ack"] = "message.ack"
    client_id: str
    message: MessageResponse


class MessageNewEvent(SocketEvent):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageUpdatedEvent(SocketEvent):
    type: Literal["message.updated"] = "message.updated"
    message: MessageResponse


class MessageReadEvent(SocketEvent):
    type: Literal["message.read"] = "message.read"
    chat_id: UUID
    user_id: UUID
    message_id: int


class TypingEvent(SocketEvent):
    type: Literal["typing"] = "typing"
    chat_id: UUID


class PresenceEvent(SocketEvent):
    type: Literal["presence"] = "presence"
    user_id: UUID
    is_online: bool


class NotificationNewEvent(SocketEvent):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationResponse
