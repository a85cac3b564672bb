"""The positions that await the rules: one row per ingest batch, with one entry per vehicle.

A batch gets its id while it holds its devices' locks, so a vehicle's batches commit in id order.
`vehicle_states.last_batch_id` is therefore a cursor: the entries up to it are evaluated.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from msgspec import Raw, json
from sqlalchemy import Connection, bindparam, insert, select
from sqlalchemy.orm import Session

from roadstead.models import OutboxBatch
from roadstead.rules.state import PositionRecord
from roadstead.sql_arrays import ArrayLiteral

STREAMED_BATCH_COUNT = 100


class PendingPosition(PositionRecord, frozen=True, array_like=True):
    """Stored as a JSON array: append new fields with a default, and never reorder one."""

    received_at: float = 0.0


# By batch id, ascending. Each value is an encoded list of PendingPosition.
VehicleEntries = dict[int, Raw]


INSERT_BATCH = insert(OutboxBatch).values(vehicle_ids=bindparam("vehicle_ids", type_=ArrayLiteral))

_batch_decoder = json.Decoder(dict[str, Raw])
_entry_decoder = json.Decoder(list[PendingPosition])


def append_batch(connection: Connection, entries: Mapping[UUID, Sequence[PendingPosition]]) -> None:
    connection.execute(INSERT_BATCH, _build_batch_row(entries))


def restore_batches(session: Session, entries_by_batch: Mapping[int, Mapping[UUID, Raw]]) -> None:
    """Insert deleted batches again, under their previous ids."""
    rows = [
        {"id": batch_id, **_build_batch_row(entries)}
        for batch_id, entries in entries_by_batch.items()
    ]
    if rows:
        session.connection().execute(INSERT_BATCH, rows)


def read_vehicle_entries(session: Session, vehicle_id: UUID) -> VehicleEntries:
    batches = session.execute(
        select(OutboxBatch.id, OutboxBatch.entries)
        .where(OutboxBatch.vehicle_ids.contains([vehicle_id]))
        .order_by(OutboxBatch.id)
        .execution_options(yield_per=STREAMED_BATCH_COUNT)
    )
    # A copy releases the rest of its batch.
    return {
        batch_id: _batch_decoder.decode(entries)[str(vehicle_id)].copy()
        for batch_id, entries in batches
    }


def read_oldest_position(session: Session) -> PendingPosition | None:
    entries = session.scalar(select(OutboxBatch.entries).order_by(OutboxBatch.id).limit(1))
    if entries is None:
        return None
    first_entry, *_ = _batch_decoder.decode(entries).values()
    return _entry_decoder.decode(first_entry)[0]


def group_entries(batches: Iterable[tuple[int, str]]) -> dict[UUID, VehicleEntries]:
    """Return the entries of (id, entries) rows, with the longest-waiting vehicle first."""
    # Creating and hashing a UUID for each entry would take longer than decoding it.
    entries_by_key: dict[str, VehicleEntries] = defaultdict(dict)
    for batch_id, entries in batches:
        for key, entry in _batch_decoder.decode(entries).items():
            entries_by_key[key][batch_id] = entry
    return {UUID(key): entries for key, entries in entries_by_key.items()}


def decode_positions(entries: VehicleEntries, after_batch_id: int) -> list[PendingPosition]:
    """Return ascending positions. A later entry, with a merged fix or event, replaces the first."""
    positions_by_time = {
        position.timestamp: position
        for batch_id, entry in entries.items()
        if batch_id > after_batch_id
        for position in _entry_decoder.decode(entry)
    }
    return [positions_by_time[timestamp] for timestamp in sorted(positions_by_time)]


def _build_batch_row(entries: Mapping[UUID, Sequence[PendingPosition] | Raw]) -> dict[str, object]:
    return {"vehicle_ids": list(entries), "entries": json.encode(entries).decode()}
