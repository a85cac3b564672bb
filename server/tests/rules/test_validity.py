from datetime import datetime, timedelta
from math import nan

import pytest

from roadstead.rules import validity
from tests.clock import NOW

RETENTION = timedelta(days=400)


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (timedelta(minutes=5), None),
        (timedelta(minutes=5, seconds=1), "future_timestamp"),
        (timedelta(days=-400), None),
        (timedelta(days=-400, seconds=-1), "older_than_retention"),
    ],
)
def test_time_is_valid_from_retention_to_five_minutes_ahead(offset, expected):
    assert validity.get_time_rejection(NOW + offset, NOW, RETENTION, None) == expected


def test_time_before_the_last_unassignment_is_rejected():
    recorded_at = NOW - timedelta(seconds=1)

    assert validity.get_time_rejection(recorded_at, NOW, RETENTION, NOW) == "before_unassignment"


@pytest.mark.parametrize(
    ("recorded_at", "expected"),
    [
        ("2007-05-25T11:59:00+00:00", "2027-01-08T11:59:00+00:00"),
        ("2011-01-01T00:00:00+00:00", "2011-01-01T00:00:00+00:00"),
        ("1980-01-06T00:00:00+00:00", "1980-01-06T00:00:00+00:00"),
    ],
)
def test_only_a_date_1024_weeks_early_is_corrected(recorded_at, expected):
    corrected = validity.correct_week_rollover(datetime.fromisoformat(recorded_at), NOW, RETENTION)

    assert corrected.isoformat() == expected


@pytest.mark.parametrize(
    ("latitude", "longitude", "has_fix", "expected"),
    [
        (52, 13, True, None),
        (0, 13, True, None),
        (-90, 180, True, None),
        (52, 13, False, "no_fix"),
        (0, 0, True, "zero_coordinates"),
        (90.1, 13, True, "out_of_range"),
        (52, -180.1, True, "out_of_range"),
        (nan, 13, True, "out_of_range"),
    ],
)
def test_coordinates_are_rejected_with_their_reason(latitude, longitude, has_fix, expected):
    assert validity.get_coordinate_rejection(latitude, longitude, has_fix=has_fix) == expected


@pytest.mark.parametrize(("speed", "expected"), [(0, 0), (-1, None), (65535, None), (nan, None)])
def test_implausible_speed_is_unknown(speed, expected):
    assert validity.sanitize_speed(speed) == expected


@pytest.mark.parametrize(("heading", "expected"), [(63.4, 63), (359.7, 0), (1023, None)])
def test_heading_is_a_whole_number_below_360(heading, expected):
    assert validity.sanitize_heading(heading) == expected


@pytest.mark.parametrize(("satellite_count", "expected"), [(12, 12), (248, None)])
def test_implausible_satellite_count_is_unknown(satellite_count, expected):
    assert validity.sanitize_satellite_count(satellite_count) == expected
