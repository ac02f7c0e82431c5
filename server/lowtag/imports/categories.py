"""Maps a category path or a product's title to a catalog category."""

import re
from collections.abc import Mapping
from functools import lru_cache

from lowtag.catalog.models import Category
from lowtag.imports.category_terms import (
    ACCESSORY_TERMS,
    GOOGLE_CATEGORY_IDS,
    NEUTRAL_TERMS,
    OFFICE_TERMS,
    PATH_TERMS,
    PRODUCT_TERMS,
)

_DEVICES = {Category.LAPTOPS, Category.TABLETS, Category.TVS, Category.SMARTPHONES}
_WORD = re.compile(r"[a-z]+|\d[a-z0-9]*")
_PATH_SEPARATOR = re.compile(r"[>|/»]|~~")
# What follows these words is another product: "Sleeve for Laptops", "Tablet with Case".
_OTHER_PRODUCT = re.compile(r" (?:for|with|w/|fits|compatible|includes|\+)[ \d]")
_CLAUSE_SEPARATOR = re.compile(r" [-|\N{EN DASH}\N{EM DASH}] |[,(:;]")
# "Laptop 8GB Memory" and "Laptop Intel Core Backlit Keyboard" are laptops with specifications.
_MEMORY_SIZE = re.compile(r"(?:with )?\b\d{1,4} ?[gm]b (?:memory|ram)\b(?! card| kit| module)")
_SPECIFICATION = re.compile(r"\d ?(?:[gt]b|ghz|mp)\b|\b(?:intel|amd|ryzen|backlit)\b")
# A first segment like "Computers & Tablets" spans several categories, and a bare "Home" is
# a breadcrumb's root.
_MIXED_DEPARTMENT = re.compile(
    r"^(?:computers|laptops|tvs?|apparel|clothing|shoes|(?:cell )?phones)(?:,| &| and) [^>|/»~]*"
    r"|^home ?[>/»]"
)


def _index_terms(terms: str, category: Category | None) -> dict[str, Category | None]:
    """Index each term in its singular and plural forms."""
    return {
        form: category
        for term in terms.split()
        for form in (term, f"{term}s", f"{term}es", re.sub("y$", "ies", term))
    }


def _index_categories(terms: Mapping[Category, str]) -> dict[str, Category | None]:
    return {
        form: category
        for category, category_terms in terms.items()
        for form in _index_terms(category_terms, category)
    }


_ACCESSORIES = _index_terms(ACCESSORY_TERMS, None)
_TITLE_TERMS = _index_categories(PRODUCT_TERMS) | _ACCESSORIES | _index_terms(NEUTRAL_TERMS, None)
_OFFICE_TERMS = _index_terms(OFFICE_TERMS, Category.OTHER)
_PATH_TERMS = _TITLE_TERMS | _OFFICE_TERMS | _index_categories(PATH_TERMS)
_FIRST_WORDS = {term.partition("_")[0] for term in _PATH_TERMS}


def classify_product(title: str, *category_paths: str) -> Category:
    """Return the category of the first path that names one, or else of `title`."""
    for path in category_paths:
        if path and (category := classify_path(path)):
            return category
    return classify_title(title)


@lru_cache(maxsize=16_384)
def classify_path(path: str) -> Category | None:
    """Return None for a path that decides nothing, such as `Electronics > Clearance`."""
    if path in GOOGLE_CATEGORY_IDS:
        return GOOGLE_CATEGORY_IDS[path]
    if path.lower() in list(Category):
        return Category(path.lower())
    category = None
    for segment in _PATH_SEPARATOR.split(_MIXED_DEPARTMENT.sub("", path.lower())):
        terms = set(_find_terms(segment, _PATH_TERMS))
        categories = {_PATH_TERMS[term] for term in terms} - {None}
        if not terms.isdisjoint(_OFFICE_TERMS):
            return Category.OTHER
        if category is Category.HOME:
            continue  # The parts and accessories of home goods are home goods.
        if Category.OTHER in categories or not terms.isdisjoint(_ACCESSORIES):
            return Category.OTHER
        if len(categories) == 1:
            category = categories.pop()
    return category


def classify_title(title: str) -> Category:
    """Classify by the first clause that names a product. Its last term is the head noun."""
    text = _MEMORY_SIZE.sub("", title.lower())
    subject = _OTHER_PRODUCT.split(text, maxsplit=1)[0]
    subject_terms = _find_terms(subject, _TITLE_TERMS)
    if all(_TITLE_TERMS[term] in (None, Category.OTHER) for term in subject_terms):
        return Category.OTHER
    clause = next(filter(_find_categories, _CLAUSE_SEPARATOR.split(subject)), subject)
    name = _SPECIFICATION.split(clause, maxsplit=1)[0]
    categories = _find_categories(name)
    if _DEVICES.isdisjoint(categories):
        categories = _find_categories(clause)
    category = categories[-1]
    if category is Category.HOME:
        return category
    is_accessory = not _ACCESSORIES.keys().isdisjoint(subject_terms)
    # An "iPad Jacket" is no garment, and an "iPad Feather for iPad 2" is no tablet.
    target = text.partition(" for ")[2] if category in _DEVICES else text
    is_for_device = not _DEVICES.isdisjoint(_find_categories(target))
    return Category.OTHER if is_accessory or is_for_device else category


def _find_categories(text: str) -> list[Category]:
    return [
        category for term in _find_terms(text, _TITLE_TERMS) if (category := _TITLE_TERMS[term])
    ]


def _find_terms(text: str, vocabulary: Mapping[str, object]) -> list[str]:
    """Return the terms of `text` in order. A two-word term takes precedence over its words."""
    words = _WORD.findall(text)
    terms = []
    next_index = 0
    for index, word in enumerate(words):
        if word not in _FIRST_WORDS or index < next_index:
            continue
        pair = "_".join(words[index : index + 2])
        if pair in vocabulary:
            terms.append(pair)
            next_index = index + 2
        elif word in vocabulary:
            terms.append(word)
    return terms
