from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import EmailStr

from roadstead.enums import DistanceUnit, Role
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, Name, SearchText


class WorkspaceCreate(ApiModel):
    name: Name
    timezone: ZoneInfo
    distance_unit: DistanceUnit = DistanceUnit.KM


class UserCreate(ApiModel):
    name: Name
    email: EmailStr
    role: Role
    password: str | None


class UserQuery(PageQuery):
    search: SearchText = ""
    role: Role | None = None


class UserRead(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role
    active: bool
