"""Reads an RSS or Atom document into items of plain text."""

import io
import re
from calendar import timegm
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from html.parser import HTMLParser
from itertools import chain, repeat
from typing import Any, BinaryIO
from urllib.parse import urljoin

import feedparser  # type: ignore[import-untyped]

from lowtag.fetching.client import MEGABYTE
from lowtag.imports.dates import MAX_YEAR, MIN_YEAR
from lowtag.imports.errors import UnreadableFileError
from lowtag.imports.files import detect_encoding
from lowtag.imports.values import clean_text

MAX_FEED_BYTES = 5 * MEGABYTE
MAX_ITEM_COUNT = 1000
MAX_ITEM_TAG_COUNT = 1000
"""feedparser's time grows with the square of an item's categories."""
MAX_DESCRIPTION_MARKUP_LENGTH = 200_000
MAX_DESCRIPTION_LENGTH = 20_000
MALFORMED_FEED_ERRORS = (AttributeError, LookupError, OverflowError, TypeError, ValueError)
"""feedparser raises these when an element has the name of one of its own keys, such as `links`."""

DECLARED_ENCODING = re.compile(rb"""\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.-]{1,40})["']""")
WESTERN_ENCODING = re.compile(rb"utf|us-ascii|iso-8859-1$", re.IGNORECASE)
"""A feed that declares one of these and is not Unicode is Windows-1252 in practice."""
ITEM_START = re.compile(r"<(?:\w+:)?(?:item|entry)[\s>]")
CDATA_SECTION = re.compile(r"<!\[CDATA\[.*?(?:\]\]>|\Z)", re.DOTALL)
FEED_END = re.compile(r"</(?:\w+:)?(?:rss|feed|RDF)\s*>")
PRICE_WITH_CURRENCY = re.compile(
    r"""<((?:\w+:)?price)\s+currency\s*=\s*["']([A-Z]{3})["']\s*>([^<]*)"""
)
WEB_ADDRESS = re.compile(r"https?://[^\s\[\]<>\"]+")


@dataclass(frozen=True)
class FeedItem:
    line: int
    guid: str | None
    link: str | None
    title: str | None
    description: str
    published_at: datetime | None
    categories: list[str]
    image_urls: list[str]
    description_links: list[str]
    exit_hosts: list[str]
    """The hosts that the description's affiliate links declare as their destination."""
    elements: Mapping[str, str]
    """The publisher's own elements, by lowercase name without the namespace prefix."""


class DescriptionParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text_parts: list[str] = []
        self.attribute_values: dict[str, list[str]] = {
            "a.href": [],
            "a.data-product-exitwebsite": [],
            "img.src": [],
        }

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.text_parts.append(" ")
        attributes = dict(attrs)
        is_tracking_pixel = attributes.get("width") in ("0", "1")
        for name, value in attributes.items():
            values = self.attribute_values.get(f"{tag}.{name}")
            if values is not None and value and not is_tracking_pixel:
                values.append(value)

    def handle_endtag(self, tag: str) -> None:
        self.text_parts.append(" ")

    def handle_data(self, data: str) -> None:
        self.text_parts.append(data)


def read_feed(file: BinaryIO, file_url: str = "") -> list[FeedItem]:
    """Read a seekable file from its start. Raise UnreadableFileError if it is not a whole feed.

    Relative links are resolved against `xml:base` and `file_url`.
    """
    document = decode_document(file)
    check_markup_limits(document)
    lines = list_item_lines(document)
    # feedparser drops the text of an unknown element that has attributes.
    document = PRICE_WITH_CURRENCY.sub(r"<\1>\3 \2", document)
    try:
        feed = feedparser.parse(
            io.BytesIO(document.lstrip().encode()),
            response_headers={"content-type": "application/xml; charset=utf-8"},
            sanitize_html=False,
            resolve_relative_uris=False,
        )
        items = list(map(build_item, feed.entries, chain(lines, repeat(0)), repeat(file_url)))
    except MALFORMED_FEED_ERRORS as error:
        raise UnreadableFileError(f"the feed's elements are malformed: {error!r:.100}") from error
    if not feed.get("version"):
        raise UnreadableFileError("the file is not an RSS or Atom feed")
    if feed.bozo and not FEED_END.search(document):
        raise UnreadableFileError("the feed is truncated: its root element has no end tag")
    return items


def decode_document(file: BinaryIO) -> str:
    file.seek(0)
    content = file.read(MAX_FEED_BYTES + 1)
    if not content:
        raise UnreadableFileError("the file is empty")
    if len(content) > MAX_FEED_BYTES:
        raise UnreadableFileError(f"the feed is larger than {MAX_FEED_BYTES // MEGABYTE} MB")
    encoding = detect_encoding(file)
    # Detection comes first, because many feeds are UTF-8 and declare something else.
    declaration = None if encoding.lower().startswith("utf") else DECLARED_ENCODING.match(content)
    if declaration and not WESTERN_ENCODING.match(declaration[1]):
        encoding = declaration[1].decode()
    try:
        return content.decode(encoding)
    except (UnicodeError, LookupError) as error:
        raise UnreadableFileError(f"the file is not text in the encoding {encoding}") from error


def check_markup_limits(document: str) -> None:
    if "<!ENTITY" in document:
        raise UnreadableFileError("the feed declares XML entities, which are not supported")
    head, *items = ITEM_START.split(CDATA_SECTION.sub("", document))
    if len(items) > MAX_ITEM_COUNT:
        raise UnreadableFileError(f"the feed has more than {MAX_ITEM_COUNT:,} items")
    if any(markup.count("<") > MAX_ITEM_TAG_COUNT for markup in (head, *items)):
        raise UnreadableFileError(f"an item has more than {MAX_ITEM_TAG_COUNT:,} tags")


def list_item_lines(document: str) -> list[int]:
    return [
        line_number
        for line_number, line in enumerate(document.splitlines(), start=1)
        for _ in ITEM_START.finditer(line)
    ]


def resolve_link(link: str, base_url: str) -> str:
    with suppress(ValueError):
        return link and urljoin(base_url, link)
    return link


def build_item(entry: Any, line: int, file_url: str) -> FeedItem:
    markup = entry.content[0].value if entry.get("content") else entry.get("summary", "")
    parser = DescriptionParser()
    # HTMLParser raises AssertionError on a marked section that it does not know.
    markup = markup[:MAX_DESCRIPTION_MARKUP_LENGTH].replace("<![", "<!")
    # The space flushes the last text. `close` would too, in quadratic time after an unclosed tag.
    parser.feed(markup + " ")
    description = clean_text("".join(parser.text_parts)[:MAX_DESCRIPTION_LENGTH]) or ""
    elements = {
        name.rpartition("_")[2]: text
        for name, value in entry.items()
        if isinstance(value, str) and (text := clean_text(value))
    }
    categories = [tag.term for tag in entry.get("tags", []) if tag.term]
    image_urls = [
        *list_media_images(entry),
        elements.get("imagelink", ""),
        *parser.attribute_values["img.src"],
    ]
    link = clean_text(entry.get("link"))
    return FeedItem(
        line=line,
        guid=clean_text(entry.get("id")),
        link=link and resolve_link(link, file_url),
        title=clean_text(entry.get("title")),
        description=description,
        published_at=get_publication_time(entry),
        categories=[elements.get("category", ""), *categories],
        image_urls=[resolve_link(url, file_url) for url in image_urls],
        description_links=parser.attribute_values["a.href"] + WEB_ADDRESS.findall(description),
        exit_hosts=parser.attribute_values["a.data-product-exitwebsite"],
        elements=elements,
    )


def get_publication_time(entry: Any) -> datetime | None:
    # Atom requires only `updated`, and feedparser stores RSS 1.0's `dc:date` under that name.
    time = entry.get("published_parsed") or entry.get("updated_parsed")
    if time is None or not MIN_YEAR <= time.tm_year <= MAX_YEAR:
        return None
    return datetime.fromtimestamp(timegm(time), UTC)


def list_media_images(entry: Any) -> list[str]:
    attachments = [*entry.get("media_content", []), *entry.get("enclosures", [])]
    images = [
        attachment
        for attachment in attachments
        if (attachment.get("medium") or attachment.get("type", "")).startswith("image")
    ]
    images += entry.get("media_thumbnail", [])
    return [image.get("url") or image.get("href", "") for image in images]
