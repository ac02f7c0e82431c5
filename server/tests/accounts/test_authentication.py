import jwt
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from typer.testing import CliRunner

from lowtag.accounts.dependencies import CurrentCurator
from lowtag.accounts.models import Role, UserSession
from lowtag.accounts.service import verify_credentials
from lowtag.accounts.sessions import prune_expired_sessions
from lowtag.cli import app as cli
from lowtag.main import create_app
from tests.accounts.factories import PASSWORD, build_headers, create_user, sign_in


def sign_up(client, email="ada@shopper.example", password=PASSWORD, **fields):
    return client.post("/auth/signup", json={"email": email, "password": password, **fields})


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def change_password(client, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": "another password"}
    return client.put("/account/password", json=body)


def test_sign_up_returns_a_token_of_the_new_account(client):
    token = sign_up(client).json()["token"]

    account = client.get("/account", headers=build_headers(token)).json()

    assert account["email"] == "ada@shopper.example"


def test_sign_up_cannot_set_the_role(client):
    assert sign_up(client, role="curator").json()["user"]["role"] == "shopper"


def test_emails_are_unique_without_regard_to_case(client, user):
    response = sign_up(client, user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_sign_up_without_an_email_does_not_repeat_the_password(client):
    response = client.post("/auth/signup", json={"password": PASSWORD})

    assert response.status_code == 422
    assert PASSWORD not in response.text


@pytest.mark.parametrize("password", ["short", "x" * 257, "password\x00"])
def test_sign_up_names_an_unusable_password(client, password):
    assert sign_up(client, password=password).json()["errors"][0]["field"] == "password"


def test_a_password_is_not_truncated_at_72_bytes(client):
    sign_up(client, password="x" * 72 + "a")

    assert log_in(client, "ada@shopper.example", "x" * 72 + "b").status_code == 401


def test_a_password_matches_in_either_unicode_form(client):
    sign_up(client, password="caf\u00e9 password")

    assert log_in(client, "ada@shopper.example", "cafe\u0301 password").status_code == 200


def test_login_ignores_the_case_and_padding_of_the_email(client, user):
    assert log_in(client, f" {user.email.upper()} ").json()["user"]["id"] == str(user.id)


def test_login_answers_the_same_for_a_wrong_password_and_an_unknown_email(client, user):
    wrong_password = log_in(client, user.email, "wrong")
    unknown_email = log_in(client, "nobody@shopper.example")

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_logout_revokes_only_its_own_session(client, session, user):
    other_headers = sign_in(client, session, user)
    sign_in(client, session, user)

    client.post("/auth/logout")

    assert client.get("/account").status_code == 401
    assert client.get("/account", headers=other_headers).status_code == 200


def test_a_token_signed_with_another_key_is_rejected(client, session, user):
    sign_in(client, session, user)
    claims = {"sid": str(session.scalar(select(UserSession.id)))}
    token = jwt.encode(claims, jwt.Key.from_secret("0123456789abcdef" * 4, "HS256"))

    assert client.get("/account", headers=build_headers(token)).status_code == 401


def test_use_extends_a_session(client, session, user, clock):
    sign_in(client, session, user)
    clock.advance(days=80)
    client.get("/account")

    clock.advance(days=80)

    assert client.get("/account").status_code == 200


def test_an_idle_session_expires(client, session, user, clock):
    sign_in(client, session, user)

    clock.advance(days=90)

    assert client.get("/account").status_code == 401


def test_pruning_deletes_only_expired_sessions(client, session, user, clock):
    sign_in(client, session, user)
    clock.advance(days=90)
    sign_in(client, session, user)

    prune_expired_sessions(session, clock.now)

    assert session.scalar(select(func.count()).select_from(UserSession)) == 1


def test_a_password_change_revokes_the_other_sessions(client, session, user):
    other_headers = sign_in(client, session, user)
    sign_in(client, session, user)

    change_password(client)

    assert client.get("/account").status_code == 200
    assert client.get("/account", headers=other_headers).status_code == 401


def test_a_changed_password_signs_in(client, session, user):
    sign_in(client, session, user)

    change_password(client)

    assert log_in(client, user.email, "another password").status_code == 200


def test_a_wrong_current_password_is_a_field_error(client, session, user):
    sign_in(client, session, user)

    response = change_password(client, "wrong")

    assert (response.status_code, response.json()["code"]) == (422, "wrong_password")


@pytest.mark.parametrize(("role", "expected_status"), [(Role.SHOPPER, 403), (Role.CURATOR, 200)])
def test_curator_routes_read_the_role_from_the_database(
    app, client, session, user, role, expected_status
):
    @app.get("/curator-only")
    def get_curator_id(curator: CurrentCurator):
        return curator.id

    sign_in(client, session, user)
    user.role = role
    session.commit()

    assert client.get("/curator-only").status_code == expected_status


def test_failed_logins_are_limited_across_processes(client, user, settings, clock, session_factory):
    for _ in range(10):
        log_in(client, user.email, "wrong")
    other_app = create_app(settings, clock)
    other_app.state.session_factory = session_factory

    response = log_in(TestClient(other_app), user.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_sign_ups_are_limited_by_ip_address(client, settings):
    settings.auth_attempts_per_ip = 1
    sign_up(client)

    assert sign_up(client, "grace@shopper.example").status_code == 429


def test_a_limit_ends_with_its_window(client, settings, clock):
    settings.auth_attempts_per_ip = 1
    sign_up(client)

    clock.advance(minutes=15)

    assert sign_up(client, "grace@shopper.example").status_code == 201


@pytest.mark.parametrize("has_account", [False, True])
def test_create_curator_sets_the_role_and_password(committing_session_factory, has_account):
    email = "curator@lowtag.example"
    with committing_session_factory() as session:
        if has_account:
            create_user(session, email=email)

    CliRunner().invoke(cli, ["create-curator", email, "--password-stdin"], input="new password\n")

    with committing_session_factory() as session:
        assert verify_credentials(session, email, "new password").role is Role.CURATOR
