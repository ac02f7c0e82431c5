"""Checks the services that development needs, then creates, migrates and fills its database."""

from dev.database import create_database_if_missing, migrate_database
from dev.demo.accounts import format_logins
from dev.demo.loader import load_demo_data
from dev.demo_source.loader import load_demo_sources
from dev.prerequisites import exit_on_database_error, require_services
from dev.settings import DevSettings
from lowtag.core.clock import get_system_time
from lowtag.core.database import create_database_engine, create_session_factory


def prepare_development() -> None:
    settings = DevSettings()
    require_services(settings)
    with exit_on_database_error():
        create_database_if_missing(settings.database_url.get_secret_value())
    migrate_database(settings.database_url.get_secret_value())
    with create_session_factory(create_database_engine(settings)).begin() as session:
        load_demo_data(session, settings, get_system_time())
        print(f"\n{format_logins(session)}")
        load_demo_sources(session, get_system_time())


if __name__ == "__main__":
    prepare_development()
