import itertools

import pytest
from httpx import ASGITransport, AsyncClient

from stoopside.auth.sessions import create_session_token
from stoopside.users.models import Role, User


class Account(AsyncClient):
    """An API client that is signed in as one user."""

    def __init__(self, app, user, token):
        super().__init__(
            transport=ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.id = str(user.id)
        self.email = user.email
        self.token = token

    async def get_json(self, path, **params):
        response = await self.get(path, params=params)
        assert response.status_code == 200, response.text
        return response.json()

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def create_record(self, path, body):
        response = await self.post(path, json=body)
        assert response.status_code == 201, response.text
        return response.json()


@pytest.fixture
def create_account(app, settings, session_factory):
    numbers = itertools.count(1)

    async def create_account(display_name="Maya Brooks", role=Role.VOLUNTEER):
        user = User(email=f"user{next(numbers)}@example.org", display_name=display_name, role=role)
        async with session_factory.begin() as session:
            session.add(user)
            await session.flush()
            return Account(app, user, await create_session_token(session, settings, user))

    return create_account


@pytest.fixture
async def volunteer(create_account):
    return await create_account()


@pytest.fixture
async def organizer(create_account):
    return await create_account("Rosa Medina", Role.ORGANIZER)
