from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from roadstead.enums import AlertKind, CommandType, RejectionReason
from roadstead.schemas import ApiModel

MAX_POSITION_COUNT = 1000
MAX_COMMAND_RESULT_COUNT = 100

DeviceEvent = Literal[
    AlertKind.HARSH_BRAKE, AlertKind.HARSH_ACCEL, AlertKind.SOS, AlertKind.POWER_CUT
]


class ReportedPosition(ApiModel):
    ts: datetime = Field(description="Read as UTC if it has no offset.")
    lat: float | None = Field(description="Null, like `lon`, in a report without a fix.")
    lon: float | None
    speed_kmh: float | None = None
    heading: float | None = None
    satellites: int | None = None
    ignition: bool | None = None
    event: DeviceEvent | None = None


class CommandResult(ApiModel):
    id: UUID
    success: bool
    response: str | None = None


class IngestRequest(ApiModel):
    # Validated one by one later, so that a malformed position does not fail the request.
    positions: list[SkipValidation[ReportedPosition]] = Field(max_length=MAX_POSITION_COUNT)
    command_results: list[CommandResult] | None = Field(None, max_length=MAX_COMMAND_RESULT_COUNT)


class RejectedPosition(ApiModel):
    index: int
    reason: RejectionReason
    message: str | None = Field(description="Names the invalid field of a malformed position.")


class DeliveredCommand(ApiModel):
    id: UUID
    type: CommandType


class IngestResponse(ApiModel):
    accepted_count: int = Field(description="Includes positions that were already stored.")
    rejected_positions: list[RejectedPosition]
    commands: list[DeliveredCommand]
