import csv
import gzip
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtag.imports import tables, workbook_limits
from lowtag.imports.errors import UnreadableFileError
from tests.imports import support
from tests.imports.support import build_workbook, list_records, list_values

CLEAN_CSV = "id,title,price\nA1,Café Crème Maker,19.99\nA2,Kettle,5\n"
EXPECTED_VALUES = [
    {"id": "A1", "title": "Café Crème Maker", "price": "19.99"},
    {"id": "A2", "title": "Kettle", "price": "5"},
]
EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "gzip": gzip.compress(CLEAN_CSV.encode()),
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "UTF-16 with tabs": CLEAN_CSV.replace(",", "\t").encode("utf-16"),
    "Windows-1252": CLEAN_CSV.encode("cp1252"),
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "pipes": CLEAN_CSV.replace(",", "|"),
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "title above the header": f'sep=,\n"Price list, March",,\n\n{CLEAN_CSV}',
    "empty rows": CLEAN_CSV.replace("\n", "\n,,\n  \n"),
    "trailing delimiter": CLEAN_CSV.replace("\n", ",\n"),
    "header synonyms": CLEAN_CSV.replace("id,title,price", "SKU, Product Name ,PRICE (USD)"),
    "workbook": build_workbook(
        [["Notes"]],
        [["id", "title", "price"], ["A1", "Café Crème Maker", 19.99], [], ["A2", "Kettle", 5]],
    ),
}


@pytest.mark.parametrize("form", EQUIVALENT_FILES)
def test_file_form_gives_the_clean_values(form):
    assert list_values(EQUIVALENT_FILES[form]) == EXPECTED_VALUES


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_only_accent_in_the_last_row_of_a_large_file_is_intact(encoding):
    content = "id,title,price\n" + f"A,{'Kettle ' * 30},5\n" * 10_000 + "B,Café Maker,5\n"

    assert list_values(content.encode(encoding))[-1]["title"] == "Café Maker"


@given(
    st.lists(
        st.text('ab ,;|\t"\n', min_size=1).map(lambda text: f"x{text}x"), min_size=1, max_size=5
    ),
    st.sampled_from(tables.DELIMITERS),
)
def test_written_titles_round_trip(titles, delimiter):
    output = io.StringIO()
    rows = [["title", "price"], *([title, "5"] for title in titles)]
    csv.writer(output, delimiter=delimiter).writerows(rows)

    assert [values["title"] for values in list_values(output.getvalue())] == titles


@given(st.sampled_from([b"", b"\x1f\x8b", b"PK\x03\x04", b"<", b"id,price\n"]), st.binary())
def test_arbitrary_bytes_give_records_or_a_cause(prefix, suffix):
    try:
        records = list_records(prefix + suffix)
    except UnreadableFileError:
        return
    assert all(record.line >= 1 for record in records)


def test_line_numbers_count_title_rows_and_quoted_line_breaks():
    records = list_records('Prices\nid,title,price\nA,"Two\nlines",5\n\nB,Kettle,5\n')

    assert [record.line for record in records] == [3, 6]


def test_empty_preferred_column_falls_back_to_its_synonym():
    values = list_values("ean,upc,price\n1,2,5\n1,,5\n")

    assert [row["gtin"] for row in values] == ["2", "1"]


def test_unquoted_delimiter_is_a_fault_instead_of_a_shifted_price():
    [record] = list_records("title,price,link\nLumio TV, 55,499.00,\n")

    assert record.fault == "the header has 3 cells and the row has 4"


def test_unclosed_quote_names_the_lines_that_it_spans():
    [record] = list_records('id,title,price\nA,"Kettle,5\nB,Toaster,6\n')

    assert record.fault.endswith("a quote extends it to line 3")


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("", "the file is empty"),
        ("id,price\n", "no data rows"),
        ("A1,Kettle,5\n", "no header"),
        ("id,title,cost\nA1,Kettle,5\n", "line 1 needs a column for price or sale_price"),
        ("id,Price (EUR)\nA1,5\n", "needs a column for price"),
        ("id,price,Price\nA1,5,6\n", "repeats the price column"),
        (gzip.compress(CLEAN_CSV.encode(), mtime=0)[:-12], "corrupt or truncated"),
        (b"\xd0\xcf\x11\xe0", "save it as XLSX or CSV"),
        (b"PK\x03\x04", "not a readable XLSX workbook"),
        ("id,price\n" + "x" * tables.MAX_LINE_LENGTH, "line 2 exceeds"),
    ],
    ids=lambda value: repr(value[:30]),
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_cause):
    with pytest.raises(UnreadableFileError, match=expected_cause):
        list_records(content)


def test_workbook_numbers_keep_their_displayed_digits():
    workbook = build_workbook([["gtin", "price"], [885909950805, 0.1 + 0.2]])

    assert list_values(workbook) == [{"gtin": "885909950805", "price": "0.3"}]


def test_workbook_error_cell_is_not_read_as_empty():
    workbook = build_workbook([["id", "price"], ["A", "#REF!"]])

    assert list_values(workbook) == [{"id": "A", "price": "#REF!"}]


def test_workbook_line_is_the_row_number():
    [record] = list_records(build_workbook([[], [], ["id", "price"], ["A", 5]]))

    assert record.line == 4


def test_oversized_workbook_is_refused(monkeypatch):
    monkeypatch.setattr(workbook_limits, "MAX_WORKBOOK_BYTES", 100)

    with pytest.raises(UnreadableFileError, match="save it as CSV"):
        list_records(EQUIVALENT_FILES["workbook"])


def test_workbook_with_a_distant_cell_is_refused(monkeypatch):
    monkeypatch.setattr(support, "build_cell", lambda _: '<c r="Z1048576"><v>1</v></c>')

    with pytest.raises(UnreadableFileError, match="extends to cell Z1048576"):
        list_records(build_workbook([[1]]))


def test_distant_cell_that_is_only_formatted_is_ignored(monkeypatch):
    build_cell = support.build_cell
    empty_cell = '<c r="Z1048576" s="0"/>'
    monkeypatch.setattr(support, "build_cell", lambda v: build_cell(v) if v else empty_cell)

    assert len(list_records(build_workbook([["id", "price"], ["A", 5, None]]))) == 1
