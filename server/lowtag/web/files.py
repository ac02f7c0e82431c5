"""Serves the files of the web build, with the compressed copies that the build writes."""

import os
import re
from pathlib import Path

from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.staticfiles import PathLike, StaticFiles
from starlette.types import Scope

SUFFIXES_BY_ENCODING = {"br": ".br", "gzip": ".gz"}
"""In order of preference."""

HASHED_NAME = re.compile(r"[.-][0-9a-f]{32}[.@]")
REFUSED_QUALITY = re.compile(r";\s*q=0(\.0*)?\s*$")


def list_accepted_encodings(scope: Scope) -> list[str]:
    items = Headers(scope=scope).get("Accept-Encoding", "").lower().split(",")
    return [item.split(";")[0].strip() for item in items if not REFUSED_QUALITY.search(item)]


class BuildFiles(StaticFiles):
    def file_response(
        self, full_path: PathLike, stat_result: os.stat_result, scope: Scope, status_code: int = 200
    ) -> Response:
        path = Path(full_path)
        is_hashed = HASHED_NAME.search(path.name)
        headers = {
            "Cache-Control": "public, max-age=31536000, immutable" if is_hashed else "no-cache",
            "Vary": "Accept-Encoding",
            "X-Content-Type-Options": "nosniff",
        }
        accepted_encodings = list_accepted_encodings(scope)
        for encoding, suffix in SUFFIXES_BY_ENCODING.items():
            compressed_path = path.with_name(path.name + suffix)
            if encoding in accepted_encodings and compressed_path.is_file():
                # The media type is guessed from the name without its compression suffix.
                path, stat_result = compressed_path, compressed_path.stat()
                headers["Content-Encoding"] = encoding
                break
        response = super().file_response(path, stat_result, scope, status_code)
        response.headers.update(headers)
        return response
