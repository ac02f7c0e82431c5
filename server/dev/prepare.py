"""Checks the services that development needs, then creates, migrates and fills its database."""

import sys

import redis
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.database import create_database_if_missing, migrate_database
from dev.demo.accounts import format_logins
from dev.demo.loader import load_demo_data
from dev.demo_source.loader import load_demo_sources
from dev.settings import DevSettings
from lowtag.core.clock import get_system_time
from lowtag.core.database import create_database_engine, create_session_factory
from lowtag.core.settings import Settings


def require_redis(settings: Settings) -> None:
    try:
        redis.from_url(settings.redis_url.get_secret_value(), socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is required: start it, or set REDIS_URL. ({error})")


def require_database(settings: Settings) -> None:
    try:
        create_database_if_missing(settings.database_url.get_secret_value())
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            "PostgreSQL is required: start it, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@localhost/lowtag for a user with CREATEDB. ({cause})"
        )


def prepare_development() -> None:
    settings = DevSettings()
    require_redis(settings)
    require_database(settings)
    migrate_database(settings.database_url.get_secret_value())
    with create_session_factory(create_database_engine(settings)).begin() as session:
        load_demo_data(session, settings, get_system_time())
        print(f"\n{format_logins(session)}")
        load_demo_sources(session, get_system_time())


if __name__ == "__main__":
    prepare_development()
