from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from roadstead.alerts.schemas import AlertRead
from roadstead.day_range import ChartInterval, DayRangeQuery
from roadstead.pagination import Page, PageQuery
from roadstead.rules.score import Penalty, ScoreRating
from roadstead.schemas import ApiModel, SearchText


class ScoreOrder(StrEnum):
    LOWEST = auto()
    HIGHEST = auto()
    NAME = auto()


class ScoreEventQuery(PageQuery, DayRangeQuery):
    penalty: Penalty | None = None


class BehaviorQuery(PageQuery, DayRangeQuery):
    order: ScoreOrder = ScoreOrder.LOWEST
    search: SearchText = Field(default="", description="Part of an operator's name.")


class ScoreSummary(ApiModel):
    period_start: date
    score: int | None = Field(description="Null without a trip in the range.")
    rating: ScoreRating | None
    previous_score: int | None = Field(description="Over as many days just before the range.")
    distance_km: float
    harsh_count: int
    speeding_count: int
    idle_minutes: int = Field(description="Only idling that lasted long enough for an alert.")


class BehaviorScore(ScoreSummary):
    operator_id: UUID
    operator_name: str


class FleetScore(ScoreSummary):
    operator_count: int = Field(description="Operators who have a score.")
    unassigned_distance_km: float = Field(description="The part of `distanceKm` with no operator.")


class BehaviorPage(Page[BehaviorScore]):
    fleet: FleetScore = Field(description="All driving in the caller's scope, ignoring `search`.")


class TrendPeriod(ApiModel):
    first_day: date
    last_day: date
    score: int | None
    rating: ScoreRating | None


class Deduction(ApiModel):
    penalty: Penalty
    quantity: float = Field(description="Minutes for idle, otherwise events.")
    points: float
    score_loss: int


class OperatorBehavior(BehaviorScore):
    trend_interval: ChartInterval
    trend: list[TrendPeriod] = Field(description="By day: rolling windows as long as the range.")
    deductions: list[Deduction] = Field(description="Their `scoreLoss` sums to 100 less `score`.")


class ScoreEvent(ApiModel):
    alert: AlertRead
    score_loss: float


class ScoreRules(ApiModel):
    points_by_penalty: dict[Penalty, float]
    reference_distance_km: int
    min_idle_minutes: int
    min_good_score: int
    min_fair_score: int
