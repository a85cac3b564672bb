from shapely import LineString
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_daily_total_scope
from roadstead.clock import get_local_date
from roadstead.models import DailyTotal, Trip, User, Vehicle
from roadstead.schemas import ApiModel, Coordinate
from roadstead.tracking.trip_path import load_trip_path
from roadstead.trips.schemas import TripRead
from roadstead.trips.service import find_running_trip, serialize_trip
from roadstead.vehicles.schemas import VehicleRead
from roadstead.vehicles.service import serialize_vehicle

# About 3 m.
TRAIL_TOLERANCE_DEGREES = 0.00003


class VehicleSnapshot(ApiModel):
    vehicle: VehicleRead
    distance_today_km: float
    current_trip: TripRead | None
    trail: list[Coordinate]


def get_vehicle_snapshot(session: Session, user: User, vehicle: Vehicle) -> VehicleSnapshot:
    distance_today_km = session.scalar(
        select(func.sum(DailyTotal.distance_km)).where(
            build_daily_total_scope(user),
            DailyTotal.vehicle_id == vehicle.id,
            DailyTotal.day == get_local_date(user.workspace.timezone),
        )
    )
    trip = find_running_trip(session, user, vehicle.id)
    return VehicleSnapshot(
        vehicle=serialize_vehicle(session, user, vehicle),
        distance_today_km=distance_today_km or 0,
        current_trip=serialize_trip(user, trip) if trip else None,
        trail=_load_trail(session, trip) if trip else [],
    )


def _load_trail(session: Session, trip: Trip) -> list[Coordinate]:
    points = [(point.latitude, point.longitude) for point in load_trip_path(session, trip)]
    if len(points) < 2:
        return []
    line = LineString(points).simplify(TRAIL_TOLERANCE_DEGREES, preserve_topology=False)
    return [Coordinate(lat=lat, lon=lon) for lat, lon in line.coords]
