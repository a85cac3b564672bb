"""The consuming side of `position_outbox`."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from msgspec import Struct, field
from sqlalchemy import bindparam, delete, func, select, true
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import OutboxEntry, Position, VehicleState
from roadstead.rules.state import PositionRecord
from roadstead.sql_arrays import bind_any
from roadstead.tracking.positions import POSITION_RECORD_COLUMNS
from roadstead.tracking.sql import extract_timestamp, force_index_lookups


class VehicleEntries(Struct, frozen=True):
    """One vehicle's share of the oldest entries."""

    vehicle_id: UUID
    earliest_timestamp: float
    entry_ids: Sequence[int]


class PendingPositions(Struct):
    positions: list[PositionRecord] = field(default_factory=list)
    # When the last of `positions` reached the server.
    received_at: float = 0.0


_postponed_vehicle_ids = select(VehicleState.vehicle_id).where(
    VehicleState.retry_at > bindparam("now")
)
_is_due = OutboxEntry.vehicle_id.not_in(_postponed_vehicle_ids)
_head = (
    select(OutboxEntry)
    .where(_is_due)
    .order_by(OutboxEntry.id)
    .limit(bindparam("entry_count"))
    .subquery()
)
HEAD_QUERY = (
    select(
        _head.c.vehicle_id,
        extract_timestamp(func.min(_head.c.recorded_at)),
        func.array_agg(_head.c.id),
    )
    .group_by(_head.c.vehicle_id)
    .order_by(func.min(_head.c.id))
)
NEWEST_ENTRY_QUERY = select(func.max(OutboxEntry.id)).where(
    _is_due, OutboxEntry.id >= bindparam("min_entry_id")
)

_is_selected = OutboxEntry.id == bind_any("entry_ids")
PENDING_ENTRY_QUERY = select(OutboxEntry.id).where(_is_selected)

_deleted = (
    delete(OutboxEntry)
    .where(_is_selected)
    .returning(OutboxEntry.vehicle_id, OutboxEntry.recorded_at)
    .cte("deleted")
)
# A position has a second entry if a device event was merged into it.
_keys = select(_deleted).distinct().subquery()
# LIMIT keeps this a primary key lookup per entry, whatever the table statistics say.
_position = (
    select(extract_timestamp(Position.received_at).label("received_at"), *POSITION_RECORD_COLUMNS)
    .where(Position.vehicle_id == _keys.c.vehicle_id, Position.recorded_at == _keys.c.recorded_at)
    .limit(1)
    .lateral()
)
TAKE_QUERY = (
    select(_keys.c.vehicle_id, _position)
    .join_from(_keys, _position, true())
    .order_by(_keys.c.vehicle_id, _keys.c.recorded_at)
)


def read_outbox_head(session: Session, entry_count: int) -> list[VehicleEntries]:
    """Return the oldest `entry_count` entries, with the longest-waiting vehicle first."""
    force_index_lookups(session)
    parameters = {"now": get_current_time(), "entry_count": entry_count}
    rows = session.connection().execute(HEAD_QUERY, parameters)
    return [VehicleEntries(*row) for row in rows.all()]


def collect_entry_ids(entries: Sequence[VehicleEntries]) -> list[int]:
    return [entry_id for vehicle_entries in entries for entry_id in vehicle_entries.entry_ids]


def filter_pending_entries(
    session: Session, entries: Sequence[VehicleEntries]
) -> list[VehicleEntries]:
    """Omit the vehicles whose oldest entry another worker has processed since it was read."""
    if not entries:
        return []
    entries_by_first_id = {min(item.entry_ids): item for item in entries}
    parameters = {"entry_ids": list(entries_by_first_id)}
    pending_ids = session.connection().scalars(PENDING_ENTRY_QUERY, parameters)
    return [entries_by_first_id[entry_id] for entry_id in pending_ids.all()]


def has_trailing_entries(session: Session, entry_ids: Sequence[int]) -> bool:
    """Return whether the outbox still ends with one of `entry_ids`.

    A pass skips the vehicles that another worker holds. Only a newer entry triggers the next one.
    """
    if not entry_ids:
        return False
    parameters = {"now": get_current_time(), "min_entry_id": min(entry_ids)}
    force_index_lookups(session)
    newest_id = session.connection().scalar(NEWEST_ENTRY_QUERY, parameters)
    return newest_id is not None and newest_id <= max(entry_ids)


def take_pending_positions(session: Session, entry_ids: list[int]) -> dict[UUID, PendingPositions]:
    """Delete entries of locked vehicles and return their positions in ascending time order."""
    if not entry_ids:
        return {}
    rows = session.connection().execute(TAKE_QUERY, {"entry_ids": entry_ids})
    pending_by_vehicle: dict[UUID, PendingPositions] = defaultdict(PendingPositions)
    for vehicle_id, received_at, *position_fields in rows.all():
        pending = pending_by_vehicle[vehicle_id]
        pending.positions.append(PositionRecord(*position_fields))
        pending.received_at = received_at
    return pending_by_vehicle
