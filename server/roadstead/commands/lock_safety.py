"""Decides whether an engine lock may be created or delivered. Does no I/O."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import Enum, StrEnum, auto
from typing import NamedTuple

from roadstead.ingest.report_state import ReportState
from roadstead.rules.geometry import get_distance_m

LOCK_SPEED_LIMIT_KMH = 10
MAX_FIX_AGE_AT_CREATION = timedelta(seconds=60)
MAX_REPORT_AGE_AT_DELIVERY = timedelta(seconds=15)


class StoredFix(NamedTuple):
    recorded_at: datetime
    received_at: datetime
    latitude: float
    longitude: float
    speed_kmh: float | None

    @property
    def observed_at(self) -> datetime:
        """A fix from a clock that runs ahead is no newer than its arrival."""
        return min(self.recorded_at, self.received_at)


class Telemetry(NamedTuple):
    # Newest first.
    recent_fixes: Sequence[StoredFix]
    report_state: ReportState


class LockRefusal(StrEnum):
    NO_POSITION = auto()
    POSITION_STALE = auto()
    VEHICLE_MOVING = auto()


class DeliveryDecision(Enum):
    SEND = auto()
    WAIT = auto()
    FAIL = auto()


def get_lock_refusal(telemetry: Telemetry, now: datetime) -> LockRefusal | None:
    fix = _get_latest_fix(telemetry)
    if fix is None:
        return LockRefusal.NO_POSITION
    if _is_stale(fix, now) and telemetry.report_state.ignition is not False:
        return LockRefusal.POSITION_STALE
    if _may_be_moving(fix, telemetry, now):
        return LockRefusal.VEHICLE_MOVING
    return None


def get_delivery_decision(telemetry: Telemetry, now: datetime) -> DeliveryDecision:
    fix = _get_latest_fix(telemetry)
    if fix is None:
        return DeliveryDecision.WAIT
    if _may_be_moving(fix, telemetry, now):
        return DeliveryDecision.FAIL

    is_current_fix = _is_current(fix.recorded_at, now) and _is_current(fix.received_at, now)
    # A derived speed is an average, which stays low while the vehicle accelerates.
    if is_current_fix and fix.speed_kmh is not None:
        return DeliveryDecision.SEND
    state = telemetry.report_state
    if state.ignition is False and _is_current(state.confirmed_off_at, now):
        return DeliveryDecision.SEND
    return DeliveryDecision.WAIT


def _get_latest_fix(telemetry: Telemetry) -> StoredFix | None:
    """Where the order of fixes is uncertain, the fastest counts."""
    return max(
        telemetry.recent_fixes, key=lambda fix: (fix.observed_at, fix.speed_kmh or 0), default=None
    )


def _may_be_moving(fix: StoredFix, telemetry: Telemetry, now: datetime) -> bool:
    if _get_speed_kmh(fix, telemetry.recent_fixes) < LOCK_SPEED_LIMIT_KMH:
        return False
    # The last fix before a garage is a moving one. Only a later switch from on to off overrules
    # it, because a tracker whose ignition input is not wired reports "off" at any speed.
    state = telemetry.report_state
    has_parked_since_fix = (
        state.ignition is False
        and state.switched_off_at is not None
        and state.switched_off_at >= fix.recorded_at
    )
    return not (has_parked_since_fix and _is_stale(fix, now))


def _get_speed_kmh(fix: StoredFix, recent_fixes: Sequence[StoredFix]) -> float:
    if fix.speed_kmh is not None:
        return fix.speed_kmh
    previous = next((item for item in recent_fixes if item.recorded_at < fix.recorded_at), None)
    if previous is None:
        return 0
    distance_m = get_distance_m(previous.latitude, previous.longitude, fix.latitude, fix.longitude)
    elapsed_hours = (fix.recorded_at - previous.recorded_at) / timedelta(hours=1)
    return distance_m / 1000 / elapsed_hours


def _is_stale(fix: StoredFix, now: datetime) -> bool:
    return now - fix.observed_at > MAX_FIX_AGE_AT_CREATION


def _is_current(timestamp: datetime | None, now: datetime) -> bool:
    return timestamp is not None and abs(now - timestamp) < MAX_REPORT_AGE_AT_DELIVERY
