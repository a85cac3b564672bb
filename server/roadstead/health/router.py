from http import HTTPStatus

from fastapi import APIRouter, Response

from roadstead.health.service import Health, check_health

router = APIRouter(prefix="/health", tags=["health"])


@router.get("", responses={503: {"model": Health}})
def get_health(response: Response) -> Health:
    health = check_health()
    if not (health.database and health.redis):
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return health
