"""One operator's score, its trend, and the events that lowered it."""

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
from roadstead.behavior.totals import get_totals, group_totals
from roadstead.day_range import DayRange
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
    scope = DailyTotal.operator_id == operator.id
    totals_by_day = group_totals(session, DailyTotal.day, scope, day_range)
    totals = sum_totals(totals_by_day.values())
    previous_totals = get_totals(session, scope, day_range.get_previous_range())
    trend = [
        _build_trend_period(
            period, sum_totals(totals_by_day.get(day, NO_DRIVING) for day in period.list_days())
        )
        for period in day_range.list_chart_periods()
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
    totals = get_totals(session, DailyTotal.operator_id == operator.id, day_range)
    loss_per_point = get_loss_per_point(totals)
    events = [
        ScoreEvent(
            alert=serialize_alert(alert),
            score_loss=loss_per_point * get_alert_points(alert.kind, alert.severity, alert.value),
        )
        for alert in alerts
    ]
    return Page(items=events, next_cursor=next_cursor)


def _build_trend_period(period: DayRange, totals: DrivingTotals) -> TrendPeriod:
    score = calculate_score(totals)
    return TrendPeriod(
        first_day=period.first_day,
        last_day=period.last_day,
        score=score,
        rating=get_rating(score),
        distance_km=totals.distance_km,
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
