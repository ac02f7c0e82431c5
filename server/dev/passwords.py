"""Password hashing for tests, which create an account in almost every case."""

from lowtag.accounts.passwords import PASSWORD_CONTEXT

MINIMUM_BCRYPT_ROUNDS = 4


def use_minimum_hash_cost() -> None:
    """Make a hash take 1 ms instead of 250 ms in this process. The scheme stays the same."""
    PASSWORD_CONTEXT.update(bcrypt_sha256__default_rounds=MINIMUM_BCRYPT_ROUNDS)
