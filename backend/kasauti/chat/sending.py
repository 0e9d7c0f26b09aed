"""Stores and publishes what a user sends. Its statements are built once, because every message runs them."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.errors import AccountSuspendedError
from kasauti.accounts.models import User
from kasauti.chat.attachments import resolve_image_id
from kasauti.chat.errors import NotConnectedError
from kasauti.chat.frames import MessageNewEvent, SendFrame, TypingEvent
from kasauti.chat.models import Chat, ChatMember, ChatMessage
from kasauti.chat.schemas import MessageResponse
from kasauti.connections.conditions import is_connected
from kasauti.core.errors import NotFoundError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.notifications.events import publish_event

MESSAGE_RATE_LIMIT = RateLimit("chat_messages", max_count=120, window=timedelta(minutes=1))

SELECT_RECIPIENT = (
    select(
        ChatMember.other_id,
        Chat.last_message_id,
        User.suspended_at,
        is_connected(ChatMember.user_id, ChatMember.other_id),
    )
    .join(Chat, Chat.id == ChatMember.chat_id)
    .join(User, User.id == ChatMember.user_id)
    .where(ChatMember.user_id == bindparam("sender_id"), ChatMember.chat_id == bindparam("chat_id"))
)
LOCK_CHAT = SELECT_RECIPIENT.with_for_update(of=Chat, key_share=True)
# Textual, because SQLAlchemy recompiles an ON CONFLICT construct on every execution.
APPEND_MESSAGE = text(
    """
    WITH message AS (
        INSERT INTO chat_messages
            (chat_id, previous_id, sender_id, client_id, text, image_id, post_id, created_at)
        VALUES (:chat_id, :previous_id, :sender_id, :client_id, :text, :image_id, :post_id, :created_at)
        ON CONFLICT (sender_id, chat_id, client_id) DO NOTHING
        RETURNING id
    )
    UPDATE chats SET last_message_id = message.id FROM message WHERE chats.id = :chat_id
    RETURNING last_message_id
    """
)


async def authorize_sender(
    session: AsyncSession, sender_id: UUID, chat_id: UUID, statement: Select[*tuple[Any, ...]]
) -> tuple[UUID, int]:
    """Return the recipient's id and the chat's last message id. A block looks like a removed connection."""
    row = (await session.execute(statement, {"sender_id": sender_id, "chat_id": chat_id})).one_or_none()
    if row is None:
        raise NotFoundError("chat", chat_id)
    recipient_id, last_message_id, suspended_at, is_recipient_connected = row
    if suspended_at is not None:
        raise AccountSuspendedError(f"user id={sender_id} is suspended from the community")
    if not is_recipient_connected:
        raise NotConnectedError(f"user id={recipient_id} is not an accepted connection")
    return recipient_id, last_message_id


async def send_message(
    session: AsyncSession, sender_id: UUID, frame: SendFrame, now: datetime
) -> MessageResponse:
    """Store and publish a message. A repeated `client_id` only returns the stored message."""
    await enforce_rate_limit(session, MESSAGE_RATE_LIMIT, sender_id, now)
    recipient_id, last_message_id = await authorize_sender(session, sender_id, frame.chat_id, LOCK_CHAT)
    columns = {
        "chat_id": frame.chat_id,
        "previous_id": last_message_id,
        "sender_id": sender_id,
        "client_id": frame.client_id,
        "text": frame.text or None,
        "image_id": await resolve_image_id(session, sender_id, frame.image_url) if frame.image_url else None,
        "post_id": frame.post_id,
        "created_at": now,
    }
    message_id = await session.scalar(APPEND_MESSAGE, columns)
    if message_id is None:
        stored = select(ChatMessage).filter_by(
            sender_id=sender_id, chat_id=frame.chat_id, client_id=frame.client_id
        )
        return MessageResponse.from_message((await session.scalars(stored)).one())

    response = MessageResponse.from_message(ChatMessage(id=message_id, **columns))
    await publish_event(session, [sender_id, recipient_id], MessageNewEvent(message=response))
    return response


async def send_typing(session: AsyncSession, sender_id: UUID, chat_id: UUID) -> None:
    recipient_id, _ = await authorize_sender(session, sender_id, chat_id, SELECT_RECIPIENT)
    await publish_event(session, [recipient_id], TypingEvent(chat_id=chat_id))
