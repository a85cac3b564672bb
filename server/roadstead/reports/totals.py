"""A report's totals and chart."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Double, Row, func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import sum_columns
from roadstead.models import FleetTotal, Report, Vehicle
from roadstead.reports.parameters import (
    IS_LISTED_VEHICLE,
    get_day_range,
    get_elapsed_s,
    get_parameters,
    match_totals,
)
from roadstead.reports.schemas import ReportMeasures, ReportPeriod, ReportTotals

Seconds = float | ColumnElement[float] | ColumnElement[int]


def build_utilisation_percent(engine_on_s: Seconds, available_s: Seconds) -> ColumnElement[float]:
    percent = 100 * engine_on_s / func.nullif(available_s, 0, type_=Double)
    # A tracker whose clock runs ahead can report more time than has elapsed.
    return func.least(func.coalesce(percent, 0), 100, type_=Double)


def list_chart_periods(session: Session, report: Report) -> list[ReportPeriod]:
    sums = sum_columns(*FleetTotal.__table__.c[*ReportMeasures.model_fields])
    statement = (
        select(FleetTotal.day, *sums).where(match_totals(FleetTotal)).group_by(FleetTotal.day)
    )
    measures_by_day = {row.day: row for row in session.execute(statement, get_parameters(report))}
    periods = []
    for period in get_day_range(report).list_chart_periods():
        measures = _sum_measures(
            [measures_by_day[day] for day in period.list_days() if day in measures_by_day]
        )
        periods.append(
            ReportPeriod(**dict(measures), first_day=period.first_day, last_day=period.last_day)
        )
    return periods


def get_totals(session: Session, report: Report, periods: Sequence[ReportPeriod]) -> ReportTotals:
    measures = _sum_measures(periods)
    elapsed_s = get_elapsed_s(report)
    engine_on_s = measures.driving_s + measures.idle_s
    percent = build_utilisation_percent(engine_on_s, func.count() * elapsed_s)
    statement = select(func.count(), percent).select_from(Vehicle).where(IS_LISTED_VEHICLE)
    vehicle_count, utilisation_percent = session.execute(statement, get_parameters(report)).one()
    return ReportTotals(
        **dict(measures),
        vehicle_count=vehicle_count,
        elapsed_s=elapsed_s,
        utilisation_percent=utilisation_percent,
    )


def _sum_measures(parts: Sequence[ReportMeasures | Row[*tuple[Any, ...]]]) -> ReportMeasures:
    return ReportMeasures(
        trip_count=sum(part.trip_count for part in parts),
        distance_km=sum(part.distance_km for part in parts),
        driving_s=sum(part.driving_s for part in parts),
        idle_s=sum(part.idle_s for part in parts),
        alert_count=sum(part.alert_count for part in parts),
    )
