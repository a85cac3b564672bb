"""`python -m dev.replay TRACE.csv`: sends recorded traces to the running development server."""

import secrets
import time
from pathlib import Path
from typing import Annotated

import httpx2
import typer

from dev.demo.accounts import load_accounts
from dev.settings import load_dev_settings
from dev.traces import InvalidTraceError, read_trace
from dev.trackers.http import HttpTracker
from roadstead.clock import get_current_time
from roadstead.ingest.schemas import MAX_POSITION_COUNT
from roadstead.pagination import Page
from roadstead.schemas import MAX_NAME_LENGTH
from roadstead.trips.schemas import TripRead

TIMEOUT_S = 60
POLL_INTERVAL_S = 0.2


def replay_traces(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Replay each CSV trace as a new vehicle of the demo workspace, shifted to end now.

    Columns: recorded_at, latitude, longitude, and optionally speed_kmh, heading, ignition.
    """
    api_url = load_dev_settings().api_url
    try:
        with httpx2.Client(base_url=api_url, timeout=TIMEOUT_S, trust_env=False) as client:
            sign_in(client)
            for path in files:
                vehicle_id = send_trace(client, path)
                wait_until_evaluated(client)
                print_trips(list_trips(client, vehicle_id))
    except InvalidTraceError as error:
        raise SystemExit(f"Error: {error}") from None
    except httpx2.HTTPStatusError as error:
        raise SystemExit(f"Error: {error.request.url}: {error.response.text}") from None
    except httpx2.TransportError as error:
        raise SystemExit(f"Error: the API at {api_url} is unreachable: {error}") from None


def sign_in(client: httpx2.Client) -> None:
    accounts = load_accounts()
    credentials = {"email": accounts.manager_email, "password": accounts.password}
    token = client.post("/auth/login", json=credentials).raise_for_status().json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"


def send_trace(client: httpx2.Client, path: Path) -> str:
    """Create a vehicle and a device, report the trace, and return the vehicle id."""
    reports = read_trace(path, end_time=get_current_time().replace(microsecond=0))
    serial_number = f"{secrets.randbelow(10**6):06}"
    device_request = {"imei": f"990000000{serial_number}", "model": "Trace replay"}
    device = client.post("/devices", json=device_request).raise_for_status().json()
    vehicle_request = {"name": path.stem[:MAX_NAME_LENGTH], "plate": f"TR {serial_number}"}
    vehicle = client.post("/vehicles", json=vehicle_request).raise_for_status().json()
    client.patch(f"/vehicles/{vehicle['id']}", json={"deviceId": device["id"]}).raise_for_status()

    tracker = HttpTracker(client, device["ingestToken"])
    accepted_count = sum(
        tracker.send_reports(reports[index : index + MAX_POSITION_COUNT]).accepted_count
        for index in range(0, len(reports), MAX_POSITION_COUNT)
    )
    typer.echo(f"{vehicle['name']}: {accepted_count} of {len(reports)} positions accepted")
    return str(vehicle["id"])


def wait_until_evaluated(client: httpx2.Client) -> None:
    """Wait until every position that arrived before this call has left the outbox."""
    started_at = time.monotonic()
    while (elapsed_s := time.monotonic() - started_at) < TIMEOUT_S:
        if client.get("/health").raise_for_status().json()["oldestUnprocessedAgeS"] <= elapsed_s:
            return
        time.sleep(POLL_INTERVAL_S)
    raise SystemExit(f"Error: the worker did not evaluate the positions within {TIMEOUT_S=}")


def list_trips(client: httpx2.Client, vehicle_id: str) -> list[TripRead]:
    trips: list[TripRead] = []
    parameters = {"vehicleId": vehicle_id}
    while True:
        response = client.get("/trips", params=parameters).raise_for_status()
        page = Page[TripRead].model_validate_json(response.content)
        trips += page.items
        if page.next_cursor is None:
            return sorted(trips, key=lambda trip: trip.start)
        parameters["cursor"] = page.next_cursor


def print_trips(trips: list[TripRead]) -> None:
    for trip in trips:
        duration_min = trip.duration_s / 60
        typer.echo(f"  {trip.start:%F %R} UTC {duration_min:5.0f} min {trip.distance_km:8.2f} km")
    distance_km = sum(trip.distance_km for trip in trips)
    typer.echo(f"  Trips: {len(trips)}. Distance: {distance_km:.2f} km.")


if __name__ == "__main__":
    typer.run(replay_traces)
