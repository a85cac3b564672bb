import pytest

pytestmark = pytest.mark.time_machine("2026-06-01T00:00Z", tick=False)

START = "2026-06-01T10:00Z"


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
