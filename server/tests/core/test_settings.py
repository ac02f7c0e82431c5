import re
from pathlib import Path

import pytest
from pydantic import ValidationError

from lowtag.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "change-me", "changeme" * 8, "x" * 64])
def test_placeholder_secret_key_is_rejected(settings, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings(**{**settings.model_dump(), "secret_key": secret_key})


def test_deployment_page_lists_every_setting():
    page = (Path(__file__).parents[3] / "docs" / "deployment.md").read_text()
    section = page.split("\n## Settings\n")[1].split("\n#")[0]

    documented_names = re.findall(r"^\| `(\w+)`", section, re.MULTILINE)

    assert sorted(documented_names) == sorted(name.upper() for name in Settings.model_fields)
