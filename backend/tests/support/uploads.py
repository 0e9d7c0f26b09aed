import io

from PIL import Image

from tests.support.backend import read_json


def build_image(size=(40, 30), image_format="PNG", mode="RGB", color="red", **save_options):
    buffer = io.BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


async def upload_image(user, content=None):
    """Upload as a student or a staff member, and return `{id, url, width, height}`."""
    path = "/staff/uploads" if user.user.roles else "/uploads"
    return read_json(await user.post(path, files={"file": ("image", content or build_image())}))
