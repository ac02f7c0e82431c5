import pytest
from celery import Celery

from lowtag.sources.service import list_sources
from lowtag.sources.tasks import SOURCES_QUEUE, register_source_tasks
from tests.fetching.servers import Reply
from tests.sources.factories import build_feed, build_item, create_source


@pytest.fixture
def worker(session_factory, fetcher, settings, clock):
    app = Celery(broker="memory://", set_as_current=False)
    app.conf.task_always_eager = True
    register_source_tasks(app, session_factory, fetcher, settings.media_directory, clock)
    return app


def test_scheduled_tasks_run_a_due_source(worker, session, server):
    server.replies["/feed"] = Reply(build_feed(build_item()))
    create_source(session)

    for entry in worker.conf.beat_schedule.values():
        worker.tasks[entry["task"]]()

    assert list_sources(session)[0].last_run.state == "succeeded"


def test_every_task_uses_the_sources_queue(worker):
    names = [name for name in worker.tasks if not name.startswith("celery.")]

    assert {worker.amqp.router.route({}, name)["queue"].name for name in names} == {SOURCES_QUEUE}
