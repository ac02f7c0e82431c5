import pytest

from lowtag.catalog.models import Category
from lowtag.search.planning import COMMON_WORD_COUNT

PHONE = {"category": Category.SMARTPHONES}


def test_brand_lists_its_main_product_before_cheap_extras(add_product, search_titles):
    add_product("Trailcam - Chesty", 3999, brand="Trailcam")
    add_product("Trailcam - Summit 4K Action Camera", 39_999, brand="Trailcam")

    assert search_titles("trailcam")[0] == "Trailcam - Summit 4K Action Camera"


def test_expensive_accessory_does_not_lead(add_product, search_titles):
    add_product("Reference Silver HDMI Cable", 42_500)
    add_product("HDMI Cable", 999)

    assert search_titles("hdmi cable")[0] == "HDMI Cable"


def test_new_product_precedes_a_refurbished_one(add_product, search_titles):
    add_product("Boxplay - Refurbished", 30_000, brand="Boxplay")
    add_product("Boxplay 500GB Console - Black", 30_000, brand="Boxplay")

    assert search_titles("boxplay")[0] == "Boxplay 500GB Console - Black"


@pytest.mark.usefixtures("each_scan")
def test_named_model_precedes_its_variants(add_product, search_titles):
    for size in range(40):
        add_product(f"Nova 6 Plus {size}GB - Red", 60_000, **PHONE)
    add_product("Nova 6 16GB - Space Gray", 60_000, **PHONE)

    assert search_titles("nova 6")[0] == "Nova 6 16GB - Space Gray"


@pytest.mark.usefixtures("each_scan")
def test_watch_precedes_its_cases_and_compatible_watches(add_product, search_titles):
    watch = "Nova Watch Sport 42mm Silver Aluminum Case - Blue Band"
    add_product("Watch for Nova", 30_000)
    add_product("Nova Watch Case", 1999)
    add_product(watch, 30_000)

    assert search_titles("nova watch")[0] == watch


def test_ram_lists_memory_before_laptops(add_product, search_titles):
    add_product("Laptop 8GB Memory", 50_000, category=Category.LAPTOPS)
    add_product("DDR4 Desktop Memory Kit", 5000)

    assert search_titles("ram") == ["DDR4 Desktop Memory Kit", "Laptop 8GB Memory"]


@pytest.mark.usefixtures("each_scan")
def test_filters_keep_every_match(add_product, search_titles):
    for exponent in range(30):
        add_product(f"Nova {exponent}", round(100 * 1.5**exponent), **PHONE)

    assert len(search_titles("nova", category="smartphones", min=150, limit=50)) == 29


@pytest.mark.usefixtures("each_scan")
def test_common_last_word_also_matches_longer_words_last(add_product, search_titles):
    add_product("Nova Tablet")
    for number in range(COMMON_WORD_COUNT):
        add_product(f"Nova Table {number}")

    assert search_titles("nova table")[-1] == "Nova Tablet"
