"""The routes and the OpenAPI document. Building them needs no settings and no database."""

from typing import Any

from fastapi import Depends, FastAPI
from pydantic import TypeAdapter
from starlette.types import Lifespan

from stoopside.account.router import router as account_router
from stoopside.announcements.router import router as announcements_router
from stoopside.assignments.router import router as assignments_router
from stoopside.auth.dependencies import authenticate_request
from stoopside.auth.router import router as auth_router
from stoopside.buildings.router import router as buildings_router
from stoopside.campaigns.router import router as campaigns_router
from stoopside.comments.router import router as comments_router
from stoopside.door_logs.router import correction_router, submission_router
from stoopside.door_logs.router import router as door_logs_router
from stoopside.door_logs.write_limit import limit_concurrent_writes
from stoopside.errors import ErrorBody
from stoopside.events.router import router as events_router
from stoopside.exports.router import router as exports_router
from stoopside.files.router import router as files_router
from stoopside.health.router import router as health_router
from stoopside.imports.router import router as imports_router
from stoopside.legal.router import router as legal_router
from stoopside.live.router import router as live_router
from stoopside.live.schemas import ClientFrame, ServerFrame
from stoopside.materials.router import router as materials_router
from stoopside.members.router import router as members_router
from stoopside.moderation.router import router as moderation_router
from stoopside.notifications.router import router as notifications_router
from stoopside.overview.router import router as overview_router
from stoopside.petitions.router import router as petitions_router
from stoopside.posts.router import router as posts_router
from stoopside.results.router import router as results_router
from stoopside.sharing.router import router as sharing_router
from stoopside.splits.router import router as splits_router
from stoopside.street_actions.router import router as street_actions_router
from stoopside.streets.router import router as streets_router
from stoopside.teams.router import router as teams_router
from stoopside.users.router import router as users_router

PUBLIC_ROUTERS = [auth_router, health_router, legal_router, live_router, sharing_router]
AUTHENTICATED_ROUTERS = [
    account_router,
    announcements_router,
    assignments_router,
    buildings_router,
    campaigns_router,
    comments_router,
    door_logs_router,
    events_router,
    exports_router,
    files_router,
    imports_router,
    materials_router,
    members_router,
    moderation_router,
    notifications_router,
    overview_router,
    petitions_router,
    posts_router,
    results_router,
    splits_router,
    street_actions_router,
    streets_router,
    teams_router,
    users_router,
]


class StoopsideApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the /live frames, which no HTTP route refers to, to the component schemas."""
        document = super().openapi()
        frame_schemas = TypeAdapter(ClientFrame | ServerFrame).json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )["$defs"]
        document["components"]["schemas"] = frame_schemas | document["components"]["schemas"]
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = StoopsideApi(
        title="Stoopside",
        version="1.2.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused"}},
    )
    api.include_router(submission_router)
    # The limit precedes each route's own CurrentUser, which takes the pooled connection.
    api.include_router(
        correction_router, dependencies=[Depends(limit_concurrent_writes, scope="function")]
    )
    for router in PUBLIC_ROUTERS:
        api.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        api.include_router(router, dependencies=[Depends(authenticate_request)])
    return api
