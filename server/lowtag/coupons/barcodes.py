import re

from barcode.charsets import code128  # type: ignore[import-untyped] # It has no stubs.

from lowtag.coupons.schemas import Barcode

QUIET_ZONE = "0" * 10
CHECKSUM_MODULUS = 103
TERMINATION_BAR = "11"


def build_barcode(code: str) -> Barcode:
    """Encode `code` in Code 128, set B. python-barcode's own encoder drops a leading `99`."""
    values = [code128.START_CODES["B"], *(code128.B[character] for character in code)]
    checksum = sum(max(index, 1) * value for index, value in enumerate(values)) % CHECKSUM_MODULUS
    symbols = "".join(code128.CODES[value] for value in [*values, checksum])
    modules = QUIET_ZONE + symbols + code128.STOP + TERMINATION_BAR + QUIET_ZONE
    bars = (f"M{bar.start()} 0H{bar.end()}V1H{bar.start()}Z" for bar in re.finditer("1+", modules))
    return Barcode(width=len(modules), path="".join(bars))
