"""The consuming side of `position_outbox`."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from msgspec import Struct, field
from sqlalchemy import BigInteger, and_, bindparam, delete, func, select, true
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import OutboxEntry, Position, VehicleState
from roadstead.rules.state import PositionRecord
from roadstead.tracking.positions import POSITION_RECORD_COLUMNS
from roadstead.tracking.sql import ANY_VEHICLE_ID, extract_timestamp, force_index_lookups

MAX_PASS_ENTRY_COUNT = 20_000
ALL_ENTRY_IDS = range(2**63 - 1)


class OutboxHead(Struct, frozen=True):
    """A summary of the oldest entries."""

    entry_ids: range
    is_truncated: bool
    # The time of each vehicle's earliest pending position, longest-waiting vehicle first.
    earliest_timestamps: dict[UUID, float]


class PendingPositions(Struct):
    positions: list[PositionRecord] = field(default_factory=list)
    # When the last of `positions` reached the server.
    received_at: float = 0.0


_postponed_vehicle_ids = select(VehicleState.vehicle_id).where(
    VehicleState.retry_at > bindparam("now")
)
_head = (
    select(OutboxEntry)
    .where(OutboxEntry.vehicle_id.not_in(_postponed_vehicle_ids))
    .order_by(OutboxEntry.id)
    .limit(bindparam("entry_count"))
    .subquery()
)
HEAD_QUERY = (
    select(
        _head.c.vehicle_id,
        extract_timestamp(func.min(_head.c.recorded_at)),
        func.min(_head.c.id).label("first_id"),
        func.max(_head.c.id),
        func.count(),
    )
    .group_by(_head.c.vehicle_id)
    .order_by("first_id")
)

_is_selected = and_(
    OutboxEntry.id >= bindparam("start_id", type_=BigInteger),
    OutboxEntry.id < bindparam("stop_id", type_=BigInteger),
    OutboxEntry.vehicle_id == ANY_VEHICLE_ID,
)
PENDING_VEHICLE_QUERY = select(OutboxEntry.vehicle_id).where(_is_selected).distinct()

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


def read_outbox_head(session: Session) -> OutboxHead | None:
    force_index_lookups(session)
    parameters = {"now": get_current_time(), "entry_count": MAX_PASS_ENTRY_COUNT}
    rows = session.connection().execute(HEAD_QUERY, parameters).all()
    if not rows:
        return None
    vehicle_ids, timestamps, first_ids, last_ids, entry_counts = zip(*rows, strict=True)
    return OutboxHead(
        entry_ids=range(first_ids[0], max(last_ids) + 1),
        is_truncated=sum(entry_counts) == MAX_PASS_ENTRY_COUNT,
        earliest_timestamps=dict(zip(vehicle_ids, timestamps, strict=True)),
    )


def find_pending_vehicles(
    session: Session, vehicle_ids: Collection[UUID], entry_ids: range
) -> list[UUID]:
    if not vehicle_ids:
        return []
    parameters = _build_selection(vehicle_ids, entry_ids)
    return list(session.connection().scalars(PENDING_VEHICLE_QUERY, parameters))


def take_pending_positions(
    session: Session, vehicle_ids: Collection[UUID], entry_ids: range
) -> dict[UUID, PendingPositions]:
    """Delete the locked vehicles' entries and return their positions in ascending time order."""
    if not vehicle_ids:
        return {}
    rows = session.connection().execute(TAKE_QUERY, _build_selection(vehicle_ids, entry_ids))
    pending_by_vehicle: dict[UUID, PendingPositions] = defaultdict(PendingPositions)
    for vehicle_id, received_at, *position_fields in rows.all():
        pending = pending_by_vehicle[vehicle_id]
        pending.positions.append(PositionRecord(*position_fields))
        pending.received_at = received_at
    return pending_by_vehicle


def _build_selection(vehicle_ids: Collection[UUID], entry_ids: range) -> dict[str, object]:
    return {
        "vehicle_ids": list(vehicle_ids),
        "start_id": entry_ids.start,
        "stop_id": entry_ids.stop,
    }
