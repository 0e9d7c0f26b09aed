from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, and_, exists, literal_column, or_, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.accounts.models import Language, TargetExam
from kasauti.connections.conditions import is_unblocked
from kasauti.contributions.models import (
    IS_LISTED_SQL,
    Contribution,
    build_image_index,
    build_search_vector_sql,
)
from kasauti.core.database import Base

# The value of `Post.subject` for a post without one. Unlike null, an index can look it up by equality.
NO_SUBJECT = ""
SEGMENT_COLUMN_NAMES = ("exam", "language", "subject", "created_at", "number")


class PostKind(StrEnum):
    POST = "post"
    RESOURCE = "resource"
    CURATED = "curated"


class Post(Contribution):
    """The author of a curated post is the editor who wrote it, and students are not told who that is."""

    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_segment", *SEGMENT_COLUMN_NAMES, postgresql_where=text(IS_LISTED_SQL)),
        Index(
            "ix_posts_resource_segment",
            *SEGMENT_COLUMN_NAMES,
            postgresql_where=text(f"kind = 'resource' AND {IS_LISTED_SQL}"),
        ),
        Index("ix_posts_curated", "number", postgresql_where=text("kind = 'curated'")),
        Index(
            None,
            "author_id",
            "created_at",
            "number",
            postgresql_where=text(f"kind <> 'curated' AND {IS_LISTED_SQL}"),
        ),
        Index(None, "search_vector", postgresql_using="gin"),
        build_image_index(),
    )
    resource_name = "post"

    kind: Mapped[PostKind]
    exam: Mapped[TargetExam]
    language: Mapped[Language]
    subject: Mapped[str] = mapped_column(server_default=NO_SUBJECT)
    link_url: Mapped[str | None]
    comment_count: Mapped[int] = mapped_column(server_default="0")
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(build_search_vector_sql("plain_text"), persisted=True), deferred=True
    )

    def erase_content(self, now: datetime) -> None:
        super().erase_content(now)
        self.link_url = None

    @classmethod
    def is_personal(cls) -> ColumnElement[bool]:
        """A literal, because a prepared statement cannot match a parameter to the partial index."""
        return cls.kind != literal_column("'curated'")

    @classmethod
    def is_visible_to(cls, viewer_id: UUID) -> ColumnElement[bool]:
        is_reachable = or_(cls.kind == PostKind.CURATED, is_unblocked(viewer_id, cls.author_id))
        return and_(cls.is_listed(), is_reachable)


class PostComment(Contribution):
    __tablename__ = "post_comments"
    __table_args__ = (Index(None, "post_id", "number"), build_image_index())
    resource_name = "comment"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))

    @classmethod
    def is_visible_to(cls, viewer_id: UUID) -> ColumnElement[bool]:
        is_post_visible = exists().where(Post.id == cls.post_id, Post.is_visible_to(viewer_id))
        return and_(super().is_visible_to(viewer_id), is_post_visible)


class SavedPost(Base):
    __tablename__ = "saved_posts"
    __table_args__ = (Index(None, "user_id", "created_at", "post_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    created_at: Mapped[datetime]
