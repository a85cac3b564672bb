import pytest

from tests.rules.scenario import Scenario, build_position, build_track


def build_speed_track(speeds_kmh, interval_s=1, **fields):
    return [
        build_position(index * interval_s, index * 10, speed_kmh, **fields)
        for index, speed_kmh in enumerate(speeds_kmh)
    ]


@pytest.mark.parametrize(
    ("speeds_kmh", "interval_s", "expected"),
    [
        ([60, 44], 1, [("harsh_brake", 0.45)]),
        ([60, 45], 1, []),
        ([20, 35], 1, [("harsh_accel", 0.42)]),
        ([20, 34], 1, []),
        ([60, 0], 1, []),
        ([60, 0], 3, [("harsh_brake", 0.57)]),
        ([90, 0], 4, []),
        ([60, 59], 0.05, []),
    ],
)
def test_harsh_event_is_derived_from_reported_speeds(speeds_kmh, interval_s, expected):
    scenario = Scenario(build_speed_track(speeds_kmh, interval_s))

    assert [(alert.kind, alert.value) for alert in scenario.alerts] == expected


def test_derived_speeds_give_no_harsh_event():
    assert Scenario(build_track([0, 16, 32, 42], interval_s=1)).alerts == []


def test_speed_noise_with_ignition_off_gives_no_harsh_event():
    assert Scenario(build_speed_track([0, 20, 0], ignition=False)).alerts == []


@pytest.mark.parametrize(("offset_s", "expected_count"), [(10, 1), (11, 2)])
def test_harsh_events_are_limited_to_one_per_ten_seconds(offset_s, expected_count):
    positions = [
        *build_speed_track([60, 40, 20]),
        build_position(offset_s, 30, event="harsh_brake"),
    ]

    assert len(Scenario(positions).alerts) == expected_count


@pytest.mark.parametrize(
    ("event", "expected"),
    [
        ("harsh_brake", "warning"),
        ("harsh_accel", "warning"),
        ("sos", "critical"),
        ("power_cut", "critical"),
    ],
)
def test_device_event_without_a_fix_is_an_alert_at_the_last_fix(event, expected):
    [alert] = Scenario([build_position(0, 0), build_position(10, None, event=event)]).alerts

    assert (alert.kind, alert.severity, alert.fix.latitude) == (event, expected, 52.0)


def test_harsh_event_does_not_suppress_sos():
    positions = [build_position(0, 0, event="harsh_brake"), build_position(2, 0, event="sos")]

    assert Scenario(positions).alert_kinds == ["harsh_brake", "sos"]


def test_repeated_alarm_is_one_alert():
    assert Scenario(build_track([0, 0, 0], event="sos")).alert_kinds == ["sos"]
