"""Decodes Teltonika logins, Codec 8 and 8 Extended records, and Codec 12 replies."""

import struct
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from roadstead.enums import AlertKind
from roadstead.protocols.messages import CommandReply, DecodeError, Message, Report
from roadstead.protocols.teltonika.framing import LOGIN_PREFIX, get_data

CODEC_8 = 0x08
CODEC_8_EXTENDED = 0x8E
CODEC_12 = 0x0C
RECORD_CODECS = (CODEC_8, CODEC_8_EXTENDED)
UNSUPPORTED_RECORD_CODECS = (0x07, 0x10)
REPLY_PREFIX = bytes([CODEC_12, 1, 0x06])

IO_GNSS_STATUS = 69
IO_ALARM = 236
IO_IGNITION = 239
IO_UNPLUG = 252
IO_GREEN_DRIVING_TYPE = 253
GNSS_STATUSES_WITHOUT_FIX = (2, 4)
EVENTS_BY_IO_VALUE = {
    (IO_GREEN_DRIVING_TYPE, 1): AlertKind.HARSH_ACCEL,
    (IO_GREEN_DRIVING_TYPE, 2): AlertKind.HARSH_BRAKE,
    (IO_ALARM, 1): AlertKind.SOS,
    (IO_UNPLUG, 1): AlertKind.POWER_CUT,
}

VALUE_SIZES = (1, 2, 4, 8)
# Some firmware appends an undocumented group of 16-byte values to every record.
VENDOR_VALUE_SIZES = (*VALUE_SIZES, 16)

DEGREE_SCALE = 10_000_000
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)
# The codec id and the record count precede the records.
FIRST_RECORD_OFFSET = 2
REPLY_TEXT_OFFSET = len(REPLY_PREFIX) + 4


class RecordLayout(NamedTuple):
    # Timestamp, longitude, latitude, heading, satellites, speed and event IO id. Priority, altitude
    # and the total IO count are skipped.
    header: struct.Struct
    # IO ids, counts and lengths have the same width.
    integer: struct.Struct
    one_byte_io: struct.Struct


LAYOUTS_BY_CODEC = {
    CODEC_8: RecordLayout(struct.Struct(">Qxii2xHBHBx"), struct.Struct(">B"), struct.Struct(">BB")),
    CODEC_8_EXTENDED: RecordLayout(
        struct.Struct(">Qxii2xHBHH2x"), struct.Struct(">H"), struct.Struct(">HB")
    ),
}


def decode_frame(frame: bytes) -> Message:
    if frame.startswith(LOGIN_PREFIX):
        return Message(login_imei=_decode_imei(frame.removeprefix(LOGIN_PREFIX)))
    data = get_data(frame)
    if not data:
        return Message()
    if data[0] in RECORD_CODECS:
        try:
            return Message(reports=_decode_records(data, VALUE_SIZES))
        except DecodeError:
            return Message(reports=_decode_records(data, VENDOR_VALUE_SIZES))
    if data[0] in UNSUPPORTED_RECORD_CODECS:
        raise DecodeError(f"codec id {data[0]:#04x} is not supported")
    if data.startswith(REPLY_PREFIX):
        return Message(command_reply=_decode_reply(data))
    return Message()


def _decode_imei(digits: bytes) -> str:
    if not digits.isdigit():
        raise DecodeError(f"login IMEI {digits.hex()} is not ASCII digits")
    return digits.decode()


def _decode_reply(data: bytes) -> CommandReply:
    text_end = REPLY_TEXT_OFFSET + int.from_bytes(data[len(REPLY_PREFIX) : REPLY_TEXT_OFFSET])
    if text_end > len(data):
        raise DecodeError(f"reply text ends at offset {text_end}, beyond {len(data)} data bytes")
    return CommandReply(data[REPLY_TEXT_OFFSET:text_end].decode("ascii", errors="replace"))


def _decode_records(data: bytes, value_sizes: Sequence[int]) -> list[Report]:
    reports = []
    offset = FIRST_RECORD_OFFSET
    try:
        record_count = data[1]
        for _ in range(record_count):
            report, offset = _read_record(data, offset, value_sizes)
            reports.append(report)
    except (IndexError, struct.error) as error:
        raise DecodeError(f"record at offset {offset} exceeds {len(data)} data bytes") from error
    if offset != len(data) - 1 or data[offset] != record_count:
        raise DecodeError(f"{record_count} records do not fill {len(data)} data bytes")
    return reports


def _read_record(data: bytes, offset: int, value_sizes: Sequence[int]) -> tuple[Report, int]:
    """Return the record at `offset`, and the offset that follows it."""
    header = LAYOUTS_BY_CODEC[data[0]].header
    timestamp_ms, longitude, latitude, heading, satellite_count, speed_kmh, event_io_id = (
        header.unpack_from(data, offset)
    )
    io_values, offset = _read_io_groups(data, offset + header.size, value_sizes)
    latitude /= DEGREE_SCALE
    longitude /= DEGREE_SCALE
    report = Report(
        recorded_at=_decode_timestamp(timestamp_ms),
        latitude=latitude,
        longitude=longitude,
        speed_kmh=speed_kmh,
        heading=heading,
        satellite_count=satellite_count,
        ignition=bool(io_values[IO_IGNITION]) if IO_IGNITION in io_values else None,
        # An IO keeps its value in later records, so only the record that it caused is an event.
        event=EVENTS_BY_IO_VALUE.get((event_io_id, io_values.get(event_io_id, 0))),
        has_fix=(
            satellite_count > 0
            and abs(latitude) <= 90
            and (latitude, longitude) != (0, 0)
            and io_values.get(IO_GNSS_STATUS) not in GNSS_STATUSES_WITHOUT_FIX
        ),
    )
    return report, offset


def _read_io_groups(
    data: bytes, offset: int, value_sizes: Sequence[int]
) -> tuple[dict[int, int], int]:
    """Return the one-byte values by IO id, and the offset that follows the last group.

    Wider values are skipped: some device families reuse the same ids for them with other meanings.
    """
    _, integer, one_byte_io = LAYOUTS_BY_CODEC[data[0]]
    integer_size = integer.size
    io_values: dict[int, int] = {}
    for value_size in value_sizes:
        [io_count] = integer.unpack_from(data, offset)
        group_start = offset + integer_size
        offset = group_start + io_count * (integer_size + value_size)
        if value_size == 1:
            io_values = dict(one_byte_io.iter_unpack(data[group_start:offset]))
    if data[0] == CODEC_8_EXTENDED:
        [io_count] = integer.unpack_from(data, offset)
        offset += integer_size
        for _ in range(io_count):
            [value_size] = integer.unpack_from(data, offset + integer_size)
            offset += 2 * integer_size + value_size
    return io_values, offset


def _decode_timestamp(timestamp_ms: int) -> datetime:
    try:
        return UNIX_EPOCH + timestamp_ms * MILLISECOND
    except OverflowError:
        # Validation rejects this record as a future one and keeps the rest of its frame.
        return datetime.max.replace(tzinfo=UTC)
