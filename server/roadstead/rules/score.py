"""The driver score: 100 less the penalty points per 100 km."""

import math
from collections.abc import Iterable
from enum import StrEnum, auto
from typing import NamedTuple

from roadstead.enums import AlertKind, Severity

MAX_SCORE = 100
MIN_GOOD_SCORE = 85
MIN_FAIR_SCORE = 70
# Also the minimum divisor, which limits the weight of one event on a short distance.
REFERENCE_DISTANCE_KM = 100


class Penalty(StrEnum):
    HARSH_BRAKE = auto()
    HARSH_ACCEL = auto()
    SPEEDING = auto()
    CRITICAL_SPEEDING = auto()
    IDLE = auto()


class ScoreRating(StrEnum):
    GOOD = auto()
    FAIR = auto()
    POOR = auto()


# Per event, except for IDLE, which is per minute.
POINTS_BY_PENALTY = {
    Penalty.HARSH_BRAKE: 6,
    Penalty.HARSH_ACCEL: 3,
    Penalty.SPEEDING: 8,
    Penalty.CRITICAL_SPEEDING: 16,
    Penalty.IDLE: 0.2,
}

PENALTY_BY_ALERT_KIND = {
    AlertKind.HARSH_BRAKE: Penalty.HARSH_BRAKE,
    AlertKind.HARSH_ACCEL: Penalty.HARSH_ACCEL,
    AlertKind.SPEEDING: Penalty.SPEEDING,
    AlertKind.IDLE: Penalty.IDLE,
}


class DrivingTotals(NamedTuple):
    # A trip that crosses midnight counts on both days; only zero or non-zero matters.
    trip_day_count: int = 0
    distance_km: float = 0
    harsh_brake_count: int = 0
    harsh_accel_count: int = 0
    # speeding_count includes critical_speeding_count.
    speeding_count: int = 0
    critical_speeding_count: int = 0
    idle_minutes: float = 0


def sum_totals(totals: Iterable[DrivingTotals]) -> DrivingTotals:
    return DrivingTotals(*(sum(column) for column in zip(*totals, strict=True)))


def get_penalty_quantities(totals: DrivingTotals) -> dict[Penalty, float]:
    return {
        Penalty.HARSH_BRAKE: totals.harsh_brake_count,
        Penalty.HARSH_ACCEL: totals.harsh_accel_count,
        Penalty.SPEEDING: totals.speeding_count - totals.critical_speeding_count,
        Penalty.CRITICAL_SPEEDING: totals.critical_speeding_count,
        Penalty.IDLE: totals.idle_minutes,
    }


def get_penalty_points(totals: DrivingTotals) -> dict[Penalty, float]:
    return {
        penalty: quantity * POINTS_BY_PENALTY[penalty]
        for penalty, quantity in get_penalty_quantities(totals).items()
    }


def calculate_score(totals: DrivingTotals) -> int | None:
    if totals.trip_day_count == 0:
        return None
    # `round` would send halves to the even neighbour.
    return math.floor(MAX_SCORE - _get_score_loss(totals) + 0.5)


def get_rating(score: int | None) -> ScoreRating | None:
    if score is None:
        return None
    if score >= MIN_GOOD_SCORE:
        return ScoreRating.GOOD
    return ScoreRating.FAIR if score >= MIN_FAIR_SCORE else ScoreRating.POOR


def get_loss_per_point(totals: DrivingTotals) -> float:
    """Return how much one penalty point lowers the score of `totals`."""
    points = sum(get_penalty_points(totals).values())
    return _get_score_loss(totals) / points if points and totals.trip_day_count else 0


def allocate_score_loss(totals: DrivingTotals) -> dict[Penalty, int]:
    """Split MAX_SCORE less the score into whole numbers, by the largest remainder method."""
    score = calculate_score(totals)
    if score is None:
        return {}
    loss_per_point = get_loss_per_point(totals)
    exact_losses = {
        penalty: points * loss_per_point for penalty, points in get_penalty_points(totals).items()
    }
    losses = {penalty: math.floor(loss) for penalty, loss in exact_losses.items()}
    unallocated_loss = MAX_SCORE - score - sum(losses.values())
    by_remainder = sorted(Penalty, key=lambda penalty: exact_losses[penalty] % 1, reverse=True)
    for penalty in by_remainder[:unallocated_loss]:
        losses[penalty] += 1
    return losses


def get_alert_points(kind: AlertKind, severity: Severity, value: float | None) -> float:
    if kind is AlertKind.SPEEDING and severity is Severity.CRITICAL:
        return POINTS_BY_PENALTY[Penalty.CRITICAL_SPEEDING]
    quantity = (value or 0) if kind is AlertKind.IDLE else 1
    return quantity * POINTS_BY_PENALTY[PENALTY_BY_ALERT_KIND[kind]]


def _get_score_loss(totals: DrivingTotals) -> float:
    points = sum(get_penalty_points(totals).values())
    distance_km = max(totals.distance_km, REFERENCE_DISTANCE_KM)
    return min(REFERENCE_DISTANCE_KM * points / distance_km, MAX_SCORE)
