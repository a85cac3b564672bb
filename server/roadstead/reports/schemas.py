from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from roadstead.day_range import ChartInterval, DayRangeQuery
from roadstead.enums import DistanceUnit, ReportType, Role
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, SearchText

MAX_RECIPIENT_COUNT = 20


class ReportColumn(StrEnum):
    VEHICLE = auto()
    DAY = auto()
    UTILISATION = auto()
    DAYS_USED = auto()
    FIRST_START = auto()
    LAST_STOP = auto()
    TRIPS = auto()
    DISTANCE = auto()
    DRIVING = auto()
    IDLE = auto()
    TOP_SPEED = auto()
    ALERTS = auto()


class ReportOrder(ApiModel):
    sort: ReportColumn = ReportColumn.VEHICLE
    descending: bool = False


class ReportCreate(DayRangeQuery, ReportOrder):
    type: ReportType


class ReportRowQuery(PageQuery, ReportOrder):
    pass


class ReportExport(ReportOrder):
    distance_unit: DistanceUnit | None = Field(default=None, description="Null: the workspace's.")


class ReportShare(ReportExport):
    recipient_ids: set[UUID] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)


class ReportMeasures(ApiModel):
    trip_count: int
    distance_km: float
    driving_s: float
    idle_s: float
    alert_count: int


class ReportRow(ReportMeasures):
    vehicle_id: UUID
    vehicle_name: str
    plate: str
    day: date | None = Field(description="Null in a utilisation report.")
    utilisation_percent: float | None = Field(description="Null in an activity report.")
    used_day_count: int
    first_start_at: datetime | None
    last_stop_at: datetime | None
    max_speed_kmh: float


class ReportTotals(ReportMeasures):
    vehicle_count: int
    elapsed_s: float = Field(description="The part of the range that is not in the future.")
    utilisation_percent: float


class ReportPeriod(ReportMeasures):
    first_day: date
    last_day: date


class ReportSummary(ApiModel):
    id: UUID
    type: ReportType
    start: datetime = Field(alias="from")
    end: datetime = Field(alias="to")
    first_day: date
    last_day: date
    created_by: UUID
    opened_at: datetime


class ReportRead(ReportSummary):
    file_name: str = Field(description="The name of the CSV file.")
    totals: ReportTotals
    chart_interval: ChartInterval
    chart: list[ReportPeriod]
    rows: list[ReportRow] = Field(description="The first page.")
    next_cursor: str | None


class RecipientQuery(PageQuery):
    search: SearchText = Field(default="", description="Part of a name or an e-mail address.")


class ReportRecipient(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role


class ReportShareResult(ApiModel):
    refused_recipients: list[ReportRecipient] = Field(
        description="Those whom the mail server refused while it accepted the others."
    )
