from roadstead.enums import AlertKind, Severity, VehicleStatus
from roadstead.rules.events import AlertEvent, RuleEvents
from roadstead.rules.state import RuleState, Step, TripState
from roadstead.rules.totals import add_long_idle
from roadstead.rules.trips import STOP_RADIUS_M

IDLE_LIMIT_MINUTES = 10
IDLE_LIMIT_S = IDLE_LIMIT_MINUTES * 60


def evaluate_idle(state: RuleState, step: Step, events: RuleEvents) -> None:
    """Track the idle episode. It requires reported ignition, so motion trips have none."""
    trip = state.trip
    if trip is None or state.status is VehicleStatus.ONLINE:
        state.idle_since = None
        return

    if step.follows_gap or step.distance_m > STOP_RADIUS_M:
        state.idle_since = None
    if state.idle_since is not None and state.timestamp - state.idle_since >= IDLE_LIMIT_S:
        _extend_long_episode(state, step, trip, state.idle_since, events)

    if not state.ignition:
        state.idle_since = None
    elif state.idle_since is None:
        state.idle_since = state.timestamp


def _extend_long_episode(
    state: RuleState, step: Step, trip: TripState, started_at: float, events: RuleEvents
) -> None:
    was_long = step.previous_timestamp - started_at >= IDLE_LIMIT_S
    uncounted_since = step.previous_timestamp if was_long else started_at
    trip.day_totals = trip.pending_day_totals = add_long_idle(trip.day_totals, uncounted_since)

    duration_minutes = (state.timestamp - started_at) // 60
    if duration_minutes > (step.previous_timestamp - started_at) // 60:
        events.add_alert(
            AlertEvent(
                kind=AlertKind.IDLE,
                severity=Severity.INFO,
                occurred_at=started_at + IDLE_LIMIT_S,
                episode_started_at=started_at,
                fix=trip.end_fix,
                value=duration_minutes,
                limit=IDLE_LIMIT_MINUTES,
            )
        )
