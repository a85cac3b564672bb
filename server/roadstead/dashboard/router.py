from fastapi import APIRouter

from roadstead.auth.dependencies import CurrentUser
from roadstead.dashboard import service
from roadstead.dashboard.schemas import Dashboard
from roadstead.dependencies import DatabaseSession

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
def get_dashboard(session: DatabaseSession, user: CurrentUser) -> Dashboard:
    return service.get_dashboard(session, user)
