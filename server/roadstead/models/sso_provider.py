from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base, WorkspaceId


class SsoProvider(Base):
    """A workspace's OpenID Connect provider."""

    __tablename__ = "sso_providers"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    issuer: Mapped[str]
    client_id: Mapped[str]
    # Null for a public client.
    client_secret: Mapped[str | None]
    # In lower case. A domain selects the provider; it grants no access.
    email_domains: Mapped[list[str]] = mapped_column(ARRAY(Text))
