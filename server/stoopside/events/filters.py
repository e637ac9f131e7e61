from dataclasses import dataclass
from datetime import datetime, time
from typing import Annotated

from fastapi import Depends, Query

from stoopside.schemas import Instant, SearchText
from stoopside.settings import AppSettings


@dataclass(frozen=True)
class EventFilter:
    boundary: datetime
    past: bool
    going: bool
    featured: bool
    search: str


async def get_event_filter(
    settings: AppSettings,
    boundary: Annotated[
        Instant | None,
        Query(
            alias="from",
            description="List events that end after it. Default: the start of today in TIME_ZONE.",
        ),
    ] = None,
    past: Annotated[
        bool, Query(description="List the events that ended by `from` instead, newest first.")
    ] = False,
    going: bool = False,
    featured: Annotated[bool, Query(description="Only featured, uncancelled events.")] = False,
    search: SearchText = "",
) -> EventFilter:
    start_of_today = datetime.combine(datetime.now(settings.time_zone), time(), settings.time_zone)
    return EventFilter(boundary or start_of_today, past, going, featured, search)


RequestedEventFilter = Annotated[EventFilter, Depends(get_event_filter)]
