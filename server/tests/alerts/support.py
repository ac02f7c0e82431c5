"""A signed-in shopper, one product, and the worker's steps, on the test's clock."""

from sqlalchemy import select

from lowtag.alerts.evaluation import evaluate_due_alerts
from lowtag.alerts.queue import consume_price_changes
from lowtag.alerts.searches import notify_saved_searches
from lowtag.jobs.application import run_steps
from lowtag.notifications.models import Delivery
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_product, create_store, write_offer


class Shopper:
    def __init__(self, client, session, session_factory, clock, title="Slate 11 Tablet"):
        self.client = client
        self.session = session
        self.session_factory = session_factory
        self.clock = clock
        self.store = create_store(session)
        self.product = create_product(session, title)
        self.user = create_user(session, email_confirmed=True)
        self.headers = sign_in(client, session, self.user)
        self.save_preferences(email_alerts=True)

    def create_timestamp(self):
        self.clock.advance(milliseconds=1)
        return self.clock.now.isoformat()

    def save_preferences(self, **values):
        body = values | {"updated_at": self.create_timestamp()}
        self.client.put("/me/preferences", json=body).raise_for_status()

    def put_alert(self, **fields):
        defaults = {
            "product_id": str(self.product.id),
            "channel": "both",
            "updated_at": self.create_timestamp(),
        }
        return self.client.put("/alerts", json={"items": [defaults | fields]})

    def save_alert(self, target_price_cents=None, **fields):
        self.put_alert(target_price_cents=target_price_cents, **fields).raise_for_status()
        self.run_worker()

    def write_price(self, price_cents, store=None, **fields):
        self.clock.advance(milliseconds=1)
        fields |= {"product_id": self.product.id, "price_cents": price_cents}
        write_offer(self.session, store or self.store, self.clock.now, **fields)
        self.session.commit()

    def set_price(self, price_cents, store=None, **fields):
        self.write_price(price_cents, store, **fields)
        self.run_worker()

    def advance_time(self, **duration):
        self.clock.advance(**duration)
        self.run_worker()

    def run_worker(self):
        self.session.commit()
        steps = (consume_price_changes, evaluate_due_alerts, notify_saved_searches)
        run_steps(self.session_factory, self.clock, *steps)

    def list_items(self, path):
        return self.client.get(path).raise_for_status().json()["items"]

    def get_alert(self):
        (alert,) = self.list_items("/alerts")
        return alert

    def list_notified_prices(self):
        return [item["price_cents"] for item in reversed(self.list_items("/notifications"))]

    def list_pending_channels(self):
        with self.session_factory() as session:
            return sorted(session.scalars(select(Delivery.channel)))
