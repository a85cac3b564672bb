from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
WorkspaceId = Annotated[UUID, mapped_column(ForeignKey("workspaces.id"))]
VehicleId = Annotated[UUID, mapped_column(ForeignKey("vehicles.id"))]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store members by value in a plain text column, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: build_enum_type(StrEnum),
    }
