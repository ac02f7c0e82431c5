import pytest
from pydantic import SecretStr

from tests.accounts.factories import create_user
from tests.mail.smtp_server import run_smtp_server


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def received_messages(settings):
    with run_smtp_server() as (port, messages):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")
        yield messages
