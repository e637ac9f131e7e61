"""Compare and order street names and house numbers."""

import re
import unicodedata

ORDINAL_ENDING = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
DIGIT_RUN = re.compile(r"([0-9]+)")
SPACE_BEFORE_SUFFIX = re.compile(r"(?<=\d) (?=[^\W\d])")


def normalize_name(name: str) -> str:
    """Remove differences of case, spacing and ordinal ending: "West  120TH" is "west 120"."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    return ORDINAL_ENDING.sub("", " ".join(folded_name.split()))


def build_natural_sort_key(name: str) -> list[str | int]:
    """Order digit runs by value, so that "2" precedes "10"."""
    parts = DIGIT_RUN.split(unicodedata.normalize("NFKD", normalize_name(name)))
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]


def normalize_house_number(house_number: str) -> str:
    """Also remove the space before a suffix: "12 A" and "12a" are one building."""
    return SPACE_BEFORE_SUFFIX.sub("", normalize_name(house_number))


def format_address(street_name: str, house_number: str, *, is_number_first: bool) -> str:
    return f"{house_number} {street_name}" if is_number_first else f"{street_name} {house_number}"
