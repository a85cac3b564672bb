from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session, selectinload

from roadstead.auth.scopes import build_operator_scope, build_vehicle_scope
from roadstead.enums import OperatorStatus, Role
from roadstead.errors import NotFoundError
from roadstead.models import Operator, User, Vehicle
from roadstead.operators.schemas import (
    AssignedVehicle,
    LinkableUser,
    LinkableUserQuery,
    OperatorCreate,
    OperatorDetails,
    OperatorQuery,
    OperatorRead,
    OperatorUpdate,
)
from roadstead.pagination import Page, fetch_page
from roadstead.search import match_code, match_text, match_user
from roadstead.websocket.publisher import Topic, publish_change

# Only an admin may list the users of the other roles.
LINKABLE_ROLES = (Role.OPERATOR, Role.CUSTODIAN, Role.INSPECTOR)
MAX_LISTED_VEHICLE_COUNT = 10


def get_operator(session: Session, user: User, operator_id: UUID) -> Operator:
    visible_vehicles = Operator.vehicles.and_(build_vehicle_scope(user))
    operator = session.scalar(
        select(Operator)
        .where(build_operator_scope(user), Operator.id == operator_id)
        .options(selectinload(visible_vehicles))
    )
    if operator is None:
        raise NotFoundError("operator", operator_id)
    return operator


def list_operators(session: Session, user: User, query: OperatorQuery) -> Page[OperatorRead]:
    statement = (
        select(Operator).where(build_operator_scope(user)).options(selectinload(Operator.user))
    )
    if query.search:
        statement = statement.where(
            match_text(Operator.name, query.search) | match_code(Operator.phone, query.search)
        )
    if query.role:
        statement = statement.where(Operator.role == query.role)
    if query.status:
        statement = statement.where(Operator.status == query.status)
    if query.assigned is not None:
        is_driver = exists().where(Vehicle.operator_id == Operator.id)
        is_custodian = exists().where(Vehicle.custodian_id == Operator.id)
        statement = statement.where((is_driver | is_custodian) == query.assigned)

    sort_key = [Operator.name, Operator.id]
    operators, next_cursor = fetch_page(session, statement, query, sort_key=sort_key)
    return Page(items=_serialize_list_items(session, user, operators), next_cursor=next_cursor)


def list_linkable_users(
    session: Session, user: User, query: LinkableUserQuery
) -> Page[LinkableUser]:
    """List the active users of LINKABLE_ROLES that no operator links to."""
    statement = select(User).where(
        User.workspace_id == user.workspace_id,
        User.active,
        User.role.in_(LINKABLE_ROLES),
        ~User.operator.has(),
        match_user(query.search),
    )
    users, next_cursor = fetch_page(session, statement, query, sort_key=[User.name, User.id])
    items = [LinkableUser.model_validate(linkable_user) for linkable_user in users]
    return Page(items=items, next_cursor=next_cursor)


def create_operator(session: Session, user: User, request: OperatorCreate) -> Operator:
    _check_workspace_user(session, user.workspace_id, request.user_id)
    operator = Operator(
        workspace_id=user.workspace_id,
        name=request.name,
        phone=request.phone,
        role=request.role,
        user_id=request.user_id,
    )
    session.add(operator)
    session.flush()
    publish_change(session, user.workspace_id, Topic.ASSETS)
    return operator


def update_operator(session: Session, operator: Operator, request: OperatorUpdate) -> None:
    operator.name = request.name or operator.name
    operator.role = request.role or operator.role
    operator.status = request.status or operator.status
    if "phone" in request.model_fields_set:
        operator.phone = request.phone
    if "user_id" in request.model_fields_set:
        _check_workspace_user(session, operator.workspace_id, request.user_id)
        operator.user_id = request.user_id
    if operator.status is OperatorStatus.INACTIVE:
        _unassign_vehicles(session, operator)
    session.flush()
    session.expire(operator, ["user"])
    publish_change(session, operator.workspace_id, Topic.ASSETS)


def _serialize_list_items(
    session: Session, user: User, operators: list[Operator]
) -> list[OperatorRead]:
    """Load only the first vehicles of each operator, because a custodian may have thousands."""
    rows = session.execute(
        select(Operator.id, func.array_agg(aggregate_order_by(Vehicle.id, Vehicle.name)))
        .join(Operator.vehicles)
        .where(Operator.id.in_([operator.id for operator in operators]), build_vehicle_scope(user))
        .group_by(Operator.id)
    )
    vehicle_ids_by_operator: dict[UUID, Sequence[UUID]] = {
        operator.id: [] for operator in operators
    }
    vehicle_ids_by_operator.update((operator_id, vehicle_ids) for operator_id, vehicle_ids in rows)
    listed_ids = [
        vehicle_id
        for vehicle_ids in vehicle_ids_by_operator.values()
        for vehicle_id in vehicle_ids[:MAX_LISTED_VEHICLE_COUNT]
    ]
    vehicles_by_id = {
        vehicle.id: AssignedVehicle.model_validate(vehicle)
        for vehicle in session.scalars(select(Vehicle).where(Vehicle.id.in_(listed_ids)))
    }

    def serialize_operator(operator: Operator) -> OperatorRead:
        vehicle_ids = vehicle_ids_by_operator[operator.id]
        return OperatorRead(
            **dict(OperatorDetails.model_validate(operator)),
            vehicle_ids=vehicle_ids,
            vehicles=[vehicles_by_id[key] for key in vehicle_ids[:MAX_LISTED_VEHICLE_COUNT]],
        )

    return [serialize_operator(operator) for operator in operators]


def _unassign_vehicles(session: Session, operator: Operator) -> None:
    for column in (Vehicle.operator_id, Vehicle.custodian_id):
        session.execute(update(Vehicle).where(column == operator.id).values({column: None}))
    session.expire(operator, ["vehicles"])


def _check_workspace_user(session: Session, workspace_id: UUID, user_id: UUID | None) -> None:
    if user_id and not session.scalar(
        select(User.id).filter_by(id=user_id, workspace_id=workspace_id)
    ):
        raise NotFoundError("user", user_id)
