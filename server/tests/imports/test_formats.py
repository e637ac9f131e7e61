import io
import json
from contextlib import suppress
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings, strategies

from stoopside.body_limit import MEGABYTE
from stoopside.imports.errors import AddressFileError
from tests.support.planning import HEADER, build_csv, build_workbook, parse_file, read_buildings

BUILDINGS = [("Allée des Cités", "1", 49.32, 5.83, 4), ("Rue de l’Église", "2", 49.33, 5.84, 12)]
CLEAN_TEXT = "\n".join([HEADER, *(",".join(map(str, building)) for building in BUILDINGS)])
SAVED_FORMS = {
    "utf-8-bom": CLEAN_TEXT.encode("utf-8-sig"),
    "windows-1252": CLEAN_TEXT.encode("cp1252"),
    "utf-16-tabs": CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
    "decimal-commas": CLEAN_TEXT.replace(",", ";").replace(".", ",").encode(),
    "carriage-returns": CLEAN_TEXT.replace("\n", "\r").encode(),
    "upper-case-header": CLEAN_TEXT.replace(HEADER, HEADER.upper()).encode(),
    "title": f"Addresses, ward 4\n\n{CLEAN_TEXT}".encode(),
    "empty-rows": CLEAN_TEXT.replace("\n", "\n\n,,,,\n").encode(),
    "padded-cells": CLEAN_TEXT.replace(",", " , ").encode(),
    "xlsx": build_workbook(Notes=[["Read me"]], Ward=[["Ward 4"], HEADER.split(","), *BUILDINGS]),
}
POINT = {"type": "Point", "coordinates": [30.2, 59.9]}
FOOTPRINT = {
    "type": "Polygon",
    "coordinates": [[[30.1, 59.8], [30.3, 59.8], [30.3, 60], [30.1, 60], [30.1, 59.8]]],
}


def build_feature(geometry):
    properties = {"addr:street": "Тучков переулок", "addr:housenumber": 5, "building:flats": "8"}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_the_clean_result(content):
    assert read_buildings(content) == BUILDINGS


@pytest.mark.parametrize("geometry", [POINT, FOOTPRINT])
def test_geojson_feature_is_placed_at_its_center(geometry):
    content = json.dumps({"type": "FeatureCollection", "features": [build_feature(geometry)]})

    assert read_buildings(content.encode()) == [("Тучков переулок", "5", 59.9, 30.2, 8)]


def test_line_delimited_geojson_numbers_its_features():
    content = "\n".join(json.dumps(build_feature(geometry)) for geometry in [POINT, None, POINT])

    [skipped_row] = parse_file(content.encode()).report.skipped_rows

    assert (skipped_row.row_number, skipped_row.reason) == (2, "no_coordinates")


def test_utf_8_with_many_symbols_is_not_read_as_a_code_page():
    rows = [f"MAIN STREET,{number},40.8,\N{MINUS SIGN}73.95,4" for number in range(30)]

    assert parse_file(build_csv(*rows)).report.building_count == 30


@pytest.mark.parametrize(
    ("encoding", "street_names"),
    [
        ("cp1250", ["Świętokrzyska", "Księdza Skorupki", "Żelazna"]),
        ("cp1251", ["Невский проспект", "Гороховая улица"]),
        ("cp1252", ["Main Street", "Peña Boulevard", "St. Mark’s Place"]),
        ("cp850", ["Müllerstraße", "Schönhauser Allee", "Gärtnerweg"]),
        ("mac-roman", ["Allée des Chênes", "Rue du Château", "Avenue Général Leclerc"]),
    ],
)
def test_code_page_gives_the_clean_result(encoding, street_names):
    content = build_csv(
        *(f"{name},{n},40.8,-73.95,4" for name in street_names for n in range(1, 6))
    )

    assert read_buildings(content.decode().encode(encoding)) == read_buildings(content)


@pytest.mark.parametrize("delimiter", ["\t", ";", ","])
def test_cell_that_starts_with_a_quoted_word_is_text(delimiter):
    content = build_csv('"Old" Mill Road,1,40.8,-73.95,4', "Main St,2,40.8,-73.95,4")

    buildings = read_buildings(content.replace(b",", delimiter.encode()))

    assert [street_name for street_name, *_ in buildings] == ['"Old" Mill Road', "Main St"]


def test_quoted_cell_may_be_followed_by_a_space():
    assert read_buildings(build_csv('"Main St" ,"1",40.8,-73.95,4')) == [
        ("Main St", "1", 40.8, -73.95, 4)
    ]


def test_guessed_encoding_is_reported_with_a_name_to_check():
    assert parse_file(CLEAN_TEXT.encode("cp1252")).report.guessed_spelling == "Allée des Cités"


def test_unread_sheets_are_reported():
    rows = [HEADER.split(","), *BUILDINGS]

    assert parse_file(build_workbook(North=rows, South=rows)).report.unread_sheet_names == ["South"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "no addresses"),
        (build_csv(), "no addresses"),
        (build_csv('"Main St,1,40.8,-73.9,4', "Main St,2,40.8,-73.9,4"), "Row 2 has a quotation"),
        (b'{"features": [\n{"geometry"', "cut off at line 2"),
        (b'{"elements": []}', "isn't GeoJSON"),
        (b"PK\x03\x04 truncated", "isn't a readable XLSX"),
        (b"%PDF-1.7\n\x00\x01\x02", "can't be read"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(content, message):
    with pytest.raises(AddressFileError, match=message):
        parse_file(content)


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(AddressFileError, match="more than 500,000 rows"):
        parse_file(build_csv(*["A,1,1,1,1"] * 500_001))


def test_file_over_the_building_limit_is_refused():
    with pytest.raises(AddressFileError, match="more than 25,000 buildings"):
        parse_file(build_csv(*(f"Main St,{number},40.8,-73.9,1" for number in range(25_001))))


def test_rows_after_the_building_limit_are_not_parsed():
    rows = [f"Main St,{number},40.8,-73.9,1" for number in range(40_000)]

    with pytest.raises(AddressFileError, match="more than 25,000 buildings"):
        parse_file(build_csv(*rows, '"an unclosed quotation'))


def test_workbook_over_the_unpacked_limit_is_refused():
    content = io.BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(251 * MEGABYTE))

    with pytest.raises(AddressFileError, match="more than 250 MB"):
        parse_file(content.getvalue())


CELLS = strategies.text(max_size=8) | strategies.floats(-200, 200).map(str) | strategies.just("4")


@settings(deadline=None, database=None, derandomize=True)
@given(strategies.lists(strategies.lists(CELLS, min_size=4, max_size=6).map(",".join), max_size=8))
def test_arbitrary_rows_are_refused_or_accounted_for(lines):
    with suppress(AddressFileError):
        report = parse_file(build_csv(*lines)).report

        assert report.row_count == (
            report.building_count + report.merged_row_count + len(report.skipped_rows)
        )
