from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission, check_permission
from roadstead.dependencies import DatabaseSession
from roadstead.operators import service
from roadstead.operators.schemas import (
    LinkableUser,
    LinkableUserQuery,
    OperatorCreate,
    OperatorQuery,
    OperatorRead,
    OperatorUpdate,
)
from roadstead.pagination import Page
from roadstead.vehicles.assignments import assign_by_role
from roadstead.vehicles.service import get_vehicle

router = APIRouter(prefix="/operators", tags=["operators"])

CAN_EDIT = require_permission(Permission.EDIT_ASSETS)


@router.get("", dependencies=[require_permission(Permission.VIEW_ASSETS)])
def list_operators(
    session: DatabaseSession, user: CurrentUser, query: Annotated[OperatorQuery, Query()]
) -> Page[OperatorRead]:
    return service.list_operators(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[CAN_EDIT])
def create_operator(
    session: DatabaseSession, user: CurrentUser, request: OperatorCreate
) -> OperatorRead:
    operator = service.create_operator(session, user, request)
    if request.vehicle_id:
        assign_by_role(session, operator, get_vehicle(session, user, request.vehicle_id))
    return OperatorRead.model_validate(operator)


@router.get("/linkable-users", dependencies=[CAN_EDIT])
def list_linkable_users(
    session: DatabaseSession, user: CurrentUser, query: Annotated[LinkableUserQuery, Query()]
) -> Page[LinkableUser]:
    return service.list_linkable_users(session, user, query)


@router.get("/{operator_id}")
def get_operator(session: DatabaseSession, user: CurrentUser, operator_id: UUID) -> OperatorRead:
    operator = service.get_operator(session, user, operator_id)
    if operator.user_id != user.id:
        check_permission(user, Permission.VIEW_ASSETS)
    return OperatorRead.model_validate(operator)


@router.patch("/{operator_id}", dependencies=[CAN_EDIT])
def update_operator(
    session: DatabaseSession, user: CurrentUser, operator_id: UUID, request: OperatorUpdate
) -> OperatorRead:
    operator = service.get_operator(session, user, operator_id)
    service.update_operator(session, operator, request)
    return OperatorRead.model_validate(operator)
