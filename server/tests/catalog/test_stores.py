import pytest
from typer.testing import CliRunner

from lowtag.catalog.stores import get_store_by_name
from lowtag.cli import app
from lowtag.core.errors import ConflictError, NotFoundError
from tests.catalog.factories import create_store


def test_name_matches_without_regard_to_case(session):
    store = create_store(session, "Volt Depot")

    assert get_store_by_name(session, " volt  DEPOT ") is store


def test_duplicate_name_is_refused(session):
    create_store(session, "Volt Depot")

    with pytest.raises(ConflictError, match="already exists"):
        create_store(session, "VOLT DEPOT")


def test_unknown_name_points_to_the_command(session):
    with pytest.raises(NotFoundError, match="create-store"):
        get_store_by_name(session, "Volt Depot")


def test_stores_are_listed_by_name(session, client):
    create_store(session, "Zed")
    create_store(session, "acme")

    assert [store["name"] for store in client.get("/stores").json()["items"]] == ["acme", "Zed"]


def test_command_creates_a_store(committing_session_factory):
    options = ["--website", "http://mall.example", "--kind", "both", "--no-alerts"]

    CliRunner().invoke(app, ["create-store", "Mall", *options], catch_exceptions=False)

    with committing_session_factory() as session:
        store = get_store_by_name(session, "Mall")
    assert store.website_url == "https://mall.example"
    assert (store.kind, store.alerts_supported) == ("both", False)
