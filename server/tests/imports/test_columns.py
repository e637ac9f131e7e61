import pytest

from stoopside.imports.errors import AddressFileError
from stoopside.imports.schemas import ColumnMapping
from tests.support.planning import build_csv, parse_file, read_buildings

# The header, a row at 50.1 N 8.2 E, and the street and house number that it holds.
REGISTERS = {
    "openaddresses": (
        "LON,LAT,NUMBER,STREET,UNIT,CITY",
        "8.2,50.1,12,MAIN ST,4,Salem",
        "Main St",
        "12",
    ),
    "us-nad": (
        "Add_Number,AddNum_Suf,St_PreDir,St_Name,St_PosTyp,Unit,Longitude,Latitude",
        "12,A,North,Main,Street,3,8.2,50.1",
        "North Main Street",
        "12A",
    ),
    "us-city": ("number,street_name,suffix,y,x", "12,Main,St,50.1,8.2", "Main St", "12"),
    "uk-addressbase": (
        "UPRN,PAO_START_NUMBER,PAO_START_SUFFIX,STREET_DESCRIPTION,X_COORDINATE,LATITUDE,LONGITUDE",
        "1000233,14,B,HIGH STREET,529090,50.1,8.2",
        "High Street",
        "14B",
    ),
    "french-bal": (
        "voie_nom;numero;suffixe;position;x;y;long;lat",
        "Rue Haute;3;bis;entrée;906010.9;6917321.2;8.2;50.1",
        "Rue Haute",
        "3 bis",
    ),
    "french-bal-1.5": ("toponyme;numero;long;lat", "Rue Haute;3;8.2;50.1", "Rue Haute", "3"),
    "us-parcels": ("StreetNum,StreetName,StreetSufx,y,x", "12,OAK,CT,50.1,8.2", "Oak Ct", "12"),
    "dutch-bag": (
        "openbareruimte;huisnummer;huisletter;huisnummertoevoeging;x;y;lon;lat",
        "Kerkstraat;7;A;2;121000;487000;8.2;50.1",
        "Kerkstraat",
        "7A-2",
    ),
    "belgian-best": (
        "EPSG:31370_x,EPSG:31370_y,EPSG:4326_lat,EPSG:4326_lon,house_number,streetname_nl",
        "149000,170000,50.1,8.2,7,Kerkstraat",
        "Kerkstraat",
        "7",
    ),
    "german": (
        "Straße;Hausnummer;Zusatz;Breitengrad;Längengrad",
        "Hauptstraße;5;a;50,1;8,2",
        "Hauptstraße",
        "5A",
    ),
    "spanish": (
        "VIA_CLASE;VIA_PAR;VIA_NOMBRE;NUMERO;CALIFICADOR;LATITUD;LONGITUD",
        "CALLE;DE;ALCALÁ;0021;B;50°6'0.0'' N;8°12'0.0'' E",
        "Calle De Alcalá",
        "21B",
    ),
    "danish-dawa": (
        "vejnavn,husnr,dør,etrs89koordinat_øst,wgs84koordinat_bredde,wgs84koordinat_længde",
        "Nørregade,9B,tv,724000,50.1,8.2",
        "Nørregade",
        "9B",
    ),
    "norwegian": ("adressenavn;nummer;bokstav;Nord;Øst", "Storgata;4;C;50.1;8.2", "Storgata", "4C"),
    "finnish": (
        "katunimi,osoitenumero,latitude_wgs84,longitude_wgs84",
        "Rantatie,6,50.1,8.2",
        "Rantatie",
        "6",
    ),
    "row-index": ("No,Address,Lat,Lng", "1,12 Main St,50.1,8.2", "Main St", "12"),
    "position-pair": ("Address,Coordinates", '12 Main St,"(50.1, 8.2)"', "Main St", "12"),
    "wkt": ("Address,the_geom", "12 Main St,POINT (8.2 50.1)", "Main St", "12"),
}


@pytest.mark.parametrize(("header", "row", "street", "number"), REGISTERS.values(), ids=REGISTERS)
def test_register_headers_are_recognized(header, row, street, number):
    assert read_buildings(build_csv(row, header=header)) == [(street, number, 50.1, 8.2, 1)]


@pytest.mark.parametrize(
    ("address", "street", "number"),
    [
        ("1400 5 AVENUE", "5 Avenue", "1400"),
        ("27 1/2 PARK AVENUE", "Park Avenue", "27 1/2"),
        ("37-12 WEST 120TH STREET", "West 120th Street", "37-12"),
        ("12 E Main St", "E Main St", "12"),
        ("12 Main St Apt 4B, New York, NY 10026", "Main St", "12"),
        ("Flat 2, 14 High Street", "High Street", "14"),
        ("3 bis, Rue Ste Anne", "Rue Ste Anne", "3 bis"),
        ("Straße des 17. Juni 135 a", "Straße des 17. Juni", "135A"),
        ("Calle Mayor, 12, 28013 Madrid", "Calle Mayor", "12"),
    ],
)
def test_address_in_one_column_is_split(address, street, number):
    [building] = read_buildings(build_csv(f'"{address}",50.1,8.2', header="address,lat,lon"))

    assert building[:2] == (street, number)


def test_numbered_street_is_not_read_as_a_house_number():
    rows = ["1 Main St,50.1,8.2", "2 Main St,50.1,8.2", "5 Avenue,50.1,8.2"]

    [skipped_row] = parse_file(build_csv(*rows, header="address,lat,lon")).report.skipped_rows

    assert (skipped_row.row_number, skipped_row.reason) == (4, "no_house_number")


def test_residential_units_are_preferred_to_total_units():
    content = build_csv("1 Main St,9,7,50.1,8.2", header="address,unitstotal,unitsres,lat,lon")

    assert parse_file(content).report.door_count == 7


def test_unknown_headers_are_offered_with_examples():
    with pytest.raises(AddressFileError, match="Choose the columns for street") as caught:
        parse_file(build_csv("Main St,12,50.1,8.2", header="utca,hsz,szel,hossz"))

    assert dict(caught.value.choice.columns[0]) == {"name": "utca", "examples": ["Main St"]}


def test_file_without_header_keeps_its_first_row():
    mapping = ColumnMapping(
        street="Column 1", house_number="Column 2", latitude="Column 3", longitude="Column 4"
    )

    buildings = read_buildings(b"Main St;12;50,1;8,2", mapping=mapping)

    assert buildings == [("Main St", "12", 50.1, 8.2, 1)]


def test_mapping_to_a_missing_column_is_refused():
    with pytest.raises(AddressFileError, match="no column named “flats”"):
        parse_file(build_csv("Main St,1,50.1,8.2,4"), mapping=ColumnMapping(doors="flats"))
