import re

import pytest

from tests.accounts.factories import sign_in


def read_code(message):
    return re.search(r"\b\d{6}\b", message.get_body("plain").get_content())[0]


def request_reset_code(client, email):
    return client.post("/auth/password-reset/code", json={"email": email})


def reset_password(client, email, code):
    body = {"email": email, "code": code, "new_password": "another password"}
    return client.post("/auth/password-reset", json=body)


@pytest.fixture
def code(client, user, received_messages):
    request_reset_code(client, user.email)
    return read_code(received_messages[-1])


def test_the_emailed_code_sets_a_new_password(client, user, code):
    reset_password(client, user.email, code)

    login = client.post("/auth/login", json={"email": user.email, "password": "another password"})

    assert login.status_code == 200


def test_a_code_may_be_typed_with_spaces(client, user, code):
    assert reset_password(client, user.email, f" {code[:3]} {code[3:]}").status_code == 200


def test_a_reset_revokes_existing_sessions(client, session, user, code):
    sign_in(client, session, user)

    reset_password(client, user.email, code)

    assert client.get("/account").status_code == 401


def test_a_code_works_once(client, user, code):
    reset_password(client, user.email, code)

    assert reset_password(client, user.email, code).json()["code"] == "invalid_code"


def test_a_code_expires(client, user, code, clock):
    clock.advance(minutes=15)

    assert reset_password(client, user.email, code).json()["code"] == "invalid_code"


def test_a_code_does_not_reset_another_account(client, code):
    assert reset_password(client, "grace@shopper.example", code).json()["code"] == "invalid_code"


def test_five_wrong_codes_block_the_right_one(client, user, code):
    wrong_code = f"{(int(code) + 1) % 10**6:06}"
    for _ in range(5):
        reset_password(client, user.email, wrong_code)

    assert reset_password(client, user.email, code).status_code == 429


def test_an_unknown_address_gets_the_same_response_and_no_message(client, received_messages):
    response = request_reset_code(client, "nobody@shopper.example")

    assert (response.status_code, received_messages) == (204, [])


def test_an_smtp_failure_does_not_change_the_response(client, user):
    assert request_reset_code(client, user.email).status_code == 204


def test_code_requests_are_limited_for_each_address(client):
    responses = [request_reset_code(client, "nobody@shopper.example") for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_the_confirmation_code_confirms_the_address(client, session, user, received_messages):
    sign_in(client, session, user)
    client.post("/account/email-confirmation/code")

    client.post("/account/email-confirmation", json={"code": read_code(received_messages[0])})

    assert client.get("/account").json()["email_confirmed"] is True


def test_a_confirmation_code_does_not_reset_the_password(client, session, user, received_messages):
    sign_in(client, session, user)
    client.post("/account/email-confirmation/code")

    response = reset_password(client, user.email, read_code(received_messages[0]))

    assert response.json()["code"] == "invalid_code"
