from datetime import date

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

from roadstead.enums import ComplianceKind
from roadstead.models.base import Base, PrimaryKey, VehicleId, WorkspaceId
from roadstead.models.vehicle import Vehicle


class ComplianceItem(Base):
    __tablename__ = "compliance_items"
    __table_args__ = (
        UniqueConstraint("vehicle_id", "kind"),
        Index("ix_compliance_items_expiry", "workspace_id", "expires_on", "id"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    kind: Mapped[ComplianceKind]
    expires_on: Mapped[date]

    vehicle: Mapped[Vehicle] = relationship()
