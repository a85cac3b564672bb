from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import OperatorRole, OperatorStatus
from roadstead.models.base import Base, PrimaryKey, WorkspaceId

if TYPE_CHECKING:
    from roadstead.models.user import User
    from roadstead.models.vehicle import Vehicle


class Operator(Base):
    """A person who drives, keeps or inspects vehicles. `role` describes; it grants no rights."""

    __tablename__ = "operators"
    __table_args__ = (Index("ix_operators_name", "workspace_id", "name", "id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    phone: Mapped[str | None]
    role: Mapped[OperatorRole] = mapped_column(default=OperatorRole.OPERATOR)
    status: Mapped[OperatorStatus] = mapped_column(default=OperatorStatus.ACTIVE)

    user: Mapped["User | None"] = relationship(back_populates="operator")
    vehicles: Mapped[list["Vehicle"]] = relationship(
        primaryjoin="or_(Operator.id == Vehicle.operator_id, Operator.id == Vehicle.custodian_id)",
        order_by="Vehicle.name",
        viewonly=True,
    )

    @property
    def vehicle_ids(self) -> list[UUID]:
        return [vehicle.id for vehicle in self.vehicles]

    @property
    def user_name(self) -> str | None:
        return self.user.name if self.user else None
