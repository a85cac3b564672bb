from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page
from roadstead.users import service
from roadstead.users.schemas import UserQuery, UserRead

router = APIRouter(
    prefix="/users", tags=["users"], dependencies=[require_permission(Permission.VIEW_USERS)]
)


@router.get("")
def list_users(
    session: DatabaseSession, user: CurrentUser, query: Annotated[UserQuery, Query()]
) -> Page[UserRead]:
    return service.list_users(session, user.workspace, query)
