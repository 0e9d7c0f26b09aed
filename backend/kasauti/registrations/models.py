from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.core.database import Base, UuidPrimaryKey
from kasauti.payments.models import Payment


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    REGISTERED = "registered"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (
        UniqueConstraint("user_id", "exam_paper_id"),
        Index(None, "exam_paper_id", "status"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"))
    status: Mapped[RegistrationStatus]
    # The payment that confirmed the registration, or else the latest one. None for a free test.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), unique=True)
    paid_at: Mapped[datetime | None]
    # Set only while PENDING_PAYMENT.
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    payment: Mapped[Payment | None] = relationship(lazy="raise")

    @property
    def checkout_url(self) -> str | None:
        is_payable = self.status == RegistrationStatus.PENDING_PAYMENT
        return self.payment.checkout_url if is_payable and self.payment else None


class RegistrationCounter(Base):
    """The number of REGISTERED rows of a paper. A column of the paper would need an exclusive lock on it."""

    __tablename__ = "registration_counters"

    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), primary_key=True)
    registered_count: Mapped[int]
