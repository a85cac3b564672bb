from uuid import UUID

from fastapi import APIRouter, Response

from roadstead.auth.dependencies import CurrentUser
from roadstead.dependencies import DatabaseSession
from roadstead.photos import service
from roadstead.vehicles.service import get_vehicle

router = APIRouter(prefix="/vehicles/{vehicle_id}/photo", tags=["vehicles"])

CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


@router.get("", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
def get_vehicle_photo(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID, size: service.PhotoSize = "list"
) -> Response:
    jpeg = service.get_photo(session, get_vehicle(session, user, vehicle_id), size)
    return Response(jpeg, media_type="image/jpeg", headers=CACHE_HEADERS)
