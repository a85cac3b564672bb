from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from roadstead.enums import CommandFailureReason, CommandState, CommandType
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel


class CommandCreate(ApiModel):
    vehicle_id: UUID
    type: CommandType


class CommandQuery(PageQuery):
    vehicle_id: UUID


class CommandRead(ApiModel):
    id: UUID
    vehicle_id: UUID
    type: CommandType
    state: CommandState
    failure_reason: CommandFailureReason | None
    confirmed: bool = Field(description="The tracker executed it, possibly after the timeout.")
    response: str | None = Field(description="The tracker's reply.")
    created_by: UUID | None = Field(description="Null for the unlock that revokes a deferred lock.")
    created_by_name: str | None = Field(default=None, validation_alias=AliasPath("sender", "name"))
    created_at: datetime
    expires_at: datetime
