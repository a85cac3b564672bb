"""Decodes Teltonika logins, Codec 8 and 8 Extended records, and Codec 12 replies."""

import struct
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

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

# Timestamp, longitude, latitude, heading, satellites and speed. Priority and altitude are skipped.
RECORD_HEADER = struct.Struct(">Qxii2xHBH")
DEGREE_SCALE = 10_000_000
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class ByteReader:
    def __init__(self, data: bytes) -> None:
        self._data = data
        self.offset = 0

    def read_bytes(self, size: int) -> bytes:
        start = self.offset
        self.offset += size
        if self.offset > len(self._data):
            raise DecodeError(f"{size} bytes at offset {start} exceed length {len(self._data)}")
        return self._data[start : self.offset]

    def read_integer(self, size: int) -> int:
        return int.from_bytes(self.read_bytes(size))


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
        reader = ByteReader(data.removeprefix(REPLY_PREFIX))
        text = reader.read_bytes(reader.read_integer(4))
        return Message(command_reply=CommandReply(text.decode("ascii", errors="replace")))
    return Message()


def _decode_imei(digits: bytes) -> str:
    if not digits.isdigit():
        raise DecodeError(f"login IMEI {digits.hex()} is not ASCII digits")
    return digits.decode()


def _decode_records(data: bytes, value_sizes: Sequence[int]) -> list[Report]:
    reader = ByteReader(data)
    codec_id, record_count = reader.read_bytes(2)
    reports = [_read_record(reader, codec_id, value_sizes) for _ in range(record_count)]
    if reader.read_integer(1) != record_count or reader.offset != len(data):
        raise DecodeError(f"{record_count} records do not fill {len(data)} data bytes")
    return reports


def _read_record(reader: ByteReader, codec_id: int, value_sizes: Sequence[int]) -> Report:
    header = RECORD_HEADER.unpack(reader.read_bytes(RECORD_HEADER.size))
    timestamp_ms, scaled_longitude, scaled_latitude, heading, satellite_count, speed_kmh = header
    event_io_id, io_values = _read_io_block(reader, codec_id, value_sizes)
    latitude = scaled_latitude / DEGREE_SCALE
    longitude = scaled_longitude / DEGREE_SCALE
    return Report(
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


def _read_io_block(
    reader: ByteReader, codec_id: int, value_sizes: Sequence[int]
) -> tuple[int, dict[int, int]]:
    """Return the event IO id and the one-byte values by IO id.

    Wider values are skipped: some device families reuse the same ids for them with other meanings.
    """
    id_size = 2 if codec_id == CODEC_8_EXTENDED else 1
    event_io_id = reader.read_integer(id_size)
    reader.read_bytes(id_size)  # The total IO count repeats the group counts.
    io_values: dict[int, int] = {}
    for value_size in value_sizes:
        group = reader.read_bytes(reader.read_integer(id_size) * (id_size + value_size))
        if value_size == 1:
            io_values = dict(struct.iter_unpack(">HB" if id_size == 2 else ">BB", group))
    if codec_id == CODEC_8_EXTENDED:
        for _ in range(reader.read_integer(2)):
            reader.read_bytes(id_size)
            reader.read_bytes(reader.read_integer(2))
    return event_io_id, io_values


def _decode_timestamp(timestamp_ms: int) -> datetime:
    try:
        return UNIX_EPOCH + timedelta(milliseconds=timestamp_ms)
    except OverflowError:
        # Validation rejects this record as a future one and keeps the rest of its frame.
        return datetime.max.replace(tzinfo=UTC)
