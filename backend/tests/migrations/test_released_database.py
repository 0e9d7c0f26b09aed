"""A database of the released version keeps its data through every later migration."""

import asyncio

import psycopg
import pytest
from psycopg import sql
from sqlalchemy import select

from kasauti.accounts.models import StaffRole, User
from kasauti.migrations import upgrade_database
from kasauti.withdrawals.models import Withdrawal
from tests.fakes.clock import FakeClock
from tests.faults.deployment import open_backend
from tests.fuzzing.operations import list_operations
from tests.support.backend import read_json
from tests.support.commands import replace_data_key, run_command, run_rotation

SELECT_COLUMNS = """
    SELECT table_name, array_agg(CAST(column_name AS text)) FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
"""
# As "table.column". A migration that rewrites or drops one lists it here, and tests the new values itself.
MIGRATED_COLUMNS = set()
NEW_KEY = "replacement-encryption-key-0123456789"
EXPECTED_NUMBERS = ["001234567890123456", "001234567890123456", "+919876543210"]


def fetch_columns_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        return {
            table: [column for column in columns if f"{table}.{column}" not in MIGRATED_COLUMNS]
            for table, columns in connection.execute(SELECT_COLUMNS)
        }


def fetch_rows_by_table(database_url, columns_by_table):
    rows_by_table = {}
    with psycopg.connect(database_url) as connection:
        for table, columns in columns_by_table.items():
            statement = sql.SQL("SELECT CAST(ROW({}) AS text) FROM {} ORDER BY 1").format(
                sql.SQL(", ").join(map(sql.Identifier, columns)), sql.Identifier(table)
            )
            rows_by_table[table] = connection.execute(statement).fetchall()
    return rows_by_table


@pytest.fixture
async def upgraded_settings(released_settings):
    await asyncio.to_thread(upgrade_database, released_settings.database_url)
    return released_settings


async def read_destination_numbers(settings):
    async with open_backend(settings, FakeClock()) as backend:
        reviewer = await backend.create_staff("finance")
        ids = await backend.fetch_all(select(Withdrawal.id).order_by(Withdrawal.number))
        details = [read_json(await reviewer.get(f"/staff/withdrawals/{id_}")) for id_ in ids]
    return [detail["accountNumber"] or detail["walletNumber"] for detail in details]


def test_upgrade_keeps_every_stored_value(released_settings):
    database_url = released_settings.database_url
    columns_by_table = fetch_columns_by_table(database_url)
    expected_rows = fetch_rows_by_table(database_url, columns_by_table)

    upgrade_database(database_url)

    assert fetch_rows_by_table(database_url, columns_by_table) == expected_rows
    assert [table for table, rows in expected_rows.items() if not rows] == ["user_presences"]


async def test_lists_and_jobs_read_the_upgraded_rows(upgraded_settings, app):
    paths = [
        operation.path
        for operation in list_operations(app.openapi())
        if operation.method == "GET" and not any(parameter["required"] for parameter in operation.parameters)
    ]
    async with open_backend(upgraded_settings, FakeClock()) as backend:
        backend.clock.advance(days=1)
        [winner] = await backend.fetch_all(select(User).join(Withdrawal.user).where(Withdrawal.batch_id == 1))
        student, staff = await backend.sign_in(winner), await backend.create_staff(*StaffRole)

        await backend.run_jobs()

        statuses = {
            path: (await (staff if path.startswith("/staff/") else student).get(path)).status_code
            for path in paths
        }
    assert {path: status for path, status in statuses.items() if status != 200} == {}


async def test_released_destinations_decrypt_before_and_after_a_key_rotation(upgraded_settings):
    rotated_settings = replace_data_key(upgraded_settings, NEW_KEY)
    assert await read_destination_numbers(upgraded_settings) == EXPECTED_NUMBERS

    result = await run_rotation(upgraded_settings, rotated_settings)

    assert result.output.startswith("re-encrypted row_count=6;")
    assert await read_destination_numbers(rotated_settings) == EXPECTED_NUMBERS


async def test_entry_refuses_the_released_schema(released_settings):
    result = await run_command(released_settings, "worker")

    assert result.output.startswith("Error: database lacks revisions 0004, ")
