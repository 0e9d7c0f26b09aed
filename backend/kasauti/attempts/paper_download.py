"""Serves an encrypted paper whole or by byte range, so that a phone can resume an interrupted download."""

import hashlib
import re
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from fastapi import Response

from kasauti.attempts.encrypted_papers import build_encrypted_paper
from kasauti.core.runtime import Runtime

BYTE_RANGE_PATTERN = re.compile(r"bytes=(?P<first>[0-9]{1,10})-(?P<last>[0-9]{1,10})")


class EncryptedPaperResponse(Response):
    media_type = "application/octet-stream"


@dataclass(frozen=True)
class PaperFile:
    content: bytes
    etag: str


async def build_paper_file(runtime: Runtime, paper_id: UUID) -> PaperFile:
    content = await build_encrypted_paper(runtime, paper_id)
    return PaperFile(content, etag=f'"{hashlib.sha256(content).hexdigest()}"')


def parse_byte_range(range_header: str | None, byte_count: int) -> range | None:
    """Return None unless `range_header` is one `bytes=first-last` range that starts within `byte_count`."""
    match = BYTE_RANGE_PATTERN.fullmatch(range_header or "")
    if match is None:
        return None
    return range(int(match["first"]), min(int(match["last"]) + 1, byte_count)) or None


def build_paper_response(
    file: PaperFile, range_header: str | None, if_range_header: str | None
) -> EncryptedPaperResponse:
    """Send the whole file when the range is unsupported or `if_range_header` names other content."""
    headers = {"Cache-Control": "no-store", "ETag": file.etag}
    byte_range = parse_byte_range(range_header, len(file.content))
    if byte_range is None or if_range_header not in (None, file.etag):
        return EncryptedPaperResponse(file.content, headers=headers)
    headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{len(file.content)}"
    return EncryptedPaperResponse(
        file.content[byte_range.start : byte_range.stop], HTTPStatus.PARTIAL_CONTENT, headers
    )
