"""Links a vehicle to its device, operator and custodian."""

from uuid import UUID

from sqlalchemy.orm import Session

from roadstead.devices.service import assign_device, get_device, unassign_device
from roadstead.enums import OperatorRole, OperatorStatus
from roadstead.errors import InvalidFieldError
from roadstead.models import Operator, User, Vehicle
from roadstead.operators.service import get_operator
from roadstead.vehicles.schemas import VehicleUpdate
from roadstead.vehicles.validation import check_vehicle_not_archived


def update_assignments(
    session: Session, user: User, vehicle: Vehicle, request: VehicleUpdate
) -> None:
    if request.device_id or request.operator_id or request.custodian_id:
        check_vehicle_not_archived(vehicle)
    if "device_id" in request.model_fields_set and request.device_id != vehicle.device_id:
        if request.device_id:
            assign_device(session, get_device(session, user, request.device_id), vehicle)
        else:
            _remove_device(session, vehicle)
    if "operator_id" in request.model_fields_set:
        vehicle.operator = _find_active_operator(session, user, request.operator_id, "operatorId")
    if "custodian_id" in request.model_fields_set:
        vehicle.custodian = _find_active_operator(
            session, user, request.custodian_id, "custodianId"
        )


def assign_by_role(session: Session, operator: Operator, vehicle: Vehicle) -> None:
    check_vehicle_not_archived(vehicle)
    if operator.role is OperatorRole.CUSTODIAN:
        vehicle.custodian = operator
    else:
        vehicle.operator = operator
    session.flush()


def clear_assignments(session: Session, vehicle: Vehicle) -> None:
    _remove_device(session, vehicle)
    vehicle.operator = None
    vehicle.custodian = None


def _remove_device(session: Session, vehicle: Vehicle) -> None:
    if vehicle.device:
        unassign_device(session, vehicle.device)


def _find_active_operator(
    session: Session, user: User, operator_id: UUID | None, field: str
) -> Operator | None:
    if operator_id is None:
        return None
    operator = get_operator(session, user, operator_id)
    if operator.status is OperatorStatus.INACTIVE:
        raise InvalidFieldError(field, "operator_inactive", f"operator {operator_id} is inactive")
    return operator
