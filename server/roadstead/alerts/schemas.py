from datetime import datetime
from uuid import UUID

from pydantic import Field

from roadstead.enums import AlertKind, Severity
from roadstead.geofences.schemas import GeofenceSnapshot
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel
from roadstead.time_range import TimeRangeQuery
from roadstead.vehicles.schemas import VehicleSummary

MAX_UNACKNOWLEDGED_COUNT = 1000


class AlertFilter(TimeRangeQuery):
    severity: list[Severity] = Field(default=[])
    vehicle_id: UUID | None = None


class AlertQuery(PageQuery, AlertFilter):
    pass


class AlertRead(ApiModel):
    id: UUID
    vehicle_id: UUID
    vehicle: VehicleSummary
    operator_id: UUID | None
    trip_id: UUID | None
    geofence_id: UUID | None
    geofence: GeofenceSnapshot | None
    kind: AlertKind
    severity: Severity
    ts: datetime
    lat: float | None
    lon: float | None
    heading: int | None
    address: str | None
    value: float | None = Field(
        description="km/h for speeding, g for harsh events, minutes for idle and device_offline."
    )
    limit: float | None
    acknowledged_at: datetime | None
    acknowledged_by: UUID | None


class AlertSummary(ApiModel):
    unacknowledged_count: int = Field(description=f"Counting stops at {MAX_UNACKNOWLEDGED_COUNT}.")
