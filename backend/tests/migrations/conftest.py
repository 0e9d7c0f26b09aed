from pathlib import Path

import psycopg
import pytest
from alembic import command

from dev.databases import create_empty_database
from dev.settings import build_development_settings
from kasauti.migrations import build_alembic_config

RELEASED_REVISION = "0003"
RELEASED_ROWS_PATH = Path(__file__).with_name(f"revision_{RELEASED_REVISION}.sql")


@pytest.fixture
def released_settings(tmp_path):
    """The settings of a database as version 1.0.0 left it, with rows in every permanent table."""
    with create_empty_database() as database_url:
        command.upgrade(build_alembic_config(database_url), RELEASED_REVISION)
        with psycopg.connect(database_url) as connection:
            connection.execute(RELEASED_ROWS_PATH.read_bytes())
        yield build_development_settings(database_url, upload_directory=tmp_path)
