from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import ValidationError
from sqlalchemy import delete

from lowtag.accounts.models import Role, User
from lowtag.core.errors import ConflictError, InvalidInputError
from lowtag.deals import service
from lowtag.deals.schemas import DealFields
from tests.accounts.factories import create_user
from tests.catalog.factories import NOW, create_location, create_store
from tests.deals.factories import create_draft, create_live_deal, edit_deal

HOUR = timedelta(hours=1)


@pytest.mark.parametrize(
    ("name", "value"), [("title", "  "), ("store_id", None), ("deal_price_cents", None)]
)
def test_incomplete_draft_cannot_be_published(session, name, value):
    draft = create_draft(session, **{name: value})

    with pytest.raises(InvalidInputError, match=name):
        service.publish_deal(session, draft.id, NOW)


def test_deal_price_must_be_positive():
    with pytest.raises(ValidationError, match="greater than 0"):
        DealFields(deal_price_cents=0)


def test_draft_past_its_expiry_cannot_be_published(session):
    draft = create_draft(session, expires_at=NOW)

    with pytest.raises(InvalidInputError, match="must be in the future"):
        service.publish_deal(session, draft.id, NOW)


def test_publishing_twice_keeps_the_feed_position(session):
    deal = create_live_deal(session)

    assert service.publish_deal(session, deal.id, NOW + HOUR).published_at == NOW


def test_expired_deal_can_be_published_with_a_new_expiry(session):
    deal = create_live_deal(session, NOW - HOUR, expires_at=NOW)
    edit_deal(session, deal, expires_at=NOW + HOUR)

    service.publish_deal(session, deal.id, NOW)

    assert (deal.state, deal.published_at) == ("live", NOW)


def test_editing_the_note_keeps_the_dates(session):
    deal = create_live_deal(session, NOW - HOUR, expires_at=NOW + HOUR)

    edit_deal(session, deal, note="Lowest this year")

    assert (deal.published_at, deal.expires_at) == (NOW - HOUR, NOW + HOUR)


def test_moving_the_start_reschedules_the_deal(session):
    deal = create_live_deal(session, starts_at=NOW + 2 * HOUR)

    assert edit_deal(session, deal, starts_at=NOW + HOUR).published_at == NOW + HOUR


def test_scheduled_deal_cannot_end_before_it_starts(session):
    with pytest.raises(InvalidInputError, match="later than starts_at"):
        create_draft(session, starts_at=NOW + 2 * HOUR, expires_at=NOW + HOUR)


def test_edit_of_an_outdated_version_is_refused(session):
    deal = create_draft(session)
    outdated_version = deal.version
    edit_deal(session, deal, note="First")

    with pytest.raises(ConflictError):
        service.update_deal(session, deal.id, DealFields(note="Second"), outdated_version, NOW)


def test_live_deal_cannot_lose_its_price(session):
    with pytest.raises(InvalidInputError, match="deal_price_cents"):
        edit_deal(session, create_live_deal(session), deal_price_cents=None)


def test_draft_cannot_be_expired(session):
    with pytest.raises(ConflictError):
        service.expire_deal(session, create_draft(session).id, NOW)


def test_featured_deal_is_hot(session, client):
    deal = create_live_deal(session)

    service.feature_deal(session, deal.id, True)

    assert client.get(f"/deals/{deal.id}").json()["hot"]


@pytest.mark.parametrize("name", ["product_id", "store_id", "location_id"])
def test_unknown_reference_is_rejected(session, name):
    with pytest.raises(InvalidInputError, match=name):
        create_draft(session, **{name: uuid4()})


def test_location_makes_a_deal_local(session):
    store = create_store(session)
    location = create_location(session, store)

    assert create_draft(session, store_id=store.id, location_id=location.id).local


def test_outside_links_become_https_and_uploads_stay_relative(session):
    deal = create_draft(session, url="http://shop.example/a", image_url="/media/a.webp")

    assert (deal.url, deal.image_url) == ("https://shop.example/a", "/media/a.webp")


def test_deleting_the_curator_keeps_the_deal(session):
    curator = create_user(session, role=Role.CURATOR)
    deal = create_live_deal(session, curator_id=curator.id)

    session.execute(delete(User).where(User.id == curator.id))

    session.refresh(deal)
    assert deal.curator_id is None
