"""Stores the reports that the fleet sent while the server was not running, and runs the rules."""

import os
import time
from concurrent.futures import ProcessPoolExecutor
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import UUID

import msgspec
from rich.progress import track
from sqlalchemy import select, text, update
from sqlalchemy.orm import Session

from dev.demo.accounts import load_accounts
from dev.driving.reports import HISTORY_INTERVALS, list_reports
from dev.installations import Installation, list_installations
from roadstead.clock import get_current_time
from roadstead.database import get_engine, open_session
from roadstead.enums import AlertKind
from roadstead.models import Alert, Device, Trip, User
from roadstead.tracking.evaluation import evaluate_vehicle
from roadstead.tracking.positions import stream_positions
from roadstead.tracking.state_store import lock_vehicles
from roadstead.tracking.storage import store_evaluations
from roadstead.tracking.timers import run_timers
from roadstead.users.service import get_user_by_email

# The simulator sends the reports of a shorter gap itself.
MIN_GAP_S = 600
# Each process computes the routes of the street graph again, so more would gain little.
MAX_PROCESS_COUNT = 4
UNACKNOWLEDGED_ALERT_PERIOD = timedelta(hours=6)
ACKNOWLEDGEMENT_DELAY = timedelta(minutes=12)
PROTECTION_REASONS = {
    AlertKind.HARSH_BRAKE: "Insurance claim for damaged cargo",
    AlertKind.SPEEDING: "Complaint about speeding",
    AlertKind.ENTER: "Site access review",
    AlertKind.IDLE: "Customer disputes the waiting time",
}

INSERT_POSITIONS = text("""
    INSERT INTO positions (
        vehicle_id, recorded_at, received_at,
        latitude, longitude, speed_kmh, heading, satellite_count, ignition
    )
    SELECT :vehicle_id, recorded_at, recorded_at,
        latitude, longitude, speed_kmh, heading, satellite_count, ignition
    FROM json_populate_recordset(CAST(NULL AS positions), CAST(:reports AS json))
""")


def fill_history(day_count: int) -> None:
    """Fill in the time since each tracker's last report, up to `day_count` days."""
    now = int(time.time())
    installations = list_installations(now - int(timedelta(days=day_count).total_seconds()))
    gap_start = max((installation.reported_until for installation in installations), default=now)
    if now - gap_start < MIN_GAP_S:
        return

    # Forked processes must not inherit open connections.
    get_engine().dispose()
    with ProcessPoolExecutor(min(MAX_PROCESS_COUNT, os.cpu_count() or 1)) as executor:
        counts = executor.map(partial(fill_vehicle_history, until=now), installations)
        position_count = sum(track(counts, "Computing the history", total=len(installations)))
    with open_session() as session:
        run_timers(session)
        manager = get_user_by_email(session, load_accounts().manager_email)
        _acknowledge_old_alerts(session, manager, datetime.fromtimestamp(gap_start, UTC))
        _protect_trips(session, manager)
        session.execute(text("ANALYZE"))
    print(f"Evaluated {position_count:,} positions in {time.time() - now:.0f} s")


def fill_vehicle_history(installation: Installation, until: int) -> int:
    """Return the number of positions stored."""
    demo_vehicle, vehicle_id, after, locked_report = installation
    reports = list_reports(demo_vehicle, after, until, HISTORY_INTERVALS)
    if locked_report or not reports:
        return 0
    with open_session() as session:
        parameters = {"vehicle_id": vehicle_id, "reports": msgspec.json.encode(reports).decode()}
        session.execute(INSERT_POSITIONS, parameters)
        session.execute(
            update(Device)
            .filter_by(vehicle_id=vehicle_id)
            .values(last_seen_at=reports[-1].recorded_at)
        )
        _evaluate_stored_positions(session, vehicle_id)
        # Backdated, so that the app does not notify of the history's alerts as if they were new.
        session.execute(
            update(Alert)
            .where(Alert.vehicle_id == vehicle_id, Alert.recorded_at >= reports[0].recorded_at)
            .values(raised_at=Alert.recorded_at)
        )
    return len(reports)


def _evaluate_stored_positions(session: Session, vehicle_id: UUID) -> None:
    """Run the rules on the positions newer than the rule state, which have no outbox entries."""
    [vehicle] = lock_vehicles(session, [vehicle_id])
    previous_timestamp = vehicle.state.timestamp
    vehicle.is_trip_timed_out = False
    positions = stream_positions(session, vehicle_id, previous_timestamp)
    evaluation = evaluate_vehicle(vehicle, positions)
    if vehicle.state.timestamp > previous_timestamp:
        vehicle.last_received_at = vehicle.state.timestamp
        store_evaluations(session, [evaluation])


def _acknowledge_old_alerts(session: Session, manager: User, after: datetime) -> None:
    session.execute(
        update(Alert)
        .filter_by(workspace_id=manager.workspace_id, acknowledged_at=None)
        .where(Alert.recorded_at.between(after, get_current_time() - UNACKNOWLEDGED_ALERT_PERIOD))
        .values(
            acknowledged_at=Alert.recorded_at + ACKNOWLEDGEMENT_DELAY,
            acknowledged_by_id=manager.id,
        )
    )


def _protect_trips(session: Session, manager: User) -> None:
    """Protect one trip for each of PROTECTION_REASONS, unless a trip is already protected."""
    if session.scalar(select(Trip.id).where(Trip.protected_at.is_not(None)).limit(1)):
        return
    for age_days, (kind, reason) in enumerate(PROTECTION_REASONS.items(), start=1):
        protected_at = get_current_time() - timedelta(days=age_days)
        trip = session.scalar(
            select(Trip)
            .filter_by(workspace_id=manager.workspace_id)
            .join(Alert)
            .where(Alert.kind == kind, Trip.ended_at < protected_at)
            .order_by(Trip.started_at.desc())
            .limit(1)
        )
        if trip:
            trip.protected_at = protected_at
            trip.protected_by = manager
            trip.protection_reason = reason
