import pytest

from roadstead.rules.geometry import get_distance_m
from tests.rules.scenario import Scenario, build_position, build_track


@pytest.mark.parametrize(
    ("coordinates", "expected_m"),
    [
        ((52.0, 13.0, 52.001, 13.0), 111),
        ((0.0, 179.9995, 0.0, -179.9995), 111),
        ((52.0, 13.0, -52.0, -167.0), 20_015_114),
    ],
)
def test_distance_is_the_great_circle_distance(coordinates, expected_m):
    assert round(get_distance_m(*coordinates)) == expected_m


def test_outlier_adds_no_distance():
    assert Scenario(build_track([0, 111_195, 111])).trip_distances_m == [111]


def test_outlier_still_reports_ignition():
    scenario = Scenario([build_position(0, 0), build_position(10, 50_000, ignition=False)])

    assert scenario.state.status == "parked"


def test_fixes_milliseconds_apart_count_as_one_second_apart():
    assert Scenario(build_track([0, 20], interval_s=0.01)).trip_distances_m == [20]


def test_three_consistent_outliers_relocate_without_distance():
    scenario = Scenario(build_track([0, 100, 50_000, 50_100, 50_200, 50_300]))

    assert scenario.trip_distances_m == [200]


@pytest.mark.parametrize(
    "north_values_m", [[0, 50_000, 90_000, 50_100], [0, 50_000, 50_100, 0, 50_200]]
)
def test_inconsistent_or_interrupted_outliers_do_not_relocate(north_values_m):
    assert Scenario(build_track(north_values_m)).state.outlier_filter.last_fix.latitude == 52.0


def test_missing_speed_and_heading_are_derived():
    fix = Scenario(build_track([0, -100])).state.outlier_filter.last_fix

    assert (round(fix.speed_kmh), fix.heading) == (36, 180)


def test_reported_speed_and_heading_are_kept():
    fix = Scenario(build_track([0, -100], speed_kmh=0, heading=0)).state.outlier_filter.last_fix

    assert (fix.speed_kmh, fix.heading) == (0, 0)


def test_stationary_vehicle_keeps_its_heading():
    assert Scenario(build_track([0, -100, -99])).state.outlier_filter.last_fix.heading == 180
