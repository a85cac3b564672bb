"""Stores the positions of a batch, and adds those that are new to the outbox."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from msgspec.structs import astuple, replace
from sqlalchemy import Connection, delete, text

from roadstead.ingest.normalization import PositionRow
from roadstead.models import Position
from roadstead.sql_arrays import format_array
from roadstead.sql_copy import copy_rows
from roadstead.tracking.outbox import PendingPosition, append_batch

# In the order of PositionRow's fields.
TYPES_BY_COLUMN = {
    "vehicle_id": "uuid",
    "recorded_at": "timestamptz",
    "received_at": "timestamptz",
    "ignition": "bool",
    "event": "varchar",
    "latitude": "float8",
    "longitude": "float8",
    "speed_kmh": "float8",
    "heading": "int4",
    "satellite_count": "int4",
}

# LIMIT keeps this a primary key lookup per row, whatever the table statistics say.
FIND_POSITIONS = text(f"""
    SELECT stored.*
    FROM unnest(CAST(:vehicle_ids AS uuid[]), CAST(:times AS timestamptz[])) AS key (id, time),
        LATERAL (
            SELECT {", ".join(TYPES_BY_COLUMN)} FROM positions
            WHERE vehicle_id = key.id AND recorded_at = key.time
            LIMIT 1
        ) AS stored
""")

RowsByTime = dict[datetime, PositionRow]


def store_positions(
    connection: Connection,
    row_groups: Sequence[Sequence[PositionRow]],
    possible_duplicates: Sequence[PositionRow],
) -> None:
    """Store one non-empty group of rows per vehicle. The caller has locked their devices.

    Raises IntegrityError if the key of a row that is not in `possible_duplicates` is stored.
    """
    stored_rows_by_vehicle = _find_stored_rows(connection, possible_duplicates)
    changed_rows: list[PositionRow] = []
    outbox_entries = {}
    for rows in row_groups:
        vehicle_id = rows[0].vehicle_id
        stored_rows = stored_rows_by_vehicle.get(vehicle_id, {})
        if merged_rows := _merge_duplicates(rows, stored_rows):
            if replaced_times := stored_rows.keys() & merged_rows.keys():
                statement = delete(Position).filter_by(vehicle_id=vehicle_id)
                connection.execute(statement.where(Position.recorded_at.in_(replaced_times)))
            changed_rows += merged_rows.values()
            outbox_entries[vehicle_id] = list(map(_build_pending_position, merged_rows.values()))
    if changed_rows:
        copy_rows(connection, "positions", TYPES_BY_COLUMN, map(astuple, changed_rows))
        append_batch(connection, outbox_entries)


def _find_stored_rows(
    connection: Connection, rows: Sequence[PositionRow]
) -> dict[UUID, RowsByTime]:
    if not rows:
        return {}
    parameters = {
        "vehicle_ids": format_array([row.vehicle_id for row in rows]),
        "times": format_array([row.recorded_at for row in rows]),
    }
    rows_by_vehicle: dict[UUID, RowsByTime] = {}
    for values in connection.execute(FIND_POSITIONS, parameters).all():
        row = PositionRow(*values)
        rows_by_vehicle.setdefault(row.vehicle_id, {})[row.recorded_at] = row
    return rows_by_vehicle


def _merge_duplicates(rows: Sequence[PositionRow], stored_rows: RowsByTime) -> RowsByTime:
    """Return the rows of one vehicle that are new, or that replace one of `stored_rows`."""
    changed_rows: RowsByTime = {}
    for row in rows:
        first_row = changed_rows.get(row.recorded_at) or stored_rows.get(row.recorded_at)
        if first_row is None:
            changed_rows[row.recorded_at] = row
        elif (merged_row := _merge_rows(first_row, row)) != first_row:
            changed_rows[row.recorded_at] = merged_row
    return changed_rows


def _merge_rows(first_row: PositionRow, duplicate: PositionRow) -> PositionRow:
    """Add a missing fix or event: GT06 sends both as separate frames that can share a timestamp."""
    return replace(
        duplicate if first_row.latitude is None else first_row,
        received_at=first_row.received_at,
        ignition=first_row.ignition,
        event=first_row.event or duplicate.event,
    )


def _build_pending_position(row: PositionRow) -> PendingPosition:
    return PendingPosition(
        row.recorded_at.timestamp(),
        row.latitude,
        row.longitude,
        row.speed_kmh,
        row.heading,
        row.satellite_count,
        row.ignition,
        row.event,
        row.received_at.timestamp(),
    )
