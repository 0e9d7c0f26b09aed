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


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATA_ENCRYPTION_KEY": settings.data_encryption_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SUPPORT_EMAIL": settings.support_email,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_SENDER": settings.smtp_sender,
    }


@contextmanager
def run_entry(settings: Settings, *arguments: str, **variables: str) -> Iterator[subprocess.Popen[bytes]]:
    """Run `kasauti <arguments>` with extra environment `variables`, and stop it on exit."""
    with subprocess.Popen(
        [sys.executable, "-m", "kasauti", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | build_environment(settings) | variables,
        stderr=subprocess.DEVNULL,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(settings: Settings, port: int, **variables: str) -> Iterator[subprocess.Popen[bytes]]:
    with run_entry(settings, "api", "--port", str(port), **variables) as process:
        wait_until_listening(port)
        yield process
