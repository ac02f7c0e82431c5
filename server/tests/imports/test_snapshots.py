from sqlalchemy import select

from lowtag.catalog.models import (
    Offer,
)
from lowtag.imports import service
from tests.imports.support import (
    HEADER,
    build_catalog,
)


def list_out_of_stock_skus(session):
    return session.scalars(select(Offer.store_sku).where(~Offer.in_stock)).all()


def test_full_snapshot_marks_an_omitted_offer_out_of_stock(session, import_offers):
    import_offers(build_catalog(10))

    report = import_offers(build_catalog(9), full_snapshot=True)

    assert (report.marked_out_of_stock_count, list_out_of_stock_skus(session)) == (1, ["A9"])


def test_full_snapshot_counts_a_rejected_row_as_present(session, import_offers):
    import_offers(build_catalog(10))

    import_offers(build_catalog(9) + "A9,Kettle 9,call us\n", full_snapshot=True)

    assert list_out_of_stock_skus(session) == []


def test_truncated_snapshot_marks_nothing(session, import_offers):
    import_offers(build_catalog(10))

    report = import_offers(build_catalog(5), full_snapshot=True)

    assert "--force" in report.snapshot_error
    assert list_out_of_stock_skus(session) == []


def test_forced_snapshot_marks_over_the_limit(import_offers):
    import_offers(build_catalog(10))

    report = import_offers(build_catalog(5), full_snapshot=True, force=True)

    assert report.marked_out_of_stock_count == 5


def test_snapshot_of_many_other_products_marks_nothing(session, import_offers):
    import_offers(HEADER + "B,Toaster,30\n")

    import_offers(build_catalog(10), full_snapshot=True)

    assert list_out_of_stock_skus(session) == []


def test_dry_run_counts_the_offers_that_a_snapshot_omits(session, import_offers, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 4)
    import_offers(build_catalog(10))
    content = build_catalog(8) + "A8,Kettle 8,call us\n"

    report = import_offers(content, full_snapshot=True, dry_run=True)

    assert (report.marked_out_of_stock_count, list_out_of_stock_skus(session)) == (1, [])
