from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Request

from stoopside.buildings.models import Building
from stoopside.buildings.totals import LockedBuilding
from stoopside.live.events import (
    MAX_IDS_PER_EVENT,
    BuildingsChanged,
    CampaignInvalidated,
    LiveEvent,
    SessionsRevoked,
)
from stoopside.live.publisher import EventPublisher


@dataclass(frozen=True)
class LiveUpdateScheduler:
    """Schedules events for after the request's commit. A failed request publishes nothing."""

    background_tasks: BackgroundTasks
    publisher: EventPublisher

    def publish_buildings(self, buildings: Iterable[Building | LockedBuilding]) -> None:
        ids_by_campaign: defaultdict[UUID, list[UUID]] = defaultdict(list)
        for building in buildings:
            ids_by_campaign[building.campaign_id].append(building.id)
        self._schedule_events(
            [
                BuildingsChanged(
                    campaign_id=campaign_id, building_ids=ids[index : index + MAX_IDS_PER_EVENT]
                )
                for campaign_id, ids in ids_by_campaign.items()
                for index in range(0, len(ids), MAX_IDS_PER_EVENT)
            ]
        )

    def invalidate_campaign(self, campaign_id: UUID) -> None:
        self._schedule_events([CampaignInvalidated(campaign_id=campaign_id)])

    def close_revoked_sessions(self) -> None:
        self._schedule_events([SessionsRevoked()])

    def _schedule_events(self, events: list[LiveEvent]) -> None:
        self.background_tasks.add_task(self.publisher.publish_events, events)


async def get_live_update_scheduler(
    request: Request, background_tasks: BackgroundTasks
) -> LiveUpdateScheduler:
    return LiveUpdateScheduler(background_tasks, request.app.state.publisher)


LiveUpdates = Annotated[LiveUpdateScheduler, Depends(get_live_update_scheduler)]
