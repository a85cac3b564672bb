from typing import Literal

from pydantic import RootModel

from roadstead.alerts.schemas import AlertRead
from roadstead.positions.schemas import LatestPosition
from roadstead.schemas import ApiModel


class AuthenticationMessage(ApiModel):
    """The first and only message that a client sends to /ws."""

    token: str


class ReadyMessage(ApiModel):
    """Every change from now on is delivered; earlier ones must be refetched."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(ApiModel):
    type: Literal["heartbeat"] = "heartbeat"


class PositionsMessage(ApiModel):
    type: Literal["positions"] = "positions"
    positions: list[LatestPosition]


class AlertsMessage(ApiModel):
    """Alerts that are new or rose in severity, oldest first."""

    type: Literal["alerts"] = "alerts"
    alerts: list[AlertRead]


class ChangedMessage(ApiModel):
    type: Literal["changed"] = "changed"
    resource: Literal["alerts", "assets", "commands", "geofences"]


class SocketMessage(
    RootModel[ReadyMessage | HeartbeatMessage | PositionsMessage | AlertsMessage | ChangedMessage]
):
    """A message that /ws sends."""
