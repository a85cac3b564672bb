from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page, PageQuery
from roadstead.trips import service
from roadstead.trips.playback import get_trip_detail
from roadstead.trips.schemas import (
    TripDetail,
    TripFilter,
    TripQuery,
    TripRead,
    TripTotals,
    TripUpdate,
)
from roadstead.trips.serialization import serialize_trip

router = APIRouter(prefix="/trips", tags=["trips"])

CAN_VIEW = require_permission(Permission.VIEW_TRIPS)


@router.get("", dependencies=[CAN_VIEW])
def list_trips(
    session: DatabaseSession, user: CurrentUser, query: Annotated[TripQuery, Query()]
) -> Page[TripRead]:
    """List the trips that overlap the range: running trips first, then by latest start."""
    return service.list_trips(session, user, query)


@router.get("/totals", dependencies=[CAN_VIEW])
def get_trip_totals(
    session: DatabaseSession, user: CurrentUser, trip_filter: Annotated[TripFilter, Query()]
) -> TripTotals:
    """Sum the whole days, in the workspace time zone, that the range touches."""
    return service.get_trip_totals(session, user, trip_filter)


@router.get("/protected", dependencies=[require_permission(Permission.VIEW_PROTECTED_TRIPS)])
def list_protected_trips(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[TripRead]:
    """List the protected trips, most recently protected first."""
    return service.list_protected_trips(session, user, query)


@router.get("/{trip_id}")
def get_trip(session: DatabaseSession, user: CurrentUser, trip_id: UUID) -> TripDetail:
    """Open to every role. A custodian's scope holds only running trips."""
    return get_trip_detail(session, user, service.get_trip(session, user, trip_id))


@router.patch("/{trip_id}", dependencies=[require_permission(Permission.PROTECT_TRIPS)])
def update_trip(
    session: DatabaseSession, user: CurrentUser, trip_id: UUID, request: TripUpdate
) -> TripRead:
    # The lock orders this request with replay and retention, which delete unprotected trips.
    trip = service.get_trip(session, user, trip_id, for_update=True)
    service.update_protection(session, user, trip, request)
    return serialize_trip(session, user, trip)
