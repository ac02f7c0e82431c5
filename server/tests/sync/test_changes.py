import asyncio
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, select
from sqlalchemy.exc import OperationalError

from lowtag.accounts.models import UserSession
from lowtag.accounts.sessions import revoke_session
from lowtag.lists.models import ShoppingList
from lowtag.sync.changes import prune_tombstones
from lowtag.sync.events import Event, EventBroker
from lowtag.sync.router import generate_events
from lowtag.sync.service import advance_revision
from tests.accounts.factories import create_user, sign_in
from tests.sync.factories import build_edit, build_item, build_list, build_tombstone, put_records

pytestmark = pytest.mark.usefixtures("user")


def poll_changes(client, since=0):
    return client.get("/sync", params={"since": since}).json()


def test_a_poll_returns_only_later_changes(client):
    put_records(client, "/lists", build_list("First"))
    revision = poll_changes(client)["revision"]
    put_records(client, "/lists", build_list("Second"))

    lists = poll_changes(client, revision)["changes"]["lists"]

    assert [shopping_list["name"] for shopping_list in lists] == ["Second"]


def test_an_unchanged_poll_is_one_query(client, record_queries):
    put_records(client, "/lists", build_list())
    revision = poll_changes(client)["revision"]

    with record_queries() as statements:
        response = poll_changes(client, revision)

    assert (response["changes"], len(statements)) == (None, 1)


def test_a_poll_gives_the_servers_time(client):
    assert poll_changes(client)["server_time"] == "2027-03-01T12:00:00Z"


def test_a_restored_list_is_sent_with_its_items(client, product):
    shopping_list = build_list()
    put_records(client, "/lists", shopping_list | {"items": [build_item(product)]})
    put_records(client, "/lists", build_tombstone(shopping_list, 1))
    revision = poll_changes(client)["revision"]

    put_records(client, "/lists", build_edit(shopping_list, 2))

    assert len(poll_changes(client, revision)["changes"]["list_items"]) == 1


def test_a_cursor_ahead_of_the_server_gets_a_snapshot(client):
    assert poll_changes(client, 99)["is_snapshot"] is True


@pytest.mark.parametrize(
    ("age_days", "since", "expected_snapshot", "expected_list_count"),
    [(89, 1, False, 2), (91, 1, True, 1), (91, 2, False, 1)],
)
def test_only_a_cursor_that_missed_a_pruned_tombstone_gets_a_snapshot(
    client, session, user, clock, age_days, since, expected_snapshot, expected_list_count
):
    shopping_list = build_list()
    for record in (shopping_list, build_tombstone(shopping_list, 1), build_list("Kept")):
        put_records(client, "/lists", record)
    clock.advance(days=age_days)
    prune_tombstones(session, clock.now)
    sign_in(client, session, user)

    response = poll_changes(client, since)

    assert response["is_snapshot"] is expected_snapshot
    assert len(response["changes"]["lists"]) == expected_list_count


def test_a_commit_on_another_connection_reaches_only_its_users_streams(
    committing_session_factory, database_url
):
    with committing_session_factory() as session:
        user, other_user = create_user(session), create_user(session)

    async def receive_events():
        broker = EventBroker()
        listener = asyncio.create_task(broker.listen(database_url))
        await broker.is_listening.wait()
        with broker.subscribe(user.id) as queue, broker.subscribe(other_user.id) as other_queue:
            with committing_session_factory.begin() as session:
                advance_revision(session, user.id)
            received_event = await queue.get()
        listener.cancel()
        return received_event, other_queue.qsize()

    assert asyncio.run(asyncio.wait_for(receive_events(), 30)) == (Event("sync", "1"), 0)


@pytest.mark.parametrize(("is_revoked", "expected_data"), [(False, "1"), (True, None)])
def test_a_stream_delivers_events_only_until_its_session_is_revoked(
    committing_session_factory, database_url, clock, is_revoked, expected_data
):
    with committing_session_factory() as session:
        user_session = UserSession(user_id=create_user(session).id, expires_at=clock())
        session.add(user_session)
        session.commit()
        user = SimpleNamespace(id=user_session.user_id, session_id=user_session.id)

    async def receive_data():
        broker = EventBroker()
        listener = asyncio.create_task(broker.listen(database_url))
        await broker.is_listening.wait()
        events = generate_events(broker, committing_session_factory, user)
        await anext(events)
        with committing_session_factory.begin() as session:
            if is_revoked:
                revoke_session(session, user.session_id)
            advance_revision(session, user.id)
        received_event = await anext(events, None)
        listener.cancel()
        return received_event and received_event.data

    assert asyncio.run(asyncio.wait_for(receive_data(), 30)) == expected_data


def test_a_rejected_commit_answers_503(app, client, session_factory):
    def reject_commit(session):
        if session.scalar(select(ShoppingList.id)):
            raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(session_factory, "before_commit", reject_commit)
    tolerant_client = TestClient(app, raise_server_exceptions=False, headers=client.headers)

    assert put_records(tolerant_client, "/lists", build_list()).status_code == 503
