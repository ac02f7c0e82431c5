from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lowtag.core.dependencies import ReplicaExecutor, RequestTime
from lowtag.core.errors import InvalidInputError
from lowtag.core.schemas import Collection
from lowtag.local import offers
from lowtag.local.dependencies import ShopperPosition
from lowtag.local.schemas import AreaQuery, LocatedOffer

router = APIRouter(tags=["local"])


@router.get("/products/{product_id}/located-offers")
async def list_located_offers(
    product_id: UUID,
    query: Annotated[AreaQuery, Query()],
    position: ShopperPosition,
    executor: ReplicaExecutor,
    now: RequestTime,
) -> Collection[LocatedOffer]:
    """A product's offers, with each chain's nearest location at any distance."""
    area = query.resolve_area(position)
    if area is None:
        raise InvalidInputError("missing_area", "zip or Geo-Position is required", field="zip")
    items = await executor.run_query(offers.list_located_offers, product_id, area.center, now)
    return Collection(items=items)
