from datetime import datetime
from typing import NamedTuple

from roadstead.clock import get_current_time
from roadstead.protocols.messages import Report

DEFAULT_SATELLITE_COUNT = 9


class WireFix(NamedTuple):
    """The fields that binary protocols always send."""

    recorded_at: datetime
    latitude: float
    longitude: float
    speed_kmh: int
    heading: int
    satellite_count: int


def build_wire_fix(report: Report) -> WireFix:
    return WireFix(
        recorded_at=report.recorded_at or get_current_time(),
        latitude=report.latitude or 0,
        longitude=report.longitude or 0,
        speed_kmh=round(report.speed_kmh or 0),
        heading=round(report.heading or 0),
        satellite_count=(
            DEFAULT_SATELLITE_COUNT if report.satellite_count is None else report.satellite_count
        ),
    )
