"""Opaque keyset cursors. A position is a Pydantic model of the last row's sort key."""

import base64
from typing import TypeVar

from pydantic import BaseModel

from lowtag.core.errors import InvalidInputError

PositionT = TypeVar("PositionT", bound=BaseModel)


def encode_cursor(position: BaseModel) -> str:
    return base64.urlsafe_b64encode(position.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, position_type: type[PositionT]) -> PositionT:
    try:
        return position_type.model_validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a next_cursor value of this route", field="cursor"
        ) from error
