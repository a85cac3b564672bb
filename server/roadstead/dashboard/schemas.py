from datetime import date

from roadstead.alerts.schemas import AlertRead
from roadstead.schemas import ApiModel
from roadstead.vehicles.schemas import VehicleRead


class StatusCounts(ApiModel):
    online: int = 0
    idle: int = 0
    parked: int = 0
    offline: int = 0


class SeverityCounts(ApiModel):
    critical: int = 0
    warning: int = 0
    info: int = 0


class DayDistance(ApiModel):
    day: date
    distance_km: float = 0
    trip_count: int = 0


class FleetOverview(ApiModel):
    status_counts: StatusCounts
    vehicles: list[VehicleRead]


class AlertOverview(ApiModel):
    today_counts: SeverityCounts
    latest: list[AlertRead]


class Dashboard(ApiModel):
    """A section is null for a role that may not see it. `days` ends with today."""

    fleet: FleetOverview | None
    alerts: AlertOverview | None
    days: list[DayDistance]
