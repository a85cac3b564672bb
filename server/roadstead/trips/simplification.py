"""Reduces a long path to the fixes from which playback best interpolates the others."""

import math

import numpy as np
from numpy.typing import NDArray

from roadstead.rules.geometry import METERS_PER_DEGREE
from roadstead.tracking.trip_path import TrackPoint

POSITION_TOLERANCE_M = 5
SPEED_TOLERANCE_KMH = 3
# This share of the points is evenly spaced, which bounds the number of refinement passes.
UNIFORM_POINT_SHARE = 0.2


def simplify_path(points: list[TrackPoint], max_point_count: int) -> list[TrackPoint]:
    """Return at most `max_point_count` points, including the first, the last and the fastest.

    Unlike a line simplification, it measures errors at equal times, so that stops are preserved.
    """
    if len(points) <= max_point_count:
        return points

    timestamps = np.array([point.timestamp for point in points])
    series = _scale_to_tolerances(points)
    is_kept = np.zeros(len(points), dtype=bool)
    is_kept[:: math.ceil(len(points) / (max_point_count * UNIFORM_POINT_SHARE))] = True
    is_kept[-1] = is_kept[np.argmax([point.speed_kmh for point in points])] = True

    while (remaining_count := max_point_count - np.count_nonzero(is_kept)) > 0:
        estimates = [np.interp(timestamps, timestamps[is_kept], row[is_kept]) for row in series]
        indexes = _find_worst_indexes(np.linalg.norm(series - estimates, axis=0), is_kept)
        if len(indexes) == 0:
            break
        is_kept[indexes[:remaining_count]] = True
    return [points[index] for index in np.flatnonzero(is_kept)]


def _scale_to_tolerances(points: list[TrackPoint]) -> NDArray[np.float64]:
    """Return rows of northing, easting and speed, in which a difference of 1 is the tolerance."""
    north_scale = METERS_PER_DEGREE / POSITION_TOLERANCE_M
    east_scale = north_scale * math.cos(math.radians(points[0].latitude))
    return np.array(
        [
            [point.latitude * north_scale for point in points],
            [point.longitude * east_scale for point in points],
            [point.speed_kmh / SPEED_TOLERANCE_KMH for point in points],
        ]
    )


def _find_worst_indexes(errors: NDArray[np.float64], is_kept: NDArray[np.bool]) -> NDArray[np.intp]:
    """Return the worst point of each gap between kept points, by descending error.

    Gaps under half the largest error wait for a later pass, so the point limit goes to the worst.
    """
    gap_indexes = np.cumsum(is_kept)
    candidates = np.flatnonzero(errors > max(1.0, errors.max() / 2))
    candidates = candidates[np.argsort(-errors[candidates])]
    _, first_of_each_gap = np.unique(gap_indexes[candidates], return_index=True)
    return candidates[np.sort(first_of_each_gap)]
