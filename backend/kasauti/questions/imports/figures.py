"""Stores a workbook's pictures as the uploads that its questions' figures name."""

import asyncio
import hashlib
import io
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from PIL import Image, ImageOps
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.settings import Settings
from kasauti.questions.drafts import QuestionDraft, list_source_fields
from kasauti.questions.imports.models import QuestionImport
from kasauti.rich_text.figures import fetch_figure_uploads
from kasauti.rich_text.markdown import FIGURE_URL
from kasauti.spreadsheets.drawings import Picture, PictureTransform, read_drawings
from kasauti.uploads.errors import ImageTooLargeError, InvalidImageError
from kasauti.uploads.images import MAX_MEGAPIXELS, EncodedImage, reencode_image
from kasauti.uploads.models import Upload
from kasauti.uploads.service import IMAGE_EXECUTOR, MAX_FIGURE_SIDE, write_image

# A small crop of a screenshot keeps its detail.
MAX_UNCROPPED_SIDE = 4096
UNREADABLE_PICTURE_MESSAGE = (
    f"A picture is not a PNG, JPEG, GIF or WebP of up to {MAX_MEGAPIXELS} megapixels. "
    "Paste a screenshot of it instead."
)


def derive_figure_id(picture: Picture) -> UUID:
    """Equal pictures have one id, so a file that is imported again is stored once and its duplicates show."""
    digest = hashlib.sha256(picture.content + repr(picture.transform).encode()).digest()
    return UUID(bytes=digest[:16], version=4)


def find_figure_ids(draft: QuestionDraft) -> set[UUID]:
    return {
        UUID(text) for source in list_source_fields(draft).values() for text in FIGURE_URL.findall(source)
    }


def apply_transform(image: Image.Image, transform: PictureTransform) -> Image.Image:
    sides = (image.width, image.height) * 2
    left, top, right, bottom = (int(side * part) for side, part in zip(sides, transform.crop, strict=True))
    if left + right >= image.width or top + bottom >= image.height:
        raise InvalidImageError(f"crop={transform.crop} leaves no pixels of size={image.size}")
    image = ImageOps.crop(image, (left, top, right, bottom))
    if transform.is_flipped_horizontally:
        image = ImageOps.mirror(image)
    if transform.is_flipped_vertically:
        image = ImageOps.flip(image)
    return image.rotate(
        -transform.clockwise_degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white"
    )


def encode_picture(picture: Picture) -> EncodedImage:
    """Return the picture as the sheet shows it: what its author cropped away may be the answer."""
    if picture.transform == PictureTransform():
        return reencode_image(picture.content, MAX_FIGURE_SIDE)
    uncropped = reencode_image(picture.content, MAX_UNCROPPED_SIDE)
    image = apply_transform(Image.open(io.BytesIO(uncropped.content)), picture.transform)
    image.thumbnail((MAX_FIGURE_SIDE, MAX_FIGURE_SIDE), Image.Resampling.LANCZOS)
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    return reencode_image(buffer.getvalue(), MAX_FIGURE_SIDE)


def index_pictures(content: bytes, sheet_name: str) -> dict[UUID, Picture]:
    pictures = {drawing.picture for drawing in read_drawings(content, sheet_name) if drawing.picture}
    return {derive_figure_id(picture): picture for picture in pictures}


async def store_picture(
    session: AsyncSession, settings: Settings, question_import: QuestionImport, picture: Picture
) -> None:
    image = await asyncio.wrap_future(IMAGE_EXECUTOR.submit(encode_picture, picture))
    statement = insert(Upload).values(
        id=derive_figure_id(picture),
        owner_id=question_import.author_id,
        is_staff=True,
        width=image.width,
        height=image.height,
        created_at=question_import.created_at,
    )
    # A concurrent import may hold the same picture.
    if upload_id := await session.scalar(statement.on_conflict_do_nothing().returning(Upload.id)):
        await write_image(settings, upload_id, image.content)


async def store_missing_figures(
    session: AsyncSession,
    settings: Settings,
    question_import: QuestionImport,
    sheet_name: str,
    figure_ids: set[UUID],
) -> set[UUID]:
    """Store the pictures that `figure_ids` name, and return the ids of those that cannot be decoded."""
    missing_ids = figure_ids - {upload.id for upload in await fetch_figure_uploads(session, figure_ids)}
    if not missing_ids:
        return set()
    await session.refresh(question_import, ["file_content"])
    pictures_by_id = await run_in_threadpool(index_pictures, question_import.file_content, sheet_name)
    unreadable_ids = set()
    # Inserting in one order keeps concurrent imports from deadlocking.
    for figure_id in sorted(missing_ids & pictures_by_id.keys()):
        try:
            await store_picture(session, settings, question_import, pictures_by_id[figure_id])
        except (InvalidImageError, ImageTooLargeError):
            unreadable_ids.add(figure_id)
    return unreadable_ids
