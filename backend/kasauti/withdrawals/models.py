from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasauti.accounts.models import User
from kasauti.core.database import Base, UuidPrimaryKey


class DestinationType(StrEnum):
    BANK = "bank"
    MOBILE_WALLET = "mobile_wallet"


class WithdrawalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    PAID = "paid"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    RETURNED = "returned"


REFERENCE_PREFIX = "KW"
OPEN_STATUSES = (WithdrawalStatus.PENDING, WithdrawalStatus.APPROVED)
REVERSED_STATUSES = (WithdrawalStatus.REJECTED, WithdrawalStatus.CANCELLED, WithdrawalStatus.RETURNED)


class EncryptedDestinationColumns:
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    dest_type: Mapped[DestinationType]
    encrypted_destination: Mapped[bytes]
    # A keyed hash, equal for equal accounts, which finds them without decrypting.
    destination_fingerprint: Mapped[bytes]


class SavedDestination(EncryptedDestinationColumns, Base):
    __tablename__ = "saved_destinations"
    __table_args__ = (UniqueConstraint("user_id", "destination_fingerprint"),)

    id: Mapped[UuidPrimaryKey]
    last_used_at: Mapped[datetime]


class PayoutBatch(Base):
    __tablename__ = "payout_batches"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    last_exported_at: Mapped[datetime | None]


class Withdrawal(EncryptedDestinationColumns, Base):
    __tablename__ = "withdrawals"
    __table_args__ = (
        Index("uq_withdrawals_pending", "user_id", unique=True, postgresql_where=text("status = 'pending'")),
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "number"),
        Index(None, "status", "number"),
        Index(None, "batch_id", "number", postgresql_include=["status", "amount_inr"]),
        Index(None, "destination_fingerprint", "user_id"),
        CheckConstraint("amount_inr > 0", name="positive_amount"),
        CheckConstraint("(status IN ('rejected', 'returned')) = (reason IS NOT NULL)", name="reason"),
        CheckConstraint("status <> 'paid' OR bank_reference IS NOT NULL", name="paid_has_bank_reference"),
        CheckConstraint(
            "batch_id IS NULL OR status IN ('approved', 'paid', 'returned')", name="batch_status"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    amount_inr: Mapped[int]
    status: Mapped[WithdrawalStatus]
    idempotency_key: Mapped[str | None]
    is_closing_account: Mapped[bool] = mapped_column(default=False)
    # The finance reviewer who requested it on behalf of a deleted account.
    reissued_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    bank_reference: Mapped[str | None]
    batch_id: Mapped[int | None] = mapped_column(ForeignKey("payout_batches.id"))
    created_at: Mapped[datetime]
    approved_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    reversed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise", foreign_keys="Withdrawal.user_id")

    @property
    def reference(self) -> str:
        """The identifier that the student and the bank see. A UUID is too long for a bank's field."""
        return f"{REFERENCE_PREFIX}{self.number:08d}"
