import pytest

from tests.support.exam_papers import create_scheduled_paper


@pytest.fixture
async def paper(backend):
    return await create_scheduled_paper(backend)


@pytest.fixture
def gateway(backend):
    return backend.services.payment_gateway
