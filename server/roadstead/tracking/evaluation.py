"""Runs the rules for one locked vehicle, and describes what has to be stored as a result."""

from collections.abc import Iterable
from copy import copy
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from msgspec import Struct

from roadstead.enums import VehicleStatus
from roadstead.rules.events import AlertEvent, Checkpoint, RuleEvents
from roadstead.rules.pipeline import RuleContext, evaluate_positions
from roadstead.rules.state import Fix, PositionRecord, RuleState, TripState
from roadstead.rules.trips import get_confirmed_trip
from roadstead.tracking.geofence_cache import WorkspaceGeofences


class TrackedVehicle(Struct):
    """A vehicle whose state row this transaction has locked."""

    id: UUID
    workspace_id: UUID
    operator_id: UUID | None
    timezone: ZoneInfo
    geofences: WorkspaceGeofences
    state: RuleState
    stored_fix: Fix | None
    stored_status: VehicleStatus
    stored_trip_id: UUID | None
    stored_trip_operator_id: UUID | None
    # The timer closes the trip's row but leaves `state` alone, so that it changes no rule result.
    is_trip_timed_out: bool
    last_received_at: float
    reset_at: float
    last_batch_id: int


class TripUpdate(Struct):
    id: UUID
    operator_id: UUID | None
    trip: TripState
    is_ended: bool
    # Set for a new or replayed trip.
    checkpoint: Checkpoint | None = None
    # The version that `trips` and `daily_totals` already hold.
    stored_trip: TripState | None = None


class Evaluation(Struct):
    vehicle: TrackedVehicle
    # In ascending order. If the rule state has a confirmed trip, it is the last one.
    trips: list[TripUpdate]
    alerts: list[AlertEvent]


def evaluate_vehicle(vehicle: TrackedVehicle, positions: Iterable[PositionRecord]) -> Evaluation:
    """Advance the vehicle's state over `positions`, none of which is late."""
    stored_trip = copy(get_confirmed_trip(vehicle.state))
    context = RuleContext(vehicle.timezone, vehicle.geofences.index)
    evaluation = build_evaluation(vehicle, evaluate_positions(vehicle.state, positions, context))
    if vehicle.stored_trip_id is not None:
        continued_trip = evaluation.trips[0]
        continued_trip.id = vehicle.stored_trip_id
        continued_trip.operator_id = vehicle.stored_trip_operator_id
        continued_trip.stored_trip = stored_trip
    return evaluation


def build_evaluation(vehicle: TrackedVehicle, events: RuleEvents) -> Evaluation:
    """Describe every trip as new. The caller identifies those that are already stored."""
    current_trip = get_confirmed_trip(vehicle.state)
    trips = events.ended_trips if current_trip is None else [*events.ended_trips, current_trip]
    updates = [
        TripUpdate(
            id=uuid4(),
            operator_id=vehicle.operator_id,
            trip=trip,
            is_ended=trip is not current_trip or vehicle.is_trip_timed_out,
            checkpoint=events.checkpoints.get(trip.started_at),
        )
        for trip in trips
    ]
    return Evaluation(vehicle, updates, list(events.alerts.values()))
