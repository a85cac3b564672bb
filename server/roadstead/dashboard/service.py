from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import sum_columns
from roadstead.alerts.schemas import AlertFilter, AlertQuery
from roadstead.alerts.service import build_alert_conditions, list_alerts
from roadstead.auth.permissions import Permission, has_permission
from roadstead.auth.scopes import build_total_scope, build_vehicle_scope
from roadstead.clock import get_day_start, get_local_date
from roadstead.dashboard.schemas import (
    AlertOverview,
    Dashboard,
    DayDistance,
    FleetOverview,
    SeverityCounts,
    StatusCounts,
)
from roadstead.enums import Severity, VehicleStatus
from roadstead.models import Alert, User, Vehicle, VehicleState
from roadstead.vehicles.service import select_vehicles, serialize_vehicles

VEHICLE_CARD_COUNT = 10
LATEST_ALERT_COUNT = 10
DAY_COUNT = 7
IS_ACTIVE = VehicleState.status.in_([VehicleStatus.ONLINE, VehicleStatus.IDLE])


def get_dashboard(session: Session, user: User) -> Dashboard:
    today = get_local_date(user.workspace.timezone)
    can_view_fleet = has_permission(user, Permission.VIEW_POSITIONS)
    can_monitor_alerts = has_permission(user, Permission.MONITOR_ALERTS)
    return Dashboard(
        fleet=_get_fleet_overview(session, user) if can_view_fleet else None,
        alerts=_get_alert_overview(session, user, today) if can_monitor_alerts else None,
        days=_list_day_distances(session, user, today),
    )


def _get_fleet_overview(session: Session, user: User) -> FleetOverview:
    status_counts = session.execute(
        select(VehicleState.status, func.count())
        .join_from(VehicleState, Vehicle)
        .where(build_vehicle_scope(user), ~Vehicle.archived)
        .group_by(VehicleState.status)
    ).all()
    return FleetOverview(
        status_counts=StatusCounts.model_validate(dict(status_counts)),
        vehicles=serialize_vehicles(session, user, _list_card_vehicles(session, user)),
    )


def _list_card_vehicles(session: Session, user: User) -> list[Vehicle]:
    """Return active vehicles first. Sorting by IS_ACTIVE would read the whole fleet."""
    by_name = select_vehicles(user).where(~Vehicle.archived).order_by(Vehicle.name)
    # A subquery stays an index lookup per vehicle, however stale the statuses' statistics are.
    is_active = select(IS_ACTIVE).where(VehicleState.vehicle_id == Vehicle.id).scalar_subquery()
    vehicles = list(session.scalars(by_name.where(is_active).limit(VEHICLE_CARD_COUNT)))
    if remaining_count := VEHICLE_CARD_COUNT - len(vehicles):
        # Not `~is_active`: a vehicle that has just parked would be listed twice.
        is_unlisted = Vehicle.id.not_in([vehicle.id for vehicle in vehicles])
        vehicles += session.scalars(by_name.where(is_unlisted).limit(remaining_count))
    return vehicles


def _get_alert_overview(session: Session, user: User, today: date) -> AlertOverview:
    day_start = get_day_start(today, user.workspace.timezone)
    # Naming every severity allows an index-only scan.
    today_filter = AlertFilter(start=day_start, severity=list(Severity))
    severity_counts = session.execute(
        select(Alert.severity, func.count())
        .where(*build_alert_conditions(user, today_filter))
        .group_by(Alert.severity)
    ).all()
    return AlertOverview(
        today_counts=SeverityCounts.model_validate(dict(severity_counts)),
        latest=list_alerts(session, user, AlertQuery(limit=LATEST_ALERT_COUNT)).items,
    )


def _list_day_distances(session: Session, user: User, today: date) -> list[DayDistance]:
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    model, scope = build_total_scope(user)
    rows = session.execute(
        select(model.day, *sum_columns(model.distance_km, model.trip_count))
        .where(scope, model.day.between(days[0], today))
        .group_by(model.day)
    )
    distances_by_day = {row.day: DayDistance.model_validate(row) for row in rows}
    return [distances_by_day.get(day, DayDistance(day=day)) for day in days]
