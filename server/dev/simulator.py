"""`python -m dev.simulator`: drives the demo fleet live, from where its stored history ends."""

import time
from collections.abc import Sequence
from dataclasses import dataclass

import httpx2

from dev.demo.fleet import DemoVehicle
from dev.driving.motion import Waypoint
from dev.driving.reports import LIVE_INTERVALS, list_reports
from dev.driving.visits import plan_visits
from dev.installations import list_installations
from dev.settings import load_dev_settings
from dev.trackers.http import HttpTracker

TICK_INTERVAL_S = 1
# Keeps a backlog, such as the one after the computer has slept, under the request size limit.
MAX_BATCH_DURATION_S = 1200


@dataclass
class SimulatedVehicle:
    demo_vehicle: DemoVehicle
    tracker: HttpTracker
    reported_until: int
    extra_waypoints: Sequence[Waypoint] = ()
    is_refused: bool = False

    def send_due_reports(self, now: int) -> None:
        """Send the reports up to `now`. Like a real tracker, keep them if the server is down."""
        after, until = self.reported_until, min(now, self.reported_until + MAX_BATCH_DURATION_S)
        if self.is_refused or until <= after:
            return
        reports = list_reports(
            self.demo_vehicle, after, until, LIVE_INTERVALS, self.extra_waypoints
        )
        try:
            if reports:
                self.tracker.send_reports(reports)
        except httpx2.TransportError:
            return
        except httpx2.HTTPStatusError as error:
            # A user has replaced the token or archived the device.
            if error.response.is_client_error:
                print(f"{self.demo_vehicle.name} stops reporting: {error.response.text}")
                self.is_refused = True
            return
        self.reported_until = until


def run_simulator() -> None:
    settings = load_dev_settings()
    start = int(time.time())
    visits = plan_visits(start)
    with httpx2.Client(base_url=settings.api_url, trust_env=False) as client:
        vehicles = [
            SimulatedVehicle(
                demo_vehicle,
                HttpTracker(client, demo_vehicle.ingest_token),
                reported_until,
                visits.get(demo_vehicle, ()),
            )
            for demo_vehicle, _, reported_until in list_installations(start - MAX_BATCH_DURATION_S)
        ]
        while True:
            for vehicle in vehicles:
                vehicle.send_due_reports(int(time.time()))
            time.sleep(TICK_INTERVAL_S - time.time() % TICK_INTERVAL_S)


if __name__ == "__main__":
    run_simulator()
