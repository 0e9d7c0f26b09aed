"""Typesets formulas in worker processes, so that MathJax never holds the server's GIL."""

import asyncio
import json
import os
import signal
import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from pathlib import Path

from async_lru import alru_cache

from kasauti.core.errors import ServiceUnavailableError
from kasauti.rich_text.nodes import Node

MAX_FORMULA_LENGTH = 2000
CPU_TIMEOUT_SEC = 3
CACHED_FORMULA_COUNT = 4096
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]


class WorkerProcess:
    def __init__(self) -> None:
        self.process = subprocess.Popen(
            [sys.executable, "-m", "kasauti.rich_text.worker"],
            cwd=PACKAGE_PARENT_DIRECTORY,
            env={name: value for name, value in os.environ.items() if name.startswith(("PYTHON", "LD_"))},
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            text=True,
        )
        if not self.read_line():
            raise ServiceUnavailableError("typesetter did not start; `npm ci` builds typesetter.bundle.js")

    def is_running(self) -> bool:
        return self.process.poll() is None

    def read_line(self) -> str:
        """Return an empty string, and release the pipes, when the process has exited."""
        assert self.process.stdout is not None
        line: str = self.process.stdout.readline()
        if not line:
            self.process.communicate()
        return line

    def typeset_formula(self, tex: str, is_display: bool) -> Node:
        with suppress(BrokenPipeError):
            print(json.dumps([tex, is_display, CPU_TIMEOUT_SEC]), file=self.process.stdin, flush=True)
        if line := self.read_line():
            result: Node = json.loads(line)
            return result
        if self.process.returncode == -signal.SIGPROF:
            return {"error": f"typesetting exceeded timeout={CPU_TIMEOUT_SEC} s"}
        if self.process.returncode in (1, -signal.SIGSEGV):
            return {"error": "typesetter failed on this formula"}
        raise ServiceUnavailableError(f"typesetter exited with returncode={self.process.returncode}")


class TypesetterPool:
    """Each thread owns one worker process, started on first use and replaced when it exits."""

    def __init__(self, worker_count: int) -> None:
        self.executor = ThreadPoolExecutor(worker_count, thread_name_prefix="typesetter")
        self.thread_state = threading.local()

    def run_in_worker(self, tex: str, is_display: bool) -> Node:
        worker: WorkerProcess | None = getattr(self.thread_state, "worker", None)
        if worker is None or not worker.is_running():
            worker = self.thread_state.worker = WorkerProcess()
        return worker.typeset_formula(tex, is_display)


# Separate pools keep students' posts from delaying an import, and the reverse.
STAFF_POOL = TypesetterPool(min(3, os.cpu_count() or 1))
STUDENT_POOL = TypesetterPool(1)


@alru_cache(maxsize=CACHED_FORMULA_COUNT)
async def typeset_formula(pool: TypesetterPool, tex: str, is_display: bool) -> Node:
    """Return `{text, parts}` or `{error}`. The result is shared through the cache: do not modify it."""
    if len(tex) > MAX_FORMULA_LENGTH:
        return {"error": f"length={len(tex)} exceeds max_length={MAX_FORMULA_LENGTH}"}
    return await asyncio.wrap_future(pool.executor.submit(pool.run_in_worker, tex, is_display))
