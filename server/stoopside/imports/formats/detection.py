import re

from charset_normalizer import from_bytes

from stoopside.imports.errors import AddressFileError
from stoopside.imports.formats.delimited import read_delimited_text
from stoopside.imports.formats.geojson import read_geojson
from stoopside.imports.formats.xlsx import read_workbook
from stoopside.imports.tables import Table

ZIP_SIGNATURE = b"PK\x03\x04"
JSON_START = re.compile(r"[\s\x1e]*(\{|\[\s*[\[{\]])")
# What spreadsheets save. Each further code page makes a wrong guess more likely.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252", "cp1251"]


def read_table(content: bytes) -> Table:
    """Choose the format by content, because phones often report no file name or type."""
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    # Bytes are not valid UTF-8 by chance, although a code page can score better on symbols.
    decoded = next((match for match in matches if match.encoding == "utf_8"), matches.best())
    if decoded is None or "\0" in str(decoded):
        raise AddressFileError("This file can't be read. Save it as CSV (UTF-8), XLSX or GeoJSON.")
    text = str(decoded)
    table = read_geojson(text) if JSON_START.match(text) else read_delimited_text(text)
    table.is_encoding_guessed = not decoded.encoding.startswith("utf")
    return table
