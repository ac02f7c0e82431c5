from sqlalchemy import select, update
from typer.testing import CliRunner

from lowtag.search.commands import commands
from lowtag.search.indexing import refresh_search_documents
from lowtag.search.models import SearchDocument
from lowtag.search.vocabulary import get_word_counts
from tests.catalog.factories import create_product


def test_renamed_product_is_found_only_by_its_new_title(add_product, search_titles):
    add_product("Desk Lamp", store_sku="1")

    add_product("Desk Light", store_sku="1")

    assert (search_titles("light"), search_titles("lamp")) == (["Desk Light"], [])


def test_renaming_moves_word_counts(session, add_product):
    add_product("Desk Lamp", store_sku="1")

    add_product("Desk Light", store_sku="1")

    assert get_word_counts(session, ["desk", "lamp", "light"]) == {"desk": 1, "light": 1}


def test_product_is_found_as_local_once_a_store_has_it_for_pickup(add_product, search_titles):
    add_product("Desk Lamp", store_sku="1")

    add_product("Desk Lamp", store_sku="1", local=True)

    assert search_titles("lamp", local=True) == ["Desk Lamp"]


def test_price_change_leaves_the_vocabulary_alone(add_product, record_queries):
    add_product("Desk Lamp", 2000, store_sku="1")

    with record_queries() as statements:
        add_product("Desk Lamp", 1900, store_sku="1")

    assert not any("search_words" in statement for statement in statements)


def test_unchanged_product_is_read_but_not_written(session, add_product, record_queries):
    product_id = add_product("Desk Lamp")

    with record_queries() as statements:
        refresh_search_documents(session, [product_id])

    assert [statement.split()[0] for statement in statements] == ["SELECT"]


def test_product_whose_text_has_no_words_is_indexed(add_product, search_titles):
    add_product("?!' \\", brand="--", part_number=":", gtin="00012345678905")

    assert search_titles("012345678905") == ["?!' \\"]


def test_rebuild_derives_terms_again(committing_session_factory):
    with committing_session_factory.begin() as session:
        create_product(session, "Lamps")
        session.execute(update(SearchDocument).values(words="outdated"))

    CliRunner().invoke(commands, catch_exceptions=False)

    with committing_session_factory() as session:
        assert session.scalar(select(SearchDocument.words)) == "lamp"


def test_rebuild_covers_every_batch(committing_session_factory, monkeypatch):
    monkeypatch.setattr("lowtag.search.commands.BATCH_SIZE", 2)
    with committing_session_factory.begin() as session:
        for title in ("Lamp", "Kettle", "Toaster"):
            create_product(session, title)
        session.execute(update(SearchDocument).values(words="outdated"))

    CliRunner().invoke(commands, catch_exceptions=False)

    with committing_session_factory() as session:
        assert set(session.scalars(select(SearchDocument.words))) == {"lamp", "kettle", "toaster"}
