"""The words of a notification, shared by push, email and the history."""

from urllib.parse import urlencode

from lowtag.catalog.models import Condition
from lowtag.notifications.models import NotificationKind
from lowtag.sync.service import RecordRow

MAX_NAME_LENGTH = 70
CONDITION_LABELS = {
    Condition.OPEN_BOX: "Open box",
    Condition.REFURBISHED: "Refurbished",
    Condition.USED: "Used",
}


def format_price(cents: int) -> str:
    return f"${cents // 100:,}.{cents % 100:02}"


def shorten_name(name: str) -> str:
    name = " ".join(name.split())
    return name if len(name) <= MAX_NAME_LENGTH else name[: MAX_NAME_LENGTH - 1].rstrip() + "…"


def get_total_cents(notification: RecordRow) -> int:
    total_cents: int = notification.price_cents + (notification.shipping_cents or 0)
    return total_cents


def get_announced_cents(notification: RecordRow) -> int:
    """Return the amount that the alert compared, which `previous_cents` preceded."""
    is_total = notification.kind is NotificationKind.PRICE_DROPPED
    return get_total_cents(notification) if is_total else int(notification.price_cents)


def build_title(notification: RecordRow) -> str:
    price = format_price(get_announced_cents(notification))
    prefix = "New deal at" if notification.kind is NotificationKind.SEARCH_MATCHED else "Now"
    return f"{prefix} {price}: {shorten_name(notification.item_title)}"


def describe_reason(notification: RecordRow) -> str:
    if notification.kind is NotificationKind.SEARCH_MATCHED:
        query = shorten_name(notification.search_query)
        return f"Matches your search “{query}”" if query else "Matches your saved search"
    if notification.kind is NotificationKind.BELOW_PAID_PRICE:
        difference = format_price(notification.paid_price_cents - notification.price_cents)
        return f"{difference} less than you paid"
    if notification.kind is NotificationKind.TARGET_REACHED:
        return f"Your {format_price(notification.target_price_cents)} target is reached"
    if notification.previous_cents is None:
        return "Back in stock"
    return f"Down {format_price(notification.previous_cents - get_total_cents(notification))}"


def build_body(notification: RecordRow) -> str:
    store_name = shorten_name(notification.store_name)
    reason = describe_reason(notification)
    # "Less than you paid at X" would read as if the user had bought at X.
    is_after_purchase = notification.kind is NotificationKind.BELOW_PAID_PRICE
    sentences = [
        f"{store_name} has it for {reason}" if is_after_purchase else f"{reason} at {store_name}"
    ]
    if notification.shipping_cents:
        sentences.append(f"{format_price(get_total_cents(notification))} with shipping")
    if notification.condition in CONDITION_LABELS:
        sentences.append(CONDITION_LABELS[notification.condition])
    if notification.local:
        sentences.append("In store")
    return ". ".join(sentences) + "."


def build_link_path(notification: RecordRow) -> str:
    """A product link carries the notified price, so that the app can show it beside today's."""
    if notification.kind is NotificationKind.SEARCH_MATCHED:
        return f"/app/deals/{notification.deal_id}"
    query = urlencode({"notifiedPriceCents": get_announced_cents(notification)})
    return f"/app/products/{notification.product_id}?{query}"
