"""Builds rule scenarios on a north-south line through (52, 13), in seconds from START."""

from datetime import UTC, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from roadstead.enums import GeofenceEvent, GeofenceType
from roadstead.rules.geofence_index import ActiveGeofence, GeofenceIndex
from roadstead.rules.geometry import METERS_PER_DEGREE
from roadstead.rules.pipeline import RuleContext, evaluate_positions
from roadstead.rules.shapes import Circle
from roadstead.rules.state import PositionRecord, RuleState
from roadstead.rules.trips import get_confirmed_trip

START = datetime(2026, 6, 1, 10, tzinfo=UTC).timestamp()


def build_position(offset_s, north_m, speed_kmh=None, ignition=True, **fields):
    """With `north_m` None, the position has no coordinates."""
    if north_m is not None:
        fields = {"latitude": 52 + north_m / METERS_PER_DEGREE, "longitude": 13.0} | fields
    return PositionRecord(START + offset_s, speed_kmh=speed_kmh, ignition=ignition, **fields)


def build_track(north_values_m, interval_s=10, offset_s=0, **fields):
    return [
        build_position(offset_s + index * interval_s, north_m, **fields)
        for index, north_m in enumerate(north_values_m)
    ]


def build_geofence(**fields):
    defaults = {
        "id": uuid4(),
        "type": GeofenceType.RESTRICTED,
        "shape": Circle(52, 13, 100),
        "notify_on": {GeofenceEvent.ENTER, GeofenceEvent.EXIT},
    }
    return ActiveGeofence(**defaults | fields)


class Scenario:
    """The result of running the rules over `positions`."""

    def __init__(self, positions, geofences=()):
        self.state = RuleState()
        context = RuleContext(ZoneInfo("Europe/Berlin"), GeofenceIndex(geofences))
        events = evaluate_positions(self.state, positions, context)
        current_trip = get_confirmed_trip(self.state)

        self.trips = events.ended_trips + ([current_trip] if current_trip else [])
        self.trip_distances_m = [round(trip.distance_m) for trip in self.trips]
        self.trip_spans = [
            (trip.started_at - START, None if trip is current_trip else trip.ended_at - START)
            for trip in self.trips
        ]
        self.alerts = list(events.alerts.values())
        self.alert_kinds = [alert.kind for alert in self.alerts]
