from sqlalchemy.orm import Session

from roadstead.auth.passwords import verify_password
from roadstead.auth.rate_limit import limit_password_attempts
from roadstead.auth.schemas import CurrentUserRead, LoginRequest, LoginResponse
from roadstead.auth.sessions import create_session_token
from roadstead.errors import ForbiddenError
from roadstead.models import User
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
