import asyncio
from unittest.mock import Mock

import pytest

from dev.frames import teltonika
from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.tcp.connection import TrackerConnection
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.messages import Report
from roadstead.protocols.tcp_codecs import TELTONIKA_CODEC
from tests.clock import NOW

FRAME = teltonika.build_record_frame([teltonika.build_record(Report(NOW, 52, 13))])
SERVE_TIMEOUT_S = 10


@pytest.fixture
def create_stream(create_device, create_vehicle):
    """Return a function that creates a stream holding a login and one record."""

    def create_stream(transport):
        device = create_device(protocol="teltonika", vehicle=create_vehicle())
        stream = TrackerStream(TELTONIKA_CODEC, on_connect=Mock())
        stream.connection_made(transport)
        stream.data_received(teltonika.build_login(device.imei) + FRAME)
        return stream

    return create_stream


async def serve_streams(*streams):
    batch_writer = BatchWriter()
    coroutines = [TrackerConnection(stream, batch_writer).serve() for stream in streams]
    async with asyncio.timeout(SERVE_TIMEOUT_S):
        return await asyncio.gather(*coroutines, return_exceptions=True)


def test_frame_received_before_a_disconnect_is_stored(create_stream, list_stored_positions):
    stream = create_stream(Mock())
    stream.connection_lost(None)

    asyncio.run(serve_streams(stream))

    assert [row.latitude for row in list_stored_positions()] == [52]


def test_failed_acknowledgement_ends_only_its_own_connection(create_stream):
    write_error = RuntimeError("the transport is closed")
    failing_stream = create_stream(Mock(write=Mock(side_effect=[None, write_error])))
    other_stream = create_stream(Mock())
    other_stream.connection_lost(None)

    results = asyncio.run(serve_streams(failing_stream, other_stream))

    assert results == [write_error, None]


def test_full_buffer_pauses_reading(create_stream):
    transport = Mock()

    create_stream(transport).data_received(bytes(16_384))

    transport.pause_reading.assert_called_once()
