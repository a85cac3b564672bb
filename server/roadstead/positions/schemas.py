from datetime import datetime
from uuid import UUID

from roadstead.enums import VehicleStatus
from roadstead.schemas import ApiModel


class LatestPosition(ApiModel):
    vehicle_id: UUID
    name: str
    plate: str
    photo_url: str | None
    operator_name: str | None
    status: VehicleStatus
    status_since: datetime
    updated_at: datetime
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    heading: int
    satellites: int | None
    ignition: bool | None
    address: str | None
    geofence_name: str | None
