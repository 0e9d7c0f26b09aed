"""Real API and worker processes, and an in-process app on their database for setup and inspection."""

import asyncio
import contextlib
import json
import subprocess
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

import httpx

from dev.ports import find_free_port, wait_until_listening
from dev.processes import build_command, build_environment, run_process
from kasauti.app import create_app
from kasauti.results.reconciliation import reconcile_ledger
from tests.conftest import build_fake_services
from tests.fakes.clock import FakeClock
from tests.support.backend import Backend

CONDITION_TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.05


async def wait_until(condition):
    """Poll an async `condition` until it returns a true value, and return that value."""
    async with asyncio.timeout(CONDITION_TIMEOUT_SEC):
        while True:
            if value := await condition():
                return value
            await asyncio.sleep(POLL_INTERVAL_SEC)


@dataclass
class Entry:
    process: subprocess.Popen
    log_path: Path
    metrics_port: int
    port: int | None = None

    def kill(self):
        self.process.kill()
        self.process.wait()

    async def wait_until_started(self):
        await asyncio.to_thread(wait_until_listening, self.port or self.metrics_port, process=self.process)

    def create_client(self, port=None):
        return httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port or self.port}",
            timeout=CONDITION_TIMEOUT_SEC,
            limits=httpx.Limits(max_connections=None),
            trust_env=False,
            # Plain HTTP needs no certificates, and loading them takes longer than the requests.
            verify=False,
        )

    async def fetch_metrics(self):
        async with self.create_client(self.metrics_port) as client:
            return (await client.get("/metrics")).text

    def read_log_records(self):
        *complete_lines, _partial_line = self.log_path.read_text().split("\n")
        return list(map(json.loads, complete_lines))


class Deployment(contextlib.ExitStack):
    """Stops its processes on exit, and prints their logs, which pytest shows after a failure."""

    def __init__(self, settings, log_directory, **variables):
        super().__init__()
        self.variables = build_environment(settings) | variables
        self.log_directory = log_directory
        self.entries = []

    def __exit__(self, *exception_details):
        # The processes then shut down concurrently.
        for entry in self.entries:
            entry.process.terminate()
        return super().__exit__(*exception_details)

    def start_entry(self, name, *arguments, port=None):
        log_path = self.log_directory / f"{name}-{len(self.entries)}.log"
        metrics_port = find_free_port()
        command = build_command(name, f"--metrics-port={metrics_port}", *arguments)
        self.callback(lambda: print(log_path.name, log_path.read_text(), sep="\n"))
        process = self.enter_context(run_process(command, self.variables, log_path))
        self.entries.append(Entry(process, log_path, metrics_port, port))
        return self.entries[-1]

    def start_api(self, *arguments):
        port = find_free_port()
        return self.start_entry("api", f"--port={port}", *arguments, port=port)

    def start_worker(self):
        return self.start_entry("worker")

    async def wait_until_started(self):
        for entry in self.entries:
            await entry.wait_until_started()

    def run_command(self, *arguments):
        log_path = self.log_directory / "commands.log"
        with run_process(build_command(*arguments), self.variables, log_path) as process:
            assert process.wait(CONDITION_TIMEOUT_SEC) == 0, log_path.read_text()


def create_current_clock():
    """The production entries read the system clock, so a test's clock starts at the same time."""
    clock = FakeClock()
    clock.time = datetime.now(UTC)
    return clock


@contextlib.asynccontextmanager
async def open_backend(settings, clock):
    """Yield a `Backend` with other settings than the shared one. It has no batchers and no chat hub."""
    app = create_app(settings, build_fake_services(clock))
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client:
        yield Backend(app, client)
    await app.state.runtime.engine.dispose()


async def fetch_balanced_totals(backend):
    """Return the totals of the ledger after checking that every record reconciles."""
    async with backend.runtime.session_factory() as session:
        report = await reconcile_ledger(session, backend.clock.now())
    assert [check for check in report.checks if check.mismatch_count] == []
    return report.totals
