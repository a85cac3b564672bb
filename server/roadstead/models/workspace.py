from sqlalchemy.orm import Mapped, mapped_column

from roadstead.enums import DistanceUnit
from roadstead.models.base import Base, PrimaryKey


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    timezone: Mapped[str]
    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.KM)
    # Incremented by every geofence change, which invalidates the workers' geofence caches.
    geofence_revision: Mapped[int] = mapped_column(server_default="0")
