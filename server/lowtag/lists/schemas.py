import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from lowtag.catalog.models import Category, Condition
from lowtag.catalog.schemas import StoreResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText, SafeTime
from lowtag.insights.rating import PriceRating
from lowtag.sync.schemas import MAX_RECORDS_PER_REQUEST, RecordInput, RecordResponse

MAX_LIST_COUNT = 50
MAX_ITEM_COUNT = 500

ListName = Annotated[
    SafeText, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)
]


class NestedItemInput(RecordInput):
    id: uuid.UUID
    product_id: uuid.UUID
    qty: int = Field(1, ge=1, le=99)
    checked: bool = False
    added_at: SafeTime | None = Field(None, description="Defaults to `updated_at`.")


class ListItemInput(NestedItemInput):
    list_id: uuid.UUID


class ListInput(RecordInput):
    id: uuid.UUID
    name: ListName
    created_at: SafeTime | None = Field(None, description="Defaults to `updated_at`.")
    items: list[NestedItemInput] = Field([], max_length=MAX_ITEM_COUNT, fail_fast=True)


class ListsRequest(RequestSchema):
    # Without `fail_fast`, 1 MB of invalid nested items gives 750,000 errors.
    items: list[ListInput] = Field(max_length=MAX_RECORDS_PER_REQUEST, fail_fast=True)


class ListItemsRequest(RequestSchema):
    items: list[ListItemInput] = Field(max_length=MAX_RECORDS_PER_REQUEST)


class ProductSummariesRequest(RequestSchema):
    product_ids: list[uuid.UUID] = Field(max_length=MAX_ITEM_COUNT)


class ListRecord(RecordResponse):
    id: uuid.UUID
    name: str
    created_at: datetime


class ListItemRecord(RecordResponse):
    id: uuid.UUID
    list_id: uuid.UUID
    product_id: uuid.UUID
    qty: int
    checked: bool
    added_at: datetime


class ListResponse(ListRecord):
    items: list[ListItemRecord]


class MergeResponse(ResponseSchema):
    items: list[ListResponse] = Field(description="The lists that hold the merged guest lists.")
    account_list_ids: dict[uuid.UUID, uuid.UUID] = Field(
        description="The list that holds each merged guest list, by the guest list's id."
    )
    unmerged_list_ids: list[uuid.UUID] = Field(description="Guest lists that exceed the limit.")


class ProductSummary(ResponseSchema):
    """The `lowest_` fields describe the cheapest in-stock offer, and are null without one."""

    id: uuid.UUID
    title: str
    brand: str | None
    category: Category
    image_url: str | None
    lowest_price_cents: int | None
    lowest_shipping_cents: int | None = Field(description="Included in `lowest_price_cents`.")
    lowest_condition: Condition | None
    lowest_local: bool | None
    lowest_store: StoreResponse | None
    price_rating: PriceRating | None
