import pytest

from lowtag.imports.categories import classify_product


@pytest.mark.parametrize(
    ("title", "expected_category"),
    [
        ('Norvik - 14" Laptop - 16GB Memory - 512GB Solid State Drive', "laptops"),
        ("Norvik Chromebook 8GB RAM 128GB SSD Backlit Keyboard", "laptops"),
        ("Slate 11 Tablet with Case", "tablets"),
        ('Lumio 55" 4K Smart TV', "tvs"),
        ("Pica 5 with 64GB Memory Cell Phone (Unlocked)", "smartphones"),
        ("Men's Long Sleeve Shirt", "apparel"),
        ("Trail Running Shoes", "shoes"),
        ("Stainless Steel Air Fryer", "home"),
    ],
)
def test_title_is_classified_by_its_product(title, expected_category):
    assert classify_product(title) == expected_category


@pytest.mark.parametrize(
    "title",
    [
        "Laptop Sleeve",
        "Rugged Armor for 15-inch Laptops",
        "Laptop Battery",
        "8GB DDR4 Laptop Memory",
        "iPhone 15 - Leather Case",
        "Full-Motion TV Wall Mount",
        "Leather iPad Jacket",
        "iPad Feather for iPad 2",
        "Graphics Tablet",
        "",
    ],
)
def test_accessory_is_not_classified_as_its_device(title):
    assert classify_product(title) == "other"


@pytest.mark.parametrize(
    ("path", "expected_category"),
    [
        ("Computers & Tablets > Laptops > Chromebooks", "laptops"),
        ("Computers & Tablets > Laptop Accessories > Laptop Bags", "other"),
        ("Computers & Tablets > Monitors", "other"),
        ("Home / Electronics / Tablets", "tablets"),
        ("TV & Home Theater > TVs > 4K TVs", "tvs"),
        ("Cell Phones > Unlocked Phones", "smartphones"),
        ("Electronics > Communications > Telephony > Mobile Phones", "smartphones"),
        ("Apparel & Accessories > Clothing > Pants", "apparel"),
        ("Apparel & Accessories > Shoes", "shoes"),
        ("Appliances > Parts & Accessories", "home"),
        ("Housewares > Office Supplies", "other"),
        ("Home", "home"),
        ("328", "laptops"),
    ],
)
def test_path_is_classified(path, expected_category):
    assert classify_product("Model 7", path) == expected_category


def test_path_takes_precedence_over_title():
    assert classify_product("Puss in Boots", "Video Games > Adventure") == "other"


def test_title_decides_when_the_path_names_no_category():
    assert classify_product("Norvik 14 Laptop", "Electronics > Clearance") == "laptops"
