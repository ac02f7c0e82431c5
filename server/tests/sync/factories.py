import uuid
from datetime import UTC, datetime, timedelta


def build_time(minute):
    """Return a time in the hour before the test clock's start; 60 is the start itself."""
    return (datetime(2027, 3, 1, 11, tzinfo=UTC) + timedelta(minutes=minute)).isoformat()


def build_list(name="Laptop upgrade", **fields):
    return {"id": str(uuid.uuid4()), "name": name, "updated_at": build_time(0), **fields}


def build_item(product, **fields):
    item_id, product_id = str(uuid.uuid4()), str(product.id)
    return {"id": item_id, "product_id": product_id, "updated_at": build_time(0), **fields}


def build_search(**fields):
    return {"id": str(uuid.uuid4()), "query": "oled", "updated_at": build_time(0), **fields}


def build_edit(record, minute, **fields):
    return record | {"updated_at": build_time(minute), **fields}


def build_tombstone(record, minute):
    return build_edit(record, minute, deleted_at=build_time(minute))


def put_records(client, path, *records):
    return client.put(path, json={"items": records})


def get_records(client, path):
    return client.get(path).json()["items"]
