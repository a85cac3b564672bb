from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page
from roadstead.trips import service
from roadstead.trips.schemas import TripQuery, TripRead

router = APIRouter(prefix="/trips", tags=["trips"])


@router.get("", dependencies=[require_permission(Permission.VIEW_TRIPS)])
def list_trips(
    session: DatabaseSession, user: CurrentUser, query: Annotated[TripQuery, Query()]
) -> Page[TripRead]:
    return service.list_trips(session, user, query)


@router.get("/{trip_id}")
def get_trip(session: DatabaseSession, user: CurrentUser, trip_id: UUID) -> TripRead:
    return service.serialize_trip(user, service.get_trip(session, user, trip_id))
