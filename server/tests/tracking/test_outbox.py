"""Passes over the outbox: their limits, failing vehicles, and other workers."""

from unittest.mock import Mock

import pytest
from sqlalchemy import select

from roadstead.database import open_session
from roadstead.ingest.batch import store_submissions
from roadstead.ingest.device_store import TokenIdentity
from roadstead.ingest.submission import Submission
from roadstead.models import OutboxBatch, VehicleState
from roadstead.protocols.messages import Report
from roadstead.tracking import outbox_head, service
from roadstead.tracking.outbox_head import read_outbox_head
from roadstead.tracking.service import process_outbox
from roadstead.tracking.state_store import lock_vehicles
from tests.tracking.reports import build_report, parse_time


def post_report(tracker, time_of_day, north_m=0, **fields):
    tracker.post_body({"positions": [build_report(time_of_day, north_m, **fields)]})


@pytest.fixture
def corrupt_vehicle(create_vehicle, create_tracker):
    """A vehicle with an undecodable rule state and one pending position."""
    vehicle = create_vehicle()
    vehicle.state.rule_state = b"\xc1"
    post_report(create_tracker(vehicle), "07:59")
    return vehicle


@pytest.fixture
def store_shared_batch():
    """Store a position at 08:00 for each vehicle, in one outbox batch."""

    def store_shared_batch(*vehicles):
        reports = [Report(parse_time("08:00"), 52, 13, ignition=True)]
        identities = [TokenIdentity(vehicle.device.ingest_token_hash) for vehicle in vehicles]
        store_submissions([Submission(identity, reports) for identity in identities])

    return store_shared_batch


@pytest.fixture
def other_tracker(create_tracker, create_vehicle):
    return create_tracker(create_vehicle())


@pytest.fixture
def process_without_vehicle(session):
    """Run a pass while another worker holds the vehicle."""

    def process_without_vehicle(vehicle):
        with open_session() as other_session:
            lock_vehicles(other_session, [vehicle.id])
            return process_outbox(session)

    return process_without_vehicle


def test_event_that_is_merged_into_a_pending_position_raises_its_alert(
    tracker, session, list_alerts
):
    post_report(tracker, "07:59")
    post_report(tracker, "08:00")
    post_report(tracker, "07:59", event="sos")

    process_outbox(session)

    assert list_alerts("kind") == ["sos"]


def test_failing_vehicle_blocks_no_other(corrupt_vehicle, vehicle, send_reports, list_trips):
    send_reports(build_report("10:00", 0))

    assert [trip["vehicleId"] for trip in list_trips()] == [str(vehicle.id)]


def test_failing_vehicle_is_logged_and_keeps_its_entries(
    corrupt_vehicle, session, caplog, count_outbox_positions
):
    process_outbox(session)

    assert str(corrupt_vehicle.id) in caplog.text
    assert count_outbox_positions() == 1


@pytest.mark.parametrize(("time_of_day", "expected_count"), [("08:00:29", 1), ("08:00:30", 0)])
def test_failed_vehicle_is_retried_after_30_s(
    corrupt_vehicle, session, set_time, count_outbox_positions, time_of_day, expected_count
):
    process_outbox(session)
    corrupt_vehicle.state.rule_state = None
    session.commit()
    set_time(time_of_day)

    process_outbox(session)

    assert count_outbox_positions() == expected_count


def test_postponed_vehicle_is_not_evaluated_from_a_shared_batch(
    corrupt_vehicle, tracker, session, store_shared_batch, list_trips
):
    process_outbox(session)
    corrupt_vehicle.state.rule_state = None
    session.commit()
    store_shared_batch(corrupt_vehicle, tracker.vehicle)

    process_outbox(session)

    assert [trip["vehicleId"] for trip in list_trips()] == [str(tracker.vehicle.id)]


def test_postponed_vehicle_requests_no_further_pass(
    corrupt_vehicle, tracker, session, store_shared_batch
):
    process_outbox(session)
    store_shared_batch(corrupt_vehicle, tracker.vehicle)

    assert process_outbox(session) is False


def test_shared_batch_keeps_only_the_vehicle_of_another_worker(
    tracker, other_tracker, session, store_shared_batch, process_without_vehicle
):
    store_shared_batch(tracker.vehicle, other_tracker.vehicle)

    process_without_vehicle(tracker.vehicle)

    assert session.scalars(select(OutboxBatch.vehicle_ids)).all() == [[tracker.vehicle.id]]


def test_skipped_vehicle_requests_another_pass(tracker, process_without_vehicle):
    post_report(tracker, "08:00")

    assert process_without_vehicle(tracker.vehicle) is True


def test_skipped_position_is_evaluated_by_the_next_pass(
    tracker, process_without_vehicle, send_reports, list_trip_spans
):
    post_report(tracker, "08:00")
    process_without_vehicle(tracker.vehicle)

    send_reports(build_report("08:01", 100))

    assert list_trip_spans() == [("08:00", None)]


def test_entries_that_a_killed_worker_left_are_not_evaluated_again(
    monkeypatch, tracker, session, set_time, get_latest_position
):
    post_report(tracker, "08:00")
    with monkeypatch.context() as patch:
        patch.setattr(service, "remove_evaluated_entries", lambda *_: set())
        process_outbox(session)
    set_time("08:01")

    process_outbox(session)

    assert get_latest_position()["updatedAt"] == "2026-06-01T08:00:00Z"


def test_position_from_before_a_device_change_leaves_the_outbox(
    client, vehicle, session, send_reports, create_tracker, count_outbox_positions
):
    send_reports(build_report("08:00", 0))
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})
    session.expire_all()

    create_tracker(vehicle).send_positions([build_report("07:59", 0)])

    assert count_outbox_positions() == 0


def test_late_vehicle_taken_over_by_another_worker_is_skipped(
    monkeypatch, tracker, send_reports, session, count_outbox_positions
):
    send_reports(build_report("10:00", 0))
    post_report(tracker, "09:59")
    lock_results = [lock_vehicles(session, [tracker.vehicle.id]), []]
    monkeypatch.setattr(service, "lock_vehicles", Mock(side_effect=lock_results))

    process_outbox(session)

    assert count_outbox_positions() == 1
    assert session.scalar(select(VehicleState.retry_at)) is None


def test_vehicle_advanced_by_another_worker_is_left_to_the_next_pass(
    monkeypatch, tracker, other_tracker, session, count_outbox_positions
):
    post_report(other_tracker, "07:00")
    post_report(tracker, "07:00")
    post_report(tracker, "07:01")
    stale_head = read_outbox_head(session)
    monkeypatch.setattr(outbox_head, "MAX_HEAD_BATCH_COUNT", 2)
    process_outbox(session)
    monkeypatch.setattr(service, "MAX_TRANSACTION_VEHICLE_COUNT", 1)
    monkeypatch.setattr(service, "read_outbox_head", lambda _: stale_head)

    assert process_outbox(session) is True
    assert count_outbox_positions() == 1


@pytest.mark.parametrize("limit_name", ["MAX_HEAD_BATCH_COUNT", "MAX_HEAD_BYTE_COUNT"])
def test_pass_is_bounded_and_reports_the_backlog(
    monkeypatch, tracker, session, count_outbox_positions, limit_name
):
    monkeypatch.setattr(outbox_head, limit_name, 1)
    post_report(tracker, "07:00")
    post_report(tracker, "07:01")

    assert process_outbox(session) is True
    assert count_outbox_positions() == 1
