"""Settings, read from the environment or a `.env` file."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
FINGERPRINT = r"\s*(?:[0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}\s*"
FINGERPRINT_LIST = rf"^{FINGERPRINT}(?:,{FINGERPRINT})*$"


class DatabaseSettings(BaseSettings):
    """The settings of migrations and CLI commands, which use only the database."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: SecretStr


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    redis_url: SecretStr
    secret_key: SecretStr
    smtp_url: SecretStr
    public_url: str
    media_directory: Path
    web_directory: Path = Path(__file__).parents[3] / "web" / "dist"
    """The output of `npm run build:web`. Without it, the API runs and /app/ answers 404."""
    mail_sender: str | None = None
    """The From address. Defaults to `no-reply@` the host of `public_url`."""
    auth_attempts_per_ip: int = 60
    """Sign-up, sign-in and reset requests that one IP address may send in 15 minutes."""
    app_identifier: str = "app.lowtag"
    """The iOS bundle identifier and Android application id of the build that opens our links."""
    apple_team_id: str | None = Field(default=None, pattern=r"^[0-9A-Z]{10}$")
    android_certificate_fingerprints: str | None = Field(default=None, pattern=FINGERPRINT_LIST)
    """The SHA-256 fingerprints of the app's signing certificates, separated by commas."""
    database_replica_url: SecretStr | None = None
    """A streaming replica that answers searches, the feed and product pages."""
    statement_timeout_seconds: float = Field(default=8, ge=0.001)
    """For a request's statements. The default is below the app's request timeout of 10 s."""
    metrics_token: SecretStr | None = Field(default=None, min_length=MIN_SECRET_KEY_LENGTH)
    """The bearer token of `/metrics`, which answers 404 without this setting."""
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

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
