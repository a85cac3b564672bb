"""Reads a recorded GPS trace from a CSV file."""

import csv
from datetime import UTC, datetime
from pathlib import Path

from pydantic import BaseModel, ValidationError, field_validator

from roadstead.protocols.messages import Report


class InvalidTraceError(Exception):
    """The file has no rows, or a row with a missing or malformed value."""


class TraceRow(BaseModel, allow_inf_nan=False):
    recorded_at: datetime
    latitude: float
    longitude: float
    speed_kmh: float | None = None
    heading: float | None = None
    ignition: bool | None = None

    @field_validator("recorded_at")
    @classmethod
    def assume_utc(cls, value: datetime) -> datetime:
        return value if value.tzinfo else value.replace(tzinfo=UTC)


def read_trace(path: Path, end_time: datetime) -> list[Report]:
    """Return the rows in file order, shifted so that the latest is at `end_time`."""
    rows = _read_rows(path)
    if not rows:
        raise InvalidTraceError(f"{path} has no rows")
    offset = end_time - max(row.recorded_at for row in rows)
    for row in rows:
        row.recorded_at += offset
    return [Report(**row.model_dump()) for row in rows]


def _read_rows(path: Path) -> list[TraceRow]:
    with path.open(newline="", encoding="utf-8-sig", errors="replace") as file:
        reader = csv.DictReader(file, skipinitialspace=True)
        reader.fieldnames = [name.strip().lower() for name in reader.fieldnames or []]
        if "recorded_at" not in reader.fieldnames:
            raise InvalidTraceError(f"{path}:1: expected a comma-separated header with recorded_at")
        try:
            return [
                TraceRow.model_validate({name: value for name, value in row.items() if value})
                for row in reader
                if any(row.values())
            ]
        except ValidationError as error:
            detail = error.errors()[0]
            message = f"{path}:{reader.line_num}: {detail['loc'][0]}: {detail['msg']}"
            raise InvalidTraceError(message) from None
