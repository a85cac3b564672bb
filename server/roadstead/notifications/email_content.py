from collections.abc import Sequence
from email.message import EmailMessage
from zoneinfo import ZoneInfo

from roadstead.enums import AlertKind, DistanceUnit
from roadstead.mail import build_message
from roadstead.models import Alert, User, Workspace
from roadstead.units import KM_PER_UNIT, SPEED_UNIT_LABELS

MAX_LISTED_ALERT_COUNT = 20
ALERT_LINK = "roadstead://alerts/{alert_id}"
FOOTER = "To stop these e-mails, open Settings in Roadstead and turn off E-mail critical alerts."

EVENT_TEMPLATES = {
    AlertKind.ENTER: "Entered {geofence_name}",
    AlertKind.EXIT: "Left {geofence_name}",
    AlertKind.SPEEDING: "Speeding in {geofence_name}",
    AlertKind.HARSH_BRAKE: "Harsh braking",
    AlertKind.HARSH_ACCEL: "Harsh acceleration",
    AlertKind.IDLE: "Idling",
    AlertKind.DEVICE_OFFLINE: "Tracker went offline",
    AlertKind.SOS: "SOS button pressed",
    AlertKind.POWER_CUT: "Tracker lost power",
}


def build_alert_message(user: User, alerts: Sequence[Alert]) -> EmailMessage:
    subject = f"[Critical] {_format_title(alerts[0])}"
    if len(alerts) > 1:
        subject += f" (and {len(alerts) - 1} more)"
    paragraphs = [_format_alert(alert, user.workspace) for alert in alerts[:MAX_LISTED_ALERT_COUNT]]
    if len(alerts) > MAX_LISTED_ALERT_COUNT:
        paragraphs.append(f"Open Roadstead to see {len(alerts) - MAX_LISTED_ALERT_COUNT} more.")
    return build_message([user.email], subject, "\n\n".join([*paragraphs, FOOTER]))


def _format_title(alert: Alert) -> str:
    geofence_name = alert.geofence_snapshot["name"] if alert.geofence_snapshot else ""
    event = EVENT_TEMPLATES[alert.kind].format(geofence_name=geofence_name)
    return f"{alert.vehicle.name}: {event}"


def _format_alert(alert: Alert, workspace: Workspace) -> str:
    local_time = alert.recorded_at.astimezone(ZoneInfo(workspace.timezone))
    details = {
        "Time": f"{local_time:%d %b %Y, %H:%M:%S %Z}",
        "Speed": _format_speeding(alert, workspace.distance_unit),
        "Location": alert.address or _format_coordinates(alert),
        "Plate": alert.vehicle.plate,
        "Operator": alert.operator and alert.operator.name,
        "Open in the app": ALERT_LINK.format(alert_id=alert.id),
    }
    lines = [f"{label}: {value}" for label, value in details.items() if value]
    return "\n".join([_format_title(alert), *lines])


def _format_coordinates(alert: Alert) -> str | None:
    return None if alert.latitude is None else f"{alert.latitude:.5f}, {alert.longitude:.5f}"


def _format_speeding(alert: Alert, unit: DistanceUnit) -> str | None:
    if alert.kind is not AlertKind.SPEEDING or alert.value is None or alert.limit is None:
        return None
    return f"{_format_speed(alert.value, unit)}, limit {_format_speed(alert.limit, unit)}"


def _format_speed(speed_kmh: float, unit: DistanceUnit) -> str:
    """Give both units, because only the user's phone knows which one they chose."""
    metric, imperial = (
        f"{speed_kmh / KM_PER_UNIT[text_unit]:.0f} {SPEED_UNIT_LABELS[text_unit]}"
        for text_unit in (DistanceUnit.KM, DistanceUnit.MI)
    )
    return f"{imperial} ({metric})" if unit is DistanceUnit.MI else f"{metric} ({imperial})"
