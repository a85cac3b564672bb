from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base


class AlertEmail(Base):
    """An alert that is still to be e-mailed to a user. The row is deleted once it is sent."""

    __tablename__ = "alert_emails"

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    queued_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
