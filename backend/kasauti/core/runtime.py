"""The per-process resources that routes and jobs share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from kasauti.core.clock import Clock
from kasauti.core.database import SessionFactory, create_database_engine, create_session_factory
from kasauti.core.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    session_factory: SessionFactory


def create_runtime(settings: Settings, clock: Clock) -> Runtime:
    engine = create_database_engine(
        settings.database_pooler_url or settings.database_url,
        settings.database_pool_size,
        is_pooler=bool(settings.database_pooler_url),
    )
    return Runtime(settings, clock, engine, create_session_factory(engine))


@asynccontextmanager
async def open_runtime(settings: Settings, clock: Clock) -> AsyncIterator[Runtime]:
    runtime = create_runtime(settings, clock)
    try:
        yield runtime
    finally:
        await runtime.engine.dispose()
