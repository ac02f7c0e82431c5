import uuid
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from lowtag.catalog.models import Category, Product
from lowtag.core.database import Model
from lowtag.main import create_app
from lowtag.search.schemas import MAX_QUERY_LENGTH
from tests.accounts.factories import create_user, sign_in
from tests.sync.factories import (
    build_edit,
    build_item,
    build_list,
    build_search,
    build_time,
    build_tombstone,
    get_records,
    put_records,
)

pytestmark = pytest.mark.usefixtures("user")


def get_list_names(client):
    return [shopping_list["name"] for shopping_list in get_records(client, "/lists")]


def put_preferences(client, minute=0, **values):
    return client.put("/me/preferences", json={"updated_at": build_time(minute), **values})


@pytest.mark.parametrize("minutes", [(1, 2), (2, 1)])
def test_the_latest_edit_wins_in_either_arrival_order(client, minutes):
    shopping_list = build_list()

    for minute in minutes:
        put_records(client, "/lists", build_edit(shopping_list, minute, name=f"Edit {minute}"))

    assert get_list_names(client) == ["Edit 2"]


def test_absence_never_deletes(client):
    put_records(client, "/lists", build_list("First"))

    put_records(client, "/lists", build_list("Second"))

    assert sorted(get_list_names(client)) == ["First", "Second"]


def test_a_future_time_does_not_block_later_edits(client, clock):
    shopping_list = build_list(updated_at="2099-01-01T00:00:00Z")
    put_records(client, "/lists", shopping_list)
    clock.advance(minutes=5)

    put_records(client, "/lists", build_edit(shopping_list, 61, name="Renamed"))

    assert get_list_names(client) == ["Renamed"]


def test_clamped_edits_in_one_millisecond_keep_their_order(client):
    shopping_list = build_list()
    put_records(client, "/lists", build_edit(shopping_list, 70, name="First"))

    put_records(client, "/lists", build_edit(shopping_list, 71, name="Second"))

    assert get_list_names(client) == ["Second"]


def test_a_replayed_creation_does_not_restore_a_deleted_record(client):
    search = build_search()
    put_records(client, "/saved-searches", search, build_tombstone(search, 1))

    put_records(client, "/saved-searches", search)

    assert get_records(client, "/saved-searches") == []


def test_an_item_edit_does_not_restore_a_deleted_list(client, product):
    shopping_list = build_list()
    put_records(client, "/lists", build_tombstone(shopping_list, 1))
    item = build_item(product, list_id=shopping_list["id"], updated_at=build_time(2))

    response = put_records(client, "/lists/items", item)

    assert (response.status_code, get_list_names(client)) == (204, [])


def test_adding_one_product_twice_gives_one_item(client, product):
    shopping_list = build_list(items=[build_item(product)])
    put_records(client, "/lists", shopping_list)
    item = build_item(product, list_id=shopping_list["id"], qty=2, updated_at=build_time(1))

    put_records(client, "/lists/items", item)

    assert [item["qty"] for item in get_records(client, "/lists")[0]["items"]] == [2]


def test_an_unknown_product_is_rejected(client):
    item = build_item(SimpleNamespace(id=uuid.uuid4()))

    response = put_records(client, "/lists", build_list(items=[item]))

    assert (response.json()["code"], get_list_names(client)) == ("product_not_found", [])


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"name": "x" * 61},
        {"name": "a\x00"},
        {"updated_at": "0001-01-01T00:00+14:00"},
    ],
)
def test_an_invalid_list_is_rejected(client, fields):
    assert put_records(client, "/lists", build_list() | fields).status_code == 422


def test_another_users_id_does_not_reach_their_list(client, session, user):
    shopping_list = build_list("Mine")
    put_records(client, "/lists", shopping_list)
    sign_in(client, session, create_user(session))

    put_records(client, "/lists", build_tombstone(shopping_list, 5))

    sign_in(client, session, user)
    assert get_list_names(client) == ["Mine"]


def test_an_item_cannot_be_added_to_another_users_list(client, session, product):
    shopping_list = build_list()
    put_records(client, "/lists", shopping_list)
    sign_in(client, session, create_user(session))

    response = put_records(client, "/lists/items", build_item(product, list_id=shopping_list["id"]))

    assert (response.json()["code"], get_list_names(client)) == ("list_not_found", [])


def test_a_saved_search_keeps_its_filters(client):
    filters = {"category": "tvs", "max": 134999, "local": True, "zip": "01001"}

    put_records(client, "/saved-searches", build_search(filters=filters))

    assert get_records(client, "/saved-searches")[0]["filters"] == filters


def test_the_longest_search_query_can_be_saved(client):
    query = "x" * MAX_QUERY_LENGTH

    put_records(client, "/saved-searches", build_search(query=query))

    assert get_records(client, "/saved-searches")[0]["query"] == query


@pytest.mark.parametrize(
    ("path", "build_record"), [("/lists", build_list), ("/saved-searches", build_search)]
)
def test_the_limit_of_50_holds_under_concurrent_requests(
    committing_session_factory, settings, clock, path, build_record
):
    with TestClient(create_app(settings, clock)) as client, committing_session_factory() as session:
        sign_in(client, session, create_user(session))
        put_records(client, path, *(build_record() for _ in range(48)))

        with ThreadPoolExecutor(8) as pool:
            responses = pool.map(lambda _: put_records(client, path, build_record()), range(8))

        assert sorted(response.status_code for response in responses) == [204] * 2 + [409] * 6


def test_a_deleted_list_does_not_count_toward_the_limit(client):
    lists = [build_list() for _ in range(50)]
    put_records(client, "/lists", *lists, build_tombstone(lists[0], 1))

    assert put_records(client, "/lists", build_list()).status_code == 204


def test_the_501st_item_is_rejected(client, session, product):
    products = [Product(title="Cable", category=Category.OTHER) for _ in range(500)]
    session.add_all(products)
    session.commit()
    shopping_list = build_list(items=[build_item(each) for each in products])
    put_records(client, "/lists", shopping_list)

    response = put_records(client, "/lists/items", build_item(product, list_id=shopping_list["id"]))

    assert response.json()["code"] == "item_limit_reached"


def test_each_preference_has_its_own_time(client):
    put_preferences(client, 5, home_zip="10001-1234")

    put_preferences(client, 1, home_zip="94103", preferred_categories=["tvs"])

    preferences = client.get("/me/preferences").json()
    assert (preferences["home_zip"], preferences["preferred_categories"]) == ("10001", ["tvs"])


def test_the_home_zip_can_be_cleared(client):
    put_preferences(client, 1, home_zip="10001")

    put_preferences(client, 2, home_zip=None)

    assert client.get("/me/preferences").json()["home_zip"] is None


def test_a_home_zip_without_coordinates_is_rejected(client):
    assert put_preferences(client, home_zip="09001").json()["code"] == "zip_without_coordinates"


@pytest.mark.parametrize(("is_confirmed", "expected_status"), [(False, 409), (True, 204)])
def test_email_alerts_require_a_confirmed_address(client, session, is_confirmed, expected_status):
    sign_in(client, session, create_user(session, email_confirmed=is_confirmed))

    assert put_preferences(client, email_alerts=True).status_code == expected_status


def test_deleting_the_account_deletes_everything_it_owns(client, session, product):
    client.post("/lists/merge", json={"items": [build_list(items=[build_item(product)])]})
    put_records(client, "/saved-searches", build_search())
    put_preferences(client, home_zip="10001")

    client.delete("/account")

    owned_tables = [table for table in Model.metadata.sorted_tables if "user_id" in table.c]
    row_counts = {session.scalar(select(func.count()).select_from(t)) for t in owned_tables}
    assert row_counts == {0}
