from typing import Annotated

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roadstead.auth.permissions import Permission, check_permission
from roadstead.auth.sessions import authenticate_token
from roadstead.dependencies import DatabaseSession
from roadstead.errors import UnauthorizedError
from roadstead.models import User, UserSession

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_user_session(token: BearerToken, session: DatabaseSession) -> UserSession:
    return authenticate_token(session, token)


CurrentUserSession = Annotated[UserSession, Depends(get_user_session)]


async def get_current_user(user_session: CurrentUserSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_permission(permission: Permission) -> params.Depends:
    async def check_current_user(user: CurrentUser) -> None:
        check_permission(user, permission)

    return params.Depends(check_current_user)
