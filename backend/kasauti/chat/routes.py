from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response
from sqlalchemy import func, select, text

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.chat import service, socket_routes
from kasauti.chat.attachments import build_message_image_response
from kasauti.chat.models import Chat, ChatMember, ChatMessage
from kasauti.chat.schemas import (
    MAX_MESSAGE_ID,
    ChatReadRequest,
    ChatRequest,
    ChatResponse,
    MessageResponse,
    UnreadMessageCount,
)
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page

router = APIRouter(tags=["chat"])
router.include_router(socket_routes.router)

MessageId = Annotated[int, Path(ge=1, le=MAX_MESSAGE_ID)]


@router.post("/chats")
async def open_chat(
    body: ChatRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ChatResponse:
    """Return the chat with an accepted connection, creating it on the first call."""
    chat_id = await service.get_or_create_chat(session, user.id, body.user_id, now)
    return await service.fetch_chat(session, user.id, chat_id, now)


@router.get("/chats")
async def list_chats(
    user: CurrentUser, session: DatabaseSession, page: Pagination, now: Now
) -> Page[ChatResponse]:
    """List the chats that have a message, the most recently active first."""
    statement = service.select_chats(user.id, now).where(Chat.last_message_id > 0)
    rows, next_cursor = await fetch_page(session, statement, page, [Chat.last_message_id])
    return Page(items=[service.build_chat_response(*row) for row in rows], next_cursor=next_cursor)


@router.get("/chats/unread-count")
async def count_unread_messages(user: CurrentUser, session: DatabaseSession) -> UnreadMessageCount:
    unread_count = await session.scalar(
        select(func.sum(service.UNREAD_COUNT)).where(
            ChatMember.user_id == user.id, service.IS_VISIBLE_TO_MEMBER
        )
    )
    return UnreadMessageCount(unread_count=unread_count or 0)


@router.get("/chats/{chat_id}")
async def get_chat(chat_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> ChatResponse:
    return await service.fetch_chat(session, user.id, chat_id, now)


@router.get("/chats/{chat_id}/messages")
async def list_messages(
    chat_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    after: Annotated[int | None, Query(ge=0, le=MAX_MESSAGE_ID)] = None,
    before: Annotated[int | None, Query(ge=0, le=MAX_MESSAGE_ID)] = None,
) -> Page[MessageResponse]:
    """With `after`, a message id or 0, list oldest first. Without it, list newest first."""
    await service.get_membership(session, user.id, chat_id)
    statement = select(ChatMessage).where(ChatMessage.chat_id == chat_id)
    if after is not None:
        statement = statement.where(ChatMessage.id > after)
    if before is not None:
        statement = statement.where(ChatMessage.id < before)
    messages, next_cursor = await fetch_page(
        session, statement, page, [ChatMessage.id], descending=after is None
    )
    return Page(items=list(map(MessageResponse.from_message, messages)), next_cursor=next_cursor)


@router.delete("/chats/{chat_id}/messages/{message_id}", status_code=204)
async def delete_message(
    chat_id: UUID, message_id: MessageId, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """Erase one of the user's own messages for both members. A moderation case keeps its copy."""
    member = await service.get_membership(session, user.id, chat_id)
    await service.erase_own_message(session, member, message_id, now)


@router.get("/chats/{chat_id}/messages/{message_id}/image", response_class=Response)
async def get_message_image(
    chat_id: UUID,
    message_id: MessageId,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> Response:
    await service.get_membership(session, user.id, chat_id)
    return await build_message_image_response(session, runtime.settings, chat_id, message_id)


@router.post("/chats/{chat_id}/read", status_code=204)
async def mark_chat_read(
    chat_id: UUID, body: ChatReadRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    member = await service.get_membership(session, user.id, chat_id)
    # A crash may lose a read position. Waiting for the flush would hold the NOTIFY lock against messages.
    await session.execute(text("SET LOCAL synchronous_commit = off"))
    await service.advance_read_position(session, member, body.message_id)
