from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from lowtag.core.schemas import RequestSchema, ResponseSchema

MAX_RECORDS_PER_REQUEST = 500

DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class RecordInput(RequestSchema):
    updated_at: DeviceTime
    deleted_at: DeviceTime | None = Field(None, description="Any time deletes the record.")


class RecordResponse(ResponseSchema):
    updated_at: datetime
    deleted_at: datetime | None
