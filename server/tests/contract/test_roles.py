import re
from uuid import uuid4

import pytest

from tests.accounts.factories import build_headers
from tests.contract.access import ENDLESS_ROUTE, GUEST_ROUTES, SHOPPER_ROUTES, get_required_role

SKIPPED_WHEN_SIGNED_IN = {ENDLESS_ROUTE, "POST /auth/logout", "DELETE /account"}
"""The last two would end the session that the other requests use."""


@pytest.fixture
def routes(app):
    return {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }


def find_routes_with_status(client, routes, statuses):
    def get_status(route):
        method, path = route.split()
        return client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code

    return {route for route in sorted(routes) if get_status(route) in statuses}


def test_every_listed_route_exists(routes):
    assert (GUEST_ROUTES | SHOPPER_ROUTES) - routes == set()


def test_guest_is_rejected_by_all_but_the_guest_routes(client, routes):
    assert find_routes_with_status(client, routes, {401}) == routes - GUEST_ROUTES


def test_invalid_token_is_rejected_by_all_but_the_guest_routes(client, routes):
    client.headers.update(build_headers("not-a-token"))

    assert find_routes_with_status(client, routes, {401}) == routes - GUEST_ROUTES


def test_shopper_is_rejected_by_exactly_the_curator_routes(client, routes, sign_in_as):
    sign_in_as("shopper")

    rejecting_routes = find_routes_with_status(client, routes - SKIPPED_WHEN_SIGNED_IN, {401, 403})

    assert rejecting_routes == {route for route in routes if get_required_role(route) == "curator"}


def test_curator_is_rejected_by_no_route(client, routes, sign_in_as):
    sign_in_as("curator")

    assert find_routes_with_status(client, routes - SKIPPED_WHEN_SIGNED_IN, {401, 403}) == set()
