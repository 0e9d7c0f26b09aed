import io
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from kasauti.accounts.models import StaffRole
from kasauti.uploads.images import MAX_BYTE_COUNT
from kasauti.uploads.jobs import UNREFERENCED_RETENTION, delete_unreferenced_uploads
from kasauti.uploads.routes import UPLOAD_RATE_LIMIT
from kasauti.uploads.service import get_image_path
from tests.support.backend import read_error
from tests.support.chat import create_chat, store_message
from tests.support.uploads import build_image, upload_image

ROTATED_CLOCKWISE = 6


async def download_image(user, upload):
    return Image.open(io.BytesIO((await user.get(upload["url"])).content))


async def post_file(user, content):
    return await user.post("/uploads", files={"file": ("photo.jpg", content, "image/jpeg")})


async def test_photo_is_turned_upright_and_loses_its_location(student):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (28.0, 36.0, 0.0)}

    image = await download_image(
        student, await upload_image(student, build_image((40, 30), "JPEG", exif=exif))
    )

    assert image.size == (30, 40)
    assert not image.getexif()


async def test_transparent_pixels_become_white(student):
    upload = await upload_image(student, build_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert (await download_image(student, upload)).getpixel((5, 5)) == (255, 255, 255)


async def test_large_photo_is_scaled_down(student):
    upload = await upload_image(student, build_image((4096, 1024), "JPEG"))

    assert (upload["width"], upload["height"]) == (2048, 512)


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", b"<svg onload='alert(1)'/>", build_image((400, 400), "JPEG")[:900]],
    ids=["empty", "text", "svg", "truncated"],
)
async def test_file_that_is_not_an_image_is_refused(student, content):
    assert read_error(await post_file(student, content)) == (422, "invalid_image")


async def test_too_many_bytes_are_refused(student):
    content = build_image().ljust(MAX_BYTE_COUNT + 1, b"\0")

    assert read_error(await post_file(student, content)) == (413, "image_too_large")


async def test_too_many_pixels_are_refused(student):
    content = build_image((8000, 8000), mode="1", color=0)

    assert read_error(await post_file(student, content)) == (413, "image_too_large")


async def test_another_user_cannot_read_an_upload(backend, student):
    upload = await upload_image(student)

    assert read_error(await (await backend.create_student()).get(upload["url"])) == (404, "not_found")


async def test_refused_files_count_towards_the_rate_limit(student):
    for _ in range(UPLOAD_RATE_LIMIT.max_count):
        await post_file(student, b"plain text")

    assert read_error(await post_file(student, build_image())) == (429, "rate_limit_exceeded")


async def test_only_old_unreferenced_student_uploads_are_deleted(backend, student):
    uploads = [await upload_image(student), await upload_image(await backend.create_staff(StaffRole.EXPERT))]
    backend.clock.time += UNREFERENCED_RETENTION
    uploads.append(await upload_image(await backend.create_student()))

    await delete_unreferenced_uploads(backend.runtime)

    paths = [get_image_path(backend.runtime.settings, UUID(upload["id"])) for upload in uploads]
    assert [path.exists() for path in paths] == [False, True, True]


async def test_upload_that_a_message_refers_to_is_kept(backend, student):
    upload = await upload_image(student)
    chat_id = await create_chat(backend, student, await backend.create_student())
    await store_message(backend, student, chat_id, None, imageUrl=upload["url"])
    backend.clock.time += UNREFERENCED_RETENTION

    assert await delete_unreferenced_uploads(backend.runtime) == 0
