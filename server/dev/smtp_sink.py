"""An SMTP server that delivers nothing. `python -m dev.smtp_sink` prints each message."""

import asyncio
import email
import email.policy
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import SMTP_SINK_PORT


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    subject: str
    text: str


@dataclass(frozen=True)
class SinkHandler:
    on_mail: Callable[[ReceivedMail], None]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name.
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        text = body.get_content() if body else ""
        self.on_mail(ReceivedMail(envelope.rcpt_tos, message.get("Subject", ""), text))
        return "250 OK"


async def start_smtp_sink(port: int, on_mail: Callable[[ReceivedMail], None]) -> asyncio.Server:
    """Listen on loopback `port`, or on a free port if it is 0, and pass messages to `on_mail`."""
    handler = SinkHandler(on_mail)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )


def print_mail(mail: ReceivedMail) -> None:
    print(f"To: {', '.join(mail.recipients)}\nSubject: {mail.subject}\n\n{mail.text}", flush=True)


async def print_incoming_mail() -> None:
    sink = await start_smtp_sink(SMTP_SINK_PORT, print_mail)
    await sink.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(print_incoming_mail())
