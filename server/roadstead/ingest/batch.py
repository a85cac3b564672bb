"""Stores a batch of submissions in one transaction."""

from collections.abc import Sequence
from datetime import timedelta

from roadstead.config import get_settings
from roadstead.database import get_engine
from roadstead.enums import RejectionReason
from roadstead.ingest.normalization import PositionRow, ReportNormalizer
from roadstead.ingest.storage import (
    DeviceRow,
    DeviceUpdate,
    insert_positions,
    lock_devices,
    update_devices,
)
from roadstead.ingest.submission import (
    DeviceIdentity,
    ImeiIdentity,
    Submission,
    SubmissionResult,
    TokenIdentity,
)
from roadstead.protocols.osmand import convert_speed


def store_submissions(submissions: Sequence[Submission]) -> list[SubmissionResult | None]:
    """Commit `submissions` and return a result for each, or None if its device is unknown."""
    results: list[SubmissionResult | None] = []
    batch_rows: list[PositionRow] = []
    retention = get_settings().retention
    with get_engine().begin() as connection:
        devices = lock_devices(connection, [submission.identity for submission in submissions])
        devices_by_identity = _index_devices(devices)
        updates_by_imei = {
            device.imei: DeviceUpdate(device.id, device.report_state) for device in devices
        }
        for submission in submissions:
            device = devices_by_identity.get(submission.identity)
            if device is None:
                results.append(None)
                continue
            rows, rejections_by_index = _normalize_submission(submission, device, retention)
            batch_rows += rows
            update = updates_by_imei[device.imei]
            update.last_seen_at = submission.received_at
            update.connection_id = submission.connection_id or update.connection_id
            for reason in rejections_by_index.values():
                device.rejection_counts[reason.value] = device.rejection_counts.get(reason, 0) + 1
                update.rejection_counts = device.rejection_counts
                update.last_rejected_at = submission.received_at
            results.append(
                SubmissionResult(device.id, rejections_by_index, device.has_queued_commands)
            )
        insert_positions(connection, batch_rows)
        update_devices(connection, updates_by_imei.values())
    return results


def _index_devices(devices: Sequence[DeviceRow]) -> dict[DeviceIdentity, DeviceRow]:
    devices_by_identity: dict[DeviceIdentity, DeviceRow] = {}
    for device in devices:
        devices_by_identity[TokenIdentity(device.ingest_token_hash)] = device
        devices_by_identity[ImeiIdentity(device.imei, device.protocol)] = device
    return devices_by_identity


def _normalize_submission(
    submission: Submission, device: DeviceRow, retention: timedelta
) -> tuple[list[PositionRow], dict[int, RejectionReason]]:
    reports = submission.reports
    if device.vehicle_id is None:
        return [], dict.fromkeys(range(len(reports)), RejectionReason.DEVICE_UNASSIGNED)
    if submission.uses_device_speed_unit:
        reports = [report and convert_speed(report, device.speed_unit) for report in reports]
    normalizer = ReportNormalizer(
        vehicle_id=device.vehicle_id,
        state=device.report_state,
        unassigned_at=device.unassigned_at,
        received_at=submission.received_at,
        retention=retention,
    )
    normalizer.add_reports(reports)
    return normalizer.rows, normalizer.rejections_by_index
