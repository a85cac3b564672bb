from collections.abc import Iterable
from typing import Protocol

from sqlalchemy.orm import Session

from roadstead.addresses.service import find_addresses


class LocatedRow(Protocol):
    address: str | None

    @property
    def latitude(self) -> float | None: ...

    @property
    def longitude(self) -> float | None: ...


def assign_addresses(session: Session, rows: Iterable[LocatedRow]) -> None:
    """Set `address` on each row that has coordinates, with one statement."""
    located_rows = [
        (row, (row.latitude, row.longitude))
        for row in rows
        if row.latitude is not None and row.longitude is not None
    ]
    addresses = find_addresses(session, [point for _, point in located_rows])
    for (row, _), address in zip(located_rows, addresses, strict=True):
        row.address = address
