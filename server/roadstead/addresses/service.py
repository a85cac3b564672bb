from collections.abc import Sequence

from sqlalchemy import text
from sqlalchemy.orm import Session

from roadstead.addresses.projection import get_scale_factor, project_point
from roadstead.sql_arrays import format_array

MAX_STREET_DISTANCE_M = 150

# The GiST indexes order by distance to a bounding box or a centre, so each subquery takes the 8
# nearest candidates and reranks them: streets by true distance, districts by smallest radius.
ADDRESS_QUERY = text("""
    SELECT street.name || coalesce(', ' || district.name, '')
    FROM (
        SELECT point(x, y) AS location, scale_factor, ordinality,
            point(:max_street_distance_m * scale_factor, :max_street_distance_m * scale_factor)
                AS search_offset
        FROM unnest(
            CAST(:x_values AS float8[]),
            CAST(:y_values AS float8[]),
            CAST(:scale_factors AS float8[])
        ) WITH ORDINALITY AS input (x, y, scale_factor, ordinality)
    ) AS points
    LEFT JOIN LATERAL (
        SELECT name
        FROM (
            SELECT name, location <-> lseg(point(start_x, start_y), point(end_x, end_y)) AS distance
            FROM street_segments
            WHERE box(point(start_x, start_y), point(end_x, end_y))
                && box(location - search_offset, location + search_offset)
            ORDER BY box(point(start_x, start_y), point(end_x, end_y)) <-> location
            LIMIT 8
        ) AS candidates
        WHERE distance <= :max_street_distance_m * scale_factor
        ORDER BY distance, name
        LIMIT 1
    ) AS street ON true
    LEFT JOIN LATERAL (
        SELECT name
        FROM (
            SELECT name, radius_m, point(center_x, center_y) <-> location AS distance
            FROM districts
            ORDER BY distance
            LIMIT 8
        ) AS candidates
        WHERE distance <= radius_m * scale_factor
        ORDER BY radius_m, distance
        LIMIT 1
    ) AS district ON true
    ORDER BY ordinality
""")


def find_addresses(session: Session, points: Sequence[tuple[float, float]]) -> list[str | None]:
    """Return "Street, District" for each (lat, lon) in `points`, in one statement.

    The district is omitted where none covers the point. The address is None where no street is
    within MAX_STREET_DISTANCE_M.
    """
    if not points:
        return []
    projected_points = [project_point(lat, lon) for lat, lon in points]
    parameters = {
        "x_values": format_array([x for x, _ in projected_points]),
        "y_values": format_array([y for _, y in projected_points]),
        "scale_factors": format_array([get_scale_factor(lat) for lat, _ in points]),
        "max_street_distance_m": MAX_STREET_DISTANCE_M,
    }
    return list(session.scalars(ADDRESS_QUERY, parameters))
