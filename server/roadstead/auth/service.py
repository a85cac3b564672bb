from sqlalchemy.orm import Session

from roadstead.auth.passwords import hash_password, verify_password
from roadstead.auth.rate_limit import limit_password_attempts
from roadstead.auth.schemas import CurrentUserRead, LoginRequest, LoginResponse, PasswordChange
from roadstead.auth.sessions import create_session_token, revoke_other_sessions
from roadstead.errors import ForbiddenError, InvalidFieldError
from roadstead.models import User, UserSession
from roadstead.users.service import find_user_by_email, normalize_email


def authenticate_password(session: Session, request: LoginRequest) -> User:
    with limit_password_attempts(normalize_email(request.email)):
        user = find_user_by_email(session, request.email)
        is_valid = verify_password(request.password, user.password_hash if user else None)
        if user is None or not is_valid or not user.active:
            raise ForbiddenError("email and password match no active user", code="access_denied")
    return user


def start_session(session: Session, user: User) -> LoginResponse:
    token = create_session_token(session, user)
    return LoginResponse(token=token, user=CurrentUserRead.model_validate(user))


def change_password(session: Session, user_session: UserSession, request: PasswordChange) -> None:
    user = user_session.user
    with limit_password_attempts(user.email):
        if not verify_password(request.current_password, user.password_hash):
            message = "currentPassword does not match"
            raise InvalidFieldError("currentPassword", "password_incorrect", message)
    user.password_hash = hash_password(request.new_password, field_name="newPassword")
    revoke_other_sessions(session, user_session)
