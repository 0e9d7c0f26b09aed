"""Stores and publishes what users send. Its statements are built once, because every batch runs them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, Uuid, bindparam, func, select, text, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.errors import AccountSuspendedError
from kasauti.accounts.models import User
from kasauti.chat.attachments import resolve_image_id
from kasauti.chat.errors import NotConnectedError
from kasauti.chat.frames import MessageNewEvent, SendFrame, TypingEvent
from kasauti.chat.models import Chat, ChatMember, ChatMessage
from kasauti.chat.schemas import MessageResponse
from kasauti.connections.conditions import is_connected
from kasauti.contributions.reading import get_visible
from kasauti.core.batching import Batcher
from kasauti.core.errors import ApiError, NotFoundError
from kasauti.core.rate_limits import RateLimit, count_requests
from kasauti.core.runtime import Runtime
from kasauti.feed.models import Post
from kasauti.notifications.events import publish_event, publish_events

MESSAGE_RATE_LIMIT = RateLimit("chat_messages", max_count=120, window=timedelta(minutes=1))
MIN_BATCH_INTERVAL_SEC = 0.02

SELECT_MEMBERS = (
    select(
        ChatMember.user_id,
        ChatMember.chat_id,
        ChatMember.other_id,
        User.suspended_at,
        is_connected(ChatMember.user_id, ChatMember.other_id).label("is_connected"),
    )
    .join(User, User.id == ChatMember.user_id)
    .where(
        tuple_(ChatMember.user_id, ChatMember.chat_id).in_(
            select(*(func.unnest(bindparam(name, type_=ARRAY(Uuid))) for name in ("sender_ids", "chat_ids")))
        )
    )
)
# Every process locks in the same order, so batches cannot deadlock.
LOCK_CHATS = SELECT_MEMBERS.join(Chat, Chat.id == ChatMember.chat_id).order_by(Chat.id)
LOCK_CHATS = LOCK_CHATS.with_for_update(of=Chat, key_share=True)
# Takes at most one message per chat. Textual, because SQLAlchemy recompiles ON CONFLICT on every execution.
APPEND_MESSAGES = text(
    """
    WITH appended AS (
        INSERT INTO chat_messages
            (chat_id, previous_id, sender_id, client_id, text, image_id, post_id, created_at)
        SELECT chat_id, (SELECT last_message_id FROM chats WHERE chats.id = message.chat_id),
            sender_id, client_id, text, image_id, post_id, :now
        FROM json_populate_recordset(CAST(NULL AS chat_messages), CAST(:messages AS json)) message
        ON CONFLICT (sender_id, chat_id, client_id) DO NOTHING
        RETURNING *
    )
    UPDATE chats SET last_message_id = appended.id FROM appended
    WHERE chats.id = appended.chat_id AND chats.id = ANY (ARRAY(SELECT chat_id FROM appended))
    RETURNING appended.*
    """
)


@dataclass(frozen=True, slots=True)
class SendRequest:
    sender_id: UUID
    frame: SendFrame


@dataclass(frozen=True, slots=True)
class AcceptedMessage:
    request_index: int
    chat_id: UUID
    sender_id: UUID
    recipient_id: UUID
    client_id: str
    text: str | None
    image_id: UUID | None
    post_id: UUID | None


def authorize_sender(member: Row[*tuple[Any, ...]] | None, chat_id: UUID) -> UUID:
    """Return the recipient's id from a row of `SELECT_MEMBERS`. A block looks like a removed connection."""
    if member is None:
        raise NotFoundError("chat", chat_id)
    if member.suspended_at is not None:
        raise AccountSuspendedError(f"user id={member.user_id} is suspended from the community")
    recipient_id: UUID = member.other_id
    if not member.is_connected:
        raise NotConnectedError(f"user id={recipient_id} is not an accepted connection")
    return recipient_id


async def find_stored_message(session: AsyncSession, request: SendRequest) -> MessageResponse | None:
    statement = select(ChatMessage).filter_by(
        sender_id=request.sender_id, chat_id=request.frame.chat_id, client_id=request.frame.client_id
    )
    message = await session.scalar(statement)
    return MessageResponse.from_message(message) if message else None


async def accept_message(
    session: AsyncSession, request_index: int, request: SendRequest, member: Row[*tuple[Any, ...]] | None
) -> AcceptedMessage:
    sender_id, frame = request.sender_id, request.frame
    recipient_id = authorize_sender(member, frame.chat_id)
    # A resend is acknowledged even if the post has since been removed.
    if frame.post_id and not await find_stored_message(session, request):
        await get_visible(session, Post, sender_id, frame.post_id)
    return AcceptedMessage(
        request_index,
        frame.chat_id,
        sender_id,
        recipient_id,
        frame.client_id,
        text=frame.text or None,
        image_id=await resolve_image_id(session, sender_id, frame.image_url) if frame.image_url else None,
        post_id=frame.post_id,
    )


async def append_messages(
    session: AsyncSession, messages: list[AcceptedMessage], now: datetime
) -> dict[int, MessageResponse]:
    """Store and publish `messages` in their locked chats, and return the new ones by request index."""
    responses, events = {}, []
    while messages:
        # A message needs the id of the preceding one, so a chat's second message takes a second statement.
        first_messages = {message.chat_id: message for message in reversed(messages)}
        messages = [message for message in messages if message is not first_messages[message.chat_id]]
        parameters = {"messages": to_json(list(first_messages.values())).decode(), "now": now}
        for row in await session.execute(APPEND_MESSAGES, parameters):
            message = first_messages[row.chat_id]
            response = responses[message.request_index] = MessageResponse.from_message(row)
            events.append(([message.sender_id, message.recipient_id], MessageNewEvent(message=response)))
    await publish_events(session, events)
    return responses


async def send_messages(
    session: AsyncSession, requests: Sequence[SendRequest], now: datetime
) -> list[MessageResponse | ApiError]:
    """Return each request's message or refusal. A repeated `client_id` only returns the stored message."""
    sender_ids = [request.sender_id for request in requests]
    rate_limit_errors = await count_requests(session, MESSAGE_RATE_LIMIT, sender_ids, now)
    parameters = {"sender_ids": sender_ids, "chat_ids": [request.frame.chat_id for request in requests]}
    members = {(row.user_id, row.chat_id): row for row in await session.execute(LOCK_CHATS, parameters)}

    outcomes: dict[int, MessageResponse | ApiError] = {}
    accepted_messages = []
    for index, (request, rate_limit_error) in enumerate(zip(requests, rate_limit_errors, strict=True)):
        try:
            if rate_limit_error:
                raise rate_limit_error
            member = members.get((request.sender_id, request.frame.chat_id))
            accepted_messages.append(await accept_message(session, index, request, member))
        except ApiError as error:
            outcomes[index] = error
    outcomes |= await append_messages(session, accepted_messages, now)
    for index, request in enumerate(requests):
        if index not in outcomes and (stored_message := await find_stored_message(session, request)):
            outcomes[index] = stored_message
    return [outcomes[index] for index in range(len(requests))]


class MessageBatcher(Batcher[SendRequest, MessageResponse]):
    """NOTIFY holds a cluster-wide lock until its commit is flushed, so single messages would each wait."""

    def __init__(self, runtime: Runtime) -> None:
        super().__init__(MIN_BATCH_INTERVAL_SEC)
        self.runtime = runtime

    async def process_requests(self, requests: list[SendRequest]) -> list[MessageResponse | ApiError]:
        async with self.runtime.session_factory.begin() as session:
            return await send_messages(session, requests, self.runtime.clock.now())


async def send_typing(session: AsyncSession, sender_id: UUID, chat_id: UUID) -> None:
    members = await session.execute(SELECT_MEMBERS, {"sender_ids": [sender_id], "chat_ids": [chat_id]})
    recipient_id = authorize_sender(members.one_or_none(), chat_id)
    await publish_event(session, [recipient_id], TypingEvent(chat_id=chat_id))
