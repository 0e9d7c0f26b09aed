from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from kasauti.accounts.addresses import EmailAddress, PhoneNumber
from kasauti.accounts.models import Language
from kasauti.core.schemas import ApiModel

DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=30)]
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
