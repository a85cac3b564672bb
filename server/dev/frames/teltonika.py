"""The tracker's side of the Teltonika protocol, for the simulator, tests and benchmarks."""

import struct
from collections.abc import Mapping, Sequence

from dev.frames.wire_fix import build_wire_fix
from roadstead.enums import AlertKind
from roadstead.protocols.messages import Report
from roadstead.protocols.teltonika.framing import build_frame, get_data

IO_IGNITION = 239
IO_VALUES_BY_EVENT = {
    AlertKind.HARSH_ACCEL: (253, 1),
    AlertKind.HARSH_BRAKE: (253, 2),
    AlertKind.SOS: (236, 1),
    AlertKind.POWER_CUT: (252, 1),
}


def build_login(imei: str) -> bytes:
    return len(imei).to_bytes(2) + imei.encode()


def build_record(
    report: Report, *, extra_io_values: Mapping[int, int] | None = None, is_extended: bool = False
) -> bytes:
    """Build a record whose IO values are all one byte wide."""
    io_values = dict(extra_io_values or {})
    event_io_id = 0
    if report.ignition is not None:
        io_values[IO_IGNITION] = report.ignition
    if report.event is not None:
        event_io_id, event_value = IO_VALUES_BY_EVENT[report.event]
        io_values[event_io_id] = event_value

    fix = build_wire_fix(report)
    record = struct.pack(
        ">Qxii2xHBH",
        round(fix.recorded_at.timestamp() * 1000),
        round(fix.longitude * 1e7),
        round(fix.latitude * 1e7),
        fix.heading,
        fix.satellite_count,
        fix.speed_kmh,
    )
    id_size = 2 if is_extended else 1
    io_count = len(io_values).to_bytes(id_size)
    record += event_io_id.to_bytes(id_size) + io_count + io_count
    for io_id, value in io_values.items():
        record += io_id.to_bytes(id_size) + value.to_bytes(1)
    empty_group_count = 4 if is_extended else 3
    return record + bytes(empty_group_count * id_size)


def build_record_frame(records: Sequence[bytes], *, is_extended: bool = False) -> bytes:
    codec_id = b"\x8e" if is_extended else b"\x08"
    record_count = len(records).to_bytes(1)
    return build_frame(codec_id + record_count + b"".join(records) + record_count)


def build_reply(text: str) -> bytes:
    return build_frame(b"\x0c\x01\x06" + len(text).to_bytes(4) + text.encode("ascii") + b"\x01")


def parse_command(frame: bytes) -> str:
    return get_data(frame)[7:-1].decode()
