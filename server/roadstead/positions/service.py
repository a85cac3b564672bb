from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Result, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_vehicle_scope
from roadstead.models import Geofence, Operator, User, Vehicle, VehicleState
from roadstead.positions.schemas import LatestPosition
from roadstead.sql_arrays import bind_any

POSITIONS_ADAPTER = TypeAdapter(list[LatestPosition])

# Columns, not ORM objects: this statement returns the whole fleet.
SELECT_LATEST_POSITIONS = (
    select(
        VehicleState.vehicle_id,
        Vehicle.name,
        Vehicle.plate,
        Vehicle.photo_url,
        Operator.name.label("operator_name"),
        VehicleState.status,
        VehicleState.status_since,
        VehicleState.updated_at,
        VehicleState.fix_recorded_at.label("ts"),
        VehicleState.latitude.label("lat"),
        VehicleState.longitude.label("lon"),
        VehicleState.speed_kmh,
        VehicleState.heading,
        VehicleState.satellite_count.label("satellites"),
        VehicleState.ignition,
        VehicleState.address,
        Geofence.name.label("geofence_name"),
    )
    .join_from(Vehicle, VehicleState)
    .outerjoin(Vehicle.operator)
    .outerjoin(Geofence, Geofence.id == VehicleState.geofence_ids[1])
    .where(~Vehicle.archived)
)
SELECT_POSITIONS_BY_ID = SELECT_LATEST_POSITIONS.where(Vehicle.id == bind_any("vehicle_ids"))


def list_latest_positions(session: Session, user: User) -> list[LatestPosition]:
    result = session.execute(SELECT_LATEST_POSITIONS.where(build_vehicle_scope(user)))
    return sorted(_build_positions(result), key=lambda position: position.name)


def find_latest_positions(session: Session, vehicle_ids: Iterable[UUID]) -> list[LatestPosition]:
    result = session.execute(SELECT_POSITIONS_BY_ID, {"vehicle_ids": list(vehicle_ids)})
    return _build_positions(result)


def _build_positions(result: Result[*tuple[Any, ...]]) -> list[LatestPosition]:
    keys = list(result.keys())
    rows = (dict(zip(keys, row, strict=True)) for row in result.all())
    # In SQL this filter gives a quadratic join while the statistics predate a fleet's first fixes.
    located_rows = [row for row in rows if row["lat"] is not None]
    return POSITIONS_ADAPTER.validate_python(located_rows, by_alias=False, by_name=True)
