"""The bulk statements of a batch. Rows are bound as one JSON parameter, the fastest form."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

import msgspec
from sqlalchemy import Connection, text

from roadstead.enums import DeviceProtocol, SpeedUnit
from roadstead.ingest.normalization import PositionRow
from roadstead.ingest.report_state import ReportState
from roadstead.ingest.submission import DeviceIdentity, ImeiIdentity, TokenIdentity
from roadstead.sql_arrays import format_array


class DeviceRow(msgspec.Struct):
    id: UUID
    imei: str
    protocol: DeviceProtocol
    ingest_token_hash: str
    vehicle_id: UUID | None
    speed_unit: SpeedUnit
    unassigned_at: datetime | None
    has_queued_commands: bool
    report_state: ReportState
    rejection_counts: dict[str, int]


class DeviceUpdate(msgspec.Struct, omit_defaults=True):
    """A field that is None keeps its stored value."""

    id: UUID
    report_state: ReportState
    last_seen_at: datetime | None = None
    rejection_counts: dict[str, int] | None = None
    last_rejected_at: datetime | None = None
    connection_id: UUID | None = None


# Locking in id order keeps concurrent writers from deadlocking. The lock also gives this
# transaction sole access to the positions of each device's vehicle.
LOCK_DEVICES = text("""
    SELECT coalesce(json_agg(device), '[]')::text
    FROM (
        SELECT id, imei, protocol, ingest_token_hash, vehicle_id, speed_unit, unassigned_at,
            report_state, rejection_counts,
            id IN (SELECT device_id FROM commands WHERE state = 'queued') AS has_queued_commands
        FROM devices
        WHERE NOT archived AND (ingest_token_hash = ANY(:token_hashes) OR imei = ANY(:imeis))
        ORDER BY id
        FOR NO KEY UPDATE
    ) AS device
""")

# A duplicate changes nothing. A report that adds a fix or an event to a stored row is merged into
# it: GT06 sends locations and alarms as separate frames that can share a timestamp.
INSERT_POSITIONS = text("""
    WITH changed AS (
        INSERT INTO positions AS stored
        SELECT * FROM json_populate_recordset(NULL::positions, :rows)
        ON CONFLICT (vehicle_id, recorded_at) DO UPDATE SET
            latitude = coalesce(stored.latitude, excluded.latitude),
            longitude = coalesce(stored.longitude, excluded.longitude),
            speed_kmh = coalesce(stored.speed_kmh, excluded.speed_kmh),
            heading = coalesce(stored.heading, excluded.heading),
            satellite_count = coalesce(stored.satellite_count, excluded.satellite_count),
            event = coalesce(stored.event, excluded.event)
        WHERE (stored.latitude IS NULL AND excluded.latitude IS NOT NULL)
            OR (stored.event IS NULL AND excluded.event IS NOT NULL)
        RETURNING vehicle_id, recorded_at
    )
    INSERT INTO position_outbox (vehicle_id, recorded_at)
    SELECT vehicle_id, recorded_at FROM changed
""")

# With a plain `=`, the planner hash-joins the batch and so scans all devices each time.
UPDATE_DEVICES = text("""
    UPDATE devices SET
        last_seen_at = greatest(devices.last_seen_at, batch.last_seen_at),
        last_rejected_at = greatest(devices.last_rejected_at, batch.last_rejected_at),
        connection_id = coalesce(batch.connection_id, devices.connection_id),
        rejection_counts = coalesce(batch.rejection_counts, devices.rejection_counts),
        report_state = batch.report_state
    FROM json_to_recordset(:updates) AS batch (
        id uuid, last_seen_at timestamptz, last_rejected_at timestamptz, connection_id uuid,
        rejection_counts jsonb, report_state jsonb
    )
    WHERE devices.id = ANY(ARRAY[batch.id])
""")


def lock_devices(connection: Connection, identities: Sequence[DeviceIdentity]) -> list[DeviceRow]:
    token_hashes = [item.token_hash for item in identities if isinstance(item, TokenIdentity)]
    imeis = [item.imei for item in identities if isinstance(item, ImeiIdentity)]
    parameters = {"token_hashes": format_array(token_hashes), "imeis": format_array(imeis)}
    devices_json = connection.execute(LOCK_DEVICES, parameters).scalar_one()
    return msgspec.json.decode(devices_json, type=list[DeviceRow])


def insert_positions(connection: Connection, rows: Iterable[PositionRow]) -> None:
    """Store `rows` and add those that were new to the outbox."""
    rows_json = msgspec.json.encode(_merge_duplicates(rows)).decode()
    connection.execute(INSERT_POSITIONS, {"rows": rows_json})


def update_devices(connection: Connection, updates: Iterable[DeviceUpdate]) -> None:
    connection.execute(UPDATE_DEVICES, {"updates": msgspec.json.encode(list(updates)).decode()})


def _merge_duplicates(rows: Iterable[PositionRow]) -> list[PositionRow]:
    """ON CONFLICT DO UPDATE rejects a statement that holds the same key twice."""
    rows_by_key: dict[tuple[UUID, datetime], PositionRow] = {}
    for row in rows:
        key = (row.vehicle_id, row.recorded_at)
        first_row = rows_by_key.setdefault(key, row)
        if first_row is not row:
            merged_row = first_row if first_row.latitude is not None else row
            rows_by_key[key] = msgspec.structs.replace(
                merged_row, ignition=first_row.ignition, event=first_row.event or row.event
            )
    return list(rows_by_key.values())
