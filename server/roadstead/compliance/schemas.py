from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from roadstead.enums import ComplianceKind
from roadstead.pagination import PageQuery
from roadstead.schemas import ApiModel, CalendarDate, SearchText


class ComplianceStatus(StrEnum):
    EXPIRED = auto()
    DUE_SOON = auto()
    VALID = auto()


class ComplianceQuery(PageQuery):
    status: ComplianceStatus | None = None
    vehicle_id: UUID | None = None
    search: SearchText = Field(default="", description="Part of a vehicle's name or plate.")


class ComplianceItemCreate(ApiModel):
    vehicle_id: UUID
    kind: ComplianceKind
    expires_on: CalendarDate


class ComplianceItemUpdate(ApiModel):
    expires_on: CalendarDate


class ComplianceItemRead(ApiModel):
    id: UUID
    vehicle_id: UUID
    vehicle_name: str
    kind: ComplianceKind
    expires_on: date = Field(description="The last valid day.")
    status: ComplianceStatus
    days_until_expiry: int = Field(description="From the workspace's date; negative once expired.")


class ComplianceSummary(ApiModel):
    expired_count: int
    due_soon_count: int
    valid_count: int
