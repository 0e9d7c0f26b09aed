from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, Text, false, literal_column, text, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.core.database import Base, UuidPrimaryKey


class TargetExam(StrEnum):
    JEE = "JEE"
    NEET = "NEET"
    UPSC = "UPSC"


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"


class StaffRole(StrEnum):
    EXPERT = "expert"
    EDITOR = "editor"
    FINANCE = "finance"
    ADMIN = "admin"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_display_name_trigram",
            "display_name",
            postgresql_using="gin",
            postgresql_ops={"display_name": "gin_trgm_ops"},
        ),
        Index(
            "ix_users_sort_name",
            literal_column("lower(display_name)").label("sort_name"),
            "id",
            # The C collation lets one index serve both LIKE 'prefix%' and ORDER BY.
            postgresql_ops={"sort_name": 'COLLATE "C"'},
        ),
        Index(None, "target_exam", "language", "created_at"),
        Index("ix_users_staff", "created_at", postgresql_where=text("roles <> '{}'")),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    target_exam: Mapped[TargetExam | None]
    interests: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH, server_default="en")
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    # An expert's qualifications and biography, shown to students on the tests that they wrote.
    credentials: Mapped[str | None]
    biography: Mapped[str | None]
    is_on_leaderboards: Mapped[bool] = mapped_column(default=True, server_default=true())
    are_results_public: Mapped[bool] = mapped_column(default=False, server_default=false())
    muted_notification_categories: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def is_onboarded(self) -> bool:
        return self.display_name is not None and self.target_exam is not None

    @property
    def is_expert(self) -> bool:
        return StaffRole.EXPERT in self.roles or StaffRole.EDITOR in self.roles


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    WITHDRAWAL = "withdrawal"


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    address: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "actor_id", "id"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]

    actor: Mapped[User] = relationship(lazy="raise")
