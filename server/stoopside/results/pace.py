import math
from collections.abc import Mapping
from datetime import date, timedelta

from stoopside.campaigns.models import Campaign, CampaignStatus
from stoopside.results.schemas import DayTotal

MAX_FILLED_DAY_COUNT = 366


def compute_needed_pace(campaign: Campaign, remaining_doors: int, today: date) -> int | None:
    """Return the doors per day, today and the last day included, that reach the target."""
    day_count = (campaign.ends_on - max(today, campaign.starts_on)).days + 1
    if day_count < 1 or campaign.status == CampaignStatus.CLOSED:
        return None
    return math.ceil(max(remaining_doors, 0) / day_count)


def list_day_totals(
    campaign: Campaign, knocked_by_day: Mapping[date, int], today: date
) -> list[DayTotal]:
    """List the days that have logs, and the campaign's other days so far with zero."""
    first_day = min([campaign.starts_on, *knocked_by_day])
    last_day = max([min(today, campaign.ends_on), *knocked_by_day])
    day_count = min((last_day - first_day).days + 1, MAX_FILLED_DAY_COUNT)
    days = {last_day - timedelta(days=offset) for offset in range(day_count)}
    return [
        DayTotal(day=day, knocked=knocked_by_day.get(day, 0))
        for day in sorted(days.union(knocked_by_day))
    ]
