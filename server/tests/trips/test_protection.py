from datetime import timedelta

import pytest

from roadstead.clock import get_current_time
from tests.responses import get_error, list_field_errors

pytestmark = pytest.mark.time_machine("2026-06-01T00:00Z", tick=False)


@pytest.fixture
def trip(record_trip):
    return record_trip("2026-06-01T10:00Z")


@pytest.fixture
def protected_trip(client, trip):
    protect_trip(client, trip, reason="Insurance claim").raise_for_status()
    return trip


def protect_trip(client, trip, **fields):
    return client.patch(f"/trips/{trip.id}", json={"protected": True} | fields)


def test_list_shows_who_protected_a_trip_when_and_why(client, protected_trip, record_trip):
    record_trip("2026-06-01T12:00Z")

    items = client.get("/trips/protected").json()["items"]

    assert [item["protection"] for item in items] == [
        {
            "protectedAt": "2026-06-01T10:12:00Z",
            "protectedByName": "Maya Okafor",
            "reason": "Insurance claim",
        }
    ]


def test_list_pages_from_the_most_recently_protected(client, create_trip, vehicle):
    older_trip = create_trip(vehicle, protected_at=get_current_time() - timedelta(days=1))
    newer_trip = create_trip(vehicle, protected_at=get_current_time())

    first_page = client.get("/trips/protected", params={"limit": 1}).json()
    second_page = client.get("/trips/protected", params={"cursor": first_page["nextCursor"]}).json()

    assert [item["id"] for item in first_page["items"]] == [str(newer_trip.id)]
    assert [item["id"] for item in second_page["items"]] == [str(older_trip.id)]


@pytest.mark.parametrize("fields", [{}, {"reason": None}, {"reason": "  "}])
def test_reason_is_optional(client, trip, fields):
    assert protect_trip(client, trip, **fields).json()["protection"]["reason"] is None


def test_long_reason_is_a_field_error(client, trip):
    response = protect_trip(client, trip, reason="x" * 201)

    assert list_field_errors(response) == [("reason", "string_too_long")]


def test_first_protection_is_kept(create_client, create_user, protected_trip):
    other_client = create_client(create_user("manager", name="Jon Berg"))

    protection = protect_trip(other_client, protected_trip).json()["protection"]

    assert protection["protectedByName"] == "Maya Okafor"
    assert protection["reason"] == "Insurance claim"


def test_removing_protection_takes_the_trip_off_the_list(client, protected_trip):
    response = client.patch(f"/trips/{protected_trip.id}", json={"protected": False})

    assert response.json()["protection"] is None
    assert client.get("/trips/protected").json()["items"] == []


def test_running_trip_cannot_be_protected(client, record_trip):
    response = protect_trip(client, record_trip("2026-06-01T10:00Z", is_running=True))

    assert get_error(response) == (409, "trip_running")


@pytest.mark.parametrize("role", ["admin", "manager", "inspector"])
def test_managers_and_inspectors_get_the_path(create_client, create_user, protected_trip, role):
    detail = create_client(create_user(role)).get(f"/trips/{protected_trip.id}").json()

    assert (detail["locked"], len(detail["path"])) == (False, 3)


def test_dispatcher_gets_no_path_outline_or_reason(create_client, create_user, protected_trip):
    client = create_client(create_user("dispatcher"))

    detail = client.get(f"/trips/{protected_trip.id}").json()
    [item] = client.get("/trips").json()["items"]

    assert (detail["path"], detail["outline"], detail["protection"]) == ([], [], None)
    assert (item["locked"], item["outline"], item["protection"]) == (True, [], None)


def test_dispatcher_gets_the_summary_and_alerts(
    create_client, create_user, create_alert, vehicle, protected_trip
):
    create_alert(vehicle, trip_id=protected_trip.id)

    detail = create_client(create_user("dispatcher")).get(f"/trips/{protected_trip.id}").json()

    assert (detail["distanceKm"], len(detail["alerts"])) == (pytest.approx(2), 1)


def test_snapshot_omits_the_trail_of_a_protected_trip_that_runs_again(
    create_client, create_user, tracker, protected_trip
):
    tracker.send_position(ts="2026-06-01T10:03Z", lat=52.02)
    client = create_client(create_user("dispatcher"))

    snapshot = client.get(f"/vehicles/{protected_trip.vehicle_id}/snapshot").json()

    assert (snapshot["currentTrip"]["locked"], snapshot["trail"]) == (True, [])
