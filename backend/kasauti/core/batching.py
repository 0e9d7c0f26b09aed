"""Runs concurrent requests together.

A statement and a commit cost far more than a row, so under load this divides the cost of a request.
"""

import asyncio
from abc import ABC, abstractmethod
from collections import deque
from collections.abc import Sequence
from typing import Generic, TypeVar

from kasauti.core.database import DATABASE_OUTAGE_ERRORS
from kasauti.core.errors import ServiceUnavailableError

MAX_BATCH_SIZE = 256
# Holds the simultaneous start of the 7,500 students that one process is sized for.
MAX_QUEUE_LENGTH = 8192
BATCH_TIMEOUT_SEC = 15
RETRY_AFTER_SEC = 5

RequestT = TypeVar("RequestT")
ResultT = TypeVar("ResultT")


class Batcher(ABC, Generic[RequestT, ResultT]):
    """An idle batcher runs a request at once. A busy one starts at most one partial batch per interval."""

    def __init__(self, min_interval_sec: float) -> None:
        self.min_interval_sec = min_interval_sec
        self.queue: deque[tuple[RequestT, asyncio.Future[ResultT]]] = deque()
        self.worker: asyncio.Task[None] | None = None

    @abstractmethod
    async def process_requests(self, requests: list[RequestT]) -> Sequence[ResultT | Exception]:
        """Commit `requests` in one transaction, and return the result or the error of each, in order."""

    async def execute(self, request: RequestT) -> ResultT:
        """Return the request's result after its batch has committed."""
        if len(self.queue) >= MAX_QUEUE_LENGTH:
            raise ServiceUnavailableError(
                f"queue is at max_length={MAX_QUEUE_LENGTH}", retry_after_sec=RETRY_AFTER_SEC
            )
        future = asyncio.get_running_loop().create_future()
        self.queue.append((request, future))
        if self.worker is None or self.worker.done():
            self.worker = asyncio.create_task(self.drain_queue())
        result: ResultT = await future
        return result

    async def close(self) -> None:
        if self.worker is not None:
            await self.worker

    async def drain_queue(self) -> None:
        loop = asyncio.get_running_loop()
        while self.queue:
            next_batch_time = loop.time() + self.min_interval_sec
            batch = [self.queue.popleft() for _ in range(min(len(self.queue), MAX_BATCH_SIZE))]
            outcomes = await self.run_batch([request for request, _ in batch])
            for (_, future), outcome in zip(batch, outcomes, strict=True):
                if future.done():
                    continue
                if isinstance(outcome, Exception):
                    future.set_exception(outcome)
                else:
                    future.set_result(outcome)
            if len(self.queue) < MAX_BATCH_SIZE:
                await asyncio.sleep(next_batch_time - loop.time())

    async def run_batch(self, requests: list[RequestT]) -> Sequence[ResultT | Exception]:
        try:
            async with asyncio.timeout(BATCH_TIMEOUT_SEC):
                return await self.process_requests(requests)
        except TimeoutError:
            message = f"batch exceeded timeout_sec={BATCH_TIMEOUT_SEC}"
            return [ServiceUnavailableError(message, retry_after_sec=RETRY_AFTER_SEC)] * len(requests)
        except Exception as error:
            if len(requests) == 1 or isinstance(error, DATABASE_OUTAGE_ERRORS):
                return [error] * len(requests)
        # One request's values can have failed the batch, and bisection isolates that request.
        middle_index = len(requests) // 2
        return [
            *await self.run_batch(requests[:middle_index]),
            *await self.run_batch(requests[middle_index:]),
        ]
