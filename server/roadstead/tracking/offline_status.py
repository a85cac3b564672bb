from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, literal, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.enums import VehicleStatus
from roadstead.models import Device, Vehicle, VehicleState
from roadstead.rules.status import OFFLINE_TIMEOUT


def update_offline_statuses(
    session: Session, vehicle_ids: Sequence[UUID] | None = None
) -> list[tuple[UUID, UUID]]:
    """Set or clear the offline status. Return (workspace id, vehicle id) for each change."""
    now = get_current_time()
    # Many trackers send only heartbeats while parked, which confirm the latest position.
    is_confirmed_by_heartbeat = (VehicleState.position_status == VehicleStatus.PARKED) & (
        Device.last_seen_at > VehicleState.last_received_at
    )
    confirmed_at = case(
        (is_confirmed_by_heartbeat, Device.last_seen_at), else_=VehicleState.last_recorded_at
    )
    is_offline = confirmed_at <= now - OFFLINE_TIMEOUT
    status = case(
        (is_offline, literal(VehicleStatus.OFFLINE.value)), else_=VehicleState.position_status
    )
    status_since = case((is_offline, confirmed_at), else_=VehicleState.position_status_since)

    query = (
        select(
            Vehicle.id, Vehicle.workspace_id, status.label("status"), status_since.label("since")
        )
        .join_from(VehicleState, Vehicle)
        .outerjoin(Device)
        .where(VehicleState.status != status)
        .with_for_update(of=VehicleState, skip_locked=True)
    )
    if vehicle_ids is not None:
        query = query.where(VehicleState.vehicle_id.in_(vehicle_ids))
    changes = query.cte("changes")
    rows = session.connection().execute(
        update(VehicleState)
        .where(VehicleState.vehicle_id == changes.c.id)
        .values(status=changes.c.status, status_since=changes.c.since, updated_at=now)
        .returning(changes.c.workspace_id, changes.c.id)
    )
    return [(workspace_id, vehicle_id) for workspace_id, vehicle_id in rows]
