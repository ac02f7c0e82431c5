"""Splits titles and queries into words, in the same way, so that the two can be compared."""

import re
import unicodedata
from functools import lru_cache

from lowtag.catalog.codes import DIGIT, NON_ALPHANUMERIC

MAX_WORD_LENGTH = 40
CACHED_WORD_COUNT = 20_000

UNITS = "inch|gb|tb|mb|ghz|mhz|hz|mah|mp|mm|ft|oz"
INCH_PATTERN = re.compile(r"""(\d)(?:\s?"|''|[\s-]?inch(?:es)?\b|-?in\b(?!-)|\sin\.)""")
UNIT_SEPARATOR_PATTERN = re.compile(rf"(\d)[\s-](?=(?:{UNITS})\b)")
MEASUREMENT_PATTERN = re.compile(rf"(?P<whole>\d+)(?P<fraction>\.\d+)?(?P<unit>{UNITS})")
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f®©'&]")
WORD_PATTERN = re.compile(r"\d+\.\d+[a-z]*|[^\W_]+")
TYPOGRAPHIC_CHARACTERS = str.maketrans(
    {"\u2019": "'", "\u201d": '"', "\u2033": '"', "\u2013": "-", "\u2014": "-", "™": None}
)

STOP_WORDS = frozenset({"a", "an", "and", "for", "in", "of", "the", "to", "with"})
SYNONYMS = {"television": "tv", "hdtv": "tv", "fridge": "refrigerator", "grey": "gray"}


def normalize_text(text: str) -> str:
    """Fold case and accents, and attach units to numbers: `55"` is `55inch`, `2 TB` is `2tb`."""
    if not text.isascii():
        text = unicodedata.normalize("NFKD", text.translate(TYPOGRAPHIC_CHARACTERS))
    text = INCH_PATTERN.sub(r"\1inch ", text.casefold())
    text = UNIT_SEPARATOR_PATTERN.sub(r"\1", text)
    return IGNORED_CHARACTER_PATTERN.sub("", text)


def split_words(normalized_text: str) -> list[str]:
    """Return runs of letters and digits. A word never holds a quote, a colon or a backslash."""
    return [word[:MAX_WORD_LENGTH] for word in WORD_PATTERN.findall(normalized_text)]


def compact_code(text: str) -> str:
    """Return the letters and digits of a part number: `AB-12 34` is `ab1234`."""
    folded_text = unicodedata.normalize("NFKD", text).casefold()
    return NON_ALPHANUMERIC.sub("", folded_text)[:MAX_WORD_LENGTH]


@lru_cache(maxsize=CACHED_WORD_COUNT)
def stem_word(word: str) -> str:
    """Return the singular of an English plural, and one word for each group of `SYNONYMS`."""
    if word.isalpha() and len(word) > 2:
        if word.endswith("ies") and len(word) > 6:
            word = word[:-3] + "y"
        elif word.endswith(("ches", "shes", "sses", "xes", "lenses")):
            word = word[:-2]
        elif word.endswith("s") and not word.endswith(("ss", "us", "lens", "gps", "ios")):
            word = word[:-1]
    return SYNONYMS.get(word, word)


def has_digit(word: str) -> bool:
    return DIGIT.search(word) is not None
