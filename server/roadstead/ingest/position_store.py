"""Stores the positions of a batch. Rows are bound as one JSON parameter."""

from collections.abc import Iterable, Sequence
from datetime import datetime

import msgspec
from sqlalchemy import Connection, text

from roadstead.ingest.normalization import PositionRow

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


def insert_positions(connection: Connection, row_groups: Iterable[Sequence[PositionRow]]) -> None:
    """Store one group of rows per vehicle, and add the rows that were new to the outbox."""
    rows = [row for vehicle_rows in row_groups for row in _merge_duplicates(vehicle_rows)]
    connection.execute(INSERT_POSITIONS, {"rows": msgspec.json.encode(rows).decode()})


def _merge_duplicates(vehicle_rows: Sequence[PositionRow]) -> Iterable[PositionRow]:
    """ON CONFLICT DO UPDATE rejects a statement that holds the same key twice."""
    rows_by_time: dict[datetime, PositionRow] = {}
    for row in vehicle_rows:
        first_row = rows_by_time.setdefault(row.recorded_at, row)
        if first_row is not row:
            merged_row = first_row if first_row.latitude is not None else row
            rows_by_time[row.recorded_at] = msgspec.structs.replace(
                merged_row, ignition=first_row.ignition, event=first_row.event or row.event
            )
    return rows_by_time.values()
