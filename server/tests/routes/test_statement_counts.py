"""Sends the requests of the `routes` benchmark, which has one for every operation."""

from dataclasses import astuple

import pytest
from pydantic import SecretStr

from benchmarks.routes.cases import Context
from benchmarks.routes.dataset import insert_dataset
from benchmarks.routes.requests import count_statements, list_cases, prepare_request
from benchmarks.routes.sizes import SMALL, DatasetSize
from tests.mail.smtp_server import run_smtp_server

DOUBLED = DatasetSize(*(2 * count for count in astuple(SMALL)))


@pytest.fixture
def count_statements_by_case(client, session, settings, clock):
    def count(size):
        savepoint = session.get_bind().begin_nested()
        dataset = insert_dataset(session, size, clock.now)
        counts = {}
        for case in list_cases():
            clock.advance(seconds=1)
            request = prepare_request(client, case, Context(session, settings, dataset, clock.now))
            counts[case.name] = count_statements(client, request)
        session.close()
        savepoint.rollback()
        return counts

    with run_smtp_server() as (port, _):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")
        yield count


def test_no_route_runs_more_statements_on_more_rows(count_statements_by_case):
    assert count_statements_by_case(DOUBLED) == count_statements_by_case(SMALL)
