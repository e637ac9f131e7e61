import pytest

from stoopside.imports.parsing import ParseRequest, parse_address_file


def parse_buildings(*lines):
    return parse_address_file(ParseRequest("\n".join(lines).encode())).buildings


def test_flat_column_is_not_the_latitude():
    [building] = parse_buildings("Flat,Number,Street,X,Y", "1,10,High Road,-0.12,51.5")

    assert building.lat == 51.5


@pytest.mark.parametrize(
    ("header", "values", "expected_names"),
    [("Direction", ["E", "W"], ["E Oak", "W Oak"]), ("Type", ["St", "Ave"], ["Oak St", "Oak Ave"])],
)
def test_street_part_keeps_streets_apart(header, values, expected_names):
    rows = [f"10,{value},Oak,40.8,-73.95" for value in values]

    buildings = parse_buildings(f"Number,{header},Street,Lat,Lon", *rows)

    assert [building.street_name for building in buildings] == expected_names


def test_building_type_is_not_part_of_the_street():
    [building] = parse_buildings("Number,Type,Street,Lat,Lon", "10,Condo,Oak St,40.8,-73.95")

    assert building.street_name == "Oak St"


@pytest.mark.parametrize("header", ["No. of doors", "# of units", "Apartment count", "Total flats"])
def test_plain_english_door_header_is_recognized(header):
    [building] = parse_buildings(f"Number,Street,Lat,Lon,{header}", "10,Oak St,40.8,-73.95,7")

    assert building.door_count == 7


def test_position_is_read_from_a_geojson_cell():
    cell = '"{""type"": ""MultiPoint"", ""coordinates"": [[-79.4, 43.7]]}"'

    [building] = parse_buildings("Number,Street,geometry", f"10,Oak St,{cell}")

    assert (building.lat, building.lng) == (43.7, -79.4)
