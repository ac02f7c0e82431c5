"""Runs migrations on DATABASE_URL, or on the connection in `config.attributes`."""

import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection

import lowtag
from lowtag.core.database import Model, create_database_engine
from lowtag.core.settings import DatabaseSettings


def import_models() -> None:
    for module in pkgutil.walk_packages(lowtag.__path__, "lowtag."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()


import_models()
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as new_connection:
        run_migrations(new_connection)
