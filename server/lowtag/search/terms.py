"""Derives a product's index terms. docs/search.md describes each kind of term."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from uuid import UUID

from lowtag.catalog.models import Category
from lowtag.search.text import (
    MAX_WORD_LENGTH,
    MEASUREMENT_PATTERN,
    STOP_WORDS,
    compact_code,
    has_digit,
    normalize_text,
    split_words,
    stem_word,
)

# No word starts with an underscore, so a prefix search for a word never matches these terms.
CODE_PREFIX = "_code."
TYPE_PREFIX = "_type."
BRAND_PREFIX = "_brand."
SUBJECT_PREFIX = "_subject."
CATEGORY_PREFIX = "_category."
PRICE_PREFIX = "_price."
STORE_PREFIX = "_store."
LOCAL_TERM = "_local"

MIN_CODE_LENGTH = 4
MAX_TITLE_LENGTH = 400
CACHED_CHUNK_COUNT = 20_000

# Words that describe every product of a category, whether or not its title has them.
CATEGORY_SYNONYMS: dict[Category, frozenset[str]] = {
    Category.LAPTOPS: frozenset({"laptop", "notebook", "computer"}),
    Category.TABLETS: frozenset({"tablet"}),
    Category.TVS: frozenset({"tv"}),
    Category.SMARTPHONES: frozenset({"smartphone", "phone", "cellphone", "cell"}),
    Category.SHOES: frozenset({"shoe", "footwear"}),
    Category.APPAREL: frozenset({"apparel", "clothing", "clothe"}),
}
# Words that name a product of the category rather than an accessory for it.
CATEGORY_BY_NOUN: dict[str, Category] = {
    **dict.fromkeys(["laptop", "notebook", "macbook", "chromebook"], Category.LAPTOPS),
    **dict.fromkeys(["tablet", "ipad"], Category.TABLETS),
    **dict.fromkeys(["smartphone", "phone", "cellphone", "iphone"], Category.SMARTPHONES),
    "tv": Category.TVS,
    "shoe": Category.SHOES,
}
# A title with the key is also found by the value, but not the reverse.
BROADER_WORDS = {
    **dict.fromkeys(["sdhc", "sdxc", "microsd", "microsdhc", "microsdxc"], "sd"),
    **dict.fromkeys(["earbud", "earphone"], "headphone"),
    "smartwatch": "watch",
    "desktop": "computer",
}
ABBREVIATIONS = {
    "playstation 3": "ps3",
    "playstation 4": "ps4",
    "playstation 5": "ps5",
    "solid state": "ssd",
    "solid-state": "ssd",
    "hard drive": "hdd",
    "gb memory": "ram",
    "laptop memory": "ram",
    "desktop memory": "ram",
    "dimm memory": "ram",
}
TYPE_SYNONYMS = BROADER_WORDS | {"memory": "ram"}
# Words that end a name without saying what the product is.
QUALIFIERS = frozenset(
    {"black", "white", "gray", "silver", "gold", "red", "blue", "green", "pink", "purple"}
    | {"bundle", "kit", "pack"}
)

SUBJECT_END_PATTERN = re.compile(r"\s(?:-|\||for|with|w/|compatible|fits)\s|[,(]\s?(?!\d{3}\b)")
# A "Watch Sport 42mm Silver Aluminum Case" is a watch, so that noun moves to the end.
WATCH_CASE_PATTERN = re.compile(r"watch\b(.*\d\dmm.*)(?:aluminum|steel|ceramic|titanium) case\b.*")
CODE_SEGMENT_PATTERN = re.compile(r"\d+|[^\W\d_]+")


@dataclass(frozen=True)
class ProductText:
    title: str
    category: Category
    brand: str | None = None
    part_number: str | None = None
    gtin: str | None = None


@dataclass(frozen=True)
class ProductTerms:
    words: set[str]
    """The stems of title, brand and category, which the vocabulary counts."""
    codes: set[str]
    """Part numbers, their suffixes, the GTIN and the category."""
    ranking_terms: set[str]
    """Terms that order the matches of a query without adding any."""


def extract_terms(product: ProductText) -> ProductTerms:
    title = normalize_text(product.title[:MAX_TITLE_LENGTH])
    brand = normalize_text(product.brand or "").strip()
    synonyms = CATEGORY_SYNONYMS.get(product.category, frozenset())
    subject = extract_subject(title, brand)
    brand_words = extract_words(brand)
    words = extract_words(title) | brand_words | synonyms
    subject_words = extract_words(subject) | brand_words | synonyms

    codes = {
        *extract_title_codes(product.title[:MAX_TITLE_LENGTH]),
        *extract_code_suffixes(product.part_number or ""),
        *(CODE_PREFIX + compact_code(code) for code in (product.part_number, product.gtin) if code),
        CATEGORY_PREFIX + product.category,
    }
    ranking_terms = {
        *(SUBJECT_PREFIX + word for word in subject_words),
        *(BRAND_PREFIX + word for word in brand_words),
        *(TYPE_PREFIX + word for word in extract_type_words(subject, product.category)),
    }
    return ProductTerms(words, codes - words, ranking_terms)


def build_store_term(store_id: UUID) -> str:
    """Two stores can share a term, since a search also checks each result's offers."""
    return STORE_PREFIX + store_id.hex[-8:]


def extract_words(normalized_text: str) -> set[str]:
    words = {word for chunk in normalized_text.split() for word in extract_chunk_words(chunk)}
    return words | {word for phrase, word in ABBREVIATIONS.items() if phrase in normalized_text}


@lru_cache(maxsize=CACHED_CHUNK_COUNT)
def extract_chunk_words(chunk: str) -> tuple[str, ...]:
    """Return stems, the joined form (`wi-fi` is also `wifi`) and the numbers of measurements."""
    words = split_words(chunk)
    stems = set(map(stem_word, words))
    stems.update([BROADER_WORDS[stem] for stem in stems if stem in BROADER_WORDS])
    if len(words) == 2 and "-" in chunk:
        stems.add(stem_word(compact_code(chunk)))
    for measurement in filter(None, map(MEASUREMENT_PATTERN.fullmatch, words)):
        stems.add(measurement["whole"] + (measurement["fraction"] or ""))
        if measurement["unit"] == "inch":
            stems.update([measurement["whole"], measurement["whole"] + "inch"])
    return tuple(stems - STOP_WORDS)


def extract_subject(title: str, brand: str) -> str:
    """Return the part of `title` that names the product, without features or compatible devices."""
    name = title.removeprefix(brand).removeprefix(" - ")
    subject = SUBJECT_END_PATTERN.split(name, maxsplit=1)[0]
    return WATCH_CASE_PATTERN.sub(r"\1 watch", subject)


def extract_type_words(subject: str, category: Category) -> set[str]:
    """Return the nouns for what the product is: its category's, or the subject's last noun."""
    stems = [stem_word(word) for word in split_words(subject)]
    type_words = {stem for stem in stems if CATEGORY_BY_NOUN.get(stem) is category}
    type_words.update(CATEGORY_SYNONYMS.get(category, ()))
    if type_words:
        return type_words
    noun = find_last_noun(stems)
    if noun is None or noun in CATEGORY_BY_NOUN:
        return set()
    return {noun, TYPE_SYNONYMS.get(noun, noun)}


def find_last_noun(stems: Sequence[str]) -> str | None:
    words = (stem for stem in reversed(stems) if len(stem) > 1 and stem.isalpha())
    return next((word for word in words if word not in QUALIFIERS), None)


def extract_code_suffixes(code: str) -> set[str]:
    """Return `code` and its suffixes from each segment on, so a prefix search finds its middle."""
    starts = [segment.start() for segment in CODE_SEGMENT_PATTERN.finditer(code[:MAX_WORD_LENGTH])]
    suffixes = [compact_code(code[start:]) for start in starts]
    return {*suffixes[:1], *filter(is_code, suffixes)}


def extract_title_codes(title: str) -> set[str]:
    """Return the part numbers in a title: upper-case chunks with a digit, alone or in pairs."""
    chunks = [chunk if looks_like_code_chunk(chunk) else "" for chunk in title.split()]
    codes = {compact_code(left + right) for left, right in pairwise(chunks) if left and right}
    for chunk in filter(has_digit, chunks):
        codes.update(extract_code_suffixes(chunk))
    return set(filter(is_code, codes))


@lru_cache(maxsize=CACHED_CHUNK_COUNT)
def looks_like_code_chunk(chunk: str) -> bool:
    is_upper_case = chunk != "-" and chunk == chunk.upper()
    return is_upper_case and '"' not in chunk and not MEASUREMENT_PATTERN.fullmatch(chunk.lower())


def is_code(word: str) -> bool:
    return len(word) >= MIN_CODE_LENGTH and has_digit(word)
