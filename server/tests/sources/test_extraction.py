import io
from datetime import UTC, datetime

import pytest

from lowtag.imports.errors import UnreadableFileError
from lowtag.sources.extraction import extract_deal
from lowtag.sources.feed_files import MAX_FEED_BYTES, read_feed
from lowtag.sources.store_names import StoreIndex
from tests.catalog.factories import NOW
from tests.sources.factories import build_feed, build_item

ATOM_FEED = b"""<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>urn:1</id>
<title type="html">Salt &amp;amp; Pepper Mill $19</title><link href="https://site.example/1"/>
<link rel="enclosure" type="image/png" href="http://cdn.example/1.png"/></entry></feed>"""


def extract(document):
    (item,) = read_feed(io.BytesIO(document))
    return extract_deal(item, StoreIndex([]), NOW)


def extract_item(*arguments, **elements):
    return extract(build_feed(build_item(*arguments, **elements)))


def test_atom_entry_is_extracted():
    fields = extract(ATOM_FEED).fields

    assert (fields.title, fields.deal_price_cents) == ("Salt & Pepper Mill", 1900)
    assert fields.image_url == "https://cdn.example/1.png"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_accented_title_survives_the_encoding(encoding):
    document = build_feed(build_item("Café crème maker $30")).decode().encode(encoding)

    assert extract(document).fields.title == "Café crème maker"


def test_declared_encoding_is_used():
    declaration = '<?xml version="1.0" encoding="ISO-8859-2"?>'
    document = declaration + build_feed(build_item("Škoda model car $30")).decode()

    assert extract(document.encode("iso-8859-2")).fields.title == "Škoda model car"


def test_atom_entry_without_a_publication_time_uses_its_update_time():
    document = ATOM_FEED.replace(b"</id>", b"</id><updated>2027-02-01T08:00:00Z</updated>")

    assert extract(document).item.published_at == datetime(2027, 2, 1, 8, tzinfo=UTC)


def test_relative_link_is_resolved_against_the_feed_url():
    document = ATOM_FEED.replace(b"https://site.example/1", b"deals/1")

    (item,) = read_feed(io.BytesIO(document), "https://site.example/feed")

    assert item.link == "https://site.example/deals/1"


def test_markup_in_a_cdata_section_does_not_count_as_tags():
    description = f"<description><![CDATA[{'<br>' * 2000}Steel]]></description>"

    assert extract_item(extra=description).item.description == "Steel"


def test_description_keeps_its_last_word_after_an_ampersand():
    assert extract_item(description="<b>Sold</b> by B&H").item.description == "Sold by B&H"


def test_unescaped_ampersand_is_read():
    document = build_feed("<item><title>Salt & Pepper Mill $19</title></item>")

    assert extract(document).fields.title == "Salt & Pepper Mill"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_entity_declaration_is_refused(encoding):
    document = '<!DOCTYPE rss [<!ENTITY a "b">]>' + build_feed(build_item()).decode()

    with pytest.raises(UnreadableFileError, match="entities"):
        read_feed(io.BytesIO(document.encode(encoding)))


@pytest.mark.parametrize(
    ("document", "cause"),
    [
        (b"", "empty"),
        (b"<html><body>Sign in</body></html>", "not an RSS or Atom feed"),
        (b"title\nKettle $25\n", "not an RSS or Atom feed"),
        (build_feed(build_item())[:-38], "truncated"),
        (build_feed("<item><links>text</links><title>Kettle</title></item>"), "malformed"),
        (bytes(MAX_FEED_BYTES + 1), "larger than 5 MB"),
        (build_feed(build_item(extra="<a/>" * 1001)), "more than 1,000 tags"),
    ],
    ids=["empty", "html", "csv", "truncated", "malformed", "oversized", "too many tags"],
)
def test_unreadable_file_is_refused_with_its_cause(document, cause):
    with pytest.raises(UnreadableFileError, match=cause):
        read_feed(io.BytesIO(document))


@pytest.mark.parametrize(
    ("title", "currency", "amount", "expected_cents"),
    [
        ("Monitor for $60", "USD", "59.99", 5999),
        ("Monitor", "USD", "59.99", 5999),
        ("Monitor for $60", "USD", "89.99", None),
        ("Monitor for $60", "CAD", "59.99", None),
        ("Printer plan for $9.99 per month", "USD", "9.99", None),
    ],
)
def test_price_element_counts_if_the_title_agrees(title, currency, amount, expected_cents):
    element = f'<site:price currency="{currency}">{amount}</site:price>'

    assert extract_item(title, element).fields.deal_price_cents == expected_cents


@pytest.mark.parametrize(
    ("description", "name", "expected"),
    [
        ("On sale for $118.99.", "deal_price_cents", 11_899),
        ("Reg. $200", "list_price_cents", 20_000),
        ("Was $100", "list_price_cents", None),
        ("Was $200, or the 256GB one, was $300", "list_price_cents", None),
        ("Apply promo code <b>SAVE20</b>.", "coupon_code", "SAVE20"),
        ("Use code SAVE20 or use code SAVE30", "coupon_code", None),
        ("Enter ZIP code 10001. No promo code needed.", "coupon_code", None),
        ("Ends 3/5", "expires_at", datetime(2027, 3, 6, 5, tzinfo=UTC)),
        ("Ends 2/30", "expires_at", None),
        ("<img src='javascript:alert(1)'>", "image_url", None),
        ("<img width=1 src='https://cdn.example/pixel.gif'>", "image_url", None),
        ("<img src='//cdn.example/1.png'>", "image_url", "https://cdn.example/1.png"),
        ("<![unknown]><p>Light", "category", "tablets"),
    ],
)
def test_description_fills_only_certain_fields(description, name, expected):
    assert getattr(extract_item(description=description).fields, name) == expected


@pytest.mark.parametrize(
    "elements",
    [
        {"vendorname": "Circuit Bay"},
        {"site:retailer": "Circuit Bay"},
        {"title": "Slate 11 Tablet $119 at Circuit Bay"},
        {"description": "Acme via Circuit Bay has the Slate on sale."},
        {"description": "Circuit Bay [circuitbay.example] has the Slate on sale."},
    ],
)
def test_store_name_is_found(elements):
    assert extract_item(**elements).store_name == "Circuit Bay"


def test_publication_date_out_of_range_is_ignored():
    assert extract_item(pubDate="0001-01-01T00:00:00Z").item.published_at is None


def test_title_gives_the_condition():
    assert extract_item("Refurb: Slate 11 Tablet $99").fields.condition == "refurbished"
