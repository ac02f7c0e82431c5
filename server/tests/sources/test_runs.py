from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from lowtag.catalog.models import Offer
from lowtag.sources import scheduling, service
from lowtag.sources.models import RunState, SourceRun
from tests.catalog.factories import create_store
from tests.fetching.servers import Reply
from tests.sources.factories import build_feed, build_item, create_source


@pytest.fixture
def source(session, server):
    server.replies["/feed"] = Reply(build_feed(build_item()), headers={"ETag": '"1"'})
    return create_source(session)


def get_status(session, source):
    session.expire_all()
    return service.get_source(session, source.id)


def create_merchant_source(session, server, content):
    server.replies["/feed"] = Reply(content, headers={"ETag": '"1"'})
    return create_source(session, kind="merchant_feed", store_id=create_store(session).id)


def test_due_source_is_imported_and_scheduled(session, source, execute_due_runs, clock):
    execute_due_runs()

    status = get_status(session, source)
    assert (status.last_run.state, status.last_run.counts.created_count) == ("succeeded", 1)
    assert status.next_run_at == clock() + timedelta(minutes=15)


def test_unchanged_feed_is_not_downloaded_again(session, source, execute_due_runs, clock):
    execute_due_runs()
    clock.advance(minutes=15)

    execute_due_runs()

    assert get_status(session, source).last_run.state == "not_modified"


def test_unchanged_merchant_feed_still_confirms_its_offers(
    session, server, execute_due_runs, clock
):
    create_merchant_source(session, server, "id,title,price\n1,Kettle,25.00\n")
    execute_due_runs()
    clock.advance(hours=6)

    execute_due_runs()

    assert session.scalar(select(Offer.seen_at)) == clock()


def test_feed_with_only_rejected_rows_keeps_failing(session, server, execute_due_runs, clock):
    source = create_merchant_source(session, server, "id,title,price\n1,Kettle,25.00 GBP\n")
    execute_due_runs()
    clock.advance(minutes=15)

    execute_due_runs()

    assert get_status(session, source).last_run.error_code == "all_rows_rejected"


def test_feed_with_only_rejected_rows_names_the_first_cause(session, server, execute_due_runs):
    source = create_merchant_source(session, server, "id,title,price\n1,Kettle,25.00 GBP\n")

    execute_due_runs()

    expected_detail = "Line 2: price '25.00 GBP' is not in USD"
    assert get_status(session, source).last_run.error_detail == expected_detail


def test_failure_shows_its_cause_and_honors_retry_after(
    session, server, source, execute_due_runs, clock
):
    server.replies["/feed"] = Reply(status=429, headers={"Retry-After": "7200"})

    execute_due_runs()

    status = get_status(session, source)
    assert status.last_run.error_detail == "dealwire.example answered with status 429"
    assert status.next_run_at == clock() + timedelta(hours=2)


def test_failing_source_does_not_affect_another(session, source, execute_due_runs):
    create_source(session, name="Broken", url="https://broken.example/missing")

    execute_due_runs()

    assert [item.last_run.state for item in service.list_sources(session)] == [
        "failed",
        "succeeded",
    ]


@pytest.mark.usefixtures("source")
def test_stalled_source_does_not_delay_another(session, server, runner, clock):
    server.replies["/stalled"] = Reply(is_endless=True)
    create_source(session, name="Stalled", url="https://stalled.example/stalled")
    scheduling.claim_runs_to_dispatch(session, clock())
    healthy_run, stalled_run = (item.active_run for item in service.list_sources(session))
    session.commit()

    with ThreadPoolExecutor() as executor:
        executor.submit(runner.execute_run, stalled_run.id)
        server.has_request.wait()
        runner.execute_run(healthy_run.id)
        states = [service.get_run(session, run.id).state for run in (healthy_run, stalled_run)]
        session.commit()
        server.stopped.set()

    assert states == ["succeeded", "running"]


def test_unexpected_error_finishes_the_run(session, source, runner, clock):
    (run_id,) = scheduling.claim_runs_to_dispatch(session, clock())
    broken_fetcher = replace(runner.fetcher, resolve=lambda _: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        replace(runner, fetcher=broken_fetcher).execute_run(run_id)

    assert get_status(session, source).last_run.error_code == "internal_error"


@pytest.mark.usefixtures("source")
def test_duplicate_message_runs_once(session, server, runner, clock):
    (run_id,) = scheduling.claim_runs_to_dispatch(session, clock())

    runner.execute_run(run_id)
    runner.execute_run(run_id)

    assert len(server.requests) == 1


@pytest.mark.usefixtures("source")
@pytest.mark.parametrize(
    ("state", "minutes", "is_dispatched"),
    [
        (RunState.QUEUED, 1, False),
        (RunState.QUEUED, 3, True),
        (RunState.RUNNING, 19, False),
        (RunState.RUNNING, 21, True),
    ],
)
def test_lost_run_is_dispatched_again(session, clock, state, minutes, is_dispatched):
    scheduling.claim_runs_to_dispatch(session, clock())
    session.execute(update(SourceRun).values(state=state, active_at=clock()))
    clock.advance(minutes=minutes)

    assert bool(scheduling.claim_runs_to_dispatch(session, clock())) == is_dispatched


def test_pruning_keeps_the_latest_run(session, source, execute_due_runs, clock):
    execute_due_runs()
    clock.advance(hours=1)
    execute_due_runs()

    scheduling.prune_runs(session, clock() + timedelta(days=30))

    assert [run.finished_at for run in service.list_runs(session, source.id)] == [clock()]
