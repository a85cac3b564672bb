"""The order in which the rules see a position. Live processing and replay both start here."""

from collections.abc import Iterable
from zoneinfo import ZoneInfo

from msgspec import Struct

from roadstead.enums import AlertKind
from roadstead.rules.events import Checkpoint, RuleEvents
from roadstead.rules.fixes import filter_position
from roadstead.rules.geofence_index import GeofenceIndex
from roadstead.rules.geofences import evaluate_geofences
from roadstead.rules.idle import evaluate_idle
from roadstead.rules.incidents import evaluate_acceleration, record_incident
from roadstead.rules.state import PositionRecord, RuleState, Step, encode_state
from roadstead.rules.status import OFFLINE_TIMEOUT_S, evaluate_status
from roadstead.rules.trips import evaluate_trip, get_confirmed_trip


class RuleContext(Struct, frozen=True):
    timezone: ZoneInfo
    geofence_index: GeofenceIndex
    # Positions up to this time are replayed: the rules had already passed it.
    replay_until: float = 0.0


def evaluate_positions(
    state: RuleState, positions: Iterable[PositionRecord], context: RuleContext
) -> RuleEvents:
    """Advance `state` in place over `positions`, which are ascending and newer than it."""
    events = RuleEvents()
    for position in positions:
        previous_trip = get_confirmed_trip(state)
        previous_speed_kmh = state.reported_speed_kmh
        is_replay = position.timestamp <= context.replay_until

        step = _apply_position(state, position)
        evaluate_trip(state, step, context.timezone, events)
        evaluate_status(state, step)
        evaluate_idle(state, step, events)
        evaluate_geofences(state, step, context.geofence_index, is_replay, events)
        if position.event is None:
            elapsed_s = position.timestamp - step.previous_timestamp
            evaluate_acceleration(state, previous_speed_kmh, elapsed_s, events)
        else:
            record_incident(state, AlertKind(position.event), events)

        trip = get_confirmed_trip(state)
        if trip is not None and trip is not previous_trip:
            events.checkpoints[trip.started_at] = Checkpoint(state.timestamp, encode_state(state))
    return events


def _apply_position(state: RuleState, position: PositionRecord) -> Step:
    previous_fix, fix, distance_m = filter_position(state.outlier_filter, position)
    step = Step(
        previous_timestamp=state.timestamp,
        previous_ignition=state.ignition,
        previous_status=state.status,
        previous_fix=previous_fix,
        fix=fix,
        distance_m=distance_m,
        follows_gap=position.timestamp - state.timestamp >= OFFLINE_TIMEOUT_S,
    )

    state.timestamp = position.timestamp
    state.reported_speed_kmh = None if fix is None else position.speed_kmh
    if position.ignition is not None:
        state.ignition = position.ignition
    if fix is not None:
        state.speed_kmh = fix.speed_kmh
    elif position.latitude is not None and position.speed_kmh is not None:
        # Only the coordinates of an outlier are ignored.
        state.speed_kmh = position.speed_kmh
    elif state.ignition is False or step.follows_gap:
        state.speed_kmh = 0.0
    return step
