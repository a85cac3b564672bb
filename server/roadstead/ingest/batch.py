"""Stores a batch of submissions in one transaction."""

from collections import Counter
from collections.abc import Collection, Sequence
from copy import copy
from datetime import timedelta

from msgspec.structs import replace
from sqlalchemy import Connection

from roadstead.config import get_settings
from roadstead.database import get_engine
from roadstead.enums import RejectionReason
from roadstead.ingest.device_store import (
    DeviceIdentity,
    DeviceRow,
    DeviceUpdate,
    ImeiIdentity,
    StaleDeviceError,
    TokenIdentity,
    UpdateResult,
    lock_devices,
    update_devices,
)
from roadstead.ingest.normalization import PositionRow, ReportNormalizer
from roadstead.ingest.position_store import insert_positions
from roadstead.ingest.submission import Submission, SubmissionResult
from roadstead.protocols.osmand import convert_speed

# Trackers record about one fix a second at most. The margin allows for network jitter.
MIN_LIVE_REPORT_INTERVAL = timedelta(seconds=0.75)

Rejections = dict[int, RejectionReason]


class DeviceChanges:
    """What the submissions of one batch add to one device. `device` itself is not modified."""

    def __init__(self, device: DeviceRow) -> None:
        self.device = device
        self.update = DeviceUpdate(device.id, device.version, copy(device.report_state))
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


def store_submissions(submissions: Sequence[Submission]) -> list[SubmissionResult | None]:
    """Commit `submissions` and return a result for each, or None if its device is unknown."""
    try:
        return _commit_submissions(submissions)
    except StaleDeviceError:
        return _commit_submissions([replace(item, cached_device=None) for item in submissions])


def _commit_submissions(submissions: Sequence[Submission]) -> list[SubmissionResult | None]:
    retention = get_settings().retention
    with get_engine().begin() as connection:
        all_changes = [DeviceChanges(device) for device in _load_devices(connection, submissions)]
        changes_by_identity = _index_changes(all_changes)
        accepted_submissions = [
            (index, changes, changes.add_submission(submission, retention))
            for index, submission in enumerate(submissions)
            if (changes := changes_by_identity.get(submission.identity))
        ]
        # A device's lock gives this transaction sole access to the positions of its vehicle.
        update_result = update_devices(connection, [changes.update for changes in all_changes])
        insert_positions(connection, [changes.rows for changes in all_changes])

    results: list[SubmissionResult | None] = [None] * len(submissions)
    for index, changes, rejections in accepted_submissions:
        results[index] = changes.build_result(submissions[index], rejections, update_result)
    return results


def _load_devices(
    connection: Connection, submissions: Sequence[Submission]
) -> Collection[DeviceRow]:
    """Return one row per IMEI: a locked one if any submission lacks a cached one."""
    cached_devices = [item.cached_device for item in submissions if item.cached_device]
    uncached_identities = [item.identity for item in submissions if item.cached_device is None]
    devices = cached_devices + lock_devices(connection, uncached_identities)
    return {device.imei: device for device in devices}.values()


def _index_changes(all_changes: Sequence[DeviceChanges]) -> dict[DeviceIdentity, DeviceChanges]:
    changes_by_identity: dict[DeviceIdentity, DeviceChanges] = {}
    for changes in all_changes:
        device = changes.device
        changes_by_identity[TokenIdentity(device.ingest_token_hash)] = changes
        changes_by_identity[ImeiIdentity(device.imei, device.protocol)] = changes
    return changes_by_identity
