"""Rule input and per-vehicle rule state. All times are Unix seconds.

The state structs are stored as MessagePack arrays, in `vehicle_states` and in trip checkpoints:
append new fields with a default, and never reorder or remove one.
"""

from datetime import date
from uuid import UUID

from msgspec import Struct, field, msgpack

from roadstead.enums import AlertKind, VehicleStatus


class PositionRecord(Struct, frozen=True, gc=False):
    """A stored position, as reported. Without a valid fix, the coordinates are None."""

    timestamp: float
    latitude: float | None = None
    longitude: float | None = None
    speed_kmh: float | None = None
    heading: int | None = None
    satellite_count: int | None = None
    ignition: bool | None = None
    event: str | None = None


class Fix(Struct, frozen=True, array_like=True, gc=False):
    """Accepted coordinates, with reported or derived speed and heading."""

    timestamp: float
    latitude: float
    longitude: float
    speed_kmh: float = 0.0
    heading: int = 0
    satellite_count: int | None = None


class OutlierFilter(Struct, array_like=True):
    last_fix: Fix | None = None
    last_outlier: Fix | None = None
    outlier_count: int = 0


class DayTotal(Struct, frozen=True, array_like=True, gc=False):
    """The part of one trip that lies in one local day."""

    day: date
    next_midnight: float
    started_at: float
    ended_at: float
    distance_m: float = 0.0
    driving_s: float = 0.0
    idle_s: float = 0.0
    long_idle_s: float = 0.0
    max_speed_kmh: float = 0.0


class TripState(Struct, array_like=True):
    """A trip up to its provisional end, which only ever moves forward."""

    started_at: float
    start_fix: Fix
    ended_at: float
    end_fix: Fix
    day_totals: tuple[DayTotal, ...]
    # day_totals plus the time and distance since ended_at, which count only if the trip resumes.
    pending_day_totals: tuple[DayTotal, ...]
    outline: list[tuple[int, int]]
    outline_spacing_m: float
    next_outline_distance_m: float
    # A motion trip is recognized outside the stop radius, and confirmed at the minimum distance.
    is_recognized: bool = False
    is_confirmed: bool = False

    @property
    def distance_m(self) -> float:
        return sum([total.distance_m for total in self.day_totals])

    @property
    def max_speed_kmh(self) -> float:
        return max([total.max_speed_kmh for total in self.day_totals])


class GeofenceVisit(Struct, array_like=True):
    started_at: float
    speeding_since: float | None = None
    peak_speed_kmh: float = 0.0
    speeding_alert_fix: Fix | None = None


class RuleState(Struct, array_like=True):
    timestamp: float = 0.0
    outlier_filter: OutlierFilter = field(default_factory=OutlierFilter)
    # None until the device reports ignition; trips follow motion until then.
    ignition: bool | None = None
    speed_kmh: float = 0.0
    # None unless the last position was an accepted fix with a reported speed.
    reported_speed_kmh: float | None = None
    status: VehicleStatus = VehicleStatus.OFFLINE
    status_since: float = 0.0
    trip: TripState | None = None
    stop_fix: Fix | None = None
    idle_since: float | None = None
    geofence_revision: int = 0
    geofence_fix: Fix | None = None
    geofence_visits: dict[UUID, GeofenceVisit] = field(default_factory=dict)
    cooldown_deadlines: dict[AlertKind, float] = field(default_factory=dict)


class Step(Struct, frozen=True, gc=False):
    """The transition from the previous position to the current one."""

    previous_timestamp: float
    previous_ignition: bool | None
    previous_status: VehicleStatus
    # The segment's start; None without a new fix, at the first fix and after a relocation.
    previous_fix: Fix | None
    # None if the position has no coordinates or is an outlier.
    fix: Fix | None
    distance_m: float
    follows_gap: bool


_state_encoder = msgpack.Encoder(uuid_format="bytes")
_state_decoder = msgpack.Decoder(RuleState)


def encode_state(state: RuleState) -> bytes:
    return _state_encoder.encode(state)


def decode_state(encoded_state: bytes) -> RuleState:
    return _state_decoder.decode(encoded_state)


def encode_day_totals(day_totals: tuple[DayTotal, ...]) -> bytes:
    return _state_encoder.encode(day_totals)


def decode_day_totals(encoded_day_totals: bytes) -> tuple[DayTotal, ...]:
    return msgpack.decode(encoded_day_totals, type=tuple[DayTotal, ...])
