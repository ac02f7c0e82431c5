import pytest

from lowtag.accounts.models import Role
from lowtag.sources.runs import SourceRunner
from lowtag.sources.scheduling import claim_runs_to_dispatch
from tests.accounts.factories import create_user, sign_in
from tests.fetching.servers import create_routing_fetcher, run_server


@pytest.fixture
def server():
    with run_server() as server:
        yield server


@pytest.fixture
def fetcher(server):
    return create_routing_fetcher(server)


@pytest.fixture
def curator_client(client, session, fetcher):
    client.app.state.fetcher = fetcher
    sign_in(client, session, create_user(session, role=Role.CURATOR))
    return client


@pytest.fixture
def runner(session_factory, fetcher, settings, clock):
    return SourceRunner(session_factory, fetcher, settings.media_directory, clock)


@pytest.fixture
def execute_due_runs(session_factory, runner, clock):
    def execute():
        with session_factory.begin() as session:
            run_ids = claim_runs_to_dispatch(session, clock())
        for run_id in run_ids:
            runner.execute_run(run_id)

    return execute
