from uuid import UUID

import pytest

from tests.accounts.factories import create_user, sign_in

UPLOAD_PATHS = ["/curator/images", f"/curator/sources/{UUID(int=1)}/upload"]


def upload_unreadable_body(client, path):
    def generate_body():
        raise AssertionError("The server read the body")
        yield b""

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    return client.post(path, content=generate_body(), headers=headers)


@pytest.mark.parametrize("path", UPLOAD_PATHS, ids=["image", "feed"])
def test_upload_of_a_guest_is_refused_before_its_body_is_read(client, path):
    assert upload_unreadable_body(client, path).status_code == 401


@pytest.mark.parametrize("path", UPLOAD_PATHS, ids=["image", "feed"])
def test_upload_of_a_shopper_is_refused_before_its_body_is_read(client, session, path):
    sign_in(client, session, create_user(session))

    assert upload_unreadable_body(client, path).status_code == 403
