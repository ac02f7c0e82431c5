"""Fixtures. `session` and `client` share one transaction, which is rolled back after the test."""

import os
import secrets
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, text
from sqlalchemy.orm import sessionmaker

from dev.database import open_temporary_database
from dev.demo_source.fetching import resolve_no_host
from dev.passwords import use_minimum_hash_cost
from lowtag.core.database import Model, create_database_engine, create_session_factory
from lowtag.core.settings import DatabaseSettings, Settings
from lowtag.fetching.client import Fetcher
from lowtag.main import create_app

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")
use_minimum_hash_cost()


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 1, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        secret_key=secrets.token_hex(32),
        smtp_url="smtp://127.0.0.1:1",
        public_url="https://lowtag.example",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def session_factory(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        yield sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        transaction.rollback()


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def app(settings, clock, session_factory):
    app = create_app(settings, clock, Fetcher(resolve=resolve_no_host))
    state = app.state
    for owner in (state, state.primary_executor, state.replica_executor, state.search_executor):
        owner.session_factory = session_factory
    return app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def committing_session_factory(engine, database_url, monkeypatch):
    """Sessions that really commit, for concurrency and CLI tests. Tables are emptied afterwards."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(text(f'DELETE FROM "{table.name}"'))  # noqa: S608


@pytest.fixture
def record_queries(engine):
    """`with record_queries() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            if "SAVEPOINT" not in statement:
                statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record
