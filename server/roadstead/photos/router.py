from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.photos import service
from roadstead.vehicles.schemas import VehicleRead
from roadstead.vehicles.service import get_vehicle, serialize_vehicle

router = APIRouter(prefix="/vehicles/{vehicle_id}/photo", tags=["vehicles"])

CAN_EDIT = require_permission(Permission.EDIT_ASSETS)
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


@router.get("", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
def get_vehicle_photo(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID, size: service.PhotoSize = "list"
) -> Response:
    jpeg = service.get_photo(session, get_vehicle(session, user, vehicle_id), size)
    return Response(jpeg, media_type="image/jpeg", headers=CACHE_HEADERS)


@router.put("", dependencies=[CAN_EDIT])
def upload_vehicle_photo(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID, photo: UploadFile
) -> VehicleRead:
    """Replace the photo with a JPEG or PNG image of at most 15 MB and 50 megapixels."""
    vehicle = get_vehicle(session, user, vehicle_id)
    service.save_photo(session, vehicle, photo.file.read())
    return serialize_vehicle(session, user, vehicle)


@router.delete("", dependencies=[CAN_EDIT])
def delete_vehicle_photo(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID
) -> VehicleRead:
    vehicle = get_vehicle(session, user, vehicle_id)
    service.delete_photo(session, vehicle)
    return serialize_vehicle(session, user, vehicle)
