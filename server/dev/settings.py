"""Default settings for development. The environment and `server/.env` override them."""

import secrets
from pathlib import Path

from pydantic import Field, SecretStr

from lowtag.core.settings import Settings

LOCAL_DIRECTORY = Path(__file__).parent.parent / ".local"


def load_secret_key() -> SecretStr:
    """Return this checkout's random key. It is stored so that sessions survive a restart."""
    path = LOCAL_DIRECTORY / "secret_key"
    if not path.exists():
        LOCAL_DIRECTORY.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


class DevSettings(Settings):
    database_url: SecretStr = SecretStr("postgresql://localhost/lowtag")
    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    secret_key: SecretStr = Field(default_factory=load_secret_key)
    smtp_url: SecretStr = SecretStr("smtp://127.0.0.1:1025")
    public_url: str = "http://localhost:8000"
    media_directory: Path = LOCAL_DIRECTORY / "media"
