from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config

from roadstead.alerts.schemas import AlertRead
from roadstead.enums import Severity
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, Coordinate, NormalizedText
from roadstead.time_range import TimeRangeQuery
from roadstead.vehicles.schemas import VehicleSummary

MAX_PROTECTION_REASON_LENGTH = 200
MAX_PATH_POINT_COUNT = 5000
MAX_TRIP_ALERT_COUNT = 200

ProtectionReason = Annotated[str, Field(max_length=MAX_PROTECTION_REASON_LENGTH), NormalizedText]


class TripFilter(TimeRangeQuery):
    vehicle_id: UUID | None = None


class TripQuery(PageQuery, TripFilter):
    pass


class TripUpdate(ApiModel):
    protected: bool
    reason: ProtectionReason | None = None


class TripProtection(ApiModel):
    protected_at: datetime
    protected_by_name: str | None
    reason: str | None


class TripDay(ApiModel):
    day: date
    distance_km: float


class IdlePeriod(ApiModel):
    start: datetime
    end: datetime


class TripRead(ApiModel):
    """While a trip runs, `end` is null and `endPos` is its latest position."""

    id: UUID
    vehicle_id: UUID
    vehicle: VehicleSummary
    operator_name: str | None
    start: datetime
    end: datetime | None
    start_pos: Coordinate
    end_pos: Coordinate
    start_address: str | None
    end_address: str | None
    distance_km: float
    duration_s: int
    idle_s: int
    max_speed_kmh: float
    days: list[TripDay] = Field(description="Split at local midnight. Empty while the trip runs.")
    alert_count: int
    highest_alert_severity: Severity | None
    idle_periods: list[IdlePeriod] = Field(description="The episodes that raised an idle alert.")
    protected: bool
    locked: bool = Field(description="The trip is protected, and the caller may not see its path.")
    protection: TripProtection | None = Field(description="Null if `locked`.")
    outline: list[Coordinate] = Field(description="Empty if `locked`.")


# A dataclass, because validating a model for each point takes longer than the query.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class PathPoint:
    lat: float
    lon: float
    offset_s: Annotated[float, Field(description="Time since the start of the trip.")]
    speed_kmh: float
    heading: int
    distance_km: Annotated[
        float, Field(description="Cumulative. The last point has the trip's distance.")
    ]


class TripDetail(TripRead):
    path: list[PathPoint] = Field(
        description=f"At most {MAX_PATH_POINT_COUNT} of the trip's fixes. Empty only if `locked`."
    )
    alerts: list[AlertRead] = Field(description=f"The first {MAX_TRIP_ALERT_COUNT}, oldest first.")


class TripTotals(ApiModel):
    trip_count: int = Field(description="A trip counts on the day that it starts.")
    distance_km: float
    driving_s: float
    idle_s: float
