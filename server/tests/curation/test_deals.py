from datetime import timedelta

import pytest

from lowtag.accounts.models import Role
from tests.accounts.factories import create_user
from tests.catalog.factories import NOW, create_store
from tests.deals.factories import create_draft, create_live_deal, edit_deal
from tests.sources.factories import build_item, import_items

pytestmark = pytest.mark.usefixtures("curator")


def list_titles(client, state, **parameters):
    page = client.get("/curator/deals", params={"state": state, **parameters}).json()
    return [deal["title"] for deal in page["items"]]


def test_created_and_published_deal_is_in_the_feed(client, session):
    fields = {"title": "Kettle", "store_id": str(create_store(session).id), "deal_price_cents": 900}
    draft = client.post("/deals", json=fields).json()

    client.post(f"/deals/{draft['id']}/publish")

    assert [deal["id"] for deal in client.get("/deals").json()["items"]] == [draft["id"]]


def test_incomplete_draft_is_not_published(client):
    draft = client.post("/deals", json={"title": "Kettle"}).json()

    problem = client.post(f"/deals/{draft['id']}/publish").json()

    assert (problem["code"], problem["errors"][0]["field"]) == ("deal_incomplete", "store_id")


def test_draft_that_changed_since_it_was_read_is_not_published(client, session):
    draft = create_draft(session)
    edit_deal(session, draft, deal_price_cents=100)

    response = client.post(f"/deals/{draft.id}/publish", params={"version": 1})

    assert response.json()["code"] == "deal_changed"


def test_publishing_gives_a_source_draft_its_curator(client, session, curator):
    deal = client.post(f"/deals/{create_draft(session).id}/publish").json()

    assert deal["curator_id"] == str(curator.id)


def test_edit_of_an_outdated_version_changes_nothing(client, session):
    draft = create_draft(session)
    client.patch(f"/deals/{draft.id}", json={"version": 1, "note": "First"})

    response = client.patch(f"/deals/{draft.id}", json={"version": 1, "note": "Second"})

    assert response.status_code == 409
    assert client.get(f"/curator/deals/{draft.id}").json()["note"] == "First"


def test_editing_the_note_keeps_the_expiry(client, session):
    deal = create_live_deal(session, expires_at="2027-03-06T00:00:00-08:00")

    for version in range(deal.version, deal.version + 3):
        response = client.patch(f"/deals/{deal.id}", json={"version": version, "note": "Edited"})

    assert response.json()["expires_at"] == "2027-03-06T08:00:00Z"


def test_deal_expires_without_the_worker(client, session, clock):
    deal = create_live_deal(session, title="Kettle", expires_at=NOW + timedelta(hours=1))

    clock.advance(hours=1)

    assert (list_titles(client, "live"), list_titles(client, "expired")) == ([], ["Kettle"])
    assert client.get("/deals").json()["items"] == []
    assert client.get(f"/deals/{deal.id}").json()["state"] == "expired"


def test_expired_deal_moves_to_the_expired_list(client, session):
    client.post(f"/deals/{create_live_deal(session, title='Kettle').id}/expire")

    assert list_titles(client, "expired") == ["Kettle"]


def test_scheduled_deal_is_in_the_live_list(client, session):
    create_live_deal(session, title="Kettle", starts_at=NOW + timedelta(days=1))

    assert list_titles(client, "live") == ["Kettle"]


@pytest.mark.parametrize(("body", "expected_hot"), [(None, True), ({"featured": False}, False)])
def test_featured_deal_is_hot(client, session, body, expected_hot):
    deal = create_live_deal(session, featured=not expected_hot)

    client.post(f"/deals/{deal.id}/feature", json=body)

    assert client.get(f"/deals/{deal.id}").json()["hot"] is expected_hot


@pytest.mark.parametrize(
    ("parameters", "expected_badges"),
    [
        ({"deal_price_cents": 11_900, "list_price_cents": 20_000}, (41, True)),
        ({"deal_price_cents": 11_900, "list_price_cents": 11_900}, (None, False)),
        ({"list_price_cents": 20_000, "featured": True}, (None, True)),
    ],
)
def test_badges_follow_the_feeds_rules(client, parameters, expected_badges):
    badges = client.get("/curator/deal-badges", params=parameters).json()

    assert (badges["percent_off"], badges["hot"]) == expected_badges


@pytest.mark.parametrize(
    ("all_curators", "expected_titles"),
    [(False, ["Own", "Source"]), (True, ["Other", "Own", "Source"])],
)
def test_other_curators_deals_are_listed_on_request(
    client, session, curator, all_curators, expected_titles
):
    create_draft(session, title="Own", curator_id=curator.id)
    create_draft(session, title="Source")
    create_draft(session, title="Other", curator_id=create_user(session, role=Role.CURATOR).id)

    assert sorted(list_titles(client, "draft", all_curators=all_curators)) == expected_titles


def test_flagged_deals_of_every_curator_are_listed_and_counted(client, session):
    other_id = create_user(session, role=Role.CURATOR).id
    create_live_deal(session, title="Steady")
    create_live_deal(session, title="Changed", curator_id=other_id).price_changed = True
    session.flush()

    assert list_titles(client, "live", price_changed=True) == ["Changed"]
    assert client.get("/curator/summary").json() == {
        "draft_count": 0,
        "flagged_deal_count": 1,
        "price_review_count": 0,
        "report_count": 0,
    }


def test_pages_list_each_draft_once(client, session):
    titles = [create_draft(session, title=title).title for title in "ABC"]

    first_page = client.get("/curator/deals", params={"state": "draft", "limit": 2}).json()
    later_titles = list_titles(client, "draft", cursor=first_page["next_cursor"])

    assert sorted([deal["title"] for deal in first_page["items"]] + later_titles) == titles


def test_discarded_source_draft_does_not_return(client, session):
    item = build_item("Kettle $25")
    import_items(session, item)
    (draft,) = client.get("/curator/deals?state=draft").json()["items"]

    client.delete(f"/deals/{draft['id']}")
    import_items(session, item)

    assert list_titles(client, "draft") == []


def test_published_deal_cannot_be_discarded(client, session):
    response = client.delete(f"/deals/{create_live_deal(session).id}")

    assert response.json()["code"] == "deal_published"
