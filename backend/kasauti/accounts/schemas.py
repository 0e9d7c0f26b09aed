from datetime import datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kasauti.accounts.addresses import EmailAddress, PhoneNumber
from kasauti.accounts.display_names import DisplayName
from kasauti.accounts.models import Language, StaffRole
from kasauti.core.schemas import ApiModel

SixDigitCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class AddressRequest(ApiModel):
    email: EmailAddress | None = None
    phone: PhoneNumber | None = None

    @model_validator(mode="after")
    def require_one_address(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("exactly one of email and phone is required")
        return self

    @property
    def address(self) -> str:
        return str(self.email or self.phone)


class CodeRequest(AddressRequest):
    language: Language = Language.ENGLISH


class CodeRequestResponse(ApiModel):
    expires_in_sec: int


class VerificationRequest(AddressRequest):
    code: SixDigitCode


class TokenResponse(ApiModel):
    token: str
    user_id: UUID


class UserSummary(ApiModel):
    """All that one student may see of another in a list. A deleted user has no `display_name`."""

    id: UUID
    display_name: str | None
    is_deleted: bool
    is_expert: bool


class StaffAccount(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    roles: list[StaffRole]
    credentials: str | None
    biography: str | None
    created_at: datetime


class StaffAccountRequest(ApiModel):
    """Empty `roles` removes the account's access to the console."""

    email: EmailAddress
    display_name: DisplayName
    roles: list[StaffRole] = Field(max_length=len(StaffRole))
    credentials: str = Field(default="", max_length=150)
    biography: str = Field(default="", max_length=1000)


class AuditEntryResponse(ApiModel):
    id: int
    actor: StaffAccount
    action: str
    details: dict[str, Any]
    created_at: datetime
