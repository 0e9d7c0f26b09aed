"""Keyset pagination: rows inserted while a client pages cause no repeat and no gap."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import InvalidRequestError
from kasauti.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 500

ItemT = TypeVar("ItemT")
SortKey = Sequence[SQLColumnExpression[Any]]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = TypeAdapter(list[Any]).validate_json(base64.urlsafe_b64decode(cursor))
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidRequestError(f"cursor={cursor!r} is not a cursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    sort_key: SortKey,
    *,
    descending: bool = True,
) -> tuple[list[Any], str | None]:
    """Return one page of `statement` and the cursor of the next page.

    `sort_key` must be unique and non-null, so it usually ends with the primary key. Each item is the
    selected entity or column, or a tuple when `statement` selects several.
    """
    key = tuple_(*sort_key)
    if page_request.cursor:
        column_types = [column.type for column in key.clauses]
        values = decode_cursor(page_request.cursor, [column_type.python_type for column_type in column_types])
        boundary = tuple_(*map(literal, values, column_types))
        statement = statement.where(key < boundary if descending else key > boundary)

    statement = statement.add_columns(*(column.label(None) for column in sort_key))
    statement = statement.order_by(*(column.desc() if descending else column.asc() for column in sort_key))
    rows = (await session.execute(statement.limit(page_request.limit + 1))).all()

    key_length = len(sort_key)
    page_rows = rows[: page_request.limit]
    items = [row[0] if len(row) == key_length + 1 else row[:-key_length] for row in page_rows]
    next_cursor = encode_cursor(page_rows[-1][-key_length:]) if len(rows) > page_request.limit else None
    return items, next_cursor
