from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.environment import TIME_ZONE

SATURDAY = 5


def get_local_date(day_offset: int) -> date:
    return datetime.now(ZoneInfo(TIME_ZONE)).date() + timedelta(days=day_offset)


def get_local_time(day_offset: int, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(get_local_date(day_offset), time(hour, minute), ZoneInfo(TIME_ZONE))


def count_days_to_next_saturday() -> int:
    return (SATURDAY - get_local_date(0).weekday()) % 7 or 7
