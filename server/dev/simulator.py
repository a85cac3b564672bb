"""`python -m dev.simulator`: drives the demo fleet live, from where its stored history ends."""

import time
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx2
from msgspec.structs import replace

from dev.demo.fleet import DemoVehicle
from dev.driving.motion import Waypoint
from dev.driving.reports import LIVE_INTERVALS, list_reports
from dev.driving.visits import plan_visits
from dev.installations import list_installations
from dev.settings import get_client_host, load_dev_settings
from dev.trackers.http import HttpTracker
from dev.trackers.osmand import OsmandTracker
from dev.trackers.tcp import Gt06Tracker, TeltonikaTracker
from dev.trackers.tracker import Tracker
from roadstead.config import get_settings
from roadstead.enums import CommandType, DeviceProtocol
from roadstead.protocols.messages import Report

TICK_INTERVAL_S = 1
# Keeps a backlog, such as the one after the computer has slept, under the request size limit.
MAX_BATCH_DURATION_S = 1200


@dataclass
class SimulatedVehicle:
    demo_vehicle: DemoVehicle
    tracker: Tracker
    reported_until: int
    extra_waypoints: Sequence[Waypoint] = ()
    # Where the vehicle stands while its engine is locked.
    locked_report: Report | None = None
    last_report: Report | None = None
    # The timetable pauses during a lock, so the vehicle later drives on from where it stands.
    timetable_delay_s: int = 0
    is_refused: bool = False

    def send_due_reports(self, now: int) -> None:
        """Send the reports up to `now`. Like a real tracker, keep them if the server is down."""
        after, until = self.reported_until, min(now, self.reported_until + MAX_BATCH_DURATION_S)
        if self.is_refused or until <= after:
            return
        try:
            with suppress(httpx2.TransportError, OSError):
                self._execute_commands()
                self._send_reports(after, until)
        except httpx2.HTTPStatusError as error:
            # A user has replaced the token or archived the device.
            if error.response.is_client_error:
                print(f"{self.demo_vehicle.name} stops reporting: {error.response.text}")
                self.is_refused = True

    def _execute_commands(self) -> None:
        for command_type in self.tracker.answer_commands():
            if command_type is CommandType.ENGINE_LOCK:
                self.locked_report = self.last_report
            elif command_type is CommandType.ENGINE_UNLOCK:
                self.locked_report = None

    def _send_reports(self, after: int, until: int) -> None:
        if self.locked_report:
            reports = _list_locked_reports(self.locked_report, after, until)
        else:
            reports = self._list_timetable_reports(after, until)
        if reports:
            self.tracker.send_reports(reports)
            self.last_report = reports[-1]
        if self.locked_report:
            self.timetable_delay_s += until - after
        self.reported_until = until

    def _list_timetable_reports(self, after: int, until: int) -> list[Report]:
        delay_s = self.timetable_delay_s
        reports = list_reports(
            self.demo_vehicle,
            after - delay_s,
            until - delay_s,
            LIVE_INTERVALS,
            self.extra_waypoints,
        )
        for report in reports:
            if report.recorded_at:
                report.recorded_at += timedelta(seconds=delay_s)
        return reports


def _list_locked_reports(report: Report, after: int, until: int) -> list[Report]:
    parked_report = replace(report, speed_kmh=0, ignition=False)
    return [
        replace(parked_report, recorded_at=datetime.fromtimestamp(timestamp, UTC))
        for timestamp in range(after + 1, until + 1)
        if timestamp % LIVE_INTERVALS.idle_s == 0
    ]


def create_tracker(demo_vehicle: DemoVehicle, client: httpx2.Client) -> Tracker:
    settings = get_settings()
    gateway_host = get_client_host(str(settings.gateway_host))
    match demo_vehicle.protocol:
        case DeviceProtocol.HTTP:
            return HttpTracker(client, demo_vehicle.ingest_token)
        case DeviceProtocol.OSMAND:
            return OsmandTracker(client, demo_vehicle.imei, demo_vehicle.ingest_token)
        case DeviceProtocol.TELTONIKA:
            return TeltonikaTracker((gateway_host, settings.teltonika_port), demo_vehicle.imei)
        case DeviceProtocol.GT06:
            return Gt06Tracker((gateway_host, settings.gt06_port), demo_vehicle.imei)


def run_simulator() -> None:
    settings = load_dev_settings()
    start = int(time.time())
    visits = plan_visits(start)
    with httpx2.Client(base_url=settings.api_url, trust_env=False) as client:
        vehicles = [
            SimulatedVehicle(
                installation.demo_vehicle,
                create_tracker(installation.demo_vehicle, client),
                installation.reported_until,
                visits.get(installation.demo_vehicle, ()),
                installation.locked_report,
            )
            for installation in list_installations(start - MAX_BATCH_DURATION_S)
        ]
        while True:
            for vehicle in vehicles:
                vehicle.send_due_reports(int(time.time()))
            time.sleep(TICK_INTERVAL_S - time.time() % TICK_INTERVAL_S)


if __name__ == "__main__":
    run_simulator()
