from datetime import timedelta
from uuid import uuid4

import pytest

from lowtag.accounts.models import Role
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import NOW, create_store
from tests.coupons.factories import create_coupon


@pytest.fixture
def curator_client(client, session):
    sign_in(client, session, create_user(session, role=Role.CURATOR))
    return client


@pytest.fixture
def body(session):
    return {"store_id": str(create_store(session).id), "description": "Free shipping"}


def test_created_coupon_is_listed(curator_client, body):
    created = curator_client.post("/coupons", json=body | {"code": " SHIP "}).json()

    assert created["code"] == "SHIP"
    assert curator_client.get("/coupons").json()["items"] == [created]


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"description": " "}, "coupon_incomplete"),
        ({"store_id": None}, "coupon_incomplete"),
        ({"store_id": str(uuid4())}, "unknown_reference"),
        ({"code": "ÉTÉ20"}, "invalid_coupon_code"),
        ({"printable_url": "ftp://store.example/coupon.pdf"}, "invalid_url"),
        ({"expires_at": NOW.isoformat()}, "expiry_passed"),
    ],
)
def test_invalid_coupon_is_rejected(curator_client, body, fields, error_code):
    response = curator_client.post("/coupons", json=body | fields)

    assert (response.status_code, response.json()["code"]) == (422, error_code)


def test_update_changes_only_the_given_fields(curator_client, session):
    coupon = create_coupon(session, expires_at=NOW + timedelta(days=1))
    before = curator_client.get(f"/coupons/{coupon.id}").json()

    response = curator_client.patch(f"/coupons/{coupon.id}", json={"version": 1, "featured": True})

    assert response.json() == before | {"featured": True, "version": 2}


def test_update_of_an_outdated_version_conflicts(curator_client, session):
    coupon = create_coupon(session)
    curator_client.post(f"/coupons/{coupon.id}/feature", json={"featured": True})

    response = curator_client.patch(f"/coupons/{coupon.id}", json={"version": 1, "code": "NEW"})

    assert (response.status_code, response.json()["code"]) == (409, "coupon_changed")


def test_expired_coupon_moves_to_the_curators_expired_list(curator_client, session):
    coupon = create_coupon(session)

    expired = curator_client.post(f"/coupons/{coupon.id}/expire").json()

    assert expired["state"] == "expired"
    assert curator_client.get("/coupons").json()["items"] == []
    assert curator_client.get("/curator/coupons?state=expired").json()["items"] == [expired]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/curator/coupons"),
        ("POST", "/coupons"),
        ("PATCH", "/coupons/{id}"),
        ("POST", "/coupons/{id}/expire"),
        ("POST", "/coupons/{id}/feature"),
    ],
)
def test_shopper_cannot_curate(client, session, method, path):
    coupon = create_coupon(session)
    sign_in(client, session, create_user(session))

    response = client.request(method, path.format(id=coupon.id), json={"version": 1})

    assert response.status_code == 403
