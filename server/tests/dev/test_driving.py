from datetime import datetime
from itertools import pairwise

import pytest

from dev.demo.fleet import FLEET_TIMEZONE, load_fleet
from dev.driving.reports import HISTORY_INTERVALS, LIVE_INTERVALS, list_reports
from dev.driving.visits import plan_visits
from roadstead.rules.geometry import get_distance_m

HOUR_S = 3600
DAY_S = 24 * HOUR_S
SUNDAY = int(datetime(2027, 1, 10, tzinfo=FLEET_TIMEZONE).timestamp())
NIGHT_VAN = next(vehicle for vehicle in load_fleet() if vehicle.name == "Van 06")


def get_status(vehicle, timestamp):
    reports = list_reports(vehicle, timestamp - 900, timestamp, HISTORY_INTERVALS)
    if not reports:
        return "offline"
    if not reports[-1].ignition:
        return "parked"
    return "online" if reports[-1].speed_kmh >= 5 else "idle"


def get_implied_speed_kmh(first, second):
    distance_m = get_distance_m(first.latitude, first.longitude, second.latitude, second.longitude)
    return 3.6 * distance_m / (second.recorded_at - first.recorded_at).total_seconds()


def test_all_four_statuses_occur_at_every_hour():
    status_counts = [
        len({get_status(vehicle, SUNDAY + hour * HOUR_S) for vehicle in load_fleet()})
        for hour in range(24)
    ]

    assert status_counts == [4] * 24


def test_reports_do_not_depend_on_how_the_time_range_is_split():
    before_restart = list_reports(NIGHT_VAN, SUNDAY - HOUR_S, SUNDAY + 7, LIVE_INTERVALS)
    after_restart = list_reports(NIGHT_VAN, SUNDAY + 7, SUNDAY + HOUR_S, LIVE_INTERVALS)

    uninterrupted = list_reports(NIGHT_VAN, SUNDAY - HOUR_S, SUNDAY + HOUR_S, LIVE_INTERVALS)

    assert before_restart + after_restart == uninterrupted


def test_live_driving_continues_the_history_without_a_position_jump():
    history = list_reports(NIGHT_VAN, SUNDAY - 4 * DAY_S, SUNDAY, HISTORY_INTERVALS)
    live = list_reports(NIGHT_VAN, SUNDAY, SUNDAY + HOUR_S, LIVE_INTERVALS)

    speeds_kmh = [get_implied_speed_kmh(*pair) for pair in pairwise(history + live)]

    assert 40 < max(speeds_kmh) < 140


@pytest.mark.parametrize("hour", [0, 4, 11, 19, 23])
def test_a_rail_yard_visit_starts_75_s_after_the_simulation(hour):
    start = SUNDAY + hour * HOUR_S

    visits = plan_visits(start)

    assert min(waypoints[0].timestamp for waypoints in visits.values()) - start == 75
