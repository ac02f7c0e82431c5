"""Sends messages to the server in SMTP_URL."""

from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog

from lowtag.core.settings import Settings
from lowtag.mail.messages import EncodedMessage, get_mail_domain

# RFC 5321, 4.5.3.2. A client that stops waiting for a message's reply will send it again.
COMMAND_TIMEOUT_SECONDS = 300
MESSAGE_TIMEOUT_SECONDS = 600
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
FIRST_PERMANENT_REPLY_CODE = 500
AUTHENTICATION_REQUIRED_REPLY_CODE = 530
POLICY_STATUS_PREFIX = "5.7."
"""RFC 3463's class of security and policy failures, such as "Relay access denied"."""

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
        # EHLO needs a fully qualified name, which the machine's own name often is not.
        local_hostname=get_mail_domain(settings),
        timeout=COMMAND_TIMEOUT_SECONDS,
    )


async def submit_message(client: aiosmtplib.SMTP, message: EncodedMessage) -> None:
    """Send `message` over the connected `client`."""
    await client.sendmail(
        message.sender,
        message.recipient,
        message.content,
        mail_options=[] if message.content.isascii() else ["SMTPUTF8", "BODY=8BITMIME"],
        timeout=MESSAGE_TIMEOUT_SECONDS,
    )


def is_permanent_rejection(error: Exception) -> bool:
    """Whether the server refused this message or its recipient for good.

    A refused login, sender or relay applies to every message, and the operator can repair it.
    """
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(
            refusal.code >= FIRST_PERMANENT_REPLY_CODE
            and refusal.code != AUTHENTICATION_REQUIRED_REPLY_CODE
            and not refusal.message.startswith(POLICY_STATUS_PREFIX)
            for refusal in error.recipients
        )
    return isinstance(error, aiosmtplib.SMTPDataError) and error.code >= FIRST_PERMANENT_REPLY_CODE


async def send_message(settings: Settings, message: EncodedMessage) -> None:
    async with create_smtp_client(settings) as client:
        await submit_message(client, message)


async def send_message_or_log_failure(settings: Settings, message: EncodedMessage) -> None:
    try:
        await send_message(settings, message)
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text is omitted, because it can hold the recipient's address.
        logger.error("mail_failed", error_type=type(error).__name__)
