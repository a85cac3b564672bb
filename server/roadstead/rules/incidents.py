"""Instantaneous alerts: harsh driving, SOS and power cut."""

from msgspec import Struct

from roadstead.enums import AlertKind, Severity
from roadstead.rules.events import AlertEvent, RuleEvents
from roadstead.rules.fixes import KMH_PER_METER_PER_SECOND, MIN_ELAPSED_S
from roadstead.rules.state import RuleState

STANDARD_GRAVITY = 9.80665
HARSH_BRAKE_LIMIT_G = 0.45
HARSH_ACCEL_LIMIT_G = 0.40
MAX_PLAUSIBLE_ACCELERATION_G = 1.2
MAX_SPEED_SAMPLE_INTERVAL_S = 3


class IncidentGroup(Struct, frozen=True):
    """Alert kinds that share a cooldown: after one alert, all of them are suppressed."""

    kinds: tuple[AlertKind, ...]
    severity: Severity
    cooldown_s: float


INCIDENT_GROUPS = {
    kind: group
    for group in (
        IncidentGroup((AlertKind.HARSH_BRAKE, AlertKind.HARSH_ACCEL), Severity.WARNING, 10),
        # Trackers repeat an alarm several times in succession.
        IncidentGroup((AlertKind.SOS,), Severity.CRITICAL, 60),
        IncidentGroup((AlertKind.POWER_CUT,), Severity.CRITICAL, 60),
    )
    for kind in group.kinds
}


def evaluate_acceleration(
    state: RuleState, previous_speed_kmh: float | None, elapsed_s: float, events: RuleEvents
) -> None:
    """Derive a harsh event from the reported speeds of the last two positions."""
    if elapsed_s > MAX_SPEED_SAMPLE_INTERVAL_S or state.ignition is False:
        return
    if previous_speed_kmh is None or state.reported_speed_kmh is None:
        return

    speed_change = (state.reported_speed_kmh - previous_speed_kmh) / KMH_PER_METER_PER_SECOND
    magnitude_g = abs(speed_change) / max(elapsed_s, MIN_ELAPSED_S) / STANDARD_GRAVITY
    limit_g = HARSH_BRAKE_LIMIT_G if speed_change < 0 else HARSH_ACCEL_LIMIT_G
    if limit_g <= magnitude_g <= MAX_PLAUSIBLE_ACCELERATION_G:
        kind = AlertKind.HARSH_BRAKE if speed_change < 0 else AlertKind.HARSH_ACCEL
        record_incident(state, kind, events, round(magnitude_g, 2), limit_g)


def record_incident(
    state: RuleState,
    kind: AlertKind,
    events: RuleEvents,
    value: float | None = None,
    limit: float | None = None,
) -> None:
    if state.timestamp < state.cooldown_deadlines.get(kind, 0.0):
        return
    group = INCIDENT_GROUPS[kind]
    state.cooldown_deadlines |= dict.fromkeys(group.kinds, state.timestamp + group.cooldown_s)
    events.add_alert(
        AlertEvent(
            kind=kind,
            severity=group.severity,
            occurred_at=state.timestamp,
            episode_started_at=state.timestamp,
            fix=state.outlier_filter.last_fix,
            value=value,
            limit=limit,
        )
    )
