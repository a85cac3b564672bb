"""Turns a device's reports into position rows. Does no I/O."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

import msgspec

from roadstead.enums import AlertKind, RejectionReason
from roadstead.ingest.report_state import ReportState
from roadstead.protocols.messages import Report
from roadstead.rules import validity

CLOCK_REJECTIONS = (RejectionReason.FUTURE_TIMESTAMP, RejectionReason.OLDER_THAN_RETENTION)


class PositionRow(msgspec.Struct):
    vehicle_id: UUID
    recorded_at: datetime
    received_at: datetime
    ignition: bool | None = None
    event: AlertKind | None = None
    latitude: float | None = None
    longitude: float | None = None
    speed_kmh: float | None = None
    heading: int | None = None
    satellite_count: int | None = None


class ReportNormalizer(msgspec.Struct):
    """Collects the rows and rejections of one submission, and advances `state`."""

    vehicle_id: UUID
    state: ReportState
    unassigned_at: datetime | None
    received_at: datetime
    retention: timedelta
    rows: list[PositionRow] = msgspec.field(default_factory=list)
    rejections_by_index: dict[int, RejectionReason] = msgspec.field(default_factory=dict)

    def add_reports(self, reports: Sequence[Report | None]) -> None:
        last_timed_index = None
        for index, report in enumerate(reports):
            if report and report.recorded_at:
                last_timed_index = index
        for index, report in enumerate(reports):
            if reason := self._add_report(report, is_last=index == last_timed_index):
                self.rejections_by_index[index] = reason

    def _add_report(self, report: Report | None, *, is_last: bool) -> RejectionReason | None:
        if report is None:
            return RejectionReason.MALFORMED

        coordinate_rejection = None
        has_valid_fix = False
        if report.latitude is not None and report.longitude is not None:
            coordinate_rejection = validity.get_coordinate_rejection(
                report.latitude, report.longitude, has_fix=report.has_fix
            )
            has_valid_fix = coordinate_rejection is None

        if report.recorded_at is None and not has_valid_fix:
            self._add_heartbeat(report)
            self.state.confirm_ignition(report.ignition, self.received_at)
            return coordinate_rejection

        recorded_at = validity.correct_week_rollover(
            report.recorded_at or self.received_at, self.received_at, self.retention
        )
        time_rejection = validity.get_time_rejection(
            recorded_at, self.received_at, self.retention, self.unassigned_at
        )
        if time_rejection:
            # A fix takes its date from the satellites, so an old one is old data, not a bad clock.
            is_expired = has_valid_fix and time_rejection == RejectionReason.OLDER_THAN_RETENTION
            if time_rejection in CLOCK_REJECTIONS and not is_expired:
                self._add_heartbeat(report)
            return time_rejection

        row = PositionRow(self.vehicle_id, recorded_at.astimezone(UTC), self.received_at)
        if has_valid_fix:
            _copy_fix(report, row)
        # A repeated timestamp that other reports follow is buffered data, not the present state.
        if is_last and row.recorded_at == self.state.last_recorded_at:
            self._add_repeated_report(report, row)
        else:
            self._add_timed_report(report, row)
        self.state.confirm_ignition(report.ignition, min(row.recorded_at, self.received_at))
        return coordinate_rejection

    def _add_timed_report(self, report: Report, row: PositionRow) -> None:
        row.ignition = report.ignition
        row.event = report.event
        # Whether a late report changes the ignition depends on reports that may still arrive, so
        # every timestamped ignition value is stored.
        if row.latitude is not None or row.ignition is not None or row.event:
            self.rows.append(row)
        self.state.record_ignition(row.ignition, row.recorded_at)
        self.state.record_timestamp(row.recorded_at, row.event)

    def _add_repeated_report(self, report: Report, row: PositionRow) -> None:
        """A parked tracker repeats its last fix and timestamp with its current state."""
        if row.latitude is not None:
            self.rows.append(row)
        is_new_event = report.event != self.state.last_recorded_event
        self._add_state_change(report.ignition, report.event if is_new_event else None)
        if report.event:
            self.state.last_recorded_event = report.event
            self.state.active_alarm = report.event

    def _add_heartbeat(self, report: Report) -> None:
        """A heartbeat repeats an alarm for as long as its cause lasts."""
        is_new_event = report.event != self.state.active_alarm
        self._add_state_change(report.ignition, report.event if is_new_event else None)
        self.state.active_alarm = report.event
        if report.event is None:
            self.state.last_recorded_event = None

    def _add_state_change(self, ignition: bool | None, event: AlertKind | None) -> None:
        if event is None and ignition in (None, self.state.ignition):
            return
        recorded_at = self.state.get_next_timestamp(self.received_at)
        self.rows.append(
            PositionRow(self.vehicle_id, recorded_at, self.received_at, ignition, event)
        )
        self.state.record_ignition(ignition, recorded_at)


def _copy_fix(report: Report, row: PositionRow) -> None:
    row.latitude = report.latitude
    row.longitude = report.longitude
    row.speed_kmh = validity.sanitize_speed(report.speed_kmh)
    row.heading = validity.sanitize_heading(report.heading)
    row.satellite_count = validity.sanitize_satellite_count(report.satellite_count)
