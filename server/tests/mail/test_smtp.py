import asyncio

import aiosmtplib
import pytest
from aiosmtpd.smtp import AuthResult, LoginPassword
from pydantic import SecretStr

from lowtag.mail import smtp
from tests.mail.smtp_server import run_smtp_server
from tests.tls import create_server_context

TLS_SCHEMES = ["smtp", "smtps"]


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == LoginPassword(b"lowtag", b"p@ss"), handled=False)


@pytest.fixture
def send_to(settings, build_code_message):
    def send(smtp_url, **fields):
        settings.smtp_url = SecretStr(smtp_url)
        asyncio.run(smtp.send_message(settings, build_code_message(**fields)))

    return send


@pytest.fixture
def treat_loopback_as_remote(monkeypatch):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", set())


@pytest.fixture
def run_tls_server(tmp_path, monkeypatch, treat_loopback_as_remote):
    """The server requires a login, and the client trusts its certificate."""

    def run(scheme, certificate_host="localhost"):
        certificate_path = tmp_path / "certificate.pem"
        context = create_server_context(certificate_path, certificate_host)
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        if scheme == "smtps":
            # aiosmtpd counts only STARTTLS as TLS.
            options = {"ssl_context": context, "auth_require_tls": False}
        else:
            options = {"tls_context": context, "require_starttls": True, "auth_required": True}
        return run_smtp_server(authenticator=authenticate_client, **options)

    return run


@pytest.mark.parametrize("scheme", TLS_SCHEMES)
def test_message_is_sent_over_tls_after_a_login(run_tls_server, send_to, scheme):
    with run_tls_server(scheme) as (port, messages):
        send_to(f"{scheme}://lowtag:p%40ss@localhost:{port}")

    assert [message["To"] for message in messages] == ["ada@shopper.example"]


@pytest.mark.parametrize("scheme", TLS_SCHEMES)
def test_certificate_of_another_host_is_refused(run_tls_server, send_to, scheme):
    with (
        run_tls_server(scheme, "other.example") as (port, _),
        pytest.raises((aiosmtplib.SMTPException, OSError), match="CERTIFICATE_VERIFY_FAILED"),
    ):
        send_to(f"{scheme}://lowtag:p%40ss@localhost:{port}")


def test_wrong_password_is_not_a_permanent_rejection(run_tls_server, send_to):
    with (
        run_tls_server("smtp") as (port, _),
        pytest.raises(aiosmtplib.SMTPAuthenticationError) as raised,
    ):
        send_to(f"smtp://lowtag:wrong@localhost:{port}")

    assert not smtp.is_permanent_rejection(raised.value)


@pytest.mark.usefixtures("treat_loopback_as_remote")
def test_remote_server_without_starttls_gets_no_message(send_to):
    with (
        run_smtp_server() as (port, messages),
        pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"),
    ):
        send_to(f"smtp://127.0.0.1:{port}")

    assert messages == []


def test_non_ascii_address_receives_its_message(send_to):
    with run_smtp_server() as (port, messages):
        send_to(f"smtp://127.0.0.1:{port}", recipient="zoë@shopper.example")

    assert [message["To"] for message in messages] == ["zoë@shopper.example"]


def test_non_ascii_domain_needs_no_smtputf8(send_to):
    with run_smtp_server(enable_SMTPUTF8=False) as (port, messages):
        send_to(f"smtp://127.0.0.1:{port}", recipient="ada@bücher.example")

    assert [message["To"] for message in messages] == ["ada@xn--bcher-kva.example"]


@pytest.mark.parametrize(
    ("public_url", "expected_name"),
    [
        ("https://lowtag.example", "lowtag.example"),
        ("http://127.0.0.1:8000", "[127.0.0.1]"),
        ("http://[::1]:8000", "[IPv6:::1]"),
    ],
)
def test_client_greets_with_the_public_host(settings, public_url, expected_name):
    settings.public_url = public_url

    assert smtp.create_smtp_client(settings).local_hostname == expected_name


@pytest.mark.parametrize(
    ("code", "text", "expected"),
    [
        (550, "5.1.1 No such user", True),
        (450, "4.2.0 Greylisted", False),
        (530, "Authentication required", False),
        (554, "5.7.1 Relay access denied", False),
    ],
)
def test_only_a_refusal_of_the_recipient_is_permanent(code, text, expected):
    refusal = aiosmtplib.SMTPRecipientRefused(code, text, "ada@shopper.example")

    assert smtp.is_permanent_rejection(aiosmtplib.SMTPRecipientsRefused([refusal])) is expected
