from datetime import datetime
from uuid import UUID

from pydantic import Field

from roadstead.enums import AlertKind, Severity
from roadstead.geofences.schemas import GeofenceSnapshot
from roadstead.pagination import Page, PageQuery
from roadstead.schemas import ApiModel, Coordinate, Timestamp
from roadstead.time_range import TimeRangeQuery
from roadstead.vehicles.schemas import OperatorContact, VehicleSummary

MAX_UNACKNOWLEDGED_COUNT = 1000


class AlertFilter(TimeRangeQuery):
    severity: list[Severity] = Field(default=[])
    vehicle_id: UUID | None = None
    raised_until: Timestamp | None = None


class AlertSelection(AlertFilter):
    raised_until: Timestamp = Field(
        description="`latestRaisedAt` of the list that the user saw. Later alerts are excluded."
    )


class AlertQuery(PageQuery, AlertFilter):
    unacknowledged_only: bool = False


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
    raised_at: datetime = Field(description="When the alert was created or last rose in severity.")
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


class AlertDetail(AlertRead):
    operator_name: str | None
    operator_contact: OperatorContact | None = Field(
        description="Null unless the user may read the operator's record."
    )
    acknowledged_by_name: str | None
    playable_trip_id: UUID | None = Field(description="`tripId`, if the user may see its path.")
    trail: list[Coordinate] = Field(description="The playable trip's path just before the alert.")


class AlertPage(Page[AlertRead]):
    latest_raised_at: datetime | None = Field(
        description="Of all alerts that the user may see, ignoring the filters. Null if none."
    )


class AcknowledgementResult(ApiModel):
    acknowledged_count: int
    has_more: bool = Field(description="Repeat the request to acknowledge the next batch.")


class AlertSummary(ApiModel):
    unacknowledged_count: int = Field(description=f"Counting stops at {MAX_UNACKNOWLEDGED_COUNT}.")
