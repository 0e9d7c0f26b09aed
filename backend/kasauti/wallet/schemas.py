from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from kasauti.core.schemas import ApiModel
from kasauti.wallet.models import TransactionType


class WalletTransactionResponse(ApiModel):
    id: int
    type: TransactionType
    amount_inr: int
    ref_id: UUID = Field(validation_alias=AliasChoices("refId", "reference_id"))
    test_id: UUID | None = Field(validation_alias=AliasChoices("testId", "exam_paper_id"))
    attempt_id: UUID | None
    withdrawal_id: UUID | None
    description: str | None
    description_hi: str | None
    created_at: datetime


class WalletTransactionDetail(WalletTransactionResponse):
    balance_after_inr: int


class StatementSummary(ApiModel):
    """`fees_inr` and `withdrawals_inr` are net of reversals and signed like the entries."""

    financial_year: int
    opening_balance_inr: int
    prizes_inr: int
    fees_inr: int
    withdrawals_inr: int
    closing_balance_inr: int


class StudentWinnings(ApiModel):
    user_id: UUID
    display_name: str | None
    email: str | None
    phone: str | None
    prize_count: int
    prizes_inr: int
    largest_prize_inr: int
