from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roadstead.enums import Role, Severity
from roadstead.models.base import Base, PrimaryKey, WorkspaceId, build_enum_type
from roadstead.models.operator import Operator
from roadstead.models.workspace import Workspace


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId] = mapped_column(index=True)
    name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    # Null for a user who has single sign-on only.
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    notify_severities: Mapped[list[Severity]] = mapped_column(
        ARRAY(build_enum_type(Severity)), default=lambda: list(Severity)
    )
    email_critical_alerts: Mapped[bool] = mapped_column(default=False)

    workspace: Mapped[Workspace] = relationship(lazy="joined", innerjoin=True)
    operator: Mapped[Operator | None] = relationship(lazy="joined", back_populates="user")

    @property
    def operator_id(self) -> UUID | None:
        return self.operator.id if self.operator else None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    """Backs a session token. Deleting the row revokes the token."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
