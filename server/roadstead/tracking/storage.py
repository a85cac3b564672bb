from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.rules.status import OFFLINE_TIMEOUT
from roadstead.tracking.alert_store import store_alerts
from roadstead.tracking.daily_totals import DailyIncrements
from roadstead.tracking.evaluation import Evaluation
from roadstead.tracking.offline_status import update_offline_statuses
from roadstead.tracking.state_store import store_states
from roadstead.tracking.trip_store import store_trips
from roadstead.websocket.publisher import Topic, publish_change


def store_evaluations(session: Session, evaluations: Sequence[Evaluation]) -> None:
    """Write trips, alerts, totals and states with a fixed number of statements."""
    increments = DailyIncrements()
    for evaluation in evaluations:
        for update in evaluation.trips:
            counted_totals = update.stored_trip.day_totals if update.stored_trip else ()
            increments.add_trip(
                evaluation.vehicle, update.operator_id, update.trip.day_totals, counted_totals
            )
    store_trips(session, evaluations)
    store_alerts(session, evaluations, increments)
    increments.store_rows(session)
    store_states(session, evaluations)

    vehicles = [evaluation.vehicle for evaluation in evaluations]
    offline_threshold = (get_current_time() - OFFLINE_TIMEOUT).timestamp()
    stale_ids = [vehicle.id for vehicle in vehicles if vehicle.state.timestamp <= offline_threshold]
    if stale_ids:
        update_offline_statuses(session, stale_ids)
    publish_vehicles(session, [(vehicle.workspace_id, vehicle.id) for vehicle in vehicles])


def publish_vehicles(session: Session, vehicles: Sequence[tuple[UUID, UUID]]) -> None:
    """Announce each (workspace id, vehicle id) in `vehicles` once `session` commits."""
    ids_by_workspace: dict[UUID, list[UUID]] = defaultdict(list)
    for workspace_id, vehicle_id in vehicles:
        ids_by_workspace[workspace_id].append(vehicle_id)
    for workspace_id, vehicle_ids in ids_by_workspace.items():
        publish_change(session, workspace_id, Topic.POSITIONS, vehicle_ids)
