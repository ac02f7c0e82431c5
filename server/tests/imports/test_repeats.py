import pytest
from sqlalchemy import select

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import (
    Category,
    Offer,
    OfferOrigin,
    PriceChange,
    Product,
    StoreKind,
)
from lowtag.catalog.writing import write_offers
from lowtag.imports import hashing, service
from tests.catalog.assertions import count_rows
from tests.imports.support import (
    HEADER,
    build_catalog,
    get_row_counts,
    list_column,
)

KETTLE = HEADER + "A,Kettle,9\n"
DISTANT_DUPLICATES = HEADER + "A,Old Kettle,8\nB,Toaster,30\nC,Mixer,40\nA,Kettle,9\n"


def test_second_import_adds_nothing(session, import_offers):
    import_offers(build_catalog(3))

    report = import_offers(build_catalog(3))

    assert (report.unchanged_count, get_row_counts(session)) == (3, [3, 3, 3])


def test_second_import_of_two_prices_at_a_batch_boundary_updates_nothing(
    import_offers, monkeypatch
):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    content = HEADER + "A,Kettle,20\nB,Toaster,30\nB,Toaster,35\n"
    import_offers(content)

    assert import_offers(content).updated_count == 0


def test_repeated_row_reads_no_product(import_offers, record_queries):
    import_offers(KETTLE)

    with record_queries() as statements:
        import_offers(KETTLE)

    assert not any("products" in statement for statement in statements)


def test_repeated_row_refreshes_seen_at(session, import_offers, clock):
    import_offers(KETTLE)

    import_offers(KETTLE)

    assert list_column(session, Offer.seen_at) == [clock()]


def test_repeated_row_does_not_move_seen_at_back(session, import_offers, clock):
    import_offers(KETTLE)
    first_time = clock()
    clock.advance(hours=-3)

    import_offers(KETTLE)

    assert list_column(session, Offer.seen_at) == [first_time]


def test_repeated_row_restores_a_price_that_a_curator_changed(session, store, import_offers, clock):
    import_offers(KETTLE)
    row = OfferInput(store_id=store.id, store_sku="A", price_cents=800)
    write_offers(session, [row], clock(), OfferOrigin.CURATOR)

    import_offers(KETTLE)

    assert list_column(session, Product.lowest_total_cents) == [900]


def test_repeated_row_becomes_local_with_its_store(session, store, import_offers):
    import_offers(KETTLE)
    store.kind = StoreKind.LOCAL

    import_offers(KETTLE)

    assert list_column(session, Offer.local) == [True]


def test_repeated_row_ends_a_sale_that_the_worker_has_not(session, import_offers, clock):
    content = "id,title,price,sale_price,sale_end\nA,TV,649.00,529.00,2027-03-02\n"
    import_offers(content)
    clock.advance(days=2)

    import_offers(content)

    assert list_column(session, Offer.price_cents) == [64900]


def test_repeated_row_repeats_its_warning(import_offers):
    content = "id,title,upc,price\nA,Kettle,8.85E+11,20\n"
    import_offers(content)

    assert import_offers(content).warning_count == 1


def test_repeated_cells_in_a_malformed_row_are_rejected(import_offers):
    import_offers(KETTLE)

    assert import_offers(HEADER + "A,Kettle,9,99\n").rejected_count == 1


def test_new_parser_version_parses_a_repeated_row(session, import_offers, monkeypatch):
    import_offers(KETTLE)
    session.scalars(select(Product)).one().category = Category.OTHER
    monkeypatch.setattr(hashing, "PARSER_VERSION", hashing.PARSER_VERSION + 1)

    import_offers(KETTLE)

    assert list_column(session, Product.category) == [Category.HOME]


@pytest.mark.parametrize("batch_size", [2, 10])
def test_second_import_of_two_rows_for_one_offer_keeps_the_last(
    session, import_offers, monkeypatch, batch_size
):
    monkeypatch.setattr(service, "BATCH_SIZE", batch_size)
    import_offers(DISTANT_DUPLICATES)

    import_offers(DISTANT_DUPLICATES)

    cheapest = select(Product.title, Product.lowest_total_cents).order_by("lowest_total_cents")
    assert session.execute(cheapest).first() == ("Kettle", 900)


@pytest.mark.parametrize("identifier_column", ["id", "upc"])
def test_second_import_of_distant_rows_for_one_offer_queues_no_price_change(
    session, import_offers, monkeypatch, identifier_column
):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    rows = "012345678905,Kettle,8\n036000291452,Toaster,30\n012345678905,Kettle,9\n"
    content = f"{identifier_column},title,price\n{rows}"
    import_offers(content)
    change_count = count_rows(session, PriceChange)

    import_offers(content)

    assert count_rows(session, PriceChange) == change_count


def test_new_row_overrides_an_earlier_repeated_row(session, import_offers):
    import_offers(KETTLE)

    import_offers(KETTLE + "A,Kettle,8\n")

    assert list_column(session, Offer.price_cents) == [800]


def test_superseded_row_counts_once_the_later_row_is_gone(session, import_offers):
    import_offers(HEADER + "A,Kettle,8\nA,Kettle,9\n")
    import_offers(HEADER + "A,Kettle,8\nA,Kettle,9\n")

    import_offers(HEADER + "A,Kettle,8\n")

    assert list_column(session, Offer.price_cents) == [800]


def test_repeated_row_supersedes_an_earlier_row_that_matches_by_part_number(session, import_offers):
    header, repeated_row = "title,brand,mpn,price\n", "Kettle,Acme,K100,9\n"
    import_offers(header + repeated_row)

    import_offers(header + "Old Kettle,Acme,K100,8\n" + repeated_row)

    assert list_column(session, Offer.price_cents) == [900]
