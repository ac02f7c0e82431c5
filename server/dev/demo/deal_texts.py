"""Curator notes, coupon words and source sites for the generated deals."""

from lowtag.catalog.models import Category

COUPON_WORDS = ("SAVE", "EXTRA", "FLASH", "WEEKEND", "HELLO", "BONUS", "INSIDER")
SOURCE_SITES = (None, None, None, "dealwire.example", "thriftbyte.example")

NOTES = {
    Category.LAPTOPS: (
        "A comfortable keyboard and a bright screen for the money. Includes a one-year warranty.",
        "Memory can't be upgraded later, so check that this configuration is enough for you.",
        "It charges over USB-C, and the charger is in the box.",
    ),
    Category.TABLETS: (
        "A good pick for reading, streaming and travel. A case is sold separately.",
        "The maker promises four more years of software updates for this model.",
    ),
    Category.TVS: (
        "Measure first: the stand is wide. It also fits a standard VESA wall mount.",
        "The picture is best in Movie mode. Plan on a soundbar, since the speakers are thin.",
        "All the major streaming apps are built in, and the remote has voice search.",
    ),
    Category.SMARTPHONES: (
        "No trade-in or new line needed for this price. The box has a cable but no charger.",
        "Works on all three major US networks and takes an eSIM.",
    ),
    Category.APPAREL: (
        "Most sizes were in stock when we checked. Other colors cost a little more.",
        "The price drops in the cart. Returns are free for 30 days.",
    ),
    Category.SHOES: (
        "They run about half a size small. Exchanges are free.",
        "Last season's color, same shoe. Popular sizes tend to sell out first.",
    ),
    Category.HOME: (
        "Well built and easy to keep clean. The maker's two-year warranty applies.",
        "Only this color is discounted. Limit two per customer.",
    ),
    Category.OTHER: (
        "One of our top picks in its class, and it rarely goes on sale outside the holidays.",
        "Sold with the full manufacturer's warranty. Limit two per customer.",
        "Setup takes a few minutes, and everything you need is in the box.",
    ),
}
