import asyncio
import contextlib

import httpx
import pytest
from starlette.responses import Response

from kasauti.middleware import load_shedding
from kasauti.middleware.load_shedding import LoadSheddingMiddleware

OBJECT_ID = "00000000-0000-4000-8000-000000000001"
SYNC_REQUEST = f"PUT /attempts/{OBJECT_ID}/answers"


@pytest.fixture(autouse=True)
def single_slot(monkeypatch):
    monkeypatch.setattr(load_shedding, "MAX_CONCURRENT_REQUEST_COUNT", 1)


def create_client(app):
    transport = httpx.ASGITransport(LoadSheddingMiddleware(app))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


async def fetch_status(request_line, *, pending_request_line):
    """Send `request_line` while `pending_request_line` occupies a slot."""
    is_pending, is_released = asyncio.Event(), asyncio.Event()

    async def respond(scope, receive, send):
        if not is_pending.is_set():
            is_pending.set()
            await is_released.wait()
        await Response()(scope, receive, send)

    async with create_client(respond) as client, asyncio.TaskGroup() as tasks:
        tasks.create_task(client.request(*pending_request_line.split()))
        await is_pending.wait()
        response = await client.request(*request_line.split())
        is_released.set()
    return response.status_code


@pytest.mark.parametrize(
    "request_line",
    ["GET /posts", "GET /attempts", f"GET /attempts/{OBJECT_ID}/result", "POST /registrations"],
)
async def test_pending_syncs_displace_other_requests(request_line):
    assert await fetch_status(request_line, pending_request_line=SYNC_REQUEST) == 503


@pytest.mark.parametrize(
    "request_line",
    [
        f"GET /tests/{OBJECT_ID}/paper",
        "POST /attempts",
        SYNC_REQUEST,
        f"POST /attempts/{OBJECT_ID}/submit",
        "GET /time",
        "HEAD /health",
        "GET /ready",
    ],
)
async def test_live_test_and_probe_requests_pass_at_the_limit(request_line):
    assert await fetch_status(request_line, pending_request_line=SYNC_REQUEST) == 200


@pytest.mark.parametrize(
    ("pending_request_line", "request_line", "expected_status"),
    [
        ("POST /auth/request-code", "GET /tests", 200),
        ("POST /auth/request-code", "POST /registrations", 200),
        ("POST /auth/request-code", "POST /withdrawals/confirmation-code", 503),
        ("POST /registrations", "GET /tests", 200),
        ("POST /registrations", f"POST /registrations/{OBJECT_ID}/refresh", 503),
    ],
)
async def test_wait_for_an_external_service_displaces_only_requests_for_that_service(
    pending_request_line, request_line, expected_status
):
    assert await fetch_status(request_line, pending_request_line=pending_request_line) == expected_status


async def test_request_that_raises_frees_its_slot():
    async def raise_on_post(scope, receive, send):
        if scope["method"] == "POST":
            raise RuntimeError
        await Response()(scope, receive, send)

    async with create_client(raise_on_post) as client:
        with contextlib.suppress(RuntimeError):
            await client.post("/posts")

        assert (await client.get("/posts")).status_code == 200
