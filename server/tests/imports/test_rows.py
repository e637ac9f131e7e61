import pytest

from stoopside.campaigns.area import AreaPolygon
from stoopside.imports.errors import AddressFileError
from tests.support.campaigns import HARLEM_AREA
from tests.support.planning import build_csv, parse_file, read_buildings

VALID_ROWS = ["Main St,1,40.8,-73.95,4", "Main St,3,40.8,-73.95,4"]


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        (",2,40.8,-73.95,4", "no_street"),
        ("Main St,NULL,40.8,-73.95,4", "no_house_number"),
        ("Main St,3-Jan,40.8,-73.95,4", "date_as_house_number"),
        ("#REF!,2,40.8,-73.95,4", "invalid_address"),
        ("Main St,2,,,4", "no_coordinates"),
        ("Main St,2,0,0,4", "no_coordinates"),
        ("Main St,2,407.981.191,-73.95,4", "invalid_coordinates"),
        ("Main St,2,230000,997000,4", "projected_coordinates"),
        ("Main St,2,-73.95,40.8,4", "swapped_coordinates"),
        ("Main St,2,40.8,73.95,4", "distant_coordinates"),
        ("Main St,2,40.8,-73.95,0", "zero_doors"),
        ("Main St,2,40.8,-73.95,2.5", "invalid_doors"),
        ("Main St,2,40.8,-73.95,-3", "invalid_doors"),
        ("Main St,2,40,8,-73,95,4", "extra_cells"),
    ],
)
def test_unusable_row_is_reported_with_number_and_reason(row, reason):
    [skipped_row] = parse_file(build_csv(*VALID_ROWS, "", row)).report.skipped_rows

    assert (skipped_row.row_number, skipped_row.reason) == (5, reason)


@pytest.mark.parametrize("longitude", ["–73.95", "(73.95)", "73.95-", "73.95° W", "W 73°57'"])
def test_western_longitude_is_negative(longitude):
    [building] = parse_file(build_csv(f"Main St,1,40.8,{longitude},4")).buildings

    assert building.lng == -73.95


def test_spellings_of_one_address_are_one_building():
    content = build_csv("West 120th Street,12 a,40.8,-73.95,4", "WEST  120 STREET,12A,40.8,-73.95,")

    assert read_buildings(content) == [("West 120th Street", "12A", 40.8, -73.95, 5)]


def test_rows_without_a_door_value_are_counted_as_assumed():
    report = parse_file(build_csv(*VALID_ROWS, "Main St,5,40.8,-73.95,")).report

    assert report.assumed_door_count == 1


def test_same_address_in_another_town_is_reported():
    report = parse_file(build_csv(*VALID_ROWS, "Main St,1,40.95,-73.85,4")).report

    assert report.distant_merged_row_count == 1


@pytest.mark.parametrize(
    ("cells", "door_count"),
    [('40.8,-73.9,"1,200"', 1200), ('"40,8","-73,9",1.200', 1200), ("40.8,-73.9,12.000", 12)],
)
def test_door_value_follows_the_decimal_mark_of_the_coordinates(cells, door_count):
    assert parse_file(build_csv(f"Main St,1,{cells}")).report.door_count == door_count


@pytest.mark.parametrize("house_number", ['"2,003"', "2.003", "2 003"])
def test_thousands_separator_is_removed_from_a_house_number(house_number):
    [building] = parse_file(build_csv(f"Main St,{house_number},40.8,-73.95,4")).buildings

    assert building.house_number == "2003"


def test_projected_coordinates_are_named():
    with pytest.raises(AddressFileError, match="projected"):
        parse_file(build_csv("Rue Haute,1,906010.92,6917321.29", header="street,number,x,y"))


@pytest.mark.parametrize(
    ("position", "fields"),
    [
        ("-73.95,40.8", {"area": AreaPolygon(**HARLEM_AREA)}),
        ("-73.95,40.8", {}),
        ("-122.4,37.8", {}),
        ("5.83,49.32", {}),
        ("30.3,59.94", {}),
        ("31.24,30.04", {"known_positions": [(31.2, 30.0)]}),
    ],
)
def test_swapped_coordinates_are_named(position, fields):
    with pytest.raises(AddressFileError, match="swapped"):
        parse_file(build_csv(f"Main St,1,{position},4"), **fields)


def test_nearest_town_is_reported_when_both_axis_orders_are_plausible():
    report = parse_file(build_csv("Main St,1,30.0626,31.2497,4")).report

    assert report.unconfirmed_town_name == "Cairo"


@pytest.mark.parametrize(
    ("position", "fields"),
    [("49.32,5.83", {}), ("30.04,31.24", {"known_positions": [(31.2, 30.0)]})],
)
def test_no_town_is_reported_when_the_axis_order_is_certain(position, fields):
    report = parse_file(build_csv(f"Main St,1,{position},4"), **fields).report

    assert (report.building_count, report.unconfirmed_town_name) == (1, None)


def test_no_town_is_reported_when_both_axis_orders_are_impossible():
    assert parse_file(build_csv("Main St,1,120,130,4")).report.unconfirmed_town_name is None
