"""Maintains `daily_totals` as the sum of the trips' day totals and of the alerts."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from msgspec import Struct
from sqlalchemy import delete, select, text, update
from sqlalchemy.orm import Session

from roadstead.clock import get_day_start
from roadstead.enums import AlertKind, Severity
from roadstead.models import DailyTotal, Trip
from roadstead.rules.state import DayTotal, decode_day_totals
from roadstead.tracking.evaluation import TrackedVehicle
from roadstead.tracking.sql import convert_to_datetime, execute_bulk

ADD_INCREMENTS = text("""
    INSERT INTO daily_totals AS stored (
        workspace_id, vehicle_id, operator_id, day, distance_km, driving_s, idle_s, long_idle_s,
        trip_count, max_speed_kmh, first_start_at, last_stop_at, alert_count, harsh_brake_count,
        harsh_accel_count, speeding_count, critical_speeding_count
    )
    SELECT
        workspace_id, vehicle_id, operator_id, day, distance_km, driving_s, idle_s, long_idle_s,
        trip_count, max_speed_kmh, first_start_at, last_stop_at, alert_count, harsh_brake_count,
        harsh_accel_count, speeding_count, critical_speeding_count
    FROM json_populate_recordset(CAST(NULL AS daily_totals), CAST(:rows AS json))
    ON CONFLICT (vehicle_id, day, operator_id) DO UPDATE SET
        distance_km = stored.distance_km + excluded.distance_km,
        driving_s = stored.driving_s + excluded.driving_s,
        idle_s = stored.idle_s + excluded.idle_s,
        long_idle_s = stored.long_idle_s + excluded.long_idle_s,
        trip_count = stored.trip_count + excluded.trip_count,
        max_speed_kmh = greatest(stored.max_speed_kmh, excluded.max_speed_kmh),
        first_start_at = least(stored.first_start_at, excluded.first_start_at),
        last_stop_at = greatest(stored.last_stop_at, excluded.last_stop_at),
        alert_count = stored.alert_count + excluded.alert_count,
        harsh_brake_count = stored.harsh_brake_count + excluded.harsh_brake_count,
        harsh_accel_count = stored.harsh_accel_count + excluded.harsh_accel_count,
        speeding_count = stored.speeding_count + excluded.speeding_count,
        critical_speeding_count = stored.critical_speeding_count + excluded.critical_speeding_count
""")


class IncrementRow(Struct):
    workspace_id: UUID
    vehicle_id: UUID
    operator_id: UUID | None
    day: date
    distance_km: float = 0.0
    driving_s: float = 0.0
    idle_s: float = 0.0
    long_idle_s: float = 0.0
    trip_count: int = 0
    max_speed_kmh: float = 0.0
    first_start_at: datetime | None = None
    last_stop_at: datetime | None = None
    alert_count: int = 0
    harsh_brake_count: int = 0
    harsh_accel_count: int = 0
    speeding_count: int = 0
    critical_speeding_count: int = 0


class DailyIncrements:
    """Collects one transaction's additions to `daily_totals`, one row per key."""

    def __init__(self) -> None:
        self._rows: dict[tuple[UUID, UUID | None, date], IncrementRow] = {}

    def add_trip(
        self,
        vehicle: TrackedVehicle,
        operator_id: UUID | None,
        totals: Sequence[DayTotal],
        counted_totals: Sequence[DayTotal],
    ) -> None:
        """Add `totals` less `counted_totals`. A vehicle's trips must be added in time order."""
        for index, total in enumerate(totals):
            # Rewriting a long trip's past days would keep them from being rolled up.
            if total in counted_totals:
                continue
            row = self._get_row(vehicle, operator_id, total.day)
            if index < len(counted_totals):
                counted = counted_totals[index]
            else:
                counted = DayTotal(
                    total.day, total.next_midnight, total.started_at, total.started_at
                )
                row.first_start_at = row.first_start_at or convert_to_datetime(total.started_at)
                row.trip_count += index == 0
            row.distance_km += (total.distance_m - counted.distance_m) / 1000
            row.driving_s += total.driving_s - counted.driving_s
            row.idle_s += total.idle_s - counted.idle_s
            row.long_idle_s += total.long_idle_s - counted.long_idle_s
            row.max_speed_kmh = max(row.max_speed_kmh, total.max_speed_kmh)
            row.last_stop_at = convert_to_datetime(total.ended_at)

    def add_alert(
        self,
        vehicle: TrackedVehicle,
        operator_id: UUID | None,
        recorded_at: datetime,
        kind: AlertKind,
        severity: Severity,
    ) -> None:
        row = self._get_row(vehicle, operator_id, recorded_at.astimezone(vehicle.timezone).date())
        row.alert_count += 1
        if kind is AlertKind.HARSH_BRAKE:
            row.harsh_brake_count += 1
        elif kind is AlertKind.HARSH_ACCEL:
            row.harsh_accel_count += 1
        elif kind is AlertKind.SPEEDING:
            row.speeding_count += 1
            row.critical_speeding_count += severity is Severity.CRITICAL

    def add_speeding_upgrade(
        self, vehicle: TrackedVehicle, operator_id: UUID | None, recorded_at: datetime
    ) -> None:
        row = self._get_row(vehicle, operator_id, recorded_at.astimezone(vehicle.timezone).date())
        row.critical_speeding_count += 1

    def store_rows(self, session: Session) -> None:
        execute_bulk(session, ADD_INCREMENTS, list(self._rows.values()))

    def _get_row(
        self, vehicle: TrackedVehicle, operator_id: UUID | None, day: date
    ) -> IncrementRow:
        empty_row = IncrementRow(vehicle.workspace_id, vehicle.id, operator_id, day)
        return self._rows.setdefault((vehicle.id, operator_id, day), empty_row)


def remove_trip_totals(session: Session, vehicle: TrackedVehicle, started_from: datetime) -> None:
    """Take the trips that start at or after `started_from` out of the vehicle's daily totals.

    A maximum cannot be subtracted, so the days are cleared and their earlier trips added again.
    """
    first_day = started_from.astimezone(vehicle.timezone).date()
    is_affected = (DailyTotal.vehicle_id == vehicle.id) & (DailyTotal.day >= first_day)
    connection = session.connection()
    connection.execute(delete(DailyTotal).where(is_affected, DailyTotal.alert_count == 0))
    connection.execute(
        update(DailyTotal)
        .where(is_affected)
        .values(distance_km=0, driving_s=0, idle_s=0, long_idle_s=0, trip_count=0)
        .values(max_speed_kmh=0, first_start_at=None, last_stop_at=None)
    )

    earlier_trips = connection.execute(
        select(Trip.operator_id, Trip.day_totals)
        .where(Trip.vehicle_id == vehicle.id, Trip.started_at < started_from)
        .where(Trip.ended_at >= get_day_start(first_day, vehicle.timezone.key))
        .order_by(Trip.started_at)
    )
    increments = DailyIncrements()
    for operator_id, encoded_totals in earlier_trips:
        totals = decode_day_totals(encoded_totals) if encoded_totals else ()
        retained_totals = [total for total in totals if total.day < first_day]
        increments.add_trip(vehicle, operator_id, totals, retained_totals)
    increments.store_rows(session)
