"""A nonce ties one sign-on attempt to the workspace that it was started for."""

import secrets
from datetime import timedelta
from uuid import UUID

from roadstead.database import get_redis
from roadstead.errors import ForbiddenError

NONCE_LIFETIME = timedelta(minutes=10)
KEY_PREFIX = "sso-nonce:"


def create_nonce(workspace_id: UUID) -> str:
    nonce = secrets.token_urlsafe()
    get_redis().set(KEY_PREFIX + nonce, workspace_id.bytes, ex=NONCE_LIFETIME)
    return nonce


def consume_nonce(nonce: str) -> UUID:
    """Delete `nonce` and return its workspace id."""
    workspace_id = get_redis().getdel(KEY_PREFIX + nonce)
    if not isinstance(workspace_id, bytes):
        raise ForbiddenError("nonce is unknown, expired or already used", code="sso_expired")
    return UUID(bytes=workspace_id)
