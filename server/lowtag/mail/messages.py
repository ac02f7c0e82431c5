"""Builds messages from a pair of templates, `NAME.html` and `NAME.txt`.

`EmailMessage` parses each header on every access, which takes most of a message's CPU time.
The `email.mime` classes parse none.
"""

import re
from collections.abc import Mapping
from datetime import datetime
from email import policy
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr, make_msgid, parseaddr
from ipaddress import ip_address
from typing import NamedTuple
from urllib.parse import urlsplit

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from lowtag.core.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("lowtag.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
# Refolding would turn a long URL into RFC 2047 encoded words. An address may be UTF-8 (RFC 6532).
HEADER_POLICY = policy.SMTPUTF8.clone(refold_source="none")
BODY_POLICY = policy.compat32.clone(linesep="\r\n", max_line_length=None)
# The parts are base64, which cannot contain it.
PART_BOUNDARY = "=_lowtag"
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")


class EncodedMessage(NamedTuple):
    sender: str
    recipient: str
    content: bytes


def get_mail_domain(settings: Settings) -> str:
    """Return the public host as RFC 5321 writes it: an IP address is a literal in brackets."""
    host = urlsplit(settings.public_url).hostname or ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    return f"[IPv6:{address}]" if address.version == 6 else f"[{address}]"


def get_sender(settings: Settings) -> tuple[str, str]:
    """Return the name and address. Some versions of `parseaddr` reject an address literal."""
    if settings.mail_sender:
        return parseaddr(settings.mail_sender)
    return "Lowtag", f"no-reply@{get_mail_domain(settings)}"


def encode_address(address: str) -> str:
    """Use the domain's ASCII form, so that only a non-ASCII local part needs SMTPUTF8."""
    if address.isascii():
        return address
    return validate_email(address, check_deliverability=False).ascii_email or address


def encode_subject(subject: str) -> str:
    """Keep `subject` text: it cannot start another header or pass for an RFC 2047 encoded word."""
    text = " ".join(CONTROL_CHARACTERS.sub(" ", subject).split()).replace("=?", "= ?")
    return Header(text, header_name="Subject").encode()


def build_body(template_name: str, variables: Mapping[str, object]) -> bytes:
    body = MIMEMultipart("alternative", PART_BOUNDARY)
    for extension, subtype in (("txt", "plain"), ("html", "html")):
        content = TEMPLATES.get_template(f"{template_name}.{extension}").render(variables)
        body.attach(MIMEText(content, subtype, "utf-8"))
    return body.as_bytes(policy=BODY_POLICY)


def build_message(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    now: datetime,
    message_key: str | None = None,
    extra_headers: Mapping[str, str] | None = None,
) -> EncodedMessage:
    """Build a text and HTML message. The same `message_key` gives the same Message-ID.

    `recipient` and `extra_headers` are written unescaped, so they must not hold free text.
    """
    host, recipient = get_mail_domain(settings), encode_address(recipient)
    sender_name, sender = get_sender(settings)
    headers = {
        "From": formataddr((sender_name, sender)),
        "To": recipient,
        "Subject": encode_subject(subject),
        "Date": format_datetime(now),
        "Message-ID": f"<{message_key}@{host}>" if message_key else make_msgid(domain=host),
        "Auto-Submitted": "auto-generated",
        **(extra_headers or {}),
    }
    header_lines = b"".join(HEADER_POLICY.fold_binary(*header) for header in headers.items())
    variables = {"subject": subject, "public_url": settings.public_url, **context}
    return EncodedMessage(sender, recipient, header_lines + build_body(template_name, variables))
