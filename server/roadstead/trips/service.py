from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from roadstead.auth.permissions import Permission, has_permission
from roadstead.auth.scopes import build_trip_scope
from roadstead.errors import NotFoundError
from roadstead.models import Trip, User
from roadstead.pagination import Page, fetch_page
from roadstead.schemas import Coordinate
from roadstead.trips.schemas import TripQuery, TripRead
from roadstead.vehicles.schemas import VehicleSummary


def select_trips(user: User) -> Select[Trip]:
    return (
        select(Trip)
        .where(build_trip_scope(user))
        .options(selectinload(Trip.vehicle), selectinload(Trip.operator))
    )


def get_trip(session: Session, user: User, trip_id: UUID) -> Trip:
    trip = session.scalar(select_trips(user).where(Trip.id == trip_id))
    if trip is None:
        raise NotFoundError("trip", trip_id)
    return trip


def find_running_trip(session: Session, user: User, vehicle_id: UUID) -> Trip | None:
    statement = select_trips(user).where(Trip.vehicle_id == vehicle_id)
    latest_trip = session.scalar(statement.order_by(Trip.started_at.desc()).limit(1))
    return latest_trip if latest_trip and latest_trip.ended_at is None else None


def list_trips(session: Session, user: User, query: TripQuery) -> Page[TripRead]:
    statement = select_trips(user).where(*query.build_range_conditions(Trip.started_at))
    if query.vehicle_id:
        statement = statement.where(Trip.vehicle_id == query.vehicle_id)
    trips, next_cursor = fetch_page(
        session, statement, query, sort_key=[Trip.started_at, Trip.id], descending=True
    )
    return Page(items=[serialize_trip(user, trip) for trip in trips], next_cursor=next_cursor)


def can_view_path(user: User, trip: Trip) -> bool:
    return trip.protected_at is None or has_permission(user, Permission.VIEW_PROTECTED_TRIPS)


def serialize_trip(user: User, trip: Trip) -> TripRead:
    outline = trip.outline if can_view_path(user, trip) else []
    return TripRead(
        id=trip.id,
        vehicle_id=trip.vehicle_id,
        vehicle=VehicleSummary.model_validate(trip.vehicle),
        operator_name=trip.operator.name if trip.operator else None,
        start=trip.started_at,
        end=trip.ended_at,
        start_pos=Coordinate(lat=trip.start_latitude, lon=trip.start_longitude),
        end_pos=Coordinate(lat=trip.end_latitude, lon=trip.end_longitude),
        start_address=trip.start_address,
        end_address=trip.end_address,
        distance_km=trip.distance_km,
        duration_s=round(trip.duration_s),
        idle_s=round(trip.idle_s),
        max_speed_kmh=trip.max_speed_kmh,
        protected=trip.protected_at is not None,
        outline=[Coordinate(lat=lat, lon=lon) for lat, lon in outline],
    )
