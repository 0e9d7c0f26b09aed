"""Record whether a cancelled test had started, since students have then seen its questions."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "exam_papers",
        sa.Column("was_cancelled_after_start", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute(
        "UPDATE exam_papers SET was_cancelled_after_start = true WHERE stored_state = 'cancelled' "
        "AND EXISTS (SELECT FROM attempts WHERE exam_paper_id = exam_papers.id)"
    )
