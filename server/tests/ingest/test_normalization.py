from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from msgspec.structs import replace

from roadstead.ingest.normalization import ReportNormalizer
from roadstead.ingest.report_state import ReportState
from roadstead.protocols.messages import Report
from tests.clock import NOW

EARLIER = datetime(2027, 1, 8, 11, tzinfo=UTC)
FIX = Report(EARLIER, 52, 13, ignition=True)


@pytest.fixture
def state():
    return ReportState()


@pytest.fixture
def normalize_reports(state):
    """Return the `(recorded_at, ignition, event)` of the rows that have no coordinates."""

    def normalize_reports(*reports):
        normalizer = ReportNormalizer(uuid4(), state, None, NOW, timedelta(days=400))
        normalizer.add_reports(reports)
        rows = [row for row in normalizer.rows if row.latitude is None]
        return [(row.recorded_at, row.ignition, row.event) for row in rows]

    return normalize_reports


def test_heartbeat_that_changes_ignition_is_stored_at_its_arrival_time(normalize_reports):
    assert normalize_reports(FIX, Report(ignition=False)) == [(NOW, False, None)]


def test_heartbeat_that_changes_nothing_is_not_stored(normalize_reports):
    assert normalize_reports(FIX, Report(ignition=True)) == []


@pytest.mark.parametrize(
    ("change", "expected"),
    [({"ignition": False}, (NOW, False, None)), ({"event": "sos"}, (NOW, True, "sos"))],
)
def test_change_in_a_repeated_fix_is_stored_once(normalize_reports, change, expected):
    normalize_reports(FIX)

    assert normalize_reports(replace(FIX, **change)) == [expected]
    assert normalize_reports(replace(FIX, **change)) == []


def test_repeated_timestamp_inside_buffered_data_adds_no_state_change(normalize_reports):
    next_fix = replace(FIX, recorded_at=EARLIER + timedelta(seconds=10))

    assert normalize_reports(FIX, replace(FIX, ignition=False), next_fix) == []


def test_report_without_a_fix_keeps_its_time_and_ignition(normalize_reports):
    assert normalize_reports(replace(FIX, has_fix=False)) == [(EARLIER, True, None)]


def test_alarm_from_an_unset_clock_is_stored_at_its_arrival_time(normalize_reports):
    report = Report(datetime(2000, 1, 1, tzinfo=UTC), 0, 0, event="sos", has_fix=False)

    assert normalize_reports(report) == [(NOW, None, "sos")]


def test_alarm_with_an_expired_fix_is_dropped(normalize_reports):
    assert normalize_reports(Report(datetime(2020, 1, 1, tzinfo=UTC), 52, 13, event="sos")) == []


def test_alarm_that_heartbeats_repeat_is_one_event(normalize_reports):
    heartbeat = Report(event="power_cut")

    assert normalize_reports(heartbeat, FIX, heartbeat) == [(NOW, None, "power_cut")]


def test_alarm_after_a_clear_heartbeat_is_a_new_event(normalize_reports):
    normalize_reports(Report(event="sos"), Report())

    assert normalize_reports(Report(event="sos")) == [(NOW, None, "sos")]


def test_heartbeat_is_ordered_after_a_fix_from_a_fast_clock(normalize_reports):
    fix = replace(FIX, recorded_at=NOW + timedelta(seconds=30))

    [(recorded_at, _, _)] = normalize_reports(fix, Report(ignition=False))

    assert recorded_at == datetime(2027, 1, 8, 12, 0, 30, 1000, tzinfo=UTC)


def test_late_fix_does_not_change_the_known_ignition(normalize_reports, state):
    normalize_reports(Report(ignition=True), replace(FIX, ignition=False))

    assert state.ignition is True
