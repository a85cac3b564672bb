from datetime import UTC, datetime

import pytest

from roadstead.enums import Severity, VehicleStatus

# 00:30 on 9 January in the workspace's time zone.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 8, 23, 30, tzinfo=UTC), tick=False)


def test_vehicles_are_counted_by_status(client, create_located_vehicle, create_vehicle):
    create_located_vehicle(VehicleStatus.ONLINE)
    create_located_vehicle(VehicleStatus.PARKED, archived=True)
    create_vehicle()

    counts = client.get("/dashboard").json()["fleet"]["statusCounts"]

    assert counts == {"online": 1, "idle": 0, "parked": 0, "offline": 1}


def test_cards_list_active_vehicles_first(client, create_located_vehicle):
    create_located_vehicle(VehicleStatus.ONLINE, name="D")
    create_located_vehicle(VehicleStatus.IDLE, name="C")
    create_located_vehicle(VehicleStatus.PARKED, name="B")
    create_located_vehicle(VehicleStatus.OFFLINE, name="A")

    vehicles = client.get("/dashboard").json()["fleet"]["vehicles"]

    assert [vehicle["name"] for vehicle in vehicles] == ["C", "D", "A", "B"]


@pytest.mark.parametrize("online_count", [0, 6, 11])
def test_cards_are_limited_to_ten(client, create_located_vehicle, online_count):
    for index in range(11):
        create_located_vehicle(
            VehicleStatus.ONLINE if index < online_count else VehicleStatus.PARKED
        )

    assert len(client.get("/dashboard").json()["fleet"]["vehicles"]) == 10


def test_alerts_are_counted_from_local_midnight(client, create_alert, vehicle):
    create_alert(
        vehicle, severity=Severity.INFO, recorded_at=datetime(2027, 1, 8, 22, 59, tzinfo=UTC)
    )
    create_alert(
        vehicle, severity=Severity.CRITICAL, recorded_at=datetime(2027, 1, 8, 23, tzinfo=UTC)
    )

    counts = client.get("/dashboard").json()["alerts"]["todayCounts"]

    assert counts == {"critical": 1, "warning": 0, "info": 0}


def test_latest_alerts_are_limited_to_ten(client, create_alert, vehicle):
    for _ in range(11):
        create_alert(vehicle)

    assert len(client.get("/dashboard").json()["alerts"]["latest"]) == 10


def test_operator_distance_counts_only_own_driving(
    create_client, create_user, create_operator, create_daily_total, vehicle
):
    user = create_user("operator")
    operator = create_operator(user=user)
    create_daily_total(vehicle, "2027-01-09", operator_id=operator.id, distance_km=12)
    create_daily_total(vehicle, "2027-01-09", distance_km=30)

    today = create_client(user).get("/dashboard").json()["days"][-1]

    assert today == {"day": "2027-01-09", "distanceKm": 12, "tripCount": 1}


def test_inspector_gets_no_live_sections(create_client, create_user):
    dashboard = create_client(create_user("inspector")).get("/dashboard").json()

    assert (dashboard["fleet"], dashboard["alerts"]) == (None, None)
