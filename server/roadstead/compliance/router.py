from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.clock import get_local_date
from roadstead.compliance import service
from roadstead.compliance.schemas import (
    ComplianceItemCreate,
    ComplianceItemRead,
    ComplianceItemUpdate,
    ComplianceQuery,
    ComplianceSummary,
)
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page

router = APIRouter(
    prefix="/compliance",
    tags=["compliance"],
    dependencies=[require_permission(Permission.VIEW_COMPLIANCE)],
)

CAN_EDIT = require_permission(Permission.EDIT_COMPLIANCE)


@router.get("")
def list_compliance_items(
    session: DatabaseSession, user: CurrentUser, query: Annotated[ComplianceQuery, Query()]
) -> Page[ComplianceItemRead]:
    """List the documents of unarchived vehicles, earliest expiry first."""
    return service.list_items(session, user, query)


@router.get("/summary")
def get_compliance_summary(session: DatabaseSession, user: CurrentUser) -> ComplianceSummary:
    return service.get_summary(session, user)


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[CAN_EDIT])
def create_compliance_item(
    session: DatabaseSession, user: CurrentUser, request: ComplianceItemCreate
) -> ComplianceItemRead:
    """A vehicle has at most one document of each kind."""
    item = service.create_item(session, user, request)
    return service.serialize_item(item, get_local_date(user.workspace.timezone))


@router.patch("/{item_id}", dependencies=[CAN_EDIT])
def update_compliance_item(
    session: DatabaseSession, user: CurrentUser, item_id: UUID, request: ComplianceItemUpdate
) -> ComplianceItemRead:
    item = service.get_item(session, user, item_id)
    service.update_item(session, item, request)
    return service.serialize_item(item, get_local_date(user.workspace.timezone))


@router.delete("/{item_id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[CAN_EDIT])
def delete_compliance_item(session: DatabaseSession, user: CurrentUser, item_id: UUID) -> None:
    service.delete_item(session, service.get_item(session, user, item_id))
