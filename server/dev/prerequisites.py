"""Exits with a one-line instruction if a service that development needs is unavailable."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import redis
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from dev.database import connect_to_cluster
from lowtag.core.settings import Settings

DATABASE_URL_HELP = (
    "set DATABASE_URL to postgresql://USER:PASSWORD@localhost/lowtag for a user with CREATEDB, "
    "and percent-encode the password's special characters (%40 for @)"
)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except ArgumentError:
        sys.exit(f"DATABASE_URL is malformed: {DATABASE_URL_HELP}.")
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is required: start it, or {DATABASE_URL_HELP}. ({cause})")


def require_services(settings: Settings) -> None:
    try:
        redis.from_url(settings.redis_url.get_secret_value(), socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is required: start it, or set REDIS_URL. ({error})")
    with exit_on_database_error(), connect_to_cluster(settings.database_url.get_secret_value()):
        pass
