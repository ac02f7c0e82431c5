import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.database import open_temporary_database
from lowtag.catalog.bulk import require_index_lookups
from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.recent_steps import load_recent_steps
from lowtag.catalog.writing import write_offers
from lowtag.core.database import create_database_engine
from lowtag.core.settings import DatabaseSettings
from tests.catalog.factories import NOW, create_store

PRODUCT_COUNT = 300
READ_POINT_COUNT = text("SELECT pg_stat_get_xact_tuples_returned('price_points_pkey'::regclass)")


def write_products(session):
    store_id = create_store(session).id
    rows = [
        OfferInput(store_id=store_id, title=f"Lamp {index}", price_cents=999)
        for index in range(PRODUCT_COUNT)
    ]
    return [result.product_id for result in write_offers(session, rows, NOW)]


@pytest.fixture
def session():
    """A database whose first import was rolled back, so its statistics count no rows."""
    with open_temporary_database() as database_url:
        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        with Session(engine) as session:
            write_products(session)
            session.rollback()
            with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
                connection.execute(text("VACUUM (ANALYZE, TRUNCATE false)"))
            yield session
        engine.dispose()


def test_history_reads_only_the_points_of_its_product(session):
    product_id, *_ = write_products(session)
    initial_count = session.scalar(READ_POINT_COUNT)

    with require_index_lookups(session):
        load_recent_steps(session, [product_id], NOW)

    assert session.scalar(READ_POINT_COUNT) - initial_count < PRODUCT_COUNT
