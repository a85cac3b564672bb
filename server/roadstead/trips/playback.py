from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.alerts.service import find_alerts
from roadstead.auth.scopes import build_alert_scope
from roadstead.models import Alert, Trip, User
from roadstead.tracking.trip_path import load_trip_path
from roadstead.trips.schemas import (
    MAX_PATH_POINT_COUNT,
    MAX_TRIP_ALERT_COUNT,
    PathPoint,
    TripDetail,
)
from roadstead.trips.serialization import serialize_trip
from roadstead.trips.simplification import simplify_path


def get_trip_detail(session: Session, user: User, trip: Trip) -> TripDetail:
    summary = serialize_trip(session, user, trip)
    alert_ids = session.scalars(
        select(Alert.id)
        .where(Alert.trip_id == trip.id, build_alert_scope(user))
        .order_by(Alert.recorded_at)
        .limit(MAX_TRIP_ALERT_COUNT)
    ).all()
    return TripDetail(
        **dict(summary),
        path=[] if summary.locked else _load_path(session, trip),
        alerts=find_alerts(session, alert_ids),
    )


def _load_path(session: Session, trip: Trip) -> list[PathPoint]:
    started_at = trip.started_at.timestamp()
    path = [
        PathPoint(
            lat=point.latitude,
            lon=point.longitude,
            offset_s=point.timestamp - started_at,
            speed_kmh=point.speed_kmh,
            heading=point.heading,
            # Whole meters keep the response short.
            distance_km=int(point.distance_m) / 1000,
        )
        for point in simplify_path(load_trip_path(session, trip), MAX_PATH_POINT_COUNT)
    ]
    path[-1].distance_km = trip.distance_km
    return path
