from collections.abc import Iterable
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import Condition, build_vehicle_scope
from roadstead.models import Geofence, Operator, User, Vehicle, VehicleState
from roadstead.positions.schemas import LatestPosition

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
    .where(~Vehicle.archived, VehicleState.latitude.is_not(None))
)


def list_latest_positions(session: Session, user: User) -> list[LatestPosition]:
    positions = _fetch_positions(session, build_vehicle_scope(user))
    return sorted(positions, key=lambda position: position.name)


def find_latest_positions(session: Session, vehicle_ids: Iterable[UUID]) -> list[LatestPosition]:
    return _fetch_positions(session, Vehicle.id == any_(literal(list(vehicle_ids), ARRAY(Uuid))))


def _fetch_positions(session: Session, condition: Condition) -> list[LatestPosition]:
    result = session.execute(SELECT_LATEST_POSITIONS.where(condition))
    keys = list(result.keys())
    return POSITIONS_ADAPTER.validate_python([dict(zip(keys, row, strict=True)) for row in result])
