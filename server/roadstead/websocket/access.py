"""A user's permissions and scopes, held in memory so that fan-out needs no query per socket."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from roadstead.alerts.schemas import AlertRead
from roadstead.auth.permissions import PERMISSIONS_BY_ROLE, Permission
from roadstead.auth.scopes import build_vehicle_scope, is_limited_to_assignments
from roadstead.auth.sessions import authenticate_token
from roadstead.database import open_session
from roadstead.enums import Role
from roadstead.models import Vehicle
from roadstead.websocket.publisher import Topic

PERMISSION_BY_TOPIC = {
    Topic.POSITIONS: Permission.VIEW_POSITIONS,
    Topic.RAISED_ALERTS: Permission.MONITOR_ALERTS,
    Topic.ALERTS: Permission.MONITOR_ALERTS,
    Topic.ASSETS: Permission.VIEW_POSITIONS,
    Topic.COMMANDS: Permission.REQUEST_STATUS,
    Topic.GEOFENCES: Permission.VIEW_GEOFENCES,
}


@dataclass(frozen=True)
class Access:
    workspace_id: UUID
    role: Role
    operator_id: UUID | None
    # None means every vehicle of the workspace.
    vehicle_ids: frozenset[UUID] | None

    def allows_topic(self, topic: Topic) -> bool:
        return PERMISSION_BY_TOPIC[topic] in PERMISSIONS_BY_ROLE[self.role]

    def filter_vehicle_ids(self, vehicle_ids: frozenset[UUID]) -> frozenset[UUID]:
        return vehicle_ids if self.vehicle_ids is None else vehicle_ids & self.vehicle_ids

    def allows_alert(self, alert: AlertRead) -> bool:
        if self.role is Role.OPERATOR:
            return self.operator_id is not None and alert.operator_id == self.operator_id
        return self.vehicle_ids is None or alert.vehicle_id in self.vehicle_ids


def load_access(token: str) -> Access:
    with open_session() as session:
        user = authenticate_token(session, token).user
        vehicle_ids = None
        if is_limited_to_assignments(user):
            statement = select(Vehicle.id).where(build_vehicle_scope(user))
            vehicle_ids = frozenset(session.scalars(statement))
        return Access(user.workspace_id, user.role, user.operator_id, vehicle_ids)
