from collections.abc import Sequence
from typing import Protocol

from roadstead.enums import CommandType
from roadstead.protocols.messages import Report


class Tracker(Protocol):
    def send_reports(self, reports: Sequence[Report]) -> object: ...

    def answer_commands(self) -> list[CommandType]:
        """Confirm the commands that arrived since the last call, and return their types."""
