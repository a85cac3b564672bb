from fastapi import APIRouter

from roadstead.assets import service
from roadstead.assets.schemas import AssetSummary
from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession

router = APIRouter(prefix="/assets", tags=["assets"])


@router.get("/summary", dependencies=[require_permission(Permission.VIEW_ASSETS)])
def get_asset_summary(session: DatabaseSession, user: CurrentUser) -> AssetSummary:
    return service.get_asset_summary(session, user)
