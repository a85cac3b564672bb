"""Stores a batch of submissions in one transaction."""

from collections.abc import Sequence

from sqlalchemy import Connection
from sqlalchemy.exc import IntegrityError

from roadstead.config import get_settings
from roadstead.database import get_engine
from roadstead.ingest.device_changes import DeviceChanges
from roadstead.ingest.device_store import DeviceRow, StaleDeviceError, lock_devices, update_devices
from roadstead.ingest.position_store import store_positions
from roadstead.ingest.submission import Submission, SubmissionResult


def store_submissions(submissions: Sequence[Submission]) -> list[SubmissionResult | None]:
    """Commit `submissions` and return a result for each, or None if its device is unknown.

    The first attempt assumes that cached devices are unchanged, and that a vehicle has no position
    newer than its device's last report.
    """
    try:
        return _commit_submissions(submissions, is_optimistic=True)
    except (StaleDeviceError, IntegrityError):
        return _commit_submissions(submissions, is_optimistic=False)


def _commit_submissions(
    submissions: Sequence[Submission], *, is_optimistic: bool
) -> list[SubmissionResult | None]:
    retention = get_settings().retention
    changes_by_imei: dict[str, DeviceChanges] = {}
    accepted_submissions = []
    with get_engine().begin() as connection:
        for index, device in enumerate(_load_devices(connection, submissions, is_optimistic)):
            if device is None:
                continue
            if device.imei not in changes_by_imei:
                changes_by_imei[device.imei] = DeviceChanges(device)
            changes = changes_by_imei[device.imei]
            rejections = changes.add_submission(submissions[index], retention)
            accepted_submissions.append((index, changes, rejections))
        all_changes = changes_by_imei.values()
        # A device's lock gives this transaction sole access to the positions of its vehicle.
        update_result = update_devices(connection, [changes.update for changes in all_changes])
        possible_duplicates = []
        for changes in all_changes:
            possible_duplicates += changes.list_late_rows() if is_optimistic else changes.rows
        row_groups = [changes.rows for changes in all_changes if changes.rows]
        store_positions(connection, row_groups, possible_duplicates)

    results: list[SubmissionResult | None] = [None] * len(submissions)
    for index, changes, rejections in accepted_submissions:
        results[index] = changes.build_result(submissions[index], rejections, update_result)
    return results


def _load_devices(
    connection: Connection, submissions: Sequence[Submission], use_cache: bool
) -> list[DeviceRow | None]:
    """Lock all devices or none. Locking in two statements could deadlock with another batch."""
    cached_devices = [submission.cached_device for submission in submissions]
    if use_cache and all(cached_devices):
        return cached_devices
    return lock_devices(connection, [submission.identity for submission in submissions])
