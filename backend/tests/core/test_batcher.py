import asyncio

import pytest
from sqlalchemy.exc import OperationalError

from kasauti.core import batching
from kasauti.core.batching import Batcher
from kasauti.core.errors import ServiceUnavailableError


class DivisionBatcher(Batcher):
    """Like a transaction, a batch fails as a whole. It raises a request that is an exception."""

    def __init__(self):
        super().__init__(min_interval_sec=0)
        self.batch_count = 0

    async def process_requests(self, requests):
        self.batch_count += 1
        for request in requests:
            if isinstance(request, Exception):
                raise request
            if isinstance(request, asyncio.Event):
                await request.wait()
        return [12 / divisor for divisor in requests]

    async def execute_all(self, requests):
        return await asyncio.gather(*map(self.execute, requests), return_exceptions=True)


@pytest.fixture
def batcher():
    return DivisionBatcher()


async def test_request_that_raises_any_error_fails_alone(batcher):
    first, second, third = await batcher.execute_all([1, 0, 3])

    assert (first, type(second), third) == (12, ZeroDivisionError, 4)


async def test_failing_request_costs_a_logarithmic_number_of_batches(batcher):
    outcomes = await batcher.execute_all([0] + [1] * 255)

    assert outcomes[1:] == [12] * 255
    assert batcher.batch_count == 1 + 2 * 8


async def test_database_outage_fails_the_batch_without_a_retry(batcher):
    outage = OperationalError(None, None, ConnectionError())

    assert await batcher.execute_all([1, outage, 3]) == [outage] * 3
    assert batcher.batch_count == 1


async def test_batch_that_hangs_times_out_and_the_next_one_runs(batcher, monkeypatch):
    monkeypatch.setattr(batching, "BATCH_TIMEOUT_SEC", 0)

    with pytest.raises(ServiceUnavailableError):
        await batcher.execute(asyncio.Event())

    assert await batcher.execute(2) == 6
