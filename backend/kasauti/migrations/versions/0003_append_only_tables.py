"""Refuse UPDATE and DELETE on the tables that are permanent records."""

from alembic import op

revision = "0003"
down_revision = "0002"

APPEND_ONLY_TABLES = ["wallet_transactions"]


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation USING MESSAGE = TG_TABLE_NAME || ' is append-only';
        END $$
        """
    )
    for table in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_row_change()"
        )
