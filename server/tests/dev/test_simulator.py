from datetime import datetime
from itertools import pairwise

import pytest

from dev.demo.fleet import FLEET_TIMEZONE, load_fleet
from dev.simulator import SimulatedVehicle
from roadstead.enums import CommandType
from roadstead.rules.geometry import get_distance_m

# Van 07 warms up from 04:00 and drives off 10 s later.
SHIFT_START = int(datetime(2027, 1, 10, 4, tzinfo=FLEET_TIMEZONE).timestamp())


class FakeTracker:
    def __init__(self):
        self.points = []
        self.command_types = []

    def send_reports(self, reports):
        self.points += [(report.latitude, report.longitude) for report in reports]

    def answer_commands(self):
        command_types, self.command_types = self.command_types, []
        return command_types


@pytest.fixture
def locked_van():
    demo_vehicle = next(vehicle for vehicle in load_fleet() if vehicle.name == "Van 07")
    van = SimulatedVehicle(demo_vehicle, FakeTracker(), SHIFT_START - 1)
    van.send_due_reports(SHIFT_START)
    van.tracker.command_types.append(CommandType.ENGINE_LOCK)
    van.send_due_reports(SHIFT_START + 600)
    return van


def test_locked_vehicle_keeps_reporting_one_position(locked_van):
    points = locked_van.tracker.points

    assert (len(points), len(set(points))) == (101, 1)


def test_unlocked_vehicle_drives_on_without_a_jump(locked_van):
    locked_van.tracker.command_types.append(CommandType.ENGINE_UNLOCK)

    locked_van.send_due_reports(SHIFT_START + 660)

    steps = pairwise(locked_van.tracker.points)
    assert 0 < max(get_distance_m(*start, *end) for start, end in steps) < 100
