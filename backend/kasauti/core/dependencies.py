"""FastAPI dependencies for the runtime, the current time and the request's transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: AppRuntime) -> datetime:
    return runtime.clock.now()


async def open_database_session(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns and roll back when it raises."""
    async with runtime.session_factory() as session:
        yield session
        await session.commit()


Now = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits before the response is sent, so a failed commit cannot follow a 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
