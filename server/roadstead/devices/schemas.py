import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from roadstead.clock import get_current_time
from roadstead.enums import CommandType, DeviceProtocol, RejectionReason, SpeedUnit
from roadstead.pagination import PageQuery
from roadstead.rules.status import OFFLINE_TIMEOUT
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
    """`vehicleId` assigns the new device, in place of that vehicle's current one."""

    imei: Imei
    model: Name
    supported_commands: set[CommandType] = Field(default_factory=set)
    protocol: DeviceProtocol = DeviceProtocol.HTTP
    speed_unit: SpeedUnit = SpeedUnit.KNOTS
    vehicle_id: UUID | None = None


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
    rejection_counts: dict[RejectionReason, int]
    last_rejected_at: datetime | None

    @computed_field
    def online(self) -> bool:
        if self.last_seen_at is None:
            return False
        return get_current_time() - self.last_seen_at < OFFLINE_TIMEOUT


class DeviceWithToken(DeviceRead):
    ingest_token: str


class GatewayAddress(ApiModel):
    """Where Teltonika and GT06 trackers connect."""

    host: str
    teltonika_port: int
    gt06_port: int
    uses_tls: bool
