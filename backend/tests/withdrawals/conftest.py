import pytest

from tests.support.withdrawals import create_pending_withdrawal


@pytest.fixture
async def reviewer(backend):
    return await backend.create_staff("finance")


@pytest.fixture
async def withdrawal(backend, student):
    """A pending request for the whole ₹300 balance of `student`."""
    return await create_pending_withdrawal(backend, student)
