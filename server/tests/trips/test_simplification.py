from roadstead.tracking.trip_path import TrackPoint
from roadstead.trips.simplification import simplify_path


def build_points(coordinates):
    return [TrackPoint(index, lat, lon, 40, 0, 0) for index, (lat, lon) in enumerate(coordinates)]


def list_kept_timestamps(points):
    return [point.timestamp for point in simplify_path(points, max_point_count=10)]


def test_simplification_keeps_a_corner():
    points = build_points(
        (52 + min(index, 333) / 1e4, 13 + max(index - 333, 0) / 1e4) for index in range(1000)
    )

    assert list_kept_timestamps(points) == [0, 333, 500, 999]


def test_simplification_keeps_both_ends_of_a_stop_on_a_straight_road():
    points = build_points(
        (52 + (min(index, 100) + max(index - 220, 0)) / 1e4, 13) for index in range(1000)
    )

    assert list_kept_timestamps(points) == [0, 100, 220, 500, 999]


def test_simplification_keeps_the_top_speed_within_the_point_limit():
    points = build_points((52 + index / 1e4, 13 + index % 7 / 1e3) for index in range(36_000))
    points[12_345].speed_kmh = 41

    simplified_points = simplify_path(points, max_point_count=5000)

    assert len(simplified_points) == 5000
    assert max(point.speed_kmh for point in simplified_points) == 41
