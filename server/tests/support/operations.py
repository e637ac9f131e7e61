"""Valid requests for every operation that takes input, built from the OpenAPI document."""

import json
from dataclasses import dataclass
from urllib.parse import quote

from stoopside.api import create_api
from tests.support.bad_values import UNKNOWN_ID, serialize_json

DOCUMENT = create_api().openapi()
VALUES_BY_FORMAT = {
    "date": "2030-01-02",
    "date-time": "2100-01-05T15:00:00Z",
    "email": "maya@example.org",
    "uuid": UNKNOWN_ID,
}
VALUES_BY_TYPE = {"boolean": False, "integer": 2, "number": 40.8, "string": "Lenox Avenue"}


def build_valid_value(name, schema, known_values):
    """`known_values` has the ids of records, and values whose rules the schema does not state."""
    if name in known_values:
        return known_values[name]
    match schema:
        case {"$ref": reference}:
            definition = DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
            return build_valid_value(name, definition, known_values)
        case {"anyOf": [first_schema, *_]}:
            return build_valid_value(name, first_schema, known_values)
        case {"enum": [value, *_]} | {"const": value}:
            return value
        case {"properties": fields}:
            return {key: build_valid_value(key, fields[key], known_values) for key in fields}
        case {"items": item_schema}:
            return [build_valid_value(name.removesuffix("s"), item_schema, known_values)]
    return VALUES_BY_FORMAT.get(schema.get("format"), VALUES_BY_TYPE[schema["type"]])


def encode_value(value):
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    def build_valid_request(self, known_values):
        """Return the parts `path` and `query`, and `json` or `form` if the operation has a body."""
        description = DOCUMENT["paths"][self.path][self.method]
        request = {"path": {}, "query": {}}
        for parameter in description.get("parameters", []):
            name, schema = parameter["name"], parameter["schema"]
            request[parameter["in"]][name] = build_valid_value(name, schema, known_values)
        for media_type, body in description.get("requestBody", {}).get("content", {}).items():
            part = "json" if media_type == "application/json" else "form"
            request[part] = build_valid_value(self.path, body["schema"], known_values)
        return request

    def send_request(self, account, request):
        path_values = {name: quote(encode_value(value)) for name, value in request["path"].items()}
        query = "&".join(
            f"{name}={quote(encode_value(value))}"
            for name, value in request["query"].items()
            if value is not None
        )
        options = {}
        if "json" in request:
            options["content"] = serialize_json(request["json"])
            options["headers"] = {"Content-Type": "application/json"}
        if "form" in request:
            options["files"] = {
                name: ("upload" if name == "file" else None, encode_value(value))
                for name, value in request["form"].items()
            }
        url = f"{self.path.format_map(path_values)}?{query}"
        return account.request(self.method, url, **options)


OPERATIONS = [
    Operation(method, path)
    for path, descriptions in DOCUMENT["paths"].items()
    for method, description in descriptions.items()
    if "parameters" in description or "requestBody" in description
]
