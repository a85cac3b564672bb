from datetime import UTC, datetime

import pytest

from roadstead.enums import AlertKind, Severity

pytestmark = pytest.mark.time_machine("2026-06-01T00:00Z", tick=False)

JUNE_1 = {"from": "2026-06-01T00:00+02:00", "to": "2026-06-02T00:00+02:00"}
JUNE_2 = {"from": "2026-06-02T00:00+02:00", "to": "2026-06-03T00:00+02:00"}


def list_trips(client, params=None):
    page = client.get("/trips", params=params).raise_for_status().json()
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + list_trips(client, (params or {}) | {"cursor": page["nextCursor"]})


def list_trip_ids(client, params=None):
    return [trip["id"] for trip in list_trips(client, params)]


@pytest.mark.parametrize("day", [JUNE_1, JUNE_2])
def test_trip_across_midnight_is_listed_on_both_days(client, record_trip, vehicle, day):
    trip = record_trip("2026-06-01T23:30+02:00", distance_km=60)

    assert list_trip_ids(client, day | {"vehicleId": vehicle.id}) == [str(trip.id)]
    assert list_trip_ids(client, day) == [str(trip.id)]


def test_trip_across_midnight_gives_its_distance_on_each_day(client, record_trip):
    record_trip("2026-06-01T23:40+02:00", distance_km=60)

    assert list_trips(client)[0]["days"] == [
        {"day": "2026-06-01", "distanceKm": pytest.approx(20)},
        {"day": "2026-06-02", "distanceKm": pytest.approx(40)},
    ]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        (JUNE_1, {"tripCount": 1, "distanceKm": 20, "drivingS": 1200, "idleS": 0}),
        (JUNE_2, {"tripCount": 0, "distanceKm": 40, "drivingS": 2400, "idleS": 0}),
        ({"from": JUNE_2["to"]}, {"tripCount": 0, "distanceKm": 0, "drivingS": 0, "idleS": 0}),
    ],
)
def test_totals_split_at_local_midnight(client, record_trip, params, expected):
    record_trip("2026-06-01T23:40+02:00", distance_km=60)

    assert client.get("/trips/totals", params=params).json() == pytest.approx(expected)


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [("09:00", "10:00", 0), ("09:00", "10:01", 1), ("10:03", "10:04", 1), ("10:10", "11:00", 0)],
)
def test_time_window_is_half_open(client, create_trip, vehicle, start, end, expected_count):
    create_trip(vehicle, datetime.fromisoformat("2026-05-31T10:00Z"))

    trips = list_trips(client, {"from": f"2026-05-31T{start}Z", "to": f"2026-05-31T{end}Z"})

    assert len(trips) == expected_count


@pytest.mark.parametrize("ended_at", [None, datetime.fromisoformat("2026-05-31T23:00Z")])
def test_trip_of_several_days_is_listed_on_its_last_day(client, create_trip, vehicle, ended_at):
    trip = create_trip(vehicle, datetime.fromisoformat("2026-05-25T10:00Z"), ended_at=ended_at)

    assert list_trip_ids(client, JUNE_1) == [str(trip.id)]


@pytest.mark.parametrize("limit", [1, 2, 3, 50])
def test_running_trips_precede_later_ended_trips(client, create_trip, create_vehicle, limit):
    for hour in (10, 12):
        create_trip(create_vehicle(), datetime(2026, 5, 31, hour, tzinfo=UTC), ended_at=None)
        create_trip(create_vehicle(), datetime(2026, 5, 31, hour + 1, tzinfo=UTC))

    trips = list_trips(client, {"limit": limit})

    assert [datetime.fromisoformat(trip["start"]).hour for trip in trips] == [12, 10, 13, 11]


def test_running_trip_is_not_in_a_future_window(client, record_trip):
    record_trip("2026-06-01T10:00Z", is_running=True)

    assert list_trips(client, {"from": "2026-06-01T15:00Z"}) == []


def test_vehicle_filter_applies_to_the_list_and_the_totals(client, record_trip, create_vehicle):
    record_trip("2026-06-01T10:00Z")
    params = JUNE_1 | {"vehicleId": create_vehicle().id}

    assert list_trips(client, params) == []
    assert client.get("/trips/totals", params=params).json()["distanceKm"] == 0


def test_trip_has_its_alert_count_and_highest_severity(client, vehicle, create_trip, create_alert):
    trip = create_trip(vehicle)
    for severity in (Severity.WARNING, Severity.CRITICAL, Severity.INFO):
        create_alert(vehicle, trip_id=trip.id, severity=severity)

    [item] = list_trips(client)

    assert (item["alertCount"], item["highestAlertSeverity"]) == (3, "critical")


def test_idle_alert_gives_the_period_of_its_episode(client, vehicle, create_trip, create_alert):
    episode = {"recorded_at": datetime.fromisoformat("2026-05-31T10:10Z"), "limit": 10, "value": 24}
    create_alert(vehicle, trip_id=create_trip(vehicle).id, kind=AlertKind.IDLE, **episode)

    assert list_trips(client)[0]["idlePeriods"] == [
        {"start": "2026-05-31T10:00:00Z", "end": "2026-05-31T10:24:00Z"}
    ]


def test_operator_keeps_only_their_own_trips_of_a_reassigned_vehicle(
    client, create_client, create_user, create_operator, record_trip, vehicle
):
    user = create_user("operator")
    vehicle_url = f"/vehicles/{vehicle.id}"
    client.patch(vehicle_url, json={"operatorId": str(create_operator(user_id=user.id).id)})
    own_trip = record_trip("2026-06-01T08:00Z", distance_km=3)
    client.patch(vehicle_url, json={"operatorId": str(create_operator(name="Ana Silva").id)})
    record_trip("2026-06-01T10:00Z")
    operator_client = create_client(user)

    assert list_trip_ids(operator_client, JUNE_1) == [str(own_trip.id)]
    assert operator_client.get("/trips/totals").json()["distanceKm"] == pytest.approx(3)
    assert len(operator_client.get(f"/trips/{own_trip.id}").json()["path"]) == 4
