"""Sums daily or fleet totals into the inputs of the score."""

from typing import Any, TypeVar

from sqlalchemy import Label, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition
from roadstead.day_range import DayRange
from roadstead.models.daily_total import DailyTotal, TotalsModel
from roadstead.rules.score import DrivingTotals

Key = TypeVar("Key")

SECONDS_PER_MINUTE = 60


def get_totals(
    session: Session, model: TotalsModel, scope: Condition, day_range: DayRange
) -> DrivingTotals:
    statement = select(*_build_sums(model)).where(scope, day_range.match_totals(model))
    return DrivingTotals._make(session.execute(statement).one())


def group_totals(
    session: Session, key_column: InstrumentedAttribute[Key], scope: Condition, day_range: DayRange
) -> dict[Key, DrivingTotals]:
    rows = session.execute(
        select(key_column, *_build_sums(DailyTotal))
        .where(scope, day_range.match_totals())
        .group_by(key_column)
    ).all()
    return {row[0]: DrivingTotals._make(row[1:]) for row in rows}


def _build_sums(model: TotalsModel) -> list[Label[Any]]:
    """Return the fields of `DrivingTotals`, in order."""
    *sums, long_idle_s = sum_columns(
        model.trip_day_count,
        model.distance_km,
        model.harsh_brake_count,
        model.harsh_accel_count,
        model.speeding_count,
        model.critical_speeding_count,
        model.long_idle_s,
    )
    return [*sums, (long_idle_s / SECONDS_PER_MINUTE).label("idle_minutes")]
