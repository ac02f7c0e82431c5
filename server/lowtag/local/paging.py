"""Keyset paging whose cursor holds only a row's id.

The sort key is read again for each page: a distance in the cursor would put the shopper's position
into access logs.
"""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, RowMapping, Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from lowtag.core.errors import InvalidInputError
from lowtag.core.pagination import decode_cursor, encode_cursor


class RowPosition(BaseModel):
    id: UUID


def build_foreign_cursor_error() -> InvalidInputError:
    return InvalidInputError("invalid_cursor", "cursor belongs to another area", field="cursor")


def load_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    conditions: Sequence[ColumnElement[bool]],
    sort_key: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    limit: int,
    parameters: Mapping[str, object] | None = None,
) -> tuple[Sequence[RowMapping], str | None]:
    """Return a page of rows and the next cursor. `sort_key` is ascending and ends with the id.

    The cursor's row need not meet `conditions` any more, so it may expire between two pages.
    """
    page = statement.where(*conditions).order_by(*sort_key).limit(limit + 1)
    if cursor:
        row_id = decode_cursor(cursor, RowPosition).id
        key_query = statement.with_only_columns(*sort_key).where(sort_key[-1] == row_id)
        last_key = session.execute(key_query, parameters).first()
        if last_key is None:
            raise build_foreign_cursor_error()
        page = page.where(tuple_(*sort_key) > tuple(last_key))
    rows = session.execute(page, parameters).mappings().all()
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(RowPosition(id=rows[limit - 1]["id"]))
