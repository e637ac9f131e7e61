import asyncio
import logging
import time
from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from stoopside.buildings.queries import get_recent_versions, list_progress
from stoopside.buildings.schemas import BuildingProgress
from stoopside.campaigns.queries import is_draft_campaign
from stoopside.database import SessionFactory
from stoopside.door_logs.write_limit import wait_for_queued_writes
from stoopside.live.connection import LiveConnection, broadcast_frame
from stoopside.live.groups import StreetsById, SubscriberGroups
from stoopside.live.schemas import InvalidateFrame, TotalFrame
from stoopside.streets.service import read_street_progress

logger = logging.getLogger(__name__)

# Between two frames to one subscriber. The interval between groups is this over the group count.
MIN_FRAME_INTERVAL_SECONDS = 0.025
PAUSE_RATIO = 0.25
QUEUED_WRITES_TIMEOUT_SECONDS = 0.2
RETRY_DELAY_SECONDS = 0.5
# A row's changed_at precedes its commit, so each resynchronization overlaps the previous one.
RESYNC_OVERLAP_SECONDS = 10


class CampaignChannel:
    """Broadcasts one campaign's totals to this worker's subscribers.

    One task reads and sends, so frames are in order. It sends at once when idle, and changes
    that arrive during a broadcast are coalesced into each group's next frame.

    A draft's frames go to organizers only. Other subscriptions are suspended instead of removed,
    because the app does not subscribe again when the campaign reopens.
    """

    def __init__(self, campaign_id: UUID, session_factory: SessionFactory) -> None:
        self.subscribers: set[LiveConnection] = set()
        self._campaign_id = campaign_id
        self._session_factory = session_factory
        self._is_draft = False
        self._new_subscribers: set[LiveConnection] = set()
        self._changed_building_ids: set[UUID] = set()
        self._read_building_versions: dict[UUID, int] = {}
        self._streets: StreetsById = {}
        self._groups = SubscriberGroups()
        self._resynchronized_at = time.monotonic()
        self._has_work = asyncio.Event()
        self._task = asyncio.create_task(self._run_broadcasts())

    def add_subscriber(self, connection: LiveConnection) -> None:
        self.subscribers.add(connection)
        self._new_subscribers.add(connection)
        self._has_work.set()

    def remove_subscriber(self, connection: LiveConnection) -> None:
        """The task ends with the last subscriber."""
        self.subscribers.discard(connection)
        self._new_subscribers.discard(connection)
        self._groups.remove_connection(connection)
        if not self.subscribers:
            self._has_work.set()

    def mark_buildings_changed(self, building_ids: Iterable[UUID]) -> None:
        self._changed_building_ids.update(building_ids)
        self._has_work.set()

    def send_invalidation(self) -> None:
        frame = InvalidateFrame(type="invalidate", campaign_id=self._campaign_id)
        broadcast_frame(self._select_recipients(self.subscribers), frame)
        self._has_work.set()

    async def resynchronize_totals(self) -> None:
        """Broadcast changes whose event was lost, as when a worker died after its commit."""
        started_at = time.monotonic()
        max_age = timedelta(seconds=started_at - self._resynchronized_at + RESYNC_OVERLAP_SECONDS)
        async with self._session_factory() as session:
            versions = await get_recent_versions(session, self._campaign_id, max_age)
        self._resynchronized_at = started_at
        self.mark_buildings_changed(
            building_id
            for building_id, version in versions.items()
            if version > self._read_building_versions.get(building_id, 0)
        )

    def _select_recipients(self, connections: set[LiveConnection]) -> set[LiveConnection]:
        if self._is_draft:
            return {connection for connection in connections if connection.user.is_organizer}
        return connections

    async def _run_broadcasts(self) -> None:
        while await self._has_work.wait() and self.subscribers:
            self._has_work.clear()
            building_ids, self._changed_building_ids = self._changed_building_ids, set()
            try:
                buildings = await self._read_totals(building_ids)
                self._send_snapshots(buildings)
                self._send_changes_to_next_group()
            except Exception as error:
                # Without this task the totals would freeze, so no error may end it.
                logger.warning("reading campaign_id=%s failed: %r", self._campaign_id, error)
                self.mark_buildings_changed(building_ids)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            await _pause_after_sending(MIN_FRAME_INTERVAL_SECONDS / max(1, len(self._groups)))

    async def _read_totals(self, building_ids: set[UUID]) -> list[BuildingProgress]:
        """Update the streets and the draft status, and return the buildings of `building_ids`."""
        async with self._session_factory() as session:
            # Streets are read second, so that the total includes every building of the frame.
            buildings = await list_progress(session, building_ids) if building_ids else []
            self._streets = await read_street_progress(session, self._campaign_id, self._streets)
            was_draft = self._is_draft
            self._is_draft = await is_draft_campaign(session, self._campaign_id)
        if was_draft and not self._is_draft:
            self.send_invalidation()
        self._groups.add_unsent_buildings(buildings)
        self._read_building_versions |= {building.id: building.version for building in buildings}
        return buildings

    def _send_snapshots(self, buildings: list[BuildingProgress]) -> None:
        connections, self._new_subscribers = self._new_subscribers, set()
        if connections:
            self._send_total(connections, buildings, sent_streets={})
        for connection in connections:
            self._groups.add_connection(connection, self._streets)

    def _send_changes_to_next_group(self) -> None:
        if group := self._groups.find_outdated_group(self._streets):
            self._send_total(group.connections, group.unsent_buildings.values(), group.sent_streets)
            self._groups.mark_group_sent(group, self._streets)
        if self._groups.find_outdated_group(self._streets):
            self._has_work.set()

    def _send_total(
        self,
        connections: set[LiveConnection],
        buildings: Iterable[BuildingProgress],
        sent_streets: StreetsById,
    ) -> None:
        streets = self._streets.values()
        frame = TotalFrame(
            type="total",
            campaign_id=self._campaign_id,
            doors_knocked=sum(street.doors_knocked for street in streets),
            streets=[street for street in streets if street is not sent_streets.get(street.id)],
            buildings=list(buildings),
        )
        broadcast_frame(self._select_recipients(connections), frame)


async def _pause_after_sending(min_interval_seconds: float) -> None:
    """Leave requests a share of the time that the sending took, and more while logs are queued."""
    started_at = time.monotonic()
    # The connections' send tasks are already scheduled, so they finish before any timer fires.
    await asyncio.sleep(0.001)
    send_seconds = time.monotonic() - started_at
    await asyncio.sleep(max(min_interval_seconds - send_seconds, send_seconds * PAUSE_RATIO))
    with suppress(TimeoutError):
        await asyncio.wait_for(wait_for_queued_writes(), QUEUED_WRITES_TIMEOUT_SECONDS)
