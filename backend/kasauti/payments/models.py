from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.accounts.models import User
from kasauti.core.database import Base, UuidPrimaryKey
from kasauti.payments.gateway import ChargeStatus


class PaymentMethod(StrEnum):
    CARD = "card"
    WALLET = "wallet"


class RefundReason(StrEnum):
    TEST_CANCELLED = "test_cancelled"
    LATE_PAYMENT = "late_payment"
    DUPLICATE_PAYMENT = "duplicate_payment"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # Failed, and replaced by a new row, whose id is a new idempotency key.
    RETRIED = "retried"


class Refund(Base):
    """The return of a whole payment to its original method."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(
            "uq_refunds_payment_id", "payment_id", unique=True, postgresql_where=text("status <> 'retried'")
        ),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id", postgresql_include=["amount_inr"]),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        CheckConstraint("(status = 'pending') = (next_check_at IS NOT NULL)", name="pending_is_scheduled"),
    )

    id: Mapped[UuidPrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    # The amount of the payment, so that totals need no join.
    amount_inr: Mapped[int]
    reason: Mapped[RefundReason]
    status: Mapped[RefundStatus]
    gateway_reference: Mapped[str | None]
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None]


class Payment(Base):
    """One attempt to pay one fee. A refunded payment stays SUCCEEDED."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "method", "created_at", "id"),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        CheckConstraint("amount_inr > 0", name="positive_amount"),
        CheckConstraint("status <> 'pending' OR next_check_at IS NOT NULL", name="pending_is_scheduled"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    exam_paper_id: Mapped[UUID] = mapped_column(ForeignKey("exam_papers.id"), index=True)
    # The test's title when it was paid for, so that a receipt never changes.
    title: Mapped[str]
    title_hi: Mapped[str | None]
    method: Mapped[PaymentMethod]
    amount_inr: Mapped[int]
    status: Mapped[ChargeStatus]
    checkout_url: Mapped[str | None]
    gateway_reference: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # A charge that succeeds at or after this time is refunded.
    expires_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise")
    refund: Mapped[Refund | None] = relationship(
        primaryjoin="and_(Refund.payment_id == Payment.id, Refund.status != literal_column(\"'retried'\"))",
        viewonly=True,
        lazy="raise",
    )
