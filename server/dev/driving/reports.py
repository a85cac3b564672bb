"""Samples a vehicle's waypoints as the reports that its tracker would send."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from operator import attrgetter
from typing import NamedTuple

from dev.demo.fleet import FLEET_TIMEZONE, DemoVehicle
from dev.driving.motion import Waypoint
from dev.driving.shifts import find_home, plan_shift
from dev.driving.streets import interpolate_point
from roadstead.protocols.messages import Report


class ReportIntervals(NamedTuple):
    """Seconds between periodic reports. Each waypoint is reported as well."""

    moving_s: int
    idle_s: int
    parked_s: int


LIVE_INTERVALS = ReportIntervals(moving_s=3, idle_s=6, parked_s=15)
HISTORY_INTERVALS = ReportIntervals(moving_s=840, idle_s=180, parked_s=840)
# Older shifts are downsampled, which halves the time to seed.
FULL_DETAIL_PERIOD = timedelta(days=1)


def list_reports(
    vehicle: DemoVehicle,
    after: int,
    until: int,
    intervals: ReportIntervals,
    extra_waypoints: Sequence[Waypoint] = (),
) -> list[Report]:
    """Return the reports in (`after`, `until`], in Unix seconds.

    `extra_waypoints` are unscheduled drives between the vehicle's shifts.
    """
    waypoints = sorted([*list_shift_waypoints(vehicle, after, until), *extra_waypoints])
    return [
        _build_report(waypoint)
        for start, end in pairwise(_clip_waypoints(vehicle, waypoints, after, until))
        for waypoint in _sample_interval(vehicle, start, end, intervals, after, until)
    ]


def list_shift_waypoints(vehicle: DemoVehicle, after: int, until: int) -> list[Waypoint]:
    """Return the waypoints of every shift that can overlap (`after`, `until`]."""
    day = datetime.fromtimestamp(after, FLEET_TIMEZONE).date() - timedelta(days=1)
    last_day = datetime.fromtimestamp(until, FLEET_TIMEZONE).date()
    waypoints: list[Waypoint] = []
    while day <= last_day:
        waypoints += plan_shift(vehicle, day, downsample=last_day - day > FULL_DETAIL_PERIOD)
        day += timedelta(days=1)
    return waypoints


def _clip_waypoints(
    vehicle: DemoVehicle, waypoints: list[Waypoint], after: int, until: int
) -> list[Waypoint]:
    """Return the waypoints in the range and one on each side, parked at home if there is none."""
    at_home = Waypoint(after, find_home(vehicle), speed_kmh=0, heading=0, ignition=False)
    start_index = bisect_right(waypoints, after, key=attrgetter("timestamp"))
    end_index = bisect_left(waypoints, until + 1, key=attrgetter("timestamp"))
    first = waypoints[start_index - 1] if start_index > 0 else at_home
    if end_index < len(waypoints):
        return [first, *waypoints[start_index : end_index + 1]]
    return [first, *waypoints[start_index:], at_home._replace(timestamp=until + 1)]


def _sample_interval(
    vehicle: DemoVehicle,
    start: Waypoint,
    end: Waypoint,
    intervals: ReportIntervals,
    after: int,
    until: int,
) -> Iterator[Waypoint]:
    """Yield the periodic samples between two consecutive waypoints, then `end`."""
    if start.ignition or vehicle.reports_when_parked:
        interval_s = _get_interval(start, end, intervals)
        first_timestamp = max(start.timestamp, after) + 1
        # The IMEI sets the phase, so that the fleet does not report in the same second.
        first_timestamp += (int(vehicle.imei) - first_timestamp) % interval_s
        for timestamp in range(first_timestamp, min(end.timestamp, until + 1), interval_s):
            yield _interpolate_waypoint(start, end, timestamp)
    if end.timestamp <= until:
        yield end


def _get_interval(start: Waypoint, end: Waypoint, intervals: ReportIntervals) -> int:
    if not start.ignition:
        return intervals.parked_s
    return intervals.moving_s if start.speed_kmh or end.speed_kmh else intervals.idle_s


def _interpolate_waypoint(start: Waypoint, end: Waypoint, timestamp: int) -> Waypoint:
    if start.speed_kmh == end.speed_kmh == 0:
        return start._replace(timestamp=timestamp)
    time_fraction = (timestamp - start.timestamp) / (end.timestamp - start.timestamp)
    speed_kmh = start.speed_kmh + (end.speed_kmh - start.speed_kmh) * time_fraction
    mean_speed_ratio = (start.speed_kmh + speed_kmh) / (start.speed_kmh + end.speed_kmh)
    point = interpolate_point(start.point, end.point, time_fraction * mean_speed_ratio)
    return Waypoint(timestamp, point, speed_kmh, end.heading, ignition=True)


def _build_report(waypoint: Waypoint) -> Report:
    return Report(
        recorded_at=datetime.fromtimestamp(waypoint.timestamp, UTC),
        latitude=waypoint.point.lat,
        longitude=waypoint.point.lon,
        speed_kmh=round(waypoint.speed_kmh),
        heading=waypoint.heading,
        # Varies from 9 to 14 with the location, as the visible sky does.
        satellite_count=9 + int(waypoint.point.lat * 200) % 6,
        ignition=waypoint.ignition,
    )
