import typer
from rich.progress import track
from sqlalchemy import select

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
        product_ids = session.scalars(select(Product.id).order_by(Product.id)).all()
        for start in track(range(0, len(product_ids), BATCH_SIZE), description="Indexing"):
            lock_catalog(session)
            batch = product_ids[start : start + BATCH_SIZE]
            with disable_prepared_statements(session):
                refresh_search_documents(session, batch, force=True)
            session.commit()
