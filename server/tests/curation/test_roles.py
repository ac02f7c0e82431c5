import re
from uuid import uuid4

from tests.accounts.factories import create_user, sign_in


def list_curator_operations(app):
    """Every route under /curator, and every route that edits a deal or a coupon."""
    return [
        (method, re.sub(r"{\w+}", str(uuid4()), path))
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if path.startswith("/curator")
        or "curation" in operation["tags"]
        or ("coupons" in operation["tags"] and method != "get")
    ]


def collect_statuses(client):
    operations = list_curator_operations(client.app)
    return {client.request(method, path).status_code for method, path in operations}


def test_guest_is_unauthenticated_on_every_curator_route(client):
    assert collect_statuses(client) == {401}


def test_shopper_is_forbidden_on_every_curator_route(client, session):
    sign_in(client, session, create_user(session))

    assert collect_statuses(client) == {403}
