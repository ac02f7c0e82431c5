import re

from lowtag.catalog.links import normalize_https_url

SERVER_RELATIVE_PATH = re.compile(r"(/[\w.-]+)+")


def normalize_image_url(url: str | None, field: str) -> str | None:
    """Return the path of an uploaded image as it is, and any other address with HTTPS."""
    if not url:
        return None
    return url if SERVER_RELATIVE_PATH.fullmatch(url) else normalize_https_url(url, field)
