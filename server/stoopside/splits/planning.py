"""Turns a partition into teams. It uses no database, and runs in a worker process."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count
from typing import NamedTuple
from uuid import UUID

import numpy as np

from stoopside.geometry import (
    build_outline,
    get_projection_scale,
    measure_distances,
    project_positions,
)
from stoopside.progress import ReportProgress, ignore_progress
from stoopside.splits.partition import partition_sites
from stoopside.splits.runs import Site, get_positions
from stoopside.splits.schemas import SplitTeam
from stoopside.streets.names import build_natural_sort_key

OUTLINE_MARGIN_METERS = 10
OUTLINE_CONVEXITY = 0.6
MAX_MEET_PLACE_LENGTH = 120


class SplitBuilding(NamedTuple):
    """The ids are text, because thousands of UUID objects are slow to send between processes."""

    id: str
    team_id: str | None
    address: str
    street_key: str
    house_number: str
    lng: float
    lat: float
    remaining_doors: int

    @property
    def site(self) -> Site:
        return Site(self.street_key, self.house_number, self.lng, self.lat, self.remaining_doors)


class Meeting(NamedTuple):
    place: str
    lng: float
    lat: float


class ExistingTeam(NamedTuple):
    id: UUID
    name: str
    meeting: Meeting


@dataclass(frozen=True)
class Assignment:
    team: SplitTeam
    # The buildings that the team does not have yet.
    added_building_ids: list[str]


def plan_split(
    buildings: list[SplitBuilding],
    teams: list[ExistingTeam],
    team_count: int,
    report_progress: ReportProgress = ignore_progress,
) -> list[Assignment]:
    """Share the remaining doors. A finished building stays with its team, and so do its logs."""
    unfinished = [building for building in buildings if building.remaining_doors > 0]
    partition = partition_sites(
        [building.site for building in unfinished], team_count, report_progress
    )
    territories = _sort_for_reading([[unfinished[i] for i in indexes] for indexes in partition])
    matched_teams = _match_teams(territories, teams)
    new_names = _generate_names({team.name for team in teams})
    suggestible_meetings = set(map(_build_meeting, buildings))

    assignments = []
    for index, territory in enumerate(territories):
        team = matched_teams.get(index)
        center = meeting = _build_meeting(_find_central_building(territory))
        # An organizer's own choice stays. A suggestion stays while it is in the territory.
        if team and (
            team.meeting not in suggestible_meetings
            or team.meeting in map(_build_meeting, territory)
        ):
            meeting = team.meeting
        positions = get_positions([building.site for building in territory])
        split_team = SplitTeam(
            id=team.id if team else None,
            name=team.name if team else next(new_names),
            building_count=len(territory),
            door_count=sum(building.remaining_doors for building in territory),
            meet_place=meeting.place,
            meet_lat=meeting.lat,
            meet_lng=meeting.lng,
            center_lat=center.lat,
            center_lng=center.lng,
            outline=build_outline(positions, OUTLINE_MARGIN_METERS, OUTLINE_CONVEXITY),
        )
        added_ids = [b.id for b in territory if team is None or b.team_id != str(team.id)]
        assignments.append(Assignment(split_team, added_ids))
    return sorted(assignments, key=lambda assignment: build_natural_sort_key(assignment.team.name))


def _build_meeting(building: SplitBuilding) -> Meeting:
    return Meeting(building.address[:MAX_MEET_PLACE_LENGTH], building.lng, building.lat)


def _find_central_building(territory: list[SplitBuilding]) -> SplitBuilding:
    points = project_positions(get_positions([building.site for building in territory]))
    center = np.average(points, axis=0, weights=[b.remaining_doors for b in territory])
    return territory[measure_distances(points, center).argmin()]


def _generate_names(used_names: set[str]) -> Iterator[str]:
    return (name for number in count(1) if (name := f"Team {number}") not in used_names)


def _sort_for_reading(territories: list[list[SplitBuilding]]) -> list[list[SplitBuilding]]:
    """Sort into rows from north to south, each from west to east, so a number is easy to find."""
    row_length = round(len(territories) ** 0.5)
    southward = sorted(territories, key=lambda territory: -_find_central_building(territory).lat)
    rows = (southward[i : i + row_length] for i in range(0, len(southward), row_length))
    return [
        territory
        for row in rows
        for territory in sorted(row, key=lambda territory: _find_central_building(territory).lng)
    ]


def _match_teams(
    territories: list[list[SplitBuilding]], teams: list[ExistingTeam]
) -> dict[int, ExistingTeam]:
    """Give each team the territory with most of its doors, or else the nearest free one."""
    shared_doors: Counter[tuple[int, str | None]] = Counter()
    for index, territory in enumerate(territories):
        for building in territory:
            shared_doors[index, building.team_id] += building.remaining_doors
    unmatched_teams = {str(team.id): team for team in teams}
    matches = {}
    for (index, team_id), _ in shared_doors.most_common():
        if index not in matches and team_id in unmatched_teams:
            matches[index] = unmatched_teams.pop(team_id)

    centers = get_positions([_find_central_building(territory).site for territory in territories])
    scale = get_projection_scale(centers)
    for team in unmatched_teams.values():
        distances = measure_distances(centers * scale, scale * [team.meeting.lng, team.meeting.lat])
        distances[list(matches)] = np.inf
        matches[int(distances.argmin())] = team
    return matches
