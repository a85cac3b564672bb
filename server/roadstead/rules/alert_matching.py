"""Pairs alert events with stored alerts, so that each episode has one alert of a kind."""

from collections.abc import Iterable, Iterator, Sequence
from math import inf
from uuid import UUID

from msgspec import Struct

from roadstead.enums import AlertKind, Severity
from roadstead.rules.events import AlertEvent
from roadstead.rules.incidents import INCIDENT_GROUPS

MAX_COOLDOWN_S = max(group.cooldown_s for group in INCIDENT_GROUPS.values())


class StoredAlert(Struct, frozen=True):
    id: UUID
    operator_id: UUID | None
    kind: AlertKind
    geofence_id: UUID | None
    occurred_at: float
    severity: Severity
    value: float | None


def get_match_start(events: Iterable[AlertEvent]) -> float:
    """Return the time of the earliest stored alert that could match one of `events`."""
    return min(event.episode_started_at for event in events) - MAX_COOLDOWN_S


def match_alerts(
    events: Iterable[AlertEvent], stored_alerts: Sequence[StoredAlert]
) -> Iterator[tuple[AlertEvent, StoredAlert | None]]:
    """Yield each event with the stored alert of its episode, if there is one.

    A late position can move the time of an event, so an episode extends to the start of the next.
    """
    next_episode_starts: dict[tuple[AlertKind, UUID | None], float] = {}
    for event in sorted(events, key=lambda event: event.episode_started_at, reverse=True):
        episode_end = next_episode_starts.get((event.kind, event.geofence_id), inf)
        next_episode_starts[event.kind, event.geofence_id] = event.episode_started_at
        matches = (alert for alert in stored_alerts if _is_match(event, episode_end, alert))
        yield event, next(matches, None)


def _is_match(event: AlertEvent, episode_end: float, alert: StoredAlert) -> bool:
    if group := INCIDENT_GROUPS.get(event.kind):
        is_in_cooldown = abs(alert.occurred_at - event.occurred_at) < group.cooldown_s
        return alert.kind in group.kinds and is_in_cooldown
    is_in_episode = event.episode_started_at <= alert.occurred_at < episode_end
    return alert.kind is event.kind and is_in_episode and alert.geofence_id == event.geofence_id
