from roadstead.enums import AlertKind, Severity, VehicleStatus
from roadstead.rules.events import AlertEvent
from roadstead.rules.state import RuleState
from roadstead.rules.status import OFFLINE_TIMEOUT_S

PARKED_OFFLINE_TIMEOUT_S = 24 * 60 * 60


def get_offline_timeout_s(state: RuleState) -> float:
    """Return the time without a report after which the offline alert is due."""
    return OFFLINE_TIMEOUT_S if _is_running(state) else PARKED_OFFLINE_TIMEOUT_S


def build_offline_alert(state: RuleState, last_seen_at: float) -> AlertEvent:
    timeout_s = get_offline_timeout_s(state)
    return AlertEvent(
        kind=AlertKind.DEVICE_OFFLINE,
        severity=Severity.WARNING if _is_running(state) else Severity.INFO,
        occurred_at=last_seen_at + timeout_s,
        episode_started_at=last_seen_at + timeout_s,
        fix=state.outlier_filter.last_fix,
        value=timeout_s / 60,
        limit=timeout_s / 60,
    )


def _is_running(state: RuleState) -> bool:
    if state.ignition is None:
        # Phones and battery trackers stop reporting as soon as they are stationary.
        return state.status is VehicleStatus.ONLINE
    return state.ignition
