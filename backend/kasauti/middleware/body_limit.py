"""Refuses a request body that exceeds the limit, before it is parsed."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
# Routes that take files state their own, lower limits.
MAX_MULTIPART_BODY_BYTES = 11 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_JSON_BODY_BYTES:
                is_multipart = Headers(scope=scope).get("content-type", "").startswith("multipart/form-data")
                max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
                if received_bytes > max_bytes:
                    # FastAPI turns any other exception from a body read into a 400.
                    raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")
            return message

        return await self.app(scope, receive_within_limit, send)
