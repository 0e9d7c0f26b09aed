import pytest


@pytest.fixture
async def editor(backend):
    return await backend.create_staff("editor")
