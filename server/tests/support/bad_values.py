"""Values that a client should not send, and a strategy that puts one into a valid document."""

import base64
import json
from uuid import UUID

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

# Examples share their records: any state that a request can leave must be safe for the next one.
SEEDED = settings(
    derandomize=True,
    max_examples=20,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

UNKNOWN_ID = str(UUID(int=1))
# Python cannot serialize these, so their names are replaced in the serialized text.
RAW_JSON = {
    "<deep array>": "[" * 1500 + "]" * 1500,
    "<deep object>": '{"a":' * 600 + "1" + "}" * 600,
    "<long integer>": "9" * 5000,
    "<overflowing float>": "1e999",
}
WRONG_TYPES = [None, True, "", "text", 1, 1.5, [], [[]], [None], {}, {"id": {}}, UNKNOWN_ID]
HUGE_NUMBERS = [2**31, 2**63, -(10**30), 10**400, 1e308, "<long integer>"]
NON_FINITE_NUMBERS = [float("nan"), float("inf"), "NaN", "1e999", "<overflowing float>"]
EDGE_NUMBERS = [0, -1, 20_000, 10**8, 5e-324]
NUL_TEXTS = ["a\x00b", "\x00"]
LONE_SURROGATES = ["a\udfffb", "\ud800"]
DEEP_NESTING = ["<deep array>", "<deep object>"]
BAD_TEXTS = [" ", "%", "\\", "'; --", "a\r\nBcc: b", "²٣", "{{ 1 / 0 }}{0}%s", "../../.env"]
BAD_TEXTS += ["9" * 120, "\ufdfa" * 120, "x" * 30_000]
BAD_TEXTS += ["=?utf-8?q?=0A?=@example.org", "=?x?b?=?=@example.org", "ü@bücher.example.org"]
BAD_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1970-01-01T00:00:00+23:59"]
BAD_TIMES += ["2200-12-31T23:59:59-23:59", "2030-02-30", "0001-01-01", "2030-01-01T00:00:00"]
BAD_VALUE_GROUPS = [
    WRONG_TYPES,
    HUGE_NUMBERS,
    NON_FINITE_NUMBERS,
    EDGE_NUMBERS,
    NUL_TEXTS,
    LONE_SURROGATES,
    DEEP_NESTING,
    BAD_TEXTS,
    BAD_TIMES,
]

CURSOR_TIME = "2030-01-01T00:00:00Z"
# The values of each kind of cursor that a list issues.
CURSORS = [
    [1],
    [UNKNOWN_ID],
    ["Maya", UNKNOWN_ID],
    ["2030-01-01", UNKNOWN_ID],
    [CURSOR_TIME, UNKNOWN_ID],
    [True, CURSOR_TIME, UNKNOWN_ID],
]


def serialize_json(document):
    text = json.dumps(document)
    for name, raw_text in RAW_JSON.items():
        text = text.replace(json.dumps(name), raw_text)
    return text


def list_locations(document):
    """Return the key path of `document` itself and of everything in it."""
    if isinstance(document, dict):
        children = document.items()
    else:
        children = enumerate(document) if isinstance(document, list) else []
    return [(), *((key, *rest) for key, child in children for rest in list_locations(child))]


def replace_value(document, location, value):
    if not location:
        return value
    copy = document.copy()
    copy[location[0]] = replace_value(document[location[0]], location[1:], value)
    return copy


def damage_document(document, values):
    return st.builds(
        replace_value, st.just(document), st.sampled_from(list_locations(document)), values
    )


bad_values = st.one_of(*map(st.sampled_from, BAD_VALUE_GROUPS))
damaged_cursors = st.builds(
    lambda values, length: base64.urlsafe_b64encode(serialize_json(values).encode())[:length],
    st.sampled_from(CURSORS).flatmap(lambda values: damage_document(values, bad_values)),
    st.none() | st.integers(1, 40),
).map(bytes.decode)
