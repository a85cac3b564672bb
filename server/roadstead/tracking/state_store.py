"""Locks, loads and stores rows of `vehicle_states`."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from msgspec import Struct
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.enums import VehicleStatus
from roadstead.models import Vehicle, VehicleState, Workspace
from roadstead.rules.offline import get_offline_timeout_s
from roadstead.rules.state import Fix, RuleState, decode_state, encode_state
from roadstead.rules.trips import get_confirmed_trip, get_trip_timeout_s
from roadstead.tracking.evaluation import Evaluation, TrackedVehicle
from roadstead.tracking.geocoding import assign_addresses
from roadstead.tracking.geofence_cache import get_workspace_geofences
from roadstead.tracking.sql import (
    ANY_VEHICLE_ID,
    convert_to_datetime,
    execute_bulk,
    extract_timestamp,
    force_index_lookups,
    format_bytea,
)

# A lookup costs as much as all other writes for a vehicle, so consecutive fixes in the same grid
# cell (about 100 m) and time interval share an address.
ADDRESS_CELL_DEGREES = 0.001
ADDRESS_INTERVAL_S = 300
UNCHANGED_ADDRESS = ""

STATE_QUERY = (
    select(
        Vehicle.id,
        Vehicle.workspace_id,
        Vehicle.operator_id,
        Workspace.timezone,
        Workspace.geofence_revision,
        VehicleState.rule_state,
        VehicleState.trip_id,
        VehicleState.trip_operator_id,
        VehicleState.trip_deadline,
        VehicleState.last_batch_id,
        extract_timestamp(VehicleState.last_received_at).label("last_received_at"),
        extract_timestamp(VehicleState.reset_at).label("reset_at"),
    )
    .join_from(VehicleState, Vehicle)
    .join(Workspace)
    .where(VehicleState.vehicle_id == ANY_VEHICLE_ID)
)
WAITING_LOCK_QUERY = STATE_QUERY.with_for_update(of=VehicleState)
SKIPPING_LOCK_QUERY = STATE_QUERY.with_for_update(of=VehicleState, skip_locked=True)

# The fix columns keep their values when a device change has emptied the rule state.
UPDATE_STATES = text("""
    UPDATE vehicle_states AS stored SET
        rule_state = new.rule_state,
        updated_at = new.updated_at,
        status = new.status,
        status_since = new.status_since,
        position_status = new.status,
        position_status_since = new.status_since,
        speed_kmh = new.speed_kmh,
        ignition = new.ignition,
        last_recorded_at = new.last_recorded_at,
        last_received_at = new.last_received_at,
        last_batch_id = new.last_batch_id,
        offline_timeout_s = new.offline_timeout_s,
        trip_id = new.trip_id,
        trip_operator_id = new.trip_operator_id,
        trip_deadline = new.trip_deadline,
        fix_recorded_at = coalesce(new.fix_recorded_at, stored.fix_recorded_at),
        latitude = coalesce(new.latitude, stored.latitude),
        longitude = coalesce(new.longitude, stored.longitude),
        address = CASE WHEN new.address = '' THEN stored.address ELSE new.address END,
        heading = coalesce(new.heading, stored.heading),
        satellite_count = new.satellite_count,
        geofence_ids = coalesce(new.geofence_ids, stored.geofence_ids),
        retry_at = NULL
    FROM json_populate_recordset(CAST(NULL AS vehicle_states), CAST(:rows AS json)) AS new
    WHERE stored.vehicle_id = new.vehicle_id
""")


class StateRow(Struct):
    vehicle_id: UUID
    rule_state: str
    updated_at: datetime
    status: VehicleStatus
    status_since: datetime
    speed_kmh: float
    ignition: bool | None
    last_recorded_at: datetime
    last_received_at: datetime
    last_batch_id: int
    offline_timeout_s: float
    trip_id: UUID | None = None
    trip_operator_id: UUID | None = None
    trip_deadline: datetime | None = None
    fix_recorded_at: datetime | None = None
    latitude: float | None = None
    longitude: float | None = None
    address: str | None = UNCHANGED_ADDRESS
    heading: int | None = None
    satellite_count: int | None = None
    geofence_ids: list[UUID] | None = None


def lock_vehicles(
    session: Session, vehicle_ids: Iterable[UUID], *, skip_locked: bool = False
) -> list[TrackedVehicle]:
    query = SKIPPING_LOCK_QUERY if skip_locked else WAITING_LOCK_QUERY
    force_index_lookups(session)
    rows = session.connection().execute(query, {"vehicle_ids": list(vehicle_ids)})
    vehicles = []
    for row in rows.all():
        state = RuleState() if row.rule_state is None else decode_state(row.rule_state)
        vehicle = TrackedVehicle(
            id=row.id,
            workspace_id=row.workspace_id,
            operator_id=row.operator_id,
            timezone=ZoneInfo(row.timezone),
            geofences=get_workspace_geofences(session, row.workspace_id, row.geofence_revision),
            state=state,
            stored_fix=state.outlier_filter.last_fix,
            stored_status=state.status,
            stored_trip_id=row.trip_id,
            stored_trip_operator_id=row.trip_operator_id,
            is_trip_timed_out=row.trip_id is not None and row.trip_deadline is None,
            last_received_at=row.last_received_at or 0.0,
            reset_at=row.reset_at or 0.0,
            last_batch_id=row.last_batch_id,
        )
        vehicles.append(vehicle)
    return vehicles


def store_states(session: Session, evaluations: Sequence[Evaluation]) -> None:
    now = get_current_time()
    rows = [_build_state_row(evaluation, now) for evaluation in evaluations]
    assign_addresses(session, [row for row in rows if row.address != UNCHANGED_ADDRESS])
    execute_bulk(session, UPDATE_STATES, rows)


def _needs_address(vehicle: TrackedVehicle, fix: Fix) -> bool:
    stored_fix = vehicle.stored_fix
    if stored_fix is None or vehicle.state.status is not vehicle.stored_status:
        return True
    return _get_address_key(fix) != _get_address_key(stored_fix)


def _get_address_key(fix: Fix) -> tuple[float, float, float]:
    return (
        fix.latitude // ADDRESS_CELL_DEGREES,
        fix.longitude // ADDRESS_CELL_DEGREES,
        fix.timestamp // ADDRESS_INTERVAL_S,
    )


def _build_state_row(evaluation: Evaluation, now: datetime) -> StateRow:
    vehicle = evaluation.vehicle
    state = vehicle.state
    row = StateRow(
        vehicle_id=vehicle.id,
        rule_state=format_bytea(encode_state(state)),
        updated_at=now,
        status=state.status,
        status_since=convert_to_datetime(state.status_since),
        speed_kmh=0.0 if state.status is VehicleStatus.PARKED else round(state.speed_kmh, 1),
        ignition=state.ignition,
        last_recorded_at=convert_to_datetime(state.timestamp),
        last_received_at=convert_to_datetime(vehicle.last_received_at),
        last_batch_id=vehicle.last_batch_id,
        offline_timeout_s=get_offline_timeout_s(state),
    )
    if trip := get_confirmed_trip(state):
        row.trip_id = evaluation.trips[-1].id
        row.trip_operator_id = evaluation.trips[-1].operator_id
        if not vehicle.is_trip_timed_out:
            deadline = vehicle.last_received_at + get_trip_timeout_s(state, trip)
            row.trip_deadline = convert_to_datetime(deadline)
    if fix := state.outlier_filter.last_fix:
        row.fix_recorded_at = convert_to_datetime(fix.timestamp)
        row.heading, row.satellite_count = fix.heading, fix.satellite_count
        row.latitude, row.longitude = fix.latitude, fix.longitude
        if _needs_address(vehicle, fix):
            row.address = None
        # Visits that predate a geofence change must not overwrite the ids set by that change.
        if state.geofence_revision == vehicle.geofences.index.revision:
            row.geofence_ids = list(state.geofence_visits)
    return row
