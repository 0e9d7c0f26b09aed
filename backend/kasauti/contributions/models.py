from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, and_, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from kasauti.accounts.models import User
from kasauti.connections.conditions import is_unblocked
from kasauti.core.database import Base, UuidPrimaryKey
from kasauti.uploads.models import Upload

EXCERPT_LENGTH = 200
IS_LISTED_SQL = "hidden_at IS NULL AND deleted_at IS NULL"
# This configuration stems Devanagari words as Hindi and ASCII words as English.
SEARCH_CONFIGURATION = "hindi"


def build_search_vector_sql(column_name: str) -> str:
    """Fold the spellings that Hindi writers interchange: chandrabindu to anusvara, and no nukta."""
    folded_text = f"translate(normalize({column_name}, NFD), chr(2305) || chr(2364), chr(2306))"
    return f"to_tsvector('{SEARCH_CONFIGURATION}', {folded_text})"


def build_image_index() -> Index:
    return Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL"))


class Contribution(Base):
    """Deletion erases the content and keeps the row, so replies, votes and reports need no cascade."""

    __abstract__ = True
    resource_name: ClassVar[str]

    id: Mapped[UuidPrimaryKey]
    # Increases with each insert.
    number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The Markdown source, its node tree, and the text of that tree.
    text: Mapped[str]
    body: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    plain_text: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))
    vote_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @declared_attr
    def author(cls) -> Mapped[User]:  # noqa: N805
        return relationship(lazy="raise")

    @declared_attr
    def image(cls) -> Mapped[Upload | None]:  # noqa: N805
        return relationship(lazy="raise")

    @property
    def excerpt(self) -> str:
        return " ".join(self.plain_text.split())[:EXCERPT_LENGTH]

    def erase_content(self, now: datetime) -> None:
        self.text = self.plain_text = ""
        self.body = []
        self.image_id = None
        self.deleted_at = now

    @classmethod
    def is_listed(cls) -> ColumnElement[bool]:
        return and_(cls.hidden_at.is_(None), cls.deleted_at.is_(None))

    @classmethod
    def is_visible_to(cls, viewer_id: UUID) -> ColumnElement[bool]:
        return and_(cls.is_listed(), is_unblocked(viewer_id, cls.author_id))


class ContributionVote(Base):
    """A like or an upvote."""

    __tablename__ = "contribution_votes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # No foreign key: it is the id of a row in any table of `Contribution`.
    contribution_id: Mapped[UUID] = mapped_column(primary_key=True)
