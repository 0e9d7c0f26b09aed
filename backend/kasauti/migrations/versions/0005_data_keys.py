"""Record the id of DATA_ENCRYPTION_KEY."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "data_keys",
        sa.Column("id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_keys")),
    )
    op.create_index("uq_data_keys_single_row", "data_keys", [sa.text("(true)")], unique=True)
