"""Encodes what the server sends to a GT06 tracker."""

from datetime import datetime

from roadstead.enums import CommandType
from roadstead.protocols.gt06.decoding import BASE_YEAR, MessageType
from roadstead.protocols.gt06.framing import Packet, build_frame, parse_packet

ACKNOWLEDGED_TYPES = frozenset(
    {MessageType.LOGIN, MessageType.HEARTBEAT, MessageType.ALARM, MessageType.UTC_ALARM}
)
COMMAND_PAYLOADS = {
    CommandType.ENGINE_LOCK: b"RELAY,1#",
    CommandType.ENGINE_UNLOCK: b"RELAY,0#",
    CommandType.STATUS_REQUEST: b"STATUS#",
}


def encode_acknowledgement(frame: bytes, now: datetime) -> bytes:
    """Return the reply to `frame`, which is empty if the frame needs none. `now` is in UTC."""
    packet = parse_packet(frame)
    if packet.message_type in ACKNOWLEDGED_TYPES:
        return build_frame(packet._replace(content=b""))
    if packet.message_type == MessageType.TIME_REQUEST:
        date_time = [now.year - BASE_YEAR, now.month, now.day, now.hour, now.minute, now.second]
        return build_frame(packet._replace(content=bytes(date_time)))
    return b""


def encode_command(payload: bytes, correlation_id: int) -> bytes:
    """The tracker repeats `correlation_id` in its reply, as the server flag."""
    command = correlation_id.to_bytes(4) + payload
    content = len(command).to_bytes(1) + command
    return build_frame(Packet(MessageType.COMMAND, content, serial_number=0))
