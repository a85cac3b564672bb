from datetime import UTC, datetime

import pytest
from fastcrc import crc16

from dev.frames.gt06 import (
    CELL_BLOCK,
    build_alarm,
    build_gps_block,
    build_heartbeat,
    build_location,
    build_login,
    build_message,
    build_reply,
    build_status_block,
)
from roadstead.protocols.gt06.decoding import decode_frame
from roadstead.protocols.gt06.encoding import encode_acknowledgement, encode_command
from roadstead.protocols.gt06.framing import parse_packet, pop_frame
from roadstead.protocols.gt06.replies import get_reply_outcome
from roadstead.protocols.messages import (
    CommandReply,
    DecodeError,
    FramingError,
    Message,
    ReplyOutcome,
    Report,
)

NOW = datetime(2027, 3, 1, 12, 30, 45, tzinfo=UTC)
GPS_BLOCK = build_gps_block(Report(NOW, 52.0, 13.0))
LOGIN = build_login("352093081452251")


def decode_report(frame):
    [report] = decode_frame(frame).reports
    return report


def test_login_carries_the_imei():
    assert decode_frame(LOGIN).login_imei == "352093081452251"


@pytest.mark.parametrize(("latitude", "longitude"), [(52.5, 13.25), (-33.5, -70.25)])
def test_location_is_decoded(latitude, longitude):
    frame = build_location(
        build_gps_block(Report(NOW, latitude, longitude, speed_kmh=87, heading=270))
    )

    assert decode_report(frame) == Report(NOW, latitude, longitude, 87, 270, 9)


@pytest.mark.parametrize(
    "content",
    [
        GPS_BLOCK + CELL_BLOCK + b"\x01\x00\x00",
        GPS_BLOCK + b"\x81\x36" + bytes(7) + b"\x01\x00\x00",
        GPS_BLOCK + bytes(9) + b"\x01" + bytes(14),
    ],
    ids=["standard", "two_byte_mnc", "four_byte_cell_id"],
)
def test_ignition_is_found_after_each_cell_block_layout(content):
    assert decode_report(build_message(0x22, content)).ignition is True


def test_location_with_a_zero_date_has_no_time_and_no_fix():
    report = decode_report(build_location(bytes(6) + GPS_BLOCK[6:]))

    assert (report.recorded_at, report.has_fix) == (None, False)


def test_imei_before_the_gps_block_is_a_decode_error():
    with pytest.raises(DecodeError, match="date_time"):
        decode_frame(build_location(bytes.fromhex("0352093081452251") + GPS_BLOCK))


def test_heartbeat_carries_ignition_and_engine_state():
    frame = build_heartbeat(build_status_block(ignition=True, engine_locked=True))

    assert decode_frame(frame) == Message(reports=[Report(ignition=True)], engine_locked=True)


@pytest.mark.parametrize(("status", "expected"), [(0x20, "sos"), (0x10, "power_cut"), (8, None)])
def test_status_byte_alarm_becomes_an_event(status, expected):
    assert decode_report(build_heartbeat(bytes([status]))).event == expected


@pytest.mark.parametrize("event", ["harsh_accel", "harsh_brake", "sos", "power_cut"])
@pytest.mark.parametrize("odometer", [b"", bytes(4)], ids=["plain", "odometer"])
def test_alarm_code_becomes_an_event(event, odometer):
    frame = build_alarm(GPS_BLOCK, build_status_block(ignition=True, event=event) + odometer)

    assert decode_report(frame).event == event


def test_reply_carries_its_text_and_server_flag():
    assert decode_frame(build_reply("DYD=OK", 77)).command_reply == CommandReply("DYD=OK", 77)


def test_reply_without_length_ends_at_its_padding():
    frame = build_message(0x15, bytes(5) + b"Success!" + bytes(9) + b"\x01")

    assert decode_frame(frame).command_reply == CommandReply("Success!", None)


def test_long_reply_may_be_utf_16():
    body = bytes.fromhex("000e 21 0000004d 02") + "成功".encode("utf-16-be") + b"\x00\x01"
    stream = bytearray(b"\x79\x79" + body + crc16.ibm_sdlc(body).to_bytes(2) + b"\r\n")

    assert decode_frame(pop_frame(stream)).command_reply == CommandReply("成功", 77)


def test_unknown_message_type_is_skipped():
    frame = build_message(0x94, b"\x00\x05\x1e")

    assert (decode_frame(frame), encode_acknowledgement(frame, NOW)) == (Message(), b"")


def test_acknowledgement_repeats_type_and_serial_number():
    assert encode_acknowledgement(LOGIN, NOW) == bytes.fromhex("7878 05 01 0001 d9dc 0d0a")


def test_time_request_is_answered_in_utc():
    reply = encode_acknowledgement(build_message(0x8A), NOW)

    assert parse_packet(reply) == (0x8A, bytes([27, 3, 1, 12, 30, 45]), 1)


def test_command_carries_length_server_flag_and_text():
    assert parse_packet(encode_command(b"RELAY,1#", 77)).content == b"\x0c\0\0\0\x4dRELAY,1#"


def test_frame_markers_inside_content_do_not_split_a_frame():
    frame = build_reply("xx\r\nxx", 1)

    assert pop_frame(bytearray(frame)) == frame


def test_frame_after_stray_bytes_is_found():
    assert pop_frame(bytearray(b"\x00garbage\x78\x78\x05" + LOGIN)) == LOGIN


def test_oversized_frame_is_a_framing_error():
    with pytest.raises(FramingError, match="frame length 4102 exceeds MAX_FRAME_LENGTH=4096"):
        pop_frame(bytearray(b"\x79\x79\x10\x00" + bytes(6)))


@pytest.mark.parametrize(
    ("command_type", "text", "expected"),
    [
        ("engine_lock", "Cut off the fuel supply: Success! Speed:0km/h.", ReplyOutcome.SUCCEEDED),
        ("engine_lock", "Already in the state of fuel supply cut off", ReplyOutcome.SUCCEEDED),
        ("engine_lock", "DYD=Speed Limit, Speed 40km/h", ReplyOutcome.REFUSED),
        ("engine_lock", "DYD=Unvalued Fix", ReplyOutcome.REFUSED),
        ("engine_lock", "Cut off the fuel supply: delay execution!", ReplyOutcome.DEFERRED),
        ("engine_unlock", "Restore fuel supply: Success!", ReplyOutcome.SUCCEEDED),
        ("engine_unlock", "HFYD=Fail!", ReplyOutcome.REFUSED),
        ("status_request", "Battery:4.16V,NORMAL; GPS:Fail", ReplyOutcome.SUCCEEDED),
        ("status_request", "Command error!", ReplyOutcome.REFUSED),
    ],
)
@pytest.mark.parametrize("server_flag", [None, 77])
def test_reply_text_decides_the_outcome(command_type, text, expected, server_flag):
    assert get_reply_outcome(CommandReply(text, server_flag), command_type) == expected


@pytest.mark.parametrize("text", ["Restore fuel supply: Success!", "HFYD=Success!", "<ICCID:8988>"])
def test_unflagged_reply_to_another_command_does_not_answer_a_lock(text):
    assert get_reply_outcome(CommandReply(text), "engine_lock") is None
