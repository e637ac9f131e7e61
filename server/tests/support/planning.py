"""Factories for address files, imports and splits."""

import io
import json
import random

from openpyxl import Workbook

from stoopside.imports.parsing import ParseRequest, parse_address_file
from stoopside.splits.runs import Site

HEADER = "street,house_number,latitude,longitude,doors"


def build_csv(*lines, header=HEADER):
    return "\n".join([header, *lines]).encode()


def build_workbook(**sheets):
    workbook = Workbook(write_only=True)
    for title, rows in sheets.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_file(content, **fields):
    return parse_address_file(ParseRequest(content, **fields))


def read_buildings(content, **fields):
    return [
        (
            building.street_name,
            building.house_number,
            building.lat,
            building.lng,
            building.door_count,
        )
        for building in parse_file(content, **fields).buildings
    ]


def build_grid_sites(street_count, block_count):
    """Blocks of 15 houses a side, 8 m apart, with a few apartment buildings among them."""
    generator = random.Random(1)
    return [
        Site(
            street_key=f"west {110 + street_index} street",
            house_number=str(100 * block_index + number),
            lng=round(-73.96 + (block_index * 170 + number // 2 * 8) / 84_000, 6),
            lat=round(40.795 + (street_index * 80 + number % 2 * 35) / 111_000, 6),
            door_count=generator.choice([1, 2, 3, 3, 4, 4, 6, 8, 10, 24]),
        )
        for street_index in range(street_count)
        for block_index in range(block_count)
        for number in range(2, 32)
    ]


def build_grid_file(street_count=4, block_count=1):
    sites = build_grid_sites(street_count, block_count)
    return build_csv(
        *(",".join(map(str, site)) for site in sites), header="street,no,lng,lat,doors"
    )


def post_import(account, campaign, content, params=None, **fields):
    return account.post(
        f"/campaigns/{campaign['id']}/building-imports",
        params=params,
        files={"file": ("addresses", content)},
        data={name: json.dumps(value) for name, value in fields.items()},
    )


async def import_file(account, campaign, content, **fields):
    response = await post_import(account, campaign, content, **fields)
    assert response.is_success, response.text
    return response.json()


def post_split(account, campaign, team_count, params=None, **fields):
    body = {"teamCount": team_count, "meetAt": "2030-01-05T15:00:00Z"} | fields
    return account.post(f"/campaigns/{campaign['id']}/team-splits", params=params, json=body)


async def split_campaign(account, campaign, team_count, **fields):
    response = await post_split(account, campaign, team_count, **fields)
    assert response.is_success, response.text
    return response.json()


def list_records(account, campaign, collection):
    return account.list_items(f"/campaigns/{campaign['id']}/{collection}")
