from collections.abc import Sequence

import httpx2

from roadstead.ingest.schemas import IngestRequest, IngestResponse, ReportedPosition
from roadstead.protocols.messages import Report


class HttpTracker:
    """A tracker that posts JSON to /ingest/positions."""

    def __init__(self, client: httpx2.Client, ingest_token: str) -> None:
        self._client = client
        self._headers = {"Authorization": f"Bearer {ingest_token}"}

    def send_reports(self, reports: Sequence[Report]) -> IngestResponse:
        request = IngestRequest(positions=[_build_position(report) for report in reports])
        response = self._client.post(
            "/ingest/positions",
            json=request.model_dump(mode="json", exclude_none=True),
            headers=self._headers,
        )
        return IngestResponse.model_validate_json(response.raise_for_status().content)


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
