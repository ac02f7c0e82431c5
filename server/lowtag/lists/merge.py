"""Merges the lists that a guest made on a device into an account."""

import hashlib
import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.lists.models import GuestListMerge, ListItem, ShoppingList
from lowtag.lists.schemas import MAX_ITEM_COUNT, MAX_LIST_COUNT, ListInput
from lowtag.lists.service import (
    LIST_ITEMS,
    LISTS,
    build_item_values,
    build_list_values,
    find_product_ids,
    load_items_by_list_id,
)
from lowtag.sync.service import (
    RecordValues,
    advance_revision,
    build_winning_time,
    list_records,
    write_records,
)

ItemsByKey = dict[tuple[uuid.UUID, uuid.UUID], RecordValues]


@dataclass
class TargetList:
    """An account's list as the merge has left it so far."""

    id: uuid.UUID
    name: str
    items_by_product_id: dict[uuid.UUID, RecordValues]

    def has_capacity_for(self, product_ids: set[uuid.UUID]) -> bool:
        return len(product_ids.union(self.items_by_product_id)) <= MAX_ITEM_COUNT


@dataclass
class MergeResult:
    account_list_ids: dict[uuid.UUID, uuid.UUID] = field(default_factory=dict)
    unmerged_list_ids: list[uuid.UUID] = field(default_factory=list)


def load_targets(
    session: Session, user_id: uuid.UUID, guest_lists: Sequence[ListInput]
) -> list[TargetList]:
    """Return the account's lists. Only those that `find_target` can choose have their items."""
    lists = list_records(session, LISTS, user_id)
    guest_names = {guest_list.name.casefold() for guest_list in guest_lists}
    candidate_ids = [
        each["id"] for each in lists if len(lists) == 1 or each["name"].casefold() in guest_names
    ]
    items = load_items_by_list_id(session, user_id, candidate_ids)
    return [
        TargetList(
            each["id"], each["name"], {item["product_id"]: item for item in items[each["id"]]}
        )
        for each in lists
    ]


def find_target(
    guest_list: ListInput, targets: Sequence[TargetList], is_only_guest_list: bool
) -> TargetList | None:
    """Pair by name, or by a shared product when each side has one list."""
    product_ids = {item.product_id for item in guest_list.items}
    for target in targets:
        has_same_name = target.name.casefold() == guest_list.name.casefold()
        is_only_pair = is_only_guest_list and len(targets) == 1
        shares_product = not product_ids.isdisjoint(target.items_by_product_id)
        is_match = has_same_name or (is_only_pair and shares_product)
        if is_match and target.has_capacity_for(product_ids):
            return target
    return None


def merge_items(
    guest_list: ListInput, target: TargetList, known_product_ids: set[uuid.UUID]
) -> ItemsByKey:
    """Add the guest's items to `target`, keeping the larger quantity. Return the changed ones."""
    changed_items = {}
    for item in guest_list.items:
        stored = target.items_by_product_id.get(item.product_id)
        is_usable = item.deleted_at is None and item.product_id in known_product_ids
        if is_usable and (stored is None or item.qty > stored["qty"]):
            values = (stored or build_item_values(item, target.id)) | {"qty": item.qty}
            target.items_by_product_id[item.product_id] = values
            changed_items[target.id, item.product_id] = values
    return changed_items


def merge_guest_lists(
    session: Session, user_id: uuid.UUID, guest_lists: Sequence[ListInput], now: datetime
) -> MergeResult:
    revision = advance_revision(session, user_id)
    guest_lists = [each for each in guest_lists if each.deleted_at is None]
    targets = load_targets(session, user_id, guest_lists)
    known_product_ids = find_product_ids(
        session, {item.product_id for each in guest_lists for item in each.items}
    )
    merged_hashes = set(
        session.scalars(select(GuestListMerge.content_hash).filter_by(user_id=user_id))
    )
    used_ids = set(session.scalars(select(ShoppingList.id).filter_by(user_id=user_id)))
    # One time that is later than every stored item, so the merge wins over tombstones too.
    latest_time = session.scalar(select(func.max(ListItem.updated_at)).filter_by(user_id=user_id))
    timestamp_values = {"updated_at": build_winning_time(latest_time, now)}

    result = MergeResult()
    new_lists = []
    changed_items: ItemsByKey = {}
    for guest_list in guest_lists:
        content_hash = hashlib.sha256(guest_list.model_dump_json().encode()).hexdigest()
        target = find_target(guest_list, targets, len(guest_lists) == 1)
        if target is not None:
            result.account_list_ids[guest_list.id] = target.id
        if content_hash in merged_hashes:
            continue
        if target is None and len(targets) >= MAX_LIST_COUNT:
            result.unmerged_list_ids.append(guest_list.id)
            continue
        if target is None:
            # The guest's id is kept if possible, so a screen that shows the list stays valid.
            list_id = uuid.uuid4() if guest_list.id in used_ids else guest_list.id
            target = TargetList(list_id, guest_list.name, {})
            result.account_list_ids[guest_list.id] = target.id
            used_ids.add(target.id)
            targets.append(target)
            new_lists.append(build_list_values(guest_list) | timestamp_values | {"id": target.id})
        changed_items |= merge_items(guest_list, target, known_product_ids)
        merged_hashes.add(content_hash)
        session.add(GuestListMerge(user_id=user_id, content_hash=content_hash))

    write_records(session, LISTS, user_id, revision, new_lists)
    items = [item | timestamp_values for item in changed_items.values()]
    write_records(session, LIST_ITEMS, user_id, revision, items)
    return result
