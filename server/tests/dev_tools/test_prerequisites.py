import socket

import pytest

from dev.prerequisites import require_services
from dev.settings import DevSettings


@pytest.fixture
def closed_port():
    """A port that is bound but not listening, so a connection is refused."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]


def test_unreachable_postgresql_gets_one_line_without_the_password(closed_port):
    settings = DevSettings(database_url=f"postgresql://ann:hunter2@127.0.0.1:{closed_port}/lowtag")

    with pytest.raises(SystemExit, match=r"^PostgreSQL is required: [^\n]+$") as exit_info:
        require_services(settings)

    assert "hunter2" not in str(exit_info.value)


def test_unreachable_redis_gets_one_line(closed_port):
    settings = DevSettings(redis_url=f"redis://127.0.0.1:{closed_port}")

    with pytest.raises(SystemExit, match=r"^Redis is required: [^\n]+$"):
        require_services(settings)


def test_password_without_percent_encoding_gets_one_line():
    settings = DevSettings(database_url="postgresql://ann:p@ss:w/rd@127.0.0.1/lowtag")

    with pytest.raises(SystemExit, match=r"^DATABASE_URL is malformed: [^\n]+$"):
        require_services(settings)
