from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_daily_total_scope
from roadstead.clock import get_local_date
from roadstead.models import DailyTotal, User, Vehicle
from roadstead.schemas import ApiModel, Coordinate
from roadstead.trips.schemas import TripRead
from roadstead.trips.serialization import can_view_path, serialize_trip
from roadstead.trips.service import find_running_trip
from roadstead.trips.trail import load_trail
from roadstead.vehicles.schemas import VehicleRead
from roadstead.vehicles.service import serialize_vehicle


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
        current_trip=serialize_trip(session, user, trip) if trip else None,
        # A protected trip runs again if delayed positions continue it.
        trail=load_trail(session, trip) if trip and can_view_path(user, trip) else [],
    )
