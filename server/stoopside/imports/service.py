from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.campaigns.area import AreaPolygon
from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.models import Campaign
from stoopside.errors import ConflictError, InvalidFieldsError
from stoopside.imports.errors import AddressFileError, UnusableColumnsError
from stoopside.imports.parsing import ParsedFile, ParseRequest, parse_address_file
from stoopside.imports.schemas import ImportOptions, ImportResult
from stoopside.imports.storage import ImportChanges, find_changes, store_changes
from stoopside.processes import BULK_JOBS, run_in_process
from stoopside.progress import ReportProgress


async def import_buildings(
    session: AsyncSession,
    campaign: Campaign,
    content: bytes,
    options: ImportOptions,
    report_progress: ReportProgress,
) -> ImportResult:
    area = _read_area(campaign)
    known_positions = await _list_known_positions(session)
    parsed = await _parse_file(
        session,
        ParseRequest(content, options.column_mapping, area, known_positions),
        report_progress,
    )
    if options.dry_run:
        changes = await find_changes(session, campaign.id, parsed.buildings)
    else:
        changes = await _store_file(session, campaign.id, parsed, area)
    # The worker validated the report, whose positions would be costly to validate again.
    return ImportResult.model_construct(
        **dict(parsed.report),
        new_building_count=len(changes.new_buildings),
        updated_building_count=len(changes.door_counts),
    )


def _read_area(campaign: Campaign) -> AreaPolygon | None:
    return AreaPolygon.model_validate(campaign.area_polygon) if campaign.area_polygon else None


async def _list_known_positions(session: AsyncSession) -> list[tuple[float, float]]:
    first_corner = Campaign.area_polygon["coordinates"][0][0]
    corners = await session.scalars(select(first_corner).where(Campaign.area_polygon.is_not(None)))
    return [(lng, lat) for lng, lat in corners]


async def _parse_file(
    session: AsyncSession, request: ParseRequest, report_progress: ReportProgress
) -> ParsedFile:
    try:
        return await run_in_process(
            session, BULK_JOBS, parse_address_file, request, report_progress
        )
    except AddressFileError as error:
        if error.choice is None:
            raise InvalidFieldsError({"file": str(error)}) from error
        raise UnusableColumnsError(str(error), error.choice) from error


async def _store_file(
    session: AsyncSession, campaign_id: UUID, parsed: ParsedFile, previous_area: AreaPolygon | None
) -> ImportChanges:
    campaign = await lock_campaign(session, campaign_id)
    area = parsed.report.area_polygon
    if _read_area(campaign) not in (previous_area, area):
        raise ConflictError(f"the area of campaign_id={campaign_id} changed during the import")
    changes = await find_changes(session, campaign_id, parsed.buildings)
    await store_changes(session, campaign_id, changes)
    if campaign.area_polygon is None and area is not None:
        campaign.area_polygon = area.model_dump()
    return changes
