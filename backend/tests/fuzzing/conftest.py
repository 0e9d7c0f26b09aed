import traceback

import httpx
import pytest

from tests.fuzzing.objects import create_stored_objects
from tests.fuzzing.operations import list_operations


@pytest.fixture
def operations(app):
    """Submitting comes last, because the statement batchers commit on connections of their own."""
    return sorted(list_operations(app.openapi()), key=lambda operation: operation.path.endswith("/submit"))


@pytest.fixture
async def objects(backend):
    """Their users get a 500 for an unhandled exception, whose traceback goes to the captured output."""
    objects = await create_stored_objects(backend)

    async def serve_and_print_exception(scope, receive, send):
        try:
            await backend.app(scope, receive, send)
        except Exception as error:
            traceback.print_exception(error, limit=-3, chain=False)

    transport = httpx.ASGITransport(serve_and_print_exception)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        objects.owner.client = objects.staff.client = client
        yield objects
