"""What each role may do. `scopes` decides which records it may do it to."""

from enum import StrEnum, auto

from roadstead.enums import Role
from roadstead.errors import ForbiddenError
from roadstead.models import User


class Permission(StrEnum):
    VIEW_POSITIONS = auto()
    VIEW_TRIPS = auto()
    VIEW_PROTECTED_TRIPS = auto()
    PROTECT_TRIPS = auto()
    # Every role reads the alerts in its scope; this one receives them as they happen.
    MONITOR_ALERTS = auto()
    ACKNOWLEDGE_ALERTS = auto()
    VIEW_GEOFENCES = auto()
    EDIT_GEOFENCES = auto()
    VIEW_ASSETS = auto()
    EDIT_ASSETS = auto()
    REQUEST_STATUS = auto()
    CONTROL_ENGINE = auto()
    VIEW_COMPLIANCE = auto()
    EDIT_COMPLIANCE = auto()
    VIEW_BEHAVIOR = auto()
    VIEW_REPORTS = auto()
    VIEW_USERS = auto()


PERMISSIONS_BY_ROLE: dict[Role, set[Permission]] = {
    Role.ADMIN: set(Permission),
    Role.MANAGER: set(Permission) - {Permission.VIEW_USERS},
    Role.DISPATCHER: {
        Permission.VIEW_POSITIONS,
        Permission.VIEW_TRIPS,
        Permission.MONITOR_ALERTS,
        Permission.ACKNOWLEDGE_ALERTS,
        Permission.VIEW_GEOFENCES,
        Permission.VIEW_ASSETS,
        Permission.REQUEST_STATUS,
    },
    Role.OPERATOR: {
        Permission.VIEW_POSITIONS,
        Permission.VIEW_TRIPS,
        Permission.MONITOR_ALERTS,
        Permission.VIEW_BEHAVIOR,
    },
    Role.CUSTODIAN: {
        Permission.VIEW_POSITIONS,
        Permission.MONITOR_ALERTS,
        Permission.ACKNOWLEDGE_ALERTS,
        Permission.VIEW_ASSETS,
    },
    Role.INSPECTOR: {
        Permission.VIEW_TRIPS,
        Permission.VIEW_PROTECTED_TRIPS,
        Permission.VIEW_COMPLIANCE,
        Permission.VIEW_BEHAVIOR,
        Permission.VIEW_REPORTS,
    },
}


def has_permission(user: User, permission: Permission) -> bool:
    return permission in PERMISSIONS_BY_ROLE[user.role]


def check_permission(user: User, permission: Permission) -> None:
    if not has_permission(user, permission):
        raise ForbiddenError(f"role {user.role} lacks permission {permission}")
