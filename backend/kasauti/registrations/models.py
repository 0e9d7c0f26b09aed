from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base, UuidPrimaryKey


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    REGISTERED = "registered"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (UniqueConstraint("user_id", "exam_paper_id"), Index(None, "exam_paper_id", "status"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"))
    status: Mapped[RegistrationStatus]
    paid_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
