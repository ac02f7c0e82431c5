"""Hashes a row's cells, so that a later import recognizes the row without parsing it."""

from collections.abc import Mapping
from hashlib import blake2b

from pydantic_core import to_json

from lowtag.catalog.models import Store

PARSER_VERSION = 1
"""Increment it when the same cells give another offer or category, so that all are parsed again."""


def build_hash_prefix(store: Store) -> bytes:
    """Return what determines an offer besides its row."""
    return to_json([PARSER_VERSION, store.id, store.kind])


def hash_values(prefix: bytes, values: Mapping[str, str]) -> int:
    digest = blake2b(prefix + to_json(values), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
