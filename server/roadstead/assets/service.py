from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.assets.schemas import AssetSummary
from roadstead.auth.scopes import (
    Condition,
    build_device_scope,
    build_operator_scope,
    build_vehicle_scope,
)
from roadstead.enums import OperatorStatus
from roadstead.models import Device, Operator, User, Vehicle


def get_asset_summary(session: Session, user: User) -> AssetSummary:
    is_active_operator = Operator.status == OperatorStatus.ACTIVE
    return AssetSummary(
        vehicle_count=_count_rows(session, build_vehicle_scope(user), ~Vehicle.archived),
        device_count=_count_rows(session, build_device_scope(user), ~Device.archived),
        operator_count=_count_rows(session, build_operator_scope(user), is_active_operator),
    )


def _count_rows(session: Session, *conditions: Condition) -> int:
    return session.execute(select(func.count()).where(*conditions)).scalar_one()
