"""The fields of each kind of file, and the column names that feeds use for them."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

ColumnMapping = list[tuple[str, int]]
"""Pairs of field and column index. A field's preferred column comes last."""


class Record(NamedTuple):
    """One row or XML item. `values` holds its non-empty fields; `fault` rejects it."""

    line: int
    values: dict[str, str]
    fault: str | None = None


@dataclass(frozen=True)
class FileSchema:
    column_names: Mapping[str, str]
    """For each field, its space-separated column names in order of preference."""
    required_fields: Sequence[Sequence[str]]
    """A header has at least one field of each group."""

    def map_columns(self, header: Sequence[str]) -> ColumnMapping:
        keys = [normalize_column_name(name) for name in header]
        mapping = [
            (field, index)
            for field, names in self.column_names.items()
            for name in names.split()
            for index, key in enumerate(keys)
            if key == normalize_column_name(name)
        ]
        return mapping[::-1]

    def find_missing_fields(self, mapping: ColumnMapping) -> list[Sequence[str]]:
        fields = {field for field, _ in mapping}
        return [group for group in self.required_fields if fields.isdisjoint(group)]


@lru_cache(maxsize=4096)
def normalize_column_name(name: str) -> str:
    """Reduce `Sale Price (USD)`, `g:sale_price` and `SalePrice` to `saleprice`.

    Any other parenthesis stays, so that `Price (EUR)` is not read as a price in dollars.
    """
    return re.sub(r"^\s*g:|\((?:usd|us\$|\$|utc|\w+:[\w:]+)\)|[\W_]", "", name.lower())


def select_values(mapping: ColumnMapping, cells: Sequence[str]) -> dict[str, str]:
    """Return the value of each field, from its most preferred column that is not empty."""
    return {field: value for field, index in mapping if (value := cells[index].strip())}


OFFER_SCHEMA = FileSchema(
    column_names={
        "id": "id sku merchant_product_id product_id item_id offer_id sku_number merchant_sku "
        "catalog_item_id item_number variant_sku asin aw_product_id",
        "title": "title product_name product_title item_name item_title name product",
        "brand": "brand brand_name manufacturer manufacturer_name make",
        "part_number": "mpn part_number manufacturer_part_number mfr_part_number mfr_part "
        "mfg_part_number manufacturer_id part_no part model_number model_no model product_model",
        "gtin": "gtin upc ean gtin14 gtin13 gtin12 product_gtin upc_code upc_ean ean13 barcode "
        "variant_barcode isbn",
        "category": "category_path categories merchant_product_category_path merchant_category "
        "product_type category product_category category_name primary_category department",
        "google_category": "google_product_category",
        "price": "price search_price current_price regular_price retail_price store_price "
        "unit_price variant_price price_usd",
        "sale_price": "sale_price special_price discount_price discounted_price",
        "sale_period": "sale_price_effective_date",
        "sale_start": "sale_start sale_start_date sale_starts_at special_from_date",
        "sale_end": "sale_end sale_end_date sale_ends_at special_to_date",
        "currency": "currency currency_code price_currency",
        "shipping": "shipping shipping_cost shipping_price shipping_rate delivery_cost "
        "standard_shipping_cost",
        "availability": "availability stock_status stock_availability in_stock available stock",
        "quantity": "quantity stock_quantity qty inventory",
        "condition": "condition item_condition",
        "url": "link url product_url product_link merchant_deep_link buy_url deep_link "
        "aw_deep_link",
        "image_url": "image_link image_url merchant_image_url image product_image image_src "
        "large_image aw_image_url",
        "store_code": "store_code location_code",
        "merchant": "merchant merchant_name retailer advertiser_name program_name",
        "seen_at": "seen_at date_seen observed_at price_date",
    },
    required_fields=[
        ["id", "gtin", "part_number", "title"],
        ["price", "sale_price"],
    ],
)

LOCATION_SCHEMA = FileSchema(
    column_names={
        "store_code": "store_code location_code store_id store_number location_id code id",
        "name": "name store_name location_name business_name",
        "address": "address street_address address_line_1 address_1 street",
        "city": "city locality town",
        "state": "state administrative_area region state_code",
        "zip": "zip zip_code postal_code postcode",
        "lat": "lat latitude",
        "lng": "lng longitude lon long",
    },
    required_fields=[["store_code"], ["zip"]],
)
