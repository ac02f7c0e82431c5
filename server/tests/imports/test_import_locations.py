import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from lowtag.catalog.models import StoreLocation
from lowtag.imports.location_rows import parse_zip
from lowtag.imports.report import RowProblem

HEADER = "store_code,name,address,city,state,zip,lat,lng\n"
HARBOR_ROW = "12,Harbor,1 Pier Rd,Boston,MA,2110,42.357,-71.051\n"


def get_location(session):
    return session.scalars(select(StoreLocation).execution_options(populate_existing=True)).one()


@given(st.integers(501, 99_999), st.sampled_from(["", "-0042", " 0042", "0042"]), st.booleans())
def test_zip_is_restored_to_five_digits(number, suffix, has_leading_zeros):
    zip_code = f"{number:05}"

    assert parse_zip((zip_code if has_leading_zeros else str(number)) + suffix) == zip_code


def test_location_is_created(session, import_locations):
    import_locations(HEADER + HARBOR_ROW)

    location = get_location(session)
    assert (location.store_code, location.zip, location.lng) == ("12", "02110", -71.051)


def test_second_import_changes_nothing(import_locations):
    import_locations(HEADER + HARBOR_ROW)

    report = import_locations(HEADER + HARBOR_ROW)

    assert (report.created_count, report.updated_count, report.unchanged_count) == (0, 0, 1)


def test_changed_location_keeps_its_id(session, import_locations):
    import_locations(HEADER + HARBOR_ROW)
    original_id = get_location(session).id

    report = import_locations(HEADER + HARBOR_ROW.replace("1 Pier", "9 Pier"))

    location = get_location(session)
    assert (report.updated_count, location.id, location.address) == (1, original_id, "9 Pier Rd")


def test_location_without_coordinates_is_at_its_zip_center(session, import_locations):
    import_locations("Store ID,Postal Code\n7,10001\n")

    location = get_location(session)
    assert (location.lat, location.lng) == pytest.approx((40.75, -74.0), abs=0.02)


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (",10001,,", "store_code is empty"),
        ("7,SL4 1DG,,", "zip 'SL4 1DG' is not a ZIP"),
        ("7,09001,0,0", "09001 has no coordinates"),
        ("7,10001,40.7,", "both be present"),
        ("7,10001,-74.0,40.7", "outside the US"),
        ("7,10001,NaN,-74.0", "lat 'NaN' is not in decimal degrees"),
    ],
)
def test_invalid_location_is_rejected_with_its_cause(import_locations, row, expected_cause):
    report = import_locations(f"store_code,zip,lat,lng\n{row}\n")

    assert expected_cause in report.rejected_rows[0].cause


def test_repeated_store_code_is_rejected(import_locations):
    report = import_locations(HEADER + HARBOR_ROW * 2)

    assert report.rejected_rows == [RowProblem(3, "store_code '12' repeats line 2")]
