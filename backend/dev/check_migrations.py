"""Runs `alembic check` on a scratch database: it fails when the models and the migrations differ."""

from alembic import command

from dev.databases import create_scratch_database
from kasauti.migrations import build_alembic_config

if __name__ == "__main__":
    with create_scratch_database() as database_url:
        command.check(build_alembic_config(database_url))
