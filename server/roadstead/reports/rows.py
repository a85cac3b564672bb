"""One page of a report's table."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, select, true, tuple_
from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.auth.scopes import Condition
from roadstead.enums import ReportType
from roadstead.models import DailyTotal, Report, Vehicle
from roadstead.offset_pagination import get_next_cursor, get_offset
from roadstead.pagination import Page
from roadstead.reports import totals
from roadstead.reports.schemas import ReportColumn, ReportRow, ReportRowQuery
from roadstead.reports.table import Table, build_table, sort_table

# `vehicle_id` and `day`, which is null in a utilisation report.
RowKey = Row[UUID, date | None]


def list_rows(session: Session, report: Report, query: ReportRowQuery) -> Page[ReportRow]:
    configure_aggregation(session)
    # Sorting reads one column over the whole range; the others only for the page's rows.
    table = sort_table(report, _build_candidate_table(session, report, query), query)
    keys = session.execute(
        table.with_only_columns(Vehicle.id, table.selected_columns.day)
        .offset(get_offset(query))
        .limit(query.limit + 1)
    ).all()
    return Page(
        items=_fetch_rows(session, report, query, keys[: query.limit]),
        next_cursor=get_next_cursor(query, len(keys)),
    )


def _build_candidate_table(session: Session, report: Report, query: ReportRowQuery) -> Table:
    """Omit the rows that follow the page, where the sort column allows finding them early."""
    if query.sort is ReportColumn.VEHICLE:
        return build_table(report, vehicle_ids=_list_first_vehicle_ids(session, report, query))
    if query.sort is ReportColumn.DAY:
        return build_table(report, _match_first_days(session, report, query))
    return build_table(report)


def _list_first_vehicle_ids(session: Session, report: Report, query: ReportRowQuery) -> list[UUID]:
    """Each vehicle has at least one row, so the first n rows belong to the first n vehicles."""
    statement = (
        select(Vehicle.id)
        .where(totals.match_vehicles(report))
        .order_by(Vehicle.name.desc() if query.descending else Vehicle.name, Vehicle.id)
        .limit(get_offset(query) + query.limit + 1)
    )
    if report.type is ReportType.ACTIVITY:
        # IS TRUE keeps EXISTS an index lookup per vehicle. A join would read the whole range.
        statement = statement.where(totals.match_vehicles_with_history(report).is_(True))
    return list(session.scalars(statement))


def _match_first_days(session: Session, report: Report, query: ReportRowQuery) -> Condition:
    """Match the days up to that of the row which follows the page."""
    boundary_day = session.scalar(
        select(DailyTotal.day)
        .where(totals.match_daily_totals(report))
        .group_by(DailyTotal.day, DailyTotal.vehicle_id)
        .order_by(DailyTotal.day.desc() if query.descending else DailyTotal.day)
        .offset(get_offset(query) + query.limit)
        .limit(1)
    )
    if boundary_day is None:
        return true()
    return DailyTotal.day >= boundary_day if query.descending else DailyTotal.day <= boundary_day


def _fetch_rows(
    session: Session, report: Report, query: ReportRowQuery, keys: Sequence[RowKey]
) -> list[ReportRow]:
    conditions = []
    if report.type is ReportType.ACTIVITY:
        conditions = [
            DailyTotal.day.in_({day for _, day in keys}),
            # IS TRUE keeps this a filter. Planning an index lookup for each key takes 20 ms.
            tuple_(DailyTotal.vehicle_id, DailyTotal.day).in_(keys).is_(True),
        ]
    table = build_table(report, *conditions, vehicle_ids={vehicle_id for vehicle_id, _ in keys})
    rows = session.execute(sort_table(report, table, query))
    return [ReportRow(**row) for row in rows.mappings()]
