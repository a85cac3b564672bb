from roadstead.models.address import District, StreetSegment
from roadstead.models.alert import Alert
from roadstead.models.alert_email import AlertEmail
from roadstead.models.base import Base
from roadstead.models.command import Command
from roadstead.models.compliance_item import ComplianceItem
from roadstead.models.daily_total import DailyTotal, FleetTotal
from roadstead.models.device import Device
from roadstead.models.geofence import Geofence
from roadstead.models.operator import Operator
from roadstead.models.position import OutboxBatch, Position
from roadstead.models.report import Report
from roadstead.models.rollup import OperatorRollup, VehicleRollup
from roadstead.models.sso_provider import SsoProvider
from roadstead.models.trip import Trip
from roadstead.models.user import User, UserSession
from roadstead.models.vehicle import Vehicle, VehiclePhoto
from roadstead.models.vehicle_state import VehicleState
from roadstead.models.workspace import Workspace

__all__ = [
    "Alert",
    "AlertEmail",
    "Base",
    "Command",
    "ComplianceItem",
    "DailyTotal",
    "Device",
    "District",
    "FleetTotal",
    "Geofence",
    "Operator",
    "OperatorRollup",
    "OutboxBatch",
    "Position",
    "Report",
    "SsoProvider",
    "StreetSegment",
    "Trip",
    "User",
    "UserSession",
    "Vehicle",
    "VehiclePhoto",
    "VehicleRollup",
    "VehicleState",
    "Workspace",
]
