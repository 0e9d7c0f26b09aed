from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


class ConnectionStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"


class UserConnection(Base):
    """At most one row per pair of users, whichever of them asked. A block deletes it."""

    __tablename__ = "user_connections"
    __table_args__ = (
        CheckConstraint("from_id <> to_id", name="distinct_users"),
        Index(
            "uq_user_connections_pair",
            text("LEAST(from_id, to_id)"),
            text("GREATEST(from_id, to_id)"),
            unique=True,
        ),
        Index(None, "from_id", "to_id"),
        Index(None, "to_id", "from_id"),
    )

    id: Mapped[UuidPrimaryKey]
    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    to_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ConnectionStatus]
    # The time of the request, and then of its acceptance.
    updated_at: Mapped[datetime]


class UserBlock(Base):
    """Separate from `UserConnection`, because two users can block and unblock each other independently."""

    __tablename__ = "user_blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(None, "blocked_id", "blocker_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
