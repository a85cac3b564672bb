"""Ranks all vehicles by one figure, then sums the other figures for one page of them."""

from functools import cache
from uuid import UUID

from sqlalchemy import MappingResult, Select, select
from sqlalchemy.orm import Session

from roadstead.enums import ReportType
from roadstead.models import Vehicle
from roadstead.offset_pagination import LIMIT, OFFSET
from roadstead.reports.parameters import IS_LISTED_VEHICLE, Parameters
from roadstead.reports.schemas import ReportColumn
from roadstead.reports.sorting import RowOrder, build_name_ordering
from roadstead.reports.table import UTILISATION_TOTALS, Table, build_table, select_whole_table
from roadstead.sql_arrays import bind_any

ANY_VEHICLE_ID = bind_any("vehicle_ids")


def fetch_utilisation_page(
    session: Session, order: RowOrder, parameters: Parameters
) -> MappingResult:
    vehicle_ids = session.scalars(_select_page_ids(order), parameters).all()
    page_parameters = parameters | {"vehicle_ids": vehicle_ids}
    return session.execute(_select_page(order), page_parameters).mappings()


@cache
def _select_page_ids(order: RowOrder) -> Select[UUID]:
    if order.column is ReportColumn.VEHICLE:
        statement = (
            select(Vehicle.id).where(IS_LISTED_VEHICLE).order_by(*build_name_ordering(order))
        )
    else:
        statement = select_whole_table(ReportType.UTILISATION, order).with_only_columns(Vehicle.id)
    return statement.offset(OFFSET).limit(LIMIT)


@cache
def _select_page(order: RowOrder) -> Table:
    is_on_page = UTILISATION_TOTALS.c.vehicle_id == ANY_VEHICLE_ID
    page_totals = select(UTILISATION_TOTALS).where(is_on_page).subquery()
    table = build_table(ReportType.UTILISATION, page_totals, order)
    return table.where(Vehicle.id == ANY_VEHICLE_ID)
