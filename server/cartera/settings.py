from pathlib import Path

from pydantic import EmailStr, Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SECRET_KEY_MIN_LENGTH = 32
SECRET_KEY_MIN_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. Each is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)
    secret_key: SecretStr
    storage_directory: Path = Path("storage")
    public_url: str = "http://localhost:8000"
    whatsapp_api_url: str = "https://graph.facebook.com/v26.0"
    smtp_url: str | None = Field(default=None, pattern=r"^smtps?://[^/?]+", repr=False)
    mail_from: EmailStr | None = None
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)

    @field_validator("secret_key")
    @classmethod
    def require_strong_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < SECRET_KEY_MIN_LENGTH
            or len(set(value)) < SECRET_KEY_MIN_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"use at least {SECRET_KEY_MIN_LENGTH} random characters (openssl rand -hex 32)"
            )
        return secret_key

    @field_validator("mail_from")
    @classmethod
    def require_sender(cls, mail_from: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("smtp_url") and mail_from is None:
            raise ValueError("required when SMTP_URL is set")
        return mail_from


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        causes = (f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(causes)}") from None
