from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import VehicleStatus
from roadstead.models.base import Base, PrimaryKey, VehicleId, WorkspaceId
from roadstead.models.device import Device
from roadstead.models.operator import Operator
from roadstead.models.vehicle_state import VehicleState


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(
            "uq_vehicles_plate",
            "workspace_id",
            "plate",
            unique=True,
            postgresql_where=text("NOT archived"),
        ),
        Index("ix_vehicles_name", "workspace_id", "name", "id"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    # Stored in upper case.
    plate: Mapped[str]
    # A path on the API that changes with each upload, so clients can cache it forever.
    photo_url: Mapped[str | None]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"), index=True)
    custodian_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"), index=True)
    archived: Mapped[bool] = mapped_column(default=False)
    engine_locked: Mapped[bool] = mapped_column(default=False)

    operator: Mapped[Operator | None] = relationship(foreign_keys=operator_id)
    custodian: Mapped[Operator | None] = relationship(foreign_keys=custodian_id)
    device: Mapped[Device | None] = relationship(back_populates="vehicle")
    state: Mapped[VehicleState] = relationship()

    @property
    def device_id(self) -> UUID | None:
        return self.device.id if self.device else None

    @property
    def status(self) -> VehicleStatus:
        return self.state.status


class VehiclePhoto(Base):
    __tablename__ = "vehicle_photos"

    vehicle_id: Mapped[VehicleId] = mapped_column(primary_key=True)
    list_jpeg: Mapped[bytes]
    full_jpeg: Mapped[bytes]
