"""Gives each request an id, response headers, a latency sample and a log line."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kasauti.core.metrics import REQUEST_DURATION

SECURITY_HEADERS = [
    (b"x-content-type-options", b"nosniff"),
    (b"x-frame-options", b"DENY"),
    (b"referrer-policy", b"no-referrer"),
    (b"strict-transport-security", b"max-age=31536000"),
]
# These succeed thousands of times a second, and the latency metric already counts them.
UNLOGGED_ROUTES = {
    "sync_answers",
    "submit_attempt",
    "start_attempt",
    "get_server_time",
    "check_liveness",
    "check_readiness",
}

logger = structlog.get_logger()


class ObservationMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = [*message["headers"], *SECURITY_HEADERS, (b"x-request-id", request_id.encode())]
                if not any(name == b"cache-control" for name, _ in message["headers"]):
                    headers.append((b"cache-control", b"no-store"))
                message["headers"] = headers
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            # The route's name stands for the URL, whose query string can hold users' text.
            route_name = scope["route"].name if "route" in scope else "unrouted"
            duration_sec = time.perf_counter() - started_at
            REQUEST_DURATION.labels(route_name, status).observe(duration_sec)
            if status >= 400 or route_name not in UNLOGGED_ROUTES:
                logger.info(
                    "request", route=route_name, status=status, duration_ms=round(duration_sec * 1000, 1)
                )
