"""The outbox processor. Any number of workers can run it at once."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import VehicleState
from roadstead.rules.state import RuleState, encode_state
from roadstead.tracking.evaluation import TrackedVehicle, evaluate_vehicle
from roadstead.tracking.outbox import (
    ALL_ENTRY_IDS,
    OutboxHead,
    find_pending_vehicles,
    read_outbox_head,
    take_pending_positions,
)
from roadstead.tracking.positions import stream_positions
from roadstead.tracking.replay import replay_vehicle
from roadstead.tracking.sql import convert_to_datetime
from roadstead.tracking.state_store import lock_vehicles
from roadstead.tracking.storage import store_evaluations
from roadstead.tracking.timers import close_trips

logger = logging.getLogger(__name__)

MAX_TRANSACTION_VEHICLE_COUNT = 250
RETRY_DELAY = timedelta(seconds=30)


def process_outbox(session: Session) -> bool:
    """Evaluate and commit the oldest outbox entries. Return whether a backlog remains."""
    head = read_outbox_head(session)
    if head is None:
        session.commit()
        return False

    vehicle_ids = list(head.earliest_timestamps)
    deferred_ids = []
    for start in range(0, len(vehicle_ids), MAX_TRANSACTION_VEHICLE_COUNT):
        batch_ids = vehicle_ids[start : start + MAX_TRANSACTION_VEHICLE_COUNT]
        deferred_ids += _process_batch(session, batch_ids, head)
    for vehicle_id in deferred_ids:
        _process_single_vehicle(session, vehicle_id, head)
    return head.is_truncated


def reset_vehicle_tracking(session: Session, vehicle_id: UUID) -> None:
    """Close the vehicle's trip and empty its rule state. Call when its device changes."""
    session.flush()
    # The previous device's pending positions belong to the state that is about to be emptied.
    _evaluate_pending_positions(session, lock_vehicles(session, [vehicle_id]), ALL_ENTRY_IDS)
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


def evaluate_stored_positions(session: Session, vehicle_id: UUID) -> None:
    """Evaluate imported history: positions without outbox entries, newer than the rule state."""
    [vehicle] = lock_vehicles(session, [vehicle_id])
    previous_timestamp = vehicle.state.timestamp
    vehicle.is_trip_timed_out = False
    positions = stream_positions(session, vehicle_id, previous_timestamp)
    evaluation = evaluate_vehicle(vehicle, positions)
    if vehicle.state.timestamp > previous_timestamp:
        vehicle.last_received_at = vehicle.state.timestamp
        store_evaluations(session, [evaluation])


def _process_batch(session: Session, vehicle_ids: list[UUID], head: OutboxHead) -> list[UUID]:
    """Process vehicles in one transaction. Return those that need a transaction of their own.

    These are the vehicles with late positions, whose replay can be slow, or all after a failure.
    """
    on_time_vehicles, late_ids = [], []
    try:
        for vehicle in lock_vehicles(session, vehicle_ids, skip_locked=True):
            if head.earliest_timestamps[vehicle.id] > vehicle.state.timestamp:
                on_time_vehicles.append(vehicle)
            else:
                late_ids.append(vehicle.id)
        _evaluate_pending_positions(session, on_time_vehicles, head.entry_ids)
        # Entries also look late when another worker has processed them since `head` was read.
        late_ids = find_pending_vehicles(session, late_ids, head.entry_ids)
        session.commit()
    except OperationalError:
        raise
    except Exception:
        session.rollback()
        logger.exception("evaluating a batch of %d vehicles failed", len(vehicle_ids))
        return vehicle_ids
    return late_ids


def _process_single_vehicle(session: Session, vehicle_id: UUID, head: OutboxHead) -> None:
    try:
        vehicles = lock_vehicles(session, [vehicle_id], skip_locked=True)
        _evaluate_pending_positions(session, vehicles, head.entry_ids)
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


def _evaluate_pending_positions(
    session: Session, vehicles: Sequence[TrackedVehicle], entry_ids: range
) -> None:
    vehicles_by_id = {vehicle.id: vehicle for vehicle in vehicles}
    evaluations = []
    for vehicle_id, pending in take_pending_positions(session, vehicles_by_id, entry_ids).items():
        vehicle = vehicles_by_id[vehicle_id]
        new_positions, late_timestamps = [], []
        for position in pending.positions:
            if position.timestamp > vehicle.state.timestamp:
                new_positions.append(position)
            elif position.timestamp > vehicle.reset_at:
                late_timestamps.append(position.timestamp)
        if pending.positions[0].timestamp <= vehicle.reset_at:
            logger.warning("vehicle %s: positions before reset_at are not evaluated", vehicle_id)

        if new_positions:
            vehicle.last_received_at = pending.received_at
            vehicle.is_trip_timed_out = False
        if late_timestamps:
            replay_vehicle(session, vehicle, late_timestamps[0], new_positions)
        elif new_positions:
            evaluations.append(evaluate_vehicle(vehicle, new_positions))
    store_evaluations(session, evaluations)
