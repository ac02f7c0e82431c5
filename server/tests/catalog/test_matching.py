import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Offer, Product
from lowtag.catalog.writing import write_offers
from tests.catalog.assertions import count_rows
from tests.catalog.factories import NOW, create_product, write_offer

GTIN = "00012345678905"
OTHER_GTIN = "00036000291452"
TV = {"title": "Quanta TV", "brand": "Quanta", "part_number": "QX-50A"}


@pytest.fixture(params=["one batch", "two batches"])
def is_merged(request, session, store, other_store):
    """Write two rows, by default from two stores, and return whether they share a product."""

    def write_pair(first_fields, second_fields):
        rows = [
            OfferInput(**{"store_id": store.id} | first_fields),
            OfferInput(**{"store_id": other_store.id} | second_fields),
        ]
        batches = [rows] if request.param == "one batch" else [[row] for row in rows]
        first, second = [
            result for batch in batches for result in write_offers(session, batch, NOW)
        ]
        return first.product_id == second.product_id

    return write_pair


def test_same_gtin_merges(is_merged):
    assert is_merged({"title": "Slate", "gtin": GTIN}, {"title": "Tablet", "gtin": GTIN})


def test_same_sku_of_one_store_merges(is_merged, store):
    assert is_merged(
        {"title": "Slate", "store_sku": "1"},
        {"title": "Tablet", "store_sku": "1", "store_id": store.id},
    )


def test_same_sku_of_two_stores_does_not_merge(is_merged):
    assert not is_merged({"title": "A", "store_sku": "1"}, {"title": "B", "store_sku": "1"})


def test_same_brand_and_normalized_part_number_merges(is_merged):
    assert is_merged(TV, TV | {"brand": "QUANTA", "part_number": "qx50a"})


@pytest.mark.parametrize("fields", [{"part_number": "BLACK"}, {"brand": None}])
def test_vague_part_number_does_not_merge(is_merged, fields):
    assert not is_merged(TV | fields, TV | fields)


def test_contradicting_gtin_prevents_a_part_number_merge(is_merged):
    assert not is_merged(TV | {"gtin": GTIN}, TV | {"gtin": OTHER_GTIN})


def test_two_skus_of_one_store_do_not_merge_by_part_number(is_merged, store):
    assert not is_merged(TV | {"store_sku": "1"}, TV | {"store_sku": "2", "store_id": store.id})


def test_same_title_does_not_merge(is_merged):
    assert not is_merged({"title": "Slate 11"}, {"title": "Slate 11"})


def test_part_number_of_two_products_matches_neither(session, store):
    create_product(session, upc=GTIN, **TV)
    create_product(session, upc=OTHER_GTIN, **TV)

    assert write_offer(session, store, **TV).status == "created"


def test_part_number_changes_only_its_own_product(session, store):
    small_tv = create_product(session, **TV)
    large_tv = create_product(session, **TV | {"part_number": "QX-65A"})

    write_offer(session, store, brand="Quanta", part_number="qx50a", price_cents=39_900)

    session.expire_all()
    assert (small_tv.lowest_total_cents, large_tv.lowest_total_cents) == (39_900, None)


def test_accessory_without_codes_is_its_own_product(session, store):
    tablet = create_product(session, "Slate 11")

    result = write_offer(session, store, title="Case for Slate 11", price_cents=1900)

    assert result.product_id != tablet.id


def test_row_without_codes_matches_itself_on_the_next_import(session, store):
    write_offer(session, store, title="Case for Slate 11")

    assert write_offer(session, store, title="Case for Slate 11").status == "unchanged"


def test_row_with_only_a_gtin_updates_the_offer_of_its_store(session, store):
    first = write_offer(session, store, title="Slate", gtin=GTIN, store_sku="1", price_cents=900)

    second = write_offer(session, store, gtin=GTIN, price_cents=800)

    assert (second.status, second.offer_id) == ("updated", first.offer_id)


def test_row_without_a_title_is_rejected_for_an_unknown_product(session, store):
    result = write_offer(session, store, gtin=GTIN, price_cents=800)

    assert result.status == "rejected"
    assert "no title" in result.cause


def test_row_without_a_title_matches_a_later_row_of_its_batch(session, store):
    rows = [
        OfferInput(store_id=store.id, gtin=GTIN, price_cents=800),
        OfferInput(store_id=store.id, gtin=GTIN, title="Slate"),
    ]

    first, second = write_offers(session, rows, NOW)

    assert first.product_id == second.product_id


def test_two_skus_with_one_gtin_are_two_offers(session, store):
    for sku in ("1", "2"):
        write_offer(session, store, title="Slate", gtin=GTIN, store_sku=sku, price_cents=900)

    assert (count_rows(session, Product), count_rows(session, Offer)) == (1, 2)


def test_another_store_only_fills_empty_fields(session, store):
    product = create_product(session, **TV)

    write_offer(session, store, **TV | {"title": "TV!!!", "gtin": GTIN})

    session.refresh(product)
    assert (product.title, product.gtin) == ("Quanta TV", GTIN)


def test_listing_that_created_a_product_corrects_its_title(session, store):
    write_offer(session, store, store_sku="1", title="Slat")

    result = write_offer(session, store, store_sku="1", title="Slate")

    assert session.get(Product, result.product_id).title == "Slate"


def test_sku_that_a_gtin_moves_leaves_no_price_on_its_former_product(session, store, product):
    former = write_offer(session, store, store_sku="1", title="Slate", price_cents=900)

    write_offer(session, store, store_sku="1", gtin=product.gtin, price_cents=900)

    assert session.get(Product, former.product_id).lowest_total_cents is None
