import pytest

from lowtag.catalog.codes import format_upc, normalize_gtin, normalize_part_number


@pytest.mark.parametrize(
    "code",
    ["012345678905", "0012345678905", "00012345678905", "12345678905", " 0 12345-67890 5 "],
)
def test_forms_of_one_code_give_one_gtin(code):
    assert normalize_gtin(code) == "00012345678905"


def test_upc_e_expands_to_its_upc_a():
    assert normalize_gtin("04252614") == normalize_gtin("042100005264")


@pytest.mark.parametrize("code", ["012345678906", "8.85E+11", "", "17", "000000000000", "1" * 15])
def test_invalid_code_has_no_gtin(code):
    assert normalize_gtin(code) is None


@pytest.mark.parametrize("code", ["012345678905", "4006381333931", "10012345678902"])
def test_gtin_is_formatted_as_printed(code):
    assert format_upc(normalize_gtin(code)) == code


def test_part_number_ignores_case_dashes_and_spaces():
    assert normalize_part_number("AB-12 34") == "ab1234"
