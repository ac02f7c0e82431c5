"""The HTTPS rule for store and image links. Apply it wherever an outside link enters."""

import re

from lowtag.core.errors import InvalidInputError

WEB_URL = re.compile(
    r"""
    (?: https?:// | // | (?=[\w-]+\.) )
    (?P<host> [\w-]+ (?:\.[\w-]+)* )
    (?: :80 | (?P<port> :[0-9]{1,5}) )?
    (?P<path> [/?\#] [^\x00-\x1f]* )?
    """,
    re.IGNORECASE | re.VERBOSE,
)


def normalize_https_url(url: str, field: str = "url") -> str:
    """Return `url` with the https scheme. `http` or no scheme is upgraded; another is rejected."""
    match = WEB_URL.fullmatch(url.strip())
    if match is None:
        raise InvalidInputError(
            "invalid_url",
            f"{field} must be an https or http address, got {url[:100]!r}",
            field=field,
        )
    path = (match["path"] or "").replace(" ", "%20")
    return f"https://{match['host'].lower()}{match['port'] or ''}{path}"
