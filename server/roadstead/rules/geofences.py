"""Geofence visits: entry, exit and speeding."""

from roadstead.enums import AlertKind, GeofenceEvent, GeofenceType, Severity, VehicleStatus
from roadstead.rules.events import AlertEvent, RuleEvents
from roadstead.rules.fixes import get_fix_distance_m
from roadstead.rules.geofence_index import ActiveGeofence, GeofenceIndex
from roadstead.rules.state import Fix, GeofenceVisit, RuleState, Step
from roadstead.rules.status import MIN_MOVING_SPEED_KMH
from roadstead.rules.trips import STOP_RADIUS_M

EXIT_MARGIN_M = 30
SPEEDING_MARGIN_KMH = 5
CRITICAL_SPEEDING_MARGIN_KMH = 20
MIN_SPEEDING_DURATION_S = 10


def evaluate_geofences(
    state: RuleState, step: Step, index: GeofenceIndex, is_replay: bool, events: RuleEvents
) -> None:
    """Update the visits. With `is_replay`, fixes before a geofence's change raise no alert."""
    if step.follows_gap:
        for interrupted_visit in state.geofence_visits.values():
            interrupted_visit.speeding_since = None
    if step.fix is None:
        return

    fix = _suppress_parked_drift(state, step, step.fix)
    is_trip_start = state.trip is not None and state.trip.started_at == step.fix.timestamp
    previous_fix = None if is_trip_start else step.previous_fix
    inside_ids = index.find_geofence_ids(fix.latitude, fix.longitude)

    visits = {}
    for geofence_id in {*state.geofence_visits, *inside_ids}:
        geofence = index.geofences.get(geofence_id)
        if geofence is None:
            continue
        is_changed = geofence.revision > state.geofence_revision
        is_inside = geofence_id in inside_ids or (
            not is_changed and _is_in_exit_margin(geofence, fix)
        )
        is_reset = previous_fix is None or is_changed
        is_suppressed = is_replay and (previous_fix or fix).timestamp < geofence.changed_at
        raises_crossing = not is_reset and not is_suppressed
        visit = None if is_reset else state.geofence_visits.get(geofence_id)

        if not is_inside:
            if visit is not None and raises_crossing:
                _record_crossing(geofence, GeofenceEvent.EXIT, visit, fix, events)
            continue
        if visit is None:
            visit = GeofenceVisit(fix.timestamp)
            if raises_crossing:
                _record_crossing(geofence, GeofenceEvent.ENTER, visit, fix, events)
        if is_suppressed:
            visit.speeding_since = None
        else:
            _evaluate_speeding(geofence, visit, fix, events)
        visits[geofence_id] = visit

    state.geofence_visits = visits
    state.geofence_fix = fix
    state.geofence_revision = index.revision


def _suppress_parked_drift(state: RuleState, step: Step, fix: Fix) -> Fix:
    """Return the last evaluated fix while a parked vehicle stays within the stop radius of it."""
    anchor = state.geofence_fix
    is_parked = state.status is step.previous_status is VehicleStatus.PARKED
    if is_parked and anchor is not None and get_fix_distance_m(anchor, fix) <= STOP_RADIUS_M:
        return anchor
    return fix


def _is_in_exit_margin(geofence: ActiveGeofence, fix: Fix) -> bool:
    if fix.speed_kmh >= MIN_MOVING_SPEED_KMH:
        return False
    return geofence.shape.contains_point(fix.latitude, fix.longitude, EXIT_MARGIN_M)


def _record_crossing(
    geofence: ActiveGeofence,
    crossing: GeofenceEvent,
    visit: GeofenceVisit,
    fix: Fix,
    events: RuleEvents,
) -> None:
    if crossing not in geofence.notify_on:
        return
    is_critical = crossing is GeofenceEvent.ENTER and geofence.type is GeofenceType.RESTRICTED
    events.add_alert(
        AlertEvent(
            kind=AlertKind(crossing.value),
            severity=Severity.CRITICAL if is_critical else Severity.INFO,
            occurred_at=fix.timestamp,
            episode_started_at=visit.started_at,
            fix=fix,
            geofence_id=geofence.id,
        )
    )


def _evaluate_speeding(
    geofence: ActiveGeofence, visit: GeofenceVisit, fix: Fix, events: RuleEvents
) -> None:
    limit_kmh = geofence.speed_limit_kmh
    if limit_kmh is None or GeofenceEvent.SPEEDING not in geofence.notify_on:
        return
    if fix.speed_kmh < limit_kmh + SPEEDING_MARGIN_KMH:
        visit.speeding_since = None
        return

    if visit.speeding_alert_fix is None:
        if visit.speeding_since is None:
            visit.speeding_since, visit.peak_speed_kmh = fix.timestamp, 0.0
        visit.peak_speed_kmh = max(visit.peak_speed_kmh, fix.speed_kmh)
        if fix.timestamp - visit.speeding_since < MIN_SPEEDING_DURATION_S:
            return
        visit.speeding_alert_fix = fix
    elif fix.speed_kmh > visit.peak_speed_kmh:
        visit.peak_speed_kmh = fix.speed_kmh
    else:
        return

    is_critical = visit.peak_speed_kmh >= limit_kmh + CRITICAL_SPEEDING_MARGIN_KMH
    events.add_alert(
        AlertEvent(
            kind=AlertKind.SPEEDING,
            severity=Severity.CRITICAL if is_critical else Severity.WARNING,
            occurred_at=visit.speeding_alert_fix.timestamp,
            episode_started_at=visit.started_at,
            fix=visit.speeding_alert_fix,
            geofence_id=geofence.id,
            value=round(visit.peak_speed_kmh, 1),
            limit=limit_kmh,
        )
    )
