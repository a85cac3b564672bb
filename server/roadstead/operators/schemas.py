import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from roadstead.enums import OperatorRole, OperatorStatus, Role
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, Name, SearchText
from roadstead.search import remove_separators
from roadstead.vehicles.schemas import OperatorContact, VehicleSummary

# Contact apps wrap a copied number in these invisible characters.
DIRECTION_MARKS = re.compile(r"[\u200e\u200f\u202a-\u202e\u2066-\u2069]")


def parse_phone_number(text: str) -> str:
    """Accept local numbers too: the workspace has no country to resolve them against."""
    text = DIRECTION_MARKS.sub("", text)
    if not re.fullmatch(r"\+?[0-9]{3,15}", remove_separators(text).replace("/", "")):
        raise PydanticCustomError("invalid_phone", "phone must have 3 to 15 digits")
    return text


PhoneNumber = Annotated[Name, AfterValidator(parse_phone_number)]


class OperatorQuery(PageQuery):
    search: SearchText = ""
    role: OperatorRole | None = None
    status: OperatorStatus | None = None
    assigned: bool | None = None


class OperatorCreate(ApiModel):
    """`vehicleId` makes a new custodian that vehicle's custodian, and anyone else its operator."""

    name: Name
    phone: PhoneNumber | None = None
    role: OperatorRole = OperatorRole.OPERATOR
    user_id: UUID | None = None
    vehicle_id: UUID | None = None


class OperatorUpdate(ApiModel):
    """An omitted field keeps its value. A null `phone` or `userId` removes it."""

    name: Name | None = None
    phone: PhoneNumber | None = None
    role: OperatorRole | None = None
    status: OperatorStatus | None = None
    user_id: UUID | None = None


class LinkableUserQuery(PageQuery):
    search: SearchText = ""


class LinkableUser(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role


class AssignedVehicle(VehicleSummary):
    operator_id: UUID | None
    custodian_id: UUID | None


class OperatorDetails(OperatorContact):
    role: OperatorRole
    status: OperatorStatus
    user_id: UUID | None
    user_name: str | None


class OperatorRead(OperatorDetails):
    """In a list, `vehicles` holds only the first few of `vehicleIds`."""

    vehicle_ids: list[UUID]
    vehicles: list[AssignedVehicle]
