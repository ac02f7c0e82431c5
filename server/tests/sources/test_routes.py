import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from lowtag.deals.models import Deal
from lowtag.sources.router import MAX_UPLOAD_BYTES, router
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_store
from tests.sources.factories import build_item, create_source, import_items

FIELDS = {"name": "Dealwire", "kind": "deal_feed", "url": "dealwire.example/feed"}
STORED_FIELDS = FIELDS | {"url": "https://dealwire.example/feed"}
OFFERS_FILE = "id,title,price\n1,Kettle,25.00\n2,Toaster,10 - 20\n"


@pytest.fixture
def merchant_source(session):
    return create_source(session, kind="merchant_feed", url=None, store_id=create_store(session).id)


def upload_file(client, source, content=OFFERS_FILE, **options):
    files = {"file": ("../offers.csv", content)}
    return client.post(f"/curator/sources/{source.id}/upload", files=files, **options)


def test_shopper_is_forbidden_on_every_route(client, session):
    sign_in(client, session, create_user(session))

    statuses = {
        client.request(method, re.sub(r"{\w+}", str(uuid4()), route.path)).status_code
        for route in router.routes
        for method in route.methods
    }

    assert statuses == {403}


def test_created_source_is_listed(curator_client):
    created_source = curator_client.post("/curator/sources", json=FIELDS).json()

    assert created_source["url"] == "https://dealwire.example/feed"
    assert curator_client.get("/curator/sources").json()["items"] == [created_source]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": "TAKEN"}, "source_exists"),
        ({"url": "file:///feed.xml"}, "invalid_url"),
        ({"kind": "merchant_feed"}, "store_required"),
        ({"name": " "}, "invalid_request"),
    ],
)
def test_invalid_source_is_refused(curator_client, session, fields, expected_code):
    create_source(session, name="Taken")

    response = curator_client.post("/curator/sources", json=FIELDS | fields)

    assert response.json()["code"] == expected_code


def test_new_url_ends_the_backoff(curator_client, session, execute_due_runs):
    source = create_source(session)
    execute_due_runs()

    fields = FIELDS | {"url": "https://dealwire.example/rss", "expected": STORED_FIELDS}
    response = curator_client.put(f"/curator/sources/{source.id}", json=fields)

    assert response.json()["next_run_at"] == "2027-03-01T12:00:00Z"


def test_outdated_edit_is_refused(curator_client, session):
    source = create_source(session, name="Renamed")

    fields = FIELDS | {"expected": STORED_FIELDS}
    response = curator_client.put(f"/curator/sources/{source.id}", json=fields)

    assert (response.status_code, response.json()["code"]) == (409, "source_changed")


@pytest.mark.parametrize(
    ("actions", "expected_count"), [(["pause"], 0), (["pause", "resume"], 1), (["pause", "run"], 1)]
)
def test_paused_source_runs_only_on_request(
    curator_client, session, server, execute_due_runs, actions, expected_count
):
    source = create_source(session)
    for action in actions:
        curator_client.post(f"/curator/sources/{source.id}/{action}")

    execute_due_runs()

    assert len(server.requests) == expected_count


def test_repeated_run_request_queues_one_run(curator_client, session):
    path = f"/curator/sources/{create_source(session).id}"

    curator_client.post(f"{path}/run")
    curator_client.post(f"{path}/run")

    assert [run["state"] for run in curator_client.get(f"{path}/runs").json()["items"]] == [
        "queued"
    ]


def test_deleting_a_source_keeps_its_drafts_and_their_origins(curator_client, session):
    source = create_source(session)
    import_items(session, build_item())
    deal_id = session.scalar(select(Deal.id))

    curator_client.delete(f"/curator/sources/{source.id}")

    (origin,) = curator_client.get(f"/curator/deals/{deal_id}/origins").json()["items"]
    assert origin["source_name"] == "Dealwire"
    assert curator_client.get(f"/curator/sources/{source.id}").status_code == 404


def test_upload_is_imported_with_a_report(curator_client, merchant_source, execute_due_runs):
    run_id = upload_file(curator_client, merchant_source).json()["active_run"]["id"]

    execute_due_runs()

    report = curator_client.get(f"/curator/source-runs/{run_id}").json()
    assert (report["state"], report["counts"]["created_count"]) == ("succeeded", 1)
    assert [row["line"] for row in report["rejected_rows"]] == [3]


def test_upload_is_deleted_after_its_run(
    curator_client, merchant_source, execute_due_runs, settings
):
    upload_file(curator_client, merchant_source, "not a feed")

    execute_due_runs()

    assert list((settings.media_directory / "feed-uploads").iterdir()) == []


def test_upload_during_a_run_is_refused(curator_client, merchant_source):
    upload_file(curator_client, merchant_source)

    assert upload_file(curator_client, merchant_source).json()["code"] == "source_busy"


def test_upload_may_exceed_the_general_body_limit(curator_client, merchant_source):
    assert upload_file(curator_client, merchant_source, bytes(3_000_000)).status_code == 202


def test_oversized_upload_is_refused(curator_client, merchant_source):
    headers = {"Content-Length": str(MAX_UPLOAD_BYTES + 1)}

    assert upload_file(curator_client, merchant_source, headers=headers).status_code == 413


def test_recheck_switch_is_per_store(curator_client, session):
    store = create_store(session, "ByteBarn")
    create_store(session, "Voltmart")

    curator_client.put(f"/curator/rechecks/{store.id}", json={"enabled": True})

    items = curator_client.get("/curator/rechecks").json()["items"]
    assert [item["enabled"] for item in items] == [True, False]
