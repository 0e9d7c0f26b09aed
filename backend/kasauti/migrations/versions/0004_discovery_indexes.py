"""Index users by name and attempts by participant, for people search and suggestions."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_users_sort_name", "users", [sa.text('(lower(display_name) COLLATE "C")'), "id"])
    op.create_index("ix_attempts_exam_paper_id_user_id", "attempts", ["exam_paper_id", "user_id"])
    op.drop_index("ix_attempts_exam_paper_id", "attempts")
    # An expression index has no statistics until its table is analysed.
    op.execute("ANALYZE users")
