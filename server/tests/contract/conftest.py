import pytest

from lowtag.accounts.models import Role
from tests.accounts.factories import create_user, sign_in


@pytest.fixture
def sign_in_as(client, session):
    """`sign_in_as(role)` signs the client in. The role "guest" leaves it without a token."""

    def sign_in_with_role(role):
        if role != "guest":
            sign_in(client, session, create_user(session, role=Role(role)))

    return sign_in_with_role
