from xml.sax.saxutils import escape

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.imports.errors import UnreadableFileError
from lowtag.imports.merchant_xml import MAX_ITEM_LENGTH
from tests.imports.support import build_rss, list_records, list_values

ITEM = "<g:id>A1</g:id><g:price>5.00 USD</g:price>"


def test_rss_item_combines_feed_and_merchant_elements():
    feed = build_rss(f"{ITEM}<title><![CDATA[Pots & Pans]]></title><link>https://a.example</link>")

    assert list_values(feed) == [
        {"id": "A1", "price": "5.00 USD", "title": "Pots & Pans", "url": "https://a.example"}
    ]


def test_atom_entry_uses_the_merchant_id_and_the_alternate_link():
    feed = (
        '<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="http://base.google.com/ns/1.0"><entry>'
        '<id>tag:1</id><link rel="self" href="https://feed.example"/>'
        f'<link href="https://a.example"/>{ITEM}</entry></feed>'
    )

    assert list_values(feed) == [{"id": "A1", "price": "5.00 USD", "url": "https://a.example"}]


def test_price_of_a_sub_attribute_is_not_the_item_price():
    shipping = "<g:shipping><g:country>US</g:country><g:price>1.00 USD</g:price></g:shipping>"

    [values] = list_values(build_rss(shipping + ITEM))

    assert (values["price"], values["shipping"]) == ("5.00 USD", "US:::1.00 USD")


def test_record_has_the_line_of_its_item():
    assert [record.line for record in list_records(build_rss(ITEM, ITEM))] == [4, 5]


def test_whitespace_before_the_declaration_is_ignored():
    assert [record.line for record in list_records("\n\n " + build_rss(ITEM))] == [6]


def test_item_of_a_news_feed_is_a_fault():
    [record] = list_records(build_rss("<title>Kettle for $5</title>"))

    assert record.fault == "the item has neither g:price nor g:availability"


@given(st.text("ab&<>é\"' ").map(lambda text: f"x{text}x"), st.sampled_from(["utf-8", "utf-16"]))
def test_escaped_title_round_trips(title, encoding):
    feed = build_rss(f"{ITEM}<g:title>{escape(title)}</g:title>").encode(encoding)

    assert list_values(feed)[0]["title"] == title


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ('<!DOCTYPE rss [<!ENTITY name "text">]><rss>&name;</rss>', "entities are not expanded"),
        (build_rss(ITEM).removesuffix("</rss>"), "malformed or truncated: .* line 5"),
        ("<html><body>Sign in</body></html>", "the root element is 'html'"),
        (build_rss("x" * 2 * MAX_ITEM_LENGTH), "no item ends"),
    ],
    ids=["entity", "truncated", "web page", "oversized item"],
)
def test_unreadable_feed_is_refused_with_its_cause(content, expected_cause):
    with pytest.raises(UnreadableFileError, match=expected_cause):
        list_records(content)
