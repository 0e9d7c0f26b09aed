import pytest


@pytest.fixture
async def editor(backend):
    return await backend.create_staff("editor")


@pytest.fixture
async def expert(backend):
    return await backend.create_staff("expert")
