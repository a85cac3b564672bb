"""Properties that both binary protocols must hold for any input."""

from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.frames import gt06, teltonika
from roadstead.protocols.gt06.framing import parse_packet
from roadstead.protocols.messages import (
    MAX_FRAME_LENGTH,
    DecodeError,
    FramingError,
    Message,
    Report,
)
from roadstead.protocols.tcp_codecs import GT06_CODEC, TELTONIKA_CODEC
from roadstead.protocols.teltonika.framing import build_frame, get_data
from tests.clock import NOW

GPS_BLOCK = gt06.build_gps_block(Report(NOW, 52, 13))
STATUS_BLOCK = gt06.build_status_block(ignition=True)
EXTENDED_RECORD = teltonika.build_record(Report(NOW, 52, 13, event="sos"), is_extended=True)
TELTONIKA_FRAMES = [
    teltonika.build_record_frame([teltonika.build_record(Report(NOW, 52, 13, ignition=True))] * 2),
    teltonika.build_record_frame([EXTENDED_RECORD], is_extended=True),
    teltonika.build_reply("DOUT1:1"),
    teltonika.build_login("352093081452251"),
    b"\xff",
]
GT06_FRAMES = [
    gt06.build_location(GPS_BLOCK, ignition=True),
    gt06.build_alarm(GPS_BLOCK, STATUS_BLOCK),
    gt06.build_heartbeat(STATUS_BLOCK),
    gt06.build_reply("Success!", 1),
    gt06.build_message(0x21, bytes(4) + b"\x02\x00O\x00K"),
    gt06.build_login("352093081452251"),
]

fuzz_settings = settings(derandomize=True, max_examples=300, deadline=None, database=None)
for_each_codec = pytest.mark.parametrize(
    ("codec", "frames"),
    [(TELTONIKA_CODEC, TELTONIKA_FRAMES), (GT06_CODEC, GT06_FRAMES)],
    ids=["teltonika", "gt06"],
)


@st.composite
def mutate_bytes(draw, original):
    """Overwrite a range of `original`, then perhaps truncate the result."""
    offset = draw(st.integers(0, len(original)))
    patch = draw(st.binary(max_size=24))
    mutated = original[:offset] + patch + original[offset + len(patch) :]
    return mutated[: draw(st.none() | st.integers(0, len(mutated)))]


def pop_frames(codec, buffer):
    return list(iter(lambda: codec.pop_frame(buffer), None))


@for_each_codec
@fuzz_settings
@given(read_size=st.integers(1, 200))
def test_frames_survive_any_read_size(codec, frames, read_size):
    stream = b"".join(frames)
    buffer = bytearray()
    received_frames = []

    for offset in range(0, len(stream), read_size):
        buffer += stream[offset : offset + read_size]
        received_frames += pop_frames(codec, buffer)

    assert received_frames == frames


@for_each_codec
def test_frame_with_a_wrong_crc_is_dropped_and_the_next_is_kept(codec, frames):
    buffer = bytearray(frames[0] + frames[1])
    buffer[12] ^= 1

    assert pop_frames(codec, buffer) == [frames[1]]


@pytest.mark.parametrize(
    ("codec", "invalid_frame"), [(TELTONIKA_CODEC, bytes(11) + b"\x01"), (GT06_CODEC, b"\x78")]
)
def test_long_run_of_invalid_frames_is_a_framing_error(codec, invalid_frame):
    with pytest.raises(FramingError):
        codec.pop_frame(bytearray(invalid_frame * 1000))


@for_each_codec
@fuzz_settings
@given(data=st.data())
def test_corrupt_stream_leaves_less_than_one_frame_buffered(codec, frames, data):
    buffer = bytearray(data.draw(mutate_bytes(b"".join(frames))) * 50)

    with suppress(FramingError):
        pop_frames(codec, buffer)
        assert len(buffer) < MAX_FRAME_LENGTH


@fuzz_settings
@given(data=st.sampled_from(TELTONIKA_FRAMES[:3]).map(get_data).flatmap(mutate_bytes))
def test_teltonika_decoder_raises_only_decode_errors(data):
    with suppress(DecodeError):
        assert isinstance(TELTONIKA_CODEC.decode_frame(build_frame(data)), Message)


@fuzz_settings
@given(packet=st.sampled_from(GT06_FRAMES).map(parse_packet), data=st.data())
def test_gt06_decoder_raises_only_decode_errors(packet, data):
    frame = gt06.build_message(packet.message_type, data.draw(mutate_bytes(packet.content)))

    with suppress(DecodeError):
        assert isinstance(GT06_CODEC.decode_frame(frame), Message)
