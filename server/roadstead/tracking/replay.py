"""Late positions: restore the preceding trip's checkpoint and run the same rules from there."""

from collections.abc import Sequence
from itertools import chain

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.config import get_settings
from roadstead.models import Trip
from roadstead.rules.events import Checkpoint
from roadstead.rules.pipeline import RuleContext, evaluate_positions
from roadstead.rules.state import PositionRecord, RuleState, TripState, decode_state, encode_state
from roadstead.tracking.daily_totals import remove_trip_totals
from roadstead.tracking.evaluation import TrackedVehicle, TripUpdate, build_evaluation
from roadstead.tracking.positions import stream_positions
from roadstead.tracking.sql import convert_to_datetime
from roadstead.tracking.storage import store_evaluations


def replay_vehicle(
    session: Session,
    vehicle: TrackedVehicle,
    late_timestamp: float,
    new_positions: Sequence[PositionRecord],
) -> None:
    """Recompute and store everything that a position at `late_timestamp` can change.

    `new_positions` are newer than the vehicle's state, and are evaluated after the replay.
    """
    replay_until = vehicle.state.timestamp
    state = vehicle.state = _load_state_before(session, vehicle, late_timestamp)
    checkpoint = Checkpoint(state.timestamp, encode_state(state))
    checkpoint_trip = state.trip
    stored_trips = _load_stored_trips(session, vehicle, state)

    stored_positions = stream_positions(
        session, vehicle.id, state.timestamp, convert_to_datetime(replay_until)
    )
    context = RuleContext(vehicle.timezone, vehicle.geofences.index, replay_until)
    events = evaluate_positions(state, chain(stored_positions, new_positions), context)
    if checkpoint_trip is not None:
        events.checkpoints[checkpoint_trip.started_at] = checkpoint
    evaluation = build_evaluation(vehicle, events)

    unmatched_trips = _identify_trips(evaluation.trips, stored_trips)
    if stored_trips:
        remove_trip_totals(session, vehicle, stored_trips[0].started_at)
    _remove_trips(session, unmatched_trips, evaluation.trips)
    store_evaluations(session, [evaluation])
    _copy_protection(session, stored_trips, evaluation.trips)


def _load_state_before(session: Session, vehicle: TrackedVehicle, timestamp: float) -> RuleState:
    retention_start = get_current_time() - get_settings().retention
    checkpoint = session.scalar(
        select(Trip.checkpoint)
        .where(
            Trip.vehicle_id == vehicle.id,
            Trip.checkpoint_at > convert_to_datetime(vehicle.reset_at),
            Trip.checkpoint_at < convert_to_datetime(timestamp),
            # The positions that followed an expired, protected trip no longer exist.
            or_(Trip.ended_at.is_(None), Trip.ended_at >= retention_start),
        )
        .order_by(Trip.started_at.desc())
        .limit(1)
    )
    if checkpoint is None:
        return RuleState(timestamp=max(vehicle.reset_at, retention_start.timestamp()))
    return decode_state(checkpoint)


def _load_stored_trips(session: Session, vehicle: TrackedVehicle, state: RuleState) -> list[Trip]:
    """Lock and return the trips that a replay from `state` recomputes, in ascending order."""
    if state.trip is None:
        is_replayed = Trip.started_at > convert_to_datetime(state.timestamp)
    else:
        is_replayed = Trip.started_at >= convert_to_datetime(state.trip.started_at)
    return list(
        session.scalars(
            select(Trip)
            .where(Trip.vehicle_id == vehicle.id, is_replayed, Trip.checkpoint_at.is_not(None))
            .order_by(Trip.started_at)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def _identify_trips(updates: Sequence[TripUpdate], stored_trips: Sequence[Trip]) -> list[Trip]:
    """Give each update the id of the earliest stored trip that it overlaps; return the others."""
    unmatched_trips = list(stored_trips)
    for trip_update in updates:
        trip = trip_update.trip
        match = next((stored for stored in unmatched_trips if _overlaps_trip(stored, trip)), None)
        if match is not None:
            unmatched_trips.remove(match)
            trip_update.id = match.id
        # Past assignments are not recorded, so a new trip takes the next stored trip's operator.
        later_trips = (stored for stored in stored_trips if not _precedes_trip(stored, trip))
        if operator_source := match or next(later_trips, None):
            trip_update.operator_id = operator_source.operator_id
    return unmatched_trips


def _remove_trips(session: Session, trips: Sequence[Trip], updates: Sequence[TripUpdate]) -> None:
    for stored in trips:
        is_merged = any(_overlaps_trip(stored, trip_update.trip) for trip_update in updates)
        if is_merged or stored.protected_at is None:
            session.connection().execute(delete(Trip).where(Trip.id == stored.id))
        else:
            # A protected trip is kept, but adds nothing to daily totals and is no checkpoint.
            session.connection().execute(
                update(Trip).where(Trip.id == stored.id).values(checkpoint_at=None, day_totals=None)
            )


def _copy_protection(
    session: Session, stored_trips: Sequence[Trip], updates: Sequence[TripUpdate]
) -> None:
    """Protect every trip that now holds a part of a protected trip."""
    for stored in stored_trips:
        if stored.protected_at is None:
            continue
        trip_ids = [other.id for other in updates if _overlaps_trip(stored, other.trip)]
        session.connection().execute(
            update(Trip)
            .where(Trip.id.in_(trip_ids), Trip.protected_at.is_(None))
            .values(
                protected_at=stored.protected_at,
                protected_by_id=stored.protected_by_id,
                protection_reason=stored.protection_reason,
            )
        )


def _precedes_trip(stored: Trip, trip: TripState) -> bool:
    return stored.started_at.timestamp() + stored.duration_s < trip.started_at


def _overlaps_trip(stored: Trip, trip: TripState) -> bool:
    return not _precedes_trip(stored, trip) and stored.started_at.timestamp() <= trip.ended_at
