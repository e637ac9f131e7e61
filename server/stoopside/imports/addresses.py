"""Reads and writes street names and house numbers."""

import re
from collections.abc import Collection

MAX_ADDRESS_LENGTH = 300

LETTER = r"[^\W\d_]"
# "12", "12A", "31-33" or "48/27".
NUMBER = rf"\d+{LETTER}?(?: ?[-–/] ?\d+{LETTER}?)*"
# A separate N, S, E or W is the street's direction, as in "12 E Main Street".
NUMBER_FIRST = re.compile(
    rf"(?P<number>{NUMBER}(?: \d/\d| ?½| ?(?:bis|ter|quater)|-{LETTER}| [a-d](?= \S+ \S))?)"
    r",? (?P<street>[^,]+)(?:,|$)",
    re.IGNORECASE,
)
NUMBER_LAST = re.compile(
    rf"(?P<street>[^,]*?{LETTER}[^,]*?),? (?:(?:nº|n°|no\.|nr\.?|д\.) ?)?"
    rf"(?P<number>{NUMBER}(?:[- ]?(?:{LETTER}{{1,2}}\d*|bis|лит{LETTER}))?)(?:,|$)",
    re.IGNORECASE,
)
DWELLING = re.compile(
    r"(?:^|,? )(?:(?:apt|apartment|unit|suite|ste|flat)\.? #?|# ?)(?:\w*\d[\w-]*|\w)\b",
    re.IGNORECASE,
)
# What remains of a numbered street, such as "5 Avenue", that has no house number.
STREET_TYPE = re.compile(r"avenue|ave?\.?|street|st\.?|road|place", re.IGNORECASE)
# The street names of countries that write the number after the street.
NUMBER_LAST_STREET = re.compile(
    r"(stra(ss|ß)e|str\.|weg|gasse|platz|damm|straat|laan|gracht|plein|kade|vej|gade|veien|vegen"
    r"|gatan?|vägen|katu|tie|kuja)$|^(calle|carrer|avenida|paseo|plaza|via|viale|piazza|rua)\b"
    r"|[\u0370-\u04ff]",
    re.IGNORECASE,
)
WORD_START = re.compile(rf"(?<![\w'’]){LETTER}|(?<=\b\w['’]){LETTER}")
SHORT_SUFFIX = re.compile(rf"(?<=\d) ?({LETTER})\b(?!\.)")


def split_address(address: str, *, is_number_first: bool) -> tuple[str, str]:
    """Return the street and the house number, which is empty if `address` has none."""
    if len(address) > MAX_ADDRESS_LENGTH:
        return address, ""
    pattern = NUMBER_FIRST if is_number_first else NUMBER_LAST
    match = pattern.match(DWELLING.sub("", address).strip(", "))
    if match is None or STREET_TYPE.fullmatch(match["street"]):
        return address, ""
    return match["street"], match["number"]


def count_full_addresses(values: Collection[str], *, is_number_first: bool) -> int:
    return sum(1 for value in values if split_address(value, is_number_first=is_number_first)[1])


def is_number_written_first(street_names: Collection[str]) -> bool:
    match_count = sum(1 for name in street_names if NUMBER_LAST_STREET.search(name))
    return match_count < len(street_names) / 3


def format_street_name(name: str) -> str:
    """Capitalize a name that is all in one case: "WEST 120TH ST" is "West 120th St"."""
    if name.isupper() or name.islower():
        return WORD_START.sub(lambda match: match[0].upper(), name.lower())
    return name


def format_house_number(house_number: str) -> str:
    """Attach a one-letter suffix: "12 a" is "12A"."""
    return SHORT_SUFFIX.sub(lambda match: match[1].upper(), house_number)
