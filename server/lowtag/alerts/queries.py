"""Loads alerts with what their evaluation needs, and stores its results."""

from collections.abc import Collection
from dataclasses import dataclass, fields
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from lowtag.alerts.coverage import Scope
from lowtag.alerts.decision import Tracking, get_target_cents
from lowtag.alerts.models import Alert
from lowtag.catalog.bulk import build_row_source
from lowtag.catalog.models import Product
from lowtag.notifications.recipients import select_email_consent, select_home_zip
from lowtag.sync.service import RecordRow

TRACKING_COLUMNS = tuple(field.name for field in fields(Tracking))

ALERTS_QUERY = select(
    Alert.__table__,
    Product.title,
    Product.image_url,
    Product.category,
    select_home_zip(Alert.user_id).label("home_zip"),
    select_email_consent(Alert.user_id).label("has_email_consent"),
).join_from(Alert, Product)


@dataclass(frozen=True)
class LoadedAlert:
    row: RecordRow
    """The columns of ALERTS_QUERY."""
    target_cents: int | None
    scope: Scope
    tracking: Tracking


def load_alerts(session: Session, *filters: ColumnElement[bool]) -> list[LoadedAlert]:
    alerts = []
    for row in session.execute(ALERTS_QUERY.where(*filters)):
        target_cents = get_target_cents(row.target_price_cents, row.paid_price_cents)
        scope = Scope(row.product_id, row.new_only, row.home_zip, target_cents is not None)
        tracking = Tracking(*(getattr(row, name) for name in TRACKING_COLUMNS))
        alerts.append(LoadedAlert(row, target_cents, scope, tracking))
    return alerts


def save_tracking(
    session: Session,
    changes: Collection[tuple[LoadedAlert, Tracking]],
    revisions: dict[UUID, int],
) -> None:
    """Store each alert's new tracking, at its user's revision if `revisions` has one."""
    if not changes:
        return
    source = build_row_source(
        Alert,
        (
            {
                "user_id": alert.row.user_id,
                "product_id": alert.row.product_id,
                "revision": revisions.get(alert.row.user_id, alert.row.revision),
                **vars(tracking),
            }
            for alert, tracking in changes
        ),
    )
    session.execute(
        update(Alert)
        .where(Alert.user_id == source.c.user_id, Alert.product_id == source.c.product_id)
        .values({name: source.c[name] for name in (*TRACKING_COLUMNS, "revision")})
        .execution_options(synchronize_session=False)
    )
