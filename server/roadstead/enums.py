from enum import StrEnum, auto


class Role(StrEnum):
    MANAGER = auto()
    DISPATCHER = auto()
    OPERATOR = auto()
    CUSTODIAN = auto()
    INSPECTOR = auto()
    ADMIN = auto()


class DistanceUnit(StrEnum):
    KM = auto()
    MI = auto()


class OperatorRole(StrEnum):
    OPERATOR = auto()
    CUSTODIAN = auto()
    INSPECTOR = auto()


class OperatorStatus(StrEnum):
    ACTIVE = auto()
    INACTIVE = auto()


class VehicleStatus(StrEnum):
    ONLINE = auto()
    IDLE = auto()
    PARKED = auto()
    OFFLINE = auto()


class DeviceProtocol(StrEnum):
    HTTP = auto()
    OSMAND = auto()
    TELTONIKA = auto()
    GT06 = auto()


class SpeedUnit(StrEnum):
    KNOTS = auto()
    KMH = auto()
    MPS = auto()


class GeofenceType(StrEnum):
    ALLOWED = auto()
    RESTRICTED = auto()
    SPEED = auto()
    ALERT = auto()


class GeofenceShape(StrEnum):
    CIRCLE = auto()
    POLYGON = auto()


class GeofenceEvent(StrEnum):
    ENTER = auto()
    EXIT = auto()
    SPEEDING = auto()


class AlertKind(StrEnum):
    ENTER = auto()
    EXIT = auto()
    SPEEDING = auto()
    HARSH_BRAKE = auto()
    HARSH_ACCEL = auto()
    IDLE = auto()
    DEVICE_OFFLINE = auto()
    SOS = auto()
    POWER_CUT = auto()


class Severity(StrEnum):
    INFO = auto()
    WARNING = auto()
    CRITICAL = auto()


class CommandType(StrEnum):
    ENGINE_LOCK = auto()
    ENGINE_UNLOCK = auto()
    STATUS_REQUEST = auto()


class CommandState(StrEnum):
    QUEUED = auto()
    SENT = auto()
    ACKNOWLEDGED = auto()
    FAILED = auto()
    TIMEOUT = auto()


class ComplianceKind(StrEnum):
    REGISTRATION = auto()
    INSURANCE = auto()
    INSPECTION = auto()


class CommandFailureReason(StrEnum):
    VEHICLE_MOVING = auto()
    CANCELLED_BY_UNLOCK = auto()
    DEVICE_UNASSIGNED = auto()
    REFUSED_BY_TRACKER = auto()
    DEFERRED_BY_TRACKER = auto()


class RejectionReason(StrEnum):
    NO_FIX = auto()
    ZERO_COORDINATES = auto()
    OUT_OF_RANGE = auto()
    FUTURE_TIMESTAMP = auto()
    OLDER_THAN_RETENTION = auto()
    BEFORE_UNASSIGNMENT = auto()
    DEVICE_UNASSIGNED = auto()
    MALFORMED = auto()


class ReportType(StrEnum):
    UTILISATION = auto()
    ACTIVITY = auto()
