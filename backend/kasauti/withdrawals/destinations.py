"""Where a withdrawal is paid: validation, masking, encryption at rest and the saved destinations."""

import hmac
import os
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import BeforeValidator, StringConstraints, model_validator
from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.addresses import PhoneNumber
from kasauti.core.errors import NotFoundError
from kasauti.core.schemas import ApiModel
from kasauti.core.settings import Settings, derive_key
from kasauti.withdrawals.banks import BANK_CODE_LENGTH, BANK_NAMES
from kasauti.withdrawals.models import DestinationType, EncryptedDestinationColumns, SavedDestination

NONCE_SIZE = 12
VISIBLE_DIGIT_COUNT = 4
MAX_SAVED_DESTINATION_COUNT = 5


class WalletProvider(StrEnum):
    PAYTM = "paytm"
    PHONEPE = "phonepe"
    AMAZON_PAY = "amazon_pay"
    MOBIKWIK = "mobikwik"
    AIRTEL_MONEY = "airtel_money"


WALLET_PROVIDER_NAMES = {
    WalletProvider.PAYTM: "Paytm",
    WalletProvider.PHONEPE: "PhonePe",
    WalletProvider.AMAZON_PAY: "Amazon Pay",
    WalletProvider.MOBIKWIK: "MobiKwik",
    WalletProvider.AIRTEL_MONEY: "Airtel Money",
}
REQUIRED_FIELDS = {
    DestinationType.BANK: ("account_number", "ifsc", "holder_name"),
    DestinationType.MOBILE_WALLET: ("wallet_number",),
}


def normalize_identifier(value: object) -> object:
    return "".join(value.replace("-", " ").split()).upper() if isinstance(value, str) else value


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


AccountNumber = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{9,18}$"), BeforeValidator(normalize_identifier)
]
Ifsc = Annotated[
    str, StringConstraints(pattern=r"^[A-Z]{4}0[A-Z0-9]{6}$"), BeforeValidator(normalize_identifier)
]
HolderName = Annotated[
    str, StringConstraints(pattern=r"^[^\x00-\x1f\x7f]{2,100}$"), BeforeValidator(collapse_whitespace)
]


class DestinationFields(ApiModel):
    dest_type: DestinationType | None = None
    account_number: AccountNumber | None = None
    ifsc: Ifsc | None = None
    holder_name: HolderName | None = None
    wallet_provider: WalletProvider | None = None
    wallet_number: PhoneNumber | None = None

    @model_validator(mode="after")
    def require_fields_of_type(self) -> Self:
        if self.dest_type is None:
            return self
        if missing_names := [name for name in REQUIRED_FIELDS[self.dest_type] if getattr(self, name) is None]:
            raise ValueError(f"dest_type={self.dest_type} requires {', '.join(missing_names)}")
        if self.account_number and self.wallet_number:
            raise ValueError("account_number and wallet_number are mutually exclusive")
        return self


class DestinationResponse(ApiModel):
    """`account_number` and `wallet_number` are masked everywhere but on finance routes."""

    dest_type: DestinationType
    institution_name: str | None
    last_digits: str
    account_number: str | None
    ifsc: str | None
    holder_name: str | None
    wallet_provider: WalletProvider | None
    wallet_number: str | None


class Destination(DestinationFields):
    dest_type: DestinationType

    @property
    def bank_code(self) -> str:
        return (self.ifsc or "")[:BANK_CODE_LENGTH]

    @property
    def institution_name(self) -> str | None:
        if self.dest_type == DestinationType.BANK:
            return BANK_NAMES.get(self.bank_code)
        return WALLET_PROVIDER_NAMES[self.wallet_provider] if self.wallet_provider else None

    def describe(self, *, is_masked: bool) -> dict[str, Any]:
        """Return the fields of `DestinationResponse`."""
        number_field = "account_number" if self.dest_type == DestinationType.BANK else "wallet_number"
        last_digits = getattr(self, number_field)[-VISIBLE_DIGIT_COUNT:]
        fields = {**self.model_dump(), "institution_name": self.institution_name, "last_digits": last_digits}
        return {**fields, number_field: f"••••{last_digits}"} if is_masked else fields


def create_cipher(settings: Settings) -> AESGCM:
    return AESGCM(derive_key(settings.data_encryption_key, "withdrawal-destination"))


def calculate_fingerprint(settings: Settings, destination: Destination) -> bytes:
    """Banks credit by account number alone, so the branch, holder name and provider are not hashed."""
    identity = destination.wallet_number or f"{destination.bank_code}:{destination.account_number}"
    key = derive_key(settings.data_encryption_key, "withdrawal-destination-fingerprint")
    return hmac.digest(key, identity.encode(), "sha256")


def encrypt_destination(settings: Settings, user_id: UUID, destination: Destination) -> dict[str, Any]:
    """Return the values of `EncryptedDestinationColumns`. The ciphertext is valid only for `user_id`."""
    nonce = os.urandom(NONCE_SIZE)
    ciphertext = create_cipher(settings).encrypt(nonce, destination.model_dump_json().encode(), user_id.bytes)
    return {
        "user_id": user_id,
        "dest_type": destination.dest_type,
        "encrypted_destination": nonce + ciphertext,
        "destination_fingerprint": calculate_fingerprint(settings, destination),
    }


def decrypt_destination(settings: Settings, row: EncryptedDestinationColumns) -> Destination:
    nonce, ciphertext = row.encrypted_destination[:NONCE_SIZE], row.encrypted_destination[NONCE_SIZE:]
    return Destination.model_validate_json(
        create_cipher(settings).decrypt(nonce, ciphertext, row.user_id.bytes)
    )


def select_saved_destinations(user_id: UUID) -> Select[SavedDestination]:
    return select(SavedDestination).filter_by(user_id=user_id).order_by(SavedDestination.last_used_at.desc())


async def get_saved_destination(
    session: AsyncSession, user_id: UUID, destination_id: UUID
) -> SavedDestination:
    saved = await session.scalar(select_saved_destinations(user_id).filter_by(id=destination_id))
    if saved is None:
        raise NotFoundError("saved destination", destination_id)
    return saved


async def is_destination_saved(
    session: AsyncSession, settings: Settings, user_id: UUID, destination: Destination
) -> bool:
    saved_rows = await session.scalars(select_saved_destinations(user_id))
    return any(decrypt_destination(settings, row) == destination for row in saved_rows)


async def save_destination(
    session: AsyncSession, settings: Settings, user_id: UUID, destination: Destination, now: datetime
) -> None:
    """Insert or refresh `destination`, and evict the least recently used past the maximum count."""
    values = {**encrypt_destination(settings, user_id, destination), "last_used_at": now}
    await session.execute(
        insert(SavedDestination)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id", "destination_fingerprint"], set_=values)
    )
    evicted = select_saved_destinations(user_id).offset(MAX_SAVED_DESTINATION_COUNT)
    await session.execute(
        delete(SavedDestination).where(
            SavedDestination.id.in_(evicted.with_only_columns(SavedDestination.id))
        )
    )


async def erase_saved_destinations(session: AsyncSession, user_id: UUID) -> None:
    """For account deletion. Past withdrawals keep their encrypted destination as a financial record."""
    await session.execute(delete(SavedDestination).filter_by(user_id=user_id))
