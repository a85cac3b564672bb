from roadstead.errors import ConflictError
from roadstead.models import Vehicle


def check_vehicle_not_archived(vehicle: Vehicle) -> None:
    if vehicle.archived:
        raise ConflictError("vehicle_archived", f"vehicle {vehicle.id} is archived")
