from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.accounts.models import User
from kasauti.contributions.models import build_image_index
from kasauti.core.database import Base, UuidPrimaryKey


class TargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    QUESTION = "question"
    ANSWER = "answer"
    MESSAGE = "message"
    PROFILE = "profile"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    CHEATING = "cheating"
    MISLEADING = "misleading"
    OTHER = "other"


class CaseStatus(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class ModerationCase(Base):
    """All reports of one target, which an editor decides together."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        UniqueConstraint("target_type", "target_id"),
        Index(None, "status", "status_changed_at", "id"),
        build_image_index(),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[TargetType]
    # A UUID, or the integer id of a message.
    target_id: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A `TargetSnapshot` from the time the case opened, so that an edit or deletion removes no evidence.
    snapshot: Mapped[dict[str, Any]]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))
    status: Mapped[CaseStatus]
    status_changed_at: Mapped[datetime]
    report_count: Mapped[int] = mapped_column(server_default="0")

    author: Mapped[User] = relationship(lazy="raise")


class AbuseReport(Base):
    __tablename__ = "abuse_reports"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id"), primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime]

    reporter: Mapped[User] = relationship(lazy="raise")


class UserSuspension(Base):
    """Why `User.suspended_at` is set."""

    __tablename__ = "user_suspensions"
    __table_args__ = (Index(None, "created_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    editor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise", foreign_keys=user_id)
    editor: Mapped[User] = relationship(lazy="raise", foreign_keys=editor_id)
