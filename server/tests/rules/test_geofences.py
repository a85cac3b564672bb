import pytest

from roadstead.enums import GeofenceEvent, GeofenceType
from roadstead.rules.geofence_index import GeofenceIndex
from roadstead.rules.shapes import Circle, Polygon
from tests.rules.scenario import Scenario, build_geofence, build_position, build_track

# Both extend 100 m north and south of (52, 13).
SHAPES = [
    Circle(52, 13, 100),
    Polygon([(51.9991, 12.99), (51.9991, 13.01), (52.0009, 13.01), (52.0009, 12.99)]),
]
SPEED_ZONE = build_geofence(
    type=GeofenceType.SPEED,
    shape=Circle(52, 13, 1000),
    notify_on={GeofenceEvent.SPEEDING},
    speed_limit_kmh=60,
)


def list_speeding_alerts(speeds_kmh):
    positions = [
        build_position(index * 5, index * 90, speed_kmh)
        for index, speed_kmh in enumerate(speeds_kmh)
    ]
    return [(alert.severity, alert.value) for alert in Scenario(positions, [SPEED_ZONE]).alerts]


@pytest.mark.parametrize("shape", SHAPES)
def test_drift_at_the_boundary_gives_one_enter_and_one_exit(shape):
    positions = [
        *build_track([-300, 0], speed_kmh=40),
        *build_track([95, 105, 96, 108], offset_s=20, speed_kmh=0),
        build_position(60, 300, 40),
    ]

    assert Scenario(positions, [build_geofence(shape=shape)]).alert_kinds == ["enter", "exit"]


@pytest.mark.parametrize("shape", SHAPES)
@pytest.mark.parametrize(
    ("north_m", "speed_kmh", "expected"), [(129, 4, []), (131, 4, ["exit"]), (101, 5, ["exit"])]
)
def test_slow_vehicle_exits_only_30_m_past_the_boundary(shape, north_m, speed_kmh, expected):
    positions = build_track([90, north_m], speed_kmh=speed_kmh)

    assert Scenario(positions, [build_geofence(shape=shape)]).alert_kinds == expected


@pytest.mark.parametrize("ignition", [False, None])
@pytest.mark.parametrize(("north_m", "expected"), [(21, []), (19, ["enter"])])
def test_parked_vehicle_changes_state_only_after_100_m(ignition, north_m, expected):
    positions = build_track([120, 70, north_m], ignition=ignition)

    assert Scenario(positions, [build_geofence()]).alert_kinds == expected


@pytest.mark.parametrize(
    ("geofence_type", "expected"),
    [(GeofenceType.RESTRICTED, ["critical", "info"]), (GeofenceType.ALLOWED, ["info", "info"])],
)
def test_only_restricted_entry_is_critical(geofence_type, expected):
    scenario = Scenario(build_track([-300, 0, 300]), [build_geofence(type=geofence_type)])

    assert [alert.severity for alert in scenario.alerts] == expected


def test_notify_on_selects_the_alerts():
    geofence = build_geofence(notify_on={GeofenceEvent.EXIT})

    assert Scenario(build_track([-300, 0, 300]), [geofence]).alert_kinds == ["exit"]


def test_first_position_of_a_trip_sets_the_state_without_an_alert():
    positions = [build_position(0, -300, ignition=False), *build_track([0, 300], offset_s=60)]

    assert Scenario(positions, [build_geofence()]).alert_kinds == ["exit"]


@pytest.mark.parametrize("north_values_m", [[0, 50_000, 0], [0, 50_000, 50_000, 50_000, 50_000]])
def test_outliers_and_relocation_raise_no_alert(north_values_m):
    assert Scenario(build_track(north_values_m), [build_geofence()]).alerts == []


@pytest.mark.parametrize(
    ("speeds_kmh", "expected"),
    [
        ([65, 65, 65], [("warning", 65)]),
        ([64, 64, 64], []),
        ([90, 90], []),
        ([70, 70, 60, 70, 70], []),
        ([90, 60, 70, 70, 70], [("warning", 70)]),
    ],
)
def test_speeding_needs_ten_consecutive_seconds_at_limit_plus_five(speeds_kmh, expected):
    assert list_speeding_alerts(speeds_kmh) == expected


def test_speeding_fires_once_per_visit():
    assert list_speeding_alerts([70, 70, 70, 40, 75, 75, 75]) == [("warning", 75)]


def test_limit_plus_twenty_upgrades_the_alert_to_its_peak():
    assert list_speeding_alerts([70, 70, 70, 80, 72]) == [("critical", 80)]


def test_speeding_fires_again_on_the_next_visit():
    positions = build_track([700, 900, 1100, 900, 700], speed_kmh=72)

    assert Scenario(positions, [SPEED_ZONE]).alert_kinds == ["speeding", "speeding"]


def test_speeding_does_not_span_a_reporting_gap():
    positions = build_track([0, 500], interval_s=3600, speed_kmh=70, ignition=None)

    assert Scenario(positions, [SPEED_ZONE]).alerts == []


@pytest.mark.parametrize(
    ("shape", "point", "expected_count"),
    [
        (Circle(-16.8, 179.999, 1000), (-16.8, -179.999), 1),
        (Circle(70, 20, 50_000), (70.0, 21.3), 1),
        (Polygon([(0, 0), (0, 4), (4, 4), (1, 2), (4, 0)]), (3.0, 2.0), 0),
        (Polygon([(0, 0), (0, 4), (4, 4), (1, 2), (4, 0)]), (3.0, 3.9), 1),
    ],
)
def test_index_finds_the_containing_geofence(shape, point, expected_count):
    index = GeofenceIndex([build_geofence(shape=shape)])

    assert len(index.find_geofence_ids(*point)) == expected_count
