"""Whether an alert notifies. Pure: no database and no clock."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from typing import NamedTuple

COOLDOWN = timedelta(hours=24)


class Price(NamedTuple):
    price_cents: int
    total_cents: int


@dataclass(frozen=True)
class Tracking:
    """What an alert remembers between evaluations.

    `baseline_cents` and `observed_cents` are prices for an alert with a target, else totals.
    """

    triggered: bool = False
    last_notified_at: datetime | None = None
    notified_price_cents: int | None = None
    notified_total_cents: int | None = None
    baseline_cents: int | None = None
    """What a drop must undercut. None while the target is not met or, without a target, while
    nothing has been in stock since the alert was saved."""
    observed_cents: int | None = None
    """The amount at the last evaluation, or None if nothing was in stock."""


class Decision(NamedTuple):
    tracking: Tracking
    should_notify: bool = False
    deferred_until: datetime | None = None
    """When to evaluate again, because a drop waits for the cooldown to end."""


def get_target_cents(target_price_cents: int | None, paid_price_cents: int | None) -> int | None:
    """Return the highest price that notifies, or None for an alert on any drop."""
    if target_price_cents is None and paid_price_cents is not None:
        return paid_price_cents - 1
    return target_price_cents


def decide_notification(
    target_cents: int | None, tracking: Tracking, price: Price | None, now: datetime
) -> Decision:
    """Decide for `price`, the best in-stock offer that the alert covers, or None without one."""
    has_target = target_cents is not None
    if price is None:
        baseline = None if has_target else tracking.baseline_cents
        return Decision(
            replace(tracking, triggered=False, baseline_cents=baseline, observed_cents=None)
        )

    cents = price.price_cents if has_target else price.total_cents
    if target_cents is not None and cents > target_cents:
        return Decision(
            replace(tracking, triggered=False, baseline_cents=None, observed_cents=cents)
        )

    notified_cents = tracking.notified_price_cents if has_target else tracking.notified_total_cents
    is_at_notified_amount = notified_cents is not None and cents <= notified_cents
    has_risen = tracking.observed_cents is not None and cents > tracking.observed_cents
    observed = replace(
        tracking,
        triggered=tracking.triggered and not has_risen,
        baseline_cents=cents,
        observed_cents=cents,
    )

    is_drop = tracking.baseline_cents is None or cents < tracking.baseline_cents
    cooldown_end = tracking.last_notified_at and tracking.last_notified_at + COOLDOWN
    if cooldown_end is not None and now < cooldown_end:
        if is_drop and notified_cents is not None and cents < notified_cents:
            # The notified amount stays the reference, so the drop is still one at `cooldown_end`.
            deferred = replace(
                observed, baseline_cents=notified_cents, observed_cents=notified_cents
            )
            return Decision(deferred, deferred_until=cooldown_end)
        return Decision(observed)

    is_restock = tracking.observed_cents is None and is_at_notified_amount and not has_target
    if not (is_drop or is_restock):
        return Decision(observed)
    notified = replace(
        observed,
        triggered=True,
        last_notified_at=now,
        notified_price_cents=price.price_cents,
        notified_total_cents=price.total_cents,
    )
    return Decision(notified, should_notify=True)
