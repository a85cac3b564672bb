from datetime import datetime

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from roadstead.schemas import ApiModel, Timestamp


class TimeRangeQuery(ApiModel):
    """A half-open range. An omitted end is unbounded."""

    start: Timestamp | None = Field(default=None, alias="from")
    end: Timestamp | None = Field(default=None, alias="to")

    def build_range_conditions(
        self, column: SQLColumnExpression[datetime]
    ) -> list[ColumnElement[bool]]:
        conditions = []
        if self.start:
            conditions.append(column >= self.start)
        if self.end:
            conditions.append(column < self.end)
        return conditions
