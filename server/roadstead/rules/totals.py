"""Trip totals, split at midnight in the workspace time zone."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from msgspec.structs import replace

from roadstead.enums import VehicleStatus
from roadstead.rules.state import DayTotal


def start_day_total(timestamp: float, speed_kmh: float, timezone: ZoneInfo) -> DayTotal:
    day = datetime.fromtimestamp(timestamp, timezone).date()
    next_midnight = datetime.combine(day + timedelta(days=1), time(), timezone).timestamp()
    return DayTotal(day, next_midnight, timestamp, timestamp, max_speed_kmh=speed_kmh)


def add_interval(
    totals: tuple[DayTotal, ...],
    ended_at: float,
    distance_m: float,
    speed_kmh: float,
    status: VehicleStatus,
    timezone: ZoneInfo,
) -> tuple[DayTotal, ...]:
    """Extend `totals` to `ended_at`. At midnight, `distance_m` is split in proportion to time."""
    *completed_totals, total = totals
    while ended_at > total.next_midnight:
        midnight = total.next_midnight
        partial_distance_m = distance_m * (midnight - total.ended_at) / (ended_at - total.ended_at)
        completed_totals.append(_extend_total(total, midnight, partial_distance_m, 0.0, status))
        distance_m -= partial_distance_m
        total = start_day_total(midnight, 0.0, timezone)
    return (*completed_totals, _extend_total(total, ended_at, distance_m, speed_kmh, status))


def add_long_idle(totals: tuple[DayTotal, ...], started_at: float) -> tuple[DayTotal, ...]:
    """Count the time from `started_at` to the end of `totals` as part of a long idle episode."""
    updated_totals = []
    for total in totals:
        overlap_s = max(total.ended_at - max(total.started_at, started_at), 0.0)
        updated_totals.append(replace(total, long_idle_s=total.long_idle_s + overlap_s))
    return tuple(updated_totals)


def _extend_total(
    total: DayTotal, ended_at: float, distance_m: float, speed_kmh: float, status: VehicleStatus
) -> DayTotal:
    elapsed_s = ended_at - total.ended_at
    return replace(
        total,
        ended_at=ended_at,
        distance_m=total.distance_m + distance_m,
        driving_s=total.driving_s + (elapsed_s if status is VehicleStatus.ONLINE else 0.0),
        idle_s=total.idle_s + (elapsed_s if status is VehicleStatus.IDLE else 0.0),
        max_speed_kmh=max(total.max_speed_kmh, speed_kmh),
    )
