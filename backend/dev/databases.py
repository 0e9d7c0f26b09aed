"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from kasauti.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/kasauti_dev"
UNREACHABLE_MESSAGE = "Cannot reach PostgreSQL at {url}: start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/NAME"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(drivername="postgresql", database=name).render_as_string(False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        message = UNREACHABLE_MESSAGE.format(url=make_url(database_url))
        raise SystemExit(f"{str(error).strip()}\n{message}") from None


def create_missing_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def prepare_database(database_url: str) -> None:
    create_missing_database(database_url)
    upgrade_database(database_url)


def drop_database(database_url: str) -> None:
    """WITH (FORCE) would fail for a role that is not a superuser while autovacuum is in the database."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"kasauti_scratch_{uuid4().hex[:12]}")
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new migrated database, and drop it afterwards."""
    with create_empty_database() as database_url:
        upgrade_database(database_url)
        yield database_url


if __name__ == "__main__":
    prepare_database(get_database_url())
