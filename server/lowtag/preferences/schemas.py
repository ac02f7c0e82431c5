import uuid
from datetime import datetime

from pydantic import Field

from lowtag.catalog.models import Category
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText, SafeTime
from lowtag.sync.schemas import RecordResponse


class PreferencesRequest(RequestSchema):
    """Each preference that is present is one record with this `updated_at`."""

    home_zip: SafeText | None = None
    preferred_categories: list[Category] = Field([], max_length=len(Category))
    preferred_stores: list[uuid.UUID] = Field([], max_length=500)
    email_alerts: bool = False
    updated_at: SafeTime


class Preferences(ResponseSchema):
    home_zip: str | None = None
    preferred_categories: list[Category] = Field([])
    preferred_stores: list[uuid.UUID] = Field([])
    email_alerts: bool = False
    updated_at: datetime | None = Field(description="The latest change of any preference.")


class PreferenceRecord(RecordResponse):
    key: str
    value: str | bool | list[str] | None
