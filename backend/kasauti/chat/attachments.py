"""Images in messages. Chat serves them itself, to the two members only."""

from uuid import UUID

from fastapi import Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.chat.models import ChatMessage
from kasauti.core.errors import InvalidRequestError, NotFoundError
from kasauti.core.settings import Settings
from kasauti.uploads.service import build_image_response, get_owned_upload


async def resolve_image_id(session: AsyncSession, sender_id: UUID, image_url: str) -> UUID:
    """`image_url` must be the `url` of one of the sender's own uploads. It is never fetched."""
    try:
        upload_id = UUID(image_url.rpartition("/uploads/")[2])
    except ValueError as error:
        raise InvalidRequestError(f"imageUrl={image_url!r} was not returned by POST /uploads") from error
    return (await get_owned_upload(session, sender_id, upload_id)).id


async def build_message_image_response(
    session: AsyncSession, settings: Settings, chat_id: UUID, message_id: int
) -> Response:
    """The caller has checked that the user is a member of the chat."""
    image_id = await session.scalar(
        select(ChatMessage.image_id).filter_by(id=message_id, chat_id=chat_id, hidden_at=None)
    )
    if image_id is None:
        raise NotFoundError("image of message", message_id)
    return await build_image_response(settings, image_id)
