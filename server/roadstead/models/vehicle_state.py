from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.enums import VehicleStatus
from roadstead.models.base import Base, VehicleId


class VehicleState(Base):
    """The rules' latest result for a vehicle. The row is created with the vehicle."""

    __tablename__ = "vehicle_states"

    vehicle_id: Mapped[VehicleId] = mapped_column(primary_key=True)
    status: Mapped[VehicleStatus] = mapped_column(default=VehicleStatus.OFFLINE)
    status_since: Mapped[datetime | None]
    # Server time of the last write. Clients use it to discard stale updates.
    updated_at: Mapped[datetime | None]

    # The latest accepted fix.
    fix_recorded_at: Mapped[datetime | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    speed_kmh: Mapped[float] = mapped_column(default=0)
    heading: Mapped[int] = mapped_column(default=0)
    satellite_count: Mapped[int | None]
    ignition: Mapped[bool | None]
    address: Mapped[str | None]
    geofence_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
