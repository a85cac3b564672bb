"""Trackers that keep a connection to the gateway, and open a new one after a failure."""

import socket
from abc import ABC, abstractmethod
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from select import select

from dev.frames import gt06, teltonika
from roadstead.enums import CommandType
from roadstead.protocols.messages import Report
from roadstead.protocols.teltonika.framing import CRC_LENGTH, PREAMBLE

SOCKET_TIMEOUT_S = 5

# The type of each command text, and the tracker's reply.
TELTONIKA_COMMANDS = {
    "setdigout 1": (CommandType.ENGINE_LOCK, "DOUT1:1 Timeout:INFINITY"),
    "setdigout 0": (CommandType.ENGINE_UNLOCK, "DOUT1:0 Timeout:INFINITY"),
    "getstatus": (CommandType.STATUS_REQUEST, "Data Link: 1 GPRS: 1 Phone: 0 SIM: 0 Signal: 4"),
}
GT06_COMMANDS = {
    "RELAY,1#": (CommandType.ENGINE_LOCK, "Cut off the fuel supply: Success!"),
    "RELAY,0#": (CommandType.ENGINE_UNLOCK, "Restore fuel supply: Success!"),
    "STATUS#": (CommandType.STATUS_REQUEST, "Battery:4.12V,NORMAL; GPRS:Link Up"),
}


class TcpTracker(ABC):
    def __init__(self, address: tuple[str, int], login_frame: bytes, login_reply_size: int) -> None:
        self._address = address
        self._login_frame = login_frame
        self._login_reply_size = login_reply_size
        self._connection: socket.socket | None = None

    def send_reports(self, reports: Sequence[Report]) -> None:
        with self._use_connection() as connection:
            connection.sendall(b"".join(self.build_frame(report) for report in reports))

    def answer_commands(self) -> list[CommandType]:
        command_types = []
        while self._connection and select([self._connection], [], [], 0)[0]:
            with self._use_connection() as connection:
                if command_type := self.answer_message(connection):
                    command_types.append(command_type)
        return command_types

    @abstractmethod
    def build_frame(self, report: Report) -> bytes: ...

    @abstractmethod
    def answer_message(self, connection: socket.socket) -> CommandType | None:
        """Read one message. If it is a command, reply and return its type."""

    @contextmanager
    def _use_connection(self) -> Iterator[socket.socket]:
        try:
            if self._connection is None:
                self._connection = socket.create_connection(self._address, SOCKET_TIMEOUT_S)
                self._connection.sendall(self._login_frame)
                _read_bytes(self._connection, self._login_reply_size)
            yield self._connection
        except OSError:
            if self._connection:
                self._connection.close()
            self._connection = None
            raise


class TeltonikaTracker(TcpTracker):
    def __init__(self, address: tuple[str, int], imei: str) -> None:
        super().__init__(address, teltonika.build_login(imei), login_reply_size=1)

    def build_frame(self, report: Report) -> bytes:
        return teltonika.build_record_frame([teltonika.build_record(report)])

    def answer_message(self, connection: socket.socket) -> CommandType | None:
        if _read_bytes(connection, len(PREAMBLE)) != PREAMBLE:
            return None
        length_field = _read_bytes(connection, 4)
        remainder = _read_bytes(connection, int.from_bytes(length_field) + CRC_LENGTH)
        text = teltonika.parse_command(PREAMBLE + length_field + remainder)
        command_type, reply = TELTONIKA_COMMANDS[text]
        connection.sendall(teltonika.build_reply(reply))
        return command_type


class Gt06Tracker(TcpTracker):
    def __init__(self, address: tuple[str, int], imei: str) -> None:
        super().__init__(address, gt06.build_login(imei), login_reply_size=10)

    def build_frame(self, report: Report) -> bytes:
        return gt06.build_location(gt06.build_gps_block(report), ignition=report.ignition)

    def answer_message(self, connection: socket.socket) -> CommandType | None:
        header = _read_bytes(connection, 3)
        command = gt06.parse_command(header + _read_bytes(connection, header[-1] + 2))
        if command is None:
            return None
        command_type, reply = GT06_COMMANDS[command.text]
        connection.sendall(gt06.build_reply(reply, command.server_flag))
        return command_type


def _read_bytes(connection: socket.socket, size: int) -> bytes:
    data = b""
    while len(data) < size:
        chunk = connection.recv(size - len(data))
        if not chunk:
            raise ConnectionError(f"the gateway closed the connection after {len(data)} bytes")
        data += chunk
    return data
