"""The column headers of address registers, normalized, each list in order of preference."""

import re
import unicodedata


def normalize_header(header: str) -> str:
    """Keep only letters and digits, without case or accents: "Numéro_Voie" is "numerovoie"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", header).casefold()))


def _list_headers(text: str) -> list[str]:
    return [normalize_header(header) for header in text.split()]


# A street's full name, to which no other column is joined.
FULL_STREET = _list_headers("""
    addr:street full_street_name street_full_name street_full full_street linear_name_full
    street_description thoroughfare voie_nom nom_voie full_stree std_street
""")
STREET = FULL_STREET + _list_headers("""
    street street_name st_name str_name str_nam str_nm road road_name thoroughfare_name
    libelle_voie nom_de_la_voie nom_de_voie nom_rue voie rue toponyme
    openbare_ruimte openbare_ruimte_naam naam_openbare_ruimte straatnaam straat
    streetname_nl streetname_fr streetname_de
    straße straßenname stn_label str
    nombre_via nombre_de_via via_nombre_acentos via_nombre nom_via nombre_calle nomvial calle
    nom_carrer carrer via toponimo odonimo logradouro rua
    vejnavn adressenavn gatenavn gatunamn gata adressområde katunimi kadunnimi katu heiti_nf
    ulica nazwa_ulicy ulice název_ulice улица
""")
# Registers that store a street's name in parts. Each list gives at most one column.
STREET_PARTS_BEFORE = [
    _list_headers(
        "st_predir predir pre_direction street_predirection street_direction "
        "street_dir street_prefix st_prefix prefix_direction predirectional "
        "hse_dir_cd st_dir direction dir prefix"
    ),
    _list_headers(
        "st_pretyp pretype tipo_via tipo_vial tipo_de_via via_clase type_voie "
        "type_de_voie tipus_via"
    ),
    _list_headers("st_presep via_par particula"),
]
STREET_PARTS_AFTER = [
    _list_headers(
        "st_postyp posttype street_post_type street_type street_type_code st_type "
        "thoroughfare_descriptor"
    ),
    _list_headers("street_suffix st_suffix street_sufx street_sfx street_suffix_code str_sfx_cd"),
    _list_headers(
        "st_posdir postdir post_direction street_postdirection suffix_direction "
        "postdirectional sufdir quadrant"
    ),
]
HOUSE_NUMBER = _list_headers("""
    addr:housenumber addr:house house_number house_no house_num house_nr street_number street_no
    street_num st_num address_number add_number addr_num civic_number building_number building_no
    pao_start_number number_first hse_nbr h_no h_num
    huisnummer huisnr hausnummer hausnr hnr adr_number
    husnr husnummer adressplatsnummer adressnummer gatunummer osoitenumero talonumero katunumero
    numero numero_voie numero_de_voie numero_portal num_portal numpost numext civico
    numer numer_porządkowy číslo_domovní номер_дома дом
    number nummer portal house num nr no
""")
SUFFIX_PARTS = [
    _list_headers("""
        house_number_suffix number_suffix address_number_suffix addnum_suf street_number_suffix
        address_suffix pao_start_suffix number_first_suffix suffixe rep indice_repetition
        huisletter hausnummernzusatz hausnummerzusatz hnr_zusatz adressierungszusatz adz zusatz
        calificador extension letra lletra esponente
        bokstav bogstav bokstavstillägg littera osoitekirjain bokst suffix letter
    """),
    _list_headers("huisnummertoevoeging toevoeging"),
]
ADDRESS = _list_headers("""
    street_address address address_line_1 address_1 full_address addr:full addr site_address
    property_address building_address adresse adres adress anschrift adressetekst
    adressebetegnelse gatuadress osoite dirección domicilio indirizzo endereço адрес
""")
DOORS = _list_headers("""
    doors units_res residential_units res_units
    dwelling_units housing_units dwellings households
    building:flats flats apartments homes
    units units_total
    logements nb_logements nombre_de_logements nb_log portes woningen aantal_woningen
    wohnungen wohneinheiten anzahl_wohnungen haushalte viviendas num_viviendas numero_viviendas
    boliger lägenheter asuntoja квартир квартиры
""")
# Plain English, such as "No. of doors" and "Apartment count".
DOORS += [
    template.format(noun)
    for noun in ["door", "dwelling", "household", "home", "flat", "apartment", "unit"]
    for template in ["numberof{}s", "noof{}s", "of{}s", "num{}s", "total{}s", "{}count"]
]
POSITION = _list_headers("""
    coordinates lat_lon lat_lng lat_long latitude_longitude lon_lat lng_lat long_lat geo_point_2d
    geom_x_y geolocation location the_geom geometry geom wkt point position
""")
# Registers qualify these names in many ways, such as "wgs84koordinat_bredde" or "EPSG:4326_lat".
LATITUDE_PATTERNS = [
    re.compile("^(latitude|lat)$"),
    re.compile(
        "latitud|^lat(wgs|deg|dd|y)|(geo|gps|point|centroid|y|[0-9])lat$|breite|breedte|bredde|leveys|широта"
    ),
    re.compile(
        "^y($|co|ko|wgs|etrs)|(point|coord|koord|coordenada|geo|utm|rd|pos|[0-9])y"
        "|north|^nord|^n$|^nhnit"
    ),
]
LONGITUDE_PATTERNS = [
    re.compile("^(longitude|lon|lng|long)$"),
    re.compile(
        "longitud|^(long?|lng)(wgs|deg|dd|x)|(geo|gps|point|centroid|x|[0-9])(long?|lng)$"
        "|lae?nge|lengte|længde|lengde"
        "|pituus|долгота"
    ),
    re.compile(
        "^x($|co|ko|wgs|etrs)|(point|coord|koord|coordenada|geo|utm|rd|pos|[0-9])x"
        "|east|^øst|^ost|^e$|^ehnit"
    ),
]

_KNOWN_HEADERS = {*STREET, *HOUSE_NUMBER, *ADDRESS, *DOORS, *POSITION}
_KNOWN_HEADERS.update(_list_headers("latitude lat longitude lon lng long x y"))


def count_known_headers(cells: list[str]) -> int:
    return len(_KNOWN_HEADERS.intersection(map(normalize_header, cells)))
