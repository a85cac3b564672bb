from collections.abc import Sequence

import httpx2

from roadstead.enums import CommandType, SpeedUnit
from roadstead.protocols.messages import Report
from roadstead.protocols.osmand import KMH_PER_UNIT


class OsmandTracker:
    """A tracker that posts one OsmAnd form for each report, with the speed in knots."""

    def __init__(self, client: httpx2.Client, imei: str, ingest_token: str) -> None:
        self._client = client
        self._imei = imei
        self._path = f"/ingest/osmand/{ingest_token}"

    def send_reports(self, reports: Sequence[Report]) -> None:
        for report in reports:
            form = {
                "id": self._imei,
                "timestamp": str(report.recorded_at),
                "lat": report.latitude,
                "lon": report.longitude,
                "speed": round((report.speed_kmh or 0) / KMH_PER_UNIT[SpeedUnit.KNOTS], 2),
                "bearing": report.heading,
                "ignition": report.ignition,
            }
            self._client.post(self._path, data=form).raise_for_status()

    def answer_commands(self) -> list[CommandType]:
        """The protocol has no commands."""
        return []
