"""Converts a route to timed waypoints, with acceleration, turns and red lights."""

import math
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise
from random import Random
from typing import NamedTuple

from dev.demo.city import Point
from dev.driving.streets import Road, interpolate_point
from roadstead.rules.fixes import KMH_PER_METER_PER_SECOND

NORMAL_ACCELERATION_MPS2 = 1.4
TURN_SPEED_KMH = 18
MIN_TURN_ANGLE = 40
RED_LIGHT_PROBABILITY = 0.16
# A smaller speed change is spread over the whole step and gets no waypoint of its own.
MIN_RAMP_SPEED_CHANGE_KMH = 15
# From or to standstill in 2 s, which is 0.54 g.
HARSH_SPEED_KMH = 38
HARSH_DISTANCE_M = 10.5
HARSH_ACCELERATION_MPS2 = 6.0
MIN_HARSH_ROAD_LENGTH_M = 150
DOWNSAMPLE_INTERVAL_S = 120
DOWNSAMPLE_ANGLE = 20


class Incident(Enum):
    SPEEDING = auto()
    SEVERE_SPEEDING = auto()
    HARSH_BRAKING = auto()
    HARSH_ACCELERATION = auto()
    LONG_IDLE = auto()


EXCESS_SPEED_KMH: dict[Incident | None, tuple[int, int]] = {
    Incident.SPEEDING: (8, 16),
    Incident.SEVERE_SPEEDING: (22, 28),
}
COMPLIANT_EXCESS_SPEED_KMH = (-6, 0)


class Waypoint(NamedTuple):
    """A vehicle's state at `timestamp` (Unix seconds). Acceleration is constant until the next."""

    timestamp: int
    point: Point
    speed_kmh: float
    heading: int
    ignition: bool


@dataclass(slots=True)
class Step:
    """The part of `road` from `start_m` to `end_m`, and the wait at its end."""

    road: Road
    start_m: float
    end_m: float
    cruise_speed_kmh: float
    end_speed_kmh: float
    wait_s: int = 0
    acceleration_mps2: float = NORMAL_ACCELERATION_MPS2

    def get_reachable_speed(self, speed_kmh: float) -> float:
        """Return the speed after accelerating from `speed_kmh` over the whole step."""
        gain = (
            2 * self.acceleration_mps2 * (self.end_m - self.start_m) * KMH_PER_METER_PER_SECOND**2
        )
        return math.sqrt(speed_kmh**2 + gain)

    def get_ramp_length(self, low_speed_kmh: float, high_speed_kmh: float) -> float:
        """Return the metres needed to change between the two speeds."""
        gain = high_speed_kmh**2 - low_speed_kmh**2
        return gain / (2 * self.acceleration_mps2 * KMH_PER_METER_PER_SECOND**2)


def drive_route(route: list[Road], incident: Incident | None, random: Random) -> list[Waypoint]:
    """Return the waypoints from standstill to standstill, starting at timestamp 0."""
    steps = _plan_steps(route, incident, random)
    if incident in (Incident.HARSH_BRAKING, Incident.HARSH_ACCELERATION):
        _insert_harsh_event(steps, incident, random)
    for next_step, step in pairwise(reversed(steps)):
        entry_limit_kmh = next_step.get_reachable_speed(next_step.end_speed_kmh)
        step.end_speed_kmh = min(step.end_speed_kmh, entry_limit_kmh)

    waypoints = [Waypoint(0, route[0].start, 0, route[0].heading, ignition=True)]
    for step in steps:
        _append_waypoints(waypoints, step)
    return waypoints


def downsample_waypoints(waypoints: list[Waypoint]) -> list[Waypoint]:
    """Keep the stops and the corners, and about one waypoint per DOWNSAMPLE_INTERVAL_S."""
    samples = [waypoints[0]]
    heading = waypoints[0].heading
    for waypoint, next_waypoint in pairwise(waypoints[1:]):
        if (
            0 in (waypoint.speed_kmh, samples[-1].speed_kmh)
            or _get_heading_change(heading, next_waypoint.heading) >= DOWNSAMPLE_ANGLE
            or waypoint.timestamp - samples[-1].timestamp >= DOWNSAMPLE_INTERVAL_S
        ):
            samples.append(waypoint)
            heading = next_waypoint.heading
    return [*samples, waypoints[-1]]


def _get_heading_change(first_heading: int, second_heading: int) -> float:
    return abs(math.remainder(second_heading - first_heading, 360))


def _plan_steps(route: list[Road], incident: Incident | None, random: Random) -> list[Step]:
    excess_range = EXCESS_SPEED_KMH.get(incident, COMPLIANT_EXCESS_SPEED_KMH)
    steps = []
    for road in route:
        if road.zone_limit_kmh is None:
            speed_kmh = road.speed_kmh * random.uniform(0.86, 1.1)
        else:
            speed_kmh = road.zone_limit_kmh + random.uniform(*excess_range)
        steps.append(Step(road, 0, road.length_m, speed_kmh, end_speed_kmh=0))

    for step, next_step in pairwise(steps):
        step.end_speed_kmh = min(step.cruise_speed_kmh, next_step.cruise_speed_kmh)
        if step.road.ends_at_traffic_light and random.random() < RED_LIGHT_PROBABILITY:
            step.end_speed_kmh = 0
            step.wait_s = random.randint(8, 35)
        elif _get_heading_change(step.road.heading, next_step.road.heading) >= MIN_TURN_ANGLE:
            step.end_speed_kmh = TURN_SPEED_KMH
    return steps


def _insert_harsh_event(steps: list[Step], incident: Incident, random: Random) -> None:
    """Split one step at its midpoint for an abrupt stop or an abrupt start."""
    indexes = [
        index
        for index, step in enumerate(steps)
        if step.end_m >= MIN_HARSH_ROAD_LENGTH_M and step.road.zone_limit_kmh is None
    ]
    if not indexes:
        return
    index = random.choice(indexes)
    step = steps[index]
    middle_m = step.end_m / 2
    step.start_m = middle_m + HARSH_DISTANCE_M
    speed_kmh = HARSH_SPEED_KMH * random.uniform(0.92, 1.05)
    approach = Step(step.road, 0, middle_m, speed_kmh, speed_kmh)
    event = Step(step.road, middle_m, step.start_m, speed_kmh, speed_kmh)
    event.acceleration_mps2 = HARSH_ACCELERATION_MPS2
    stopping_step = event if incident is Incident.HARSH_BRAKING else approach
    stopping_step.end_speed_kmh = 0
    stopping_step.wait_s = 5
    steps[index:index] = [approach, event]


def _append_waypoints(waypoints: list[Waypoint], step: Step) -> None:
    """Append the corners of a trapezoidal speed profile over `step`."""
    start_kmh = waypoints[-1].speed_kmh
    reachable_kmh = step.get_reachable_speed(start_kmh)
    end_kmh = min(step.end_speed_kmh, reachable_kmh)
    peak_kmh = min(step.cruise_speed_kmh, math.sqrt((reachable_kmh**2 + end_kmh**2) / 2))

    profile = []
    if peak_kmh - start_kmh >= MIN_RAMP_SPEED_CHANGE_KMH or start_kmh == end_kmh == 0:
        profile.append((step.start_m + step.get_ramp_length(start_kmh, peak_kmh), peak_kmh))
    if peak_kmh - end_kmh >= MIN_RAMP_SPEED_CHANGE_KMH:
        profile.append((step.end_m - step.get_ramp_length(end_kmh, peak_kmh), peak_kmh))
    profile.append((step.end_m, end_kmh))

    road, previous_offset_m = step.road, step.start_m
    for offset_m, speed_kmh in profile:
        previous = waypoints[-1]
        mean_speed_mps = (previous.speed_kmh + speed_kmh) / 2 / KMH_PER_METER_PER_SECOND
        duration_s = max(1, round((offset_m - previous_offset_m) / mean_speed_mps))
        point = interpolate_point(road.start, road.end, offset_m / road.length_m)
        timestamp = previous.timestamp + duration_s
        waypoints.append(Waypoint(timestamp, point, speed_kmh, road.heading, ignition=True))
        previous_offset_m = offset_m
    if step.wait_s:
        waypoints.append(waypoints[-1]._replace(timestamp=waypoints[-1].timestamp + step.wait_s))
