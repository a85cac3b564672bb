import pytest

from roadstead.tracking.trip_path import TrackPoint
from roadstead.trips.simplification import simplify_path

pytestmark = pytest.mark.time_machine("2026-06-01T00:00Z", tick=False)

START = "2026-06-01T10:00Z"


def build_points(coordinates):
    return [TrackPoint(index, lat, lon, 40, 0, 0) for index, (lat, lon) in enumerate(coordinates)]


def list_kept_timestamps(points):
    return [point.timestamp for point in simplify_path(points, max_point_count=10)]


def test_path_has_the_time_and_speed_of_each_fix(client, record_trip):
    path = client.get(f"/trips/{record_trip(START).id}").json()["path"]

    assert [(point["offsetS"], point["speedKmh"]) for point in path] == [
        (0, 60),
        (60, 60),
        (120, 60),
    ]


@pytest.mark.parametrize("is_running", [False, True])
def test_simplified_path_ends_exactly_at_the_trip_distance(
    client, record_trip, monkeypatch, is_running
):
    monkeypatch.setattr("roadstead.trips.playback.MAX_PATH_POINT_COUNT", 10)

    trip = client.get(f"/trips/{record_trip(START, 30, is_running).id}").json()

    assert len(trip["path"]) <= 10
    assert trip["path"][-1]["distanceKm"] == trip["distanceKm"] == pytest.approx(30)


def test_detail_has_only_the_alerts_of_its_trip(client, record_trip, vehicle, create_alert):
    trip = record_trip(START)
    alert = create_alert(vehicle, trip_id=trip.id)
    create_alert(vehicle)

    alerts = client.get(f"/trips/{trip.id}").json()["alerts"]

    assert [item["id"] for item in alerts] == [str(alert.id)]


@pytest.mark.parametrize(("is_running", "expected_status"), [(True, 200), (False, 404)])
def test_custodian_opens_only_the_running_trip(
    client, create_client, create_user, create_operator, record_trip, is_running, expected_status
):
    user = create_user("custodian")
    trip = record_trip(START, is_running=is_running)
    custodian_id = str(create_operator(user_id=user.id, role="custodian").id)
    client.patch(f"/vehicles/{trip.vehicle_id}", json={"custodianId": custodian_id})

    assert create_client(user).get(f"/trips/{trip.id}").status_code == expected_status


def test_trip_of_another_workspace_is_not_found(
    client, create_trip, create_vehicle, other_workspace
):
    url = f"/trips/{create_trip(create_vehicle(workspace_id=other_workspace.id)).id}"

    assert client.get(url).status_code == 404
    assert client.patch(url, json={"protected": True}).status_code == 404


def test_simplification_keeps_a_corner():
    points = build_points(
        (52 + min(index, 333) / 1e4, 13 + max(index - 333, 0) / 1e4) for index in range(1000)
    )

    assert list_kept_timestamps(points) == [0, 333, 500, 999]


def test_simplification_keeps_both_ends_of_a_stop_on_a_straight_road():
    points = build_points(
        (52 + (min(index, 100) + max(index - 220, 0)) / 1e4, 13) for index in range(1000)
    )

    assert list_kept_timestamps(points) == [0, 100, 220, 500, 999]


def test_simplification_keeps_the_top_speed_within_the_point_limit():
    points = build_points((52 + index / 1e4, 13 + index % 7 / 1e3) for index in range(36_000))
    points[12_345].speed_kmh = 41

    simplified_points = simplify_path(points, max_point_count=5000)

    assert len(simplified_points) == 5000
    assert max(point.speed_kmh for point in simplified_points) == 41


@pytest.mark.parametrize(
    ("latitudes", "expected"),
    [
        ([52.0, 52.001, 52.002], [52.0, 52.002]),
        ([52.0, 52.001, 52.002, 52.003, 52.004, 52.005, 52.006], [52.002, 52.006]),
        ([52.0, 52.001, 53.0, 52.003, 52.004, 52.005, 52.006], [52.005, 52.006]),
    ],
    ids=["whole_trip", "recent_positions", "outlier_first"],
)
def test_snapshot_trail_covers_a_bounded_number_of_positions(
    client, tracker, monkeypatch, latitudes, expected
):
    monkeypatch.setattr("roadstead.trips.trail.MAX_TRAIL_POSITION_COUNT", 5)
    tracker.send_positions([(latitude, 13.0) for latitude in latitudes])

    trail = client.get(f"/vehicles/{tracker.vehicle.id}/snapshot").json()["trail"]

    assert [point["lat"] for point in trail] == expected
