from collections.abc import Sequence

import httpx2

from roadstead.enums import CommandType
from roadstead.ingest.schemas import (
    CommandResult,
    DeliveredCommand,
    IngestRequest,
    IngestResponse,
    ReportedPosition,
)
from roadstead.protocols.messages import Report

COMMAND_RESPONSES = {
    CommandType.ENGINE_LOCK: "Immobiliser on",
    CommandType.ENGINE_UNLOCK: "Immobiliser off",
    CommandType.STATUS_REQUEST: "Power 12.6 V, signal good",
}


class HttpTracker:
    """A tracker that posts JSON to /ingest/positions."""

    def __init__(self, client: httpx2.Client, ingest_token: str) -> None:
        self._client = client
        self._headers = {"Authorization": f"Bearer {ingest_token}"}
        self._pending_commands: list[DeliveredCommand] = []

    def send_reports(self, reports: Sequence[Report]) -> IngestResponse:
        positions = [_build_position(report) for report in reports]
        return self._post_request(IngestRequest(positions=positions))

    def answer_commands(self) -> list[CommandType]:
        commands = list(self._pending_commands)
        if commands:
            results = [
                CommandResult(id=command.id, success=True, response=COMMAND_RESPONSES[command.type])
                for command in commands
            ]
            self._post_request(IngestRequest(positions=[], command_results=results))
            del self._pending_commands[: len(commands)]
        return [command.type for command in commands]

    def _post_request(self, request: IngestRequest) -> IngestResponse:
        response = self._client.post(
            "/ingest/positions",
            json=request.model_dump(mode="json", exclude_none=True),
            headers=self._headers,
        )
        body = IngestResponse.model_validate_json(response.raise_for_status().content)
        self._pending_commands += body.commands
        return body


def _build_position(report: Report) -> ReportedPosition:
    return ReportedPosition(
        ts=report.recorded_at,
        lat=report.latitude,
        lon=report.longitude,
        speed_kmh=report.speed_kmh,
        heading=report.heading,
        satellites=report.satellite_count,
        ignition=report.ignition,
    )
