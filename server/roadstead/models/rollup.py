"""`daily_totals` summed over fixed periods. `rollups/periods.py` decides when a row is valid."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, Identity, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base


class VehicleRollup(Base):
    """The figures of the reports, for one vehicle."""

    __tablename__ = "vehicle_rollups"

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    first_day: Mapped[date] = mapped_column(primary_key=True)
    last_day: Mapped[date] = mapped_column(primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(primary_key=True)
    first_start_at: Mapped[datetime | None]
    last_stop_at: Mapped[datetime | None]
    max_speed_kmh: Mapped[float]
    distance_km: Mapped[float]
    driving_s: Mapped[float]
    idle_s: Mapped[float]
    trip_count: Mapped[int]
    alert_count: Mapped[int]
    used_day_count: Mapped[int]
    # The extremes among the period's days, in the order of `reports.sorting.ACTIVITY_FIGURES`.
    min_sort_keys: Mapped[list[float | None]] = mapped_column(ARRAY(Double, zero_indexes=True))
    max_sort_keys: Mapped[list[float | None]] = mapped_column(ARRAY(Double, zero_indexes=True))


class OperatorRollup(Base):
    """The inputs of the score, for one operator and vehicle."""

    __tablename__ = "operator_rollups"
    __table_args__ = (
        Index("ix_operator_rollups_period", "workspace_id", "first_day", "last_day", "operator_id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    workspace_id: Mapped[UUID]
    first_day: Mapped[date]
    last_day: Mapped[date]
    vehicle_id: Mapped[UUID]
    operator_id: Mapped[UUID | None]
    distance_km: Mapped[float]
    long_idle_s: Mapped[float]
    trip_day_count: Mapped[int]
    harsh_brake_count: Mapped[int]
    harsh_accel_count: Mapped[int]
    speeding_count: Mapped[int]
    critical_speeding_count: Mapped[int]


RollupModel = type[VehicleRollup] | type[OperatorRollup]
