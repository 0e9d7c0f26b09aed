from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kasauti.accounts.schemas import SixDigitCode
from kasauti.core.pagination import MAX_PAGE_SIZE
from kasauti.core.schemas import ApiModel
from kasauti.core.settings import Settings
from kasauti.withdrawals.destinations import DestinationFields, DestinationResponse, decrypt_destination
from kasauti.withdrawals.models import DestinationType, Withdrawal, WithdrawalStatus

MAX_AMOUNT_INR = 10**9
MAX_REASON_LENGTH = 500
BANK_REFERENCE_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9/_-]{3,63}$"

Reason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_REASON_LENGTH)]
BankReference = Annotated[str, StringConstraints(strip_whitespace=True, pattern=BANK_REFERENCE_PATTERN)]


class WithdrawalRequest(DestinationFields):
    """Names a saved destination by `destinationId`, or a new one by `destType` and its fields."""

    amount_inr: int = Field(ge=1, le=MAX_AMOUNT_INR)
    destination_id: UUID | None = None
    should_save_destination: bool = True
    idempotency_key: str | None = Field(default=None, min_length=1, max_length=200)
    confirmation_code: SixDigitCode | None = None

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        if (self.destination_id is None) == (self.dest_type is None):
            raise ValueError("exactly one of destinationId and destType is required")
        return self


class WithdrawalFields(ApiModel):
    id: UUID
    reference: str
    amount_inr: int
    status: WithdrawalStatus
    reason: str | None
    bank_reference: str | None
    is_closing_account: bool
    created_at: datetime
    approved_at: datetime | None
    paid_at: datetime | None
    reversed_at: datetime | None


class WithdrawalResponse(DestinationResponse, WithdrawalFields):
    pass


def build_withdrawal_response(
    settings: Settings, withdrawal: Withdrawal, *, is_masked: bool = True
) -> WithdrawalResponse:
    return WithdrawalResponse(
        **WithdrawalFields.model_validate(withdrawal).model_dump(),
        **decrypt_destination(settings, withdrawal).describe(is_masked=is_masked),
    )


class WalletSummary(ApiModel):
    balance_inr: int
    on_hold_inr: int
    total_won_inr: int
    prize_count: int
    min_withdrawal_inr: int
    open_withdrawals: list[WithdrawalResponse]


class WithdrawalFailure(ApiModel):
    status: WithdrawalStatus
    reason: str


class SavedDestinationResponse(DestinationResponse):
    id: UUID
    last_failure: WithdrawalFailure | None = Field(
        description="Set when the student's latest withdrawal to this destination was rejected or returned."
    )


class WithdrawalOptions(ApiModel):
    """The name tables let the app look up an IFSC without a request."""

    saved_destinations: list[SavedDestinationResponse]
    bank_names: dict[str, str]
    wallet_provider_names: dict[str, str]


class ConfirmationCodeResponse(ApiModel):
    address: str
    expires_in_sec: int


class StudentContact(ApiModel):
    id: UUID
    display_name: str | None
    email: str | None
    phone: str | None
    created_at: datetime


class StaffWithdrawal(WithdrawalResponse):
    student: StudentContact
    batch_id: int | None
    reissued_by_id: UUID | None
    total_won_inr: int
    prize_count: int
    is_destination_shared: bool


class StaffWithdrawalDetail(StaffWithdrawal):
    balance_inr: int
    is_reissuable: bool
    students_sharing_destination: list[StudentContact]


class WithdrawalTotal(ApiModel):
    count: int
    amount_inr: int


class WithdrawalQueueSummary(ApiModel):
    pending: WithdrawalTotal
    unbatched: WithdrawalTotal
    awaiting_bank: WithdrawalTotal


class WithdrawalRejection(ApiModel):
    reason: Reason
    expected_status: Literal[WithdrawalStatus.PENDING, WithdrawalStatus.APPROVED] = Field(
        default=WithdrawalStatus.PENDING,
        description="The status that the reviewer saw, so that no unseen approval is overruled.",
    )


class WithdrawalSelection(ApiModel):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class BulkWithdrawalRejection(WithdrawalSelection, WithdrawalRejection):
    pass


class SkippedWithdrawal(ApiModel):
    id: UUID
    code: str


class BulkReviewOutcome(ApiModel):
    reviewed_ids: list[UUID]
    skipped: list[SkippedWithdrawal]


class PayoutResult(ApiModel):
    status: Literal[WithdrawalStatus.PAID, WithdrawalStatus.RETURNED]
    bank_reference: BankReference | None = None
    reason: Reason | None = None

    @model_validator(mode="after")
    def require_evidence(self) -> Self:
        if self.status == WithdrawalStatus.PAID and self.bank_reference is None:
            raise ValueError("status=paid requires a bank reference")
        if self.status == WithdrawalStatus.RETURNED and self.reason is None:
            raise ValueError("status=returned requires a reason")
        return self


class PayoutBatchRequest(ApiModel):
    dest_type: DestinationType | None = None


class PayoutBatchResponse(ApiModel):
    id: int
    created_at: datetime
    last_exported_at: datetime | None
    total: WithdrawalTotal
    awaiting_bank: WithdrawalTotal
    paid: WithdrawalTotal
    returned: WithdrawalTotal


class PayoutRowError(ApiModel):
    row: int
    message: str


class PayoutImportOutcome(ApiModel):
    paid: WithdrawalTotal
    returned: WithdrawalTotal
    returned_after_payment: WithdrawalTotal = Field(description="The part of `returned` recorded as paid.")
    unchanged_count: int
    # The batch's withdrawals that have no result even after this file.
    awaiting_count: int
