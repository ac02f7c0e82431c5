"""Reads the demo's products from products.csv."""

import csv
import enum
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from dev.demo.images import build_product_image_path
from lowtag.catalog.codes import GTIN_LENGTH
from lowtag.catalog.models import Category

PRODUCTS_PATH = Path(__file__).with_name("products.csv")


class Availability(enum.StrEnum):
    REGULAR = "regular"
    ALL_STORES = "all_stores"
    TWO_OFFERS = "two_offers"
    MARKETPLACE_ONLY = "marketplace_only"
    SOLD_OUT = "sold_out"
    NEW_RELEASE = "new_release"


class DemoProduct(BaseModel, frozen=True):
    category: Category
    brand: str
    name: str
    part_number: str
    upc: str
    list_price: Decimal
    shape: str
    colorway: str
    variant: int
    availability: Availability

    @property
    def title(self) -> str:
        return f"{self.brand} {self.name}"

    @property
    def gtin(self) -> str:
        return self.upc.zfill(GTIN_LENGTH)

    @property
    def list_price_cents(self) -> int:
        return int(self.list_price * 100)

    @property
    def image_path(self) -> str:
        return build_product_image_path(self.shape, self.colorway, self.variant)


def read_products() -> list[DemoProduct]:
    with PRODUCTS_PATH.open(encoding="utf-8", newline="") as file:
        return [DemoProduct.model_validate(row) for row in csv.DictReader(file)]
