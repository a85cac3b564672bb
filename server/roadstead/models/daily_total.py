from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, VehicleId, WorkspaceId


class DailyTotal(Base):
    """Totals of one vehicle and operator for one day in the workspace time zone."""

    __tablename__ = "daily_totals"
    __table_args__ = (
        UniqueConstraint("vehicle_id", "day", "operator_id", postgresql_nulls_not_distinct=True),
        Index("ix_daily_totals_workspace_day", "workspace_id", "day"),
        Index("ix_daily_totals_operator_day", "operator_id", "day"),
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    day: Mapped[date]
    distance_km: Mapped[float] = mapped_column(default=0)
    driving_s: Mapped[float] = mapped_column(default=0)
    idle_s: Mapped[float] = mapped_column(default=0)
    long_idle_s: Mapped[float] = mapped_column(default=0)
    trip_count: Mapped[int] = mapped_column(default=0)
    max_speed_kmh: Mapped[float] = mapped_column(default=0)
    first_start_at: Mapped[datetime | None]
    last_stop_at: Mapped[datetime | None]
    alert_count: Mapped[int] = mapped_column(default=0)
    harsh_brake_count: Mapped[int] = mapped_column(default=0)
    harsh_accel_count: Mapped[int] = mapped_column(default=0)
    # speeding_count includes critical_speeding_count.
    speeding_count: Mapped[int] = mapped_column(default=0)
    critical_speeding_count: Mapped[int] = mapped_column(default=0)
