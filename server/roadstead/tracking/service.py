"""The outbox processor. Any number of workers can run it at once."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import OutboxEntry, VehicleState
from roadstead.rules.state import RuleState, encode_state
from roadstead.tracking.evaluation import TrackedVehicle, evaluate_vehicle
from roadstead.tracking.outbox import (
    VehicleEntries,
    collect_entry_ids,
    filter_pending_entries,
    has_trailing_entries,
    read_outbox_head,
    take_pending_positions,
)
from roadstead.tracking.replay import replay_vehicle
from roadstead.tracking.sql import convert_to_datetime
from roadstead.tracking.state_store import lock_vehicles
from roadstead.tracking.storage import store_evaluations
from roadstead.tracking.timers import close_trips

logger = logging.getLogger(__name__)

MAX_PASS_ENTRY_COUNT = 100_000
MAX_BATCH_VEHICLE_COUNT = 250
RETRY_DELAY = timedelta(seconds=30)


class BatchResult(NamedTuple):
    evaluated_vehicle_count: int
    # Each needs its own transaction: a vehicle with late positions, whose replay can be slow, or
    # every vehicle after a failure.
    deferred_entries: list[VehicleEntries]


def process_outbox(session: Session) -> bool:
    """Evaluate and commit the oldest outbox entries. Return whether another pass must follow."""
    head = read_outbox_head(session, MAX_PASS_ENTRY_COUNT)
    evaluated_vehicle_count, deferred_entries = 0, []
    for start in range(0, len(head), MAX_BATCH_VEHICLE_COUNT):
        batch = head[start : start + MAX_BATCH_VEHICLE_COUNT]
        pending_batch = filter_pending_entries(session, batch) if start else batch
        result = _process_batch(session, pending_batch)
        evaluated_vehicle_count += result.evaluated_vehicle_count
        deferred_entries += result.deferred_entries
    for entries in deferred_entries:
        _process_single_vehicle(session, entries.vehicle_id, list(entries.entry_ids))

    entry_ids = collect_entry_ids(head)
    needs_pass = len(entry_ids) == MAX_PASS_ENTRY_COUNT or (
        evaluated_vehicle_count < len(head) and has_trailing_entries(session, entry_ids)
    )
    session.commit()
    return needs_pass


def reset_vehicle_tracking(session: Session, vehicle_id: UUID) -> None:
    """Close the vehicle's trip and empty its rule state. Call when its device changes."""
    session.flush()
    # The previous device's pending positions belong to the state that is about to be emptied.
    vehicles = lock_vehicles(session, [vehicle_id])
    entry_ids = session.scalars(select(OutboxEntry.id).where(OutboxEntry.vehicle_id == vehicle_id))
    _evaluate_pending_positions(session, vehicles, list(entry_ids))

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


def _process_batch(session: Session, batch: list[VehicleEntries]) -> BatchResult:
    """Process vehicles in one transaction."""
    entries_by_vehicle = {entries.vehicle_id: entries for entries in batch}
    on_time_entries, late_entries = [], []
    try:
        vehicles = lock_vehicles(session, entries_by_vehicle, skip_locked=True)
        for vehicle in vehicles:
            entries = entries_by_vehicle[vehicle.id]
            if entries.earliest_timestamp > vehicle.state.timestamp:
                on_time_entries.append(entries)
            else:
                late_entries.append(entries)
        _evaluate_pending_positions(session, vehicles, collect_entry_ids(on_time_entries))
        late_entries = filter_pending_entries(session, late_entries)
        session.commit()
    except OperationalError:
        raise
    except Exception:
        session.rollback()
        logger.exception("evaluating a batch of %d vehicles failed", len(batch))
        return BatchResult(0, batch)
    return BatchResult(len(on_time_entries), late_entries)


def _process_single_vehicle(session: Session, vehicle_id: UUID, entry_ids: list[int]) -> None:
    try:
        if vehicles := lock_vehicles(session, [vehicle_id], skip_locked=True):
            _evaluate_pending_positions(session, vehicles, entry_ids)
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
    session: Session, vehicles: Sequence[TrackedVehicle], entry_ids: list[int]
) -> None:
    vehicles_by_id = {vehicle.id: vehicle for vehicle in vehicles}
    evaluations = []
    for vehicle_id, pending in take_pending_positions(session, entry_ids).items():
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
