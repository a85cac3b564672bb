import socket
import threading
from contextlib import ExitStack

import pytest
from anyio.from_thread import start_blocking_portal
from sqlalchemy import event

from dev.frames import gt06
from roadstead.database import get_engine
from roadstead.ingest.tcp.server import TrackerServer
from roadstead.protocols.tcp_codecs import GT06_CODEC

SOCKET_TIMEOUT_S = 10


class TrackerSocket:
    def __init__(self, tcp_socket):
        self.tcp_socket = tcp_socket

    def send_frames(self, *frames):
        self.tcp_socket.sendall(b"".join(frames))

    def read_bytes(self, size):
        """Return `size` bytes, or fewer if the gateway closes the connection."""
        data = b""
        while len(data) < size and (chunk := self.tcp_socket.recv(size - len(data))):
            data += chunk
        return data

    def read_frame(self, codec):
        buffer = bytearray()
        while byte := self.read_bytes(1):
            buffer += byte
            if frame := codec.pop_frame(buffer):
                return frame
        raise ConnectionError("the gateway closed the connection")


@pytest.fixture
def start_gateway(session, monkeypatch):
    """Start a gateway on a free loopback port, and return a function that connects to it."""
    monkeypatch.setattr("roadstead.ingest.tcp.server.POLL_INTERVAL_S", 0.01)
    monkeypatch.setattr("roadstead.ingest.tcp.queries.RETRY_INTERVAL_S", 0.01)

    def start_gateway(codec, tls_context=None):
        portal = stack.enter_context(start_blocking_portal(backend_options={"use_uvloop": True}))
        server = TrackerServer()
        listener = portal.call(server.add_listener, codec, "127.0.0.1", 0, tls_context)
        stack.callback(portal.call, server.shut_down)
        stack.callback(portal.start_task_soon(server.monitor_connections).cancel)
        address = listener.sockets[0].getsockname()

        def open_connection():
            tcp_socket = socket.create_connection(address, SOCKET_TIMEOUT_S)
            return TrackerSocket(stack.enter_context(tcp_socket))

        return open_connection

    with ExitStack() as stack:
        yield start_gateway


@pytest.fixture
def gt06_connection(start_gateway, create_tracker, vehicle):
    """A connection on which the GT06 tracker of `vehicle` has logged in."""
    device = create_tracker(vehicle, protocol="gt06").device
    connection = start_gateway(GT06_CODEC)()
    connection.send_frames(gt06.build_login(device.imei))
    connection.read_frame(GT06_CODEC)
    return connection


@pytest.fixture
def fail_next_commit(session):
    """Return a function that makes the batch writer lose its connection before its next commit."""
    is_failure_pending = threading.Event()

    def terminate_backend(connection):
        if is_failure_pending.is_set() and threading.current_thread().name.startswith(
            "batch-writer"
        ):
            is_failure_pending.clear()
            connection.exec_driver_sql("SELECT pg_terminate_backend(pg_backend_pid())")

    event.listen(get_engine(), "commit", terminate_backend)
    yield is_failure_pending.set
    event.remove(get_engine(), "commit", terminate_backend)
