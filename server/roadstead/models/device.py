from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import CommandType, DeviceProtocol, SpeedUnit
from roadstead.models.base import Base, PrimaryKey, WorkspaceId, build_enum_type

if TYPE_CHECKING:
    from roadstead.models.vehicle import Vehicle


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (
        # Unique across workspaces, because TCP trackers identify themselves by IMEI alone.
        Index("uq_devices_imei", "imei", unique=True, postgresql_where=text("NOT archived")),
        # Every report updates its device. Free space in each page avoids index updates.
        {"postgresql_with": {"fillfactor": 30}},
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId] = mapped_column(index=True)
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), unique=True)
    imei: Mapped[str]
    model: Mapped[str]
    protocol: Mapped[DeviceProtocol] = mapped_column(default=DeviceProtocol.HTTP)
    # The unit of `speed` in OsmAnd query and form reports, which do not state it.
    speed_unit: Mapped[SpeedUnit] = mapped_column(default=SpeedUnit.KNOTS)
    supported_commands: Mapped[list[CommandType]] = mapped_column(
        ARRAY(build_enum_type(CommandType)), default=list
    )
    archived: Mapped[bool] = mapped_column(default=False)
    ingest_token_hash: Mapped[str] = mapped_column(unique=True)
    unassigned_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]
    rejection_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    last_rejected_at: Mapped[datetime | None]
    # A serialized ingest.report_state.ReportState. Converting it to JSONB would slow ingest.
    report_state: Mapped[dict[str, object]] = mapped_column(JSON, server_default="{}")
    # The newest TCP connection of the device. Older ones may remain half-open on any gateway.
    connection_id: Mapped[UUID | None]

    vehicle: Mapped["Vehicle | None"] = relationship(back_populates="device")
