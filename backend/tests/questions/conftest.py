import pytest


@pytest.fixture
async def author(backend):
    return await backend.create_staff("expert", display_name="Author")


@pytest.fixture
async def reviewer(backend):
    return await backend.create_staff("expert", display_name="Reviewer")


@pytest.fixture
async def editor(backend):
    return await backend.create_staff("editor", display_name="Editor")
