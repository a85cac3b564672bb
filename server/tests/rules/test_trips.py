from datetime import datetime

import pytest

from roadstead.rules.outline import get_outline
from tests.rules.scenario import START, Scenario, build_position, build_track

DRIVE_AND_PARK = [*build_track([0, 100]), build_position(20, 200, ignition=False)]


def build_motion_track(north_values_m, interval_s=10, **fields):
    return build_track(north_values_m, interval_s, ignition=None, **fields)


def test_trip_starts_when_ignition_turns_on():
    scenario = Scenario([build_position(0, 0, ignition=False), build_position(60, 0)])

    assert scenario.trip_spans == [(60, None)]


@pytest.mark.parametrize(
    ("offset_s", "ignition", "expected"),
    [
        (319, False, [(0, None)]),
        (320, False, [(0, 20)]),
        (319, True, [(0, None)]),
        (320, True, [(0, 20), (320, None)]),
    ],
)
def test_trip_ends_at_ignition_off_after_five_minutes(offset_s, ignition, expected):
    scenario = Scenario([*DRIVE_AND_PARK, build_position(offset_s, 200, ignition=ignition)])

    assert scenario.trip_spans == expected


def test_drift_after_ignition_off_is_not_part_of_the_trip():
    drift = build_track([220, 200] * 20, offset_s=30, ignition=False)

    assert Scenario(DRIVE_AND_PARK + drift).trip_distances_m == [200]


@pytest.mark.parametrize(
    ("gap_s", "expected"),
    [(899, [(0, None)]), (900, [(0, 0), (900, None)]), (32_400, [(0, 0), (32_400, None)])],
)
def test_reporting_gap_ends_the_trip_at_its_last_fix(gap_s, expected):
    assert Scenario(build_track([0, 0], interval_s=gap_s)).trip_spans == expected


@pytest.mark.parametrize("ignition", [False, None])
def test_parked_drift_is_no_trip(ignition):
    assert Scenario(build_track([0, 20] * 240, ignition=ignition)).trips == []


def test_ignition_reports_without_a_fix_start_and_end_a_trip():
    positions = [
        build_position(0, 0, ignition=False),
        build_position(7200, None, ignition=True),
        build_position(7230, 300, ignition=None),
        build_position(7260, None, ignition=False),
        build_position(7560, 300, ignition=None),
    ]

    scenario = Scenario(positions)

    assert (scenario.trip_spans, scenario.trip_distances_m) == ([(7200, 7260)], [300])


def test_report_without_a_fix_does_not_bridge_a_gap():
    positions = [build_position(0, 0), build_position(3600, None), build_position(3610, 80_000)]

    assert Scenario(positions).trip_distances_m == [0, 0]


def test_motion_trip_runs_from_the_last_stationary_fix_to_the_stop():
    scenario = Scenario(build_motion_track([0, 0, 0, *range(40, 441, 40), *[440] * 30]))

    assert (scenario.trip_spans, scenario.trip_distances_m) == ([(20, 130)], [440])


def test_motion_trip_excludes_drift_before_and_after_it():
    scenario = Scenario(build_motion_track([20, 0] * 50 + [200, 400] + [600, 580] * 50))

    assert scenario.trip_distances_m == [600]


def test_motion_trip_continues_after_a_stop_under_five_minutes():
    scenario = Scenario(build_motion_track([0, 200, *[400] * 30, 600]))

    assert scenario.trip_distances_m == [600]


def test_motion_trip_continues_between_sparse_fixes():
    scenario = Scenario(build_motion_track([0, 5000, 10_000], interval_s=600))

    assert scenario.trip_distances_m == [10_000]


@pytest.mark.parametrize(("distance_m", "expected"), [(199, []), (201, [201])])
def test_motion_trip_under_200_m_is_dropped(distance_m, expected):
    assert Scenario(build_motion_track([0] + [distance_m] * 40)).trip_distances_m == expected


def test_motion_trip_does_not_bridge_a_gap():
    positions = build_motion_track([0, 300]) + build_motion_track([9000, 9400], offset_s=1000)

    assert Scenario(positions).trip_distances_m == [300, 400]


def test_relocation_starts_no_motion_trip():
    assert Scenario(build_motion_track([0, 0] + [50_000] * 5)).trips == []


def test_first_ignition_report_continues_the_motion_trip():
    positions = [*build_motion_track([0, 300]), build_position(20, 600, ignition=True)]

    assert Scenario(positions).trip_distances_m == [600]


def test_time_is_split_into_driving_and_idle_without_parked_time():
    positions = [
        build_position(0, 0, 0),
        build_position(30, 20, 40),
        build_position(90, 700, 0, ignition=False),
        build_position(150, 700, 0),
    ]

    [total] = Scenario(positions).trips[0].day_totals

    assert (total.driving_s, total.idle_s, total.max_speed_kmh) == (60, 30, 40)


@pytest.mark.parametrize("interval_s", [60, 720])
@pytest.mark.parametrize("started_at", ["2027-03-27T23:30+01:00", "2027-03-28T23:30+02:00"])
def test_totals_split_at_local_midnight(started_at, interval_s):
    offset_s = datetime.fromisoformat(started_at).timestamp() - START
    north_values_m = range(0, 60_001, interval_s * 1000 // 60)

    [trip] = Scenario(build_track(north_values_m, interval_s, offset_s)).trips

    assert [round(total.distance_m) for total in trip.day_totals] == [30_000, 30_000]


def test_outline_of_a_long_trip_is_short_and_keeps_both_ends():
    outline = get_outline(Scenario(build_track(range(0, 111_201, 50))).trips[0])

    assert 25 <= len(outline) <= 49
    assert (outline[0], outline[-1]) == ((52.0, 13.0), (53.00004, 13.0))
