"""Turns a deal feed's items into drafts. It never publishes, nor changes a published deal."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, BinaryIO
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.stores import list_stores
from lowtag.catalog.writing import lock_catalog
from lowtag.deals.models import Deal, DealState
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import create_deal, update_deal
from lowtag.imports.errors import InvalidValueError
from lowtag.imports.report import ImportReport
from lowtag.sources.candidates import parse_https_url
from lowtag.sources.extraction import ExtractedDeal, extract_deal
from lowtag.sources.feed_files import FeedItem, read_feed
from lowtag.sources.matching import build_signature, find_product_ids, is_same_deal
from lowtag.sources.models import Source, SourceItem
from lowtag.sources.store_names import StoreIndex

DUPLICATE_PERIOD = timedelta(days=7)
MAX_SOURCE_SITE_LENGTH = 300
SITE_SEPARATOR = ", "


def import_deal_feed(
    session: Session, source: Source, file: BinaryIO, now: datetime, file_url: str = ""
) -> ImportReport:
    """Import an RSS or Atom file, or raise UnreadableFileError. The caller commits."""
    report = ImportReport()
    entries = extract_entries(session, read_feed(file, file_url), report, now)
    keys = build_item_keys([entry.item for entry in entries])
    # Also keeps two sites that are imported at once from creating two drafts of one deal.
    lock_catalog(session)
    writer = DraftWriter(session, source, keys, report, now)
    for key, entry in dict(zip(keys, entries, strict=True)).items():
        writer.write_entry(key, entry)
    session.flush()
    report.unchanged_count += len(keys) - len(set(keys))
    return report


def extract_entries(
    session: Session, items: list[FeedItem], report: ImportReport, now: datetime
) -> list[ExtractedDeal]:
    stores = StoreIndex(list_stores(session))
    entries = []
    for item in items:
        try:
            entries.append(extract_deal(item, stores, now))
        except InvalidValueError as error:
            report.add_rejection(item.line, str(error))
    for entry, product_id in zip(entries, find_product_ids(session, entries), strict=True):
        entry.fields.product_id = product_id
        if entry.fields.expires_at and entry.fields.expires_at <= now:
            expiry_date = entry.fields.expires_at.date()
            report.add_warning(entry.item.line, f"the deal expired on {expiry_date}")
    return entries


def build_item_keys(items: Sequence[FeedItem]) -> list[str]:
    """Identify an item by its guid, or by its link if the guid is missing or shared."""
    links_by_guid, titles_by_link = defaultdict(set), defaultdict(set)
    for item in items:
        links_by_guid[item.guid].add(item.link or item.title)
        titles_by_link[item.link].add(item.title)

    def get_identity(item: FeedItem) -> str:
        if item.guid and len(links_by_guid[item.guid]) == 1:
            return item.guid
        if item.link and len(titles_by_link[item.link]) == 1:
            return item.link
        return f"{item.link} {item.title}"

    return [hashlib.sha256(get_identity(item).encode()).hexdigest() for item in items]


class DraftWriter:
    def __init__(
        self, session: Session, source: Source, keys: list[str], report: ImportReport, now: datetime
    ) -> None:
        self.session = session
        self.source = source
        self.report = report
        self.now = now
        is_listed = (SourceItem.source_id == source.id) & is_any_of(SourceItem.key, keys)
        rows = session.execute(
            select(SourceItem, Deal)
            .outerjoin(Deal)
            .where(or_(is_listed, SourceItem.created_at > now - DUPLICATE_PERIOD))
            .order_by(SourceItem.created_at)
            .execution_options(populate_existing=True)
        ).all()
        self.own_items = {item.key: item for item, _ in rows if item.source_id == source.id}
        self.deals = {deal.id: deal for _, deal in rows if deal is not None}
        self.items_by_deal: defaultdict[UUID | None, list[SourceItem]] = defaultdict(list)
        for item, _ in rows:
            self.items_by_deal[item.deal_id].append(item)
        self.candidates = [
            (build_signature(DealFields(**item.fields), item.store_name), deal)
            for item, deal in rows
            if deal is not None and deal.state is not DealState.EXPIRED
        ]

    def write_entry(self, key: str, entry: ExtractedDeal) -> None:
        values = entry.fields.model_dump(mode="json", exclude_unset=True)
        item = self.own_items.get(key)
        if item is None:
            deal = self.find_duplicate(entry)
            if deal is None:
                fields = entry.fields.model_copy(update={"source_site": self.source.name})
                deal = create_deal(self.session, fields, None, self.now)
                self.report.created_count += 1
            else:
                self.merge_into_draft(deal, values)
                self.report.updated_count += 1
            item = SourceItem(
                source_id=self.source.id, key=key, deal_id=deal.id, created_at=self.now
            )
            self.items_by_deal[deal.id].append(item)
        elif self.refresh_draft(item, values):
            self.report.updated_count += 1
        else:
            self.report.unchanged_count += 1
        item.source_name, item.store_name = self.source.name, entry.store_name
        item.title, item.link = entry.item.title or "", parse_https_url(entry.item.link)
        item.fields = values
        self.session.add(item)

    def find_duplicate(self, entry: ExtractedDeal) -> Deal | None:
        signature = build_signature(entry.fields, entry.store_name)
        link = parse_https_url(entry.item.link)
        for other_signature, deal in self.candidates:
            # One site's items with different links are different deals, however alike.
            if is_same_deal(signature, other_signature) and all(
                item.source_id != self.source.id or item.link == link
                for item in self.items_by_deal[deal.id]
            ):
                return deal
        return None

    def merge_into_draft(self, deal: Deal, values: dict[str, Any]) -> None:
        """Name this site, and fill the fields that no site filled and no curator did."""
        items = self.items_by_deal[deal.id]
        changes = {
            name: value
            for name, value in values.items()
            if getattr(deal, name) is None and all(item.fields.get(name) is None for item in items)
        }
        sites = deal.source_site.split(SITE_SEPARATOR) if deal.source_site else []
        source_site = SITE_SEPARATOR.join(dict.fromkeys([*sites, self.source.name]))
        if len(source_site) <= MAX_SOURCE_SITE_LENGTH:
            changes["source_site"] = source_site
        self.update_draft(deal, changes)

    def refresh_draft(self, item: SourceItem, values: dict[str, Any]) -> bool:
        """Apply what the site changed to each field that still has the site's previous value."""
        if item.deal_id is None or item.fields == values:
            return False
        deal = self.deals[item.deal_id]
        current_values = dump_fields(deal)
        changes = {
            name: value
            for name, value in values.items()
            if current_values[name] == item.fields.get(name)
        }
        return self.update_draft(deal, changes)

    def update_draft(self, deal: Deal, values: dict[str, Any]) -> bool:
        """Return whether the deal changed. An unchanged deal keeps its version."""
        current_values = dump_fields(deal)
        changes = {name: value for name, value in values.items() if value != current_values[name]}
        # A location belongs to the deal's store, and a scheduled start limits the expiry.
        if deal.location_id is not None:
            changes.pop("store_id", None)
        if deal.starts_at > self.now:
            changes.pop("expires_at", None)
        if deal.state is not DealState.DRAFT or not changes:
            return False
        update_deal(self.session, deal.id, DealFields(**changes), deal.version, self.now)
        return True


def dump_fields(deal: Deal) -> dict[str, Any]:
    return DealFields.model_validate(deal, from_attributes=True).model_dump(mode="json")
