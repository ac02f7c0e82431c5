import shutil
from pathlib import Path

import pytest

INDEX_PATH = Path(__file__).parents[3] / "web" / "public" / "index.html"


@pytest.fixture
def settings(settings, tmp_path):
    """Settings whose web build holds the real page template."""
    web_directory = tmp_path / "web"
    web_directory.mkdir()
    shutil.copy(INDEX_PATH, web_directory)
    return settings.model_copy(update={"web_directory": web_directory})
