"""Runs aggregates over all answers of a paper."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import Select, Table, insert, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import DropTable

from kasauti.core.database import Base


async def raise_work_memory(session: AsyncSession) -> None:
    """Keep the hash tables and sorts of 100,000 attempts in memory until the transaction ends."""
    await session.execute(text("SET LOCAL work_mem = '128MB'"))


@asynccontextmanager
async def materialize_query(session: AsyncSession, statement: Select[Any]) -> AsyncIterator[Table]:
    """Store the rows of `statement` in a temporary table.

    PostgreSQL runs CREATE TABLE AS on several cores, but the SELECT of an INSERT on only one.
    After an error, the rollback drops the table.
    """
    create_table = statement.into("materialized_rows", temporary=True)
    await session.execute(create_table)
    await session.execute(text(f"ANALYZE {create_table.table.name}"))
    yield create_table.table
    await session.execute(DropTable(create_table.table))


async def insert_selected_rows(session: AsyncSession, model: type[Base], statement: Select[Any]) -> None:
    """Insert the rows of `statement`, whose columns are named after those of `model`."""
    await session.execute(insert(model).from_select(statement.selected_columns.keys(), statement))
