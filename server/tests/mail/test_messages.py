from email import message_from_bytes, policy

import pytest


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


def test_a_control_character_in_the_subject_becomes_a_space(build_code_message):
    assert parse_message(build_code_message(subject="TV\x1bsale"))["Subject"] == "TV sale"


def test_every_line_ends_with_crlf_within_998_bytes(build_code_message):
    message = build_code_message(subject="Télé " * 40, heading="x" * 2000)

    lines = message.content.split(b"\r\n")

    assert [line for line in lines if b"\n" in line or b"\r" in line or len(line) > 998] == []


def test_the_default_sender_is_valid_for_an_ip_address(settings, build_code_message):
    settings.public_url = "http://127.0.0.1:8000"

    assert build_code_message().sender == "no-reply@[127.0.0.1]"
