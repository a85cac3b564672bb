"""The tracker's side of the GT06 protocol, for the simulator, tests and benchmarks."""

import struct
from datetime import UTC
from typing import NamedTuple

from dev.frames.wire_fix import build_wire_fix
from roadstead.enums import AlertKind
from roadstead.protocols.gt06.framing import Packet, build_frame, parse_packet
from roadstead.protocols.messages import Report

CELL_BLOCK = struct.pack(">HBH3s", 302, 72, 4410, b"\x00\x1f\x72")
ALARM_CODES = {
    AlertKind.SOS: 0x01,
    AlertKind.POWER_CUT: 0x02,
    AlertKind.HARSH_ACCEL: 0x29,
    AlertKind.HARSH_BRAKE: 0x30,
}
LANGUAGE_ENGLISH = 2


class ReceivedCommand(NamedTuple):
    text: str
    server_flag: int


def build_gps_block(report: Report) -> bytes:
    fix = build_wire_fix(report)
    year, *month_to_second = fix.recorded_at.astimezone(UTC).timetuple()[:6]
    flags = (fix.latitude >= 0) << 10 | (fix.longitude < 0) << 11 | report.has_fix << 12
    return bytes([year - 2000, *month_to_second]) + struct.pack(
        ">BIIBH",
        0xC0 | min(fix.satellite_count, 15),
        round(abs(fix.latitude) * 1_800_000),
        round(abs(fix.longitude) * 1_800_000),
        fix.speed_kmh,
        flags | fix.heading,
    )


def build_status_block(
    *, ignition: bool, engine_locked: bool = False, event: AlertKind | None = None
) -> bytes:
    status = ignition << 1 | engine_locked << 7
    battery_level, signal_level = 6, 4
    alarm_code = ALARM_CODES[event] if event else 0
    return bytes([status, battery_level, signal_level, alarm_code, LANGUAGE_ENGLISH])


def build_message(message_type: int, content: bytes = b"") -> bytes:
    return build_frame(Packet(message_type, content, serial_number=1))


def build_login(imei: str) -> bytes:
    return build_message(0x01, bytes.fromhex("0" + imei))


def build_location(gps_block: bytes, *, ignition: bool | None = None) -> bytes:
    if ignition is None:
        return build_message(0x12, gps_block + CELL_BLOCK)
    return build_message(0x22, gps_block + CELL_BLOCK + bytes([ignition, 0, 0]))


def build_heartbeat(status_block: bytes) -> bytes:
    return build_message(0x13, status_block)


def build_alarm(gps_block: bytes, status_block: bytes) -> bytes:
    return build_message(0x26, gps_block + len(CELL_BLOCK).to_bytes(1) + CELL_BLOCK + status_block)


def build_reply(text: str, server_flag: int) -> bytes:
    reply = server_flag.to_bytes(4) + text.encode("ascii")
    return build_message(0x15, len(reply).to_bytes(1) + reply + LANGUAGE_ENGLISH.to_bytes(2))


def parse_command(frame: bytes) -> ReceivedCommand | None:
    """Return None if `frame` is an acknowledgement."""
    message_type, content, _ = parse_packet(frame)
    if message_type != 0x80:
        return None
    return ReceivedCommand(content[5:].decode(), int.from_bytes(content[1:5]))
