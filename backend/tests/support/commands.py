"""Runs the `kasauti` command in the test's process."""

import asyncio

from click.testing import CliRunner
from pydantic import SecretStr

from dev.processes import build_environment
from kasauti.cli import main


async def run_command(settings, *arguments, **variables):
    """Return Click's result. A variable whose value is None is unset."""
    environment = build_environment(settings) | variables
    return await asyncio.to_thread(
        CliRunner().invoke, main, arguments, env=environment, catch_exceptions=False
    )


def replace_data_key(settings, key):
    return settings.model_copy(update={"data_encryption_key": SecretStr(key)})


async def run_rotation(previous_settings, settings):
    previous_key = previous_settings.data_encryption_key.get_secret_value()
    return await run_command(settings, "rotate-data-key", PREVIOUS_DATA_ENCRYPTION_KEY=previous_key)
