import pytest
from pydantic import SecretStr

from lowtag.notifications.emails import build_unsubscribe_headers, deliver_emails
from tests.accounts.factories import create_user, sign_in
from tests.catalog.factories import create_product
from tests.mail.smtp_server import RecordingHandler, run_smtp_server


def trigger_alert(shopper):
    shopper.set_price(35_000)
    shopper.save_alert(30_000, channel="email")
    shopper.set_price(28_900, shipping_cents=599)


def receive_emails(shopper, settings):
    with run_smtp_server() as (port, messages):
        settings = settings.model_copy(update={"smtp_url": SecretStr(f"smtp://127.0.0.1:{port}")})
        deliver_emails(shopper.session_factory, settings, shopper.clock)
    return messages


def receive_emails_with_reply(shopper, settings, reply):
    record_message = RecordingHandler.handle_DATA

    async def record_and_refuse(*arguments):
        await record_message(*arguments)
        return reply

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(RecordingHandler, "handle_DATA", record_and_refuse)
        return receive_emails(shopper, settings)


@pytest.fixture
def message(shopper, settings):
    trigger_alert(shopper)
    (message,) = receive_emails(shopper, settings)
    return message


def get_unsubscribe_url(message):
    return dict(message.raw_items())["List-Unsubscribe"].strip("<>")


def has_email_consent(client):
    return client.get("/me/preferences").json()["email_alerts"]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_has_prices_store_total_and_link(shopper, message, subtype):
    content = message.get_body((subtype,)).get_content()
    link = f"https://lowtag.example/app/products/{shopper.product.id}"
    for expected in ("$350.00", "$289.00", "$294.99", shopper.store.name, link):
        assert expected in content


@pytest.mark.usefixtures("message")
def test_sent_email_is_not_sent_again(shopper, settings):
    assert receive_emails(shopper, settings) == []


@pytest.mark.parametrize(
    "title",
    [
        "Télé 55″ " * 7,
        "<b>Slate</b> & {{ 7 * 7 }}",
        "Slate\r\nBcc: a@shopper.example",
        "=?utf-8?q?a=0Ab?=",
    ],
)
def test_title_stays_text(shopper, settings, title):
    shopper.product.title = title
    trigger_alert(shopper)
    (message,) = receive_emails(shopper, settings)
    assert "".join(message["Subject"].split()) == "Now$289.00:" + "".join(title.split())
    assert "<b>" not in message.get_body(("html",)).get_content()


def test_drop_with_many_subscribers_does_not_block_a_later_drop(shopper, settings, client, session):
    for _ in range(3):
        sign_in(client, session, create_user(session, email_confirmed=True))
        shopper.save_preferences(email_alerts=True)
        shopper.save_alert(30_000, channel="email")
    shopper.set_price(29_900)
    shopper.product = create_product(session, "Cable")
    trigger_alert(shopper)
    subjects = [message["Subject"] for message in receive_emails(shopper, settings)]
    assert subjects.index("Now $289.00: Cable") == 1


def test_unsubscribe_header_is_a_plain_url(message):
    assert get_unsubscribe_url(message).startswith("https://lowtag.example/unsubscribe/")
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_get_of_the_unsubscribe_link_changes_nothing(client, message):
    client.get(get_unsubscribe_url(message)).raise_for_status()
    assert has_email_consent(client)


def test_one_click_request_turns_email_off(client, message):
    form = {"List-Unsubscribe": "One-Click"}
    client.post(get_unsubscribe_url(message), data=form, headers={"Authorization": ""})
    assert not has_email_consent(client)


def test_truncated_unsubscribe_link_is_not_found(client, message):
    assert client.post(get_unsubscribe_url(message)[:-5]).status_code == 404


def test_queued_email_is_dropped_when_consent_ends(shopper, settings):
    trigger_alert(shopper)
    shopper.save_preferences(email_alerts=False)
    assert (receive_emails(shopper, settings), shopper.list_pending_channels()) == ([], [])


def test_unreachable_server_is_retried_with_backoff(shopper, settings, clock):
    trigger_alert(shopper)
    with run_smtp_server() as (closed_port, _):
        settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{closed_port}")
    for _ in range(2):
        deliver_emails(shopper.session_factory, settings, clock)
        clock.advance(seconds=5)
    assert receive_emails(shopper, settings) == []
    clock.advance(seconds=5)
    assert len(receive_emails(shopper, settings)) == 1


def test_temporary_rejection_is_retried_with_the_same_message_id(shopper, settings, clock):
    trigger_alert(shopper)
    (refused,) = receive_emails_with_reply(shopper, settings, "451 Try again later")
    clock.advance(seconds=5)
    (accepted,) = receive_emails(shopper, settings)
    assert accepted["Message-ID"] == refused["Message-ID"]


def test_permanent_rejection_is_not_retried(shopper, settings):
    trigger_alert(shopper)
    receive_emails_with_reply(shopper, settings, "550 No such user")
    assert shopper.list_pending_channels() == []


def test_one_click_header_is_omitted_without_https():
    assert list(build_unsubscribe_headers("http://localhost/unsubscribe/a")) == ["List-Unsubscribe"]
