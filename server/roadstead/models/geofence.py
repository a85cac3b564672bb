from datetime import datetime
from typing import Any, TypedDict

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from roadstead.clock import get_current_time
from roadstead.enums import GeofenceEvent, GeofenceShape, GeofenceType
from roadstead.models.base import Base, PrimaryKey, WorkspaceId, build_enum_type


class StoredCoordinate(TypedDict):
    lat: float
    lon: float


class Geofence(Base):
    __tablename__ = "geofences"
    __table_args__ = (Index("uq_geofences_name", "workspace_id", "name_key", unique=True),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    # Case-folded in Python, because PostgreSQL's lower() depends on the database locale.
    name_key: Mapped[str]
    type: Mapped[GeofenceType]
    shape: Mapped[GeofenceShape]
    center: Mapped[StoredCoordinate | None] = mapped_column(JSONB(none_as_null=True))
    radius_m: Mapped[float | None]
    vertices: Mapped[list[StoredCoordinate] | None] = mapped_column(JSONB(none_as_null=True))
    speed_limit_kmh: Mapped[float | None]
    notify_on: Mapped[list[GeofenceEvent]] = mapped_column(ARRAY(build_enum_type(GeofenceEvent)))
    active: Mapped[bool] = mapped_column(default=True)
    # The workspace's geofence_revision at creation, or at the last reshaping or reactivation.
    revision: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @validates("name")
    def set_name_key(self, _: str, name: str) -> str:
        self.name_key = name.casefold()
        return name

    def build_snapshot(self) -> dict[str, Any]:
        return {
            "name": self.name,
            "type": self.type,
            "shape": self.shape,
            "center": self.center,
            "radius_m": self.radius_m,
            "vertices": self.vertices,
            "speed_limit_kmh": self.speed_limit_kmh,
        }
