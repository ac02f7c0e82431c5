import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.sources.titles import TitleParts, split_title


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Slate 11 Tablet $1,349.99", ("Slate 11 Tablet", 134_999, "")),
        ("Kettle for $25 + free shipping", ("Kettle", 2500, "Free shipping")),
        ("Kettle $9.90 + Free S&H on $35+", ("Kettle", 990, "Free S&H on $35+")),
        ("Kettle $25 & More + $6 S&H", ("Kettle", 2500, "$6 S&H")),
        ("Kettle - $25 (Reg. $40)", ("Kettle", 2500, "(Reg. $40)")),
        ("Socks from $6.55 w/ Prime", ("Socks", 655, "Starting price. With Prime")),
        ("Slate Pro+ $199", ("Slate Pro+", 19_900, "")),
        ("$50 Diner Gift Card $40", ("$50 Diner Gift Card", 4000, "")),
        ("Soap + $3 Store Cash $4.95", ("Soap + $3 Store Cash", 495, "")),
        ("Console $299 with a gift card", ("Console", 29_900, "With a gift card")),
    ],
)
def test_title_is_split_at_its_price(title, expected):
    assert split_title(title) == TitleParts(*expected)


@pytest.mark.parametrize(
    "title", ["Socks 2 for $12", "Watch band drops to $12", "Tracker hits $12 low ($8 off)"]
)
def test_title_that_needs_its_price_stays_whole(title):
    assert split_title(title) == TitleParts(title, 1200)


@pytest.mark.parametrize(
    "title",
    [
        "Slate 11 Tablet $50 off",
        "Laptops up to 60% off",
        "Free shipping over $35",
        "Save $20 on headphones",
        "Spend $40, Get $10 Off",
        "Gifts under $25",
        "Phone plan $9.99/mo",
        "Tablet: 256GB $290, 128GB $200",
        "Cases $10-$20",
        "Tablet C$199",
        "Tablet $199 CAD",
        "Tablet $1.299",
        "Car $30k",
        "App $0",
        "Up to 50% off chargers, starting from $16",
    ],
)
def test_doubtful_amount_is_not_a_price(title):
    assert split_title(title) == TitleParts(title)


@given(st.lists(st.sampled_from(["$", "5", ".", ",", " ", "+", "from ", "for ", "TV", "(", ")"])))
def test_name_is_always_a_prefix_of_the_title(parts):
    title = "".join(parts)

    assert title.startswith(split_title(title).name)
