"""Reads stored positions as rule input."""

from collections.abc import Iterator
from datetime import datetime
from itertools import starmap
from uuid import UUID

from sqlalchemy import Text, select, type_coerce
from sqlalchemy.orm import Session

from roadstead.models import Position
from roadstead.rules.state import PositionRecord
from roadstead.tracking.sql import convert_to_datetime, extract_timestamp

PAGE_SIZE = 50_000

# In the order of PositionRecord's fields.
POSITION_RECORD_COLUMNS = (
    extract_timestamp(Position.recorded_at).label("timestamp"),
    Position.latitude,
    Position.longitude,
    Position.speed_kmh,
    Position.heading,
    Position.satellite_count,
    Position.ignition,
    type_coerce(Position.event, Text).label("event"),
)


def stream_positions(
    session: Session, vehicle_id: UUID, after: float, until: datetime | None = None
) -> Iterator[PositionRecord]:
    """Yield the positions with `after` < time <= `until` in ascending order, in bounded memory."""
    query = (
        select(*POSITION_RECORD_COLUMNS)
        .where(Position.vehicle_id == vehicle_id)
        .order_by(Position.recorded_at)
        .limit(PAGE_SIZE)
    )
    if until is not None:
        query = query.where(Position.recorded_at <= until)
    while True:
        page_query = query.where(Position.recorded_at > convert_to_datetime(after))
        rows = session.connection().execute(page_query).all()
        yield from starmap(PositionRecord, rows)
        if len(rows) < PAGE_SIZE:
            return
        after = rows[-1].timestamp
