from collections.abc import Iterable
from itertools import starmap
from typing import Any
from uuid import UUID

from sqlalchemy import Result, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_vehicle_scope
from roadstead.models import Geofence, Operator, User, Vehicle, VehicleState
from roadstead.positions.schemas import LatestPosition
from roadstead.sql_arrays import bind_any

# In the order of LatestPosition's fields. Not ORM objects: this statement returns the whole fleet.
SELECT_LATEST_POSITIONS = (
    select(
        VehicleState.vehicle_id,
        Vehicle.name,
        Vehicle.plate,
        Vehicle.photo_url,
        Operator.name,
        VehicleState.status,
        VehicleState.status_since,
        VehicleState.updated_at,
        VehicleState.fix_recorded_at,
        VehicleState.latitude,
        VehicleState.longitude,
        VehicleState.speed_kmh,
        VehicleState.heading,
        VehicleState.satellite_count,
        VehicleState.ignition,
        VehicleState.address,
        Geofence.name,
    )
    .join_from(Vehicle, VehicleState)
    .outerjoin(Vehicle.operator)
    .outerjoin(Geofence, Geofence.id == VehicleState.geofence_ids[1])
    .where(~Vehicle.archived)
)
SELECT_POSITIONS_BY_ID = SELECT_LATEST_POSITIONS.where(Vehicle.id == bind_any("vehicle_ids"))


def list_latest_positions(session: Session, user: User) -> list[LatestPosition]:
    # `session.execute` would copy every row once more.
    result = session.connection().execute(SELECT_LATEST_POSITIONS.where(build_vehicle_scope(user)))
    return sorted(_build_positions(result), key=lambda position: position.name)


def find_latest_positions(session: Session, vehicle_ids: Iterable[UUID]) -> list[LatestPosition]:
    result = session.execute(SELECT_POSITIONS_BY_ID, {"vehicle_ids": list(vehicle_ids)})
    return _build_positions(result)


def _build_positions(result: Result[*tuple[Any, ...]]) -> list[LatestPosition]:
    positions = starmap(LatestPosition, result.all())
    # In SQL this filter gives a quadratic join while the statistics predate a fleet's first fixes.
    return [position for position in positions if position.lat is not None]
