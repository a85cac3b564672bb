"""Splits a Teltonika byte stream into login packets, keep-alives and data frames."""

from fastcrc import crc16

from roadstead.protocols.messages import (
    MAX_CONSECUTIVE_INVALID_FRAMES,
    FramingError,
    check_frame_length,
)

KEEP_ALIVE = b"\xff"
LOGIN_PREFIX = b"\x00\x0f"
LOGIN_LENGTH = 17
PREAMBLE = bytes(4)
HEADER_LENGTH = 8
CRC_LENGTH = 4


def pop_frame(buffer: bytearray) -> bytes | None:
    """Remove and return the next complete frame of `buffer`, dropping those with a wrong CRC."""
    for _ in range(MAX_CONSECUTIVE_INVALID_FRAMES):
        frame_length = _get_frame_length(buffer)
        if frame_length is None or len(buffer) < frame_length:
            return None
        frame = bytes(buffer[:frame_length])
        del buffer[:frame_length]
        if not frame.startswith(PREAMBLE) or frame.endswith(_compute_crc(get_data(frame))):
            return frame
    raise FramingError(f"no valid frame within {MAX_CONSECUTIVE_INVALID_FRAMES=}")


def get_data(frame: bytes) -> bytes:
    return frame[HEADER_LENGTH:-CRC_LENGTH]


def build_frame(data: bytes) -> bytes:
    return PREAMBLE + len(data).to_bytes(4) + data + _compute_crc(data)


def _get_frame_length(buffer: bytearray) -> int | None:
    if buffer.startswith(KEEP_ALIVE):
        return len(KEEP_ALIVE)
    if buffer.startswith(LOGIN_PREFIX):
        return LOGIN_LENGTH
    prefix = buffer[: len(PREAMBLE)]
    if any(prefix):
        raise FramingError(f"expected a login or a zero preamble, got {prefix.hex()}")
    if len(buffer) < HEADER_LENGTH:
        return None
    data_length = int.from_bytes(buffer[len(PREAMBLE) : HEADER_LENGTH])
    frame_length = HEADER_LENGTH + data_length + CRC_LENGTH
    check_frame_length(frame_length)
    return frame_length


def _compute_crc(data: bytes) -> bytes:
    return crc16.arc(data).to_bytes(CRC_LENGTH)
