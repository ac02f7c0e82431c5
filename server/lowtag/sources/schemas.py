from datetime import datetime
from uuid import UUID

from pydantic import Field

from lowtag.catalog.models import Category, Condition
from lowtag.catalog.schemas import StoreResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema
from lowtag.deals.schemas import TrimmedText
from lowtag.sources.models import DEFAULT_INTERVAL_MINUTES, PriceProblem, RunState, SourceKind

MAX_INTERVAL_MINUTES = 7 * 24 * 60


class SourceFields(RequestSchema):
    name: TrimmedText = Field(min_length=1, max_length=60)
    kind: SourceKind
    url: TrimmedText | None = Field(
        default=None, max_length=2000, description="Null for a source that receives only files."
    )
    store_id: UUID | None = Field(default=None, description="Required for a merchant feed.")
    full_snapshot: bool = Field(
        default=False, description="Mark the store's offers that the feed omits out of stock."
    )
    interval_minutes: int = Field(default=DEFAULT_INTERVAL_MINUTES, ge=1, le=MAX_INTERVAL_MINUTES)


class SourceUpdate(SourceFields):
    expected: SourceFields = Field(description="The values that the curator read.")


class RunCounts(ResponseSchema):
    created_count: int
    updated_count: int = Field(description="For a deal feed, includes items merged into a draft.")
    unchanged_count: int
    rejected_count: int
    pending_review_count: int
    skipped_count: int
    warning_count: int
    marked_out_of_stock_count: int


class RowProblemResponse(ResponseSchema):
    line: int
    cause: str


class RunResponse(ResponseSchema):
    id: UUID
    state: RunState
    file_name: str | None
    queued_at: datetime
    finished_at: datetime | None
    error_code: str | None
    error_detail: str | None
    counts: RunCounts | None = Field(description="Null unless a file was read to its end.")


class RunReportResponse(RunResponse):
    rejected_rows: list[RowProblemResponse] = Field(description="The first 1,000.")
    warnings: list[RowProblemResponse] = Field(description="The first 1,000.")


class SourceResponse(ResponseSchema):
    id: UUID
    name: str
    kind: SourceKind
    url: str | None
    store_id: UUID | None
    full_snapshot: bool
    interval_minutes: int
    paused: bool
    next_run_at: datetime | None = Field(description="Null while paused or without a URL.")
    active_run: RunResponse | None = Field(description="The queued or running run.")
    last_run: RunResponse | None = Field(description="The latest finished run.")


class DealOrigin(ResponseSchema):
    """A feed item that a deal came from."""

    source_name: str
    title: str = Field(description="As the site wrote it.")
    link: str | None
    store_name: str | None = Field(description="Present also if the catalog lacks the store.")


class RecheckSwitch(RequestSchema):
    enabled: bool


class StoreRecheckResponse(ResponseSchema):
    store: StoreResponse
    enabled: bool
    page_count: int
    failed_page_count: int
    checked_at: datetime | None
    error_code: str | None = Field(description="Of the page that failed last.")
    error_detail: str | None


class ProductPageRequest(RequestSchema):
    url: TrimmedText = Field(min_length=1, max_length=2000)


class ProductPageResponse(ResponseSchema):
    """Values for the deal and product forms. What the page leaves in doubt is null."""

    url: str
    title: str | None
    deal_price_cents: int | None
    list_price_cents: int | None
    price_problem: PriceProblem | None = Field(description="Why deal_price_cents is null.")
    in_stock: bool | None
    condition: Condition | None
    category: Category | None
    image_url: str | None
    brand: str | None
    part_number: str | None
    upc: str | None
    product_id: UUID | None
    store_id: UUID | None
    store_name: str
