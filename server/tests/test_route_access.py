"""Walks the OpenAPI document. A new route counts as organizer-only until it is listed here."""

import re
from uuid import uuid4

import pytest

from stoopside.api import create_api

ALL_ROUTES = {
    f"{method.upper()} {re.sub(r'{[^}]+}', '{}', path)}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
}
PUBLIC_ROUTES = {
    "GET /health",
    "GET /legal/",
    "GET /legal/texts",
    "GET /legal/{}",
    "GET /share/{}/{}",
    "POST /auth/request-code",
    "POST /auth/verify",
}
# Open to every account, or checked against the caller's team or authorship in their own tests.
MEMBER_ROUTES = {
    "POST /auth/sign-out",
    "GET /buildings/{}",
    "PATCH /buildings/{}",
    "GET /buildings/{}/door-logs",
    "GET /campaigns",
    "GET /campaigns/{}",
    "GET /campaigns/{}/building-changes",
    "GET /campaigns/{}/buildings",
    "GET /campaigns/{}/materials",
    "DELETE /campaigns/{}/signup",
    "PUT /campaigns/{}/signup",
    "GET /campaigns/{}/streets",
    "GET /campaigns/{}/teams",
    "DELETE /comments/{}",
    "PUT /comments/{}/report",
    "POST /door-logs",
    "DELETE /door-logs/{}",
    "GET /door-logs/{}",
    "PATCH /door-logs/{}",
    "POST /door-logs/{}/resubmission",
    "GET /events",
    "GET /events/{}",
    "PUT /events/{}/rsvp",
    "GET /files/{}",
    "GET /materials/{}",
    "DELETE /me",
    "GET /me",
    "PATCH /me",
    "GET /me/blocks",
    "DELETE /me/blocks/{}",
    "PUT /me/blocks/{}",
    "GET /me/door-logs",
    "GET /me/export",
    "PUT /me/push-token",
    "GET /me/stats",
    "GET /notifications",
    "PUT /notifications/read",
    "GET /notifications/summary",
    "PUT /notifications/{}/read",
    "GET /petitions",
    "GET /petitions/{}",
    "PUT /petitions/{}/signature",
    "GET /posts",
    "GET /posts/{}",
    "GET /posts/{}/comments",
    "POST /posts/{}/comments",
    "DELETE /posts/{}/like",
    "PUT /posts/{}/like",
    "GET /street-actions",
    "GET /street-actions/{}",
    "GET /streets/{}",
    "GET /teams/{}",
    "POST /teams/{}/announcements",
    "GET /teams/{}/buildings",
    "GET /teams/{}/door-logs",
    "GET /teams/{}/members",
    "DELETE /teams/{}/membership",
    "PUT /teams/{}/membership",
}


def send_request(client, route):
    method, path = route.split()
    return client.request(method, path.replace("{}", str(uuid4())), json={})


def test_listed_routes_exist():
    assert set() == (PUBLIC_ROUTES | MEMBER_ROUTES) - ALL_ROUTES


@pytest.mark.parametrize("route", sorted(ALL_ROUTES - PUBLIC_ROUTES))
async def test_route_returns_401_when_signed_out(client, route):
    assert (await send_request(client, route)).status_code == 401


@pytest.mark.parametrize("route", sorted(ALL_ROUTES - PUBLIC_ROUTES - MEMBER_ROUTES))
async def test_organizer_route_returns_403_to_a_volunteer(volunteer, route):
    assert (await send_request(volunteer, route)).status_code == 403
