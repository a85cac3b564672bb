"""Decodes OsmAnd reports: query strings, form bodies and Traccar Client JSON."""

import re
from collections.abc import Mapping
from datetime import UTC, datetime
from urllib.parse import parse_qsl

import msgspec
from msgspec.structs import replace

from roadstead.enums import AlertKind, SpeedUnit
from roadstead.protocols.messages import DecodeError, Report
from roadstead.rules.fixes import KMH_PER_METER_PER_SECOND

KMH_PER_UNIT = {SpeedUnit.KNOTS: 1.852, SpeedUnit.MPS: KMH_PER_METER_PER_SECOND, SpeedUnit.KMH: 1.0}
MIN_MILLISECOND_TIMESTAMP = 10**11
BOOLEANS = {"true": True, "1": True, "on": True, "false": False, "0": False, "off": False}
EVENTS_BY_ALARM = {
    "sos": AlertKind.SOS,
    "powercut": AlertKind.POWER_CUT,
    "hardbraking": AlertKind.HARSH_BRAKE,
    "hardacceleration": AlertKind.HARSH_ACCEL,
}
# URL decoding turns the unescaped plus sign of a UTC offset into a space.
UNESCAPED_OFFSET_PATTERN = re.compile(r"(:\d\d(?:\.\d+)?) (\d\d(?::?\d\d)?)$")


class MissingDeviceIdError(Exception):
    """The request lacks the identifier that every OsmAnd report carries."""


class JsonCoordinates(msgspec.Struct):
    latitude: float | None = None
    longitude: float | None = None
    speed: float | None = None
    heading: float | None = None


class JsonExtras(msgspec.Struct):
    alarm: str | None = None


class JsonLocation(msgspec.Struct):
    timestamp: str = ""
    coords: JsonCoordinates | None = None
    alarm: str | None = None
    extras: JsonExtras | None = None


class JsonReport(msgspec.Struct):
    location: JsonLocation
    device_id: str | int = ""


def decode_json(body: bytes) -> Report:
    try:
        message = msgspec.json.decode(body, type=JsonReport)
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        raise DecodeError(f"body is not a Traccar Client report: {error}") from error
    if message.device_id == "":
        raise MissingDeviceIdError("device_id is required")
    location = message.location
    coordinates = location.coords or JsonCoordinates()
    extras = location.extras or JsonExtras()
    report = Report(
        recorded_at=_parse_timestamp(location.timestamp),
        latitude=coordinates.latitude,
        longitude=coordinates.longitude,
        speed_kmh=_drop_unknown(coordinates.speed),
        heading=_drop_unknown(coordinates.heading),
        event=EVENTS_BY_ALARM.get((location.alarm or extras.alarm or "").lower()),
    )
    return convert_speed(report, SpeedUnit.MPS)


def decode_query(query: bytes) -> Report:
    """Decode a query string or form body. The speed stays as sent: see `convert_speed`."""
    fields = {name: value.strip() for name, value in parse_qsl(query.decode(errors="replace"))}
    if not fields.get("id") and not fields.get("deviceid"):
        raise MissingDeviceIdError("id or deviceid is required")
    latitude, longitude = _parse_coordinates(fields)
    satellites = fields.get("sat", "")
    return Report(
        recorded_at=_parse_timestamp(fields.get("timestamp", "")),
        latitude=latitude,
        longitude=longitude,
        speed_kmh=_drop_unknown(_parse_number(fields.get("speed", ""))),
        heading=_drop_unknown(_parse_number(fields.get("bearing") or fields.get("heading", ""))),
        satellite_count=int(satellites) if re.fullmatch(r"\d{1,3}", satellites) else None,
        ignition=BOOLEANS.get(fields.get("ignition", "").lower()),
        event=EVENTS_BY_ALARM.get(fields.get("alarm", "").lower()),
        has_fix=BOOLEANS.get(fields.get("valid", "").lower(), True),
    )


def convert_speed(report: Report, unit: SpeedUnit) -> Report:
    """Return a copy of `report` with its speed converted from `unit` to km/h."""
    if report.speed_kmh is None:
        return report
    return replace(report, speed_kmh=report.speed_kmh * KMH_PER_UNIT[unit])


def _parse_coordinates(fields: Mapping[str, str]) -> tuple[float | None, float | None]:
    latitude, _, longitude = fields.get("location", "").partition(",")
    latitude = fields.get("lat", latitude)
    longitude = fields.get("lon", longitude)
    coordinates = _parse_number(latitude), _parse_number(longitude)
    if (latitude or longitude) and None in coordinates:
        raise DecodeError("lat and lon are not both numbers")
    return coordinates


def _parse_number(text: str) -> float | None:
    try:
        return float(text.replace(",", "."))
    except ValueError:
        return None


def _drop_unknown(value: float | None) -> float | None:
    """Phones send -1 for a speed or heading that they do not know."""
    return None if value is None or value < 0 else value


def _parse_timestamp(text: str) -> datetime | None:
    if not text:
        return None
    try:
        if (number := _parse_number(text)) is not None:
            seconds = number / 1000 if number >= MIN_MILLISECOND_TIMESTAMP else number
            return datetime.fromtimestamp(seconds, UTC)
        timestamp = datetime.fromisoformat(UNESCAPED_OFFSET_PATTERN.sub(r"\1+\2", text))
    except (ValueError, OverflowError, OSError) as error:
        raise DecodeError(f"timestamp {text[:40]!r} is not Unix time or ISO 8601") from error
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
