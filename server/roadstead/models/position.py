"""The ingest tables. They have no foreign keys, which would lock a vehicle row for each insert."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.enums import AlertKind
from roadstead.models.base import Base


class Position(Base):
    """A report as the tracker sent it. Coordinates are null when it carried no valid new fix."""

    __tablename__ = "positions"

    vehicle_id: Mapped[UUID] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
    received_at: Mapped[datetime]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    heading: Mapped[int | None]
    satellite_count: Mapped[int | None]
    ignition: Mapped[bool | None]
    event: Mapped[AlertKind | None]


class OutboxBatch(Base):
    """Copies of the positions of one ingest batch, until the rules have evaluated them."""

    __tablename__ = "outbox_batches"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    vehicle_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # A JSON object with a list of tracking.outbox.PendingPosition for each of `vehicle_ids`.
    entries: Mapped[str]
