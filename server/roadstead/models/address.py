"""Map data shared by all workspaces. Coordinates are spherical Mercator metres."""

from sqlalchemy import BigInteger, Double, Identity, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from roadstead.models.base import Base


class StreetSegment(Base):
    __tablename__ = "street_segments"
    __table_args__ = (
        Index(
            "ix_street_segments_box",
            text("box(point(start_x, start_y), point(end_x, end_y))"),
            postgresql_using="gist",
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    region: Mapped[str] = mapped_column(Text)
    name: Mapped[str] = mapped_column(Text)
    start_x: Mapped[float] = mapped_column(Double)
    start_y: Mapped[float] = mapped_column(Double)
    end_x: Mapped[float] = mapped_column(Double)
    end_y: Mapped[float] = mapped_column(Double)


class District(Base):
    """A named area, approximated by a circle of `radius_m` ground metres."""

    __tablename__ = "districts"
    __table_args__ = (
        Index("ix_districts_center", text("point(center_x, center_y)"), postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    region: Mapped[str] = mapped_column(Text)
    name: Mapped[str] = mapped_column(Text)
    center_x: Mapped[float] = mapped_column(Double)
    center_y: Mapped[float] = mapped_column(Double)
    radius_m: Mapped[int]
