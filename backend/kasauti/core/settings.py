"""Server configuration, read from environment variables."""

import hmac
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 12


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    # PgBouncer, for requests and jobs. Migrations, LISTEN and statement batchers always use `database_url`.
    database_pooler_url: str | None = None
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr
    data_encryption_key: SecretStr
    # Only `kasauti rotate-data-key` reads it.
    previous_data_encryption_key: SecretStr | None = None
    upload_directory: Path
    support_email: str
    privacy_policy_url: str | None = None
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    kannel_url: str | None = None
    kannel_username: str = ""
    kannel_password: SecretStr = SecretStr("")
    kannel_sender: str = "KSAUTI"

    payment_gateway: str | None = None
    insight_server_url: str | None = None
    insight_server_model: str = "default"
    insight_server_api_key: SecretStr | None = None

    @field_validator("database_url", "database_pooler_url")
    @classmethod
    def require_postgresql_url(cls, url: str | None) -> str | None:
        if url is not None and not url.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/NAME")
        return url

    @field_validator("privacy_policy_url", "kannel_url", "insight_server_url")
    @classmethod
    def require_http_url(cls, url: str | None) -> str | None:
        if url is not None and not url.startswith(("http://", "https://")):
            raise ValueError("expected a URL that starts with http:// or https://")
        return url

    @field_validator("secret_key", "data_encryption_key")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
            raise ValueError("secret is too weak; generate one with `openssl rand -base64 32`")
        return secret


def derive_key(secret: SecretStr, purpose: str) -> bytes:
    """Return a 32-byte key that is independent of the key for any other `purpose`."""
    return hmac.digest(secret.get_secret_value().encode(), purpose.encode(), "sha256")
