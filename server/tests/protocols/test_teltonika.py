from datetime import UTC, datetime

import pytest

from dev.frames.teltonika import build_login, build_record, build_record_frame, build_reply
from roadstead.protocols.messages import (
    CommandReply,
    DecodeError,
    FramingError,
    Message,
    ReplyOutcome,
    Report,
)
from roadstead.protocols.teltonika.decoding import decode_frame
from roadstead.protocols.teltonika.encoding import encode_acknowledgement, encode_command
from roadstead.protocols.teltonika.framing import build_frame, pop_frame
from roadstead.protocols.teltonika.replies import get_reply_outcome

NOW = datetime(2027, 3, 1, 12, 0, 0, 250_000, tzinfo=UTC)
RECORD = build_record(Report(NOW, 52.0, 13.0))


def decode_record(record, is_extended=False):
    [report] = decode_frame(build_record_frame([record], is_extended=is_extended)).reports
    return report


def test_login_carries_the_imei():
    assert decode_frame(build_login("352093081452251")).login_imei == "352093081452251"


@pytest.mark.parametrize("is_extended", [False, True])
def test_record_is_decoded(is_extended):
    record = build_record(
        Report(NOW, -33.5, -70.25, speed_kmh=87, heading=270, ignition=True),
        is_extended=is_extended,
    )

    assert decode_record(record, is_extended) == Report(NOW, -33.5, -70.25, 87, 270, 9, True)


def test_record_without_io_239_has_no_ignition():
    assert decode_record(RECORD).ignition is None


@pytest.mark.parametrize(
    ("record", "expected"),
    [
        (build_record(Report(NOW, 52, 13), extra_io_values={69: 0}), True),
        (build_record(Report(NOW, 52, 13), extra_io_values={69: 2}), False),
        (build_record(Report(NOW, 52, 13, satellite_count=0)), False),
        (build_record(Report(NOW, 214.7483647, 13)), False),
        (build_record(Report(NOW, 0, 0)), False),
    ],
    ids=["gnss_off", "gnss_no_fix", "no_satellites", "latitude_7fffffff", "zero"],
)
def test_missing_fix_is_detected(record, expected):
    assert decode_record(record).has_fix is expected


def test_two_byte_io_69_is_not_a_gnss_status():
    record = RECORD[:-3] + bytes.fromhex("01 45 0002 00 00")

    assert decode_record(record).has_fix is True


def test_variable_length_io_is_skipped():
    record = build_record(Report(NOW, 52, 13), is_extended=True)[:-2] + bytes.fromhex(
        "0001 0100 0002 abcd"
    )

    assert decode_record(record, is_extended=True).latitude == 52


def test_group_of_16_byte_values_is_skipped():
    assert decode_record(RECORD + b"\x01\x4e" + bytes(16)).latitude == 52


@pytest.mark.parametrize("event", ["harsh_accel", "harsh_brake", "sos", "power_cut"])
def test_event_io_becomes_an_event(event):
    assert decode_record(build_record(Report(NOW, 52, 13, event=event))).event == event


def test_io_value_in_a_periodic_record_is_no_event():
    assert decode_record(build_record(Report(NOW, 52, 13), extra_io_values={253: 2})).event is None


def test_codec_12_reply_carries_its_text():
    assert decode_frame(build_reply("DOUT1:1")).command_reply == CommandReply("DOUT1:1")


@pytest.mark.parametrize("frame", [b"\xff", build_frame(b"\x0d\x01\x06")], ids=bytes.hex)
def test_keep_alive_and_other_codecs_are_skipped(frame):
    assert (decode_frame(frame), encode_acknowledgement(frame, NOW)) == (Message(), b"")


def test_truncated_record_is_a_decode_error():
    with pytest.raises(DecodeError):
        decode_frame(build_record_frame([RECORD[:-5]]))


def test_acknowledgement_counts_undecodable_records_too():
    frame = build_record_frame([RECORD, RECORD[:-5]])

    assert encode_acknowledgement(frame, NOW).hex() == "00000002"


def test_codec_16_is_not_acknowledged_so_the_tracker_keeps_its_records():
    assert encode_acknowledgement(build_frame(b"\x10\x01" + RECORD + b"\x01"), NOW) == b""


def test_command_is_encoded_as_codec_12():
    expected = "00000000 00000013 0c 01 05 0000000b 7365746469676f75742031 01 000087a2"

    assert encode_command(b"setdigout 1", 7) == bytes.fromhex(expected)


@pytest.mark.parametrize("stream", [b"GET / HTTP/1.1", bytes.fromhex("00000000 00001000")])
def test_garbage_and_oversized_frames_are_framing_errors(stream):
    with pytest.raises(FramingError):
        pop_frame(bytearray(stream))


@pytest.mark.parametrize(
    ("command_type", "text", "expected"),
    [
        ("engine_lock", "DOUT1:1 Timeout:INFINITY", ReplyOutcome.SUCCEEDED),
        ("engine_lock", "DOUT1:ON Timeout:INFINITY DOUT2:IGNORED", ReplyOutcome.SUCCEEDED),
        ("engine_lock", "DOUT1:Already set to 1", ReplyOutcome.SUCCEEDED),
        ("engine_lock", "DOUT1:1 Queued", ReplyOutcome.DEFERRED),
        ("engine_lock", "DOUT1 is disabled from CFG", ReplyOutcome.REFUSED),
        ("engine_lock", "DOUT1:0 Timeout:INFINITY", None),
        ("engine_lock", "#FM2=262032761721396", None),
        ("engine_unlock", "DOUT1:OFF Timeout:INFINITY", ReplyOutcome.SUCCEEDED),
        ("status_request", "Data Link: 1 GPRS: 1 Phone: 0", ReplyOutcome.SUCCEEDED),
        ("status_request", "DOUT1:1 Timeout:INFINITY", None),
    ],
)
def test_reply_text_decides_the_outcome(command_type, text, expected):
    assert get_reply_outcome(CommandReply(text), command_type) == expected
