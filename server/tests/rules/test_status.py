import pytest

from tests.rules.scenario import START, Scenario, build_position, build_track


@pytest.mark.parametrize(
    ("ignition", "speed_kmh", "expected"),
    [
        (True, 5, "online"),
        (True, 4.9, "idle"),
        (False, 50, "parked"),
        (None, 50, "online"),
        (None, 0, "parked"),
    ],
)
def test_status_follows_ignition_and_speed(ignition, speed_kmh, expected):
    assert Scenario([build_position(0, 0, speed_kmh, ignition)]).state.status == expected


def test_missing_ignition_keeps_its_last_value():
    scenario = Scenario([build_position(0, 0, 0), build_position(10, 0, 0, ignition=None)])

    assert scenario.state.status == "idle"


def test_ignition_on_without_a_fix_does_not_restore_the_old_speed():
    positions = [
        build_position(0, 0, 50),
        build_position(10, None, ignition=False),
        build_position(20, None, ignition=True),
    ]

    assert Scenario(positions).state.status == "idle"


def test_drift_without_ignition_is_parked():
    assert Scenario(build_track([0, 20, 0, 20], ignition=None)).state.status == "parked"


def test_status_time_is_that_of_the_change():
    assert Scenario(build_track([0, 100, 200, 200, 200])).state.status_since == START + 30


def test_parking_without_ignition_dates_from_the_stop():
    state = Scenario(build_track([0, 500] + [1000] * 6, interval_s=60, ignition=None)).state

    assert (state.status, state.status_since) == ("parked", START + 120)
