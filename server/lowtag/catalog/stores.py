"""Creates and finds stores. Names match without regard to case."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.catalog.links import normalize_https_url
from lowtag.catalog.models import Store, StoreKind
from lowtag.core.errors import ConflictError, InvalidInputError, NotFoundError

MAX_NAME_LENGTH = 100


def normalize_store_name(name: str) -> str:
    return " ".join(name.split())


def create_store(
    session: Session,
    name: str,
    *,
    website_url: str,
    kind: StoreKind = StoreKind.ONLINE,
    alerts_supported: bool = True,
    logo_url: str | None = None,
) -> Store:
    name = normalize_store_name(name)
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_store_name",
            f"name must have 1 to {MAX_NAME_LENGTH} characters, got {len(name)}",
            field="name",
        )
    statement = insert(Store).values(
        name=name,
        website_url=normalize_https_url(website_url, "website_url"),
        kind=kind,
        alerts_supported=alerts_supported,
        logo_url=logo_url,
    )
    store = session.scalar(statement.on_conflict_do_nothing().returning(Store))
    if store is None:
        raise ConflictError("store_exists", f"A store named {name!r} already exists", field="name")
    return store


def get_store_by_name(session: Session, name: str) -> Store:
    name = normalize_store_name(name)
    store = session.scalar(select(Store).where(func.lower(Store.name) == func.lower(name)))
    if store is None:
        raise NotFoundError(
            "store_not_found", f"No store is named {name!r}; add it with `lowtag create-store`"
        )
    return store


def list_stores(session: Session) -> Sequence[Store]:
    return session.scalars(select(Store).order_by(func.lower(Store.name))).all()
