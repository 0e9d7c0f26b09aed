"""Index forum answers by author, to find the questions that only blocked users have answered."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_forum_answers_author_id_question_id", "forum_answers", ["author_id", "question_id"])
