from sqlalchemy import text

from kasauti.core.database import Base

TABLES_WITH_TRIGGERS = text("SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal")


async def delete_all_rows(engine):
    """Empty every table. DELETE is much faster than TRUNCATE on tables this small."""
    async with engine.begin() as connection:
        append_only_tables = (await connection.scalars(TABLES_WITH_TRIGGERS)).all()
        statements = [
            *(f"ALTER TABLE {table} DISABLE TRIGGER USER" for table in append_only_tables),
            *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
            *(f"ALTER TABLE {table} ENABLE TRIGGER USER" for table in append_only_tables),
        ]
        await connection.exec_driver_sql(";".join(statements), execution_options={"no_parameters": True})
