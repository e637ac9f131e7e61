"""Damages one value of a valid request at a time, so that it gets as far as validation allows."""

from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.bad_values import (
    BAD_VALUE_GROUPS,
    SEEDED,
    bad_values,
    damaged_cursors,
    list_locations,
    replace_value,
)
from tests.support.operations import OPERATIONS


def list_inputs(request):
    locations = list_locations(request)
    return [location for location in locations if len(location) > 1 or location == ("json",)]


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_undamaged_request_succeeds(organizer, known_values, operation):
    """If a new route fails here, `known_values` lacks one of its ids or values."""
    if str(operation) == "DELETE /streets/{street_id}":
        # Only an empty street can be deleted.
        await organizer.delete(f"/buildings/{known_values['building_id']}")

    response = await operation.send_request(organizer, operation.build_valid_request(known_values))

    assert response.is_success, response.text


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@settings(SEEDED, max_examples=3)
@given(data=st.data())
async def test_damaged_request_is_never_a_server_error(
    organizer, lead, known_values, foreign_ids, operation, data
):
    request = operation.build_valid_request(known_values)
    # One value of each group, so that every input of every route gets every kind of damage.
    values = [data.draw(st.sampled_from(group)) for group in [*BAD_VALUE_GROUPS, foreign_ids]]

    for value, location in product(values, list_inputs(request)):
        account = data.draw(st.sampled_from([organizer, organizer, lead]))
        is_cursor = location == ("query", "cursor")
        damaged_request = replace_value(
            request, location, data.draw(damaged_cursors | bad_values) if is_cursor else value
        )
        response = await operation.send_request(account, damaged_request)

        assert response.status_code < 500, (location, value)
