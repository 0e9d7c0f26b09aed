from pathlib import Path

from pydantic import SecretStr

from kasauti.core.settings import Settings

DEFAULT_UPLOAD_DIRECTORY = Path(__file__).parent.parent / ".dev-uploads"


def build_development_settings(
    database_url: str, smtp_port: int = 25, upload_directory: Path = DEFAULT_UPLOAD_DIRECTORY
) -> Settings:
    """A production DATABASE_POOLER_URL in the environment must not redirect a test to its database."""
    return Settings(
        database_url=database_url,
        database_pooler_url=None,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        data_encryption_key=SecretStr("development-only-encryption-key-0123456789"),
        upload_directory=upload_directory,
        support_email="support@kasauti.example",
        privacy_policy_url="https://kasauti.example/privacy",
        cors_origins=["*"],
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Kasauti <no-reply@kasauti.example>",
    )
