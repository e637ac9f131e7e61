"""Divides a campaign's subscribers into groups that are sent their frames round-robin.

A worker serves no request while it sends. It records the waiting logs between two groups, and the
next group's frame includes them, so a log reaches every subscriber within one round.
"""

from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

from stoopside.buildings.schemas import BuildingProgress
from stoopside.live.connection import LiveConnection
from stoopside.streets.schemas import StreetProgress

# Smaller groups block requests for less time, but each group costs one read of the totals.
MAX_GROUP_SIZE = 500

StreetsById = Mapping[UUID, StreetProgress]


@dataclass(eq=False)
class SubscriberGroup:
    sent_streets: StreetsById
    unsent_buildings: dict[UUID, BuildingProgress] = field(default_factory=dict)
    connections: set[LiveConnection] = field(default_factory=set)


class SubscriberGroups:
    def __init__(self) -> None:
        # The group that has waited longest is first.
        self._groups: list[SubscriberGroup] = []

    def __len__(self) -> int:
        return len(self._groups)

    def add_connection(self, connection: LiveConnection, sent_streets: StreetsById) -> None:
        if any(connection in group.connections for group in self._groups):
            return
        group = next((g for g in self._groups if len(g.connections) < MAX_GROUP_SIZE), None)
        if group is None:
            group = SubscriberGroup(sent_streets)
            self._groups.append(group)
        group.connections.add(connection)

    def remove_connection(self, connection: LiveConnection) -> None:
        for group in self._groups:
            group.connections.discard(connection)
        self._groups = [group for group in self._groups if group.connections]

    def add_unsent_buildings(self, buildings: list[BuildingProgress]) -> None:
        buildings_by_id = {building.id: building for building in buildings}
        for group in self._groups:
            group.unsent_buildings |= buildings_by_id

    def find_outdated_group(self, streets: StreetsById) -> SubscriberGroup | None:
        outdated = (g for g in self._groups if g.unsent_buildings or g.sent_streets != streets)
        return next(outdated, None)

    def mark_group_sent(self, group: SubscriberGroup, streets: StreetsById) -> None:
        group.sent_streets, group.unsent_buildings = streets, {}
        self._groups.remove(group)
        self._groups.append(group)
