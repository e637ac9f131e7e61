from datetime import date
from uuid import UUID

from pydantic import Field

from stoopside.schemas import ApiModel


class DayTotal(ApiModel):
    day: date
    knocked: int


class Outcomes(ApiModel):
    answered: int
    not_home: int
    refused: int
    unrecorded: int


class TeamProgress(ApiModel):
    id: UUID
    name: str
    door_total: int
    doors_knocked: int


class Results(ApiModel):
    """Days are calendar days in the movement's time zone."""

    doors_knocked: int
    door_target: int = Field(description="The campaign's target, or all doors of the team.")
    today: date
    days: list[DayTotal]
    doors_per_day_needed: int | None = Field(description="Null once the campaign is over.")
    outcomes: Outcomes
    teams: list[TeamProgress]
    recount_count: int
