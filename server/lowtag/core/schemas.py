"""Base classes and field types of request and response schemas."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints

ItemT = TypeVar("ItemT")

SafeText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
"""A string that PostgreSQL accepts: it rejects the NUL character. Use it for all text input."""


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
