"""Deal factories. `fields` are those of DealFields."""

from lowtag.deals import service
from lowtag.deals.schemas import DealFields
from tests.catalog.factories import NOW, create_store


def create_draft(session, now=NOW, curator_id=None, **fields):
    if "store_id" not in fields:
        fields["store_id"] = create_store(session).id
    defaults = {"title": "Slate 11 Tablet", "deal_price_cents": 11_900}
    return service.create_deal(session, DealFields(**defaults | fields), curator_id, now)


def create_live_deal(session, now=NOW, **fields):
    return service.publish_deal(session, create_draft(session, now, **fields).id, now)


def edit_deal(session, deal, now=NOW, **fields):
    return service.update_deal(session, deal.id, DealFields(**fields), deal.version, now)
