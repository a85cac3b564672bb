"""The demo vehicles with their trackers, shifts and driver habits."""

import csv
from datetime import time
from enum import StrEnum
from functools import cache
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from dev.paths import DEMO_DIRECTORY
from roadstead.enums import DeviceProtocol

FLEET_TIMEZONE = ZoneInfo("America/Toronto")


class Duty(StrEnum):
    DELIVERY = "delivery"
    # Keeps a fixed timetable and idles at each stop. The shifts are staggered so that one such
    # vehicle is idle at any time.
    REFRIGERATED = "refrigerated"
    # Starts each shift with a pickup in the restricted Rail Yard.
    RAIL_FREIGHT = "rail_freight"


class DemoVehicle(BaseModel, frozen=True):
    """One row of fleet.csv. `operator` and `custodian` are names, or empty if unassigned."""

    name: str
    plate: str
    photo: str
    operator: str
    custodian: str
    imei: str
    model: str
    protocol: DeviceProtocol
    # False for a tracker without permanent power, whose vehicle is offline between shifts.
    reports_when_parked: bool
    home_lat: float
    home_lon: float
    duty: Duty
    shift_start: time
    leg_count: int
    days_per_week: int
    incidents_per_shift: float

    @property
    def ingest_token(self) -> str:
        return f"demo-{self.imei}"


@cache
def load_fleet() -> list[DemoVehicle]:
    with (DEMO_DIRECTORY / "fleet.csv").open(newline="") as file:
        return [DemoVehicle.model_validate(row) for row in csv.DictReader(file)]
