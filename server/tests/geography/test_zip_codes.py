import pytest

from lowtag.core.errors import InvalidInputError
from lowtag.geography.zip_codes import locate_zip


@pytest.mark.parametrize("text", ["10001", " 10001 ", "10001-1234", "100011234"])
def test_a_zip_is_located_as_people_type_it(text):
    location = locate_zip(text)

    assert (location.zip, round(location.lat), round(location.lng)) == ("10001", 41, -74)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1000", "invalid_zip"),
        ("K1A 0B1", "invalid_zip"),
        ("00000", "unknown_zip"),
        ("09001", "zip_without_coordinates"),
    ],
)
def test_an_unusable_zip_is_rejected_with_its_cause(text, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        locate_zip(text)

    assert raised.value.code == expected_code
