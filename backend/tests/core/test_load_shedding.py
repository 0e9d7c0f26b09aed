import asyncio

import httpx
import pytest
from starlette.responses import Response

from kasauti.middleware import load_shedding
from kasauti.middleware.load_shedding import LoadSheddingMiddleware

OBJECT_ID = "00000000-0000-4000-8000-000000000001"
SYNC_PATH = f"/attempts/{OBJECT_ID}/answers"


@pytest.fixture
async def client_with_pending_sync(monkeypatch):
    """One answer sync occupies the only slot."""
    monkeypatch.setattr(load_shedding, "MAX_CONCURRENT_REQUEST_COUNT", 1)
    is_sync_pending, is_sync_released = asyncio.Event(), asyncio.Event()

    async def respond(scope, receive, send):
        if not is_sync_pending.is_set():
            is_sync_pending.set()
            await is_sync_released.wait()
        await Response()(scope, receive, send)

    transport = httpx.ASGITransport(LoadSheddingMiddleware(respond))
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        sync = asyncio.create_task(client.put(SYNC_PATH))
        await is_sync_pending.wait()
        yield client
        is_sync_released.set()
        await sync


@pytest.mark.parametrize("path", ["/posts", "/attempts", f"/attempts/{OBJECT_ID}/result"])
async def test_pending_syncs_displace_other_requests(client_with_pending_sync, path):
    assert (await client_with_pending_sync.get(path)).status_code == 503


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", f"/tests/{OBJECT_ID}/paper"),
        ("POST", "/attempts"),
        ("PUT", SYNC_PATH),
        ("POST", f"/attempts/{OBJECT_ID}/submit"),
        ("GET", "/time"),
        ("HEAD", "/health"),
        ("GET", "/ready"),
    ],
)
async def test_live_test_and_probe_requests_pass_at_the_limit(client_with_pending_sync, method, path):
    assert (await client_with_pending_sync.request(method, path)).status_code == 200
