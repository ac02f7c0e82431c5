"""Routes that arrange stores, products and deals through the server's own services."""

from dataclasses import replace
from uuid import UUID

from fastapi import APIRouter, HTTPException
from pydantic import BaseModel

from lowtag.catalog.codes import normalize_gtin
from lowtag.catalog.inputs import OfferInput, WriteResult, WriteStatus
from lowtag.catalog.models import StoreKind
from lowtag.catalog.stores import create_store
from lowtag.catalog.writing import write_offers
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.deals.schemas import DealFields
from lowtag.deals.service import create_deal, expire_deal, publish_deal

router = APIRouter(prefix="/harness")


class StoreFields(BaseModel):
    name: str
    website_url: str = "https://store.example"
    kind: StoreKind = StoreKind.ONLINE
    alerts_supported: bool = True


@router.post("/stores")
def arrange_store(fields: StoreFields, session: DatabaseSession) -> UUID:
    return create_store(session, **fields.model_dump()).id


@router.post("/offers")
def arrange_offer(row: OfferInput, session: DatabaseSession, now: RequestTime) -> WriteResult:
    row = replace(row, gtin=row.gtin and normalize_gtin(row.gtin))
    (result,) = write_offers(session, [row], now)
    if result.status is WriteStatus.REJECTED:
        raise HTTPException(400, result.cause)
    return result


@router.post("/deals")
def arrange_live_deal(fields: DealFields, session: DatabaseSession, now: RequestTime) -> UUID:
    return publish_deal(session, create_deal(session, fields, None, now).id, now).id


@router.post("/deals/{deal_id}/expire")
def arrange_expiry(deal_id: UUID, session: DatabaseSession, now: RequestTime) -> None:
    expire_deal(session, deal_id, now)
