"""Single-use codes that are sent by email and typed into the app."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtag.accounts.models import CodePurpose, EmailCode, User
from lowtag.core.errors import InvalidInputError
from lowtag.core.settings import Settings
from lowtag.mail.messages import EncodedMessage, build_message

CODE_LIFETIME_MINUTES = 15

MESSAGE_TEXTS = {
    CodePurpose.PASSWORD_RESET: {
        "heading": "Reset your password",
        "instruction": "Enter this code in Lowtag to choose a new password.",
    },
    CodePurpose.EMAIL_CONFIRMATION: {
        "heading": "Confirm your email",
        "instruction": "Enter this code in Lowtag to get price alerts at this address.",
    },
}


def hash_code(settings: Settings, email: str, code: str) -> str:
    """Use a keyed hash, because an unkeyed hash of six digits is reversed by enumeration."""
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"email_code:{email}:{code}".encode(), "sha256").hex()


def issue_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose, now: datetime
) -> EncodedMessage | None:
    """Replace the account's code and return the message to send, or None without an account."""
    user_id = session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        return None
    code = f"{secrets.randbelow(10**6):06}"
    values = {
        "code_hash": hash_code(settings, email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(EmailCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.user_id, EmailCode.purpose], set_=values)
    )
    return build_message(
        settings,
        recipient=email,
        subject=f"{code} is your Lowtag code",
        template_name="code",
        context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES, **MESSAGE_TEXTS[purpose]},
        now=now,
    )


def redeem_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose, code: str, now: datetime
) -> User:
    """Consume the code and return its user, whose address it confirms."""
    user_id = session.scalar(
        delete(EmailCode)
        .where(
            EmailCode.user_id == select(User.id).where(User.email == email).scalar_subquery(),
            EmailCode.purpose == purpose,
            EmailCode.code_hash == hash_code(settings, email, code),
            EmailCode.expires_at > now,
        )
        .returning(EmailCode.user_id)
    )
    if user_id is None:
        raise InvalidInputError("invalid_code", "code is wrong, used or expired", field="code")
    user = session.get_one(User, user_id)
    user.email_confirmed = True
    return user
