import pytest

from tests.rules.scenario import Scenario, build_position, build_track


def build_idle_track(minute_count, offset_s=0, north_m=0, **fields):
    return build_track([north_m] * (minute_count + 1), 60, offset_s, speed_kmh=0, **fields)


@pytest.mark.parametrize(("minute_count", "expected"), [(9, []), (10, [10]), (25, [25])])
def test_idle_episode_of_ten_minutes_has_one_alert_with_its_length(minute_count, expected):
    assert [alert.value for alert in Scenario(build_idle_track(minute_count)).alerts] == expected


@pytest.mark.parametrize(("minute_count", "expected_s"), [(9, 0), (25, 1500)])
def test_long_idle_time_covers_the_whole_episode(minute_count, expected_s):
    [total] = Scenario(build_idle_track(minute_count)).trips[0].day_totals

    assert total.long_idle_s == expected_s


def test_long_idle_time_splits_at_midnight():
    four_minutes_before_midnight_s = 12 * 3600 - 240

    [trip] = Scenario(build_idle_track(12, four_minutes_before_midnight_s)).trips

    assert [total.long_idle_s for total in trip.day_totals] == [240, 480]


@pytest.mark.parametrize("interruption", [{"speed_kmh": 20}, {"ignition": False}])
def test_driving_or_parking_restarts_the_episode(interruption):
    positions = [
        *build_idle_track(6),
        build_position(400, 0, **interruption),
        *build_idle_track(6, 420),
    ]

    assert Scenario(positions).alerts == []


def test_each_episode_has_its_own_alert():
    positions = [*build_idle_track(10), build_position(630, 0, 20), *build_idle_track(10, 660)]

    assert Scenario(positions).alert_kinds == ["idle", "idle"]


@pytest.mark.parametrize(("north_m", "interval_s"), [(5000, 720), (0, 3600)])
def test_unobserved_drive_or_gap_is_not_idle_time(north_m, interval_s):
    assert Scenario(build_track([0, north_m], interval_s, speed_kmh=0)).alerts == []


def test_device_without_ignition_has_no_idle_alert():
    crawl = build_track(range(0, 1500, 50), interval_s=60, ignition=None)

    assert Scenario(crawl).alerts == []
