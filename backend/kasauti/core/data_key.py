"""Records which DATA_ENCRYPTION_KEY the stored data needs, so that no process uses another."""

from pydantic import SecretStr
from sqlalchemy import Index, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kasauti.core.database import Base
from kasauti.core.errors import ServiceUnavailableError
from kasauti.core.settings import Settings, derive_key

KEY_ID_BYTES = 8


class DataKey(Base):
    """At most one row, which the first process to start inserts."""

    __tablename__ = "data_keys"
    __table_args__ = (Index("uq_data_keys_single_row", text("(true)"), unique=True),)

    id: Mapped[str] = mapped_column(primary_key=True)


class DataKeyMismatchError(ServiceUnavailableError):
    pass


def calculate_key_id(key: SecretStr) -> str:
    """The id reveals nothing about `key`, so it may be printed."""
    return derive_key(key, "key-id")[:KEY_ID_BYTES].hex()


async def require_current_data_key(session: AsyncSession, settings: Settings) -> None:
    """Call this in a transaction that writes ciphertext. A rotation then runs wholly before or after it."""
    stored_id = await session.scalar(select(DataKey.id))
    key_id = calculate_key_id(settings.data_encryption_key)
    if stored_id not in (None, key_id):
        raise DataKeyMismatchError(
            f"DATA_ENCRYPTION_KEY has key_id={key_id}, but the database is encrypted with key_id={stored_id}"
        )
