import pytest


@pytest.fixture
async def editor(backend):
    return await backend.create_staff("editor")


@pytest.fixture
async def offender(backend):
    return await backend.create_student(display_name="Rude Name")
