"""The outbox processor. Any number of workers can run it at once."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import VehicleState
from roadstead.rules.state import RuleState, encode_state
from roadstead.tracking.backlog import build_backlogs, evaluate_backlogs
from roadstead.tracking.outbox import read_vehicle_entries
from roadstead.tracking.outbox_head import (
    OutboxHead,
    filter_unevaluated_vehicles,
    has_newer_batches,
    read_outbox_head,
    remove_evaluated_entries,
)
from roadstead.tracking.sql import convert_to_datetime
from roadstead.tracking.state_store import lock_vehicles
from roadstead.tracking.timers import close_trips

logger = logging.getLogger(__name__)

MAX_TRANSACTION_VEHICLE_COUNT = 250
RETRY_DELAY = timedelta(seconds=30)


def process_outbox(session: Session) -> bool:
    """Evaluate and commit the oldest outbox batches. Return whether another pass must follow."""
    head = read_outbox_head(session)
    if not head.batch_ids:
        return False
    due_ids = [key for key in head.entries_by_vehicle if key not in head.postponed_vehicle_ids]
    deferred_ids = []
    for start in range(0, len(due_ids), MAX_TRANSACTION_VEHICLE_COUNT):
        vehicle_ids = due_ids[start : start + MAX_TRANSACTION_VEHICLE_COUNT]
        if start:
            vehicle_ids = filter_unevaluated_vehicles(session, head, vehicle_ids)
        deferred_ids += _process_vehicles(session, head, vehicle_ids)
    for vehicle_id in deferred_ids:
        _process_single_vehicle(session, head, vehicle_id)

    skipped_ids = remove_evaluated_entries(session, head) - head.postponed_vehicle_ids
    # A pass skips the vehicles that another worker holds. Only a newer batch triggers the next one.
    needs_pass = head.is_truncated or (bool(skipped_ids) and not has_newer_batches(session, head))
    session.commit()
    return needs_pass


def reset_vehicle_tracking(session: Session, vehicle_id: UUID) -> None:
    """Close the vehicle's trip and empty its rule state. Call when its device changes."""
    session.flush()
    # The previous device's pending positions belong to the state that is about to be emptied.
    vehicles = lock_vehicles(session, [vehicle_id])
    entries_by_vehicle = {vehicle_id: read_vehicle_entries(session, vehicle_id)}
    evaluate_backlogs(session, build_backlogs(vehicles, entries_by_vehicle))

    [vehicle] = lock_vehicles(session, [vehicle_id])
    if vehicle.stored_trip_id is not None:
        close_trips(session, [vehicle])
    session.connection().execute(
        update(VehicleState)
        .where(VehicleState.vehicle_id == vehicle_id)
        .values(
            rule_state=encode_state(RuleState(timestamp=vehicle.state.timestamp)),
            reset_at=convert_to_datetime(vehicle.state.timestamp),
            ignition=None,
            trip_id=None,
            trip_operator_id=None,
            offline_timeout_s=None,
        )
    )


def _process_vehicles(session: Session, head: OutboxHead, vehicle_ids: list[UUID]) -> list[UUID]:
    """Process vehicles in one transaction, and return those that need their own.

    These are the vehicles with late positions, whose replay can be slow, or all after a failure.
    """
    try:
        vehicles = lock_vehicles(session, vehicle_ids, skip_locked=True)
        backlogs = build_backlogs(vehicles, head.entries_by_vehicle)
        late_ids = [backlog.vehicle.id for backlog in backlogs if backlog.is_late]
        evaluate_backlogs(session, [backlog for backlog in backlogs if not backlog.is_late])
        session.commit()
    except OperationalError:
        raise
    except Exception:
        session.rollback()
        logger.exception("evaluating %d vehicles failed", len(vehicle_ids))
        return vehicle_ids
    # This spares `remove_evaluated_entries` reading their cursors.
    for vehicle_id in {vehicle.id for vehicle in vehicles}.difference(late_ids):
        del head.entries_by_vehicle[vehicle_id]
    return late_ids


def _process_single_vehicle(session: Session, head: OutboxHead, vehicle_id: UUID) -> None:
    try:
        vehicles = lock_vehicles(session, [vehicle_id], skip_locked=True)
        evaluate_backlogs(session, build_backlogs(vehicles, head.entries_by_vehicle))
    except OperationalError:
        raise
    except Exception:
        session.rollback()
        logger.exception("evaluating vehicle %s failed; its outbox entries remain", vehicle_id)
        session.connection().execute(
            update(VehicleState)
            .where(VehicleState.vehicle_id == vehicle_id)
            .values(retry_at=get_current_time() + RETRY_DELAY)
        )
    session.commit()
