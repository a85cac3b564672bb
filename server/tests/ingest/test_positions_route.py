from datetime import UTC, datetime, timedelta

import pytest

from tests.clock import NOW

EARLIER = datetime(2027, 1, 8, 11, 59, tzinfo=UTC)
POSITION = {"ts": EARLIER, "lat": 52.0, "lon": 13.0}


def test_position_is_stored_as_reported(tracker, vehicle, list_stored_positions):
    response = tracker.send_position(ts=EARLIER, speedKmh=42.5, heading=90, satellites=11)

    assert response == {"acceptedCount": 1, "rejectedPositions": [], "commands": []}
    assert list_stored_positions() == [(vehicle.id, EARLIER, NOW, 52, 13, 42.5, 90, 11, True, None)]


@pytest.mark.parametrize(
    "timestamp", ["2027-01-08T12:59:00+01:00", "2027-01-08T11:59:00", "2007-05-25T11:59:00Z"]
)
def test_timestamp_is_normalized(tracker, list_stored_positions, timestamp):
    tracker.send_position(ts=timestamp)

    assert list_stored_positions()[0].recorded_at == EARLIER


def test_resent_batch_is_accepted_and_enters_the_outbox_once(tracker, count_outbox_positions):
    body = {"positions": [POSITION, POSITION, POSITION | {"ts": NOW}]}

    responses = [tracker.post_body(body).json() for _ in range(2)]

    assert [response["acceptedCount"] for response in responses] == [3, 3]
    assert count_outbox_positions() == 2


@pytest.mark.parametrize(
    ("position", "reason"),
    [
        (POSITION | {"lat": 0, "lon": 0}, "zero_coordinates"),
        (POSITION | {"lat": 91}, "out_of_range"),
        (POSITION | {"ts": "9999-12-31T23:59:59-23:00"}, "future_timestamp"),
        (POSITION | {"ts": "0001-01-01T00:00:00+23:00"}, "older_than_retention"),
        (POSITION | {"lat": "north"}, "malformed"),
        (None, "malformed"),
    ],
)
def test_invalid_position_is_rejected_alone(tracker, list_stored_positions, position, reason):
    response = tracker.post_body({"positions": [position, POSITION | {"ts": NOW}]}).json()

    [rejection] = response["rejectedPositions"]
    assert (rejection["index"], rejection["reason"]) == (0, reason)
    assert [row.recorded_at for row in list_stored_positions()] == [NOW]


def test_malformed_position_names_its_field(tracker):
    response = tracker.post_body({"positions": [{"ts": NOW, "latitude": 52, "lon": 13}]}).json()

    assert response["rejectedPositions"][0]["message"] == "lat: Field required"


def test_rejections_are_counted_on_the_device(client, tracker):
    tracker.send_positions([(0, 0), (91, 13)])
    tracker.send_positions([(0, 0)])

    device = client.get(f"/devices/{tracker.device.id}").json()
    assert device["rejectionCounts"] == {"zero_coordinates": 2, "out_of_range": 1}
    assert device["lastRejectedAt"] == "2027-01-08T12:00:00Z"


def test_request_without_positions_updates_last_seen(tracker):
    tracker.send_positions([])

    assert tracker.device.last_seen_at == NOW


def test_unassigned_device_is_acknowledged_but_stores_nothing(client, tracker, vehicle):
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})

    assert tracker.send_position()["rejectedPositions"][0]["reason"] == "device_unassigned"


def test_moved_device_stores_only_fixes_from_after_the_move(
    client, tracker, create_vehicle, list_stored_positions
):
    new_vehicle = create_vehicle()
    client.patch(f"/vehicles/{new_vehicle.id}", json={"deviceId": str(tracker.device.id)})

    tracker.send_positions([POSITION, POSITION | {"ts": NOW}])

    assert [row[:2] for row in list_stored_positions()] == [(new_vehicle.id, NOW)]


@pytest.mark.parametrize("is_one_request", [True, False])
def test_reports_with_one_timestamp_are_merged(tracker, list_stored_positions, is_one_request):
    tracker.send_position(ts=NOW)
    reports = [POSITION | {"lat": None, "lon": None, "event": "sos"}, POSITION]

    for positions in [reports] if is_one_request else [reports[:1], reports[1:]]:
        tracker.send_positions(positions)

    rows = list_stored_positions()
    assert [(row.latitude, row.event) for row in rows] == [(52, "sos"), (52, None)]


def test_timestamp_of_the_previous_device_is_a_duplicate(
    client, session, tracker, vehicle, create_tracker, list_stored_positions
):
    tracker.send_position(ts=NOW, lat=52.2)
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})
    session.expire_all()
    new_tracker = create_tracker(vehicle)
    new_tracker.send_position(ts=EARLIER, lat=52.1)

    new_tracker.send_position(ts=NOW, lat=52.3)

    assert [row.latitude for row in list_stored_positions()] == [52.1, 52.2]


def test_same_fix_with_ignition_off_parks_the_vehicle(client, tracker, vehicle):
    tracker.send_position(ts=NOW - timedelta(seconds=30), ignition=True)
    tracker.send_position(ts=NOW - timedelta(seconds=30), ignition=False)

    assert client.get(f"/vehicles/{vehicle.id}").json()["status"] == "parked"


def test_unknown_token_is_unauthorized(tracker):
    tracker.token = "unknown"

    assert tracker.post_body({"positions": [POSITION]}).status_code == 401


def test_archived_device_is_unauthorized(create_tracker, vehicle):
    tracker = create_tracker(vehicle, archived=True)

    assert tracker.post_body({"positions": [POSITION]}).status_code == 401


def test_request_over_1000_positions_names_the_limit(tracker):
    response = tracker.post_body({"positions": [POSITION] * 1001})

    assert response.status_code == 422
    assert "at most 1000 items" in response.json()["fieldErrors"][0]["message"]
