"""The declarative base and the engine."""

import enum
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from lowtag.core.settings import DatabaseSettings

SessionFactory = sessionmaker[Session]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy declares the attribute's type.
        str: Text,
        datetime: DateTime(timezone=True),
        # Text columns that hold the member's value, so a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.database_url.get_secret_value(),
        hide_parameters=True,
        # JIT compilation takes longer than any of this server's queries.
        connect_args={"options": "-c timezone=UTC -c jit=off"},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_command_session() -> Iterator[Session]:
    """Open a session for a CLI command and commit it if the command succeeds."""
    engine = create_database_engine(DatabaseSettings())
    try:
        with create_session_factory(engine)() as session:
            yield session
            session.commit()
    finally:
        engine.dispose()
