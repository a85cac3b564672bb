from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from roadstead.database import open_session
from roadstead.models import OutboxEntry, VehicleState
from roadstead.tracking.outbox import read_outbox_head
from roadstead.tracking.service import process_outbox
from roadstead.tracking.state_store import lock_vehicles
from tests.tracking.reports import build_report, build_reports, parse_time


@pytest.fixture
def count_outbox_entries(session):
    return lambda: session.scalar(select(func.count()).select_from(OutboxEntry))


@pytest.fixture
def corrupt_vehicle(create_vehicle, create_tracker, session):
    """A vehicle with an undecodable rule state and one pending position."""
    vehicle = create_vehicle()
    vehicle.state.rule_state = b"\xc1"
    create_tracker(vehicle).post_body({"positions": [build_report("08:00", 0)]})
    return vehicle


def test_fix_at_zero_coordinates_gives_no_exit_and_no_distance(
    create_geofence, send_reports, list_alerts, list_trips
):
    create_geofence()
    zero_fix = build_report("10:00:10", 0, lat=0, lon=0)

    send_reports(build_report("10:00", 0), zero_fix, build_report("10:00:20", 0))

    assert list_alerts("kind") == []
    assert list_trips()[0]["distanceKm"] == 0


def test_fix_from_2035_does_not_block_the_marker(tracker, get_latest_position):
    tracker.send_position(ts="2035-01-01T00:00:00Z", lat=52.5)
    tracker.send_position(lat=52.001)

    assert get_latest_position()["lat"] == 52.001


def test_latest_position_has_each_value_in_its_own_field(
    vehicle, send_reports, get_latest_position, set_time
):
    set_time("10:02")

    send_reports(*build_reports("10:00", [-100, 0], speedKmh=36, heading=90, satellites=7))

    assert get_latest_position() == {
        "vehicleId": str(vehicle.id),
        "name": "Van 07",
        "plate": vehicle.plate,
        "photoUrl": None,
        "operatorName": None,
        "status": "online",
        "statusSince": "2026-06-01T10:00:00Z",
        "updatedAt": "2026-06-01T10:02:00Z",
        "ts": "2026-06-01T10:00:10Z",
        "lat": 52,
        "lon": 13,
        "speedKmh": 36,
        "heading": 90,
        "satellites": 7,
        "ignition": True,
        "address": None,
        "geofenceName": None,
    }


def test_outlier_does_not_move_the_marker(send_reports, get_latest_position):
    send_reports(*build_reports("10:00", [0, 111_195]))

    assert get_latest_position()["lat"] == 52.0


def test_daily_totals_split_at_local_midnight(send_reports, list_trips, list_daily_totals):
    reports = build_reports("21:30", range(0, 60_001, 1000), interval_s=60)

    send_reports(*reports[:20])
    send_reports(*reports[20:40])
    send_reports(*reports[40:])

    assert [round(trip["distanceKm"], 3) for trip in list_trips()] == [60]
    assert [
        (total.day.day, round(total.distance_km, 3), total.driving_s, total.trip_count)
        for total in list_daily_totals()
    ] == [(1, 30, 1800, 1), (2, 30, 1800, 0)]


def test_daily_total_spans_the_trips_of_the_day(send_reports, list_daily_totals):
    send_reports(*build_reports("10:00", [0, 200], speedKmh=72))
    send_reports(*build_reports("14:00", [200, 300], speedKmh=36))

    [total] = list_daily_totals()

    assert (total.first_start_at, total.last_stop_at) == (
        parse_time("10:00"),
        parse_time("14:00:10"),
    )
    assert (total.trip_count, total.max_speed_kmh) == (2, 72)


def test_reassignment_during_a_trip_keeps_its_operator(
    client, vehicle, create_operator, send_reports, list_alerts, list_daily_totals
):
    first_operator, second_operator = create_operator(), create_operator()
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(first_operator.id)})
    send_reports(build_report("10:00", 0))
    client.patch(f"/vehicles/{vehicle.id}", json={"operatorId": str(second_operator.id)})

    send_reports(build_report("10:01", 500, event="harsh_brake"))

    assert list_alerts("operatorId") == [str(first_operator.id)]
    assert [total.operator_id for total in list_daily_totals()] == [first_operator.id]


def test_moved_device_joins_no_segment_between_vehicles(
    client, tracker, create_vehicle, send_reports, list_trips
):
    second_vehicle = create_vehicle(name="Van B")
    send_reports(*build_reports("10:00", [0, 100]))

    client.patch(f"/vehicles/{second_vehicle.id}", json={"deviceId": str(tracker.device.id)})
    send_reports(*build_reports("10:02", [1000, 1200]))

    assert [
        (trip["vehicle"]["name"], trip["end"], round(trip["distanceKm"], 3))
        for trip in list_trips()
    ] == [("Van 07", "2026-06-01T10:00:10Z", 0.1), ("Van B", None, 0.2)]


def test_unassigning_evaluates_pending_positions_first(client, tracker, vehicle, list_trip_spans):
    tracker.post_body({"positions": [build_report("07:58", 0), build_report("07:59", 500)]})

    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})

    assert list_trip_spans() == [("07:58", "07:59")]


def test_failing_vehicle_blocks_no_other(corrupt_vehicle, vehicle, send_reports, list_trips):
    send_reports(build_report("10:00", 0))

    assert [trip["vehicleId"] for trip in list_trips()] == [str(vehicle.id)]


def test_failing_vehicle_is_logged_and_keeps_its_entries(
    corrupt_vehicle, session, caplog, count_outbox_entries
):
    process_outbox(session)

    assert str(corrupt_vehicle.id) in caplog.text
    assert count_outbox_entries() == 1


@pytest.mark.parametrize(("time_of_day", "expected_count"), [("08:00:29", 1), ("08:00:30", 0)])
def test_failed_vehicle_is_retried_after_30_s(
    corrupt_vehicle, session, set_time, count_outbox_entries, time_of_day, expected_count
):
    process_outbox(session)
    corrupt_vehicle.state.rule_state = None
    session.commit()
    set_time(time_of_day)

    process_outbox(session)

    assert count_outbox_entries() == expected_count


def test_vehicle_locked_by_another_worker_is_skipped(tracker, session, count_outbox_entries):
    tracker.post_body({"positions": [build_report("08:00", 0)]})

    with open_session() as other_session:
        lock_vehicles(other_session, [tracker.vehicle.id])
        process_outbox(session)

    assert count_outbox_entries() == 1


def test_skipped_vehicle_requests_another_pass(tracker, session):
    tracker.post_body({"positions": [build_report("08:00", 0)]})

    with open_session() as other_session:
        lock_vehicles(other_session, [tracker.vehicle.id])

        assert process_outbox(session) is True


def test_failed_vehicle_requests_no_further_pass(corrupt_vehicle, session):
    assert process_outbox(session) is False


def test_late_vehicle_taken_over_by_another_worker_is_skipped(
    monkeypatch, tracker, send_reports, session, count_outbox_entries
):
    send_reports(build_report("10:00", 0))
    tracker.post_body({"positions": [build_report("09:59", 0)]})
    lock_results = [lock_vehicles(session, [tracker.vehicle.id]), []]
    monkeypatch.setattr("roadstead.tracking.service.lock_vehicles", Mock(side_effect=lock_results))

    process_outbox(session)

    assert count_outbox_entries() == 1
    assert session.scalar(select(VehicleState.retry_at)) is None


def test_vehicle_advanced_by_another_worker_is_left_to_the_next_pass(
    monkeypatch, tracker, create_tracker, create_vehicle, session, count_outbox_entries
):
    create_tracker(create_vehicle()).post_body({"positions": [build_report("07:00", 0)]})
    tracker.post_body({"positions": build_reports("07:00", [0, 100])})
    stale_head = read_outbox_head(session, entry_count=3)
    monkeypatch.setattr("roadstead.tracking.service.MAX_PASS_ENTRY_COUNT", 2)
    process_outbox(session)
    monkeypatch.setattr("roadstead.tracking.service.MAX_BATCH_VEHICLE_COUNT", 1)
    monkeypatch.setattr("roadstead.tracking.service.read_outbox_head", lambda *_: stale_head)

    assert process_outbox(session) is True
    assert count_outbox_entries() == 1


def test_pass_is_bounded_and_reports_the_backlog(
    monkeypatch, tracker, session, count_outbox_entries
):
    monkeypatch.setattr("roadstead.tracking.service.MAX_PASS_ENTRY_COUNT", 2)
    tracker.post_body({"positions": build_reports("07:00", [0, 100, 200])})

    assert process_outbox(session) is True
    assert count_outbox_entries() == 1
