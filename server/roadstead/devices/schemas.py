import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from roadstead.enums import CommandType, DeviceProtocol, SpeedUnit
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, Name, NormalizedText, SearchText
from roadstead.search import remove_separators
from roadstead.vehicles.schemas import DeviceSummary, VehicleSummary


def parse_imei(text: str) -> str:
    imei = remove_separators(text)
    if not re.fullmatch("[0-9]{15}", imei):
        raise PydanticCustomError("invalid_imei", "imei must have 15 digits")
    return imei


Imei = Annotated[str, NormalizedText, AfterValidator(parse_imei)]


class DeviceQuery(PageQuery):
    search: SearchText = ""
    assigned: bool | None = None
    online: bool | None = None
    archived: bool = False


class DeviceCreate(ApiModel):
    imei: Imei
    model: Name
    supported_commands: set[CommandType] = Field(default_factory=set)
    protocol: DeviceProtocol = DeviceProtocol.HTTP
    speed_unit: SpeedUnit = SpeedUnit.KNOTS


class DeviceUpdate(ApiModel):
    """An omitted field keeps its value."""

    imei: Imei | None = None
    model: Name | None = None
    supported_commands: set[CommandType] | None = None
    protocol: DeviceProtocol | None = None
    speed_unit: SpeedUnit | None = None
    archived: bool | None = None


class DeviceRead(DeviceSummary):
    speed_unit: SpeedUnit
    archived: bool
    vehicle_id: UUID | None
    vehicle: VehicleSummary | None
    rejection_counts: dict[str, int]
    last_rejected_at: datetime | None


class DeviceWithToken(DeviceRead):
    ingest_token: str
