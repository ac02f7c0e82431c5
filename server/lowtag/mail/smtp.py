"""Sends messages to the server in SMTP_URL."""

from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog

from lowtag.core.settings import Settings
from lowtag.mail.messages import EncodedMessage

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}

logger = structlog.get_logger()


def create_smtp_client(settings: Settings) -> aiosmtplib.SMTP:
    """Use verified TLS: implicit for `smtps://`, STARTTLS for `smtp://`.

    Only `smtp://` to a loopback host is unencrypted.
    """
    url = urlsplit(settings.smtp_url.get_secret_value())
    if url.scheme not in DEFAULT_PORTS:
        raise ValueError("SMTP_URL must start with smtp:// or smtps://")
    return aiosmtplib.SMTP(
        hostname=url.hostname,
        port=url.port or DEFAULT_PORTS[url.scheme],
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=url.scheme == "smtps",
        start_tls=url.scheme == "smtp" and url.hostname not in LOOPBACK_HOSTS,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


async def submit_message(client: aiosmtplib.SMTP, message: EncodedMessage) -> None:
    """Send `message` over the connected `client`."""
    options = [] if message.recipient.isascii() else ["SMTPUTF8"]
    await client.sendmail(message.sender, message.recipient, message.content, mail_options=options)


async def send_message(settings: Settings, message: EncodedMessage) -> None:
    async with create_smtp_client(settings) as client:
        await submit_message(client, message)


async def send_message_or_log_failure(settings: Settings, message: EncodedMessage) -> None:
    try:
        await send_message(settings, message)
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text is omitted, because it can hold the recipient's address.
        logger.error("mail_failed", error_type=type(error).__name__)
