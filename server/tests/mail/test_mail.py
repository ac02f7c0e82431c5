import asyncio
from email import message_from_bytes, policy

import aiosmtplib
import pytest
from pydantic import SecretStr

from lowtag.mail import smtp
from lowtag.mail.messages import build_message
from tests.mail.smtp_server import run_smtp_server


@pytest.fixture
def build_code_message(settings, clock):
    def build(subject="Subject", heading="Heading", recipient="ada@shopper.example", **options):
        return build_message(
            settings,
            recipient=recipient,
            subject=subject,
            template_name="code",
            context={"code": "1", "lifetime_minutes": 1, "heading": heading, "instruction": ""},
            now=clock.now,
            **options,
        )

    return build


def parse_message(message):
    return message_from_bytes(message.content, policy=policy.default)


def test_markup_in_a_variable_stays_text(build_code_message):
    html = parse_message(build_code_message(heading="<b>TV</b>")).get_body("html").get_content()

    assert "&lt;b&gt;TV&lt;/b&gt;" in html


def test_a_line_break_in_the_subject_becomes_a_space(build_code_message):
    assert parse_message(build_code_message(subject="TV\r\nBcc: x"))["Subject"] == "TV Bcc: x"


def test_a_message_key_gives_a_stable_message_id(build_code_message):
    assert (
        parse_message(build_code_message(message_key="a1"))["Message-ID"] == "<a1@lowtag.example>"
    )


@pytest.mark.parametrize("subject", ["Télé 55″ " * 12 + "…", "Slate 11 " * 12 + "Tablet"])
def test_a_long_subject_survives_folding(build_code_message, subject):
    assert parse_message(build_code_message(subject=subject))["Subject"] == subject


def test_a_sender_name_may_be_non_ascii(settings, build_code_message):
    settings.mail_sender = "Löwtag <alerts@lowtag.example>"
    message = build_code_message()

    assert message.content.isascii()
    assert parse_message(message)["From"] == settings.mail_sender


def test_a_non_ascii_address_receives_its_message(settings, build_code_message):
    with run_smtp_server() as (port, messages):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")
        asyncio.run(
            smtp.send_message(settings, build_code_message(recipient="zoë@shopper.example"))
        )

    assert [message["To"] for message in messages] == ["zoë@shopper.example"]


def test_a_remote_server_without_starttls_gets_no_message(
    settings, build_code_message, monkeypatch
):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())
    with run_smtp_server() as (port, messages):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")

        with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
            asyncio.run(smtp.send_message(settings, build_code_message()))

    assert messages == []
