"""Runs the production entries as child processes on loopback, for benchmarks and fault tests."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.ports import wait_until_listening
from kasauti.core.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parent.parent
STOP_TIMEOUT_SEC = 30


def build_environment(settings: Settings) -> dict[str, str]:
    """Every other setting is empty, so a child inherits no real pooler or gateway from the shell."""
    return {
        **dict.fromkeys(map(str.upper, Settings.model_fields), ""),
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATA_ENCRYPTION_KEY": settings.data_encryption_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SUPPORT_EMAIL": settings.support_email,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
    }


def build_command(*arguments: str) -> list[str]:
    """KASAUTI_EXECUTABLE selects an installed `kasauti` command instead of this checkout."""
    if executable := os.environ.get("KASAUTI_EXECUTABLE"):
        return [executable, *arguments]
    return [sys.executable, "-m", "kasauti", *arguments]


@contextmanager
def run_process(
    command: list[str], variables: dict[str, str], log_path: Path | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Write standard error to `log_path`. On exit send SIGTERM, then SIGKILL after `STOP_TIMEOUT_SEC`."""
    with (
        open(log_path or os.devnull, "ab") as log_file,
        subprocess.Popen(
            command, cwd=BACKEND_DIRECTORY, env=os.environ | variables, stderr=log_file
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_SEC)
            except subprocess.TimeoutExpired:
                process.kill()


@contextmanager
def run_entry(settings: Settings, *arguments: str, **variables: str) -> Iterator[subprocess.Popen[bytes]]:
    """Run `kasauti <arguments>` with extra environment `variables`, and stop it on exit."""
    settings.upload_directory.mkdir(parents=True, exist_ok=True)
    with run_process(build_command(*arguments), build_environment(settings) | variables) as process:
        yield process


@contextmanager
def run_api(settings: Settings, port: int, **variables: str) -> Iterator[subprocess.Popen[bytes]]:
    with run_entry(settings, "api", "--port", str(port), **variables) as process:
        wait_until_listening(port, process=process)
        yield process
