"""A report's totals and chart, and the conditions that its rows share with them."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Double, exists, func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition
from roadstead.clock import get_current_time
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, FleetTotal, Report, Vehicle
from roadstead.reports.schemas import ReportMeasures, ReportPeriod, ReportTotals

Seconds = float | ColumnElement[float] | ColumnElement[int]


def get_day_range(report: Report) -> DayRange:
    return DayRange(report.first_day, report.last_day)


def match_daily_totals(report: Report) -> Condition:
    is_in_workspace = DailyTotal.workspace_id == report.workspace_id
    return is_in_workspace & get_day_range(report).match_totals()


def match_vehicles(report: Report) -> Condition:
    """An archived vehicle belongs only to the reports in whose range it has history."""
    has_history = match_vehicles_with_history(report)
    return (Vehicle.workspace_id == report.workspace_id) & (~Vehicle.archived | has_history)


def match_vehicles_with_history(report: Report) -> Condition:
    return (
        exists()
        .where(DailyTotal.vehicle_id == Vehicle.id, get_day_range(report).match_totals())
        .correlate(Vehicle)
    )


def get_elapsed_s(report: Report) -> float:
    start, end = get_day_range(report).get_bounds(report.workspace.timezone)
    return max((min(end, get_current_time()) - start).total_seconds(), 0)


def build_utilisation_percent(engine_on_s: Seconds, available_s: Seconds) -> ColumnElement[float]:
    percent = 100 * engine_on_s / func.nullif(available_s, 0, type_=Double)
    # A tracker whose clock runs ahead can report more time than has elapsed.
    return func.least(func.coalesce(percent, 0), 100, type_=Double)


def list_chart_periods(session: Session, report: Report) -> list[ReportPeriod]:
    sums = sum_columns(*FleetTotal.__table__.c[*ReportMeasures.model_fields])
    rows = session.execute(
        select(FleetTotal.day, *sums)
        .where(FleetTotal.workspace_id == report.workspace_id)
        .where(get_day_range(report).match_totals(FleetTotal))
        .group_by(FleetTotal.day)
    )
    measures_by_day = {row["day"]: ReportMeasures(**row) for row in rows.mappings()}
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
    vehicle_count, utilisation_percent = session.execute(
        select(func.count(), build_utilisation_percent(engine_on_s, func.count() * elapsed_s))
        .select_from(Vehicle)
        .where(match_vehicles(report))
    ).one()
    return ReportTotals(
        **dict(measures),
        vehicle_count=vehicle_count,
        elapsed_s=elapsed_s,
        utilisation_percent=utilisation_percent,
    )


def _sum_measures(parts: Sequence[ReportMeasures]) -> ReportMeasures:
    return ReportMeasures(
        trip_count=sum(part.trip_count for part in parts),
        distance_km=sum(part.distance_km for part in parts),
        driving_s=sum(part.driving_s for part in parts),
        idle_s=sum(part.idle_s for part in parts),
        alert_count=sum(part.alert_count for part in parts),
    )
