"""Totals per day in the workspace time zone. Migrations 0003 and 0004 define the triggers."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    Identity,
    Index,
    Integer,
    UniqueConstraint,
    cast,
    false,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column

from roadstead.models.base import Base, VehicleId, WorkspaceId


class AdditiveTotals:
    distance_km: Mapped[float] = mapped_column(default=0)
    driving_s: Mapped[float] = mapped_column(default=0)
    idle_s: Mapped[float] = mapped_column(default=0)
    long_idle_s: Mapped[float] = mapped_column(default=0)
    trip_count: Mapped[int] = mapped_column(default=0)
    alert_count: Mapped[int] = mapped_column(default=0)
    harsh_brake_count: Mapped[int] = mapped_column(default=0)
    harsh_accel_count: Mapped[int] = mapped_column(default=0)
    # speeding_count includes critical_speeding_count.
    speeding_count: Mapped[int] = mapped_column(default=0)
    critical_speeding_count: Mapped[int] = mapped_column(default=0)


class DailyTotal(AdditiveTotals, Base):
    """Totals of one vehicle and operator."""

    __tablename__ = "daily_totals"
    __table_args__ = (
        UniqueConstraint("vehicle_id", "day", "operator_id", postgresql_nulls_not_distinct=True),
        Index("ix_daily_totals_workspace_day", "workspace_id", "day"),
        Index("ix_daily_totals_operator_day", "operator_id", "day"),
        Index(
            "ix_daily_totals_shared_day",
            "workspace_id",
            "day",
            postgresql_where=text("is_shared_day"),
        ),
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    day: Mapped[date]
    max_speed_kmh: Mapped[float] = mapped_column(default=0)
    first_start_at: Mapped[datetime | None] = mapped_column()
    last_stop_at: Mapped[datetime | None]
    # `trip_count` is on a trip's first day only. This is 1 on each day that a trip spans.
    trip_day_count: Mapped[int] = column_property(cast(first_start_at.is_not(None), Integer))
    # Set by a trigger once the vehicle has rows for several operators on this day.
    is_shared_day: Mapped[bool] = mapped_column(server_default=false())


class FleetTotal(AdditiveTotals, Base):
    """A day's rows add up to the workspace's `daily_totals`, whose triggers write them."""

    __tablename__ = "fleet_totals"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # Each database connection adds to a row of its own, so that no worker waits for another.
    backend_pid: Mapped[int] = mapped_column(primary_key=True)
    trip_day_count: Mapped[int]
    # The rollups include every change that this row has counted. A trigger clears it.
    is_rolled_up: Mapped[bool] = mapped_column(server_default=false())


TotalsModel = type[DailyTotal] | type[FleetTotal]
