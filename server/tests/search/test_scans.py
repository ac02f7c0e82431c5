"""However a search reads the index, it finds the same products."""

from random import Random

import pytest

from lowtag.catalog.inputs import OfferInput
from lowtag.catalog.models import Category
from lowtag.catalog.writing import write_offers
from lowtag.search import conjunctions, scanning
from tests.catalog.factories import NOW, create_store

WORDS = ("black", "blackout", "case", "cable", "lamp", "norvik", "16gb", "wi-fi", "for", "-")
FILTERS = ({}, {"category": "home"}, {"min": 1000, "max": 20_000}, {"local": True})


@pytest.fixture
def queries(session):
    random = Random(1)
    store_id = create_store(session).id
    rows = [
        OfferInput(
            store_id=store_id,
            store_sku=str(index),
            title=" ".join(random.choices(WORDS, range(len(WORDS), 0, -1), k=4)),
            category=random.choice([Category.HOME, Category.LAPTOPS]),
            price_cents=round(10 ** random.uniform(2, 5)),
            in_stock=random.random() > 0.1,
            local=random.random() > 0.5,
        )
        for index in range(50)
    ]
    write_offers(session, rows, NOW)
    return [
        {
            "q": " ".join(random.sample(WORDS, 2))[: random.randint(6, 16)],
            "sort": random.choice(["best_match", "lowest_price"]),
            **random.choice(FILTERS),
        }
        for _ in range(40)
    ]


def list_results(search, queries):
    return [search(**query, limit=50)["items"] for query in queries]


def test_bucket_scan_equals_sorting_all_candidates(search, queries, monkeypatch):
    expected_results = list_results(search, queries)
    monkeypatch.setattr(scanning, "MAX_CANDIDATE_COUNT", 0)

    assert list_results(search, queries) == expected_results


@pytest.mark.usefixtures("each_scan")
def test_checking_clauses_on_rows_equals_looking_them_up(search, queries, monkeypatch):
    expected_results = list_results(search, queries)
    monkeypatch.setattr(conjunctions, "TERM_ENTRIES_PER_ROW", 0)
    monkeypatch.setattr(conjunctions, "PREFIX_ENTRIES_PER_ROW", 0)

    assert list_results(search, queries) == expected_results
