from http import HTTPStatus

from fastapi import APIRouter

from roadstead.auth import service
from roadstead.auth.dependencies import CurrentUser, CurrentUserSession
from roadstead.auth.schemas import CurrentUserRead, LoginRequest, LoginResponse, PasswordChange
from roadstead.dependencies import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(session: DatabaseSession, request: LoginRequest) -> LoginResponse:
    return service.start_session(session, service.authenticate_password(session, request))


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(session: DatabaseSession, user_session: CurrentUserSession) -> None:
    session.delete(user_session)


@router.get("/me")
def get_current_user(user: CurrentUser) -> CurrentUserRead:
    return CurrentUserRead.model_validate(user)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    session: DatabaseSession, user_session: CurrentUserSession, request: PasswordChange
) -> None:
    """Change the caller's password and revoke the caller's other sessions."""
    service.change_password(session, user_session, request)
