"""Decodes GT06 (Concox) logins, locations, heartbeats, alarms and command replies."""

import struct
from datetime import UTC, datetime
from enum import IntEnum

from roadstead.enums import AlertKind
from roadstead.protocols.gt06.framing import parse_packet
from roadstead.protocols.messages import CommandReply, DecodeError, Message, Report


class MessageType(IntEnum):
    LOGIN = 0x01
    LOCATION = 0x12
    HEARTBEAT = 0x13
    COMMAND_REPLY = 0x15
    ALARM = 0x16
    LONG_COMMAND_REPLY = 0x21
    LOCATION_WITH_IGNITION = 0x22
    UTC_ALARM = 0x26
    COMMAND = 0x80
    TIME_REQUEST = 0x8A
    LOCATION_4G = 0xA0


# Date and time, satellites, latitude, longitude, speed and the course word.
GPS_BLOCK = struct.Struct(">6sBIIBH")
DEGREE_SCALE = 1_800_000
BASE_YEAR = 2000
HEADING_MASK = 0x03FF
NORTH_BIT = 1 << 10
WEST_BIT = 1 << 11
FIX_BIT = 1 << 12

IGNITION_OFFSET = 26
WIDE_MNC_BIT = 1 << 7
WIDE_CELL_ID_CONTENT_SIZE = 42

STATUS_BLOCK_SIZE = 5
ALARM_CODE_INDEX = 3
# The status block ends an alarm, except at these content sizes, where it has a fixed offset.
FIXED_STATUS_OFFSET = 27
FIXED_STATUS_CONTENT_SIZES = (36, 40)
# An alarm of this size has a standard status byte followed by vendor bytes, and no alarm code.
SHORT_ALARM_CONTENT_SIZE = 31
IGNITION_BIT = 1 << 1
ENGINE_LOCKED_BIT = 1 << 7

EVENTS_BY_STATUS_ALARM = {2: AlertKind.POWER_CUT, 4: AlertKind.SOS}
EVENTS_BY_ALARM_CODE = {
    0x01: AlertKind.SOS,
    0x02: AlertKind.POWER_CUT,
    **dict.fromkeys((0x29, 0x26, 0xF0), AlertKind.HARSH_ACCEL),
    **dict.fromkeys((0x30, 0x27, 0x28, 0xF1), AlertKind.HARSH_BRAKE),
}

REPLY_TEXT_OFFSET = 5
UTF_16_ENCODING_ID = 2


def decode_frame(frame: bytes) -> Message:
    message_type, content, _ = parse_packet(frame)
    match message_type:
        case MessageType.LOCATION | MessageType.LOCATION_4G:
            return Message(reports=[_decode_gps_block(content)])
        case MessageType.LOCATION_WITH_IGNITION:
            return Message(reports=[_decode_location_with_ignition(content)])
        case MessageType.HEARTBEAT:
            _check_content_size(content, 1)
            return _build_status_message(Report(), status=content[0], alarm_code=0)
        case MessageType.ALARM | MessageType.UTC_ALARM:
            return _decode_alarm(content)
        case MessageType.LOGIN:
            _check_content_size(content, 8)
            return Message(login_imei=content[:8].hex()[1:])
        case MessageType.COMMAND_REPLY:
            return Message(command_reply=_decode_reply(content))
        case MessageType.LONG_COMMAND_REPLY:
            return Message(command_reply=_decode_long_reply(content))
        case _:
            return Message()


def _decode_gps_block(content: bytes) -> Report:
    _check_content_size(content, GPS_BLOCK.size)
    date_time, gps_info, latitude, longitude, speed_kmh, course = GPS_BLOCK.unpack_from(content)
    recorded_at = _decode_date_time(date_time)
    return Report(
        recorded_at=recorded_at,
        latitude=(latitude if course & NORTH_BIT else -latitude) / DEGREE_SCALE,
        longitude=(-longitude if course & WEST_BIT else longitude) / DEGREE_SCALE,
        speed_kmh=speed_kmh,
        heading=course & HEADING_MASK,
        satellite_count=gps_info & 0x0F,
        has_fix=recorded_at is not None and bool(course & FIX_BIT),
    )


def _decode_date_time(date_time: bytes) -> datetime | None:
    if not any(date_time):
        return None
    year, month, day, hour, minute, second = date_time
    try:
        return datetime(BASE_YEAR + year, month, day, hour, minute, second, tzinfo=UTC)
    except ValueError as error:
        raise DecodeError(f"date_time {date_time.hex()} is invalid: {error}") from error


def _decode_location_with_ignition(content: bytes) -> Report:
    _check_content_size(content, IGNITION_OFFSET + 1)
    ignition_offset = IGNITION_OFFSET
    if content[GPS_BLOCK.size] & WIDE_MNC_BIT:
        ignition_offset += 1
    if len(content) == WIDE_CELL_ID_CONTENT_SIZE:
        ignition_offset += 1
    _check_content_size(content, ignition_offset + 1)
    report = _decode_gps_block(content)
    report.ignition = bool(content[ignition_offset])
    return report


def _decode_alarm(content: bytes) -> Message:
    _check_content_size(content, SHORT_ALARM_CONTENT_SIZE)
    if len(content) in FIXED_STATUS_CONTENT_SIZES:
        status_block = content[FIXED_STATUS_OFFSET:]
    else:
        status_block = content[-STATUS_BLOCK_SIZE:]
    alarm_code = 0 if len(content) == SHORT_ALARM_CONTENT_SIZE else status_block[ALARM_CODE_INDEX]
    return _build_status_message(_decode_gps_block(content), status_block[0], alarm_code)


def _build_status_message(report: Report, status: int, alarm_code: int) -> Message:
    report.ignition = bool(status & IGNITION_BIT)
    if alarm_code:
        report.event = EVENTS_BY_ALARM_CODE.get(alarm_code)
    else:
        report.event = EVENTS_BY_STATUS_ALARM.get((status >> 3) & 0b111)
    return Message(reports=[report], engine_locked=bool(status & ENGINE_LOCKED_BIT))


def _decode_reply(content: bytes) -> CommandReply:
    _check_content_size(content, REPLY_TEXT_OFFSET)
    command_length = content[0]
    # Some firmware sends a zero length and a zero server flag, and pads the text with NUL.
    text_end = command_length + 1 if command_length else len(content)
    text, _, _ = content[REPLY_TEXT_OFFSET:text_end].partition(b"\x00")
    server_flag = int.from_bytes(content[1:REPLY_TEXT_OFFSET])
    return CommandReply(text.decode("ascii", errors="replace"), server_flag or None)


def _decode_long_reply(content: bytes) -> CommandReply:
    _check_content_size(content, REPLY_TEXT_OFFSET)
    server_flag = int.from_bytes(content[:4])
    encoding = "utf-16-be" if content[4] == UTF_16_ENCODING_ID else "ascii"
    text = content[REPLY_TEXT_OFFSET:].decode(encoding, errors="replace")
    return CommandReply(text, server_flag or None)


def _check_content_size(content: bytes, min_size: int) -> None:
    if len(content) < min_size:
        raise DecodeError(f"content size {len(content)} is below {min_size=}")
