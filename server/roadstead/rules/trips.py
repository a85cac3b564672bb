"""Trip detection, by ignition or, for a device that has never reported it, by motion."""

from zoneinfo import ZoneInfo

from roadstead.enums import VehicleStatus
from roadstead.rules.events import RuleEvents
from roadstead.rules.fixes import get_average_speed_kmh, get_fix_distance_m
from roadstead.rules.geometry import get_bearing
from roadstead.rules.outline import INITIAL_OUTLINE_SPACING_M, extend_outline, quantize_fix
from roadstead.rules.state import Fix, RuleState, Step, TripState
from roadstead.rules.status import MIN_MOVING_SPEED_KMH, OFFLINE_TIMEOUT_S
from roadstead.rules.totals import add_interval, start_day_total

TRIP_STOP_TIMEOUT_S = 300
STOP_RADIUS_M = 100
MIN_MOTION_TRIP_DISTANCE_M = 200
MAX_TURN_ANGLE = 100


def evaluate_trip(state: RuleState, step: Step, timezone: ZoneInfo, events: RuleEvents) -> None:
    if step.follows_gap:
        _end_trip(state, events)
    if state.ignition is not None:
        _evaluate_ignition_trip(state, step, timezone, events)
    elif step.fix is not None:
        _evaluate_motion_trip(state, step, step.fix, timezone, events)


def get_confirmed_trip(state: RuleState) -> TripState | None:
    trip = state.trip
    return trip if trip is not None and trip.is_confirmed else None


def get_trip_timeout_s(state: RuleState, trip: TripState) -> float:
    """Return the time without a position after which any next position would end `trip`."""
    if state.ignition is False:
        return trip.ended_at + TRIP_STOP_TIMEOUT_S - state.timestamp
    return OFFLINE_TIMEOUT_S


def _evaluate_ignition_trip(
    state: RuleState, step: Step, timezone: ZoneInfo, events: RuleEvents
) -> None:
    if not step.previous_ignition:
        _end_stopped_trip(state, events)
    last_fix = state.outlier_filter.last_fix
    if last_fix is None:
        return

    if state.trip is not None:
        status = step.previous_status
        # Two stationary fixes can have a drive between them when reports are sparse.
        if step.distance_m > STOP_RADIUS_M:
            status = VehicleStatus.ONLINE
        _add_step(state.trip, state.timestamp, step, status, timezone)
        if state.ignition or step.previous_ignition:
            _extend_trip(state.trip, state.timestamp, last_fix)
    elif state.ignition:
        is_fix_current = state.timestamp - last_fix.timestamp < OFFLINE_TIMEOUT_S
        # A parked vehicle is still at its last fix, however old that is.
        if is_fix_current or step.previous_ignition is False:
            state.trip = _create_trip(state.timestamp, last_fix, timezone)

    if state.ignition and state.trip is not None:
        state.trip.is_recognized = state.trip.is_confirmed = True


def _evaluate_motion_trip(
    state: RuleState, step: Step, fix: Fix, timezone: ZoneInfo, events: RuleEvents
) -> None:
    trip, previous_fix = state.trip, step.previous_fix
    is_recognized = trip is not None and trip.is_recognized
    if previous_fix is None:
        is_disconnected = not is_recognized
    else:
        is_disconnected = fix.timestamp - previous_fix.timestamp >= OFFLINE_TIMEOUT_S
    if is_disconnected or state.stop_fix is None:
        _end_trip(state, events)
        state.stop_fix = fix
        return

    has_left_stop = get_fix_distance_m(state.stop_fix, fix) > STOP_RADIUS_M
    is_moving = _is_moving(step)
    if previous_fix is not None and not is_recognized and not (trip and _continues_motion(step)):
        # The departure candidate restarts at the last stationary fix.
        trip = state.trip = None
        if is_moving or has_left_stop:
            trip = state.trip = _create_trip(previous_fix.timestamp, previous_fix, timezone)
    if trip is None:
        return

    status = VehicleStatus.ONLINE if is_moving else VehicleStatus.IDLE
    _add_step(trip, fix.timestamp, step, status, timezone)
    if not is_recognized and not has_left_stop:
        return
    if has_left_stop or (trip.end_fix == previous_fix and _continues_motion(step)):
        _extend_trip(trip, fix.timestamp, fix)
        state.stop_fix = fix
        trip.is_recognized = True
        trip.is_confirmed = trip.is_confirmed or trip.distance_m >= MIN_MOTION_TRIP_DISTANCE_M
    else:
        _end_stopped_trip(state, events)


def _is_moving(step: Step) -> bool:
    if step.previous_fix is None or step.fix is None:
        return False
    elapsed_s = step.fix.timestamp - step.previous_fix.timestamp
    return get_average_speed_kmh(step.distance_m, elapsed_s) >= MIN_MOVING_SPEED_KMH


def _continues_motion(step: Step) -> bool:
    """Distinguish driving from GPS drift inside the stop radius: drift reverses direction."""
    start, end = step.previous_fix, step.fix
    if start is None or end is None or start.speed_kmh < MIN_MOVING_SPEED_KMH:
        return False
    bearing = get_bearing(start.latitude, start.longitude, end.latitude, end.longitude)
    turn_angle = abs((bearing - start.heading + 180) % 360 - 180)
    return turn_angle <= MAX_TURN_ANGLE and _is_moving(step)


def _create_trip(started_at: float, fix: Fix, timezone: ZoneInfo) -> TripState:
    speed_kmh = fix.speed_kmh if fix.timestamp == started_at else 0.0
    day_totals = (start_day_total(started_at, speed_kmh, timezone),)
    return TripState(
        started_at=started_at,
        start_fix=fix,
        ended_at=started_at,
        end_fix=fix,
        day_totals=day_totals,
        pending_day_totals=day_totals,
        outline=[quantize_fix(fix)],
        outline_spacing_m=INITIAL_OUTLINE_SPACING_M,
        next_outline_distance_m=INITIAL_OUTLINE_SPACING_M,
    )


def _add_step(
    trip: TripState, timestamp: float, step: Step, status: VehicleStatus, timezone: ZoneInfo
) -> None:
    speed_kmh = 0.0 if step.fix is None else step.fix.speed_kmh
    trip.pending_day_totals = add_interval(
        trip.pending_day_totals, timestamp, step.distance_m, speed_kmh, status, timezone
    )


def _extend_trip(trip: TripState, ended_at: float, fix: Fix) -> None:
    trip.ended_at = ended_at
    trip.end_fix = fix
    trip.day_totals = trip.pending_day_totals
    extend_outline(trip)


def _end_stopped_trip(state: RuleState, events: RuleEvents) -> None:
    if state.trip is not None and state.timestamp - state.trip.ended_at >= TRIP_STOP_TIMEOUT_S:
        _end_trip(state, events)


def _end_trip(state: RuleState, events: RuleEvents) -> None:
    if trip := get_confirmed_trip(state):
        events.ended_trips.append(trip)
    state.trip = None
