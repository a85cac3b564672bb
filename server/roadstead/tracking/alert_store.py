"""Stores alert events: a new episode inserts an alert, a known one can raise its value."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from msgspec import Struct
from sqlalchemy import text
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.enums import AlertKind, Severity
from roadstead.models import Alert
from roadstead.notifications.email_outbox import queue_alert_emails
from roadstead.rules.alert_matching import StoredAlert, get_match_start, match_alerts
from roadstead.rules.events import AlertEvent
from roadstead.tracking.daily_totals import DailyIncrements
from roadstead.tracking.evaluation import Evaluation, TrackedVehicle, TripUpdate
from roadstead.tracking.geocoding import assign_addresses
from roadstead.tracking.sql import convert_to_datetime, execute_bulk
from roadstead.websocket.publisher import Topic, publish_change

STORED_ALERT_QUERY = text("""
    SELECT vehicle_id, id, operator_id, kind, geofence_id,
        date_part('epoch', recorded_at) AS occurred_at, severity, value
    FROM unnest(CAST(:vehicle_ids AS uuid[]), CAST(:start_times AS timestamptz[]))
        AS input (vehicle_id, start_time)
    JOIN alerts USING (vehicle_id)
    WHERE recorded_at >= start_time
    ORDER BY recorded_at
""").columns(kind=Alert.kind.type, severity=Alert.severity.type)

INSERT_ALERTS = text("""
    INSERT INTO alerts
    SELECT * FROM json_populate_recordset(CAST(NULL AS alerts), CAST(:rows AS json))
""")

UPDATE_ALERT_PEAKS = text("""
    UPDATE alerts AS stored SET
        value = new.value,
        severity = coalesce(new.severity, stored.severity),
        raised_at = coalesce(new.raised_at, stored.raised_at)
    FROM json_populate_recordset(CAST(NULL AS alerts), CAST(:rows AS json)) AS new
    WHERE stored.id = new.id
""")


class AlertRow(Struct):
    id: UUID
    workspace_id: UUID
    vehicle_id: UUID
    operator_id: UUID | None
    kind: AlertKind
    severity: Severity
    recorded_at: datetime
    raised_at: datetime
    value: float | None
    limit: float | None
    geofence_id: UUID | None
    geofence_snapshot: dict[str, Any] | None = None
    trip_id: UUID | None = None
    latitude: float | None = None
    longitude: float | None = None
    heading: int | None = None
    address: str | None = None


class AlertPeakRow(Struct):
    id: UUID
    value: float | None
    # Both are set only when the alert becomes critical.
    severity: Severity | None = None
    raised_at: datetime | None = None


def store_alerts(
    session: Session, evaluations: Sequence[Evaluation], increments: DailyIncrements
) -> None:
    evaluations = [evaluation for evaluation in evaluations if evaluation.alerts]
    if not evaluations:
        return

    stored_alerts = _load_stored_alerts(session, evaluations)
    new_rows, peak_rows = [], []
    raised_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for evaluation in evaluations:
        vehicle = evaluation.vehicle
        for event, stored in match_alerts(evaluation.alerts, stored_alerts[vehicle.id]):
            if stored is None:
                row = _build_alert_row(evaluation, event, increments)
                new_rows.append(row)
                raised_ids[vehicle.workspace_id].append(row.id)
            elif event.kind is stored.kind and (event.value or 0) > (stored.value or 0):
                peak_row = _build_peak_row(vehicle, event, stored, increments)
                peak_rows.append(peak_row)
                if peak_row.raised_at is not None:
                    raised_ids[vehicle.workspace_id].append(stored.id)

    assign_addresses(session, new_rows)
    execute_bulk(session, INSERT_ALERTS, new_rows)
    execute_bulk(session, UPDATE_ALERT_PEAKS, peak_rows)
    for workspace_id, alert_ids in raised_ids.items():
        publish_change(session, workspace_id, Topic.RAISED_ALERTS, alert_ids)
        queue_alert_emails(session, workspace_id, alert_ids)


def _load_stored_alerts(
    session: Session, evaluations: Sequence[Evaluation]
) -> dict[UUID, list[StoredAlert]]:
    parameters = {
        "vehicle_ids": [evaluation.vehicle.id for evaluation in evaluations],
        "start_times": [
            convert_to_datetime(get_match_start(evaluation.alerts)) for evaluation in evaluations
        ],
    }
    alerts: dict[UUID, list[StoredAlert]] = defaultdict(list)
    for vehicle_id, *alert_fields in session.execute(STORED_ALERT_QUERY, parameters):
        alerts[vehicle_id].append(StoredAlert(*alert_fields))
    return alerts


def _build_alert_row(
    evaluation: Evaluation, event: AlertEvent, increments: DailyIncrements
) -> AlertRow:
    vehicle = evaluation.vehicle
    row = AlertRow(
        id=uuid4(),
        workspace_id=vehicle.workspace_id,
        vehicle_id=vehicle.id,
        operator_id=vehicle.operator_id,
        kind=event.kind,
        severity=event.severity,
        recorded_at=convert_to_datetime(event.occurred_at),
        raised_at=get_current_time(),
        value=event.value,
        limit=event.limit,
        geofence_id=event.geofence_id,
    )
    if event.geofence_id is not None:
        row.geofence_snapshot = vehicle.geofences.snapshots[event.geofence_id]
    if update := _find_trip(evaluation, event.occurred_at):
        row.trip_id, row.operator_id = update.id, update.operator_id
    if fix := event.fix:
        row.latitude, row.longitude, row.heading = fix.latitude, fix.longitude, fix.heading
    increments.add_alert(vehicle, row.operator_id, row.recorded_at, row.kind, row.severity)
    return row


def _build_peak_row(
    vehicle: TrackedVehicle, event: AlertEvent, stored: StoredAlert, increments: DailyIncrements
) -> AlertPeakRow:
    if event.severity is not Severity.CRITICAL or stored.severity is Severity.CRITICAL:
        return AlertPeakRow(stored.id, event.value)
    increments.add_speeding_upgrade(
        vehicle, stored.operator_id, convert_to_datetime(stored.occurred_at)
    )
    return AlertPeakRow(stored.id, event.value, event.severity, get_current_time())


def _find_trip(evaluation: Evaluation, timestamp: float) -> TripUpdate | None:
    for update in evaluation.trips:
        is_before_end = not update.is_ended or timestamp <= update.trip.ended_at
        if update.trip.started_at <= timestamp and is_before_end:
            return update
    return None
