"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.settings import DevSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return DevSettings().database_url.get_secret_value()


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the maintenance database, and the name of `database_url`'s database."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        # A cluster made in the C locale is SQL_ASCII, for which psycopg would return bytes.
        client_encoding="utf8",
    )
    with engine.connect() as connection:
        yield connection, url.database or ""


def create_database_if_missing(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.exec_driver_sql(statement.format(sql.Identifier(name)).as_string())


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, name):
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.exec_driver_sql(statement.format(sql.Identifier(name)).as_string())


def migrate_database(database_url: str) -> None:
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database beside the one in DATABASE_URL."""
    url = make_url(get_database_url()).set(database=f"lowtag_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
