"""Ranges of whole days in the workspace time zone, which is how `daily_totals` is read."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from itertools import groupby
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement

from roadstead.clock import get_day_start
from roadstead.errors import InvalidFieldError
from roadstead.models.daily_total import DailyTotal, TotalsModel
from roadstead.schemas import ApiModel, Timestamp

MAX_DAY_COUNT = 366
MAX_DAY_COUNT_BY_DAY = 31
MAX_DAY_COUNT_BY_WEEK = 140


class ChartInterval(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()


@dataclass(frozen=True)
class DayRange:
    """Inclusive at both ends."""

    first_day: date
    last_day: date

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def chart_interval(self) -> ChartInterval:
        if self.day_count <= MAX_DAY_COUNT_BY_DAY:
            return ChartInterval.DAY
        if self.day_count <= MAX_DAY_COUNT_BY_WEEK:
            return ChartInterval.WEEK
        return ChartInterval.MONTH

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def list_chart_periods(self) -> list["DayRange"]:
        """Split into days, calendar weeks or months. The first and last period can be partial."""
        groups = groupby(self.list_days(), key=self._get_period_start)
        days_by_period = [list(days) for _, days in groups]
        return [DayRange(days[0], days[-1]) for days in days_by_period]

    def get_previous_range(self) -> "DayRange":
        length = timedelta(days=self.day_count)
        return DayRange(self.first_day - length, self.last_day - length)

    def get_bounds(self, timezone: str) -> tuple[datetime, datetime]:
        """Return the half-open UTC range that covers the days."""
        next_day = self.last_day + timedelta(days=1)
        return get_day_start(self.first_day, timezone), get_day_start(next_day, timezone)

    def match_totals(self, model: TotalsModel = DailyTotal) -> ColumnElement[bool]:
        return model.day.between(self.first_day, self.last_day)

    def _get_period_start(self, day: date) -> date:
        if self.chart_interval is ChartInterval.MONTH:
            return day.replace(day=1)
        if self.chart_interval is ChartInterval.WEEK:
            return day - timedelta(days=day.weekday())
        return day


class DayRangeQuery(ApiModel):
    """A half-open range, widened to the whole days that it touches in the workspace time zone."""

    start: Timestamp = Field(alias="from")
    end: Timestamp = Field(alias="to", description=f"At most {MAX_DAY_COUNT} days after `from`.")

    def get_day_range(self, timezone: str) -> DayRange:
        if self.end <= self.start:
            raise InvalidFieldError("to", "range_reversed", "to must be later than from")
        zone = ZoneInfo(timezone)
        local_start = self.start.astimezone(zone)
        # Times in one zone subtract by the wall clock, so a 25-hour day counts as one day.
        if self.end.astimezone(zone) - local_start > timedelta(days=MAX_DAY_COUNT):
            message = f"range exceeds MAX_DAY_COUNT={MAX_DAY_COUNT}"
            raise InvalidFieldError("to", "range_too_long", message)
        last_instant = self.end - timedelta.resolution
        return DayRange(local_start.date(), last_instant.astimezone(zone).date())
