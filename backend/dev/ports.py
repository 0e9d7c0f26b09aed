"""Loopback ports for the servers that tests and benchmarks start."""

import socket
import subprocess
import time

POLL_INTERVAL_SEC = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until_listening(
    port: int, timeout_sec: float = 90, *, process: subprocess.Popen[bytes] | None = None
) -> None:
    """Fail at once when `process`, which should listen on `port`, exits."""
    deadline = time.monotonic() + timeout_sec
    while time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex(("127.0.0.1", port)) == 0:
                return
        if process and process.poll() is not None:
            raise ChildProcessError(f"{process.args!r} exited with returncode={process.returncode}")
        time.sleep(POLL_INTERVAL_SEC)
    raise TimeoutError(f"nothing listens on port={port} after timeout_sec={timeout_sec}")
