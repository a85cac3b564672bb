from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from roadstead.enums import CommandType, DeviceProtocol, VehicleStatus
from roadstead.pagination import PageQuery
from roadstead.positions.schemas import LatestPosition
from roadstead.schemas import ApiModel, Name, NormalizedText, SearchText

Plate = Annotated[
    str, StringConstraints(min_length=1, max_length=20, to_upper=True), NormalizedText
]


class VehicleQuery(PageQuery):
    search: SearchText = ""
    status: VehicleStatus | None = None
    has_operator: bool | None = None
    has_device: bool | None = None
    archived: bool = False


class VehicleCreate(ApiModel):
    name: Name
    plate: Plate


class VehicleUpdate(ApiModel):
    """An omitted field keeps its value. A null id removes that assignment."""

    name: Name | None = None
    plate: Plate | None = None
    archived: bool | None = None
    device_id: UUID | None = None
    operator_id: UUID | None = None
    custodian_id: UUID | None = None


class VehicleSummary(ApiModel):
    id: UUID
    name: str
    plate: str
    photo_url: str | None


class OperatorContact(ApiModel):
    id: UUID
    name: str
    phone: str | None


class DeviceSummary(ApiModel):
    id: UUID
    imei: str
    model: str
    protocol: DeviceProtocol
    supported_commands: list[CommandType]
    last_seen_at: datetime | None


class VehicleRead(VehicleSummary):
    """The fields after `archived` are null for a role without `view_positions`."""

    archived: bool
    status: VehicleStatus | None = None
    engine_locked: bool | None = None
    device_id: UUID | None = None
    operator_id: UUID | None = None
    custodian_id: UUID | None = None
    device: DeviceSummary | None = None
    operator: OperatorContact | None = None
    custodian: OperatorContact | None = None
    position: LatestPosition | None = None
