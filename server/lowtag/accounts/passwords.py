"""Password hashes. Passwords are normalized, because keyboards encode accents differently."""

import unicodedata

from passlib.context import CryptContext

# bcrypt reads only 72 bytes, so this scheme hashes the password with SHA-256 first.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(unicodedata.normalize("NFKC", password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, which hides whether an account exists."""
    return PASSWORD_CONTEXT.verify(unicodedata.normalize("NFKC", password), password_hash)
