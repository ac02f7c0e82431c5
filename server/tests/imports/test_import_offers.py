from datetime import UTC, datetime

import pytest
from sqlalchemy import select, text

from lowtag.catalog.models import (
    Offer,
    PricePoint,
    Product,
    StoreLocation,
)
from lowtag.imports import batches, service
from lowtag.imports.errors import UnreadableFileError
from lowtag.imports.report import MAX_LISTED_ROWS, RowProblem
from tests.imports.support import (
    HEADER,
    build_catalog,
    build_rss,
    build_workbook,
    get_row_counts,
    list_column,
    list_records,
    open_content,
)

HISTORY = """gtin,merchant,price,seen_at
012345678905,VoltDepot.example,500.00,2027-01-01
012345678905,Other Mart,10.00,2027-01-10
012345678905,Volt Depot (US),400.00,2027-01-21
"""


def test_row_creates_its_product(session, import_offers):
    import_offers(
        "name,manufacturer,model,upc,image,price\n"
        "Norvik 14 Laptop,Norvik,NV-14,12345678905,http://img.example/a.jpg,5\n"
    )

    product = session.scalars(select(Product)).one()
    assert (product.brand, product.part_number, product.category) == ("Norvik", "NV-14", "laptops")
    assert (product.gtin, product.image_url) == ("00012345678905", "https://img.example/a.jpg")


def test_row_creates_its_offer(session, import_offers):
    import_offers(
        "id,title,price,shipping,availability,condition,link\n"
        'A1,Kettle,"$1,349.99",4.95,backorder,Open Box,http://shop.example/a\n'
    )

    offer = session.scalars(select(Offer)).one()
    assert (offer.price_cents, offer.shipping_cents, offer.in_stock) == (134999, 495, False)
    assert (offer.condition, offer.url) == ("open_box", "https://shop.example/a")


def test_report_counts_each_outcome(import_offers):
    import_offers(HEADER + "A,Kettle,20\nB,Toaster,30\n")

    report = import_offers(HEADER + "A,Kettle,20\nB,Toaster,25\nC,Mixer,40\nD,Grill,-5.00\n")

    counts = report.created_count, report.updated_count, report.unchanged_count
    assert (*counts, report.rejected_count) == (1, 1, 1, 1)


@pytest.mark.parametrize("price", ["-5.00", "8.85E+11", "10 - 20", "90.00 GBP"])
def test_bad_price_rejects_only_its_row(session, import_offers, price):
    report = import_offers(HEADER + f"A,Kettle,{price}\nB,Toaster,30\n")

    [problem] = report.rejected_rows
    assert (problem.line, problem.cause.startswith(f"price '{price}' is")) == (2, True)
    assert list_column(session, Offer.store_sku) == ["B"]


@pytest.mark.parametrize(
    ("column", "value", "expected_cause"),
    [
        ("currency", "CAD", "currency 'CAD' is not USD"),
        ("link", "ftp://shop.example/a", "is not an http or https address"),
        ("seen_at", "2028-01-01", "is in the future"),
        ("store_code", "99", "add it with `lowtag import-locations`"),
    ],
)
def test_bad_value_rejects_its_row(import_offers, column, value, expected_cause):
    report = import_offers(f"id,title,price,{column}\nA,Kettle,20,{value}\n")

    assert expected_cause in report.rejected_rows[0].cause


def test_total_row_is_not_a_product(import_offers):
    report = import_offers("title,price\nKettle,20\nTotal,20\n")

    assert report.rejected_rows == [RowProblem(3, "the row is a total, not a product")]


def test_damaged_gtin_is_reported_and_ignored(session, import_offers):
    report = import_offers("id,title,upc,price\nA,Kettle,8.85E+11,20\n")

    assert "gtin '8.85E+11' lost digits" in report.warnings[0].cause
    assert list_column(session, Product.gtin) == [None]


def test_malformed_link_is_reported_and_ignored(session, import_offers):
    report = import_offers("id,title,link,price\nA,Kettle,see store,20\n")

    assert (report.warning_count, list_column(session, Offer.url)) == (1, [None])


def test_row_without_a_title_keeps_the_category(session, import_offers):
    import_offers(HEADER + "A,Norvik Laptop,500\n")

    import_offers("id,price\nA,450\n")

    assert list_column(session, Product.category) == ["laptops"]


def test_ids_damaged_to_one_value_do_not_merge_products(session, import_offers):
    import_offers(HEADER + "8.85E+11,Kettle,20\n8.85E+11,Toaster,30\n")

    assert list_column(session, Product.title) == ["Kettle", "Toaster"]


def test_empty_price_creates_a_product_without_an_offer(session, import_offers):
    import_offers(HEADER + "A,Kettle,\n")

    assert get_row_counts(session) == [1, 0, 0]


@pytest.mark.parametrize(
    ("sale", "expected_cents"),
    [
        ("529.00,", 52900),
        ("529.00,2027-02-25/2027-03-01", 52900),
        ("529.00,2027-02-01T00:00-08:00/2027-02-28T23:59-08:00", 64900),
        ("529.00,2027-03-02/2027-03-09", 64900),
        ("0,", 64900),
        ("700.00,", 64900),
    ],
)
def test_lower_sale_price_applies_while_its_dates_hold(
    session, import_offers, sale, expected_cents
):
    import_offers(f"id,title,price,sale_price,sale_price_effective_date\nA,TV,649.00,{sale}\n")

    assert list_column(session, Offer.price_cents) == [expected_cents]


def test_implausible_price_is_reported_as_pending_review(import_offers):
    import_offers(HEADER + "A,Lumio TV,799.00\n")

    report = import_offers(HEADER + "A,Lumio TV,0.01\n")

    assert (report.pending_review_count, report.warnings[0].line) == (1, 2)


def test_dated_rows_backfill_the_history_of_this_merchant(session, import_offers):
    import_offers("gtin,title,price,seen_at\n012345678905,Kettle,450.00,2027-02-01\n")

    report = import_offers(HISTORY)

    points = session.execute(select(PricePoint.at, PricePoint.price_cents).order_by(PricePoint.at))
    assert points.all() == [
        (datetime(2027, 1, 1, tzinfo=UTC), 50000),
        (datetime(2027, 1, 21, tzinfo=UTC), 40000),
        (datetime(2027, 2, 1, tzinfo=UTC), 45000),
    ]
    assert report.skipped_count == 1


def test_file_of_one_merchant_is_imported_under_any_name(import_offers):
    report = import_offers("id,title,price,merchant_name\nA,Kettle,20,VD Retail Inc\n")

    assert report.created_count == 1


def test_file_of_several_other_merchants_is_refused(import_offers):
    with pytest.raises(UnreadableFileError, match=r"several merchants \('North', 'South'\)"):
        import_offers("id,title,price,merchant\nA,Kettle,20,North\nA,Kettle,25,South\n")


def test_workbook_is_imported(session, import_offers):
    import_offers(build_workbook([["SKU", "Name", "Price"], [1001, "Kettle", 19.99]]))

    assert session.execute(select(Offer.store_sku, Offer.price_cents)).one() == ("1001", 1999)


def test_local_inventory_ties_an_offer_to_its_location(session, import_offers, import_locations):
    import_locations("store_code,zip\nNYC1,10001\n")
    import_offers(HEADER + "A,Kettle,20\n")

    import_offers(
        build_rss(
            "<g:store_code>NYC1</g:store_code><g:id>A</g:id>"
            "<g:quantity>3</g:quantity><g:price>18.00 USD</g:price>"
        )
    )

    query = select(Offer.price_cents, StoreLocation.store_code).outerjoin(StoreLocation)
    assert set(session.execute(query)) == {(2000, None), (1800, "NYC1")}


def test_dry_run_reports_and_saves_nothing(session, import_offers, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)

    report = import_offers(build_catalog(3), dry_run=True)

    assert (report.created_count, get_row_counts(session)) == (3, [0, 0, 0])


def test_dry_run_releases_the_catalog_lock_after_each_batch(session, store, clock, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    held_locks = text(
        "SELECT count(*) FROM pg_locks WHERE pid = pg_backend_pid() AND locktype = 'advisory'"
    )
    lock_counts = []

    service.import_offers(
        session,
        open_content(build_catalog(3)),
        store,
        now=clock(),
        options=service.ImportOptions(dry_run=True),
        on_progress=lambda _: lock_counts.append(session.scalar(held_locks)),
    )

    assert set(lock_counts) == {0}


def test_report_counts_more_rejections_than_it_lists(import_offers):
    report = import_offers(HEADER + "A,Kettle,-1\n" * (MAX_LISTED_ROWS + 1))

    assert report.rejected_count == len(report.rejected_rows) + 1


def test_unreadable_file_writes_no_row(session, import_offers, monkeypatch):
    monkeypatch.setattr(service, "CONFIRMATION_BATCH_SIZE", 2)
    items = [f"<g:id>{n}</g:id><title>Kettle {n}</title><g:price>5</g:price>" for n in range(5)]

    with pytest.raises(UnreadableFileError, match="malformed or truncated"):
        import_offers(build_rss(*items).removesuffix("</rss>"))

    assert get_row_counts(session) == [0, 0, 0]


def test_interrupted_import_is_completed_by_a_second_run(
    session, store, clock, import_offers, monkeypatch
):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)

    def interrupt_after_first_write(byte_count):
        if byte_count:
            raise InterruptedError

    with pytest.raises(InterruptedError):
        service.import_offers(
            session,
            open_content(build_catalog(5)),
            store,
            now=clock(),
            options=service.ImportOptions(),
            on_progress=interrupt_after_first_write,
        )

    report = import_offers(build_catalog(5))

    assert (report.unchanged_count, get_row_counts(session)) == (2, [5, 5, 5])


def test_long_rows_end_a_batch_early(monkeypatch):
    monkeypatch.setattr(batches, "MAX_BATCH_CHARACTERS", 15)
    records = list_records(build_catalog(3))

    assert [len(batch) for batch in batches.split_into_batches(records, 10)] == [2, 1]
