"""The email channel."""

import asyncio
from datetime import datetime
from urllib.parse import urljoin

import aiosmtplib
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtag.accounts.models import User
from lowtag.core.clock import Clock
from lowtag.core.database import SessionFactory
from lowtag.core.settings import Settings
from lowtag.mail.messages import EncodedMessage, build_message
from lowtag.mail.smtp import create_smtp_client, is_permanent_rejection, submit_message
from lowtag.notifications import outbox, texts
from lowtag.notifications.models import DeliveryChannel, Notification, NotificationKind
from lowtag.notifications.recipients import select_email_consent
from lowtag.notifications.unsubscribing import build_unsubscribe_url
from lowtag.sync.service import RecordRow

NEXT_EMAIL_QUERY = outbox.select_due_deliveries(DeliveryChannel.EMAIL, limit=1).add_columns(
    select(User.email).where(User.id == Notification.user_id).scalar_subquery().label("email"),
    select_email_consent(Notification.user_id).label("has_email_consent"),
)


def list_details(notification: RecordRow) -> list[tuple[str, str]]:
    details = [("Store", notification.store_name + (" (in store)" if notification.local else ""))]
    if notification.condition in texts.CONDITION_LABELS:
        details.append(("Condition", texts.CONDITION_LABELS[notification.condition]))
    details.append(("Price", texts.format_price(notification.price_cents)))
    if notification.shipping_cents:
        details.append(("Shipping", texts.format_price(notification.shipping_cents)))
    elif not notification.local:
        details.append(("Shipping", "Free" if notification.shipping_cents == 0 else "Not listed"))
    return [*details, ("Total", texts.format_price(texts.get_total_cents(notification)))]


def build_unsubscribe_headers(url: str) -> dict[str, str]:
    """RFC 8058 allows the one-click header only with an HTTPS address."""
    headers = {"List-Unsubscribe": f"<{url}>"}
    if url.startswith("https://"):
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return headers


def build_alert_email(settings: Settings, notification: RecordRow) -> EncodedMessage:
    """`notification` is a row of NEXT_EMAIL_QUERY."""
    unsubscribe_url = build_unsubscribe_url(settings, notification.user_id)
    image_url = notification.image_url and urljoin(settings.public_url, notification.image_url)
    return build_message(
        settings,
        recipient=notification.email,
        subject=texts.build_title(notification),
        template_name="alert",
        context={
            "notification": notification,
            "format_price": texts.format_price,
            "reason": texts.describe_reason(notification),
            "summary": texts.build_body(notification),
            "announced_cents": texts.get_announced_cents(notification),
            "details": list_details(notification),
            "is_after_purchase": notification.kind is NotificationKind.BELOW_PAID_PRICE,
            "image_url": image_url,
            "product_url": settings.public_url + texts.build_link_path(notification),
            "unsubscribe_url": unsubscribe_url,
        },
        now=notification.created_at,
        message_key=str(notification.id),
        extra_headers=build_unsubscribe_headers(unsubscribe_url),
    )


def deliver_emails(session_factory: SessionFactory, settings: Settings, clock: Clock) -> None:
    """Send due emails over one connection until none is left or the server is unreachable.

    Each message is its own transaction, so a crash can repeat only the message in flight.
    """
    with asyncio.Runner() as runner:
        client = create_smtp_client(settings)
        should_continue = True
        try:
            while should_continue:
                with session_factory.begin() as session:
                    should_continue = runner.run(
                        deliver_next_email(session, settings, client, clock())
                    )
        finally:
            runner.run(disconnect_client(client))


async def deliver_next_email(
    session: Session, settings: Settings, client: aiosmtplib.SMTP, now: datetime
) -> bool:
    """Return whether to continue with another message."""
    delivery = session.execute(NEXT_EMAIL_QUERY, {"now": now}).first()
    if delivery is None:
        return False
    if delivery.has_email_consent:
        try:
            if not client.is_connected:
                await client.connect()
            await submit_message(client, build_alert_email(settings, delivery))
        # Any failure is recorded, so that one message cannot block the head of the outbox.
        except Exception as error:
            is_permanent = is_permanent_rejection(error)
            outbox.record_failure(session, delivery, error, now, is_permanent=is_permanent)
            return client.is_connected
    outbox.delete_deliveries(session, DeliveryChannel.EMAIL, [delivery.id])
    return True


async def disconnect_client(client: aiosmtplib.SMTP) -> None:
    try:
        await client.quit()
    except aiosmtplib.SMTPException:
        client.close()
