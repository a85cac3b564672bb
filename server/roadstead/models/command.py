from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import CommandFailureReason, CommandState, CommandType
from roadstead.models.base import Base, PrimaryKey, VehicleId, WorkspaceId
from roadstead.models.user import User


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (
        UniqueConstraint("vehicle_id", "idempotency_key"),
        Index("ix_commands_vehicle_id", "vehicle_id", "sequence_number"),
        Index("ix_commands_device_id", "device_id", "sequence_number"),
        Index("ix_commands_open", "state", postgresql_where=text("state IN ('queued', 'sent')")),
    )

    id: Mapped[PrimaryKey]
    # Orders the history. It is also the correlation id in binary protocols, which allow 32 bits.
    sequence_number: Mapped[int] = mapped_column(Identity())
    workspace_id: Mapped[WorkspaceId]
    vehicle_id: Mapped[VehicleId]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    type: Mapped[CommandType]
    state: Mapped[CommandState] = mapped_column(default=CommandState.QUEUED)
    failure_reason: Mapped[CommandFailureReason | None]
    # Null for the unlock with which the server answers a deferred lock.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    # The time of the tracker's final answer, which may come after the timeout.
    responded_at: Mapped[datetime | None]
    # Whether that answer confirmed the command. A late confirmation leaves `state` unchanged.
    confirmed: Mapped[bool] = mapped_column(default=False)
    response: Mapped[str | None]

    sender: Mapped[User | None] = relationship()
