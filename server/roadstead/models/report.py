from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import ReportType
from roadstead.models.base import Base, PrimaryKey, WorkspaceId
from roadstead.models.workspace import Workspace


class Report(Base):
    """A report's parameters. Its rows are computed on each read, so late positions correct it."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("created_by_id", "type", "first_day", "last_day"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[ReportType]
    first_day: Mapped[date]
    last_day: Mapped[date]
    opened_at: Mapped[datetime]

    workspace: Mapped[Workspace] = relationship()
