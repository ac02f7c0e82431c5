from datetime import datetime

from pydantic import Field

from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeTime

MAX_RECORDS_PER_REQUEST = 500


class RecordInput(RequestSchema):
    updated_at: SafeTime
    deleted_at: SafeTime | None = Field(None, description="Any time deletes the record.")


class RecordResponse(ResponseSchema):
    updated_at: datetime
    deleted_at: datetime | None
