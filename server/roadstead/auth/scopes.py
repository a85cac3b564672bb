"""Query conditions that limit each table to the rows that a user may see."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, literal, select
from sqlalchemy.orm import InstrumentedAttribute

from roadstead.aggregation import Columns
from roadstead.enums import Role
from roadstead.models import Alert, DailyTotal, Device, FleetTotal, Operator, Trip, User, Vehicle
from roadstead.models.daily_total import TotalsModel

Condition = ColumnElement[bool]


def is_limited_to_assignments(user: User) -> bool:
    return user.role in (Role.OPERATOR, Role.CUSTODIAN)


def build_vehicle_scope(user: User) -> Condition:
    if user.role is Role.OPERATOR:
        return _match_linked_operator(Vehicle.operator_id, user)
    if user.role is Role.CUSTODIAN:
        return _match_custodian(user)
    return Vehicle.workspace_id == user.workspace_id


def build_device_scope(user: User) -> Condition:
    if is_limited_to_assignments(user):
        return Device.vehicle_id.in_(_select_from_vehicles(Vehicle.id, user))
    return Device.workspace_id == user.workspace_id


def build_operator_scope(user: User) -> Condition:
    is_own_record = _match_linked_operator(Operator.id, user)
    if user.role is Role.OPERATOR:
        return is_own_record
    if user.role is Role.CUSTODIAN:
        return is_own_record | Operator.id.in_(_select_from_vehicles(Vehicle.operator_id, user))
    return Operator.workspace_id == user.workspace_id


def build_trip_scope(user: User) -> Condition:
    scope = build_history_scope(Trip, user)
    return scope & Trip.ended_at.is_(None) if user.role is Role.CUSTODIAN else scope


def build_alert_scope(user: User) -> Condition:
    return build_history_scope(Alert, user)


def build_daily_total_scope(user: User) -> Condition:
    scope = build_history_scope(DailyTotal, user)
    if user.role is Role.CUSTODIAN:
        # Implied by the vehicles, but it is the first column of ix_daily_totals_workspace_day.
        return scope & (DailyTotal.workspace_id == user.workspace_id)
    return scope


def build_total_scope(user: User) -> tuple[TotalsModel, Condition]:
    """Return the smallest table that sums to the user's totals, and its condition."""
    if is_limited_to_assignments(user):
        return DailyTotal, build_daily_total_scope(user)
    return FleetTotal, FleetTotal.workspace_id == user.workspace_id


def build_history_scope(model: type[Trip | Alert | DailyTotal] | Columns, user: User) -> Condition:
    """An operator's history follows the person; a custodian's follows the vehicles."""
    if user.role is Role.OPERATOR:
        return _match_linked_operator(model.operator_id, user)
    if user.role is Role.CUSTODIAN:
        return model.vehicle_id.in_(_select_from_vehicles(Vehicle.id, user))
    return model.workspace_id == user.workspace_id


def _match_linked_operator(column: SQLColumnExpression[Any], user: User) -> Condition:
    return column == user.operator.id if user.operator else false()


def _match_custodian(user: User) -> Condition:
    if user.operator is None:
        return false()
    # With the id in the SQL text, custodians of 3 and of 1,000 vehicles share no prepared plan.
    return Vehicle.custodian_id == literal(user.operator.id, literal_execute=True)


def _select_from_vehicles(column: InstrumentedAttribute[Any], user: User) -> Select[Any]:
    return select(column).where(build_vehicle_scope(user)).correlate(None)
