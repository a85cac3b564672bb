from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.config import get_settings
from roadstead.errors import UnauthorizedError
from roadstead.models import User, UserSession

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: Session, user: User) -> str:
    now = get_current_time()
    session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.expires_at < now)
    )
    user_session = UserSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    session.flush()
    claims = {"jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(session: Session, token: str) -> UserSession:
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    user_session = session.get(UserSession, UUID(claims["jti"]))
    if user_session is None or not user_session.user.active:
        raise UnauthorizedError
    return user_session


def revoke_sessions(session: Session, user: User) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user.id))


def revoke_other_sessions(session: Session, current_session: UserSession) -> None:
    session.execute(
        delete(UserSession).where(
            UserSession.user_id == current_session.user_id, UserSession.id != current_session.id
        )
    )
