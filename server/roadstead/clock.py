from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(timezone: str) -> date:
    return datetime.now(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    """Return local midnight of `day` in UTC, so that differences span daylight-saving changes."""
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)
