from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.events.models import Event
from stoopside.exports import queries
from stoopside.exports.csv_files import CsvResponse, build_csv_response
from stoopside.orm import get_record
from stoopside.petitions.models import Petition
from stoopside.results.dependencies import AuthorizedTeamId
from stoopside.settings import AppSettings

router = APIRouter(tags=["exports"], default_response_class=CsvResponse)


@router.get("/campaigns/{campaign_id}/buildings.csv")
async def export_buildings(
    team_id: AuthorizedTeamId,
    campaign: VisibleCampaign,
    session: DatabaseSession,
    settings: AppSettings,
) -> CsvResponse:
    """Export the campaign's buildings, for organizers, or one team's, also for its leads."""
    result = await session.execute(queries.select_buildings(campaign.id, team_id))
    return build_csv_response(result, "buildings.csv", settings.time_zone)


@router.get("/events/{event_id}/attendees.csv", dependencies=ORGANIZER_ONLY)
async def export_attendees(
    event_id: UUID, session: DatabaseSession, settings: AppSettings
) -> CsvResponse:
    await get_record(session, Event, event_id)
    result = await session.execute(queries.select_attendees(event_id))
    return build_csv_response(result, "attendees.csv", settings.time_zone)


@router.get("/petitions/{petition_id}/signers.csv", dependencies=ORGANIZER_ONLY)
async def export_signers(
    petition_id: UUID, session: DatabaseSession, settings: AppSettings
) -> CsvResponse:
    await get_record(session, Petition, petition_id)
    result = await session.execute(queries.select_signers(petition_id))
    return build_csv_response(result, "signers.csv", settings.time_zone)
