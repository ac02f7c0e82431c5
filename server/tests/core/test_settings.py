import pytest
from pydantic import ValidationError

from lowtag.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "change-me", "changeme" * 8, "x" * 64])
def test_placeholder_secret_key_is_rejected(settings, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings(**{**settings.model_dump(), "secret_key": secret_key})
