"""Rule output."""

from uuid import UUID

from msgspec import Struct, field

from roadstead.enums import AlertKind, Severity
from roadstead.rules.state import Fix, TripState


class AlertEvent(Struct, frozen=True):
    kind: AlertKind
    severity: Severity
    occurred_at: float
    # The start of the geofence visit or idle episode; occurred_at for an instantaneous event.
    episode_started_at: float
    fix: Fix | None
    geofence_id: UUID | None = None
    value: float | None = None
    limit: float | None = None


class Checkpoint(Struct, frozen=True):
    """The encoded rule state after the position at `timestamp`, from which replay can resume."""

    timestamp: float
    encoded_state: bytes


class RuleEvents(Struct):
    ended_trips: list[TripState] = field(default_factory=list)
    # One per newly confirmed trip, keyed by its started_at.
    checkpoints: dict[float, Checkpoint] = field(default_factory=dict)
    alerts: dict[tuple[AlertKind, UUID | None, float], AlertEvent] = field(default_factory=dict)

    def add_alert(self, alert: AlertEvent) -> None:
        """Add `alert`, replacing an earlier version of the same episode's alert."""
        self.alerts[alert.kind, alert.geofence_id, alert.episode_started_at] = alert
