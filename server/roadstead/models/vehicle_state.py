from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.enums import VehicleStatus
from roadstead.models.base import Base, VehicleId


class VehicleState(Base):
    """The rules' latest result for a vehicle. The row is created with the vehicle."""

    __tablename__ = "vehicle_states"
    # Every position rewrites a row. Free page space and no index on a changing column keep those
    # updates heap-only.
    __table_args__ = (
        Index("ix_vehicle_states_retry", "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
        {"postgresql_with": {"fillfactor": 40}},
    )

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

    # An encoded `RuleState`; null before the first position.
    rule_state: Mapped[bytes | None] = mapped_column(deferred=True)
    # The status at the latest position, which `status` equals unless the vehicle is offline.
    position_status: Mapped[VehicleStatus | None]
    position_status_since: Mapped[datetime | None]
    last_recorded_at: Mapped[datetime | None]
    last_received_at: Mapped[datetime | None]
    # The trip in `rule_state`. Its deadline is null once the timer has closed it.
    trip_id: Mapped[UUID | None]
    trip_operator_id: Mapped[UUID | None]
    trip_deadline: Mapped[datetime | None]
    offline_timeout_s: Mapped[float | None]
    offline_alerted_at: Mapped[datetime | None]
    # last_recorded_at at the last device change. Replay never crosses it.
    reset_at: Mapped[datetime | None]
    # The vehicle's outbox entries up to this batch are evaluated.
    last_batch_id: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Set after a failed evaluation. The vehicle's outbox entries wait until then.
    retry_at: Mapped[datetime | None]
