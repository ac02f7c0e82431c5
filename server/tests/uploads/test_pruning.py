import os
from datetime import timedelta
from uuid import uuid4

import pytest

from lowtag.core.database import Model
from lowtag.media.images import ImageSize
from lowtag.media.router import IMAGE_URL
from lowtag.media.storage import get_image_path
from lowtag.sources.scheduling import get_upload_path, insert_run
from lowtag.uploads.pruning import IMAGE_URL_COLUMNS, MIN_UNUSED_AGE, prune_unused_uploads
from tests.catalog.factories import create_product
from tests.sources.factories import create_source

EXPIRED_AGE = MIN_UNUSED_AGE + timedelta(minutes=1)


@pytest.fixture
def is_kept(session, clock, tmp_path):
    """Create the file at `path` with the given age, prune, and return whether it remains."""

    def prune_file(path, age=EXPIRED_AGE):
        path.parent.mkdir()
        path.touch()
        timestamp = (clock() - age).timestamp()
        os.utime(path, (timestamp, timestamp))
        prune_unused_uploads(tmp_path, session, clock())
        return path.exists()

    return prune_file


def test_old_unused_image_is_deleted(is_kept, tmp_path):
    assert not is_kept(get_image_path(tmp_path, uuid4(), ImageSize.DETAIL))


def test_recent_unused_image_is_kept(is_kept, tmp_path):
    assert is_kept(get_image_path(tmp_path, uuid4(), ImageSize.DETAIL), age=timedelta(days=1))


@pytest.mark.parametrize("origin", ["", "https://lowtag.example"])
def test_other_size_of_a_used_image_is_kept(is_kept, session, tmp_path, origin):
    image_id = uuid4()
    image_url = origin + IMAGE_URL.format(image_id=image_id, size=ImageSize.DETAIL)
    create_product(session).image_url = image_url

    assert is_kept(get_image_path(tmp_path, image_id, ImageSize.CARD))


def test_feed_file_without_a_run_is_deleted(is_kept, tmp_path):
    assert not is_kept(get_upload_path(tmp_path, uuid4()))


def test_feed_file_of_a_queued_run_is_kept(is_kept, session, clock, tmp_path):
    run_id = uuid4()
    insert_run(session, create_source(session).id, run_id, "feed.xml", clock())

    assert is_kept(get_upload_path(tmp_path, run_id))


def test_every_image_column_is_searched():
    image_columns = {
        (table.name, column.name)
        for table in Model.metadata.tables.values()
        for column in table.columns
        if column.name in ("image_url", "logo_url")
    }

    assert image_columns <= {(column.table.name, column.name) for column in IMAGE_URL_COLUMNS}
