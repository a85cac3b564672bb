"""Stores rows of `trips`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from msgspec import Struct, field
from sqlalchemy import text
from sqlalchemy.orm import Session

from roadstead.rules.events import Checkpoint
from roadstead.rules.outline import get_outline
from roadstead.rules.state import encode_day_totals
from roadstead.tracking.evaluation import Evaluation, TrackedVehicle, TripUpdate
from roadstead.tracking.geocoding import assign_addresses
from roadstead.tracking.sql import convert_to_datetime, execute_bulk, format_bytea

UPSERT_TRIP_STARTS = text("""
    INSERT INTO trips (
        id, workspace_id, vehicle_id, operator_id, started_at, start_latitude, start_longitude,
        start_address, checkpoint, checkpoint_at,
        end_latitude, end_longitude, distance_km, duration_s, idle_s, max_speed_kmh, outline
    )
    SELECT
        id, workspace_id, vehicle_id, operator_id, started_at, start_latitude, start_longitude,
        start_address, checkpoint, checkpoint_at,
        start_latitude, start_longitude, 0, 0, 0, 0, '{}'
    FROM json_populate_recordset(CAST(NULL AS trips), CAST(:rows AS json))
    ON CONFLICT (id) DO UPDATE SET
        started_at = excluded.started_at,
        start_latitude = excluded.start_latitude,
        start_longitude = excluded.start_longitude,
        start_address = excluded.start_address,
        checkpoint = excluded.checkpoint,
        checkpoint_at = excluded.checkpoint_at
""")

UPDATE_TRIP_ENDS = text("""
    UPDATE trips AS stored SET
        ended_at = new.ended_at,
        end_latitude = new.end_latitude,
        end_longitude = new.end_longitude,
        end_address = new.end_address,
        distance_km = new.distance_km,
        duration_s = new.duration_s,
        idle_s = new.idle_s,
        max_speed_kmh = new.max_speed_kmh,
        outline = coalesce(new.outline, stored.outline),
        day_totals = new.day_totals
    FROM json_populate_recordset(CAST(NULL AS trips), CAST(:rows AS json)) AS new
    WHERE stored.id = new.id
""")

# A motion trip is stored some time after its start, and replay moves trip boundaries.
LINK_STORED_ALERTS = text("""
    UPDATE alerts SET trip_id = trips.id
    FROM json_populate_recordset(CAST(NULL AS trips), CAST(:rows AS json)) AS new
    JOIN trips USING (id)
    WHERE alerts.vehicle_id = trips.vehicle_id
        AND alerts.recorded_at BETWEEN trips.started_at AND coalesce(trips.ended_at, 'infinity')
        AND alerts.trip_id IS DISTINCT FROM trips.id
""")


class TripStartRow(Struct):
    id: UUID
    workspace_id: UUID
    vehicle_id: UUID
    operator_id: UUID | None
    started_at: datetime
    checkpoint: str
    checkpoint_at: datetime
    latitude: float = field(name="start_latitude")
    longitude: float = field(name="start_longitude")
    address: str | None = field(name="start_address", default=None)


class TripEndRow(Struct, omit_defaults=True):
    id: UUID
    distance_km: float
    duration_s: float
    idle_s: float
    max_speed_kmh: float
    latitude: float = field(name="end_latitude")
    longitude: float = field(name="end_longitude")
    address: str | None = field(name="end_address", default=None)
    ended_at: datetime | None = None
    day_totals: str | None = None
    # Omitted while it has no new point.
    outline: list[tuple[float, float]] | None = None


def store_trips(session: Session, evaluations: Sequence[Evaluation]) -> None:
    start_rows, end_rows = [], []
    for evaluation in evaluations:
        for update in evaluation.trips:
            if update.checkpoint is not None:
                start_rows.append(_build_start_row(evaluation.vehicle, update, update.checkpoint))
            end_rows.append(_build_end_row(update))

    assign_addresses(session, start_rows)
    assign_addresses(session, [row for row in end_rows if row.ended_at is not None])
    execute_bulk(session, UPSERT_TRIP_STARTS, start_rows)
    execute_bulk(session, UPDATE_TRIP_ENDS, end_rows)
    execute_bulk(session, LINK_STORED_ALERTS, start_rows)


def _build_start_row(
    vehicle: TrackedVehicle, update: TripUpdate, checkpoint: Checkpoint
) -> TripStartRow:
    return TripStartRow(
        id=update.id,
        workspace_id=vehicle.workspace_id,
        vehicle_id=vehicle.id,
        operator_id=update.operator_id,
        started_at=convert_to_datetime(update.trip.started_at),
        checkpoint=format_bytea(checkpoint.encoded_state),
        checkpoint_at=convert_to_datetime(checkpoint.timestamp),
        latitude=update.trip.start_fix.latitude,
        longitude=update.trip.start_fix.longitude,
    )


def _build_end_row(update: TripUpdate) -> TripEndRow:
    trip, stored_trip = update.trip, update.stored_trip
    row = TripEndRow(
        id=update.id,
        distance_km=trip.distance_m / 1000,
        duration_s=trip.ended_at - trip.started_at,
        idle_s=sum([total.idle_s for total in trip.day_totals]),
        max_speed_kmh=trip.max_speed_kmh,
        latitude=trip.end_fix.latitude,
        longitude=trip.end_fix.longitude,
    )
    if update.is_ended:
        row.ended_at = convert_to_datetime(trip.ended_at)
        row.day_totals = format_bytea(encode_day_totals(trip.day_totals))
    if (
        update.is_ended
        or stored_trip is None
        or stored_trip.next_outline_distance_m != trip.next_outline_distance_m
    ):
        row.outline = get_outline(trip)
    return row
