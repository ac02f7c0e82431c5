import asyncio

import aiosmtplib
import pytest
from pydantic import SecretStr

from lowtag.mail import smtp
from lowtag.mail.messages import build_message
from tests.mail.smtp_server import run_smtp_server


@pytest.fixture
def build_code_message(settings, clock):
    def build(subject="Subject", heading="Heading", **options):
        return build_message(
            settings,
            recipient="ada@shopper.example",
            subject=subject,
            template_name="code",
            context={"code": "1", "lifetime_minutes": 1, "heading": heading, "instruction": ""},
            now=clock.now,
            **options,
        )

    return build


def test_markup_in_a_variable_stays_text(build_code_message):
    html = build_code_message(heading="<b>TV</b>").get_body("html").get_content()

    assert "&lt;b&gt;TV&lt;/b&gt;" in html


def test_a_line_break_in_the_subject_becomes_a_space(build_code_message):
    assert build_code_message(subject="TV\r\nBcc: x")["Subject"] == "TV Bcc: x"


def test_a_message_key_gives_a_stable_message_id(build_code_message):
    assert build_code_message(message_key="a1")["Message-ID"] == "<a1@lowtag.example>"


def test_a_remote_server_without_starttls_gets_no_message(
    settings, build_code_message, monkeypatch
):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())
    with run_smtp_server() as (port, messages):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")

        with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
            asyncio.run(smtp.send_message(settings, build_code_message()))

    assert messages == []
