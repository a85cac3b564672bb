"""Encodes what the server sends to a Teltonika tracker."""

from datetime import datetime

from roadstead.enums import CommandType
from roadstead.protocols.teltonika.decoding import CODEC_12, RECORD_CODECS
from roadstead.protocols.teltonika.framing import LOGIN_PREFIX, build_frame, get_data

LOGIN_ACCEPTED = b"\x01"
LOGIN_REJECTED = b"\x00"
COMMAND_PREFIX = bytes([CODEC_12, 1, 0x05])
COMMAND_PAYLOADS = {
    CommandType.ENGINE_LOCK: b"setdigout 1",
    CommandType.ENGINE_UNLOCK: b"setdigout 0",
    CommandType.STATUS_REQUEST: b"getstatus",
}


def encode_acknowledgement(frame: bytes, _now: datetime) -> bytes:
    """Return the reply to `frame`, which is empty if the frame needs none."""
    if frame.startswith(LOGIN_PREFIX):
        return LOGIN_ACCEPTED
    data = get_data(frame)
    if len(data) < 2 or data[0] not in RECORD_CODECS:
        return b""
    # The declared count, discarded records included: any other number causes endless resends.
    return data[1].to_bytes(4)


def encode_command(payload: bytes, _correlation_id: int) -> bytes:
    return build_frame(COMMAND_PREFIX + len(payload).to_bytes(4) + payload + b"\x01")
