"""Builds messages from a pair of templates, `NAME.html` and `NAME.txt`."""

from collections.abc import Mapping
from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from lowtag.core.settings import Settings

TEMPLATES = Environment(
    loader=PackageLoader("lowtag.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_message(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    now: datetime,
    message_key: str | None = None,
) -> EmailMessage:
    """Build a text and HTML message. The same `message_key` gives the same Message-ID."""
    host = urlsplit(settings.public_url).hostname
    message = EmailMessage()
    message["From"] = settings.mail_sender or f"Lowtag <no-reply@{host}>"
    message["To"] = recipient
    # A header cannot hold the line breaks that a product title might.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = format_datetime(now)
    message["Message-ID"] = f"<{message_key}@{host}>" if message_key else make_msgid(domain=host)
    message["Auto-Submitted"] = "auto-generated"

    variables = {"subject": subject, "public_url": settings.public_url, **context}
    text, html = (
        TEMPLATES.get_template(f"{template_name}.{extension}").render(variables)
        for extension in ("txt", "html")
    )
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    return message
