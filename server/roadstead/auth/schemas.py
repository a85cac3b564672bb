from uuid import UUID

from pydantic import Field, computed_field

from roadstead.auth.permissions import PERMISSIONS_BY_ROLE, Permission
from roadstead.enums import DistanceUnit, Role, Severity
from roadstead.schemas import ApiModel, SearchText


class LoginRequest(ApiModel):
    email: SearchText
    password: str = Field(max_length=1024)


class WorkspaceRead(ApiModel):
    id: UUID
    name: str
    timezone: str
    distance_unit: DistanceUnit


class CurrentUserRead(ApiModel):
    id: UUID
    workspace_id: UUID
    name: str
    email: str
    role: Role
    notify_severities: list[Severity]
    email_critical_alerts: bool
    operator_id: UUID | None
    workspace: WorkspaceRead

    @computed_field
    def permissions(self) -> list[Permission]:
        return sorted(PERMISSIONS_BY_ROLE[self.role])


class LoginResponse(ApiModel):
    token: str
    user: CurrentUserRead
