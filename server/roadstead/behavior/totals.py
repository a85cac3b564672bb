"""Sums `daily_totals` into the inputs of the score."""

from typing import TypeVar

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.auth.scopes import Condition
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal
from roadstead.rules.score import DrivingTotals

Key = TypeVar("Key")

# In the order of the fields of `DrivingTotals`.
TOTAL_COLUMNS = (
    func.count(DailyTotal.first_start_at).label("trip_day_count"),
    func.sum(DailyTotal.distance_km).label("distance_km"),
    func.sum(DailyTotal.harsh_brake_count).label("harsh_brake_count"),
    func.sum(DailyTotal.harsh_accel_count).label("harsh_accel_count"),
    func.sum(DailyTotal.speeding_count).label("speeding_count"),
    func.sum(DailyTotal.critical_speeding_count).label("critical_speeding_count"),
    (func.sum(DailyTotal.long_idle_s) / 60).label("idle_minutes"),
)


def get_totals(session: Session, scope: Condition, day_range: DayRange) -> DrivingTotals:
    statement = select(*TOTAL_COLUMNS).where(scope, day_range.match_daily_totals())
    return DrivingTotals._make(value or 0 for value in session.execute(statement).one())


def group_totals(
    session: Session, key_column: InstrumentedAttribute[Key], scope: Condition, day_range: DayRange
) -> dict[Key, DrivingTotals]:
    rows = session.execute(
        select(key_column, *TOTAL_COLUMNS)
        .where(scope, day_range.match_daily_totals())
        .group_by(key_column)
    ).all()
    return {row[0]: DrivingTotals._make(row[1:]) for row in rows}
