import pytest

from dev.demo.accounts import DEMO_PASSWORD, DEMO_ROLES, format_logins, load_accounts


@pytest.mark.parametrize(("email", "role"), DEMO_ROLES.items())
def test_a_demo_login_works_after_a_repeated_load(client, session, clock, email, role):
    load_accounts(session, clock())
    load_accounts(session, clock())
    session.commit()

    response = client.post("/auth/login", json={"email": email, "password": DEMO_PASSWORD})

    assert response.json()["user"]["role"] == role


def test_no_login_is_printed_without_the_demo(session):
    assert format_logins(session) == ""
