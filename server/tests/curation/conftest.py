import pytest

from lowtag.accounts.models import Role
from tests.accounts.factories import create_user, sign_in


@pytest.fixture
def curator(client, session):
    """A curator whom `client` is signed in as."""
    user = create_user(session, role=Role.CURATOR)
    sign_in(client, session, user)
    return user
