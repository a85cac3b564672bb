"""The input and output of the batch writer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from msgspec import Struct, field

from roadstead.clock import get_current_time
from roadstead.enums import DeviceProtocol, RejectionReason
from roadstead.protocols.messages import Report


class TokenIdentity(Struct, frozen=True):
    token_hash: str


class ImeiIdentity(Struct, frozen=True):
    imei: str
    protocol: DeviceProtocol


DeviceIdentity = TokenIdentity | ImeiIdentity


class Submission(Struct):
    """The reports of one HTTP request or TCP read, from a device that is not yet authenticated."""

    identity: DeviceIdentity
    # In wire order. None stands for a report that could not be decoded.
    reports: Sequence[Report | None]
    # OsmAnd query reports do not state their speed unit, so it comes from the device record.
    uses_device_speed_unit: bool = False
    # Set by a TCP login. Commands go to the device's newest connection.
    connection_id: UUID | None = None
    received_at: datetime = field(default_factory=get_current_time)


class SubmissionResult(Struct, frozen=True):
    """The result of a committed submission."""

    device_id: UUID
    rejections_by_index: dict[int, RejectionReason]
    has_queued_commands: bool
