"""The input and output of the batch writer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from msgspec import Struct, field

from roadstead.clock import get_current_time
from roadstead.enums import RejectionReason
from roadstead.ingest.device_store import DeviceIdentity, DeviceRow
from roadstead.protocols.messages import Report


class Submission(Struct):
    """The reports of one HTTP request or TCP read, from a device that is not yet authenticated."""

    identity: DeviceIdentity
    # In wire order. None stands for a report that could not be decoded.
    reports: Sequence[Report | None]
    # OsmAnd query reports do not state their speed unit, so it comes from the device record.
    uses_device_speed_unit: bool = False
    # Set by a TCP login. Commands go to the device's newest connection.
    connection_id: UUID | None = None
    # From the TCP connection's previous result. It saves reading the row while that is unchanged.
    cached_device: DeviceRow | None = None
    received_at: datetime = field(default_factory=get_current_time)


class SubmissionResult(Struct, frozen=True):
    """The result of a committed submission."""

    device: DeviceRow
    rejections_by_index: dict[int, RejectionReason]
    has_queued_commands: bool
    # The device sends faster than it records, so it is uploading its buffer.
    is_buffer_upload: bool
