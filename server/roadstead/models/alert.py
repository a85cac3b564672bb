from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.clock import get_current_time
from roadstead.enums import AlertKind, Severity
from roadstead.models.base import Base, PrimaryKey, VehicleId, WorkspaceId
from roadstead.models.operator import Operator
from roadstead.models.user import User
from roadstead.models.vehicle import Vehicle


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_workspace_time", "workspace_id", "recorded_at", "id"),
        Index("ix_alerts_severity_time", "workspace_id", "severity", "recorded_at"),
        Index("ix_alerts_raised_time", "workspace_id", "raised_at"),
        # Covers every list filter, so a custodian's alerts are sorted without reading their rows.
        Index(
            "ix_alerts_vehicle_time",
            "vehicle_id",
            "recorded_at",
            postgresql_include=["id", "raised_at", "acknowledged_at", "severity"],
        ),
        Index("ix_alerts_operator_time", "operator_id", "recorded_at"),
        Index(
            "ix_alerts_unacknowledged",
            "workspace_id",
            "recorded_at",
            postgresql_where=text("acknowledged_at IS NULL"),
        ),
        Index(
            "ix_alerts_vehicle_unacknowledged",
            "vehicle_id",
            "recorded_at",
            postgresql_include=["id", "raised_at", "severity"],
            postgresql_where=text("acknowledged_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[AlertKind]
    severity: Mapped[Severity]
    recorded_at: Mapped[datetime]
    # Server time at which the alert was created or last rose in severity.
    raised_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Null when the vehicle had never had a fix.
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    heading: Mapped[int | None]
    address: Mapped[str | None]
    # km/h for speeding, g for harsh events, minutes for idle and device_offline.
    value: Mapped[float | None]
    limit: Mapped[float | None]

    # No foreign key: the alert outlives the geofence.
    geofence_id: Mapped[UUID | None]
    # `Geofence.build_snapshot()` at the time of the alert.
    geofence_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    vehicle: Mapped[Vehicle] = relationship()
    operator: Mapped[Operator | None] = relationship()
    acknowledged_by: Mapped[User | None] = relationship()
