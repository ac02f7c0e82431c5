from http import HTTPStatus

from fastapi import APIRouter

from lowtag.accounts.dependencies import CurrentUser
from lowtag.core.dependencies import DatabaseSession, RequestTime
from lowtag.core.schemas import Collection
from lowtag.lists import merge, service, summaries
from lowtag.lists.schemas import (
    ListItemsRequest,
    ListResponse,
    ListsRequest,
    MergeResponse,
    ProductSummariesRequest,
    ProductSummary,
)

router = APIRouter(tags=["lists"])


@router.get("/lists")
def list_lists(user: CurrentUser, session: DatabaseSession) -> Collection[ListResponse]:
    return Collection[ListResponse](items=service.list_lists(session, user.id))


@router.put("/lists", status_code=HTTPStatus.NO_CONTENT)
def save_lists(
    body: ListsRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    """Upsert lists and their nested items. A record that is absent stays as it is."""
    service.save_lists(session, user.id, body.items, now)


@router.put("/lists/items", status_code=HTTPStatus.NO_CONTENT)
def save_list_items(
    body: ListItemsRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    """Upsert items without writing their lists."""
    service.save_list_items(session, user.id, body.items, now)


@router.post("/lists/merge")
def merge_guest_lists(
    body: ListsRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> MergeResponse:
    result = merge.merge_guest_lists(session, user.id, body.items, now)
    return MergeResponse(
        items=service.list_lists(session, user.id, result.account_list_ids.values()),
        account_list_ids=result.account_list_ids,
        unmerged_list_ids=result.unmerged_list_ids,
    )


@router.post("/products/summaries")
def list_product_summaries(
    body: ProductSummariesRequest, session: DatabaseSession, now: RequestTime
) -> Collection[ProductSummary]:
    """Describe products, for guests too. It is a POST because 500 ids do not fit in a URL."""
    items = summaries.list_product_summaries(session, body.product_ids, now)
    return Collection[ProductSummary](items=items)
