"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from kasauti.core.error_handlers import ErrorResponse, register_error_handlers
from kasauti.core.runtime import create_runtime
from kasauti.core.settings import Settings
from kasauti.middleware.body_limit import BodyLimitMiddleware
from kasauti.middleware.load_shedding import LoadSheddingMiddleware
from kasauti.middleware.observation import ObservationMiddleware
from kasauti.routers import include_routers
from kasauti.services import Services

UVICORN_OPTIONS: dict[str, Any] = {
    # Longer than the 15 s between answer syncs, so that a phone reuses its connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
    # Compression costs about 100 KiB of memory per socket.
    "ws_per_message_deflate": False,
    "ws": "websockets-sansio",
    "ws_max_size": 65_536,
}
GC_ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """By default a few waiting requests trigger a collection, and a full one scans every module."""
    gc.freeze()
    # By default the middle generation waits for 11 collections, which with 2,500 sockets is a 300 ms pause.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD, 0)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_garbage_collector()
    yield
    await app.state.runtime.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes and error handlers alone, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Kasauti API",
        version="1.1.0",
        lifespan=lifespan,
        openapi_url=None,
        # Metrics and logs come from `ObservationMiddleware`.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    include_routers(app)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.runtime = create_runtime(settings, services.clock)
    app.state.services = services
    # The last middleware added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(LoadSheddingMiddleware)
    app.add_middleware(ObservationMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Content-Range", "ETag", "Retry-After", "X-Request-Id"],
        )
    return app
