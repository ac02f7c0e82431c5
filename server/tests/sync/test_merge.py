import pytest

from tests.catalog.factories import create_product
from tests.sync.factories import (
    build_edit,
    build_item,
    build_list,
    build_tombstone,
    get_records,
    put_records,
)

pytestmark = pytest.mark.usefixtures("user")


def merge_lists(client, *lists):
    return client.post("/lists/merge", json={"items": lists}).json()


def get_quantities(client):
    lists = get_records(client, "/lists")
    return {each["name"]: sorted(item["qty"] for item in each["items"]) for each in lists}


@pytest.mark.parametrize(("guest_qty", "account_qty"), [(2, 3), (3, 2)])
def test_a_shared_product_takes_the_larger_quantity(client, product, guest_qty, account_qty):
    put_records(client, "/lists", build_list("Mine", items=[build_item(product, qty=account_qty)]))

    merge_lists(client, build_list("Guest", items=[build_item(product, qty=guest_qty)]))

    assert get_quantities(client) == {"Mine": [3]}


def test_lists_pair_by_trimmed_case_folded_name(client, session, product):
    other_product = create_product(session)
    session.commit()
    put_records(client, "/lists", build_list("Gifts", items=[build_item(product)]))

    merge_lists(client, build_list(" GIFTS ", items=[build_item(other_product, qty=2)]))

    assert get_quantities(client) == {"Gifts": [1, 2]}


@pytest.mark.parametrize("request_count", [1, 2])
def test_the_response_names_the_paired_list(client, request_count):
    account_list, guest_list = build_list("Gifts"), build_list("Gifts")
    put_records(client, "/lists", account_list)

    responses = [merge_lists(client, guest_list) for _ in range(request_count)]

    assert responses[-1]["account_list_ids"] == {guest_list["id"]: account_list["id"]}


def test_a_shared_product_does_not_pair_one_of_several_lists(client, product):
    put_records(client, "/lists", build_list("A", items=[build_item(product)]), build_list("B"))

    merge_lists(client, build_list("C", items=[build_item(product, qty=2)]))

    assert get_quantities(client) == {"A": [1], "B": [], "C": [2]}


def test_a_guest_item_replaces_a_tombstone(client, product):
    put_records(client, "/lists", build_list("A", items=[build_tombstone(build_item(product), 9)]))

    merge_lists(client, build_list("A", items=[build_item(product, qty=2)]))

    assert get_quantities(client) == {"A": [2]}


def test_a_repeated_merge_does_not_undo_later_edits(client, product, clock):
    guest_list = build_list("Guest", items=[build_item(product)])
    merge_lists(client, guest_list)
    clock.advance(minutes=5)
    put_records(client, "/lists", build_edit(guest_list, 61, name="Renamed"), build_list("Other"))

    merge_lists(client, guest_list)

    assert get_quantities(client) == {"Renamed": [1], "Other": []}


def test_lists_past_the_limit_are_reported(client):
    put_records(client, "/lists", *(build_list(f"List {index}") for index in range(49)))
    fitting_list, excess_list = build_list("Fits"), build_list("Excess")

    response = merge_lists(client, fitting_list, excess_list)

    assert (len(get_quantities(client)), response["unmerged_list_ids"]) == (50, [excess_list["id"]])


def test_response_has_only_the_lists_that_received_guest_lists(client):
    put_records(client, "/lists", build_list("Gifts"), build_list("Office"))

    response = merge_lists(client, build_list("office"))

    assert [each["name"] for each in response["items"]] == ["Office"]
