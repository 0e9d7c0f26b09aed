"""Under overload, refuses other traffic so that a live test keeps the CPU and the database."""

import random
import re
from collections import Counter

from starlette.types import ASGIApp, Receive, Scope, Send

from kasauti.core.error_handlers import build_error_response
from kasauti.core.errors import ServiceUnavailableError

MAX_CONCURRENT_REQUEST_COUNT = 64
MAX_RETRY_AFTER_SEC = 5
SHARED_GROUP = "shared"
EXEMPT_REQUEST_PATTERN = re.compile(
    r"PUT /attempts/[^/]+/answers|POST /attempts(/[^/]+/submit)?|GET /tests/[^/]+/paper"
    r"|(GET|HEAD) /(time|health|ready)"
)
# Requests that wait for an external service, in one named group per service.
EXTERNAL_REQUEST_PATTERN = re.compile(
    r"(?P<code_delivery>POST /(auth/request-code|withdrawals/confirmation-code))"
    r"|(?P<payment_gateway>POST /registrations(/[^/]+/refresh)?)"
)


def get_request_group(request_line: str) -> str:
    match = EXTERNAL_REQUEST_PATTERN.fullmatch(request_line)
    return str(match.lastgroup) if match else SHARED_GROUP


class LoadSheddingMiddleware:
    """Refuses a request while the shared group or the request's own group is at the limit.

    Exempt requests are never refused here, but they count in the shared group: as they slow down, more of
    them are active, which leaves fewer slots for other traffic. A hanging service fills only its own group.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.active_counts_by_group: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_line = f"{scope['method']} {scope['path']}"
        group = get_request_group(request_line)
        active_count = max(self.active_counts_by_group[SHARED_GROUP], self.active_counts_by_group[group])
        if active_count >= MAX_CONCURRENT_REQUEST_COUNT and not EXEMPT_REQUEST_PATTERN.fullmatch(
            request_line
        ):
            error = ServiceUnavailableError(
                f"active_request_count reached {MAX_CONCURRENT_REQUEST_COUNT}",
                retry_after_sec=random.randint(1, MAX_RETRY_AFTER_SEC),
            )
            return await build_error_response(error)(scope, receive, send)

        self.active_counts_by_group[group] += 1
        try:
            await self.app(scope, receive, send)
        finally:
            self.active_counts_by_group[group] -= 1
