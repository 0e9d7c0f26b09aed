"""Stores images. Only the owner may read one, unless another package serves it after its own check."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.errors import NotFoundError
from kasauti.core.settings import Settings
from kasauti.uploads.images import reencode_image
from kasauti.uploads.models import Upload

IMAGE_MEDIA_TYPE = "image/webp"
MAX_PHOTO_SIDE = 2048
# Figures are downloaded with the paper, so they are smaller.
MAX_FIGURE_SIDE = 1200
IMAGE_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}
# Bounds the memory that decoded images hold at one time.
IMAGE_EXECUTOR = ThreadPoolExecutor(2, thread_name_prefix="images")


def get_image_path(settings: Settings, upload_id: UUID) -> Path:
    return settings.upload_directory / upload_id.hex[:2] / f"{upload_id.hex}.webp"


async def write_image(settings: Settings, upload_id: UUID, content: bytes) -> None:
    path = get_image_path(settings, upload_id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)


async def create_upload(
    session: AsyncSession, settings: Settings, owner: User, content: bytes, now: datetime
) -> Upload:
    is_staff = bool(owner.roles)
    max_side = MAX_FIGURE_SIDE if is_staff else MAX_PHOTO_SIDE
    image = await asyncio.wrap_future(IMAGE_EXECUTOR.submit(reencode_image, content, max_side))
    upload = Upload(
        id=uuid4(),
        owner_id=owner.id,
        is_staff=is_staff,
        width=image.width,
        height=image.height,
        created_at=now,
    )
    session.add(upload)
    await session.flush()
    await write_image(settings, upload.id, image.content)
    return upload


async def get_owned_upload(session: AsyncSession, owner_id: UUID, upload_id: UUID) -> Upload:
    upload = await session.scalar(select(Upload).where(Upload.id == upload_id, Upload.owner_id == owner_id))
    if upload is None:
        raise NotFoundError("upload", upload_id)
    return upload


async def read_image(settings: Settings, upload_id: UUID) -> bytes:
    try:
        async with aiofiles.open(get_image_path(settings, upload_id), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise NotFoundError("upload", upload_id) from error


async def build_image_response(settings: Settings, upload_id: UUID) -> Response:
    """The caller has checked that the user may see this image."""
    return Response(await read_image(settings, upload_id), media_type=IMAGE_MEDIA_TYPE, headers=IMAGE_HEADERS)
