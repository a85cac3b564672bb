"""Splits a GT06 byte stream into frames, and frames into their parts."""

import re
from typing import NamedTuple

from fastcrc import crc16

from roadstead.protocols.messages import (
    MAX_CONSECUTIVE_INVALID_FRAMES,
    FramingError,
    check_frame_length,
)

SHORT_START = b"\x78\x78"
LONG_START = b"\x79\x79"
START_PATTERN = re.compile(SHORT_START + b"|" + LONG_START)
STOP = b"\r\n"
MIN_FRAME_LENGTH = 10
# The length field counts the message type, the serial number and the CRC besides the content.
LENGTH_OVERHEAD = 5


class Packet(NamedTuple):
    message_type: int
    content: bytes
    serial_number: int


def pop_frame(buffer: bytearray) -> bytes | None:
    """Remove and return the next complete frame of `buffer`, dropping those with a wrong CRC.

    Trackers never resend a location, so stray bytes are skipped to keep the frames after them.
    """
    for _ in range(MAX_CONSECUTIVE_INVALID_FRAMES):
        match = START_PATTERN.search(buffer)
        if match is None:
            # The last byte may be the first half of a start marker.
            del buffer[:-1]
            return None
        del buffer[: match.start()]
        if len(buffer) < MIN_FRAME_LENGTH:
            return None
        header_length = _get_header_length(buffer)
        declared_length = int.from_bytes(buffer[2:header_length])
        frame_length = header_length + declared_length + len(STOP)
        check_frame_length(frame_length)
        if len(buffer) < frame_length:
            return None
        frame = bytes(buffer[:frame_length])
        if declared_length < LENGTH_OVERHEAD or not frame.endswith(STOP):
            del buffer[:1]
            continue
        del buffer[:frame_length]
        if frame[-4:-2] == _compute_crc(frame[2:-4]):
            return frame
    raise FramingError(f"no valid frame within {MAX_CONSECUTIVE_INVALID_FRAMES=}")


def parse_packet(frame: bytes) -> Packet:
    header_length = _get_header_length(frame)
    return Packet(frame[header_length], frame[header_length + 1 : -6], int.from_bytes(frame[-6:-4]))


def build_frame(packet: Packet) -> bytes:
    header = bytes([len(packet.content) + LENGTH_OVERHEAD, packet.message_type])
    body = header + packet.content + packet.serial_number.to_bytes(2)
    return SHORT_START + body + _compute_crc(body) + STOP


def _get_header_length(frame: bytes | bytearray) -> int:
    return 3 if frame.startswith(SHORT_START) else 4


def _compute_crc(body: bytes) -> bytes:
    return crc16.ibm_sdlc(body).to_bytes(2)  # Also known as CRC-16/X-25.
