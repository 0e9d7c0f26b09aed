"""The job worker process."""

import asyncio
import signal

from kasauti.core.runtime import open_runtime
from kasauti.core.settings import Settings
from kasauti.jobs import create_scheduler
from kasauti.services import Services


async def run_worker(settings: Settings, services: Services) -> None:
    """Run until SIGINT or SIGTERM. An interrupted job rolls back, and the next worker repeats it."""
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_runtime(settings, services.clock) as runtime:
        scheduler = create_scheduler(runtime, services)
        scheduler.start()
        await stop_requested.wait()
        scheduler.shutdown(wait=False)
