import pytest
from hypothesis import given, settings, strategies

from roadstead.rules.score import (
    DrivingTotals,
    allocate_score_loss,
    calculate_score,
    get_rating,
)

EXAMPLE = {"harsh_brake_count": 2, "harsh_accel_count": 1, "speeding_count": 1, "idle_minutes": 25}


@pytest.mark.parametrize(
    ("distance_km", "events", "expected"),
    [
        pytest.param(400, EXAMPLE, 93, id="every kind"),
        pytest.param(400, {}, 100, id="no events"),
        pytest.param(5, {"harsh_brake_count": 1}, 94, id="short distance counts as 100 km"),
        pytest.param(100, {"speeding_count": 1, "critical_speeding_count": 1}, 84, id="critical"),
        pytest.param(200, {"harsh_accel_count": 1}, 99, id="half rounds up"),
        pytest.param(100, {"speeding_count": 20}, 0, id="clamped"),
    ],
)
def test_score_subtracts_the_points_per_100_km(distance_km, events, expected):
    totals = DrivingTotals(trip_day_count=1, distance_km=distance_km, **events)

    assert calculate_score(totals) == expected


def test_no_trips_give_no_score():
    assert calculate_score(DrivingTotals(harsh_brake_count=1)) is None


@pytest.mark.parametrize(
    ("score", "expected"), [(85, "good"), (84, "fair"), (70, "fair"), (69, "poor"), (None, None)]
)
def test_rating_changes_at_85_and_70(score, expected):
    assert get_rating(score) == expected


@settings(derandomize=True, deadline=None, database=None)
@given(
    strategies.builds(
        DrivingTotals,
        trip_day_count=strategies.just(1),
        distance_km=strategies.floats(0, 10_000),
        harsh_brake_count=strategies.integers(0, 30),
        harsh_accel_count=strategies.integers(0, 30),
        speeding_count=strategies.integers(2, 30),
        critical_speeding_count=strategies.integers(0, 2),
        idle_minutes=strategies.floats(0, 1000),
    )
)
def test_allocated_losses_account_for_every_lost_point(totals):
    assert calculate_score(totals) + sum(allocate_score_loss(totals).values()) == 100
