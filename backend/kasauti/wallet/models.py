from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base


class TransactionType(StrEnum):
    PRIZE = "prize"
    FEE = "fee"
    WITHDRAWAL = "withdrawal"
    REVERSAL = "reversal"


class Wallet(Base):
    """The sum of one user's transactions. Only `ledger` writes it, and its row lock serialises them."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_inr >= 0", name="non_negative_balance"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance_inr: Mapped[int] = mapped_column(BigInteger)


class WalletTransaction(Base):
    """A ledger entry. A trigger refuses UPDATE and DELETE."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        UniqueConstraint("type", "reference_id"),
        CheckConstraint(
            "type IN ('prize', 'reversal') AND amount_inr > 0"
            " OR type IN ('fee', 'withdrawal') AND amount_inr < 0",
            name="sign_matches_type",
        ),
        Index(None, "user_id", "created_at", "id", postgresql_include=["type", "amount_inr"]),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("wallets.user_id"))
    type: Mapped[TransactionType]
    amount_inr: Mapped[int]
    # The attempt of a prize, the payment of a fee, or the withdrawal. A reversal repeats the reference of
    # the entry that it reverses.
    reference_id: Mapped[UUID]
    # Null for a withdrawal and its reversal.
    exam_paper_id: Mapped[UUID | None]
    # The paper's title or the receiving institution's name, as it was when the entry was posted.
    description: Mapped[str | None]
    description_hi: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def withdrawal_id(self) -> UUID | None:
        return self.reference_id if self.exam_paper_id is None else None

    @property
    def attempt_id(self) -> UUID | None:
        return self.reference_id if self.type == TransactionType.PRIZE else None


class YearlyWinnings(Base):
    """The totals of one user's prize entries in one financial year. Only `ledger` writes it."""

    __tablename__ = "yearly_winnings"
    __table_args__ = (Index(None, "financial_year", "prizes_inr", "user_id"),)

    # The entries that it sums have the foreign key. A second check per prize would slow publishing.
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    financial_year: Mapped[int] = mapped_column(primary_key=True)
    prize_count: Mapped[int]
    prizes_inr: Mapped[int] = mapped_column(BigInteger)
    largest_prize_inr: Mapped[int]
