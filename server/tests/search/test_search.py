import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lowtag.catalog.models import Category, Condition, Product
from tests.catalog.factories import create_offer, create_product

LAPTOP = 'Norvik - Aero 15.6" Laptop - 16GB Memory - 1TB Hard Drive'
SLEEVE = "Laptop Sleeve"


@pytest.fixture
def laptop_and_sleeve(add_product):
    add_product(SLEEVE, 999)
    add_product(LAPTOP, 79_900, brand="Norvik", category=Category.LAPTOPS)


@pytest.mark.parametrize("query", ["ab1234", "AB-12 34", "ab 12-34", "a b 1 2 3 4", " AB1234 "])
def test_part_number_ignores_case_dashes_and_spaces(add_product, search_titles, query):
    add_product("Docking Station", part_number="AB-12 34")
    add_product("Monitor", part_number="AB-99 00")

    assert search_titles(query) == ["Docking Station"]


@pytest.mark.parametrize("query", ["un55ku", "ku6300", "55KU63", "6300fxza", "vistra ku6300"])
def test_part_of_a_part_number_finds_the_product(add_product, search_titles, query):
    add_product("Smart TV", brand="Vistra", part_number="UN55KU6300FXZA")

    assert search_titles(query) == ["Smart TV"]


@pytest.mark.parametrize(
    "query", ["tlwa500g", "TL WA500G", "wa500", "ktcd3201g", "point tl-wa500g"]
)
def test_part_number_inside_a_title_finds_the_product(add_product, search_titles, query):
    add_product("Access Point TL-WA500G with Module KTC-D320 1G")

    assert len(search_titles(query)) == 1


def test_exact_part_number_precedes_longer_ones_and_mentions(add_product, search_titles):
    add_product("Mount QX-50A", part_number="M1")
    add_product("Newer", part_number="QX-50AB")
    add_product("A television that is out of stock", part_number="QX-50A", in_stock=False)

    assert search_titles("qx50a")[0] == "A television that is out of stock"


def test_part_number_match_does_not_hide_word_matches(add_product, search_titles):
    add_product("Cable", part_number="1080P")
    add_product("1080p Projector")

    assert search_titles("1080p") == ["Cable", "1080p Projector"]


@pytest.mark.parametrize(
    "query", ["012345678905", "0 12345 67890 5", "0012345678905", "12345678905"]
)
def test_upc_finds_the_product_in_each_printed_form(add_product, search_titles, query):
    add_product("Headphones", gtin="00012345678905")

    assert search_titles(query) == ["Headphones"]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ('55" Class TV', "55 inch television"),
        ("15.6-Inch Sleeve", '15" sleeves'),
        ("Flash Drive 16 GB", "16gb"),
        ("Wi-Fi Router", "wifi"),
        ("WiFi Router", "wi-fi"),
        ("Pokémon™ Ranger\u2019s Guide", "POKEMON rangers"),
        ("AA Batteries", "battery"),
        ("64GB microSDXC Card", "sd card"),
        ("Controller for PlayStation 4", "ps4 controller"),
        ("Tablet Case", "case for the tablet"),
    ],
)
def test_other_spellings_of_a_title_find_it(add_product, search, title, query):
    add_product(title)

    page = search(query)

    assert (len(page["items"]), page["is_partial_match"]) == (1, False)


def test_brand_is_found_when_the_title_omits_it(add_product, search_titles):
    add_product("Wireless Mouse", brand="Norvik")

    assert search_titles("norvik mouse") == ["Wireless Mouse"]


@pytest.mark.usefixtures("laptop_and_sleeve")
@pytest.mark.parametrize("query", ["laptop", "Laptops", "lapt", "labtop"])
def test_laptop_returns_laptops_before_accessories(search_titles, query):
    assert search_titles(query) == [LAPTOP, SLEEVE]


@pytest.mark.usefixtures("laptop_and_sleeve")
def test_laptop_by_price_is_limited_to_laptops(search):
    page = search("laptop", sort="lowest_price")

    assert [item["title"] for item in page["items"]] == [LAPTOP]
    assert page["inferred_category"] == "laptops"


@pytest.mark.usefixtures("laptop_and_sleeve")
def test_accessory_by_price_is_not_limited_to_laptops(search_titles):
    assert search_titles("laptop sleeve", sort="lowest_price") == [SLEEVE]


@pytest.mark.usefixtures("laptop_and_sleeve")
def test_component_precedes_devices_that_contain_it(add_product, search_titles):
    add_product("Portable Hard Drive - Black")

    assert search_titles("hard drive") == ["Portable Hard Drive - Black", LAPTOP]


@pytest.mark.usefixtures("laptop_and_sleeve")
@pytest.mark.parametrize("query", ["n", "norv", "norvik a", "norvik aero 15"])
def test_unfinished_last_word_matches(search_titles, query):
    assert search_titles(query) == [LAPTOP]


def test_finished_word_by_price_excludes_longer_words(add_product, search_titles):
    add_product("Fantasy Poster", 500)
    add_product("Desk Fan", 2000)

    assert search_titles("fan", sort="lowest_price") == ["Desk Fan"]


@pytest.mark.parametrize(
    ("query", "expected_query"),
    [
        ("wirless headphones", "wireless headphones"),
        ("wireless haedphones", "wireless headphones"),
        ("wirelesss headphpnes", "wireless headphones"),
        ("wirelessheadphones", "wireless headphones"),
        ("hedfhone", "headphone"),
    ],
)
def test_typo_is_corrected_and_reported(add_product, search, query, expected_query):
    add_product("Wireless Headphones")

    page = search(query)

    assert (len(page["items"]), page["corrected_query"]) == (1, expected_query)


def test_wrong_part_number_is_not_corrected_to_another_product(add_product, search_titles):
    add_product("Television QX-50A", part_number="QX-50A")

    assert search_titles("qx55a") == []


def test_title_from_another_store_finds_the_closest_product(add_product, search):
    add_product("Norvik GoFlex 500 GB Portable External Drive")
    add_product("Norvik Desktop Drive")

    page = search("Norvik GoFlex 500GB USB 2.0 Ultra-Portable Hard Drive, Charcoal (New)")

    assert page["items"][0]["title"] == "Norvik GoFlex 500 GB Portable External Drive"
    assert page["is_partial_match"]


def test_filter_that_excludes_every_match_gives_no_partial_matches(add_product, search_titles):
    add_product("Norvik Aero Wireless Keyboard", 9000)
    add_product("Norvik Aero Wireless Mouse", 1000)

    assert search_titles("norvik aero wireless keyboard", max=2000) == []


@pytest.mark.usefixtures("laptop_and_sleeve")
def test_category_filter_excludes_other_categories(search_titles):
    assert search_titles("laptop", category="other") == [SLEEVE]


@pytest.mark.usefixtures("laptop_and_sleeve")
@pytest.mark.parametrize("sort", ["best_match", "lowest_price"])
def test_blank_query_lists_the_category(search_titles, sort):
    assert search_titles(" ", category="laptops", sort=sort) == [LAPTOP]


@pytest.mark.usefixtures("laptop_and_sleeve")
def test_blank_query_without_a_category_finds_nothing(search_titles):
    assert search_titles("") == []


@pytest.mark.parametrize("sort", ["best_match", "lowest_price"])
def test_price_range_includes_its_bounds(add_product, search_titles, sort):
    for price_cents in (999, 1000, 2000, 2001):
        add_product(f"Lamp {price_cents}", price_cents)

    assert set(search_titles("lamp", min=1000, max=2000, sort=sort)) == {"Lamp 1000", "Lamp 2000"}


@pytest.mark.parametrize("sort", ["best_match", "lowest_price"])
def test_product_with_nothing_in_stock_is_last_and_has_no_price(add_product, search, sort):
    add_product("Lamp", in_stock=False)
    add_product("Tall Lamp", 5_000_000)

    items = search("lamp", sort=sort)["items"]

    assert [item["lowest_price_cents"] for item in items] == [5_000_000, None]


def test_price_filter_excludes_products_without_a_price(add_product, search_titles):
    add_product("Lamp", in_stock=False)

    assert search_titles("lamp", min=0) == []


def test_result_describes_the_offer_with_the_lowest_total(session, search):
    product = create_product(session, "Desk Lamp")
    create_offer(session, product, price_cents=9000, shipping_cents=1500)
    create_offer(session, product, price_cents=9900, condition=Condition.OPEN_BOX, local=True)

    (item,) = search("lamp")["items"]

    assert (item["lowest_price_cents"], item["offer_count"]) == (9900, 2)
    assert (item["lowest_condition"], item["lowest_local"]) == ("open_box", True)


def test_price_change_reorders_the_price_sort(session, add_product, search_titles):
    add_product("Desk Lamp", 2000)
    floor_lamp = session.get_one(Product, add_product("Floor Lamp", 5000))

    create_offer(session, floor_lamp, price_cents=1999)

    assert search_titles("lamp", sort="lowest_price") == ["Floor Lamp", "Desk Lamp"]


@pytest.mark.parametrize(
    "parameters",
    [{"q": "a\0b"}, {"q": "a" * 301}, {"min": 2, "max": 1}, {"max": 10**20}, {"cursor": "e30="}],
)
def test_invalid_request_is_rejected(client, parameters):
    assert client.get("/products/search", params=parameters).status_code == 422


@pytest.mark.usefixtures("laptop_and_sleeve")
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=60)
    | st.lists(st.sampled_from([*"'\"\\:*&|!()#%_-. 1ßﷺ", "laptop", "for "])).map("".join)
)
def test_any_text_is_a_valid_query(client, query):
    assert client.get("/products/search", params={"q": query}).status_code == 200


def test_price_sort_extends_a_last_word_that_finds_nothing_whole(add_product, search_titles):
    add_product("Sony PlayStation")
    add_product("Baby Play Mat")

    assert search_titles("sony play", sort="lowest_price") == ["Sony PlayStation"]


def test_later_page_by_price_extends_the_last_word_as_the_first_did(add_product, search):
    add_product("Sony PlayStation", 30_000)
    expected_id = add_product("Sony Player", 40_000)
    add_product("Baby Play Mat")
    cursor = search("sony play", sort="lowest_price", limit=1)["next_cursor"]

    page = search("sony play", sort="lowest_price", cursor=cursor)

    assert [item["id"] for item in page["items"]] == [str(expected_id)]
