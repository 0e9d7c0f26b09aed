"""Under overload, refuses other traffic so that a live test keeps the CPU and the database."""

import random
import re

from starlette.types import ASGIApp, Receive, Scope, Send

from kasauti.core.error_handlers import build_error_response
from kasauti.core.errors import ServiceUnavailableError

MAX_CONCURRENT_REQUEST_COUNT = 64
MAX_RETRY_AFTER_SEC = 5
EXEMPT_REQUEST_PATTERN = re.compile(
    r"PUT /attempts/[^/]+/answers|POST /attempts(/[^/]+/submit)?|GET /tests/[^/]+/paper"
    r"|(GET|HEAD) /(time|health|ready)"
)


def is_exempt(scope: Scope) -> bool:
    return EXEMPT_REQUEST_PATTERN.fullmatch(f"{scope['method']} {scope['path']}") is not None


class LoadSheddingMiddleware:
    """Exempt requests are never refused here, but they count towards the limit.

    As they slow down, more of them are active, which leaves fewer slots for other traffic.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.active_request_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
        elif self.active_request_count >= MAX_CONCURRENT_REQUEST_COUNT and not is_exempt(scope):
            error = ServiceUnavailableError(
                f"active_request_count reached {MAX_CONCURRENT_REQUEST_COUNT}",
                retry_after_sec=random.randint(1, MAX_RETRY_AFTER_SEC),
            )
            await build_error_response(error)(scope, receive, send)
        else:
            self.active_request_count += 1
            try:
                await self.app(scope, receive, send)
            finally:
                self.active_request_count -= 1
