"""Finds where the demo trackers are installed now, since users can move or remove them."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from dev.demo.fleet import DemoVehicle, load_fleet
from roadstead.database import open_session
from roadstead.models import Device, Position, Vehicle
from roadstead.protocols.messages import Report


class Installation(NamedTuple):
    demo_vehicle: DemoVehicle
    vehicle_id: UUID
    # Unix seconds. The tracker continues with the reports after this time.
    reported_until: int
    # The position of a vehicle whose engine is locked.
    locked_report: Report | None


def list_installations(min_timestamp: int) -> list[Installation]:
    """Return the assigned demo trackers. `reported_until` is at least `min_timestamp`."""
    fleet = {demo_vehicle.imei: demo_vehicle for demo_vehicle in load_fleet()}
    last_recorded_at = select(func.max(Position.recorded_at)).where(
        Position.vehicle_id == Device.vehicle_id
    )
    resume_at = func.greatest(last_recorded_at.scalar_subquery(), Device.unassigned_at)
    query = select(Device, func.greatest(func.extract("epoch", resume_at), min_timestamp))
    with open_session() as session:
        return [
            Installation(
                fleet[device.imei],
                device.vehicle.id,
                int(timestamp),
                _get_locked_report(device.vehicle),
            )
            for device, timestamp in session.execute(query.where(Device.imei.in_(fleet)))
            if device.vehicle
        ]


def _get_locked_report(vehicle: Vehicle) -> Report | None:
    if not vehicle.engine_locked:
        return None
    state = vehicle.state
    return Report(latitude=state.latitude, longitude=state.longitude, heading=state.heading)
