from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from lowtag.core.schemas import RequestSchema, ResponseSchema
from lowtag.reports.models import ReportKind


class ReportRequest(RequestSchema):
    kind: ReportKind


class ReportResponse(ResponseSchema):
    target_id: UUID = Field(description="The id of the deal or coupon.")
    kind: ReportKind
    code: str = Field(description="Empty for `ended`.")
    created_at: datetime


class CodeStatus(ResponseSchema):
    worked_at: datetime | None = Field(description="The latest report that the code worked.")
    failure_count: int = Field(description="Undismissed reports of a failure since `worked_at`.")


class ReportedTarget(ResponseSchema):
    """A live deal or coupon, with the counts of its undismissed reports."""

    type: Literal["deal", "coupon"]
    id: UUID
    title: str
    store_name: str
    code: str | None
    ended_count: int
    failed_count: int
    worked_count: int
    reported_at: datetime
