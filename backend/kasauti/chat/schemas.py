from datetime import datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field
from sqlalchemy import Row

from kasauti.accounts.schemas import UserSummary
from kasauti.chat.models import ChatMessage
from kasauti.core.schemas import ApiModel

MAX_MESSAGE_ID = 2**63 - 1


class MessageResponse(ApiModel):
    id: int
    chat_id: UUID
    previous_id: int
    sender_id: UUID
    client_id: str
    created_at: datetime
    is_hidden: bool
    text: str | None = None
    image_url: str | None = None
    post_id: UUID | None = None

    @classmethod
    def from_message(cls, message: ChatMessage | Row[*tuple[Any, ...]]) -> Self:
        """A hidden message keeps its position and has no content."""
        response = cls(
            id=message.id,
            chat_id=message.chat_id,
            previous_id=message.previous_id,
            sender_id=message.sender_id,
            client_id=message.client_id,
            created_at=message.created_at,
            is_hidden=message.hidden_at is not None,
        )
        if not response.is_hidden:
            response.text = message.text
            response.post_id = message.post_id
            if message.image_id:
                response.image_url = f"/chats/{message.chat_id}/messages/{message.id}/image"
        return response


class ChatRequest(ApiModel):
    user_id: UUID


class ChatResponse(ApiModel):
    id: UUID
    user: UserSummary
    is_connected: bool
    is_online: bool
    last_message: MessageResponse | None
    unread_count: int
    # The other user has read every message up to this id.
    other_last_read_message_id: int


class UnreadMessageCount(ApiModel):
    unread_count: int


class ChatReadRequest(ApiModel):
    message_id: Annotated[int, Field(ge=0, le=MAX_MESSAGE_ID)]
