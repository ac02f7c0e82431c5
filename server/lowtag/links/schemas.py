import enum
from uuid import UUID

from pydantic import Field

from lowtag.catalog.schemas import ProductResponse
from lowtag.core.schemas import RequestSchema, ResponseSchema, SafeText

MAX_QR_CODE_LENGTH = 7089


class CodeFormat(enum.StrEnum):
    UPC_A = "upc-a"
    UPC_E = "upc-e"
    EAN_8 = "ean-8"
    EAN_13 = "ean-13"
    QR = "qr"


class ScanRequest(RequestSchema):
    value: SafeText = Field(max_length=MAX_QR_CODE_LENGTH)
    format: CodeFormat | None = Field(default=None, description="Null for a typed code.")


class ScanResponse(ResponseSchema):
    """`product` and `deal_id` are both null when the catalog has no match."""

    product: ProductResponse | None = None
    deal_id: UUID | None = Field(default=None, description="Set for a link to one of our deals.")
    upc: str | None = Field(default=None, description="The barcode number that the value holds.")
