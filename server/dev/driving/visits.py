"""Unscheduled Rail Yard visits, so that a critical alert arrives while someone is watching."""

from collections import defaultdict

from dev.demo.fleet import DemoVehicle, Duty, load_fleet
from dev.driving.motion import Waypoint
from dev.driving.reports import list_shift_waypoints
from dev.driving.shifts import plan_rail_yard_visit

VISIT_DELAYS_S = (75, 375, 900, 1800, 3600)
# Longer than a visit, and longer than any stop within a shift.
MIN_SHIFT_DISTANCE_S = 1800


def plan_visits(simulation_start: int) -> dict[DemoVehicle, list[Waypoint]]:
    """Give each visit after `simulation_start` to a rail freight vehicle that is off shift."""
    vehicles = [vehicle for vehicle in load_fleet() if vehicle.duty is Duty.RAIL_FREIGHT]
    waypoints: dict[DemoVehicle, list[Waypoint]] = defaultdict(list)
    for delay_s in VISIT_DELAYS_S:
        departure = simulation_start + delay_s
        available = [vehicle for vehicle in vehicles if _is_off_shift(vehicle, departure)]
        if available:
            waypoints[available[0]] += plan_rail_yard_visit(available[0], departure)
    return waypoints


def _is_off_shift(vehicle: DemoVehicle, timestamp: int) -> bool:
    after, until = timestamp - MIN_SHIFT_DISTANCE_S, timestamp + MIN_SHIFT_DISTANCE_S
    waypoints = list_shift_waypoints(vehicle, after, until)
    return not any(after < waypoint.timestamp <= until for waypoint in waypoints)
