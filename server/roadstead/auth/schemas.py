from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from roadstead.auth.permissions import PERMISSIONS_BY_ROLE, Permission
from roadstead.enums import DistanceUnit, Role, Severity
from roadstead.schemas import ApiModel, SearchText

Password = Annotated[str, Field(max_length=1024)]


class LoginRequest(ApiModel):
    email: SearchText
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: Password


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
    has_password: bool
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
