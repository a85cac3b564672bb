from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.models.base import Base, PrimaryKey, VehicleId, WorkspaceId
from roadstead.models.user import User

IS_RUNNING_OR_OVER_A_DAY = "(ended_at IS NULL OR ended_at - started_at > interval '1 day')"


class Trip(Base):
    """While a trip runs, `ended_at` is null and the end columns describe its latest fix."""

    __tablename__ = "trips"
    __table_args__ = (
        Index("ix_trips_workspace_time", "workspace_id", "started_at", "id"),
        Index("ix_trips_vehicle_time", "vehicle_id", "started_at"),
        Index("ix_trips_operator_time", "operator_id", "started_at"),
        Index(
            "ix_trips_protected",
            "workspace_id",
            "protected_at",
            postgresql_where=text("protected_at IS NOT NULL"),
        ),
        Index(
            "ix_trips_long",
            "workspace_id",
            "started_at",
            postgresql_where=text(IS_RUNNING_OR_OVER_A_DAY),
        ),
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    start_latitude: Mapped[float]
    start_longitude: Mapped[float]
    start_address: Mapped[str | None]
    end_latitude: Mapped[float]
    end_longitude: Mapped[float]
    end_address: Mapped[str | None]
    distance_km: Mapped[float] = mapped_column(default=0)
    duration_s: Mapped[float] = mapped_column(default=0)
    idle_s: Mapped[float] = mapped_column(default=0)
    max_speed_kmh: Mapped[float] = mapped_column(default=0)
    # A few [latitude, longitude] pairs for the thumbnail in lists.
    outline: Mapped[list[list[float]]] = mapped_column(ARRAY(Double, dimensions=2), default=list)

    # The encoded `RuleState` after the position at `checkpoint_at`, which confirmed the trip.
    checkpoint: Mapped[bytes | None] = mapped_column(deferred=True)
    checkpoint_at: Mapped[datetime | None]
    # The ended trip's encoded `DayTotal`s, from which replay rebuilds `daily_totals`.
    day_totals: Mapped[bytes | None] = mapped_column(deferred=True)

    protected_at: Mapped[datetime | None]
    protected_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    protection_reason: Mapped[str | None]

    protected_by: Mapped[User | None] = relationship()
