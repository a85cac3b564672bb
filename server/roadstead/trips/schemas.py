from datetime import datetime
from uuid import UUID

from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, Coordinate
from roadstead.time_range import TimeRangeQuery
from roadstead.vehicles.schemas import VehicleSummary


class TripQuery(PageQuery, TimeRangeQuery):
    vehicle_id: UUID | None = None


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
    protected: bool
    outline: list[Coordinate]
