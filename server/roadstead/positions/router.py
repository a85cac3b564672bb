from fastapi import APIRouter

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page
from roadstead.positions import service
from roadstead.positions.schemas import LatestPosition

router = APIRouter(prefix="/positions", tags=["positions"])


@router.get("/latest", dependencies=[require_permission(Permission.VIEW_POSITIONS)])
def list_latest_positions(session: DatabaseSession, user: CurrentUser) -> Page[LatestPosition]:
    """Return every permitted vehicle that has a position, in one page."""
    items = service.list_latest_positions(session, user)
    return Page[LatestPosition](items=items, next_cursor=None)
