"""Locks and updates the devices of a batch."""

from collections.abc import Collection, Sequence
from datetime import datetime
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

import msgspec
from sqlalchemy import Connection, text

from roadstead.enums import DeviceProtocol, SpeedUnit
from roadstead.ingest.report_state import ReportState
from roadstead.sql_arrays import format_array


class StaleDeviceError(Exception):
    """Another transaction has changed a device since its row was read."""


class TokenIdentity(msgspec.Struct, frozen=True):
    token_hash: str


class ImeiIdentity(msgspec.Struct, frozen=True):
    imei: str
    protocol: DeviceProtocol


DeviceIdentity = TokenIdentity | ImeiIdentity


class DeviceRow(msgspec.Struct, frozen=True):
    id: UUID
    # The system column `xmin`: the id of the transaction that last wrote the row.
    version: str
    imei: str
    protocol: DeviceProtocol
    ingest_token_hash: str
    vehicle_id: UUID | None
    speed_unit: SpeedUnit
    unassigned_at: datetime | None
    last_seen_at: datetime | None
    report_state: ReportState
    rejection_counts: dict[str, int]


class DeviceUpdate(msgspec.Struct):
    """A field that is None keeps its stored value."""

    id: UUID
    version: str
    report_state: ReportState
    last_seen_at: datetime | None = None
    rejection_counts: dict[str, int] | None = None
    last_rejected_at: datetime | None = None
    connection_id: UUID | None = None


class UpdateResult(NamedTuple):
    new_version: str
    ids_with_queued_commands: set[UUID]


# Both statements lock in id order, which prevents deadlocks.
LOCK_DEVICES = text("""
    SELECT coalesce(json_agg(device), '[]')::text
    FROM (
        SELECT id, xmin AS version, imei, protocol, ingest_token_hash, vehicle_id, speed_unit,
            unassigned_at, last_seen_at, report_state, rejection_counts
        FROM devices
        WHERE NOT archived AND (ingest_token_hash = ANY(:token_hashes) OR imei = ANY(:imeis))
        ORDER BY id
        FOR NO KEY UPDATE
    ) AS device
""")

# With a plain `=`, the planner hash-joins the batch and so scans all devices each time.
UPDATE_DEVICES = text("""
    WITH updated AS (
        UPDATE devices SET
            last_seen_at = greatest(devices.last_seen_at, batch.last_seen_at),
            last_rejected_at = greatest(devices.last_rejected_at, batch.last_rejected_at),
            connection_id = coalesce(batch.connection_id, devices.connection_id),
            rejection_counts = coalesce(batch.rejection_counts, devices.rejection_counts),
            report_state = batch.report_state
        FROM (
            SELECT
                unnest(CAST(:ids AS uuid[])) AS id,
                unnest(CAST(:versions AS xid[])) AS version,
                unnest(CAST(:seen_times AS timestamptz[])) AS last_seen_at,
                unnest(CAST(:rejection_times AS timestamptz[])) AS last_rejected_at,
                unnest(CAST(:connection_ids AS uuid[])) AS connection_id,
                json_array_elements_text(:rejection_counts)::jsonb AS rejection_counts,
                json_array_elements(:report_states) AS report_state
        ) AS batch
        WHERE devices.id = ANY(ARRAY[batch.id]) AND devices.xmin = ANY(ARRAY[batch.version])
        RETURNING devices.id
    )
    SELECT
        count(*),
        pg_current_xact_id()::xid::text,
        array_agg(id) FILTER (WHERE id IN (SELECT device_id FROM commands WHERE state = 'queued'))
    FROM updated
""")


def lock_devices(
    connection: Connection, identities: Sequence[DeviceIdentity]
) -> list[DeviceRow | None]:
    """Return the device of each identity, or None if it is unknown."""
    token_hashes = [item.token_hash for item in identities if isinstance(item, TokenIdentity)]
    imeis = [item.imei for item in identities if isinstance(item, ImeiIdentity)]
    parameters = {"token_hashes": format_array(token_hashes), "imeis": format_array(imeis)}
    devices_json = connection.execute(LOCK_DEVICES, parameters).scalar_one()
    devices: dict[DeviceIdentity, DeviceRow] = {}
    for device in msgspec.json.decode(devices_json, type=list[DeviceRow]):
        devices[TokenIdentity(device.ingest_token_hash)] = device
        devices[ImeiIdentity(device.imei, device.protocol)] = device
    return [devices.get(identity) for identity in identities]


def update_devices(connection: Connection, updates: Collection[DeviceUpdate]) -> UpdateResult:
    """Update and thereby lock each device, or raise if one no longer has the update's `version`."""
    batch = sorted(updates, key=attrgetter("id.int"))
    parameters = {
        "ids": format_array([item.id for item in batch]),
        "versions": format_array([item.version for item in batch]),
        "seen_times": format_array([item.last_seen_at for item in batch]),
        "rejection_times": format_array([item.last_rejected_at for item in batch]),
        "connection_ids": format_array([item.connection_id for item in batch]),
        "rejection_counts": msgspec.json.encode([item.rejection_counts for item in batch]).decode(),
        "report_states": msgspec.json.encode([item.report_state for item in batch]).decode(),
    }
    updated_count, new_version, command_ids = connection.execute(UPDATE_DEVICES, parameters).one()
    if updated_count != len(updates):
        raise StaleDeviceError(f"{updated_count} of {len(updates)} device versions matched")
    return UpdateResult(new_version, set(command_ids or ()))
