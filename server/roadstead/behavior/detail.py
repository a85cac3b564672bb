"""One operator's score, its trend, and the events that lowered it."""

from datetime import date

from sqlalchemy.orm import Session

from roadstead.alerts.service import SELECT_ALERTS, serialize_alert
from roadstead.auth.scopes import Condition
from roadstead.behavior.schemas import (
    Deduction,
    OperatorBehavior,
    ScoreEvent,
    ScoreEventQuery,
    TrendPeriod,
)
from roadstead.behavior.service import NO_DRIVING, build_summary
from roadstead.behavior.totals import get_totals, get_totals_by_day
from roadstead.day_range import ChartInterval, DayRange
from roadstead.enums import AlertKind, Severity
from roadstead.models import Alert, DailyTotal, Operator
from roadstead.pagination import Page, fetch_page
from roadstead.rules.score import (
    PENALTY_BY_ALERT_KIND,
    DrivingTotals,
    Penalty,
    allocate_score_loss,
    calculate_score,
    get_alert_points,
    get_loss_per_point,
    get_penalty_points,
    get_penalty_quantities,
    get_rating,
    sum_totals,
)

IS_SPEEDING = Alert.kind == AlertKind.SPEEDING
CONDITION_BY_PENALTY: dict[Penalty | None, Condition] = {
    None: Alert.kind.in_(PENALTY_BY_ALERT_KIND.keys()),
    Penalty.HARSH_BRAKE: Alert.kind == AlertKind.HARSH_BRAKE,
    Penalty.HARSH_ACCEL: Alert.kind == AlertKind.HARSH_ACCEL,
    Penalty.SPEEDING: IS_SPEEDING & (Alert.severity != Severity.CRITICAL),
    Penalty.CRITICAL_SPEEDING: IS_SPEEDING & (Alert.severity == Severity.CRITICAL),
    Penalty.IDLE: Alert.kind == AlertKind.IDLE,
}


def get_operator_behavior(
    session: Session, operator: Operator, day_range: DayRange
) -> OperatorBehavior:
    previous_range = day_range.get_previous_range()
    both_ranges = DayRange(previous_range.first_day, day_range.last_day)
    totals_by_day = get_totals_by_day(session, operator.id, both_ranges)
    totals = _sum_days(totals_by_day, day_range)
    previous_totals = _sum_days(totals_by_day, previous_range)
    trend = [
        _build_trend_period(period, _sum_days(totals_by_day, period))
        for period in _list_trend_periods(day_range)
    ]
    return OperatorBehavior(
        **dict(build_summary(day_range, totals, previous_totals)),
        operator_id=operator.id,
        operator_name=operator.name,
        trend_interval=day_range.chart_interval,
        trend=trend,
        deductions=_list_deductions(totals),
    )


def list_score_events(
    session: Session, operator: Operator, query: ScoreEventQuery, timezone: str
) -> Page[ScoreEvent]:
    day_range = query.get_day_range(timezone)
    start, end = day_range.get_bounds(timezone)
    statement = SELECT_ALERTS.where(
        Alert.operator_id == operator.id,
        Alert.recorded_at >= start,
        Alert.recorded_at < end,
        CONDITION_BY_PENALTY[query.penalty],
    )
    alerts, next_cursor = fetch_page(
        session, statement, query, sort_key=[Alert.recorded_at, Alert.id], descending=True
    )
    totals = get_totals(session, DailyTotal, DailyTotal.operator_id == operator.id, day_range)
    loss_per_point = get_loss_per_point(totals)
    events = [
        ScoreEvent(
            alert=serialize_alert(alert),
            score_loss=loss_per_point * get_alert_points(alert.kind, alert.severity, alert.value),
        )
        for alert in alerts
    ]
    return Page(items=events, next_cursor=next_cursor)


def _sum_days(totals_by_day: dict[date, DrivingTotals], day_range: DayRange) -> DrivingTotals:
    return sum_totals(totals_by_day.get(day, NO_DRIVING) for day in day_range.list_days())


def _list_trend_periods(day_range: DayRange) -> list[DayRange]:
    if day_range.chart_interval is not ChartInterval.DAY:
        return day_range.list_chart_periods()
    # One day is often under REFERENCE_DISTANCE_KM, so every single day could score higher than
    # the range. A rolling window as long as the range ends at the range's own score.
    window = day_range.last_day - day_range.first_day
    return [DayRange(day - window, day) for day in day_range.list_days()]


def _build_trend_period(period: DayRange, totals: DrivingTotals) -> TrendPeriod:
    score = calculate_score(totals)
    return TrendPeriod(
        first_day=period.first_day, last_day=period.last_day, score=score, rating=get_rating(score)
    )


def _list_deductions(totals: DrivingTotals) -> list[Deduction]:
    quantities = get_penalty_quantities(totals)
    points = get_penalty_points(totals)
    deductions = [
        Deduction(
            penalty=penalty, quantity=quantities[penalty], points=points[penalty], score_loss=loss
        )
        for penalty, loss in allocate_score_loss(totals).items()
        if quantities[penalty] > 0
    ]
    return sorted(deductions, key=lambda deduction: deduction.points, reverse=True)
