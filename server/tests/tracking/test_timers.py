from datetime import timedelta

import pytest

from roadstead.tracking.timers import run_timers
from tests.tracking.reports import build_report

PARKING_REPORTS = [build_report("11:59", 0), build_report("12:00", 500, ignition=False)]


@pytest.mark.parametrize(("time_of_day", "expected_end"), [("12:04:59", None), ("12:05", "12:00")])
def test_trip_closes_five_minutes_after_ignition_off(
    send_reports, run_timers_at, list_trip_spans, time_of_day, expected_end
):
    send_reports(*PARKING_REPORTS)

    run_timers_at(time_of_day)

    assert list_trip_spans() == [("11:59", expected_end)]


@pytest.mark.parametrize(("time_of_day", "expected_end"), [("12:14:59", None), ("12:15", "10:00")])
def test_reporting_gap_is_measured_from_arrival(
    set_time, send_reports, run_timers_at, list_trip_spans, time_of_day, expected_end
):
    set_time("12:00")
    send_reports(build_report("10:00", 0))

    run_timers_at(time_of_day)

    assert list_trip_spans() == [("10:00", expected_end)]


def test_backlog_ends_no_trip_and_raises_no_alert(
    tracker, send_reports, run_timers_at, list_trip_spans, list_alerts
):
    send_reports(build_report("10:00", 0))
    tracker.post_body({"positions": [build_report("10:01", 500)]})

    run_timers_at("11:00")

    assert list_trip_spans() == [("10:00", None)]
    assert list_alerts("kind") == []


def test_buffered_position_reopens_a_timed_out_trip(send_reports, run_timers_at, list_trip_spans):
    send_reports(build_report("10:00", 0))
    run_timers_at("10:20")

    send_reports(build_report("10:10", 5000))

    assert list_trip_spans() == [("10:00", None)]


def test_late_position_does_not_reopen_a_timed_out_trip(
    send_reports, run_timers_at, list_trip_spans
):
    send_reports(*PARKING_REPORTS)
    run_timers_at("12:05")

    send_reports(build_report("11:59:30", 250))

    assert list_trip_spans() == [("11:59", "12:00")]


@pytest.mark.parametrize(("time_of_day", "expected"), [("10:14:59", "idle"), ("10:15", "offline")])
def test_status_is_offline_after_15_minutes(
    send_reports, run_timers_at, get_latest_position, time_of_day, expected
):
    send_reports(build_report("10:00", 0))

    run_timers_at(time_of_day)

    assert get_latest_position()["status"] == expected


def test_old_position_leaves_the_vehicle_offline(send_reports, get_latest_position):
    send_reports(build_report("07:00", 0, speedKmh=50))

    assert get_latest_position()["status"] == "offline"


@pytest.mark.parametrize(("ignition", "expected"), [(False, "parked"), (True, "offline")])
def test_heartbeat_restores_only_the_parked_status(
    tracker, send_reports, run_timers_at, get_latest_position, ignition, expected
):
    send_reports(build_report("10:00", 0, ignition=ignition))
    run_timers_at("11:00")

    tracker.send_positions([])
    run_timers_at("11:01")

    assert get_latest_position()["status"] == expected


def test_offline_with_ignition_on_is_one_warning(send_reports, run_timers_at, list_alerts):
    send_reports(build_report("10:00", 0))

    for time_of_day in ("10:14", "10:16", "10:45"):
        run_timers_at(time_of_day)

    assert list_alerts("kind", "severity", "ts") == [
        ("device_offline", "warning", "2026-06-01T10:15:00Z")
    ]


@pytest.mark.parametrize(("hour_count", "expected"), [(23, []), (24, [("device_offline", "info")])])
def test_offline_while_parked_is_info_after_24_hours(
    send_reports, session, time_machine, list_alerts, hour_count, expected
):
    send_reports(*PARKING_REPORTS)
    time_machine.shift(timedelta(hours=hour_count))

    run_timers(session)

    assert list_alerts("kind", "severity") == expected


def test_each_outage_has_its_own_alert(send_reports, run_timers_at, list_alerts):
    send_reports(build_report("10:00", 0))
    run_timers_at("10:15")
    send_reports(build_report("10:30", 0))

    run_timers_at("10:45")

    assert list_alerts("kind") == ["device_offline", "device_offline"]


def test_vehicle_without_a_device_raises_no_offline_alert(
    client, vehicle, send_reports, run_timers_at, list_alerts
):
    send_reports(build_report("10:00", 0))
    client.patch(f"/vehicles/{vehicle.id}", json={"deviceId": None})

    run_timers_at("11:00")

    assert list_alerts("kind") == []
