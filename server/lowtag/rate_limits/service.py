"""Fixed-window rate limits. PostgreSQL holds the counters, so all processes share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.core.database import SessionFactory
from lowtag.core.errors import RateLimitedError
from lowtag.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    """Commits in a transaction of its own, so an attempt counts although its request fails."""

    session_factory: SessionFactory
    secret_key: SecretStr
    now: datetime

    def count_attempt(self, limit: RateLimit, subject: str) -> None:
        """Raise RateLimitedError if `subject` has exceeded `limit`."""
        window_end = self.now + limit.window
        is_expired = RateLimitCounter.expires_at <= self.now
        statement = (
            insert(RateLimitCounter)
            .values(key=self._build_key(limit, subject), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        with self.session_factory.begin() as session:
            attempt_count, expires_at = session.execute(statement).one()
        if attempt_count > limit.max_attempts:
            raise RateLimitedError(math.ceil((expires_at - self.now).total_seconds()))

    def clear_attempts(self, session: Session, limit: RateLimit, subject: str) -> None:
        """Reset the counter when the transaction of `session` commits."""
        key = self._build_key(limit, subject)
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

    def _build_key(self, limit: RateLimit, subject: str) -> str:
        secret = self.secret_key.get_secret_value().encode()
        return hmac.digest(secret, f"rate_limit:{limit.name}:{subject}".encode(), "sha256").hex()


def prune_rate_limit_counters(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
