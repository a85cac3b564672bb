"""The named parameters that let all reports share their statements, and conditions on them."""

from sqlalchemy import Double, Text, bindparam, exists
from sqlalchemy.orm import Session

from roadstead.auth.scopes import Condition
from roadstead.clock import get_current_time
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, Report, Vehicle
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import FIRST_DAY, LAST_DAY, WORKSPACE_ID, partition_range

Parameters = dict[str, object]

TIMEZONE = bindparam("timezone", type_=Text)
ELAPSED_S = bindparam("elapsed_s", type_=Double[float]())

IS_VEHICLE_TOTAL = (DailyTotal.vehicle_id == Vehicle.id) & DailyTotal.day.between(
    FIRST_DAY, LAST_DAY
)
HAS_HISTORY = exists().where(IS_VEHICLE_TOTAL).correlate(Vehicle)
IS_WORKSPACE_VEHICLE = Vehicle.workspace_id == WORKSPACE_ID
# An archived vehicle belongs only to the reports in whose range it has history.
IS_LISTED_VEHICLE = IS_WORKSPACE_VEHICLE & (~Vehicle.archived | HAS_HISTORY)


def match_totals(model: TotalsModel) -> Condition:
    return (model.workspace_id == WORKSPACE_ID) & model.day.between(FIRST_DAY, LAST_DAY)


def get_day_range(report: Report) -> DayRange:
    return DayRange(report.first_day, report.last_day)


def get_elapsed_s(report: Report) -> float:
    start, end = get_day_range(report).get_bounds(report.workspace.timezone)
    return max((min(end, get_current_time()) - start).total_seconds(), 0)


def get_parameters(report: Report) -> Parameters:
    return {
        "workspace_id": report.workspace_id,
        "first_day": report.first_day,
        "last_day": report.last_day,
        "timezone": report.workspace.timezone,
        "elapsed_s": get_elapsed_s(report),
    }


def load_table_parameters(session: Session, report: Report) -> Parameters:
    """Add the parameters of the statements that read rollups."""
    partition = partition_range(session, report.workspace_id, get_day_range(report))
    return get_parameters(report) | partition.get_parameters()
