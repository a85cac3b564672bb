from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from roadstead.auth.permissions import Permission, has_permission
from roadstead.auth.scopes import build_vehicle_scope
from roadstead.errors import NotFoundError
from roadstead.models import Operator, User, Vehicle, VehicleState
from roadstead.pagination import Page, fetch_page
from roadstead.positions.service import find_latest_positions
from roadstead.search import match_text, match_vehicle
from roadstead.sql_arrays import bind_any
from roadstead.vehicles.assignments import clear_assignments, update_assignments
from roadstead.vehicles.schemas import (
    VehicleCreate,
    VehicleQuery,
    VehicleRead,
    VehicleSummary,
    VehicleUpdate,
)
from roadstead.websocket.publisher import Topic, publish_change

SELECT_VEHICLE_DETAILS = (
    select(Vehicle)
    .where(Vehicle.id == bind_any("vehicle_ids"))
    .options(
        joinedload(Vehicle.state).load_only(VehicleState.status),
        joinedload(Vehicle.device),
        joinedload(Vehicle.operator),
        joinedload(Vehicle.custodian),
    )
)


def select_vehicles(user: User) -> Select[Vehicle]:
    return select(Vehicle).where(build_vehicle_scope(user))


def get_vehicle(session: Session, user: User, vehicle_id: UUID) -> Vehicle:
    vehicle = session.scalar(select_vehicles(user).where(Vehicle.id == vehicle_id))
    if vehicle is None:
        raise NotFoundError("vehicle", vehicle_id)
    return vehicle


def list_vehicles(session: Session, user: User, query: VehicleQuery) -> Page[VehicleRead]:
    statement = select_vehicles(user).where(Vehicle.archived == query.archived)
    matches_search = match_vehicle(query.search)
    # A filter on a field that the role cannot read would reveal that field.
    if has_permission(user, Permission.VIEW_POSITIONS):
        statement = _filter_by_details(statement, query)
        operator_ids = select(Operator.id).where(
            Operator.workspace_id == user.workspace_id, match_text(Operator.name, query.search)
        )
        matches_search |= Vehicle.operator_id.in_(operator_ids)
    if query.search:
        statement = statement.where(matches_search)

    vehicles, next_cursor = fetch_page(
        session, statement, query, sort_key=[Vehicle.name, Vehicle.id]
    )
    return Page(items=serialize_vehicles(session, user, vehicles), next_cursor=next_cursor)


def create_vehicle(session: Session, user: User, request: VehicleCreate) -> Vehicle:
    vehicle = Vehicle(
        workspace_id=user.workspace_id, name=request.name, plate=request.plate, state=VehicleState()
    )
    session.add(vehicle)
    session.flush()
    publish_change(session, user.workspace_id, Topic.ASSETS)
    return vehicle


def update_vehicle(session: Session, user: User, vehicle: Vehicle, request: VehicleUpdate) -> None:
    vehicle.name = request.name or vehicle.name
    vehicle.plate = request.plate or vehicle.plate
    if request.archived is not None:
        vehicle.archived = request.archived
    update_assignments(session, user, vehicle, request)
    if vehicle.archived:
        clear_assignments(session, vehicle)
    session.flush()
    publish_change(session, user.workspace_id, Topic.ASSETS)


def serialize_vehicles(session: Session, user: User, vehicles: list[Vehicle]) -> list[VehicleRead]:
    if not has_permission(user, Permission.VIEW_POSITIONS):
        return [_serialize_name_and_plate(vehicle) for vehicle in vehicles]

    vehicle_ids = [vehicle.id for vehicle in vehicles]
    details = session.scalars(SELECT_VEHICLE_DETAILS, {"vehicle_ids": vehicle_ids})
    items_by_id = {vehicle.id: VehicleRead.model_validate(vehicle) for vehicle in details}
    for position in find_latest_positions(session, vehicle_ids):
        items_by_id[position.vehicle_id].position = position
    return [items_by_id[vehicle_id] for vehicle_id in vehicle_ids]


def serialize_vehicle(session: Session, user: User, vehicle: Vehicle) -> VehicleRead:
    return serialize_vehicles(session, user, [vehicle])[0]


def _serialize_name_and_plate(vehicle: Vehicle) -> VehicleRead:
    return VehicleRead(**dict(VehicleSummary.model_validate(vehicle)), archived=vehicle.archived)


def _filter_by_details(statement: Select[Vehicle], query: VehicleQuery) -> Select[Vehicle]:
    if query.status:
        statement = statement.where(Vehicle.state.has(status=query.status))
    if query.has_operator is not None:
        statement = statement.where(Vehicle.operator_id.is_not(None) == query.has_operator)
    if query.has_device is not None:
        statement = statement.where(Vehicle.device.has() == query.has_device)
    return statement
