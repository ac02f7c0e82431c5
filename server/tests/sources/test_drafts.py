import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from lowtag.cli import app as cli
from lowtag.deals.models import Deal
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import publish_deal, update_deal
from lowtag.imports.report import RowProblem
from lowtag.sources.service import list_deal_origins
from tests.catalog.factories import NOW, create_product, create_store
from tests.sources.factories import build_feed, build_item, import_items


def list_deals(session):
    return session.scalars(select(Deal)).all()


def get_only_deal(session):
    return session.scalars(select(Deal)).one()


def import_from_two_sites(session, first_title, second_title, second_store="voltmart.com"):
    import_items(session, build_item(first_title, vendorname="Voltmart"))
    import_items(session, build_item(second_title, vendorname=second_store), source_name="Hawk")


def test_complete_item_becomes_a_draft(session):
    store = create_store(session, "Voltmart")

    import_items(session, build_item(vendorname="VOLTMART"))

    deal = get_only_deal(session)
    assert (deal.state, deal.store_id, deal.source_site) == ("draft", store.id, "Dealwire")


def test_unknown_store_keeps_its_name_for_the_curator(session):
    import_items(session, build_item(vendorname="Gadget Harbor"))

    deal = get_only_deal(session)
    (origin,) = list_deal_origins(session, [deal.id])[deal.id]
    assert (deal.store_id, origin.store_name) == (None, "Gadget Harbor")


@pytest.mark.parametrize(
    ("link", "is_kept"),
    [("https://www.voltmart.example/p/1", True), ("https://dealwire.example/1", False)],
)
def test_only_a_link_to_the_store_becomes_the_url(session, link, is_kept):
    create_store(session, "Voltmart", website_url="https://voltmart.example")

    import_items(session, build_item(vendorname="Voltmart", link=link))

    assert get_only_deal(session).url == (link if is_kept else None)


@pytest.mark.parametrize(
    ("description", "is_linked"),
    [
        ("UPC: 012345678905", True),
        ("Model: qx50a", True),
        ("Model: QX-65A", False),
        ("Model: QX-50A UPC: 036000291452", False),
        ("", False),
    ],
)
def test_only_a_matching_code_links_the_product(session, description, is_linked):
    product = create_product(session, "Kova TV", "012345678905", brand="Kova", part_number="QX-50A")

    import_items(session, build_item("Kova TV $300", description=description))

    assert get_only_deal(session).product_id == (product.id if is_linked else None)


def test_same_guid_with_a_new_title_keeps_the_curators_edits(session):
    import_items(session, build_item("Slate Tablet $119", guid="1"))
    deal = get_only_deal(session)
    update_deal(session, deal.id, DealFields(title="Our pick"), deal.version, NOW)

    import_items(session, build_item("Price drop: Slate Tablet $99", guid="1"))

    deal = get_only_deal(session)
    assert (deal.title, deal.deal_price_cents) == ("Our pick", 9900)


@pytest.mark.parametrize("guid", ["none", "0"])
def test_items_that_share_a_guid_and_differ_in_link_are_separate_drafts(session, guid):
    items = [build_item(guid=guid, link=f"https://dealwire.example/{n}") for n in range(4)]

    import_items(session, *items)
    import_items(session, *items)

    assert len(list_deals(session)) == 4


def test_unchanged_feed_writes_nothing(session, record_queries):
    items = [build_item(guid=str(number), description="Ends 3/5") for number in range(20)]
    import_items(session, *items)

    with record_queries() as statements:
        report = import_items(session, *items)

    assert (report.unchanged_count, len(statements)) == (20, 5)


def test_deleted_draft_does_not_return(session):
    import_items(session, build_item(guid="1"))
    session.delete(get_only_deal(session))

    import_items(session, build_item("Slate 11 Tablet $99", guid="1"))

    assert list_deals(session) == []


def test_published_deal_is_not_changed(session):
    create_store(session, "Voltmart")
    import_items(session, build_item(guid="1", vendorname="Voltmart"))
    publish_deal(session, get_only_deal(session).id, NOW)

    import_items(session, build_item("Slate 11 Tablet $1", guid="1", vendorname="Voltmart"))

    assert get_only_deal(session).deal_price_cents == 11_900


def test_same_deal_from_two_sites_is_one_draft_that_names_both(session):
    import_from_two_sites(
        session,
        "Zent 20000mAh 190W 3-Port Laptop Power Bank with Retractable Cable $39.99",
        "20000mAh ZENT 190W Portable Power Bank w/ Retractable Cable $40 + Free S&H",
    )

    assert get_only_deal(session).source_site == "Dealwire, Hawk"


def test_second_site_fills_an_empty_field(session):
    import_from_two_sites(session, "Slate Tablet $119", "Slate Tablet $119 w/ code SAVE20")

    assert get_only_deal(session).coupon_code == "SAVE20"


@pytest.mark.parametrize(
    ("title", "store_name"),
    [
        ('Kova 55" OLED 4K Smart TV $499', "ByteBarn"),
        ('Kova 55" OLED 4K Smart TV $479', "Voltmart"),
        ('Kova 65" OLED 4K Smart TV $499', "Voltmart"),
        ('Kova 55" OLED 4K Smart TV Pro $499', "Voltmart"),
        ('Refurb Kova 55" OLED 4K Smart TV $499', "Voltmart"),
    ],
)
def test_other_store_price_or_variant_is_another_draft(session, title, store_name):
    import_from_two_sites(session, 'Kova 55" OLED 4K Smart TV $499', title, store_name)

    assert len(list_deals(session)) == 2


def test_item_without_a_title_is_rejected_with_its_line(session):
    report = import_items(session, build_item(), build_item("", guid="2"))

    assert report.rejected_rows == [RowProblem(3, "the item has no title")]


@pytest.mark.usefixtures("committing_session_factory")
def test_command_prints_the_counts(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_feed(build_item()))

    result = CliRunner().invoke(cli, ["import-deals", str(path), "--source", "Dealwire"])

    assert result.stdout == "1 created, 0 updated, 0 unchanged, 0 rejected\n"
