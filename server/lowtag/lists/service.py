import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.models import Product
from lowtag.catalog.service import build_product_not_found_error
from lowtag.core.errors import NotFoundError
from lowtag.core.rows import load_dictionaries
from lowtag.lists.models import ListItem, ShoppingList
from lowtag.lists.schemas import (
    MAX_ITEM_COUNT,
    MAX_LIST_COUNT,
    ListInput,
    ListItemInput,
    ListResponse,
    NestedItemInput,
)
from lowtag.sync.service import (
    RecordKind,
    RecordLimit,
    RecordValues,
    advance_revision,
    list_records,
    save_records,
)

LISTS = RecordKind(
    ShoppingList,
    key_columns=("id",),
    order_columns=("created_at",),
    limit=RecordLimit(MAX_LIST_COUNT, "list_limit_reached"),
)
LIST_ITEMS = RecordKind(
    ListItem,
    key_columns=("list_id", "product_id"),
    order_columns=("added_at",),
    limit=RecordLimit(MAX_ITEM_COUNT, "item_limit_reached", group_column="list_id"),
    visibility=exists().where(
        ShoppingList.user_id == ListItem.user_id,
        ShoppingList.id == ListItem.list_id,
        ShoppingList.deleted_at.is_(None),
    ),
)


def build_list_values(shopping_list: ListInput) -> RecordValues:
    created_at = shopping_list.created_at or shopping_list.updated_at
    return shopping_list.model_dump(exclude={"items"}) | {"created_at": created_at}


def build_item_values(item: NestedItemInput, list_id: uuid.UUID) -> RecordValues:
    return item.model_dump() | {"list_id": list_id, "added_at": item.added_at or item.updated_at}


def find_product_ids(session: Session, product_ids: Collection[uuid.UUID]) -> set[uuid.UUID]:
    return set(session.scalars(select(Product.id).where(is_any_of(Product.id, product_ids))))


def load_items_by_list_id(
    session: Session, user_id: uuid.UUID, list_ids: Collection[uuid.UUID]
) -> defaultdict[uuid.UUID, list[RecordValues]]:
    query = LIST_ITEMS.live_records_query.where(is_any_of(ListItem.list_id, list_ids))
    items_by_list_id = defaultdict(list)
    for item in load_dictionaries(session, query, {"user_id": user_id}):
        items_by_list_id[item["list_id"]].append(item)
    return items_by_list_id


def list_lists(
    session: Session, user_id: uuid.UUID, list_ids: Collection[uuid.UUID] | None = None
) -> list[ListResponse]:
    """Return the user's live lists, or only those of `list_ids`, with their items."""
    lists = list_records(session, LISTS, user_id)
    if list_ids is not None:
        lists = [each for each in lists if each["id"] in list_ids]
    items_by_list_id = load_items_by_list_id(session, user_id, [each["id"] for each in lists])
    return [ListResponse(**each, items=items_by_list_id[each["id"]]) for each in lists]


def save_lists(
    session: Session, user_id: uuid.UUID, lists: Sequence[ListInput], now: datetime
) -> None:
    revision = advance_revision(session, user_id)
    # Devices discard a deleted list's items, so an edit that restores the list resends them.
    deleted_list_ids = select(ShoppingList.id).where(
        ShoppingList.user_id == user_id,
        ShoppingList.id.in_([shopping_list.id for shopping_list in lists]),
        ShoppingList.deleted_at.is_not(None),
    )
    session.execute(
        update(ListItem)
        .where(ListItem.user_id == user_id, ListItem.list_id.in_(deleted_list_ids))
        .values(revision=revision)
    )
    save_records(
        session, LISTS, user_id, revision, [build_list_values(each) for each in lists], now
    )
    items = [build_item_values(item, each.id) for each in lists for item in each.items]
    save_item_values(session, user_id, revision, items, now)


def save_list_items(
    session: Session, user_id: uuid.UUID, items: Sequence[ListItemInput], now: datetime
) -> None:
    revision = advance_revision(session, user_id)
    list_ids = {item.list_id for item in items}
    stored_list_ids = session.scalars(
        select(ShoppingList.id).where(
            ShoppingList.user_id == user_id, ShoppingList.id.in_(list_ids)
        )
    )
    if unknown_ids := list_ids.difference(stored_list_ids):
        raise NotFoundError("list_not_found", f"No list has the id {min(unknown_ids)}")
    values = [build_item_values(item, item.list_id) for item in items]
    save_item_values(session, user_id, revision, values, now)


def save_item_values(
    session: Session,
    user_id: uuid.UUID,
    revision: int,
    items: Sequence[RecordValues],
    now: datetime,
) -> None:
    product_ids = {item["product_id"] for item in items}
    if unknown_ids := product_ids - find_product_ids(session, product_ids):
        raise build_product_not_found_error(min(unknown_ids))
    save_records(session, LIST_ITEMS, user_id, revision, items, now)
