"""Alembic migrations, shipped in the wheel."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, NullPool, create_engine

from kasauti.core.database import CONNECTION_OPTIONS, build_sqlalchemy_url


class SchemaRevisionError(Exception):
    pass


def create_migration_engine(database_url: str) -> Engine:
    return create_engine(
        build_sqlalchemy_url(database_url), poolclass=NullPool, connect_args=CONNECTION_OPTIONS
    )


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "kasauti:migrations")
    return config


def list_pending_revisions(database_url: str) -> list[str]:
    """Return the revisions that the database lacks, oldest first. Raise if a later release migrated it."""
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    revisions = [script.revision for script in scripts.walk_revisions()][::-1]
    with create_migration_engine(database_url).connect() as connection:
        stored_revision = MigrationContext.configure(connection).get_current_revision()
    if stored_revision is None:
        return revisions
    if stored_revision not in revisions:
        raise SchemaRevisionError(
            f"database has revision={stored_revision}, but this release ends at revision={revisions[-1]}; "
            "install the release that migrated it"
        )
    return revisions[revisions.index(stored_revision) + 1 :]


def require_current_schema(database_url: str) -> None:
    if revisions := list_pending_revisions(database_url):
        raise SchemaRevisionError(f"database lacks revisions {', '.join(revisions)}; run `kasauti migrate`")


def upgrade_database(database_url: str) -> list[str]:
    """Apply the pending revisions in one transaction, and return them."""
    revisions = list_pending_revisions(database_url)
    command.upgrade(build_alembic_config(database_url), "head")
    return revisions
