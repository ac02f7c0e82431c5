import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, FiniteFloat, StringConstraints

from lowtag.core.schemas import RequestSchema, SafeText, SafeTime
from lowtag.search.schemas import MAX_QUERY_LENGTH
from lowtag.sync.schemas import MAX_RECORDS_PER_REQUEST, RecordInput, RecordResponse

SearchText = Annotated[
    SafeText, StringConstraints(strip_whitespace=True, max_length=MAX_QUERY_LENGTH)
]


class SavedSearchInput(RecordInput):
    id: uuid.UUID
    query: SearchText
    filters: dict[SearchText, SearchText | bool | int | FiniteFloat | None] = Field(
        {},
        max_length=20,
        fail_fast=True,
        description="Query parameters of `/products/search`, other than `q`.",
    )
    notify: bool = False
    created_at: SafeTime | None = Field(None, description="Defaults to `updated_at`.")


class SavedSearchesRequest(RequestSchema):
    items: list[SavedSearchInput] = Field(max_length=MAX_RECORDS_PER_REQUEST, fail_fast=True)


class SavedSearchRecord(RecordResponse):
    id: uuid.UUID
    query: str
    filters: dict[str, str | bool | int | float | None]
    notify: bool
    created_at: datetime
