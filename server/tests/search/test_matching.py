import pytest

from lowtag.catalog.models import Category
from lowtag.search.matching import matches_search
from lowtag.search.schemas import SearchFilters
from lowtag.search.terms import ProductText

LAPTOP = ProductText('Norvik Aero 15.6" 16 GB', Category.LAPTOPS, part_number="AB-12 34")
SLEEVE = ProductText("Norvik Laptop Sleeve", Category.OTHER)


@pytest.mark.parametrize("query", ["Laptops", "norvik 16gb", "15 inch aero", "ab 1234", "ab12"])
def test_product_with_every_word_matches(query):
    assert matches_search(LAPTOP, 50_000, query, SearchFilters())


@pytest.mark.parametrize("query", ["norvik tablet", "norv", "norvk", ""])
def test_missing_unfinished_or_mistyped_word_does_not_match(query):
    assert not matches_search(LAPTOP, 50_000, query, SearchFilters())


def test_accessory_does_not_match_a_search_for_the_device():
    assert not matches_search(SLEEVE, 999, "laptop", SearchFilters())


@pytest.mark.parametrize("query", ["laptop sleeve", "sleeve for laptop"])
def test_accessory_matches_a_search_that_names_it(query):
    assert matches_search(SLEEVE, 999, query, SearchFilters())


@pytest.mark.parametrize(
    ("price_cents", "filters", "expected"),
    [
        (50_000, SearchFilters(min=50_000, max=50_000), True),
        (50_001, SearchFilters(max=50_000), False),
        (49_999, SearchFilters(min=50_000), False),
        (None, SearchFilters(min=0), False),
        (50_000, SearchFilters(category=Category.TVS), False),
    ],
)
def test_filters_apply(price_cents, filters, expected):
    assert matches_search(LAPTOP, price_cents, "norvik", filters) is expected


def test_blank_query_matches_its_category():
    assert matches_search(LAPTOP, 50_000, "", SearchFilters(category=Category.LAPTOPS))
