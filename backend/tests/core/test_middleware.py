from uuid import uuid4

import pytest
from prometheus_client import REGISTRY
from structlog.testing import capture_logs

from kasauti.middleware import load_shedding
from kasauti.middleware.body_limit import MAX_JSON_BODY_BYTES
from tests.faults.deployment import open_backend
from tests.support.attempts import sync_answers
from tests.support.backend import read_error


@pytest.fixture
def overloaded_server(monkeypatch):
    monkeypatch.setattr(load_shedding, "MAX_CONCURRENT_REQUEST_COUNT", 0)


async def test_oversized_body_is_refused(student):
    response = await student.patch("/me", json={"displayName": "x" * MAX_JSON_BODY_BYTES})

    assert read_error(response) == (413, "request_too_large")


async def test_response_is_not_cached_or_sniffed(student):
    headers = (await student.get("/me")).headers

    assert (headers["cache-control"], headers["x-content-type-options"]) == ("no-store", "nosniff")


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("https://console.example.com", 200), ("https://example.com", 400)]
)
async def test_preflight_succeeds_only_for_a_configured_origin(backend, settings, origin, expected_status):
    settings = settings.model_copy(update={"cors_origins": ["https://console.example.com"]})
    headers = {"Origin": origin, "Access-Control-Request-Method": "PATCH"}

    async with open_backend(settings, backend.clock) as configured_backend:
        response = await configured_backend.client.options("/me", headers=headers)

    assert response.status_code == expected_status


async def test_request_log_holds_no_url_or_body(backend):
    with capture_logs() as entries:
        await backend.client.post("/auth/verify?secret=1", json={"email": "a@example.com", "code": "123456"})

    assert [sorted(entry) for entry in entries] == [["duration_ms", "event", "log_level", "route", "status"]]


async def test_latency_is_recorded_by_route(backend):
    sample = ("kasauti_request_duration_seconds_count", {"route": "get_server_time", "status": "200"})
    previous_count = REGISTRY.get_sample_value(*sample) or 0

    await backend.client.get("/time")

    assert REGISTRY.get_sample_value(*sample) == previous_count + 1


@pytest.mark.usefixtures("overloaded_server")
async def test_overload_sheds_ordinary_requests_with_retry_after(student):
    response = await student.get("/me")

    assert (response.status_code, "Retry-After" in response.headers) == (503, True)


@pytest.mark.usefixtures("overloaded_server")
async def test_overload_does_not_shed_answer_sync(student):
    assert read_error(await sync_answers(student, uuid4(), {})) == (404, "not_found")
