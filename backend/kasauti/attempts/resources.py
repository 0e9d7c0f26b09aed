"""The per-process batchers and paper cache of live tests."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from async_lru import alru_cache
from fastapi import FastAPI, Request

from kasauti.attempts.answer_sync import SYNC_STATEMENT
from kasauti.attempts.batching import StatementBatcher
from kasauti.attempts.entry import START_STATEMENT
from kasauti.attempts.paper_download import build_paper_file
from kasauti.core.runtime import Runtime

PAPER_CACHE_SIZE = 16


class LiveTestResources:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.start_batcher = StatementBatcher(runtime.settings.database_url, START_STATEMENT)
        self.sync_batcher = StatementBatcher(runtime.settings.database_url, SYNC_STATEMENT)
        # Concurrent requests for one paper share one build.
        self.get_paper_file = alru_cache(PAPER_CACHE_SIZE)(partial(build_paper_file, runtime))


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    resources = app.state.live_test_resources = LiveTestResources(app.state.runtime)
    await asyncio.gather(resources.start_batcher.connect(), resources.sync_batcher.connect())
    yield
    await resources.start_batcher.close()
    await resources.sync_batcher.close()


def get_resources(request: Request) -> LiveTestResources:
    resources: LiveTestResources = request.app.state.live_test_resources
    return resources
