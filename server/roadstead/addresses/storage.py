"""Writes the streets and districts of one region."""

import math
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice, pairwise
from typing import NamedTuple

from pydantic_core import to_json
from sqlalchemy import delete, insert, select, text
from sqlalchemy.orm import Session

from roadstead.addresses.projection import WORLD_WIDTH, project_point
from roadstead.models.address import District, StreetSegment

# In projected metres. The lookup preselects by bounding box, and the box of a long diagonal
# segment covers points that are far from the street.
MAX_SEGMENT_LENGTH = 250
INSERT_BATCH_SIZE = 10_000

INSERT_SEGMENTS = text("""
    INSERT INTO street_segments (region, name, start_x, start_y, end_x, end_y)
    SELECT :region, item ->> 0, CAST(item -> 1 AS float8), CAST(item -> 2 AS float8),
        CAST(item -> 3 AS float8), CAST(item -> 4 AS float8)
    FROM jsonb_array_elements(CAST(:segments AS jsonb)) AS item
""")


class Street(NamedTuple):
    name: str
    points: Sequence[tuple[float, float]]
    """Vertices as (lat, lon)."""


class DistrictArea(NamedTuple):
    name: str
    lat: float
    lon: float
    radius_m: int


def list_regions(session: Session) -> list[str]:
    return list(session.scalars(select(StreetSegment.region).distinct().order_by("region")))


def delete_region(session: Session, region: str) -> None:
    """Delete the rows of `region`. Other transactions read them until this one commits."""
    # Serializes imports, which would otherwise miss each other's rows. Lookups are not blocked.
    session.execute(text("LOCK TABLE street_segments IN SHARE ROW EXCLUSIVE MODE"))
    session.execute(delete(StreetSegment).where(StreetSegment.region == region))
    session.execute(delete(District).where(District.region == region))


def insert_streets(session: Session, region: str, streets: Iterable[Street]) -> int:
    """Insert `streets` in batches and return the segment count."""
    segments = (segment for street in streets for segment in _split_street(street))
    segment_count = 0
    while batch := list(islice(segments, INSERT_BATCH_SIZE)):
        session.execute(INSERT_SEGMENTS, {"region": region, "segments": to_json(batch).decode()})
        segment_count += len(batch)
    return segment_count


def insert_districts(session: Session, region: str, districts: Iterable[DistrictArea]) -> int:
    """Insert `districts` in batches and return their count."""
    rows = (_build_district_row(region, district) for district in districts)
    district_count = 0
    while batch := list(islice(rows, INSERT_BATCH_SIZE)):
        session.execute(insert(District), batch)
        district_count += len(batch)
    return district_count


def _build_district_row(region: str, district: DistrictArea) -> dict[str, str | float]:
    center_x, center_y = project_point(district.lat, district.lon)
    return {
        "region": region,
        "name": district.name,
        "center_x": center_x,
        "center_y": center_y,
        "radius_m": district.radius_m,
    }


def _split_street(street: Street) -> Iterator[tuple[str, float, float, float, float]]:
    """Yield (name, start_x, start_y, end_x, end_y), each at most MAX_SEGMENT_LENGTH long."""
    vertices = [project_point(lat, lon) for lat, lon in street.points]
    for (start_x, start_y), (end_x, end_y) in pairwise(vertices):
        # The remainders wrap a street that crosses the antimeridian.
        delta_x, delta_y = math.remainder(end_x - start_x, WORLD_WIDTH), end_y - start_y
        part_count = math.ceil(math.hypot(delta_x, delta_y) / MAX_SEGMENT_LENGTH)
        for index in range(part_count):
            x = math.remainder(start_x + delta_x * index / part_count, WORLD_WIDTH)
            y = start_y + delta_y * index / part_count
            yield street.name, x, y, x + delta_x / part_count, y + delta_y / part_count
