"""The oldest batches of the outbox, which one pass of a worker reads and then removes."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from msgspec import Raw, Struct
from sqlalchemy import bindparam, delete, exists, select, text
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import OutboxBatch, VehicleState
from roadstead.sql_arrays import ArrayLiteral, bind_any
from roadstead.tracking.outbox import VehicleEntries, group_entries, restore_batches
from roadstead.tracking.sql import ANY_VEHICLE_ID, force_index_lookups

MAX_HEAD_BATCH_COUNT = 10_000
# About 100,000 positions.
MAX_HEAD_BYTE_COUNT = 10_000_000


class OutboxHead(Struct, frozen=True):
    batch_ids: list[int]
    entries_by_vehicle: dict[UUID, VehicleEntries]
    # `entries_by_vehicle` can lack older entries of these, so they must not be evaluated.
    postponed_vehicle_ids: set[UUID]
    is_truncated: bool


POSTPONED_VEHICLES_QUERY = select(VehicleState.vehicle_id).where(
    VehicleState.retry_at > bindparam("now")
)
# One statement, because a second snapshot could skip a batch that has committed in between.
HEAD_QUERY = text("""
    SELECT id, entries
    FROM (
        SELECT id, entries, sum(octet_length(entries)) OVER (ORDER BY id) AS end_offset
        FROM outbox_batches
        WHERE NOT vehicle_ids <@ :postponed_ids
        ORDER BY id
        LIMIT :batch_count
    ) AS head
    WHERE end_offset - octet_length(entries) < :byte_count
    ORDER BY id
""").bindparams(bindparam("postponed_ids", type_=ArrayLiteral))
CURSOR_QUERY = select(VehicleState.vehicle_id, VehicleState.last_batch_id).where(
    VehicleState.vehicle_id == ANY_VEHICLE_ID
)
_unlocked_batch_ids = (
    select(OutboxBatch.id)
    .where(OutboxBatch.id == bind_any("batch_ids"))
    .with_for_update(skip_locked=True)
)
DELETE_BATCHES = (
    delete(OutboxBatch).where(OutboxBatch.id.in_(_unlocked_batch_ids)).returning(OutboxBatch.id)
)


def read_outbox_head(session: Session) -> OutboxHead:
    force_index_lookups(session)
    connection = session.connection()
    postponed_ids = connection.scalars(POSTPONED_VEHICLES_QUERY, {"now": get_current_time()}).all()
    parameters = {
        "postponed_ids": postponed_ids,
        "batch_count": MAX_HEAD_BATCH_COUNT,
        "byte_count": MAX_HEAD_BYTE_COUNT,
    }
    batches: dict[int, str] = dict(connection.execute(HEAD_QUERY, parameters).all())
    byte_count = sum(map(len, batches.values()))
    return OutboxHead(
        batch_ids=list(batches),
        entries_by_vehicle=group_entries(batches.items()),
        postponed_vehicle_ids=set(postponed_ids),
        is_truncated=len(batches) == MAX_HEAD_BATCH_COUNT or byte_count >= MAX_HEAD_BYTE_COUNT,
    )


def filter_unevaluated_vehicles(
    session: Session, head: OutboxHead, vehicle_ids: Collection[UUID]
) -> list[UUID]:
    """Omit the vehicles whose oldest entry another worker has evaluated."""
    return [
        vehicle_id
        for vehicle_id, last_batch_id in _read_cursors(session, vehicle_ids).items()
        if last_batch_id < min(head.entries_by_vehicle[vehicle_id])
    ]


def remove_evaluated_entries(session: Session, head: OutboxHead) -> set[UUID]:
    """Return the vehicles that still have unevaluated entries in `head`."""
    remaining_entries: dict[int, dict[UUID, Raw]] = defaultdict(dict)
    for vehicle_id, last_batch_id in _read_cursors(session, head.entries_by_vehicle).items():
        for batch_id, entry in head.entries_by_vehicle[vehicle_id].items():
            if batch_id > last_batch_id:
                remaining_entries[batch_id][vehicle_id] = entry
    deleted_ids = session.connection().scalars(DELETE_BATCHES, {"batch_ids": head.batch_ids}).all()
    restored_ids = remaining_entries.keys() & deleted_ids
    restore_batches(session, {batch_id: remaining_entries[batch_id] for batch_id in restored_ids})
    return set().union(*remaining_entries.values())


def has_newer_batches(session: Session, head: OutboxHead) -> bool:
    return session.scalars(select(exists().where(OutboxBatch.id > head.batch_ids[-1]))).one()


def _read_cursors(session: Session, vehicle_ids: Collection[UUID]) -> dict[UUID, int]:
    if not vehicle_ids:
        return {}
    force_index_lookups(session)
    rows = session.connection().execute(CURSOR_QUERY, {"vehicle_ids": list(vehicle_ids)})
    return dict(rows.all())
