import enum
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lowtag.core.database import Model


class Role(enum.StrEnum):
    SHOPPER = "shopper"
    CURATOR = "curator"


class CodePurpose(enum.StrEnum):
    PASSWORD_RESET = "password_reset"  # noqa: S105 - not a password.
    EMAIL_CONFIRMATION = "email_confirmation"


class User(Model):
    """An account. Tables of records that it owns reference it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    """In lower case."""
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.SHOPPER)
    email_confirmed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    sync_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    """Incremented by each transaction that writes the user's synced records."""
    pruned_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    """The highest revision of a pruned tombstone. An older cursor needs a full snapshot."""


class UserSession(Model):
    __tablename__ = "user_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class EmailCode(Model):
    __tablename__ = "email_codes"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
