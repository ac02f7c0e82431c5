"""Builders of in-memory files, and reads of what they import."""

import io
import zipfile
from xml.sax.saxutils import escape

from sqlalchemy import select

from lowtag.catalog.models import Offer, PricePoint, Product
from lowtag.imports.columns import OFFER_SCHEMA
from lowtag.imports.files import read_records
from tests.catalog.assertions import count_rows

HEADER = "id,title,price\n"
SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006/relationships"


def open_content(content):
    return io.BytesIO(content.encode() if isinstance(content, str) else content)


def list_records(content):
    return list(read_records(open_content(content), OFFER_SCHEMA))


def list_values(content):
    return [record.values for record in list_records(content)]


def build_catalog(row_count):
    return HEADER + "".join(f"A{index},Kettle {index},20\n" for index in range(row_count))


def get_row_counts(session):
    return [count_rows(session, model) for model in (Product, Offer, PricePoint)]


def list_column(session, column):
    return session.scalars(select(column).order_by(column)).all()


def build_rss(*items):
    body = "\n".join(f"<item>{item}</item>" for item in items)
    return (
        '<?xml version="1.0"?>\n<rss xmlns:g="http://base.google.com/ns/1.0" version="2.0">\n'
        f"<channel><title>Feed</title><link>https://feed.example</link>\n{body}\n</channel></rss>"
    )


def build_workbook(*sheets):
    """Return an XLSX file. Each sheet is a list of rows of strings, numbers and `#` errors."""
    numbers = range(1, len(sheets) + 1)
    entries = "".join(f'<sheet name="S{n}" sheetId="{n}" r:id="r{n}"/>' for n in numbers)
    relationships = "".join(
        f'<Relationship Id="r{n}" Type="{RELATIONSHIP_NAMESPACE}/worksheet" '
        f'Target="worksheets/sheet{n}.xml"/>'
        for n in numbers
    )
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(
            "_rels/.rels",
            f'<Relationships xmlns="{PACKAGE_NAMESPACE}"><Relationship Id="r" '
            f'Type="{RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>'
            "</Relationships>",
        )
        archive.writestr(
            "xl/workbook.xml",
            f'<workbook xmlns="{SPREADSHEET_NAMESPACE}" xmlns:r="{RELATIONSHIP_NAMESPACE}">'
            f"<sheets>{entries}</sheets></workbook>",
        )
        archive.writestr(
            "xl/_rels/workbook.xml.rels",
            f'<Relationships xmlns="{PACKAGE_NAMESPACE}">{relationships}</Relationships>',
        )
        for number, rows in zip(numbers, sheets, strict=True):
            archive.writestr(f"xl/worksheets/sheet{number}.xml", build_sheet(rows))
    return output.getvalue()


def build_sheet(rows):
    body = "".join(
        f'<row r="{number}">{"".join(map(build_cell, row))}</row>'
        for number, row in enumerate(rows, 1)
    )
    return f'<worksheet xmlns="{SPREADSHEET_NAMESPACE}"><sheetData>{body}</sheetData></worksheet>'


def build_cell(value):
    if not isinstance(value, str):
        return f"<c><v>{value!r}</v></c>"
    if value.startswith("#"):
        return f'<c t="e"><v>{value}</v></c>'
    return f'<c t="inlineStr"><is><t>{escape(value)}</t></is></c>'
