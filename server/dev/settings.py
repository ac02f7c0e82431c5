"""Default settings for development. The environment and `server/.env` override them."""

import secrets
from pathlib import Path
from tempfile import NamedTemporaryFile

from pydantic import Field, SecretStr

from lowtag.core.settings import Settings

LOCAL_DIRECTORY = Path(__file__).parent.parent / ".local"
SMTP_SINK_PORT = 1025


def load_secret_key() -> SecretStr:
    """Return this checkout's random key. It is stored so that sessions survive a restart."""
    path = LOCAL_DIRECTORY / "secret_key"
    if not path.exists():
        LOCAL_DIRECTORY.mkdir(exist_ok=True)
        # Parallel test workers race to create the key, so it must appear atomically.
        with NamedTemporaryFile("w", dir=LOCAL_DIRECTORY, delete=False) as file:
            file.write(secrets.token_hex(32))
        Path(file.name).replace(path)
    return SecretStr(path.read_text())


class DevSettings(Settings):
    database_url: SecretStr = SecretStr("postgresql://localhost/lowtag")
    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    secret_key: SecretStr = Field(default_factory=load_secret_key)
    smtp_url: SecretStr = SecretStr(f"smtp://127.0.0.1:{SMTP_SINK_PORT}")
    public_url: str = "http://localhost:8000"
    media_directory: Path = LOCAL_DIRECTORY / "media"
    # Every developer and test connects from the same address.
    auth_attempts_per_ip: int = 1_000_000
