from collections.abc import Iterator, Sequence
from math import ceil
from uuid import UUID

import typer
from rich.progress import track
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtag.catalog.bulk import disable_prepared_statements
from lowtag.catalog.models import Product
from lowtag.catalog.writing import BATCH_SIZE, lock_catalog
from lowtag.core.database import open_command_session
from lowtag.search.indexing import refresh_search_documents

commands = typer.Typer()


@commands.command()
def rebuild_search_index() -> None:
    """Index every product again, after a change to how terms or buckets are derived."""
    with open_command_session() as session:
        product_count = session.execute(select(func.count()).select_from(Product)).scalar_one()
        batch_count = ceil(product_count / BATCH_SIZE)
        for product_ids in track(generate_id_batches(session), "Indexing", total=batch_count):
            lock_catalog(session)
            with disable_prepared_statements(session):
                refresh_search_documents(session, product_ids, force=True)
            session.commit()


def generate_id_batches(session: Session) -> Iterator[Sequence[UUID]]:
    """Read each batch with its own statement, so that the caller can commit between them."""
    first_batch = select(Product.id).order_by(Product.id).limit(BATCH_SIZE)
    product_ids = session.scalars(first_batch).all()
    while product_ids:
        yield product_ids
        product_ids = session.scalars(first_batch.where(Product.id > product_ids[-1])).all()
