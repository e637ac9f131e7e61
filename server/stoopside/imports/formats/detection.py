import re

import chardet

from stoopside.imports.errors import AddressFileError
from stoopside.imports.formats.delimited import read_delimited_text
from stoopside.imports.formats.geojson import read_geojson
from stoopside.imports.formats.xlsx import read_workbook
from stoopside.imports.limits import MAX_FILE_SIZE
from stoopside.imports.tables import Table

ZIP_SIGNATURE = b"PK\x03\x04"
JSON_START = re.compile(r"[\s\x1e]*(\{|\[\s*[\[{\]])")
# What spreadsheets save. Each further one makes a wrong guess likelier.
UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"]
WINDOWS_ENCODINGS = [f"cp{number}" for number in [*range(1250, 1258), 932, 936, 949]]
OLDER_ENCODINGS = ["cp850", "cp852", "cp866", "iso8859-2", "koi8-r", "mac-roman", "mac-cyrillic"]
# A few accents in English text fit several code pages equally well, and this is the most common.
ENCODING_WEIGHTS = {"cp1252": 1.02}


def read_table(content: bytes) -> Table:
    """Choose the format by content, because phones often report no file name or type."""
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    guesses = chardet.detect_all(
        content,
        ignore_threshold=True,
        max_bytes=MAX_FILE_SIZE,
        compat_names=False,
        include_encodings=UNICODE_ENCODINGS + WINDOWS_ENCODINGS + OLDER_ENCODINGS,
    )
    encoding = max(guesses, key=_weigh_guess)["encoding"]
    if encoding is None or "\0" in (text := content.decode(encoding, errors="replace")):
        raise AddressFileError("This file can't be read. Save it as CSV (UTF-8), XLSX or GeoJSON.")
    table = read_geojson(text) if JSON_START.match(text) else read_delimited_text(text)
    table.is_encoding_guessed = not encoding.startswith("utf")
    return table


def _weigh_guess(guess: chardet.DetectionDict) -> float:
    return guess["confidence"] * ENCODING_WEIGHTS.get(guess["encoding"] or "", 1)
