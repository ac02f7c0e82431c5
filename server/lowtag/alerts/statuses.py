"""What the app shows about alerts: each one's current offer, and a preview of a target."""

from datetime import datetime
from itertools import pairwise, starmap
from uuid import UUID

from sqlalchemy import case, null, or_, select, union_all
from sqlalchemy.orm import Session

from lowtag.alerts.coverage import OfferIndex, Scope
from lowtag.alerts.decision import COOLDOWN
from lowtag.alerts.models import Alert, AlertChannel
from lowtag.alerts.queries import LoadedAlert, load_alerts
from lowtag.alerts.schemas import (
    AlertPreview,
    AlertPreviewQuery,
    AlertStatus,
    CoveredOffer,
    QuietReason,
)
from lowtag.catalog.bulk import is_any_of
from lowtag.catalog.history import OfferStep, Step, build_lowest_steps
from lowtag.catalog.models import Offer, PricePoint, Product
from lowtag.catalog.service import build_product_not_found_error
from lowtag.geography.zip_codes import locate_zip


def list_alert_statuses(session: Session, user_id: UUID, now: datetime) -> list[AlertStatus]:
    alerts = load_alerts(session, Alert.user_id == user_id, Alert.deleted_at.is_(None))
    offers = OfferIndex(session, (alert.row.product_id for alert in alerts), now)
    return [build_alert_status(alert, offers, now) for alert in alerts]


def build_alert_status(alert: LoadedAlert, offers: OfferIndex, now: datetime) -> AlertStatus:
    row = alert.row
    offer = offers.find_best_offer(alert.scope)
    is_in_cooldown = row.last_notified_at is not None and now < row.last_notified_at + COOLDOWN
    reasons = {
        QuietReason.ENDED: row.ends_at is not None and row.ends_at <= now,
        QuietReason.PAUSED: row.paused,
        QuietReason.EMAIL_DISABLED: row.channel is AlertChannel.EMAIL and not row.has_email_consent,
        QuietReason.NO_COVERED_OFFER: not offers.list_covered_offers(alert.scope),
        QuietReason.OUT_OF_STOCK: offer is None,
        QuietReason.RECENTLY_NOTIFIED: is_in_cooldown,
    }
    return AlertStatus(
        product_id=row.product_id,
        title=row.title,
        image_url=row.image_url,
        category=row.category,
        offer=CoveredOffer.model_validate(offer) if offer else None,
        quiet_reason=next((reason for reason, applies in reasons.items() if applies), None),
        quiet_until=row.last_notified_at + COOLDOWN if is_in_cooldown else None,
    )


def build_alert_preview(
    session: Session, product_id: UUID, query: AlertPreviewQuery, now: datetime
) -> AlertPreview:
    if session.scalar(select(Product.id).where(Product.id == product_id)) is None:
        raise build_product_not_found_error(product_id)
    target_cents = query.target_price_cents
    home_zip = locate_zip(query.zip).zip if query.zip else None
    scope = Scope(product_id, query.new_only, home_zip, target_cents is not None)
    offers = OfferIndex(session, [product_id], now)
    offer = offers.find_best_offer(scope)
    offer_ids = [covered.id for covered in offers.list_covered_offers(scope)]
    steps = load_lowest_price_steps(session, product_id, offer_ids, now)
    period_ends = list_period_ends(steps, target_cents, now) if target_cents else []
    return AlertPreview(
        alerts_supported=offers.supports_alerts(product_id),
        excluded_store_names=offers.list_excluded_store_names(product_id),
        offer=CoveredOffer.model_validate(offer) if offer else None,
        is_at_target=bool(offer and target_cents and offer.price_cents <= target_cents),
        reached_count=len(period_ends),
        last_reached_at=max(period_ends, default=None),
        history_started_at=steps[0].at if steps else None,
        lowest_price_cents=min((cents for _, cents in steps if cents), default=None),
    )


def load_lowest_price_steps(
    session: Session, product_id: UUID, offer_ids: list[UUID], now: datetime
) -> list[Step]:
    """Return the steps of the offers' lowest in-stock price, which excludes shipping."""
    is_covered = is_any_of(Offer.id, offer_ids)
    price_cents = case((PricePoint.in_stock, PricePoint.price_cents))
    points = (
        select(PricePoint.at, PricePoint.offer_id, price_cents)
        .join(Offer)
        .where(PricePoint.product_id == product_id, is_covered)
        .where(or_(Offer.ends_at.is_(None), PricePoint.at < Offer.ends_at))
    )
    deal_ends = select(Offer.ends_at, Offer.id, null()).where(is_covered, Offer.ends_at <= now)
    steps = union_all(points, deal_ends).subquery()
    return build_lowest_steps(
        starmap(OfferStep, session.execute(select(steps).order_by(steps.c.at)))
    )


def list_period_ends(steps: list[Step], target_cents: int, now: datetime) -> list[datetime]:
    """Return when each period at or below `target_cents` ended; `now` for one that lasts."""
    states = [(at, cents is not None and cents <= target_cents) for at, cents in steps]
    return [
        at
        for (_, was_reached), (at, is_reached) in pairwise([*states, (now, False)])
        if was_reached and not is_reached
    ]
