"""What trackers send, independent of the wire format."""

from collections.abc import Sequence
from datetime import datetime
from enum import Enum, auto

from msgspec import Struct

from roadstead.enums import AlertKind

MAX_FRAME_LENGTH = 4096
# Bounds the time for which a corrupt stream can hold the event loop.
MAX_CONSECUTIVE_INVALID_FRAMES = 100


class FramingError(Exception):
    """The byte stream cannot be split into frames, so the connection is unusable."""


class DecodeError(Exception):
    """A message arrived intact but its content does not match the protocol."""


class Report(Struct):
    """One observation of a tracker, as sent. A field is None if the message lacks it."""

    recorded_at: datetime | None = None
    latitude: float | None = None
    longitude: float | None = None
    speed_kmh: float | None = None
    heading: float | None = None
    satellite_count: int | None = None
    ignition: bool | None = None
    event: AlertKind | None = None
    has_fix: bool = True


class CommandReply(Struct, frozen=True):
    text: str
    correlation_id: int | None = None


class ReplyOutcome(Enum):
    SUCCEEDED = auto()
    REFUSED = auto()
    DEFERRED = auto()


class Message(Struct):
    """The content of one TCP frame. Keep-alives and unknown frame types set no field."""

    login_imei: str | None = None
    reports: Sequence[Report] = ()
    command_reply: CommandReply | None = None
    engine_locked: bool | None = None


def check_frame_length(frame_length: int) -> None:
    if frame_length > MAX_FRAME_LENGTH:
        raise FramingError(f"frame length {frame_length} exceeds {MAX_FRAME_LENGTH=}")
