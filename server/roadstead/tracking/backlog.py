"""The unevaluated positions of locked vehicles."""

import logging
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from roadstead.models import VehicleState
from roadstead.tracking.evaluation import TrackedVehicle, evaluate_vehicle
from roadstead.tracking.outbox import (
    PendingPosition,
    VehicleEntries,
    decode_positions,
)
from roadstead.tracking.replay import replay_vehicle
from roadstead.tracking.storage import store_evaluations

logger = logging.getLogger(__name__)


class Backlog(NamedTuple):
    vehicle: TrackedVehicle
    # Ascending, and not empty.
    positions: list[PendingPosition]
    last_batch_id: int

    @property
    def is_late(self) -> bool:
        return self.positions[0].timestamp <= self.vehicle.state.timestamp


def build_backlogs(
    vehicles: Sequence[TrackedVehicle], entries_by_vehicle: Mapping[UUID, VehicleEntries]
) -> list[Backlog]:
    backlogs = []
    for vehicle in vehicles:
        entries = entries_by_vehicle[vehicle.id]
        if positions := decode_positions(entries, after_batch_id=vehicle.last_batch_id):
            backlogs.append(Backlog(vehicle, positions, last_batch_id=max(entries)))
    return backlogs


def evaluate_backlogs(session: Session, backlogs: Sequence[Backlog]) -> None:
    evaluations = []
    for vehicle, positions, last_batch_id in backlogs:
        new_positions, late_timestamps = [], []
        for position in positions:
            if position.timestamp > vehicle.state.timestamp:
                new_positions.append(position)
            elif position.timestamp > vehicle.reset_at:
                late_timestamps.append(position.timestamp)
        if positions[0].timestamp <= vehicle.reset_at:
            logger.warning("vehicle %s: positions before reset_at are not evaluated", vehicle.id)

        vehicle.last_batch_id = last_batch_id
        if new_positions:
            vehicle.last_received_at = new_positions[-1].received_at
            vehicle.is_trip_timed_out = False
        if late_timestamps:
            replay_vehicle(session, vehicle, late_timestamps[0], new_positions)
        elif new_positions:
            evaluations.append(evaluate_vehicle(vehicle, new_positions))
        else:
            statement = update(VehicleState).filter_by(vehicle_id=vehicle.id)
            session.connection().execute(statement.values(last_batch_id=last_batch_id))
    store_evaluations(session, evaluations)
