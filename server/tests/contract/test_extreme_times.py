import pytest

from tests.catalog.factories import create_store

TIMES_OUTSIDE_DATETIME_RANGE = ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"]


@pytest.mark.parametrize("time", TIMES_OUTSIDE_DATETIME_RANGE)
@pytest.mark.parametrize(
    ("path", "field"),
    [("/deals", "starts_at"), ("/deals", "expires_at"), ("/coupons", "expires_at")],
)
def test_time_that_cannot_be_read_back_is_rejected(client, session, sign_in_as, path, field, time):
    store_id = str(create_store(session).id)
    sign_in_as("curator")
    body = {"store_id": store_id, "description": "10% off", "code": "TEN", field: time}

    response = client.post(path, json=body)

    assert [error["field"] for error in response.json()["errors"]] == [field]
