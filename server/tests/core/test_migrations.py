from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from lowtag.core.database import Model


def test_migrations_create_the_schema_that_the_models_declare(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Model.metadata)

    assert differences == []
