"""Stores a batch of submissions in one transaction."""

from collections.abc import Collection, Sequence

from msgspec.structs import replace
from sqlalchemy import Connection

from roadstead.config import get_settings
from roadstead.database import get_engine
from roadstead.ingest.device_changes import DeviceChanges
from roadstead.ingest.device_store import (
    DeviceIdentity,
    DeviceRow,
    ImeiIdentity,
    StaleDeviceError,
    TokenIdentity,
    lock_devices,
    update_devices,
)
from roadstead.ingest.position_store import insert_positions
from roadstead.ingest.submission import Submission, SubmissionResult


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
        accepted_submissions = []
        for index, submission in enumerate(submissions):
            if changes := changes_by_identity.get(submission.identity):
                rejections = changes.add_submission(submission, retention)
                accepted_submissions.append((index, changes, rejections))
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
