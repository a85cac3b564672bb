"""What the submissions of one batch add to one device. Does no I/O."""

from collections import Counter
from datetime import timedelta

from msgspec.structs import replace

from roadstead.enums import RejectionReason
from roadstead.ingest.device_store import DeviceRow, DeviceUpdate, UpdateResult
from roadstead.ingest.normalization import PositionRow, ReportNormalizer
from roadstead.ingest.submission import Submission, SubmissionResult
from roadstead.protocols.osmand import convert_speed

# Trackers record about one fix a second at most. The margin allows for network jitter.
MIN_LIVE_REPORT_INTERVAL = timedelta(seconds=0.75)

Rejections = dict[int, RejectionReason]


class DeviceChanges:
    """Never modifies `device`, which a connection uses again after a failed commit."""

    def __init__(self, device: DeviceRow) -> None:
        self.device = device
        self.update = DeviceUpdate(device.id, device.version, replace(device.report_state))
        self.rows: list[PositionRow] = []

    def add_submission(self, submission: Submission, retention: timedelta) -> Rejections:
        rejections_by_index = self._add_reports(submission, retention)
        update = self.update
        update.last_seen_at = submission.received_at
        update.connection_id = submission.connection_id or update.connection_id
        if rejections_by_index:
            counts = Counter(update.rejection_counts or self.device.rejection_counts)
            counts.update(rejections_by_index.values())
            update.rejection_counts = dict(counts)
            update.last_rejected_at = submission.received_at
        return rejections_by_index

    def list_late_rows(self) -> list[PositionRow]:
        """Return the rows that may not be newer than the device's previous reports."""
        last_recorded_at = self.device.report_state.last_recorded_at
        if last_recorded_at is None:
            return self.rows
        return [row for row in self.rows if row.recorded_at <= last_recorded_at]

    def build_result(
        self, submission: Submission, rejections_by_index: Rejections, update_result: UpdateResult
    ) -> SubmissionResult:
        device, update = self.device, self.update
        updated_device = replace(
            device,
            version=update_result.new_version,
            last_seen_at=update.last_seen_at,
            report_state=update.report_state,
            rejection_counts=update.rejection_counts or device.rejection_counts,
        )
        is_buffer_upload = (
            device.last_seen_at is not None
            and submission.received_at - device.last_seen_at < MIN_LIVE_REPORT_INTERVAL
        )
        has_queued_commands = device.id in update_result.ids_with_queued_commands
        return SubmissionResult(
            updated_device, rejections_by_index, has_queued_commands, is_buffer_upload
        )

    def _add_reports(self, submission: Submission, retention: timedelta) -> Rejections:
        device, reports = self.device, submission.reports
        if device.vehicle_id is None:
            return dict.fromkeys(range(len(reports)), RejectionReason.DEVICE_UNASSIGNED)
        if submission.uses_device_speed_unit:
            reports = [report and convert_speed(report, device.speed_unit) for report in reports]
        normalizer = ReportNormalizer(
            vehicle_id=device.vehicle_id,
            state=self.update.report_state,
            unassigned_at=device.unassigned_at,
            received_at=submission.received_at,
            retention=retention,
        )
        normalizer.add_reports(reports)
        self.rows += normalizer.rows
        return normalizer.rejections_by_index
