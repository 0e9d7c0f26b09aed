"""Creates and reads chats, and changes stored messages."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasauti.accounts.models import User
from kasauti.accounts.schemas import UserSummary
from kasauti.chat.errors import NotConnectedError
from kasauti.chat.frames import MessageReadEvent, MessageUpdatedEvent
from kasauti.chat.models import Chat, ChatMember, ChatMessage
from kasauti.chat.presence import is_online
from kasauti.chat.schemas import ChatResponse, MessageResponse
from kasauti.connections.conditions import is_connected, is_unblocked
from kasauti.core.errors import NotFoundError
from kasauti.notifications.events import publish_event

MAX_UNREAD_COUNT_PER_CHAT = 100
IS_VISIBLE_TO_MEMBER = is_unblocked(ChatMember.user_id, ChatMember.other_id)
UnreadMessage = aliased(ChatMessage)
OtherMember = aliased(ChatMember)
UNREAD_MESSAGE_IDS = (
    select(UnreadMessage.id)
    .where(
        UnreadMessage.chat_id == ChatMember.chat_id,
        UnreadMessage.sender_id == ChatMember.other_id,
        UnreadMessage.id > ChatMember.last_read_message_id,
    )
    .limit(MAX_UNREAD_COUNT_PER_CHAT)
    .correlate(ChatMember)
    .subquery()
)
# Correlated with the enclosing query's `ChatMember`.
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGE_IDS).scalar_subquery()
VISIBLE_CHATS = (
    select(
        Chat.id,
        User,
        ChatMessage,
        UNREAD_COUNT.label("unread_count"),
        OtherMember.last_read_message_id,
        is_connected(ChatMember.user_id, ChatMember.other_id).label("is_connected"),
    )
    .select_from(ChatMember)
    .join(Chat, Chat.id == ChatMember.chat_id)
    .join(User, User.id == ChatMember.other_id)
    .join(OtherMember, and_(OtherMember.user_id == User.id, OtherMember.chat_id == Chat.id))
    .outerjoin(ChatMessage, ChatMessage.id == Chat.last_message_id)
    .where(IS_VISIBLE_TO_MEMBER)
)


async def get_or_create_chat(session: AsyncSession, user_id: UUID, other_id: UUID, now: datetime) -> UUID:
    if not await session.scalar(select(is_connected(user_id, other_id))):
        raise NotConnectedError(f"user id={other_id} is not an accepted connection")
    pair = {"first_user_id": min(user_id, other_id), "second_user_id": max(user_id, other_id)}
    chat_id = await session.scalar(
        insert(Chat).values(**pair, created_at=now).on_conflict_do_nothing().returning(Chat.id)
    )
    if chat_id is None:
        return (await session.scalars(select(Chat.id).filter_by(**pair))).one()
    session.add(ChatMember(chat_id=chat_id, user_id=user_id, other_id=other_id))
    session.add(ChatMember(chat_id=chat_id, user_id=other_id, other_id=user_id))
    await session.flush()
    return chat_id


async def get_membership(session: AsyncSession, user_id: UUID, chat_id: UUID) -> ChatMember:
    """A block hides the chat from both users. After a connection is removed, they can still read it."""
    member = await session.scalar(
        select(ChatMember).where(
            ChatMember.user_id == user_id, ChatMember.chat_id == chat_id, IS_VISIBLE_TO_MEMBER
        )
    )
    if member is None:
        raise NotFoundError("chat", chat_id)
    return member


def select_chats(user_id: UUID, now: datetime) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_chat_response` for each chat that the user can see."""
    return VISIBLE_CHATS.add_columns(is_online(User.id, now).label("is_online")).where(
        ChatMember.user_id == user_id
    )


def build_chat_response(
    chat_id: UUID,
    other: User,
    last_message: ChatMessage | None,
    unread_count: int,
    other_last_read_message_id: int,
    is_other_connected: bool,
    is_other_online: bool,
) -> ChatResponse:
    return ChatResponse(
        id=chat_id,
        user=UserSummary.model_validate(other),
        is_connected=is_other_connected,
        is_online=is_other_connected and is_other_online,
        last_message=MessageResponse.from_message(last_message) if last_message else None,
        unread_count=unread_count,
        other_last_read_message_id=other_last_read_message_id,
    )


async def fetch_chat(session: AsyncSession, user_id: UUID, chat_id: UUID, now: datetime) -> ChatResponse:
    row = (await session.execute(select_chats(user_id, now).where(Chat.id == chat_id))).one_or_none()
    if row is None:
        raise NotFoundError("chat", chat_id)
    return build_chat_response(*row)


async def advance_read_position(session: AsyncSession, member: ChatMember, message_id: int) -> None:
    """Mark messages up to `message_id` as read. The position never decreases or passes the last message."""
    last_message_id = select(Chat.last_message_id).where(Chat.id == member.chat_id).scalar_subquery()
    position = func.least(message_id, last_message_id)
    read_message_id = await session.scalar(
        update(ChatMember)
        .where(
            ChatMember.user_id == member.user_id,
            ChatMember.chat_id == member.chat_id,
            ChatMember.last_read_message_id < position,
        )
        .values(last_read_message_id=position)
        .returning(ChatMember.last_read_message_id)
    )
    if read_message_id is not None:
        event = MessageReadEvent(chat_id=member.chat_id, user_id=member.user_id, message_id=read_message_id)
        await publish_event(session, [member.user_id, member.other_id], event)


async def get_received_message(session: AsyncSession, user_id: UUID, message_id: int) -> ChatMessage:
    """For abuse reports: return a message that was sent to the user, even if they blocked its sender."""
    message = await session.scalar(
        select(ChatMessage)
        .join(ChatMember, ChatMember.chat_id == ChatMessage.chat_id)
        .where(ChatMessage.id == message_id, ChatMember.user_id == user_id, ChatMessage.sender_id != user_id)
    )
    if message is None:
        raise NotFoundError("message", message_id)
    return message


async def publish_message_update(session: AsyncSession, message: ChatMessage) -> None:
    chat = await session.get_one(Chat, message.chat_id)
    if await session.scalar(select(is_unblocked(chat.first_user_id, chat.second_user_id))):
        event = MessageUpdatedEvent(message=MessageResponse.from_message(message))
        await publish_event(session, [chat.first_user_id, chat.second_user_id], event)


async def set_message_hidden_at(
    session: AsyncSession, message: ChatMessage, hidden_at: datetime | None
) -> None:
    """For moderation: hide a message, or restore it with `hidden_at=None`, on open sockets too."""
    message.hidden_at = hidden_at
    await publish_message_update(session, message)


async def erase_messages(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> None:
    """The rows stay, because each message names the id of the preceding one."""
    await session.execute(
        update(ChatMessage).where(condition).values(text=None, image_id=None, post_id=None, hidden_at=now)
    )


async def erase_own_message(
    session: AsyncSession, member: ChatMember, message_id: int, now: datetime
) -> None:
    """Erase a message that `member` sent, for both members. Idempotent."""
    statement = select(ChatMessage).filter_by(id=message_id, chat_id=member.chat_id, sender_id=member.user_id)
    message = await session.scalar(statement.with_for_update())
    if message is None:
        raise NotFoundError("message", message_id)
    if not message.is_erased:
        await erase_messages(session, ChatMessage.id == message_id, now)
        await publish_message_update(session, message)


async def erase_user_messages(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """For account deletion: erase what the user sent. The other users keep their own messages."""
    await erase_messages(session, ChatMessage.sender_id == user_id, now)
