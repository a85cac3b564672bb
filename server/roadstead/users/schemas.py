from zoneinfo import ZoneInfo

from pydantic import EmailStr

from roadstead.enums import DistanceUnit, Role
from roadstead.schemas import ApiModel, Name


class WorkspaceCreate(ApiModel):
    name: Name
    timezone: ZoneInfo
    distance_unit: DistanceUnit = DistanceUnit.KM


class UserCreate(ApiModel):
    name: Name
    email: EmailStr
    role: Role
    password: str
