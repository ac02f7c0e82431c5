from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from dev.database import open_temporary_database
from lowtag.core.database import create_database_engine, create_session_factory
from lowtag.core.dependencies import DatabaseSession, ReplicaExecutor
from lowtag.core.settings import DatabaseSettings
from lowtag.main import create_app
from tests.catalog.factories import create_product

CLIENT_COUNT = 120
"""More than the 40 threads and the connections of an API process together."""


@pytest.fixture
def pooled_client(settings):
    """Unlike `client`, it takes its connections from the application's own pool."""
    app = create_app(settings)

    @app.get("/backend")
    def get_backend_id(session: DatabaseSession, delay_seconds: float = 0) -> int:
        session.execute(select(func.pg_sleep(delay_seconds)))
        return session.scalar(select(func.pg_backend_pid()))

    @app.get("/executor-backend")
    async def get_executor_backend_id(executor: ReplicaExecutor) -> int:
        return await executor.run_query(Session.scalar, select(func.pg_backend_pid()))

    with TestClient(app) as client:
        yield client


def test_slow_statement_of_a_request_is_cancelled(settings, request):
    settings.statement_timeout_seconds = 0.5

    response = request.getfixturevalue("pooled_client").get("/backend?delay_seconds=30")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_imports_and_migrations_have_no_statement_timeout(session):
    assert session.scalar(text("SHOW statement_timeout")) == "0"


@pytest.mark.parametrize("path", ["/backend", "/executor-backend"])
def test_request_succeeds_after_the_server_closed_its_connection(pooled_client, session, path):
    backend_id = pooled_client.get(path).json()
    assert session.scalar(select(func.pg_terminate_backend(backend_id, 30_000)))

    assert pooled_client.get(path).status_code == 200


def test_more_requests_than_threads_and_connections_all_succeed(pooled_client):
    def get_status(_):
        return pooled_client.get("/backend?delay_seconds=0.1").status_code

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        statuses = set(executor.map(get_status, range(CLIENT_COUNT)))

    assert statuses == {200}


def test_product_is_read_from_the_replica(settings):
    with open_temporary_database() as replica_url:
        engine = create_database_engine(DatabaseSettings(database_url=replica_url))
        with create_session_factory(engine)() as session:
            product = create_product(session)
            session.commit()
        engine.dispose()
        settings.database_replica_url = SecretStr(replica_url)

        with TestClient(create_app(settings)) as client:
            assert client.get(f"/products/{product.id}").status_code == 200
