from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import with_config

from roadstead.enums import VehicleStatus
from roadstead.schemas import ApiModel


# A dataclass, because validating a model for each vehicle takes longer than the query.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class LatestPosition:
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
