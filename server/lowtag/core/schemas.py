"""Base classes and field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints

ItemT = TypeVar("ItemT")

SafeText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
"""A string that PostgreSQL accepts: it rejects the NUL character. Use it for all text input."""

SafeTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 2, 1, tzinfo=UTC))
]
"""For a time that is stored. Near the years 1 and 9999, its UTC value can exceed `datetime`."""


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="ignore")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class Collection(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]


class Page(Collection[ItemT], Generic[ItemT]):
    next_cursor: str | None
