"""Rules that apply when no position arrives.

They measure from arrival times and skip vehicles with outbox entries, so that neither a buffering
tracker nor a processing backlog ends a trip or raises an alert.
"""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Interval, func, literal, or_, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.enums import DeviceProtocol
from roadstead.models import Device, OutboxBatch, VehicleState
from roadstead.rules.offline import build_offline_alert
from roadstead.tracking.alert_store import store_alerts
from roadstead.tracking.daily_totals import DailyIncrements
from roadstead.tracking.evaluation import Evaluation, TrackedVehicle, evaluate_vehicle
from roadstead.tracking.offline_status import update_offline_statuses
from roadstead.tracking.sql import ANY_VEHICLE_ID, extract_timestamp
from roadstead.tracking.state_store import lock_vehicles
from roadstead.tracking.storage import publish_vehicles, store_evaluations

VEHICLES_WITHOUT_BACKLOG_QUERY = (
    select(VehicleState.vehicle_id)
    .where(VehicleState.vehicle_id.not_in(select(func.unnest(OutboxBatch.vehicle_ids)).distinct()))
    .with_for_update(of=VehicleState, skip_locked=True)
)


def run_timers(
    session: Session, available_protocols: Sequence[DeviceProtocol] = tuple(DeviceProtocol)
) -> None:
    """Only devices that use one of `available_protocols` raise offline alerts."""
    _close_overdue_trips(session)
    session.commit()
    _raise_offline_alerts(session, available_protocols)
    session.commit()
    publish_vehicles(session, update_offline_statuses(session))
    session.commit()


def close_trips(session: Session, vehicles: Sequence[TrackedVehicle]) -> None:
    """End each vehicle's trip row. A buffered position that continues the trip reopens it."""
    for vehicle in vehicles:
        vehicle.is_trip_timed_out = True
    store_evaluations(session, [evaluate_vehicle(vehicle, []) for vehicle in vehicles])


def _close_overdue_trips(session: Session) -> None:
    query = VEHICLES_WITHOUT_BACKLOG_QUERY.where(VehicleState.trip_deadline <= get_current_time())
    close_trips(session, lock_vehicles(session, session.scalars(query)))


def _raise_offline_alerts(session: Session, protocols: Sequence[DeviceProtocol]) -> None:
    now = get_current_time()
    last_seen_at = func.greatest(Device.last_seen_at, VehicleState.last_received_at)
    timeout = VehicleState.offline_timeout_s * literal(timedelta(seconds=1), Interval)
    query = (
        VEHICLES_WITHOUT_BACKLOG_QUERY.add_columns(extract_timestamp(last_seen_at))
        .join(Device, Device.vehicle_id == VehicleState.vehicle_id)
        .where(Device.protocol.in_(protocols), last_seen_at + timeout <= now)
        .where(
            or_(
                VehicleState.offline_alerted_at.is_(None),
                VehicleState.offline_alerted_at <= last_seen_at,
            )
        )
    )
    last_seen_times = {row[0]: row[1] for row in session.execute(query)}
    evaluations = [
        Evaluation(vehicle, [], [build_offline_alert(vehicle.state, last_seen_times[vehicle.id])])
        for vehicle in lock_vehicles(session, last_seen_times)
    ]
    increments = DailyIncrements()
    store_alerts(session, evaluations, increments)
    increments.store_rows(session)
    session.connection().execute(
        update(VehicleState)
        .where(VehicleState.vehicle_id == ANY_VEHICLE_ID)
        .values(offline_alerted_at=now),
        {"vehicle_ids": list(last_seen_times)},
    )
