"""Writes `server/openapi.json`. It needs no running database."""

import json
from pathlib import Path

from dev.settings import DevSettings
from lowtag.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_app(DevSettings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
