"""Settings, read from the environment or a `.env` file."""

from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The settings of migrations and CLI commands, which use only the database."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: SecretStr


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    redis_url: SecretStr
    secret_key: SecretStr
    smtp_url: SecretStr
    public_url: str
    media_directory: Path
    mail_sender: str | None = None
    """The From address. Defaults to `no-reply@` the host of `public_url`."""
    auth_attempts_per_ip: int = 60
    """Sign-up, sign-in and reset requests that one IP address may send in 15 minutes."""

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        if not public_url.startswith(("https://", "http://")):
            raise ValueError(f"PUBLIC_URL must start with https:// or http://, got {public_url!r}")
        return public_url.rstrip("/")
